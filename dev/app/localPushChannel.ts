import type { PushChannel, PushHandler } from '@/services/pushChannel';

const handlers = new Set<PushHandler>();

/** Stands in for a push service. It receives no remote messages. */
export const localPushChannel: PushChannel = {
  register: async () => {},
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

import type { PushChannel, PushHandler } from '@/services/pushChannel';
import { getRuntime } from '../../bootstrap/runtime';

const handlers = new Set<PushHandler>();

/** Stands in for a push service. It receives no remote messages, and notifies only after a sync. */
export const localPushChannel: PushChannel = {
  async register() {
    const { engine } = await getRuntime();
    engine.addListener('pulled', () => {
      for (const handler of handlers) handler({ type: 'syncFinished' });
    });
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

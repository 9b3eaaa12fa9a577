import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

/**
 * An iOS view controller presents one modal at a time, and only after the previous one is dismissed. Sibling sheets
 * therefore share a queue, in which the newest request wins. A nested sheet uses its parent's own queue.
 */
interface SheetQueue {
  requestedIds: string[];
  /** The sheet whose modal is mounted. It stays set until that modal is dismissed. */
  presentedId: string | null;
  dismissalCount: number;
  addRequest(id: string): void;
  removeRequest(id: string): void;
  finishDismissal(id: string): void;
}

export function createSheetQueue(): StoreApi<SheetQueue> {
  return createStore<SheetQueue>((set, get) => ({
    requestedIds: [],
    presentedId: null,
    dismissalCount: 0,
    addRequest: (id) =>
      set({ requestedIds: [...get().requestedIds, id], presentedId: get().presentedId ?? id }),
    removeRequest: (id) => set({ requestedIds: get().requestedIds.filter((other) => other !== id) }),
    finishDismissal: (id) => {
      const { presentedId, requestedIds, dismissalCount } = get();
      if (presentedId !== id) return;
      set({ presentedId: requestedIds.at(-1) ?? null, dismissalCount: dismissalCount + 1 });
    },
  }));
}

export const SheetQueueContext = createContext(createSheetQueue());

import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface Selection {
  key: string | null;
  /** `keys`: reached with the movement keys. `focus`: holds the platform's focus. `none`: only where movement resumes. */
  origin: 'keys' | 'focus' | 'none';
}

export function createSelectionStore(): StoreApi<Selection> {
  return createStore<Selection>(() => ({ key: null, origin: 'none' }));
}

/** A store instead of a value, so that moving the selection renders only the two items involved. */
export const SelectionContext = createContext(createSelectionStore());

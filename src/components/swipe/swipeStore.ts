import { create } from 'zustand';

interface SwipeState {
  /** The one row, across all lists, that shows its actions. */
  rowKey: string | null;
  isDragging: boolean;
}

export const useSwipeStore = create<SwipeState>(() => ({ rowKey: null, isDragging: false }));

/** Closes the row that shows its actions, unless a finger holds it. Returns whether there was such a row. */
export function closeSwipeRow(): boolean {
  const { rowKey, isDragging } = useSwipeStore.getState();
  if (rowKey !== null && !isDragging) useSwipeStore.setState({ rowKey: null });
  return rowKey !== null;
}

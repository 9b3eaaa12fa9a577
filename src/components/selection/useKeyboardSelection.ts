import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { StoreApi } from 'zustand';
import { useCommands } from '@/hooks/useCommands';
import { createSelectionStore, type Selection } from './selectionStore';

const PAGE_STEP = 10;

interface SelectionOptions<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** The keys of the controls in the list's header, in order. */
  headerKeys?: readonly string[];
  items: readonly Item[];
}

/**
 * Moves a selection through a virtualised list, where the platform's focus cannot reach unmounted rows.
 * Provide the result as `SelectionContext` around the list's `SelectablePressable`s.
 */
export function useKeyboardSelection<Item extends { key: string }>({
  listRef,
  headerKeys = [],
  items,
}: SelectionOptions<Item>): StoreApi<Selection> {
  const [store] = useState(createSelectionStore);
  const previousItemsRef = useRef(items);

  function moveSelection(step: number): void {
    const keys = [...headerKeys, ...items.map(({ key }) => key)];
    const index = keys.findIndex((key) => key === store.getState().key);
    const key = keys[Math.max(0, Math.min(index + step, keys.length - 1))];
    if (key !== undefined) store.setState({ key, origin: 'keys' });
  }

  useCommands({
    next: () => moveSelection(1),
    moveDown: () => moveSelection(1),
    previous: () => moveSelection(-1),
    moveUp: () => moveSelection(-1),
    pageDown: () => moveSelection(PAGE_STEP),
    pageUp: () => moveSelection(-PAGE_STEP),
  });

  // When the selected item leaves the list, the one that takes its index is selected.
  useEffect(() => {
    const isSelected = ({ key }: Item): boolean => key === store.getState().key;
    const previousIndex = previousItemsRef.current.findIndex(isSelected);
    previousItemsRef.current = items;
    if (previousIndex === -1 || items.some(isSelected)) return;
    store.setState({ key: (items[previousIndex] ?? items.at(-1))?.key ?? null });
  }, [items, store]);

  useEffect(
    () =>
      store.subscribe(({ key, origin }) => {
        const list = listRef.current;
        if (!list || origin !== 'keys') return;
        const index = items.findIndex((item) => item.key === key);
        if (index === -1) return list.scrollToTop({ animated: false });
        const { startIndex, endIndex } = list.computeVisibleIndices();
        if (index <= startIndex || index >= endIndex - 1) {
          void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
        }
      }),
    [items, listRef, store],
  );

  return store;
}

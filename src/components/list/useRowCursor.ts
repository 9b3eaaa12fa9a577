import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';
import { focusView } from '@/services/focus';
import type { ArticleListStore } from '@/stores/articleListStore';
import { closeSwipeRow } from '../swipe/swipeStore';

interface RowCursor {
  rowRef: RefObject<View | null>;
  isHighlighted: boolean;
  /** Only the cursor's row is one, because recycled cells are out of document order. */
  isTabStop: boolean;
  /** Moves the cursor to a row that Tab, a click or a screen reader has focused. */
  adoptCursor(): void;
}

/** Keeps the list's cursor and the platform's focus on the same row. */
export function useRowCursor(list: ArticleListStore, articleId: number): RowCursor {
  const rowRef = useRef<View>(null);
  const cursor = useStore(list, (state) => (state.cursor?.articleId === articleId ? state.cursor : null));
  const hasCursor = cursor !== null;
  const isTabStop = useStore(list, (state) => state.cursor === null || state.cursor.articleId === articleId);

  useEffect(() => {
    if (!cursor?.needsFocus || !rowRef.current) return;
    closeSwipeRow();
    focusView(rowRef.current);
    if (list.getState().cursor === cursor) list.setState({ cursor: { ...cursor, needsFocus: false } });
  }, [cursor, list]);

  // A recycled cell must not carry the focus over to another article.
  useEffect(() => {
    const row = rowRef.current;
    if (hasCursor) return () => row?.blur();
  }, [hasCursor]);

  return {
    rowRef,
    isTabStop,
    isHighlighted: cursor?.isVisible ?? false,
    adoptCursor() {
      if (!hasCursor) list.setState({ cursor: { articleId, isVisible: false, needsFocus: false } });
    },
  };
}

import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { trackToolbarScroll, type ScrollMetrics, type ToolbarScrollState } from '@/domain/readerGestures';
import type { ViewMode } from '@/domain/tree';
import { runAfterPaint } from '@/services/afterPaint';
import { getReadingOffset, saveReadingPosition } from '@/stores/uiStore';

/** Its identity is stable. */
export interface ScrollTracker {
  getOffset(articleId: number, mode: ViewMode): number;
  /** Call it only for the page being shown. */
  recordScroll(articleId: number, mode: ViewMode, metrics: ScrollMetrics): void;
}

interface PageScroll {
  mode: ViewMode;
  offset: number;
  toolbars: ToolbarScrollState;
}

function createPageScroll(mode: ViewMode, offset: number): PageScroll {
  return { mode, offset, toolbars: { isHidden: false, anchorOffset: offset } };
}

function createScrollTracker(setIsScrolledDown: (isScrolledDown: boolean) => void): ScrollTracker {
  const scrollByArticleId = new Map<number, PageScroll>();

  /** The saved offset belongs to the first mode in which the article is shown; another mode starts at its top. */
  function getPageScroll(articleId: number, mode: ViewMode): PageScroll {
    const known = scrollByArticleId.get(articleId);
    const scroll =
      known?.mode === mode ? known : createPageScroll(mode, known ? 0 : getReadingOffset(articleId));
    scrollByArticleId.set(articleId, scroll);
    return scroll;
  }

  return {
    getOffset: (articleId, mode) => getPageScroll(articleId, mode).offset,
    recordScroll(articleId, mode, metrics) {
      const scroll = getPageScroll(articleId, mode);
      scroll.offset = Math.max(0, Math.round(metrics.offset));
      scroll.toolbars = trackToolbarScroll(scroll.toolbars, metrics);
      saveReadingPosition(articleId, scroll.offset);
      setIsScrolledDown(scroll.toolbars.isHidden);
    },
  };
}

/** Saves the current article and its scroll offset, and reports whether scrolling should hide the toolbars. */
export function useReaderScroll(
  articleId: number,
  mode: ViewMode | undefined,
): { tracker: ScrollTracker; isScrolledDown: boolean } {
  const isFocused = useIsFocused();
  const [isScrolledDown, setIsScrolledDown] = useState(false);
  const [tracker] = useState(() => createScrollTracker(setIsScrolledDown));

  useEffect(() => {
    if (!isFocused || mode === undefined) return;
    runAfterPaint(() => {
      saveReadingPosition(articleId, tracker.getOffset(articleId, mode));
      setIsScrolledDown(false);
    });
  }, [articleId, mode, isFocused, tracker]);

  return { tracker, isScrolledDown };
}

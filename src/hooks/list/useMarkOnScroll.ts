import { useCallback, useEffect, useRef } from 'react';
import type { ArticleSummary } from '@/domain/articles';
import type { ArticleListStore } from '@/stores/articleListStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSystemAccessibilityStore } from '@/stores/systemAccessibilityStore';
import { useMarkArticles } from '../useMarkArticles';
import type { SourceDetails } from '../useSourceDetails';

/** A fling passes many rows a second; they are written together. */
const WRITE_INTERVAL_MS = 250;

/** Returns the function that receives the rows that the user has scrolled past. */
export function useMarkOnScroll(
  list: ArticleListStore,
  { isReadLater, protectsMustRead }: SourceDetails,
): (articles: readonly ArticleSummary[]) => void {
  const markArticles = useMarkArticles();
  const pendingIds = useRef<number[]>([]);

  const writeMarks = useCallback(() => {
    const articleIds = pendingIds.current.splice(0);
    if (articleIds.length > 0) markArticles({ articleIds, kind: 'read' });
  }, [markArticles]);

  useEffect(() => writeMarks, [writeMarks]);

  return useCallback(
    (articles) => {
      const { markOnScroll, keepMustReadUnread } = useSettingsStore.getState();
      if (!markOnScroll || isReadLater || useSystemAccessibilityStore.getState().isScreenReaderEnabled)
        return;
      const skipsMustRead = protectsMustRead && keepMustReadUnread;
      const { keptUnreadIds } = list.getState();
      for (const { id, isRead, isMustRead } of articles) {
        if (isRead || (skipsMustRead && isMustRead) || keptUnreadIds.includes(id)) continue;
        if (pendingIds.current.length === 0) setTimeout(writeMarks, WRITE_INTERVAL_MS);
        pendingIds.current.push(id);
      }
    },
    [isReadLater, list, protectsMustRead, writeMarks],
  );
}

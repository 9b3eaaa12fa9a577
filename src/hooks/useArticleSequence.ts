import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { listArticles } from '@/db/articleLists';
import type { Database } from '@/db/schema';
import type { ArticleSummary } from '@/domain/articles';
import type { PageStep } from '@/domain/readerGestures';
import type { Scope } from '@/domain/scope';
import { runAfterPaint } from '@/services/afterPaint';
import { useUiStore } from '@/stores/uiStore';
import { useLibraryQuery } from './useLibraryQuery';

/** The number of summaries loaded on each side of the anchor. */
const WINDOW_RADIUS = 20;

export interface SequenceEntry {
  /** Relative to the article that the reader opened on. */
  index: number;
  article: ArticleSummary;
}

export interface ArticleSequence {
  current: SequenceEntry;
  /** The entries to keep rendered: the current one and its neighbours, in order. */
  rendered: SequenceEntry[];
  hasPrevious: boolean;
  hasNext: boolean;
  moveBy(step: PageStep): void;
}

async function listEntriesAround(
  db: Database,
  scope: Scope,
  anchor: SequenceEntry,
): Promise<SequenceEntry[]> {
  const page = { limit: WINDOW_RADIUS, position: anchor.article };
  const above = await listArticles(db, scope, { ...page, side: 'above' });
  const below = await listArticles(db, scope, page);
  const firstIndex = anchor.index - above.length;
  return [...above, anchor.article, ...below].map((article, offset) => ({
    index: firstIndex + offset,
    article,
  }));
}

/** A link can open an article above a list of other feeds. */
function findScopeOf(article: ArticleSummary): Scope | null {
  const { scope } = useUiStore.getState();
  return scope?.feedIds.includes(article.feedId) ? scope : null;
}

/** Steps through the open list from `firstArticle`. A step waits for no query and mounts nothing before its paint. */
export function useArticleSequence(firstArticle: ArticleSummary): ArticleSequence {
  const sequenceId = useId();
  const [scope] = useState(() => findScopeOf(firstArticle));
  const [anchor, setAnchor] = useState<SequenceEntry>({ index: 0, article: firstArticle });
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [paintedIndex, setPaintedIndex] = useState(0);

  const { data: entries = [anchor] } = useLibraryQuery({
    queryKey: ['articleSequence', sequenceId, anchor.index],
    topics: [],
    gcTime: 0,
    placeholderData: keepPreviousData,
    read: async (db) => (scope ? listEntriesAround(db, scope, anchor) : [anchor]),
  });

  const current = entries.find(({ index }) => index >= requestedIndex) ?? entries.at(-1) ?? anchor;

  useEffect(() => {
    runAfterPaint(() => {
      setPaintedIndex(current.index);
      setAnchor((previous) =>
        Math.abs(current.index - previous.index) < WINDOW_RADIUS / 2 ? previous : current,
      );
    });
  }, [current]);

  return {
    current,
    rendered: entries.filter((entry) => entry === current || Math.abs(entry.index - paintedIndex) <= 1),
    hasPrevious: current !== entries[0],
    hasNext: current !== entries.at(-1),
    moveBy: (step) => setRequestedIndex(current.index + step),
  };
}

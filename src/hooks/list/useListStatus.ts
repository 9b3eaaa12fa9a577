import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { listArticleStates } from '@/db/articleLists';
import { getListStatus, type ListStatus } from '@/db/listStatus';
import type { ArticleListStore } from '@/stores/articleListStore';
import { useLibraryQuery } from '../useLibraryQuery';
import type { ArticleListModel } from './useArticleList';

/** Keeps the loaded rows' read, starred and Must Read state current, without moving any row. */
function useRowStates(list: ArticleListStore): void {
  const { data, dataUpdatedAt } = useLibraryQuery({
    queryKey: ['rowStates', useId()],
    topics: ['articles', 'tree'],
    gcTime: 0,
    async read(db) {
      const articleIds = list.getState().articles.map(({ id }) => id);
      return { articleIds, states: articleIds.length === 0 ? [] : await listArticleStates(db, articleIds) };
    },
  });
  useLayoutEffect(() => {
    if (data) list.getState().applyStates(data.articleIds, data.states);
  }, [data, dataUpdatedAt, list]);
}

/**
 * Follows the library while a list is open, and reopens the list where that moves nothing that is being read.
 * Returns `undefined` until the first counts have loaded.
 */
export function useListStatus(
  { list, reopenList }: ArticleListModel,
  isAtTop: () => boolean,
): ListStatus | undefined {
  const isFocused = useIsFocused();
  const scope = useStore(list, (state) => state.scope);
  const generation = useStore(list, (state) => state.generation);
  const isEmpty = useStore(list, (state) => state.articles.length === 0);
  const isPartialSearch = useStore(list, (state) => state.isPartialSearch);
  const hasFormerMembers = useStore(
    list,
    (state) =>
      state.scope?.source.kind === 'mustRead' && state.articles.some((article) => !article.isMustRead),
  );

  // The previous count stands in only where it counts the same kind of thing.
  const countKind = scope?.query ? 'results' : scope?.filter;

  useRowStates(list);
  const { data, isPlaceholderData } = useLibraryQuery<ListStatus | null>({
    queryKey: ['listStatus', useId(), generation, countKind],
    topics: scope?.query ? ['articles', 'tree', 'search'] : ['articles', 'tree'],
    gcTime: 0,
    enabled: isFocused && scope !== null,
    placeholderData: (previous, previousQuery) =>
      previous && previousQuery?.queryKey.at(-1) === countKind ? { ...previous, newCount: 0 } : undefined,
    read: async (db) => scope && getListStatus(db, scope, list.getState()),
  });

  const status = isPlaceholderData ? null : data;
  const canFill = isEmpty && Boolean(status && status.articleCount + status.newCount > 0);
  const isOutdated = canFill || hasFormerMembers || status?.hasMissingRows === true;
  const hasIndexCompleted = isPartialSearch && status?.unindexedCount === 0;

  const reopenIfNeeded = useEffectEvent(() => {
    if (isOutdated || (hasIndexCompleted && isAtTop())) reopenList();
  });
  useEffect(() => {
    if (isFocused) reopenIfNeeded();
  }, [hasIndexCompleted, isFocused, isOutdated]);

  return data ?? undefined;
}

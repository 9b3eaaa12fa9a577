import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import {
  countUnreadMustRead,
  listMustReadSuggestions,
  listNewestMustRead,
  type MustReadSuggestion,
} from '@/db/mustReadView';
import { listChanges } from '@/db/pendingChanges';
import type { ArticleSummary } from '@/domain/articles';
import { getMustReadStatus, type MustReadStatus } from '@/domain/mustReadStatus';
import { useNetworkStore } from '@/stores/networkStore';
import { useAccounts } from './useAccounts';
import { useCurrentTime } from './useCurrentTime';
import { useLibraryQuery } from './useLibraryQuery';
import { useRuntime } from './useRuntime';
import { usePullingAccountIds } from './usePullingAccountIds';
import { useTree } from './useTree';

const HEADLINE_COUNT = 2;

/** Returns `undefined` while loading. */
export function useMustReadStatus(): MustReadStatus | undefined {
  const accounts = useAccounts();
  const feeds = useTree()?.feeds;
  const { data: pendingChanges } = useLibraryQuery({
    queryKey: ['queue', 'subscriptions'],
    topics: ['queue'],
    read: async (db) => (await listChanges(db)).filter(({ content }) => content.kind === 'subscribe'),
    subscribed: useIsFocused(),
  });
  const pullingAccountIds = usePullingAccountIds();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const now = useCurrentTime();

  return useMemo(() => {
    if (!accounts || !feeds || !pendingChanges) return undefined;
    return getMustReadStatus({ accounts, feeds, pendingChanges, pullingAccountIds, isOnline, now });
  }, [accounts, feeds, pendingChanges, pullingAccountIds, isOnline, now]);
}

/** Returns `undefined` while loading. */
export function useMustReadCount(): number | undefined {
  return useLibraryQuery({
    queryKey: ['mustRead', 'count'],
    topics: ['articles', 'tree'],
    read: countUnreadMustRead,
    subscribed: useIsFocused(),
  }).data;
}

/** Returns `undefined` while loading. */
export function useMustReadHeadlines(): ArticleSummary[] | undefined {
  const { getTime } = useRuntime();
  return useLibraryQuery({
    queryKey: ['mustRead', 'headlines'],
    topics: ['articles', 'tree'],
    read: (db) => listNewestMustRead(db, HEADLINE_COUNT, getTime()),
    subscribed: useIsFocused(),
  }).data;
}

/** Returns `undefined` while loading. */
export function useMustReadSuggestions(): MustReadSuggestion[] | undefined {
  return useLibraryQuery({
    queryKey: ['mustRead', 'suggestions'],
    topics: ['articles', 'tree'],
    read: listMustReadSuggestions,
    subscribed: useIsFocused(),
  }).data;
}

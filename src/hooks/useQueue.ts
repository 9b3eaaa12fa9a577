import { useIsFocused } from 'expo-router';
import { listQueueEntries } from '@/db/queueEntries';
import { listChanges } from '@/db/pendingChanges';
import { isFailed } from '@/domain/queueRules';
import type { QueueEntry } from '@/domain/queueSummary';
import { useLibraryQuery } from './useLibraryQuery';

/** Returns every account's pending changes, or `undefined` while loading. */
export function useQueueEntries(): QueueEntry[] | undefined {
  return useLibraryQuery({
    queryKey: ['queue', 'entries'],
    topics: ['queue', 'articles'],
    read: listQueueEntries,
    subscribed: useIsFocused(),
  }).data;
}

export function useSyncIssueCount(): number {
  const { data } = useLibraryQuery({
    queryKey: ['queue', 'issueCount'],
    topics: ['queue'],
    read: async (db) => (await listChanges(db)).filter(isFailed).length,
  });
  return data ?? 0;
}

import { listFeeds } from '@/db/feeds';
import { listFolders } from '@/db/folders';
import { runInTransaction } from '@/db/sqlHelpers';
import type { Tree } from '@/domain/tree';
import { useLibraryQuery } from './useLibraryQuery';

/** Returns every account's folders and feeds, or `undefined` while loading. */
export function useTree(): Tree | undefined {
  return useLibraryQuery({
    queryKey: ['tree'],
    topics: ['tree'],
    read: (db) =>
      runInTransaction(db, async (tx) => ({ folders: await listFolders(tx), feeds: await listFeeds(tx) })),
  }).data;
}

import { listFeeds } from '@/db/feeds';
import { listFolders } from '@/db/folders';
import type { Tree } from '@/domain/tree';
import { useLibraryQuery } from './useLibraryQuery';

/** Returns every account's folders and feeds, or `undefined` while loading. */
export function useTree(): Tree | undefined {
  return useLibraryQuery({
    queryKey: ['tree'],
    topics: ['tree'],
    async read(db) {
      const [folders, feeds] = await Promise.all([listFolders(db), listFeeds(db)]);
      return { folders, feeds };
    },
  }).data;
}

import { getFeed, setFeedViewMode } from '@/db/feeds';
import type { ViewMode } from '@/domain/tree';
import { useLibraryMutation } from './useLibraryMutation';
import { useLibraryQuery } from './useLibraryQuery';

interface ViewModeChange {
  feedId: number;
  viewMode: ViewMode;
}

/** Returns the feed's saved mode, or `undefined` while loading. */
export function useFeedViewMode(feedId: number): ViewMode | undefined {
  return useLibraryQuery({
    queryKey: ['feedViewMode', feedId],
    topics: ['tree'],
    gcTime: 0,
    read: async (db) => (await getFeed(db, feedId))?.viewMode ?? 'article',
  }).data;
}

export function useSaveViewMode(): (change: ViewModeChange) => void {
  return useLibraryMutation({
    topics: ['tree'],
    write: ({ db }, { feedId, viewMode }: ViewModeChange) => setFeedViewMode(db, feedId, viewMode),
  }).mutate;
}

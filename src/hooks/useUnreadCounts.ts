import { getUnreadCounts, type UnreadCounts } from '@/db/articleCounts';
import { useLibraryQuery } from './useLibraryQuery';

/** Returns `undefined` while loading. */
export function useUnreadCounts(): UnreadCounts | undefined {
  return useLibraryQuery({ queryKey: ['unreadCounts'], topics: ['articles', 'tree'], read: getUnreadCounts })
    .data;
}

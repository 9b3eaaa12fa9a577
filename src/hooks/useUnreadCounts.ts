import { useIsFocused } from 'expo-router';
import { getUnreadCounts, type UnreadCounts } from '@/db/articleCounts';
import { useLibraryQuery } from './useLibraryQuery';

/** Returns `undefined` while loading. Nothing is recounted for a screen while another covers it. */
export function useUnreadCounts(): UnreadCounts | undefined {
  return useLibraryQuery({
    queryKey: ['unreadCounts'],
    topics: ['articles', 'tree'],
    read: getUnreadCounts,
    subscribed: useIsFocused(),
  }).data;
}

import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { countSavedSearchMatches } from '@/db/savedSearchCounts';
import { deleteSavedSearch, listSavedSearches, saveSearch, type SavedSearch } from '@/db/savedSearches';
import { useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';
import { useLibraryMutation } from './useLibraryMutation';
import { useLibraryQuery } from './useLibraryQuery';
import { useRuntime } from './useRuntime';

/** Returns `undefined` while loading. */
export function useSavedSearches(): SavedSearch[] | undefined {
  return useLibraryQuery({ queryKey: ['savedSearches'], topics: ['search'], read: listSavedSearches }).data;
}

/** Returns the unread matches by search id, or `undefined` while loading. */
export function useSavedSearchCounts(): Record<number, number> | undefined {
  const { getTime } = useRuntime();
  const blockedDomains = useSettingsStore((state) => state.blockedDomains);
  return useLibraryQuery({
    queryKey: ['savedSearches', 'counts', blockedDomains],
    topics: ['search', 'articles', 'tree'],
    read: (db) => countSavedSearchMatches(db, { now: getTime(), blockedDomains }),
    subscribed: useIsFocused(),
  }).data;
}

/** Deletes a saved search, with Undo in its toast. */
export function useDeleteSavedSearch(): (search: SavedSearch) => void {
  const { t } = useTranslation(['sources', 'common']);
  const { mutate: restoreSearch } = useLibraryMutation({
    topics: ['search'],
    write: ({ db }, search: SavedSearch) => saveSearch(db, search),
  });
  return useLibraryMutation({
    topics: ['search'],
    write: ({ db }, search: SavedSearch) => deleteSavedSearch(db, search.id),
    onSuccess: (_result, search) =>
      showToast({
        message: t('searches.deleted', { name: search.query }),
        actions: [{ label: t('common:undo'), onPress: () => restoreSearch(search) }],
      }),
  }).mutate;
}

import { saveSearch } from '@/db/savedSearches';
import type { View } from '@/domain/scope';
import { i18n } from '@/locales';
import { showToast } from '@/stores/toastStore';
import { useLibraryMutation } from '../useLibraryMutation';

export function useSaveSearch(): (view: View) => void {
  return useLibraryMutation({
    topics: ['search'],
    write: ({ db }, view: View) => saveSearch(db, view),
    onSuccess: (_result, { query }) =>
      showToast({ message: i18n.t('list:search.saved', { query: query.trim() }) }),
  }).mutate;
}

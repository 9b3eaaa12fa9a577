import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { listHotLinks } from '@/db/hotLinks';
import type { HotLink } from '@/domain/hotLinks';
import { useSettingsStore } from '@/stores/settingsStore';
import { useLibraryQuery } from './useLibraryQuery';
import { useRuntime } from './useRuntime';

/** Returns `undefined` while loading. The ranking is costly, so it is not kept current behind another screen. */
export function useHotLinkRanking(): HotLink[] | undefined {
  const { getTime } = useRuntime();
  const blockedDomains = useSettingsStore((state) => state.blockedDomains);
  return useLibraryQuery<HotLink[]>({
    queryKey: ['hotLinkRanking', blockedDomains],
    topics: ['articles', 'tree'],
    enabled: useIsFocused(),
    gcTime: 0,
    placeholderData: keepPreviousData,
    read: (db) => listHotLinks(db, blockedDomains, getTime()),
  }).data;
}

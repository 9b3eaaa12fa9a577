import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { i18n } from '@/locales';
import { announce } from '@/services/announce';
import { isOnline } from '@/stores/networkStore';
import { showToast } from '@/stores/toastStore';
import { useRuntime } from '../useRuntime';
import type { ListViewport } from './listViewport';

export interface ListRefresh {
  isRefreshing: boolean;
  refreshList(): void;
}

/** Syncs the list's account, or every account if `accountId` is absent, and then reopens the list. */
export function useListRefresh(
  accountId: number | undefined,
  viewport: ListViewport,
  reopenList: () => void,
): ListRefresh {
  const { engine } = useRuntime();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      accountId === undefined ? engine.syncAllAccounts('manual') : engine.syncAccount(accountId, 'manual'),
    onSuccess() {
      // A user who has scrolled on or opened an article meanwhile gets the "new" button instead.
      if (viewport.isAtTop() && navigation.isFocused()) reopenList();
      if (isOnline()) announce(i18n.t('list:refreshEnded'));
      else showToast({ message: i18n.t('offline') });
    },
  });
  return { isRefreshing: isPending, refreshList: mutate };
}

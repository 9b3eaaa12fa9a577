import { useMutation } from '@tanstack/react-query';
import { i18n } from '@/locales';
import { announceMessage } from '@/services/announce';
import { isOnline } from '@/stores/networkStore';
import { showToast } from '@/stores/toastStore';
import { useRuntime } from './useRuntime';

interface ManualSyncOptions {
  /** Defaults to every account. */
  accountId?: number;
  onFinished?(): void;
}

/** A sync that the reader asks for. Its end is announced, or a toast says that the device is offline. */
export function useManualSync({ accountId, onFinished }: ManualSyncOptions = {}): {
  isSyncing: boolean;
  startSync(): void;
} {
  const { engine } = useRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      accountId === undefined ? engine.syncAllAccounts('manual') : engine.syncAccount(accountId, 'manual'),
    onSuccess() {
      onFinished?.();
      if (isOnline()) announceMessage(i18n.t('list:refreshEnded'));
      else showToast({ message: i18n.t('offline') });
    },
  });
  return { isSyncing: isPending, startSync: mutate };
}

import type { UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { Account } from '@/domain/accounts';
import { i18n } from '@/locales';
import { showToast } from '@/stores/toastStore';
import { addLocalAccount, removeAccount } from '@/sync/accounts';
import { useLibraryMutation } from './useLibraryMutation';

export function useAddLocalAccount(onAdded: () => void): () => void {
  const { mutate, isPending } = useLibraryMutation({
    topics: ['accounts'],
    write: (runtime) => addLocalAccount(runtime),
    onSuccess: onAdded,
  });
  return () => {
    if (!isPending) mutate();
  };
}

export function useRemoveAccount(account: Account, name: string): UseMutationResult<unknown, Error, void> {
  return useLibraryMutation({
    topics: ['accounts', 'tree', 'articles', 'queue', 'search'],
    write: (runtime) => removeAccount(runtime, account.id),
    onSuccess({ isRevoked }) {
      router.dismissTo('/accounts');
      showToast({
        message: i18n.t(`accounts:remove.${isRevoked ? 'done' : 'doneNotRevoked'}`, { account: name }),
      });
    },
  });
}

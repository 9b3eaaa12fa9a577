import type { UseMutationResult } from '@tanstack/react-query';
import { discardChanges, restoreReceipt } from '@/db/reset';
import { listReceipts, type ResetReceipt } from '@/db/resetReceipts';
import { sumBy } from '@/domain/collections';
import { i18n } from '@/locales';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toastStore';
import type { Topic } from '@/sync/environment';
import { useLibraryMutation } from './useLibraryMutation';
import { useLibraryQuery } from './useLibraryQuery';
import { useRuntime } from './useRuntime';

const RESET_TOPICS: readonly Topic[] = ['accounts', 'tree', 'articles', 'queue'];

export function countReceiptItems({ counts }: ResetReceipt): number {
  return sumBy(Object.values(counts), (count) => count);
}

/** Returns the unexpired receipts, newest first. */
export function useReceipts(): ResetReceipt[] {
  const { getTime } = useRuntime();
  const { data } = useLibraryQuery({
    queryKey: ['queue', 'receipts'],
    topics: ['queue'],
    read: (db) => listReceipts(db, getTime()),
    gcTime: 0,
  });
  return data ?? [];
}

export function useRestoreReceipt(): UseMutationResult<number, Error, ResetReceipt> {
  return useLibraryMutation({
    topics: RESET_TOPICS,
    write: ({ db, getTime }, receipt: ResetReceipt) => restoreReceipt(db, receipt.id, getTime()),
    onSuccess(restoredCount, receipt) {
      const totalCount = countReceiptItems(receipt);
      const message =
        restoredCount === totalCount
          ? i18n.t('queue:receipt.done', { count: restoredCount })
          : i18n.t('queue:receipt.doneSome', { restoredCount, totalCount });
      showToast({ message });
    },
  });
}

/** Returns a function that discards exactly the given changes, and offers Restore in its toast. */
export function useDiscardChanges(): (changeIds: readonly number[]) => void {
  const restoration = useRestoreReceipt();
  return useLibraryMutation({
    topics: RESET_TOPICS,
    write: ({ db, getTime }, changeIds: readonly number[]) => discardChanges(db, changeIds, getTime()),
    onSuccess(receipt) {
      if (!receipt) return showToast({ message: i18n.t('queue:reset.alreadySent') });
      playHaptic('success');
      showToast({
        message: i18n.t('queue:reset.done', { count: countReceiptItems(receipt) }),
        actions: [{ label: i18n.t('queue:receipt.restore'), onPress: () => restoration.mutate(receipt) }],
      });
    },
  }).mutate;
}

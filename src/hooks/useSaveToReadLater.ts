import { useTranslation } from 'react-i18next';
import { saveToReadLater } from '@/db/treeEditor';
import type { SharedLink } from '@/domain/shareTemplates';
import { isOnline } from '@/stores/networkStore';
import { showToast } from '@/stores/toastStore';
import { useLibraryMutation } from './useLibraryMutation';

interface SaveRequest extends SharedLink {
  accountId: number;
  accountName: string;
}

/** Queues a link for a read-later account, and confirms that with a toast. */
export function useSaveToReadLater(): (request: SaveRequest) => void {
  const { t } = useTranslation('share');
  return useLibraryMutation({
    topics: ['queue'],
    write: ({ db, getTime }, request: SaveRequest) => saveToReadLater(db, request, getTime()),
    onSuccess: (_result, { accountName }) =>
      showToast({ message: t(isOnline() ? 'readLater.saving' : 'readLater.queued', { name: accountName }) }),
  }).mutate;
}

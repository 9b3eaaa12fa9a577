import { useTranslation } from 'react-i18next';
import { setFeedsMustRead, setFoldersMustRead } from '@/db/mustRead';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toastStore';
import { useLibraryMutation } from './useLibraryMutation';

export interface MustReadChange {
  kind: 'feed' | 'folder';
  id: number;
  /** The feed's title or the folder's name, for the toast. */
  name: string;
  isMustRead: boolean;
}

/** Adds a feed or folder to Must Read or removes it, and confirms that with a toast. */
export function useSetMustRead(): (change: MustReadChange) => void {
  const { t } = useTranslation('mustRead');
  return useLibraryMutation({
    topics: ['tree'],
    write: ({ db }, { kind, id, isMustRead }: MustReadChange) =>
      (kind === 'feed' ? setFeedsMustRead : setFoldersMustRead)(db, [id], isMustRead),
    onSuccess(_result, { name, isMustRead }) {
      playHaptic('success');
      showToast({ message: t(isMustRead ? 'toast.added' : 'toast.removed', { name }) });
    },
  }).mutate;
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { setMustRead } from '@/db/mustRead';
import type { MembershipTargets } from '@/domain/mustReadMembership';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toastStore';
import { useLibraryMutation } from './useLibraryMutation';

export interface MembershipChange {
  targets: MembershipTargets;
  /** Names the targets in the toast. */
  name: string;
  isMustRead: boolean;
}

/** Adds feeds and folders to Must Read or removes them, and confirms that with a toast. */
export function useChangeMembership(): (change: MembershipChange) => void {
  const { t } = useTranslation('mustRead');
  return useLibraryMutation({
    topics: ['tree'],
    write: ({ db }, { targets, isMustRead }: MembershipChange) => setMustRead(db, targets, isMustRead),
    onSuccess(_result, { name, isMustRead }) {
      playHaptic('success');
      showToast({ message: t(isMustRead ? 'toast.added' : 'toast.removed', { name }) });
    },
  }).mutate;
}

type SingleChange = Omit<MembershipChange, 'targets'> & { kind: 'feed' | 'folder'; id: number };

/** `useChangeMembership` for one feed or folder, by its id. */
export function useSetMustRead(): (change: SingleChange) => void {
  const changeMembership = useChangeMembership();
  return useCallback(
    ({ kind, id, ...change }) => {
      const targets = kind === 'feed' ? { feedIds: [id], folderIds: [] } : { feedIds: [], folderIds: [id] };
      changeMembership({ ...change, targets });
    },
    [changeMembership],
  );
}

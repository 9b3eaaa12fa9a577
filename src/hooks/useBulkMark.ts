import { useTranslation } from 'react-i18next';
import {
  listBulkMarks,
  markScopeRead,
  undoBulkMark,
  type BulkMarkRequest,
  type BulkMarkResult,
} from '@/db/bulkMarks';
import type { MarkSelection, Scope } from '@/domain/scope';
import { playHaptic } from '@/services/haptics';
import { useSettingsStore } from '@/stores/settingsStore';
import { showToast, type ToastOptions } from '@/stores/toastStore';
import { useLibraryMutation } from './useLibraryMutation';
import type { SourceDetails } from './useSourceDetails';

interface UndoRequest {
  /** Defaults to the latest bulk mark that has not been undone. */
  revision?: number;
  isMustReadOnly?: boolean;
}

/** Returns a function that undoes a bulk mark and reports the result in a toast. */
export function useUndoBulkMark(): (request?: UndoRequest) => void {
  const { t } = useTranslation('marking');
  const { mutate } = useLibraryMutation({
    topics: ['articles', 'queue'],
    async write({ db, getTime }, request: UndoRequest) {
      const revision = request.revision ?? (await listBulkMarks(db)).find((mark) => !mark.isUndone)?.revision;
      return revision === undefined ? null : undoBulkMark(db, { ...request, revision }, getTime());
    },
    onSuccess(count, { isMustReadOnly }) {
      if (count === null) showToast({ message: t('toast.nothingToUndo') });
      else showToast({ message: t(isMustReadOnly ? 'toast.keptMustRead' : 'toast.undone', { count }) });
    },
  });
  return (request = {}) => mutate(request);
}

/** Returns a function that marks part of a scope read, and reports the result in a toast with Undo. */
export function useBulkMark({
  title,
  protectsMustRead,
  isReadLater,
}: SourceDetails): (scope: Scope, selection: MarkSelection) => void {
  const { t } = useTranslation(['marking', 'common']);
  const undoMark = useUndoBulkMark();

  const { mutate } = useLibraryMutation({
    topics: ['articles', 'queue'],
    write: ({ db, getTime }, request: BulkMarkRequest) => markScopeRead(db, request, getTime()),
    onSuccess(result, request) {
      playHaptic('success');
      showToast(buildToast(result, request));
    },
  });

  function buildToast(
    { revision, articleCount: count, mustReadCount }: BulkMarkResult,
    request: BulkMarkRequest,
  ): ToastOptions {
    const undoActions = count > 0 ? [{ label: t('common:undo'), onPress: () => undoMark({ revision }) }] : [];
    if (!protectsMustRead || mustReadCount === 0) {
      return { message: t(isReadLater ? 'toast.archived' : 'toast.marked', { count }), actions: undoActions };
    }
    if (request.keepsMustReadUnread) {
      const includeMustRead = (): void => mutate({ ...request, keepsMustReadUnread: false });
      return {
        message: t('toast.markedExceptMustRead', { count, mustReadCount }),
        actions: [
          { label: t('toast.include', { count: mustReadCount }), onPress: includeMustRead },
          ...undoActions,
        ],
      };
    }
    const keepMustRead = (): void => undoMark({ revision, isMustReadOnly: true });
    return {
      message: t('toast.markedWithMustRead', { count, mustReadCount }),
      actions: [{ label: t('toast.keep', { count: mustReadCount }), onPress: keepMustRead }, ...undoActions],
    };
  }

  return (scope, selection) => {
    // Above and below are exact, whatever the switch says.
    const canKeepMustRead = protectsMustRead && !('position' in selection);
    mutate({
      scope,
      selection,
      keepsMustReadUnread: canKeepMustRead && useSettingsStore.getState().keepMustReadUnread,
      scopeTitle: scope.query === '' ? title : t('searchTitle', { query: scope.query, title }),
    });
  };
}

import { useTranslation } from 'react-i18next';
import {
  listBulkMarks,
  markScopeRead,
  undoBulkMark,
  type BulkMarkRequest,
  type BulkMarkResult,
} from '@/db/bulkMarks';
import type { MarkSelection, Scope, Source } from '@/domain/scope';
import { showErrorToast } from '@/services/errorToast';
import { playHaptic } from '@/services/haptics';
import { openUnreadScope } from '@/services/scopes';
import type { ArticleListStore } from '@/stores/articleListStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { showToast, type ToastOptions } from '@/stores/toastStore';
import { useLibraryMutation } from './useLibraryMutation';
import { useRuntime } from './useRuntime';
import { formatScopeTitle, useSourceLookup, type SourceDetails } from './useSourceDetails';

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

type MarkRequest = BulkMarkRequest & { details: SourceDetails };

/** Returns a function that marks part of a scope read, and shows the result in `list` and in a toast with Undo. */
export function useBulkMark(list?: ArticleListStore): (scope: Scope, selection: MarkSelection) => void {
  const { t } = useTranslation(['marking', 'common']);
  const getSourceDetails = useSourceLookup();
  const undoMark = useUndoBulkMark();

  const { mutate } = useLibraryMutation({
    topics: ['articles', 'queue'],
    write({ db, getTime }, request: MarkRequest) {
      const loadedArticleIds = list?.getState().articles.map(({ id }) => id);
      return markScopeRead(db, { ...request, loadedArticleIds }, getTime(), (result) => {
        list?.getState().showAsRead(result.markedLoadedIds);
        playHaptic('success');
        showToast(buildToast(result, request));
      });
    },
  });

  function buildToast(
    { revision, articleCount: count, mustReadCount }: BulkMarkResult,
    request: MarkRequest,
  ): ToastOptions {
    const { protectsMustRead, isReadLater } = request.details;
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
    if (mustReadCount === count)
      return { message: t('toast.markedMustRead', { count }), actions: undoActions };
    const keepMustRead = (): void => undoMark({ revision, isMustReadOnly: true });
    return {
      message: t('toast.markedWithMustRead', { count, mustReadCount }),
      actions: [{ label: t('toast.keep', { count: mustReadCount }), onPress: keepMustRead }, ...undoActions],
    };
  }

  return (scope, selection) => {
    const details = getSourceDetails(scope.source);
    // Above and below are exact, whatever the switch says.
    const canKeepMustRead = details.protectsMustRead && !('position' in selection);
    mutate({
      scope,
      selection,
      details,
      keepsMustReadUnread: canKeepMustRead && useSettingsStore.getState().keepMustReadUnread,
      scopeTitle: formatScopeTitle(details.title, scope.query),
    });
  };
}

/** Returns a function that marks a whole source read, as it stands now. */
export function useMarkSourceRead(): (source: Source, query?: string) => void {
  const runtime = useRuntime();
  const markRead = useBulkMark();
  return (source, query = '') => {
    openUnreadScope(runtime, source, query).then((scope) => markRead(scope, { kind: 'all' }), showErrorToast);
  };
}

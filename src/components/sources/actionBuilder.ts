import { router } from 'expo-router';
import { isReadLaterService } from '@/domain/accounts';
import {
  canChangeFolderMembership,
  getFeedMembership,
  getFolderMembership,
  type Membership,
} from '@/domain/mustReadMembership';
import type { Source } from '@/domain/scope';
import {
  getRowSource,
  listFolderKeys,
  type AccountRow,
  type FeedRow,
  type FolderRow,
  type TreeRow,
} from '@/domain/sourceRows';
import type { Gate } from '@/hooks/useGate';
import type { MembershipChange } from '@/hooks/useSetMustRead';
import { i18n } from '@/locales';
import { setRowsCollapsed } from '@/stores/sourcesLayoutStore';
import type { SyncEngine } from '@/sync/engine';
import type { RowAction, RowActions, SheetRequest } from './rowActionsContext';

interface ActionDependencies extends Pick<RowActions, 'openSheet'> {
  engine: SyncEngine;
  gate: Gate;
  markSourceRead(source: Source): void;
  changeMembership(change: MembershipChange): void;
}

/** Returns a function that lists what can be done with a row of the tree. */
export function createActionBuilder({
  engine,
  gate,
  openSheet,
  markSourceRead,
  changeMembership,
}: ActionDependencies): RowActions['listActions'] {
  const t = i18n.getFixedT(null, ['sources', 'management', 'mustRead']);

  function gateSheet(request: SheetRequest): Pick<RowAction, 'isLocked' | 'tone' | 'onPress'> {
    return {
      isLocked: !gate.canEdit,
      tone: 'neutral',
      onPress: () => gate.requireEdit(() => openSheet(request)),
    };
  }

  function buildMarkSheetAction(row: TreeRow, label: string): RowAction {
    const onPress = (): void => openSheet({ kind: 'markRead', row });
    return {
      label,
      icon: 'time-outline',
      tone: 'success',
      command: 'openMarkSheet',
      isMenuOnly: true,
      onPress,
    };
  }

  function listMarkActions(row: TreeRow): RowAction[] {
    const markAll: RowAction = {
      label: t('actions.markAllRead'),
      title: t('actions.short.markAllRead'),
      icon: 'checkmark-done',
      tone: 'success',
      command: 'markAllRead',
      onPress: () => markSourceRead(getRowSource(row)),
    };
    return [markAll, buildMarkSheetAction(row, t('actions.markRead'))];
  }

  function buildMustReadAction(name: string, { isMustRead, targets }: Membership): RowAction {
    return {
      label: t(isMustRead ? 'mustRead:remove' : 'mustRead:add'),
      title: t('mustRead:title'),
      icon: isMustRead ? 'flash-off' : 'flash',
      command: 'toggleMustRead',
      onPress: () => changeMembership({ targets, name, isMustRead: !isMustRead }),
    };
  }

  /** `ownAction` is the one that only this kind of row has. */
  function listEditActions(row: FeedRow | FolderRow, ownAction: RowAction): RowAction[] {
    return [
      { ...gateSheet({ kind: 'rename', row }), label: t('management:rename.action'), icon: 'pencil' },
      {
        ...gateSheet({ kind: 'move', row }),
        label: t('management:move.action'),
        icon: 'folder-open-outline',
      },
      ownAction,
      {
        ...gateSheet({ kind: 'remove', row }),
        label: t(`management:remove.${row.kind}.action`),
        title: t('actions.short.remove'),
        icon: 'trash-outline',
        tone: 'danger',
        isDestructive: true,
      },
    ];
  }

  function buildNewFolderAction(row: AccountRow | FolderRow): RowAction {
    const label = t(row.kind === 'account' ? 'management:newFolder' : 'management:newSubfolder');
    return {
      ...gateSheet({ kind: 'createFolder', row }),
      label,
      icon: 'add',
      isMenuOnly: row.kind === 'folder',
    };
  }

  function listFeedActions(row: FeedRow): RowAction[] {
    const openViewMode = (): void => openSheet({ kind: 'viewMode', row });
    return [
      ...listMarkActions(row),
      buildMustReadAction(row.feed.title, getFeedMembership(row.feed)),
      ...listEditActions(row, {
        label: t('actions.viewMode'),
        title: t('actions.short.viewMode'),
        icon: 'reader-outline',
        tone: 'neutral',
        onPress: openViewMode,
      }),
    ];
  }

  function listFolderActions(row: FolderRow): RowAction[] {
    const { branch } = row;
    return [
      ...listMarkActions(row),
      ...(canChangeFolderMembership(branch)
        ? [buildMustReadAction(branch.folder.name, getFolderMembership(branch))]
        : []),
      ...listEditActions(row, buildNewFolderAction(row)),
    ];
  }

  function buildCollapseAllAction({ branch, areFoldersCollapsed }: AccountRow): RowAction {
    return {
      label: t(areFoldersCollapsed ? 'actions.expandFolders' : 'actions.collapseFolders'),
      icon: areFoldersCollapsed ? 'chevron-expand' : 'chevron-collapse',
      tone: 'neutral',
      isMenuOnly: true,
      onPress: () => setRowsCollapsed(listFolderKeys(branch), !areFoldersCollapsed),
    };
  }

  function listAccountActions(row: AccountRow): RowAction[] {
    const { account, folders } = row.branch;
    const accountActions: RowAction[] = [
      {
        label: t('actions.sync'),
        icon: 'sync',
        onPress: () => void engine.syncAccount(account.id, 'manual'),
      },
      {
        label: t('actions.openAccount'),
        icon: 'person-circle-outline',
        tone: 'neutral',
        isMenuOnly: true,
        onPress: () => router.navigate(`/account/${account.id}`),
      },
    ];
    // Read means archived there, so a whole list is never marked by one slip.
    if (isReadLaterService(account.service))
      return [buildMarkSheetAction(row, t('actions.archive')), ...accountActions];
    return [
      ...listMarkActions(row),
      buildNewFolderAction(row),
      ...(folders.length > 0 ? [buildCollapseAllAction(row)] : []),
      ...accountActions,
    ];
  }

  return (row) => {
    if (row.kind === 'account') return listAccountActions(row);
    return row.kind === 'folder' ? listFolderActions(row) : listFeedActions(row);
  };
}

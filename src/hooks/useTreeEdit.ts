import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { resolveFolderChoice } from '@/db/folderChoice';
import { editTree, type TreeEditor } from '@/db/treeEditor';
import type { TreeEdit } from '@/domain/changes';
import { getEditStorage, getFolderIdsAfterMove } from '@/domain/management';
import {
  getRowAccountId,
  getRowName,
  type AccountRow,
  type FeedRow,
  type FolderRow,
} from '@/domain/sourceRows';
import type { FolderChoice } from '@/domain/sourceTree';
import { getServiceName } from '@/locales/accountName';
import { showToast } from '@/stores/toastStore';
import { useLibraryMutation } from './useLibraryMutation';

type EditRequest =
  | { kind: 'createFolder'; row: AccountRow | FolderRow; name: string }
  | { kind: 'rename'; row: FeedRow | FolderRow; name: string }
  | { kind: 'move'; row: FeedRow | FolderRow; destination: FolderChoice }
  | { kind: 'remove'; row: FeedRow | FolderRow };

type AppliedEdit = Exclude<TreeEdit, { kind: 'subscribe' }>;

async function buildEdit(
  editor: TreeEditor,
  request: Exclude<EditRequest, { kind: 'createFolder' }>,
): Promise<AppliedEdit> {
  const { row } = request;
  switch (request.kind) {
    case 'rename':
      return row.kind === 'feed'
        ? { kind: 'renameFeed', feedId: row.feed.id, title: request.name }
        : { kind: 'renameFolder', folderId: row.branch.folder.id, name: request.name };
    case 'move': {
      const folderId = await resolveFolderChoice(editor, request.destination);
      return row.kind === 'feed'
        ? {
            kind: 'moveFeed',
            feedId: row.feed.id,
            folderIds: getFolderIdsAfterMove(row.feed, row.folderId, folderId),
          }
        : { kind: 'moveFolder', folderId: row.branch.folder.id, parentId: folderId };
    }
    case 'remove':
      return row.kind === 'feed'
        ? { kind: 'unsubscribe', feedId: row.feed.id }
        : { kind: 'deleteFolder', folderId: row.branch.folder.id };
  }
}

async function applyRequest(editor: TreeEditor, request: EditRequest): Promise<AppliedEdit> {
  if (request.kind === 'createFolder') {
    const { kind, row, name } = request;
    const parentId = row.kind === 'folder' ? row.branch.folder.id : null;
    return { kind, name, parentId, folderId: await editor.createFolder(name, parentId) };
  }
  const edit = await buildEdit(editor, request);
  await editor.applyEdit(edit);
  return edit;
}

/** Edits a feed or folder. The toast that confirms it says so if the edit stays on the device. */
export function useTreeEdit({
  onSuccess,
  onError,
}: { onSuccess?(): void; onError?(error: Error): void } = {}): UseMutationResult<string, Error, EditRequest> {
  const { t } = useTranslation('management');
  return useLibraryMutation({
    topics: ['tree', 'articles', 'queue'],
    write: ({ db, getTime }, request: EditRequest) =>
      editTree(
        db,
        { accountId: getRowAccountId(request.row), now: getTime() },
        async (editor): Promise<string> => {
          const edit = await applyRequest(editor, request);
          const summary = t(`toast.${edit.kind}`, {
            name: 'name' in request ? request.name : getRowName(request.row),
          });
          const storage = getEditStorage(editor.service, edit);
          return storage === 'complete'
            ? summary
            : t(`toast.${storage}`, { summary, service: getServiceName(editor.service) });
        },
      ),
    onSuccess(message) {
      onSuccess?.();
      showToast({ message });
    },
    onError,
  });
}

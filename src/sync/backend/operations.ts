import type { FolderRef, Operation } from '@riffle/contract';

import type { Database } from '@/db/schema';
import { listFeedRows, listFolderRows, type FolderRow } from '@/db/treeLayers';
import type { Edit, FeedEdit, FolderEdit } from '@/domain/changes';

function toFolderRefs(folders: readonly FolderRow[], folderIds: readonly number[]): FolderRef[] {
  return folders
    .filter((folder) => folderIds.includes(folder.id) && folder.confirmed.isPresent)
    .map((folder) => ({ id: folder.remoteId, name: folder.confirmed.name }));
}

async function buildFeedOperation(
  db: Database,
  accountId: number,
  edit: FeedEdit,
): Promise<Operation | null> {
  const [feed] = await listFeedRows(db, { accountId, id: edit.feedId });
  if (!feed) return null;
  const folders =
    'folderIds' in edit ? toFolderRefs(await listFolderRows(db, accountId), edit.folderIds) : [];
  if (edit.kind === 'subscribe')
    return { kind: 'subscribe', feedUrl: feed.feedUrl, folder: folders[0] ?? null };
  if (feed.remoteId === null || !feed.confirmed.isPresent) return null;
  if (edit.kind === 'moveFeed') return { kind: 'moveFeed', feedId: feed.remoteId, folders };
  return { ...edit, feedId: feed.remoteId };
}

async function buildFolderOperation(
  db: Database,
  accountId: number,
  edit: FolderEdit,
): Promise<Operation | null> {
  const folders = await listFolderRows(db, accountId);
  const getRemoteId = (id: number | null): string | null =>
    folders.find((folder) => folder.id === id)?.remoteId ?? null;
  if (edit.kind === 'createFolder')
    return { kind: 'createFolder', name: edit.name, parentId: getRemoteId(edit.parentId) };
  const folderId = getRemoteId(edit.folderId);
  if (folderId === null) return null;
  if (edit.kind === 'moveFolder')
    return { kind: 'moveFolder', folderId, parentId: getRemoteId(edit.parentId) };
  return { ...edit, folderId };
}

/**
 * Translates an edit to remote ids at the time of sending, since earlier edits create and change them.
 * Returns `null` where the service does not hold the target, so that there is nothing to send.
 */
export async function buildOperation(db: Database, accountId: number, edit: Edit): Promise<Operation | null> {
  if (edit.kind === 'saveArticle') return edit;
  return 'feedId' in edit
    ? buildFeedOperation(db, accountId, edit)
    : buildFolderOperation(db, accountId, edit);
}

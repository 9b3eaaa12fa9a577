import type { OperationResponse, RemoteFeed, RemoteFolder } from '@riffle/contract';

import {
  getFeedPatch,
  getFolderPatch,
  type FeedEdit,
  type FolderEdit,
  type TreeEdit,
} from '@/domain/changes';
import { getTargetKey } from '@/domain/queueRules';
import { isSameName, type FolderState } from '@/domain/tree';
import { isIdReused } from '@/domain/treeMatching';

import { confirmFeed, confirmFeedRemoval, confirmFolderRemoval, toConfirmedFeed } from './confirmedTree';
import { clearFeedSettings, updateFeeds } from './feeds';
import { updateFolder } from './folders';
import { sql } from './kysely';
import type { Database } from './schema';
import { toJson } from './sqlHelpers';
import { listFeedRows, listFolderRows, type FolderRow } from './treeLayers';

/** A pull between a lost reply and its retry can store the new feed a second time, under another URL. */
async function mergeDuplicateFeed(
  tx: Database,
  accountId: number,
  feedId: number,
  remote: RemoteFeed,
): Promise<void> {
  const [duplicate] = await listFeedRows(tx, { accountId, remoteId: remote.id });
  if (!duplicate || duplicate.id === feedId) return;
  if (isIdReused(duplicate, remote)) return updateFeeds(tx, [duplicate.id], { remoteId: null });
  await tx.updateTable('articles').set({ feedId }).where('feedId', '=', duplicate.id).execute();
  await sql`
    update pendingChanges
    set payload = json_set(payload, '$.feedId', ${sql.lit(feedId)}), targetKey = ${getTargetKey({ feedId })}
    where targetKey = ${getTargetKey({ feedId: duplicate.id })} and json_valid(payload)
  `.execute(tx);
  const { isMustRead, viewMode } = await tx
    .deleteFrom('feeds')
    .where('id', '=', duplicate.id)
    .returning(['isMustRead', 'viewMode'])
    .executeTakeFirstOrThrow();
  await updateFeeds(tx, [feedId], { viewMode, mustReadOverride: isMustRead ? 1 : undefined });
}

async function confirmFolder(
  tx: Database,
  folder: FolderRow,
  patch: Partial<FolderState>,
  remote: RemoteFolder | undefined,
): Promise<void> {
  const remoteId = remote?.id ?? folder.remoteId;
  const folders = await listFolderRows(tx, folder.accountId);
  const duplicate = folders.find((other) => other.id !== folder.id && other.remoteId === remoteId);
  if (remoteId !== null && duplicate) await confirmFolderRemoval(tx, duplicate);
  await updateFolder(tx, folder.id, { remoteId, confirmed: toJson({ ...folder.confirmed, ...patch }) });
}

/** Records the remote ids of the folders that the service created for the feed. */
async function confirmImplicitFolders(
  tx: Database,
  accountId: number,
  folderIds: readonly number[],
  remoteFolders: readonly RemoteFolder[],
): Promise<void> {
  const folders = await listFolderRows(tx, accountId);
  for (const folder of folders.filter(({ id, remoteId }) => remoteId === null && folderIds.includes(id))) {
    const remote = remoteFolders.find(({ name }) => isSameName(name, folder.confirmed.name));
    if (remote && folder.confirmed.isPresent) await confirmFolder(tx, folder, {}, remote);
  }
}

async function confirmFeedEdit(
  tx: Database,
  accountId: number,
  edit: FeedEdit,
  response: OperationResponse,
): Promise<void> {
  const [feed] = await listFeedRows(tx, { accountId, id: edit.feedId });
  if (!feed) return;
  if (edit.kind === 'unsubscribe') {
    // A feed that is visible has a later subscribe in the queue, to which its settings belong.
    if (!feed.isPresent) await clearFeedSettings(tx, feed.id);
    return confirmFeedRemoval(tx, feed);
  }
  if ('folderIds' in edit) await confirmImplicitFolders(tx, accountId, edit.folderIds, response.folders);
  if (edit.kind === 'subscribe' && response.feed) {
    await mergeDuplicateFeed(tx, accountId, feed.id, response.feed);
    // An import's local title is needless where the service chose the same one.
    if (feed.local.title === response.feed.title)
      await updateFeeds(tx, [feed.id], { local: toJson({ ...feed.local, title: undefined }) });
    return confirmFeed(tx, feed.id, toConfirmedFeed(response.feed, edit.folderIds));
  }
  return updateFeeds(tx, [feed.id], { confirmed: toJson({ ...feed.confirmed, ...getFeedPatch(edit) }) });
}

async function confirmFolderEdit(
  tx: Database,
  accountId: number,
  edit: FolderEdit,
  response: OperationResponse,
): Promise<void> {
  const folder = (await listFolderRows(tx, accountId)).find(({ id }) => id === edit.folderId);
  if (!folder) return;
  if (edit.kind === 'deleteFolder') return confirmFolderRemoval(tx, folder);
  return confirmFolder(tx, folder, getFolderPatch(edit), response.folders[0]);
}

/** Moves an edit that the service has accepted into the confirmed layer. */
export function confirmEdit(
  tx: Database,
  accountId: number,
  edit: TreeEdit,
  response: OperationResponse,
): Promise<void> {
  return 'feedId' in edit
    ? confirmFeedEdit(tx, accountId, edit, response)
    : confirmFolderEdit(tx, accountId, edit, response);
}

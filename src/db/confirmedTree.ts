import type { RemoteFeed, RemoteTree } from '@riffle/contract';
import { getUrlKey } from '@riffle/feeds/urls';

import { indexById } from '@/domain/collections';
import type { FeedState, FolderState } from '@/domain/tree';
import { isIdReused, matchFeeds, matchFolders } from '@/domain/treeMatching';

import { requestFullCheck } from './accounts';
import { insertHiddenFeed, purgeFeed, updateFeeds } from './feeds';
import { insertHiddenFolder, updateFolder } from './folders';
import { listChanges } from './pendingChanges';
import type { Database } from './schema';
import { toJson } from './sqlHelpers';
import {
  hasDifferences,
  listFeedRows,
  listFolderRows,
  rebuildTree,
  type FeedRow,
  type FolderRow,
} from './treeLayers';

type ConfirmedFeed = Pick<FeedRow, 'remoteId' | 'feedUrl' | 'urlKey' | 'siteUrl' | 'confirmed'>;

export function toConfirmedFeed(remote: RemoteFeed, folderIds: number[]): ConfirmedFeed {
  const urlKey = getUrlKey(remote.feedUrl);
  const confirmed: FeedState = { isPresent: true, title: remote.title || urlKey, folderIds };
  return { remoteId: remote.id, feedUrl: remote.feedUrl, urlKey, siteUrl: remote.siteUrl, confirmed };
}

export function confirmFeed(tx: Database, feedId: number, values: ConfirmedFeed): Promise<void> {
  return updateFeeds(tx, [feedId], { ...values, confirmed: toJson(values.confirmed) });
}

/** The feed keeps its remote id, which its starred articles may still name, and its settings, in case it returns. */
export async function confirmFeedRemoval(tx: Database, feed: FeedRow): Promise<void> {
  await updateFeeds(tx, [feed.id], {
    confirmed: toJson({ ...feed.confirmed, isPresent: false, folderIds: [] }),
  });
  await purgeFeed(tx, feed.id);
}

export function confirmFolderRemoval(tx: Database, folder: FolderRow): Promise<void> {
  const confirmed = toJson({ ...folder.confirmed, isPresent: false });
  return updateFolder(tx, folder.id, { remoteId: null, confirmed, local: '{}', isMustRead: 0 });
}

/** Returns the stored folder id of each remote folder id. */
async function confirmFolders(
  tx: Database,
  accountId: number,
  feeds: readonly FeedRow[],
  tree: RemoteTree,
): Promise<Map<string, number>> {
  const folders = await listFolderRows(tx, accountId);
  // A folder that was both created and deleted on the device only must not hide a remote one of its name.
  const candidates = folders.filter((folder) => folder.remoteId !== null || folder.local.isPresent !== false);
  const folderIds = matchFolders({ feeds, folders: candidates }, tree);
  for (const remote of tree.folders) {
    if (!folderIds.has(remote.id))
      folderIds.set(remote.id, await insertHiddenFolder(tx, accountId, remote.name));
  }

  const unlisted = indexById(folders);
  const remoteFolders = indexById(tree.folders);
  for (const [remoteId, folderId] of folderIds) {
    const { name = '', parentId = null } = remoteFolders.get(remoteId) ?? {};
    const confirmed: FolderState = { isPresent: true, name, parentId: folderIds.get(parentId ?? '') ?? null };
    const stored = unlisted.get(folderId);
    unlisted.delete(folderId);
    if (!stored || hasDifferences(stored, { remoteId, confirmed })) {
      await updateFolder(tx, folderId, { remoteId, confirmed: toJson(confirmed) });
    }
  }
  // A queued subscribe or move creates its folder again when it is sent.
  for (const { content } of await listChanges(tx, { accountId }))
    if ('folderIds' in content) for (const folderId of content.folderIds) unlisted.delete(folderId);
  for (const folder of unlisted.values())
    if (folder.remoteId !== null) await confirmFolderRemoval(tx, folder);
  return folderIds;
}

async function releaseReusedIds(tx: Database, feeds: readonly FeedRow[], tree: RemoteTree): Promise<void> {
  const remoteFeeds = indexById(tree.feeds);
  for (const feed of feeds) {
    const remote = remoteFeeds.get(feed.remoteId ?? '');
    if (!remote || !isIdReused(feed, remote)) continue;
    feed.remoteId = null;
    await updateFeeds(tx, [feed.id], { remoteId: null });
  }
}

/** Replaces the confirmed layer with the service's tree. */
export async function confirmTree(tx: Database, accountId: number, tree: RemoteTree): Promise<void> {
  const feeds = await listFeedRows(tx, { accountId });
  await releaseReusedIds(tx, feeds, tree);
  const folderIds = await confirmFolders(tx, accountId, feeds, tree);
  const feedIds = matchFeeds(feeds, tree.feeds);

  const unlisted = indexById(feeds);
  for (const remote of indexById(tree.feeds).values()) {
    const { id: remoteId, title, feedUrl, siteUrl } = remote;
    const feedId =
      feedIds.get(remoteId) ?? (await insertHiddenFeed(tx, { accountId, remoteId, title, feedUrl, siteUrl }));
    const values = toConfirmedFeed(
      remote,
      remote.folderIds.flatMap((id) => folderIds.get(id) ?? []),
    );
    const stored = unlisted.get(feedId);
    unlisted.delete(feedId);
    if (!stored || hasDifferences(stored, values)) await confirmFeed(tx, feedId, values);
    if (!stored?.remoteId || (stored.confirmed.isPresent && stored.remoteId === remoteId)) continue;
    // The feed has returned. Under a new id its articles have new ids too; under the old one, the cursor is past them.
    if (stored.remoteId !== remoteId) await purgeFeed(tx, feedId);
    await requestFullCheck(tx, accountId);
  }
  for (const feed of [...unlisted.values()].filter(({ confirmed }) => confirmed.isPresent)) {
    await confirmFeedRemoval(tx, feed);
    // Its flagged folder may be gone when the feed returns.
    if (feed.mustReadFolderId !== null)
      await updateFeeds(tx, [feed.id], { mustReadOverride: feed.mustReadOverride ?? 1 });
  }
  await rebuildTree(tx, accountId);
}

import type {
  FolderRef,
  Operation,
  OperationResponse,
  RemoteFeed,
  RemoteFolder,
  RemoteTree,
} from '@riffle/contract';
import { getUrlKey } from '@riffle/feeds/urls';
import { ApiError } from '../../http/apiError.ts';
import type { Connection } from './connection.ts';
import { createFolder, deleteFolder, moveFolder, renameFolder, requireEdit } from './folderOperations.ts';
import { readTree } from './normalize.ts';

const EMPTY_RESPONSE: OperationResponse = { feed: null, folders: [] };

function describeFeed(tree: RemoteTree, feedId: string): OperationResponse {
  const feed = tree.feeds.find(({ id }) => id === feedId) ?? null;
  return { feed, folders: tree.folders.filter(({ id }) => feed?.folderIds.includes(id)) };
}

function describeFolder(folder: RemoteFolder): OperationResponse {
  return { feed: null, folders: [folder] };
}

function requireFeed({ service }: Connection, tree: RemoteTree, feedId: string): RemoteFeed {
  const { feed } = describeFeed(tree, feedId);
  if (!feed) throw new ApiError('rejected', `You're no longer subscribed to this feed on ${service.name}.`);
  return feed;
}

/** A folder may have been renamed or deleted elsewhere since the device queued the operation. */
async function resolveFolders(
  connection: Connection,
  tree: RemoteTree,
  refs: FolderRef[],
): Promise<FolderRef[]> {
  const creation = connection.service.capabilities.createFolder;
  const folders: FolderRef[] = [];
  for (const { id, name } of refs) {
    const existing =
      tree.folders.find((folder) => folder.id === id) ?? tree.folders.find((folder) => folder.name === name);
    if (existing) folders.push(existing);
    else if (creation === 'implicit') folders.push({ id: null, name });
    else if (creation === 'explicit') folders.push(await createFolder(connection, tree, name, null));
  }
  return folders;
}

async function fileFeed(
  connection: Connection,
  tree: RemoteTree,
  feed: RemoteFeed,
  folders: FolderRef[],
): Promise<OperationResponse> {
  const isFiled =
    folders.length === feed.folderIds.length &&
    folders.every(({ id }) => id !== null && feed.folderIds.includes(id));
  if (isFiled) return describeFeed(tree, feed.id);
  await requireEdit(connection, 'moveFeed')(feed, folders);
  return describeFeed(await readTree(connection.client), feed.id);
}

function findFeedByUrl(feeds: RemoteFeed[], feedUrl: string): RemoteFeed | undefined {
  const urlKey = getUrlKey(feedUrl);
  return feeds.find((feed) => getUrlKey(feed.feedUrl) === urlKey);
}

/**
 * A service stores a redirected feed under its final URL, so a repeated subscribe can add it again under the
 * first. Returns the subscription that is kept.
 */
async function removeRedirectedDuplicate(
  connection: Connection,
  previousFeeds: RemoteFeed[],
  feed: RemoteFeed,
): Promise<RemoteFeed> {
  const siteFeeds = previousFeeds.filter(({ siteUrl }) => siteUrl !== null && siteUrl === feed.siteUrl);
  if (siteFeeds.length === 0 || previousFeeds.some(({ id }) => id === feed.id)) return feed;
  const original = findFeedByUrl(siteFeeds, await connection.resolveFeedUrl(feed.feedUrl));
  if (original) await requireEdit(connection, 'unsubscribe')(feed);
  return original ?? feed;
}

async function subscribeToFeed(
  connection: Connection,
  tree: RemoteTree,
  feedUrl: string,
  ref: FolderRef | null,
): Promise<OperationResponse> {
  const { service, client } = connection;
  const folders = await resolveFolders(connection, tree, ref ? [ref] : []);
  const existing = findFeedByUrl(tree.feeds, feedUrl);
  const feedId =
    existing?.id ??
    (await requireEdit(connection, 'subscribe')(feedUrl, folders[0] ?? null)) ??
    findFeedByUrl(tree.feeds, await connection.resolveFeedUrl(feedUrl))?.id;
  if (feedId === undefined) return EMPTY_RESPONSE;

  const subscribedTree = existing ? tree : await readTree(client);
  const listedFeed = describeFeed(subscribedTree, feedId).feed;
  if (!listedFeed) throw new ApiError('upstream_error', `${service.name} does not list the new feed yet.`);
  const feed = await removeRedirectedDuplicate(connection, tree.feeds, listedFeed);
  if (folders.length === 0 || !service.capabilities.moveFeed) return describeFeed(subscribedTree, feed.id);
  return fileFeed(connection, subscribedTree, feed, folders);
}

async function saveArticle(
  { service, client }: Connection,
  url: string,
  title: string,
): Promise<OperationResponse> {
  if (!client.saveArticle) throw new ApiError('rejected', `${service.name} can't save articles for later.`);
  await client.saveArticle(url, title);
  return EMPTY_RESPONSE;
}

/** Each edit starts from the service's current tree and changes only what differs, so it can be repeated. */
export async function applyOperation(
  connection: Connection,
  operation: Operation,
): Promise<OperationResponse> {
  if (operation.kind === 'saveArticle') return saveArticle(connection, operation.url, operation.title);
  const tree = await readTree(connection.client);
  switch (operation.kind) {
    case 'subscribe':
      return subscribeToFeed(connection, tree, operation.feedUrl, operation.folder);
    case 'unsubscribe': {
      const { feed } = describeFeed(tree, operation.feedId);
      if (feed) await requireEdit(connection, 'unsubscribe')(feed);
      return EMPTY_RESPONSE;
    }
    case 'renameFeed':
      await requireEdit(connection, 'renameFeed')(
        requireFeed(connection, tree, operation.feedId),
        operation.title,
      );
      return EMPTY_RESPONSE;
    case 'moveFeed': {
      const feed = requireFeed(connection, tree, operation.feedId);
      return fileFeed(connection, tree, feed, await resolveFolders(connection, tree, operation.folders));
    }
    case 'createFolder':
      return describeFolder(await createFolder(connection, tree, operation.name, operation.parentId));
    case 'renameFolder':
      return describeFolder(await renameFolder(connection, tree, operation.folderId, operation.name));
    case 'moveFolder':
      return describeFolder(await moveFolder(connection, tree, operation.folderId, operation.parentId));
    case 'deleteFolder':
      await deleteFolder(connection, tree, operation.folderId);
      return EMPTY_RESPONSE;
  }
}

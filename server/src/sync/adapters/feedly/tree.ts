import type { FolderRef, RemoteFeed, RemoteTree } from '@riffle/contract';
import { z } from 'zod';
import type { TreeEditor } from '../../adapter.ts';
import { SLOW_CALL_TIMEOUT_MS, type ServiceHttp } from '../../serviceHttp.ts';
import { optionalText, text } from '../shared/fields.ts';

const FEED_PREFIX = 'feed/';
const VIRTUAL_COLLECTION_PATTERN = /\/category\/global\.(?:all|uncategorized)$/;

const collectionsSchema = z.array(z.object({ id: z.string(), label: text }));
const subscriptionsSchema = z.array(
  z.object({ id: z.string(), title: text, website: optionalText, categories: collectionsSchema.default([]) }),
);

/** `collections` omits feeds that are in no folder, and `subscriptions` omits empty folders. */
export async function getTree(http: ServiceHttp): Promise<RemoteTree> {
  const [collections, subscriptions] = await Promise.all([
    http.read(collectionsSchema, '/v3/collections'),
    http.read(subscriptionsSchema, '/v3/subscriptions'),
  ]);
  return {
    folders: collections
      .filter(({ id, label }) => label && !VIRTUAL_COLLECTION_PATTERN.test(id))
      .map(({ id, label }) => ({ id, name: label, parentId: null })),
    feeds: subscriptions.map(({ id, title, website, categories }) => ({
      id,
      title,
      feedUrl: id.replace(FEED_PREFIX, ''),
      siteUrl: website,
      folderIds: categories.map((category) => category.id),
    })),
  };
}

function getCollectionPath(id: string): string {
  return `/v3/collections/${encodeURIComponent(id)}`;
}

/** Subscribes to, files or renames a feed. */
function putFeed(
  http: ServiceHttp,
  collectionId: string | null | undefined,
  feed: { id: string; title?: string },
): Promise<void> {
  const options = { json: feed, timeoutMs: SLOW_CALL_TIMEOUT_MS };
  return collectionId
    ? http.write('PUT', `${getCollectionPath(collectionId)}/feeds`, options)
    : http.write('POST', '/v3/subscriptions', options);
}

async function moveFeed(http: ServiceHttp, feed: RemoteFeed, folders: FolderRef[]): Promise<void> {
  const targetIds = folders.flatMap(({ id }) => id ?? []);
  for (const id of targetIds.filter((targetId) => !feed.folderIds.includes(targetId))) {
    await putFeed(http, id, { id: feed.id, title: feed.title });
  }
  for (const id of feed.folderIds.filter((folderId) => !targetIds.includes(folderId))) {
    // Without `keepOrphanFeeds`, leaving the last collection unsubscribes the feed.
    await http.write('DELETE', `${getCollectionPath(id)}/feeds/.mdelete`, {
      query: { keepOrphanFeeds: true },
      json: [{ id: feed.id }],
    });
  }
}

export function createEditor(http: ServiceHttp): Partial<TreeEditor> {
  return {
    subscribe: async (feedUrl, folder) => {
      const id = FEED_PREFIX + feedUrl;
      await putFeed(http, folder?.id, { id });
      return id;
    },
    unsubscribe: (feed) => http.write('DELETE', `/v3/subscriptions/${encodeURIComponent(feed.id)}`),
    renameFeed: (feed, title) => putFeed(http, feed.folderIds[0], { id: feed.id, title }),
    moveFeed: (feed, folders) => moveFeed(http, feed, folders),
    createFolder: (name) => http.write('POST', '/v3/collections', { json: { label: name } }),
    renameFolder: ({ id }, name) => http.write('POST', '/v3/collections', { json: { id, label: name } }),
    deleteFolder: ({ id }) => http.write('DELETE', getCollectionPath(id)),
  };
}

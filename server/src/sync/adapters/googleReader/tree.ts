import type { FolderRef, RemoteFeed, RemoteTree } from '@riffle/contract';
import { z } from 'zod';
import type { TreeEditor } from '../../adapter.ts';
import { createSubscribeError } from '../../serviceErrors.ts';
import { numeric, optionalText, text } from '../shared/fields.ts';
import { normalizeStreamId, type ReaderApi } from './api.ts';

const LABEL_PREFIX = 'user/-/label/';
const FEED_PREFIX = 'feed/';
const ALREADY_SUBSCRIBED_PATTERN = /already subscribed/i;

const labelId = z.string().transform(normalizeStreamId);
const tagsSchema = z.object({ tags: z.array(z.object({ id: labelId, type: optionalText })) });
const subscriptionSchema = z.object({
  id: z.string(),
  title: text,
  url: optionalText,
  htmlUrl: optionalText,
  categories: z.array(z.object({ id: labelId })),
  /** FreshRSS 1.28 and later. With `feed`, the reading list omits the feed's items. */
  'frss:priority': optionalText,
});
const subscriptionsSchema = z.object({ subscriptions: z.array(subscriptionSchema) });
const quickAddSchema = z.object({ numResults: numeric, streamId: optionalText, error: optionalText });

async function listFolderTagIds(api: ReaderApi): Promise<string[]> {
  const { folderTags } = api.dialect;
  if (folderTags === 'none') return [];
  const { tags } = await api.read(tagsSchema, 'tag/list', { types: 1 });
  return tags.filter(({ type }) => folderTags === 'all' || type === 'folder').map(({ id }) => id);
}

export async function listSubscriptions(api: ReaderApi): Promise<z.infer<typeof subscriptionSchema>[]> {
  return (await api.read(subscriptionsSchema, 'subscription/list')).subscriptions;
}

async function listFeeds(api: ReaderApi): Promise<RemoteFeed[]> {
  const subscriptions = await listSubscriptions(api);
  // The Old Reader lists advertisements under another prefix.
  return subscriptions
    .filter(({ id }) => id.startsWith(FEED_PREFIX))
    .map(({ id, title, url, htmlUrl, categories }) => ({
      id,
      title: api.restoreEscapes(title),
      feedUrl: url ?? id.slice(FEED_PREFIX.length),
      siteUrl: htmlUrl,
      folderIds: categories.map((category) => category.id),
    }));
}

export async function getTree(api: ReaderApi): Promise<RemoteTree> {
  const [feeds, tagIds] = await Promise.all([listFeeds(api), listFolderTagIds(api)]);
  const folders = [...tagIds, ...feeds.flatMap(({ folderIds }) => folderIds)]
    .filter((id) => id.startsWith(LABEL_PREFIX))
    .map((id) => ({ id, name: id.slice(LABEL_PREFIX.length), parentId: null }));
  return { folders, feeds };
}

async function subscribeToFeed(api: ReaderApi, feedUrl: string): Promise<string | null> {
  const { numResults, streamId, error } = await api.quickAdd(quickAddSchema, feedUrl);
  if (numResults > 0 && streamId) return streamId;
  if (ALREADY_SUBSCRIBED_PATTERN.test(error ?? '')) return null;
  throw createSubscribeError(api.http.serviceName, error);
}

async function moveFeed(api: ReaderApi, feed: RemoteFeed, folders: FolderRef[]): Promise<void> {
  const { hasOneFolderPerFeed } = api.dialect;
  const targetIds = folders
    .slice(0, hasOneFolderPerFeed ? 1 : undefined)
    .map(({ name }) => LABEL_PREFIX + name);
  for (const id of targetIds.filter((targetId) => !feed.folderIds.includes(targetId))) {
    await api.write('subscription/edit', { ac: 'edit', s: feed.id, a: id });
  }
  // With one folder per feed, adding a label replaces the old one, and removing any label unfiles the feed.
  if (hasOneFolderPerFeed && targetIds.length > 0) return;
  for (const id of feed.folderIds.filter((folderId) => !targetIds.includes(folderId))) {
    await api.write('subscription/edit', { ac: 'edit', s: feed.id, r: id });
  }
}

export function createEditor(api: ReaderApi): Partial<TreeEditor> {
  return {
    subscribe: (feedUrl) => subscribeToFeed(api, feedUrl),
    unsubscribe: (feed) => api.write('subscription/edit', { ac: 'unsubscribe', s: feed.id }),
    renameFeed: (feed, title) => api.write('subscription/edit', { ac: 'edit', s: feed.id, t: title }),
    moveFeed: (feed, folders) => moveFeed(api, feed, folders),
    renameFolder: (folder, name) => api.write('rename-tag', { s: folder.id, dest: LABEL_PREFIX + name }),
    deleteFolder: (folder) => api.write('disable-tag', { s: folder.id }),
  };
}

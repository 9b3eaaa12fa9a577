import type { FolderRef, RemoteFolder, RemoteTree } from '@riffle/contract';
import { z } from 'zod';
import { ApiError } from '../../../http/apiError.ts';
import type { TreeEditor } from '../../adapter.ts';
import { numeric, remoteId, text } from '../shared/fields.ts';
import type { CallApi } from './api.ts';

const ALL_FEEDS_CATEGORY_ID = -3;
const SUBSCRIBED_CODES = [0, 1];
/** The other codes are a failed download and a database error, which may be transient. */
const SUBSCRIBE_REFUSALS: Record<number, string> = {
  2: "Tiny Tiny RSS doesn't accept this address.",
  3: 'Tiny Tiny RSS found no feed at this address.',
  4: 'Tiny Tiny RSS found several feeds at this address. Add one by its own address.',
  6: "Tiny Tiny RSS couldn't read this feed.",
  8: 'This Tiny Tiny RSS account is read-only.',
};

const nodeSchema = z.object({
  id: z.string(),
  bare_id: numeric,
  name: text,
  get items(): z.ZodOptional<z.ZodArray<typeof nodeSchema>> {
    return z.array(nodeSchema).optional();
  },
});
const feedTreeSchema = z.object({ categories: z.object({ items: z.array(nodeSchema) }) });
const feedsSchema = z.array(
  z.object({ id: remoteId, title: text, feed_url: z.string(), cat_id: numeric.nullable() }),
);
const subscribeSchema = z.object({ status: z.object({ code: z.int(), feed_id: remoteId.optional() }) });

/** Categories with an id of 0 or less are virtual. */
function listFolders(nodes: z.infer<typeof nodeSchema>[], parentId: string | null): RemoteFolder[] {
  return nodes
    .filter((node) => node.id.startsWith('CAT:') && node.bare_id > 0)
    .flatMap((node) => {
      const id = String(node.bare_id);
      return [{ id, name: node.name, parentId }, ...listFolders(node.items ?? [], id)];
    });
}

export async function getTree(callApi: CallApi): Promise<RemoteTree> {
  const { categories } = await callApi(feedTreeSchema, 'getFeedTree', { include_empty: true });
  const feeds = await callApi(feedsSchema, 'getFeeds', { cat_id: ALL_FEEDS_CATEGORY_ID });
  return {
    folders: listFolders(categories.items, null),
    feeds: feeds.map((feed) => ({
      id: feed.id,
      title: feed.title,
      feedUrl: feed.feed_url,
      siteUrl: null,
      folderIds: feed.cat_id ? [String(feed.cat_id)] : [],
    })),
  };
}

async function subscribeToFeed(
  callApi: CallApi,
  feedUrl: string,
  folder: FolderRef | null,
): Promise<string | null> {
  const input = { feed_url: feedUrl, category_id: Number(folder?.id ?? 0) };
  const { status } = await callApi(subscribeSchema, 'subscribeToFeed', input);
  if (SUBSCRIBED_CODES.includes(status.code)) return status.feed_id ?? null;
  const reason = SUBSCRIBE_REFUSALS[status.code];
  if (reason) throw new ApiError('rejected', reason);
  throw new ApiError('upstream_error', "Tiny Tiny RSS couldn't download or store this feed.");
}

export function createEditor(callApi: CallApi): Partial<TreeEditor> {
  return {
    subscribe: (feedUrl, folder) => subscribeToFeed(callApi, feedUrl, folder),
    unsubscribe: ({ id }) =>
      callApi(z.object({ status: z.literal('OK') }), 'unsubscribeFeed', { feed_id: Number(id) }),
  };
}

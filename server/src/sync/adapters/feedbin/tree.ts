import type { FolderRef, RemoteFeed, RemoteTree } from '@riffle/contract';
import { z } from 'zod';
import { ApiError } from '../../../http/apiError.ts';
import type { TreeEditor } from '../../adapter.ts';
import { SLOW_CALL_TIMEOUT_MS, type ServiceHttp } from '../../serviceHttp.ts';
import { optionalText, remoteId, text } from '../shared/fields.ts';
import { memoizeResult } from '../shared/requests.ts';

const subscriptionSchema = z.object({
  id: remoteId,
  feed_id: remoteId,
  title: text,
  feed_url: z.string(),
  site_url: optionalText,
});
const taggingSchema = z.object({ id: remoteId, feed_id: remoteId, name: z.string() });

type Subscription = z.infer<typeof subscriptionSchema>;
type Tagging = z.infer<typeof taggingSchema>;

function listSubscriptions(http: ServiceHttp): Promise<Subscription[]> {
  return http.read(z.array(subscriptionSchema), '/v2/subscriptions.json');
}

function listTaggings(http: ServiceHttp): Promise<Tagging[]> {
  return http.read(z.array(taggingSchema), '/v2/taggings.json');
}

/** A feed is identified by its `feed_id`, and a folder by its tag name. */
export async function getTree(http: ServiceHttp): Promise<RemoteTree> {
  const [subscriptions, taggings] = await Promise.all([listSubscriptions(http), listTaggings(http)]);
  return {
    folders: taggings.map(({ name }) => ({ id: name, name, parentId: null })),
    feeds: subscriptions.map((subscription) => ({
      id: subscription.feed_id,
      title: subscription.title,
      feedUrl: subscription.feed_url,
      siteUrl: subscription.site_url,
      folderIds: taggings
        .filter((tagging) => tagging.feed_id === subscription.feed_id)
        .map(({ name }) => name),
    })),
  };
}

/** Feedbin splits a name at its commas into several tags. */
function requireValidName(name: string): string {
  if (name.includes(',')) throw new ApiError('rejected', "Feedbin doesn't allow commas in folder names.");
  return name;
}

async function getSubscriptionPath(http: ServiceHttp, feed: RemoteFeed): Promise<string> {
  const subscription = (await listSubscriptions(http)).find((candidate) => candidate.feed_id === feed.id);
  if (!subscription) throw new ApiError('upstream_error', 'Feedbin no longer lists the subscription.');
  return `/v2/subscriptions/${subscription.id}.json`;
}

async function subscribeToFeed(http: ServiceHttp, feedUrl: string): Promise<string | null> {
  const response = await http.sendChange('/v2/subscriptions.json', {
    json: { feed_url: feedUrl },
    allowedStatuses: [300, 302, 404],
    timeoutMs: SLOW_CALL_TIMEOUT_MS,
  });
  switch (response.status) {
    case 300:
      throw new ApiError(
        'rejected',
        'Feedbin found several feeds at this address. Add one by its own address.',
      );
    case 302: {
      const { location = '' } = response.headers;
      return (
        (await listSubscriptions(http)).find(({ id }) => location.endsWith(`/${id}.json`))?.feed_id ?? null
      );
    }
    case 404:
      // Feedbin answers 404 for any failure, a transient one included.
      throw new ApiError('upstream_error', "Feedbin couldn't reach a feed at this address.", {
        upstreamStatus: 404,
      });
    default:
      return http.parseBody(subscriptionSchema, response).feed_id;
  }
}

async function moveFeed(
  http: ServiceHttp,
  taggings: Tagging[],
  feed: RemoteFeed,
  folders: FolderRef[],
): Promise<void> {
  const names = folders.map(({ name }) => requireValidName(name));
  for (const name of names.filter((candidate) => !feed.folderIds.includes(candidate))) {
    await http.sendChange('/v2/taggings.json', {
      json: { feed_id: Number(feed.id), name },
      allowedStatuses: [302],
    });
  }
  for (const { id } of taggings.filter(
    (tagging) => tagging.feed_id === feed.id && !names.includes(tagging.name),
  )) {
    // 403 means that the tagging is already gone.
    await http.write('DELETE', `/v2/taggings/${id}.json`, { allowedStatuses: [403] });
  }
}

/** A tag disappears with its last feed, so there is no call to delete one. */
export function createEditor(http: ServiceHttp): Partial<TreeEditor> {
  const getTaggings = memoizeResult(() => listTaggings(http));
  return {
    subscribe: (feedUrl) => subscribeToFeed(http, feedUrl),
    unsubscribe: async (feed) => http.write('DELETE', await getSubscriptionPath(http, feed)),
    renameFeed: async (feed, title) =>
      http.write('PATCH', await getSubscriptionPath(http, feed), { json: { title } }),
    moveFeed: async (feed, folders) => moveFeed(http, await getTaggings(), feed, folders),
    renameFolder: (folder, name) =>
      http.write('POST', '/v2/tags.json', {
        json: { old_name: folder.name, new_name: requireValidName(name) },
      }),
  };
}

import type { FolderRef, RemoteTree } from '@riffle/contract';
import { z } from 'zod';
import type { TreeEditor } from '../../adapter.ts';
import { createSubscribeError } from '../../serviceErrors.ts';
import { readErrorDetail, SLOW_CALL_TIMEOUT_MS, type ServiceHttp } from '../../serviceHttp.ts';
import { optionalText, remoteId, text } from '../shared/fields.ts';
import { memoizeResult } from '../shared/requests.ts';

/** Miniflux has no root. It gives every new user a category with this title. */
const DEFAULT_CATEGORY_TITLE = 'All';
const ALREADY_SUBSCRIBED_PATTERN = /feed already exists|duplicated feed/i;

const categorySchema = z.object({ id: remoteId, title: z.string() });
const feedsSchema = z.array(
  z.object({
    id: remoteId,
    title: text,
    feed_url: z.string(),
    site_url: optionalText,
    category: categorySchema,
  }),
);

function listCategories(http: ServiceHttp): Promise<z.infer<typeof categorySchema>[]> {
  return http.read(z.array(categorySchema), '/v1/categories');
}

export async function getTree(http: ServiceHttp): Promise<RemoteTree> {
  const [categories, feeds] = await Promise.all([listCategories(http), http.read(feedsSchema, '/v1/feeds')]);
  return {
    folders: categories.map(({ id, title }) => ({ id, name: title, parentId: null })),
    feeds: feeds.map((feed) => ({
      id: feed.id,
      title: feed.title,
      feedUrl: feed.feed_url,
      siteUrl: feed.site_url,
      folderIds: [feed.category.id],
    })),
  };
}

async function createCategory(http: ServiceHttp, title: string): Promise<string> {
  return http.parseBody(categorySchema, await http.sendChange('/v1/categories', { json: { title } })).id;
}

async function ensureDefaultCategory(http: ServiceHttp): Promise<string> {
  const categories = await listCategories(http);
  const existing = categories.find(
    ({ title }) => title.toLowerCase() === DEFAULT_CATEGORY_TITLE.toLowerCase(),
  );
  return existing?.id ?? createCategory(http, DEFAULT_CATEGORY_TITLE);
}

async function subscribeToFeed(
  http: ServiceHttp,
  feedUrl: string,
  categoryId: number,
): Promise<string | null> {
  const response = await http.send('/v1/feeds', {
    json: { feed_url: feedUrl, category_id: categoryId },
    // A feed that cannot be fetched or parsed gives a 500 with a message.
    allowedStatuses: [400, 500],
    timeoutMs: SLOW_CALL_TIMEOUT_MS,
  });
  if (response.status < 300) return http.parseBody(z.object({ feed_id: remoteId }), response).feed_id;
  const detail = readErrorDetail(response);
  if (detail === null) throw http.createFailure(response);
  if (ALREADY_SUBSCRIBED_PATTERN.test(detail)) return null;
  throw createSubscribeError(http.serviceName, detail);
}

export function createEditor(http: ServiceHttp): Partial<TreeEditor> {
  const getDefaultCategoryId = memoizeResult(() => ensureDefaultCategory(http));
  const getCategoryId = async (folder?: FolderRef | null): Promise<number> =>
    Number(folder?.id ?? (await getDefaultCategoryId()));
  return {
    subscribe: async (feedUrl, folder) => subscribeToFeed(http, feedUrl, await getCategoryId(folder)),
    unsubscribe: ({ id }) => http.write('DELETE', `/v1/feeds/${id}`),
    renameFeed: ({ id }, title) => http.write('PUT', `/v1/feeds/${id}`, { json: { title } }),
    moveFeed: async ({ id }, [folder]) =>
      http.write('PUT', `/v1/feeds/${id}`, { json: { category_id: await getCategoryId(folder) } }),
    createFolder: (title) => createCategory(http, title),
    renameFolder: ({ id }, title) => http.write('PUT', `/v1/categories/${id}`, { json: { title } }),
    deleteFolder: ({ id }) => http.write('DELETE', `/v1/categories/${id}`),
  };
}

import { z } from 'zod';
import type {
  ArticlePage,
  ArticleQuery,
  Mark,
  MarkRejection,
  PageRequest,
  ServiceArticle,
} from '../../adapter.ts';
import {
  isImageType,
  defaultToNull,
  numeric,
  optionalText,
  remoteId,
  secondsTime,
  streamOrigin,
  text,
} from '../shared/fields.ts';
import { reachesSyncedArticles } from '../shared/paging.ts';
import { normalizeStreamId, type ReaderApi } from './api.ts';
import { listSubscriptions } from './tree.ts';

const LONG_ID_PREFIX = 'tag:google.com,2005:reader/item/';
export const READING_LIST = 'user/-/state/com.google/reading-list';
export const STATES = { read: 'user/-/state/com.google/read', starred: 'user/-/state/com.google/starred' };

const links = defaultToNull(z.array(z.object({ href: optionalText, type: optionalText })));
const body = defaultToNull(z.object({ content: text }));
export const continuation = z.union([z.literal(''), remoteId]).nullish();
const itemSchema = z.object({
  id: z.string().regex(/^tag:google\.com,2005:reader\/item\/[\da-f]+$/i),
  title: text,
  author: text,
  published: defaultToNull(secondsTime),
  crawlTimeMsec: numeric,
  timestampUsec: numeric,
  canonical: links,
  alternate: links,
  enclosure: links,
  summary: body,
  content: body,
  origin: streamOrigin,
  categories: z.array(z.string()),
});
const itemsSchema = z.object({ items: z.array(itemSchema), continuation });

function toShortId({ dialect }: ReaderApi, longId: string): string {
  const hex = longId.slice(LONG_ID_PREFIX.length);
  return dialect.itemIdFormat === 'opaque' ? hex : BigInt.asIntN(64, BigInt(`0x${hex}`)).toString();
}

function toLongId({ dialect }: ReaderApi, id: string): string {
  if (dialect.itemIdFormat === 'opaque') return LONG_ID_PREFIX + id;
  return LONG_ID_PREFIX + BigInt.asUintN(64, BigInt(id)).toString(16).padStart(16, '0');
}

function toArticle(api: ReaderApi, item: z.infer<typeof itemSchema>): ServiceArticle {
  const states = item.categories.map(normalizeStreamId);
  return {
    id: toShortId(api, item.id),
    feedId: item.origin,
    title: api.restoreEscapes(item.title),
    url: item.canonical?.[0]?.href ?? item.alternate?.[0]?.href ?? null,
    author: api.restoreEscapes(item.author),
    contentHtml: item.content?.content || item.summary?.content || '',
    imageUrl: item.enclosure?.find(({ type }) => isImageType(type))?.href ?? null,
    publishedAt: item.published || null,
    isRead: states.includes(STATES.read),
    isStarred: states.includes(STATES.starred),
    // `timestampUsec` is the sort key, so elsewhere it can be the time of publication.
    sequence: api.dialect.isSortedByArrival ? item.timestampUsec : item.crawlTimeMsec * 1000,
    arrivedAt: item.crawlTimeMsec,
  };
}

function toStreamFilter(
  { dialect }: ReaderApi,
  query: ArticleQuery,
): { s: string; xt?: string; it?: string; ot?: number } {
  switch (query.kind) {
    case 'unread':
      return { s: query.feedId ?? READING_LIST, xt: STATES.read };
    case 'starred':
      return { s: STATES.starred };
    case 'read':
      return dialect.hasReadStream ? { s: STATES.read } : { s: READING_LIST, it: STATES.read };
    case 'new':
      return { s: READING_LIST, ot: Math.floor(query.afterSequence / 1e6) || undefined };
  }
}

export async function listItems(
  api: ReaderApi,
  query: ArticleQuery,
  page: PageRequest,
): Promise<ArticlePage> {
  const { streamIdIn, maxItemsPerPage, hasSmallQuota, isSortedByArrival } = api.dialect;
  const { s: streamId, ...filter } = toStreamFilter(api, query);
  // Unless new items sort first, a small page may hold none of them.
  const needsFullPage = hasSmallQuota || (query.kind === 'new' && !isSortedByArrival);
  const path = streamIdIn === 'path' ? `stream/contents/${encodeURIComponent(streamId)}` : 'stream/contents';
  const response = await api.read(itemsSchema, path, {
    ...filter,
    s: streamIdIn === 'query' ? streamId : undefined,
    n: needsFullPage ? maxItemsPerPage : Math.min(page.size, maxItemsPerPage),
    c: page.token,
  });
  const articles = response.items.map((item) => toArticle(api, item));
  const isLast = isSortedByArrival && reachesSyncedArticles(query, articles);
  return { articles, nextToken: isLast ? null : response.continuation || null };
}

export async function getItems(api: ReaderApi, ids: string[]): Promise<ServiceArticle[]> {
  const form = { i: ids.map((id) => toLongId(api, id)) };
  const { items } = await api.read(itemsSchema, 'stream/items/contents', {}, form);
  const articles = items.map((item) => toArticle(api, item));
  if (!api.dialect.hasHiddenFeeds) return articles;
  // The starred list omits a hidden feed. Omitting its items here too tells the device that this is no unstar.
  const feedIds = new Set((await listSubscriptions(api)).map(({ id }) => id));
  return articles.filter(({ feedId }) => feedIds.has(feedId));
}

export async function markItems(
  api: ReaderApi,
  { field, value }: Mark,
  ids: string[],
): Promise<MarkRejection[]> {
  await api.write('edit-tag', { [value ? 'a' : 'r']: STATES[field], i: ids.map((id) => toLongId(api, id)) });
  if (field !== 'read' || value || !api.dialect.ignoresOldUnreadMarks) return [];
  const reason = `This article is too old for ${api.http.serviceName} to mark it unread.`;
  return (await getItems(api, ids)).filter(({ isRead }) => isRead).map(({ id }) => ({ id, reason }));
}

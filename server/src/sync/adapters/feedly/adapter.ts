import { z } from 'zod';
import type { OutboundResponse } from '../../../outbound/outboundClient.ts';
import type {
  Adapter,
  ArticleQuery,
  Mark,
  MarkRejection,
  ServiceArticle,
  ServiceClient,
  StateChange,
} from '../../adapter.ts';
import { createFormatError } from '../../serviceErrors.ts';
import { readErrorDetail, type Params, type RateLimit, type ServiceHttp } from '../../serviceHttp.ts';
import { getBearerHeaders } from '../shared/authentication.ts';
import { defaultToNull, optionalText, streamOrigin, text } from '../shared/fields.ts';
import { collectIds, reachesSyncedArticles, toStateChange } from '../shared/paging.ts';
import { createEditor, getTree } from './tree.ts';

const MAX_PAGE_SIZE = 250;
const MAX_IDS_PER_PAGE = 10_000;
const MAX_IDS_PER_MARK = 300;
/** Older entries are always read. */
const UNREAD_HORIZON_DAYS = 31;
const MARKER_ACTIONS = {
  read: { true: 'markAsRead', false: 'keepUnread' },
  starred: { true: 'markAsSaved', false: 'markAsUnsaved' },
};

const links = defaultToNull(z.array(z.object({ href: optionalText })));
const body = defaultToNull(z.object({ content: text }));
const entriesSchema = z.array(
  z
    .object({
      id: z.string(),
      title: text,
      author: optionalText,
      content: body,
      summary: body,
      canonical: links,
      alternate: links,
      visual: defaultToNull(z.object({ url: optionalText })),
      origin: streamOrigin,
      published: defaultToNull(z.number()),
      crawled: z.number(),
      unread: z.boolean(),
      tags: z.array(z.object({ id: z.string() })).default([]),
    })
    .transform((entry): ServiceArticle => ({
      id: entry.id,
      feedId: entry.origin,
      title: entry.title,
      url: entry.canonical?.[0]?.href ?? entry.alternate?.[0]?.href ?? null,
      author: entry.author,
      contentHtml: entry.content?.content || entry.summary?.content || '',
      imageUrl: entry.visual?.url ?? null,
      publishedAt: entry.published,
      isRead: !entry.unread,
      isStarred: entry.tags.some(({ id }) => id.endsWith('/tag/global.saved')),
      sequence: entry.crawled,
      arrivedAt: entry.crawled,
    })),
);
// Feedly leaves out empty fields, so the stream's id is what identifies the response.
const streamSchema = z.object({
  id: z.string(),
  items: entriesSchema.default([]),
  continuation: z.string().optional(),
});
const streamIdsSchema = z.object({ ids: z.array(z.string()), continuation: z.string().optional() });
const readsSchema = z.object({
  entries: z.array(z.string()).default([]),
  unread: z.array(z.string()).default([]),
});
const profileSchema = z.object({ id: z.string(), email: text, fullName: text });

function toStreamFilter(userId: string, query: ArticleQuery): Params {
  if (query.kind === 'starred') return { streamId: `user/${userId}/tag/global.saved` };
  const streamId = `user/${userId}/category/global.all`;
  if (query.kind === 'unread') return { streamId: query.feedId ?? streamId, unreadOnly: true };
  return { streamId, newerThan: query.kind === 'new' ? query.afterSequence || undefined : undefined };
}

function getArticles(http: ServiceHttp, ids: string[]): Promise<ServiceArticle[]> {
  return http.read(entriesSchema, '/v3/entries/.mget', { json: ids });
}

/** Feedly's ids are long, so naming a few changed ones costs the device far less than their digest buckets. */
async function listRecentReads(http: ServiceHttp, since: number): Promise<StateChange[]> {
  const { entries, unread } = await http.read(readsSchema, '/v3/markers/reads', {
    query: { newerThan: since },
  });
  const ids = [...entries, ...unread];
  if (ids.length === 0 || ids.length > MAX_PAGE_SIZE) return [];
  return (await getArticles(http, ids)).map((article) => toStateChange(article, null));
}

async function applyMark(http: ServiceHttp, { field, value }: Mark, ids: string[]): Promise<MarkRejection[]> {
  const action = MARKER_ACTIONS[field][`${value}`];
  const response = await http.sendChange('/v3/markers', { json: { type: 'entries', action, entryIds: ids } });
  // The body has no documented format, so only a web page counts as a failure.
  if (/^\s*</.test(response.body.toString())) throw createFormatError(http.serviceName);
  if (action !== 'keepUnread') return [];
  const horizon = Date.now() - UNREAD_HORIZON_DAYS * 86_400_000;
  return (await getArticles(http, ids))
    .filter(({ isRead, arrivedAt }) => isRead && arrivedAt < horizon)
    .map(({ id }) => ({
      id,
      reason: `Feedly can't keep articles older than ${UNREAD_HORIZON_DAYS} days unread.`,
    }));
}

/** The API's own errors are JSON and concern one user. Its abuse protection blocks the backend's address. */
function classifyFailure(response: OutboundResponse): RateLimit | undefined {
  const isShared = readErrorDetail(response) === null;
  if (response.status === 429) return { isShared, resetHeader: 'x-ratelimit-reset' };
  return response.status === 403 && isShared ? { isShared } : undefined;
}

function createClient(http: ServiceHttp, { userId }: { userId: string }): ServiceClient {
  return {
    getIdentity: async () => {
      const { id, email, fullName } = await http.read(profileSchema, '/v3/profile');
      return { userId: id, username: email || fullName || id };
    },
    getTree: () => getTree(http),
    listArticles: async (query, { token, size }) => {
      const { items, continuation } = await http.read(streamSchema, '/v3/streams/contents', {
        query: {
          ...toStreamFilter(userId, query),
          count: Math.min(size, MAX_PAGE_SIZE),
          continuation: token,
        },
      });
      return {
        articles: items,
        nextToken: reachesSyncedArticles(query, items) ? null : continuation || null,
      };
    },
    getArticles: (ids) => getArticles(http, ids),
    listIds: (kind) =>
      collectIds(async (token) => {
        const { ids, continuation } = await http.read(streamIdsSchema, '/v3/streams/ids', {
          query: { ...toStreamFilter(userId, { kind }), count: MAX_IDS_PER_PAGE, continuation: token },
        });
        return { ids, nextToken: continuation || null };
      }),
    changeFeed: {
      reportsEveryChange: false,
      overlapMs: 0,
      listChanges: (since) => listRecentReads(http, since),
    },
    getMarkBatchSize: () => MAX_IDS_PER_MARK,
    applyMark: (mark, ids) => applyMark(http, mark, ids),
    editor: createEditor(http),
  };
}

export const feedlyAdapter: Adapter = {
  hostedUrl: 'https://cloud.feedly.com',
  articleIdPattern: /^\S+$/,
  oauth: {
    authorizationPath: '/v3/auth/auth',
    tokenPath: '/v3/auth/token',
    scopes: ['https://cloud.feedly.com/subscriptions'],
  },
  getAuthHeaders: getBearerHeaders,
  classifyFailure,
  createClient,
};

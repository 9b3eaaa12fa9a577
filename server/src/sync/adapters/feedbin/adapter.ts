import { z } from 'zod';
import { ApiError } from '../../../http/apiError.ts';
import type {
  Adapter,
  ArticlePage,
  ArticleQuery,
  IdSetName,
  Mark,
  PageRequest,
  ServiceArticle,
} from '../../adapter.ts';
import type { Params, ServiceHttp } from '../../serviceHttp.ts';
import { getBasicAuthHeaders, identifyByUsername } from '../shared/authentication.ts';
import {
  isoTime,
  defaultToNull,
  NUMERIC_ID_PATTERN,
  optionalText,
  remoteId,
  text,
} from '../shared/fields.ts';
import { parseNumericToken, reachesSyncedArticles } from '../shared/paging.ts';
import { fetchInBatches } from '../shared/requests.ts';
import { createEditor, getTree } from './tree.ts';

/** Pages are numbered, so their size is the same throughout a list. */
const PAGE_SIZE = 250;
const MAX_IDS_PER_READ = 100;
const MAX_IDS_PER_MARK = 1000;

const idsSchema = z.array(z.int());
const entriesSchema = z.array(
  z.object({
    id: z.int(),
    feed_id: remoteId,
    title: text,
    url: optionalText,
    author: optionalText,
    content: text,
    published: defaultToNull(isoTime),
    created_at: isoTime,
    images: defaultToNull(z.object({ original_url: optionalText })),
  }),
);

function listEntryIds(http: ServiceHttp, set: IdSetName): Promise<number[]> {
  return http.read(idsSchema, `/v2/${set}_entries.json`);
}

/** Entries carry no state. The id lists are read after them, so that no entry is newer than the lists. */
async function toArticles(
  http: ServiceHttp,
  entries: z.infer<typeof entriesSchema>,
  isRead?: boolean,
): Promise<ServiceArticle[]> {
  if (entries.length === 0) return [];
  const [unreadIds, starredIds] = await Promise.all([
    isRead === undefined ? listEntryIds(http, 'unread') : [],
    listEntryIds(http, 'starred'),
  ]);
  const unread = new Set(unreadIds);
  const starred = new Set(starredIds);
  return entries.map((entry) => ({
    id: String(entry.id),
    feedId: entry.feed_id,
    title: entry.title,
    url: entry.url,
    author: entry.author,
    contentHtml: entry.content,
    imageUrl: entry.images?.original_url ?? null,
    publishedAt: entry.published,
    isRead: isRead ?? !unread.has(entry.id),
    isStarred: starred.has(entry.id),
    sequence: entry.created_at,
    arrivedAt: entry.created_at,
  }));
}

function toFilter(query: ArticleQuery): Params & { read?: boolean } {
  if (query.kind === 'new') return { since: new Date(query.afterSequence).toJSON() };
  return query.kind === 'starred' ? { starred: true } : { read: query.kind === 'read' };
}

async function listArticles(
  http: ServiceHttp,
  query: ArticleQuery,
  { token }: PageRequest,
): Promise<ArticlePage> {
  const page = parseNumericToken(token) || 1;
  const filter = toFilter(query);
  const feedPath = query.kind === 'unread' && query.feedId ? `/feeds/${query.feedId}` : '';
  const response = await http.send(`/v2${feedPath}/entries.json`, {
    query: { ...filter, mode: 'extended', per_page: PAGE_SIZE, page },
    // A page past the end is a 404.
    allowedStatuses: page > 1 ? [404] : [],
  });
  const entries = response.status === 404 ? [] : http.parseBody(entriesSchema, response);
  const articles = await toArticles(http, entries, filter.read);
  const isLast = articles.length < PAGE_SIZE || reachesSyncedArticles(query, articles);
  return { articles, nextToken: isLast ? null : String(page + 1) };
}

async function getArticles(http: ServiceHttp, ids: string[]): Promise<ServiceArticle[]> {
  const entries = await fetchInBatches(ids, MAX_IDS_PER_READ, (batch) =>
    http.read(entriesSchema, '/v2/entries.json', { query: { ids: batch.join(','), mode: 'extended' } }),
  );
  return toArticles(http, entries);
}

async function applyMark(http: ServiceHttp, { field, value }: Mark, ids: string[]): Promise<void> {
  const list = field === 'read' ? 'unread_entries' : 'starred_entries';
  const isAddition = field === 'read' ? !value : value;
  const path = isAddition ? `/v2/${list}.json` : `/v2/${list}/delete.json`;
  http.parseBody(idsSchema, await http.sendChange(path, { json: { [list]: ids.map(Number) } }));
}

export const feedbinAdapter: Adapter = {
  hostedUrl: 'https://api.feedbin.com',
  articleIdPattern: NUMERIC_ID_PATTERN,
  getAuthHeaders: getBasicAuthHeaders,
  classifyFailure: ({ status }) =>
    status === 403
      ? new ApiError('plan_expired', 'The Feedbin account is suspended or its plan has ended.')
      : undefined,
  createClient: (http, { secret }) => ({
    getIdentity: async () => {
      await http.read(z.unknown(), '/v2/authentication.json');
      return identifyByUsername(secret);
    },
    getTree: () => getTree(http),
    listArticles: (query, page) => listArticles(http, query, page),
    getArticles: (ids) => getArticles(http, ids),
    listIds: async (set) => ({ ids: new Set((await listEntryIds(http, set)).map(String)), isComplete: true }),
    getMarkBatchSize: () => MAX_IDS_PER_MARK,
    applyMark: (mark, ids) => applyMark(http, mark, ids),
    editor: createEditor(http),
  }),
};

import { z } from 'zod';
import type {
  Adapter,
  ArticlePage,
  ArticleQuery,
  IdList,
  IdSetName,
  Secret,
  ServiceArticle,
  ServiceClient,
  StateChange,
} from '../../adapter.ts';
import { hasUpstreamStatus } from '../../serviceErrors.ts';
import { SLOW_CALL_TIMEOUT_MS, type Params, type ServiceHttp } from '../../serviceHttp.ts';
import { getBearerHeaders, identifyByUsername, requestTokens } from '../shared/authentication.ts';
import { isoTime, defaultToNull, NUMERIC_ID_PATTERN, optionalText, text } from '../shared/fields.ts';
import {
  collectIds,
  parseNumericToken,
  reachesSyncedArticles,
  toStateChange,
  type IdPage,
} from '../shared/paging.ts';
import { createSavedTree, SAVED_FEED_ID } from '../shared/readLater.ts';
import { requestEach } from '../shared/requests.ts';

/** Pages are numbered, so their size is the same throughout a list. */
const CONTENT_PAGE_SIZE = 50;
const METADATA_PAGE_SIZE = 500;
/** The server reads the text `false` as true, so flags are 0 or 1. */
const FILTERS = { unread: { archive: 0 }, starred: { starred: 1 }, read: { archive: 1 }, new: {} };

const flag = z.union([z.literal([0, 1]), z.boolean()]).transform(Boolean);
const entrySchema = z.object({
  id: z.int(),
  url: optionalText,
  title: text,
  content: text,
  preview_picture: optionalText,
  published_by: defaultToNull(z.array(z.string())),
  created_at: isoTime,
  updated_at: isoTime,
  is_archived: flag,
  is_starred: flag,
});
const pageSchema = z.object({
  pages: z.int(),
  total: z.int(),
  _embedded: z.object({ items: z.array(entrySchema) }),
});

type Entry = z.infer<typeof entrySchema>;

function toArticle(entry: Entry): ServiceArticle {
  return {
    id: String(entry.id),
    feedId: SAVED_FEED_ID,
    title: entry.title,
    url: entry.url,
    author: entry.published_by?.join(', ') ?? null,
    contentHtml: entry.content,
    imageUrl: entry.preview_picture,
    publishedAt: entry.created_at,
    isRead: entry.is_archived,
    isStarred: entry.is_starred,
    sequence: entry.id,
    arrivedAt: entry.created_at,
  };
}

/** Returns the size and the first entry of a list, without content. */
async function peekList(http: ServiceHttp, filter: Params = {}): Promise<{ total: number; first?: Entry }> {
  const query = { sort: 'created', order: 'desc', ...filter, detail: 'metadata', perPage: 1 };
  const { total, _embedded } = await http.read(pageSchema, '/api/entries.json', { query });
  return { total, first: _embedded.items[0] };
}

async function listEntries(
  http: ServiceHttp,
  filter: Params,
  perPage: number,
  token: string | null,
): Promise<{ entries: Entry[]; nextToken: string | null }> {
  const page = parseNumericToken(token) || 1;
  try {
    const query = { sort: 'created', order: 'desc', ...filter, perPage, page };
    const { pages, _embedded } = await http.read(pageSchema, '/api/entries.json', { query });
    return { entries: _embedded.items, nextToken: page < pages ? String(page + 1) : null };
  } catch (error) {
    // A page past the end of a list that has shrunk is an error, whose status depends on the release.
    const mayBePastEnd = page > 1 && hasUpstreamStatus(error, 400, 404, 500);
    if (!mayBePastEnd || (await peekList(http, filter)).total > (page - 1) * perPage) throw error;
    return { entries: [], nextToken: null };
  }
}

async function listArticles(
  http: ServiceHttp,
  query: ArticleQuery,
  token: string | null,
): Promise<ArticlePage> {
  if (query.kind === 'new' && ((await peekList(http)).first?.id ?? 0) <= query.afterSequence) {
    return { articles: [], nextToken: null };
  }
  const { entries, nextToken } = await listEntries(http, FILTERS[query.kind], CONTENT_PAGE_SIZE, token);
  const articles = entries.map(toArticle);
  return { articles, nextToken: reachesSyncedArticles(query, articles) ? null : nextToken };
}

/** Numbered pages cannot overlap, so several are complete only if the library did not change meanwhile. */
async function listIds(http: ServiceHttp, set: IdSetName): Promise<IdList> {
  async function fetchPage(token: string | null): Promise<IdPage> {
    const filter = { ...FILTERS[set], detail: 'metadata' };
    const { entries, nextToken } = await listEntries(http, filter, METADATA_PAGE_SIZE, token);
    return { ids: entries.map(({ id }) => String(id)), nextToken };
  }
  const firstPage = await fetchPage(null);
  if (firstPage.nextToken === null) return { ids: new Set(firstPage.ids), isComplete: true };

  const readVersion = async (): Promise<string> =>
    JSON.stringify(await Promise.all([peekList(http, { sort: 'updated' }), peekList(http, FILTERS[set])]));
  const version = await readVersion();
  const list = await collectIds(fetchPage);
  return { ids: list.ids, isComplete: list.isComplete && version === (await readVersion()) };
}

/** Reads one page only, since later ones can shift. */
async function listChanges(http: ServiceHttp, since: number): Promise<StateChange[] | null> {
  const filter = { since: Math.floor(since / 1000) - 1, detail: 'metadata' };
  const { entries, nextToken } = await listEntries(http, filter, METADATA_PAGE_SIZE, null);
  return nextToken === null
    ? entries.map((entry) => toStateChange(toArticle(entry), entry.updated_at))
    : null;
}

function createClient(http: ServiceHttp, { secret }: { secret: Secret }): ServiceClient {
  const verifyService = (): Promise<unknown> => peekList(http);
  return {
    getIdentity: async () => {
      await verifyService();
      return identifyByUsername(secret);
    },
    getTree: async () => createSavedTree(http),
    listArticles: (query, { token }) => listArticles(http, query, token),
    getArticles: (ids) =>
      requestEach(
        ids,
        async (id) => toArticle(await http.read(entrySchema, `/api/entries/${id}.json`)),
        verifyService,
      ),
    listIds: (set) => listIds(http, set),
    // A deletion leaves no trace in the change feed.
    changeFeed: { reportsEveryChange: false, listChanges: (since) => listChanges(http, since) },
    getMarkBatchSize: () => 1,
    applyMark: async ({ field, value }, ids) => {
      const json = { [field === 'read' ? 'archive' : 'starred']: Number(value) };
      await requestEach(ids, (id) => http.write('PATCH', `/api/entries/${id}.json`, { json }), verifyService);
    },
    // Saving a known URL updates its entry, which stays archived unless told otherwise.
    saveArticle: (url, title) =>
      http.write('POST', '/api/entries.json', {
        json: { url, title: title || undefined, archive: 0 },
        timeoutMs: SLOW_CALL_TIMEOUT_MS,
      }),
  };
}

export const wallabagAdapter: Adapter = {
  pathSuffixPattern: /\/(?:api(?:\/entries(?:\.json)?)?|developer(?:\/client\/create)?|unread\/list|login)$/,
  articleIdPattern: NUMERIC_ID_PATTERN,
  // A refresh token lasts only 14 days, so the password grant is repeated instead.
  hasExpiringLogin: true,
  logIn: async (http, { username, password, clientId, clientSecret }) => {
    const form = {
      grant_type: 'password',
      client_id: clientId,
      client_secret: clientSecret,
      username,
      password,
    };
    return (await requestTokens(http, '/oauth/v2/token', form)).token;
  },
  getAuthHeaders: getBearerHeaders,
  createClient,
};

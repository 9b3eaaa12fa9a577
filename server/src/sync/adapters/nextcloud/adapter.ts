import { z } from 'zod';
import { ApiError } from '../../../http/apiError.ts';
import type {
  Adapter,
  ArticlePage,
  ArticleQuery,
  PageRequest,
  ServiceArticle,
  StateChange,
} from '../../adapter.ts';
import { hasErrorCode, hasUpstreamStatus } from '../../serviceErrors.ts';
import type { Params, ServiceHttp } from '../../serviceHttp.ts';
import { getBasicAuthHeaders, identifyByUsername } from '../shared/authentication.ts';
import {
  isImageType,
  defaultToNull,
  NUMERIC_ID_PATTERN,
  optionalText,
  remoteId,
  secondsTime,
  text,
} from '../shared/fields.ts';
import { collectIds, parseNumericToken, toIdPage, toKeysetPage, toStateChange } from '../shared/paging.ts';
import { API, createEditor, getTree } from './tree.ts';

const LIST_TYPE = { feed: 0, starred: 2, all: 3 };
const ID_PAGE_SIZE = 500;
const MAX_ID_SPAN = 200;
/** The server updates the items of a batch one at a time. */
const MAX_IDS_PER_MARK = 250;
const MARK_ACTIONS = { read: { true: 'read', false: 'unread' }, starred: { true: 'star', false: 'unstar' } };

const itemSchema = z
  .object({
    id: z.int(),
    feedId: remoteId,
    url: optionalText,
    title: text,
    author: optionalText,
    body: text,
    pubDate: defaultToNull(secondsTime),
    lastModified: secondsTime,
    unread: z.boolean(),
    starred: z.boolean(),
    enclosureLink: optionalText,
    enclosureMime: optionalText,
    mediaThumbnail: optionalText,
  })
  .transform((item): ServiceArticle => ({
    id: String(item.id),
    feedId: item.feedId,
    title: item.title,
    url: item.url,
    author: item.author,
    contentHtml: item.body,
    imageUrl: item.mediaThumbnail ?? (isImageType(item.enclosureMime) ? item.enclosureLink : null),
    publishedAt: item.pubDate || null,
    isRead: !item.unread,
    isStarred: item.starred,
    sequence: item.id,
    // No arrival time is reported. The last change is never earlier than it.
    arrivedAt: item.lastModified,
  }));
const itemsSchema = z.object({ items: z.array(itemSchema) }).transform(({ items }) => items);

/** `offset` is an item id, which the list starts after. */
function toFilter(query: ArticleQuery, offset: number): Params {
  switch (query.kind) {
    case 'unread':
      return {
        type: query.feedId ? LIST_TYPE.feed : LIST_TYPE.all,
        id: query.feedId,
        getRead: false,
        offset,
      };
    case 'starred':
      return { type: LIST_TYPE.starred, getRead: true, offset };
    case 'read':
      return { type: LIST_TYPE.all, getRead: true, offset };
    case 'new':
      return { type: LIST_TYPE.all, getRead: true, oldestFirst: true, offset: offset || query.afterSequence };
  }
}

async function listArticles(
  http: ServiceHttp,
  query: ArticleQuery,
  { token, size }: PageRequest,
): Promise<ArticlePage> {
  const filter = toFilter(query, parseNumericToken(token));
  return toKeysetPage(
    await http.read(itemsSchema, `${API}/items`, { query: { ...filter, batchSize: size } }),
    size,
  );
}

/** There is no fetch by id, so each run of nearby ids is read as one page of the complete list. */
async function getArticles(http: ServiceHttp, ids: string[]): Promise<ServiceArticle[]> {
  const articles: ServiceArticle[] = [];
  let pendingIds = ids.map(Number);
  while (pendingIds.length > 0) {
    const highestId = Math.max(...pendingIds);
    const lowestId = Math.min(...pendingIds.filter((id) => id > highestId - MAX_ID_SPAN));
    const range = { token: String(highestId + 1), size: highestId - lowestId + 1 };
    const page = await listArticles(http, { kind: 'read' }, range);
    articles.push(...page.articles.filter(({ id }) => ids.includes(id)));
    pendingIds = pendingIds.filter((id) => id < lowestId);
  }
  return articles;
}

/** The response is unpaged and holds full bodies, so after many changes either side may fail to handle it. */
async function listChanges(http: ServiceHttp, since: number): Promise<StateChange[] | null> {
  try {
    const query = { type: LIST_TYPE.all, lastModified: Math.floor(since / 1000) };
    const articles = await http.read(itemsSchema, `${API}/items/updated`, { query });
    return articles.map((article) => toStateChange(article, article.arrivedAt));
  } catch (error) {
    if (hasErrorCode(error, 'response_too_large', 'timeout') || hasUpstreamStatus(error, 500, 502, 504))
      return null;
    throw error;
  }
}

/** A 404 means that the News app is disabled only if the server is a Nextcloud at all. */
async function detectDisabledApp<Result>(http: ServiceHttp, request: Promise<Result>): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (!hasUpstreamStatus(error, 404)) throw error;
    await http.read(z.object({ installed: z.literal(true) }), '/status.php');
    throw new ApiError(
      'api_disabled',
      'The News app is not enabled on this Nextcloud, or is older than 18.1.1.',
    );
  }
}

export const nextcloudAdapter: Adapter = {
  pathSuffixPattern: /\/(?:index\.php|apps\/news)(?:\/.*)?$/,
  articleIdPattern: NUMERIC_ID_PATTERN,
  getAuthHeaders: getBasicAuthHeaders,
  classifyFailure: ({ status }) => (status === 429 ? { isShared: true } : undefined),
  createClient: (http, { secret }) => ({
    getIdentity: async () => {
      await detectDisabledApp(http, http.read(z.object({ version: z.string() }), `${API}/version`));
      return identifyByUsername(secret);
    },
    getTree: () => detectDisabledApp(http, getTree(http)),
    listArticles: (query, page) => listArticles(http, query, page),
    getArticles: (ids) => getArticles(http, ids),
    listIds: (kind) =>
      collectIds(async (token) =>
        toIdPage(await listArticles(http, { kind }, { token, size: ID_PAGE_SIZE })),
      ),
    changeFeed: { reportsEveryChange: true, listChanges: (since) => listChanges(http, since) },
    getMarkBatchSize: () => MAX_IDS_PER_MARK,
    applyMark: ({ field, value }, ids) =>
      http.write('POST', `${API}/items/${MARK_ACTIONS[field][`${value}`]}/multiple`, {
        json: { itemIds: ids.map(Number) },
      }),
    editor: createEditor(http),
  }),
};

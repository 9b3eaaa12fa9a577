import { escapeHtml } from '@riffle/feeds/html';
import { z } from 'zod';
import { ApiError } from '../../../http/apiError.ts';
import type {
  Adapter,
  ArticlePage,
  ArticleQuery,
  Identity,
  IdList,
  IdSetName,
  Mark,
  PageRequest,
  ServiceArticle,
  ServiceClient,
  StateChange,
} from '../../adapter.ts';
import { SLOW_CALL_TIMEOUT_MS, type Params, type ServiceHttp } from '../../serviceHttp.ts';
import { getBearerHeaders } from '../shared/authentication.ts';
import { NUMERIC_ID_PATTERN, optionalText, remoteId, secondsTime, text } from '../shared/fields.ts';
import { collectIdsByOffset, mergeIdLists, parseNumericToken, toStateChange } from '../shared/paging.ts';
import { createSavedTree, SAVED_FEED_ID } from '../shared/readLater.ts';
import { memoizeResult, requestEach } from '../shared/requests.ts';

const MAX_PAGE_SIZE = 500;

const bookmarkSchema = z
  .object({
    id: remoteId,
    url: optionalText,
    title: text,
    description: text,
    image: optionalText,
    author: optionalText,
    time: secondsTime,
    liked: z.boolean(),
    archived: z.boolean(),
  })
  .transform((bookmark): ServiceArticle => ({
    id: bookmark.id,
    feedId: SAVED_FEED_ID,
    title: bookmark.title,
    url: bookmark.url,
    author: bookmark.author,
    // The article's text needs a metered parser key, so only the description is synced.
    contentHtml: bookmark.description && `<p>${escapeHtml(bookmark.description)}</p>`,
    imageUrl: bookmark.image,
    publishedAt: bookmark.time,
    isRead: bookmark.archived,
    isStarred: bookmark.liked,
    sequence: bookmark.time,
    arrivedAt: bookmark.time,
  }));
const bookmarksSchema = z.object({
  bookmarks: z.array(bookmarkSchema),
  deleted_ids: z.array(remoteId).nullish(),
});
const foldersSchema = z.object({ folders: z.array(z.object({ id: remoteId })) });

interface BookmarkPage {
  articles: ServiceArticle[];
  deletedIds: string[];
  isLast: boolean;
}

async function listBookmarks(
  http: ServiceHttp,
  filter: Params,
  offset: number,
  limit = MAX_PAGE_SIZE,
): Promise<BookmarkPage> {
  const response = await http.read(bookmarksSchema, '/api/2/bookmarks', {
    query: { ...filter, offset, limit },
  });
  const deletedIds = response.deleted_ids ?? [];
  // Deleted ids count towards the page size.
  return {
    articles: response.bookmarks,
    deletedIds,
    isLast: response.bookmarks.length + deletedIds.length < limit,
  };
}

/** `since=0` would be treated as absent. */
function toSinceFilter(time: number): Params {
  return { since: Math.max(Math.floor(time / 1000) - 1, 1) };
}

async function listChanges(
  http: ServiceHttp,
  since: number,
  maxCount: number,
): Promise<StateChange[] | null> {
  const changes = new Map<string, StateChange>();
  const { isComplete } = await collectIdsByOffset(MAX_PAGE_SIZE, async (offset) => {
    if (offset > maxCount) return [];
    const { articles, deletedIds } = await listBookmarks(http, toSinceFilter(since), offset);
    for (const article of articles) changes.set(article.id, toStateChange(article, null));
    for (const id of deletedIds) changes.set(id, { id, changedAt: null, state: null });
    return [...articles.map(({ id }) => id), ...deletedIds];
  });
  return isComplete ? [...changes.values()] : null;
}

/** There is no fetch by id, so the whole library is scanned until every id is found. */
async function getArticles(http: ServiceHttp, ids: string[]): Promise<ServiceArticle[]> {
  const missingIds = new Set(ids);
  const found: ServiceArticle[] = [];
  const { isComplete } = await collectIdsByOffset(MAX_PAGE_SIZE, async (offset) => {
    if (missingIds.size === 0) return [];
    const { articles, deletedIds } = await listBookmarks(http, toSinceFilter(0), offset);
    found.push(...articles.filter(({ id }) => missingIds.delete(id)));
    return [...articles.map(({ id }) => id), ...deletedIds];
  });
  // The device deletes a bookmark that is omitted.
  if (missingIds.size > 0 && !isComplete) {
    throw new ApiError('upstream_error', 'The Instapaper library changed while it was being read.');
  }
  return found;
}

function markBookmark(http: ServiceHttp, { field, value }: Mark, id: string): Promise<void> {
  const path = `/api/2/bookmarks/${id}`;
  if (field === 'starred') return http.write(value ? 'POST' : 'DELETE', `${path}/like`);
  return http.write('POST', `${path}/move`, { json: { section: value ? 'archive' : 'home' } });
}

function createClient(http: ServiceHttp): ServiceClient {
  const getFolders = memoizeResult(() => http.read(foldersSchema, '/api/2/folders'));

  async function getIdentity(): Promise<Identity> {
    const { id, username } = await http.read(z.object({ id: remoteId, username: z.string() }), '/api/2/me');
    return { userId: id, username };
  }

  /** Unread bookmarks are spread over the home section and every folder. */
  async function listFilters(query: ArticleQuery): Promise<Params[]> {
    if (query.kind === 'new') return [toSinceFilter(query.afterSequence)];
    if (query.kind !== 'unread') return [{ section: query.kind === 'starred' ? 'liked' : 'archive' }];
    return [{ section: 'home' }, ...(await getFolders()).folders.map(({ id }) => ({ folder_id: id }))];
  }

  /** A page token is the index of a filter and an offset. */
  async function listArticles(query: ArticleQuery, page: PageRequest): Promise<ArticlePage> {
    const [index = 0, offset = 0] = page.token?.split(' ').map(parseNumericToken) ?? [];
    const filters = await listFilters(query);
    const filter = filters[index];
    if (!filter) return { articles: [], nextToken: null };
    const limit = Math.min(page.size, MAX_PAGE_SIZE);
    const { articles, isLast } = await listBookmarks(http, filter, offset, limit);
    if (!isLast) return { articles, nextToken: `${index} ${offset + limit}` };
    return { articles, nextToken: index + 1 < filters.length ? `${index + 1} 0` : null };
  }

  async function listIds(kind: IdSetName): Promise<IdList> {
    const lists: IdList[] = [];
    for (const filter of await listFilters({ kind })) {
      const fetchIds = async (offset: number): Promise<string[]> =>
        (await listBookmarks(http, filter, offset)).articles.map(({ id }) => id);
      lists.push(await collectIdsByOffset(MAX_PAGE_SIZE, fetchIds));
    }
    // A bookmark that moved between folders meanwhile can be in none of the lists.
    const changes =
      lists.length > 1 ? await listChanges(http, http.firstResponseTime ?? 0, MAX_PAGE_SIZE) : [];
    const movedIds = (changes ?? []).filter(({ state }) => state?.isRead === false).map(({ id }) => id);
    return mergeIdLists([...lists, { ids: new Set(movedIds), isComplete: changes !== null }]);
  }

  return {
    getIdentity,
    getTree: async () => createSavedTree(http),
    listArticles,
    getArticles: (ids) => getArticles(http, ids),
    listIds,
    changeFeed: {
      reportsEveryChange: true,
      listChanges: (since, maxCount) => listChanges(http, since, maxCount),
    },
    getMarkBatchSize: () => 1,
    applyMark: async (mark, ids) => {
      await requestEach(ids, (id) => markBookmark(http, mark, id), getIdentity);
    },
    saveArticle: (url, title) =>
      http.write('POST', '/api/2/bookmarks', {
        json: { url, title: title || undefined },
        timeoutMs: SLOW_CALL_TIMEOUT_MS,
      }),
  };
}

export const instapaperAdapter: Adapter = {
  hostedUrl: 'https://www.instapaper.com',
  articleIdPattern: NUMERIC_ID_PATTERN,
  oauth: { authorizationPath: '/oauth2/authorize', tokenPath: '/oauth2/token', scopes: [] },
  getAuthHeaders: getBearerHeaders,
  classifyFailure: ({ status }) =>
    status === 403
      ? new ApiError('api_disabled', 'Instapaper has suspended or not yet approved this application.')
      : undefined,
  createClient,
};

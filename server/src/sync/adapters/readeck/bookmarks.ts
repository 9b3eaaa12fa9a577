import { escapeHtml } from '@riffle/feeds/html';
import { z } from 'zod';
import type {
  ArticlePage,
  ArticleQuery,
  IdList,
  IdSetName,
  ServiceArticle,
  StateChange,
} from '../../adapter.ts';
import { createFormatError } from '../../serviceErrors.ts';
import type { Params, ServiceHttp } from '../../serviceHttp.ts';
import { isoTime, defaultToNull, optionalText, text } from '../shared/fields.ts';
import { collectIdsByOffset, parseNumericToken } from '../shared/paging.ts';
import { SAVED_FEED_ID } from '../shared/readLater.ts';
import { fetchInBatches, mapConcurrently } from '../shared/requests.ts';

export const BOOKMARK_ID_PATTERN = /^[\da-z]{18,22}$/i;
const MAX_PAGE_SIZE = 100;
/** The content of each bookmark costs a request. */
const CONTENT_PAGE_SIZE = 50;
const FILTERS = {
  unread: { is_archived: false },
  starred: { is_marked: true },
  read: { is_archived: true },
  new: {},
};

const bookmarkId = z.string().regex(BOOKMARK_ID_PATTERN);
const bookmarkSchema = z.object({
  id: bookmarkId,
  url: text,
  title: text,
  description: text,
  authors: defaultToNull(z.array(z.string())),
  created: isoTime,
  updated: isoTime,
  loaded: z.boolean(),
  has_article: z.boolean(),
  is_archived: z.boolean(),
  is_marked: z.boolean(),
  is_deleted: z.boolean(),
  resources: defaultToNull(z.object({ image: defaultToNull(z.object({ src: optionalText })) })),
});
const changesSchema = z.array(
  z.object({ id: bookmarkId, time: isoTime, type: z.enum(['update', 'delete']) }),
);

type Bookmark = z.infer<typeof bookmarkSchema>;

/** Newest first. */
export function listBookmarks(http: ServiceHttp, filter: Params): Promise<Bookmark[]> {
  return http.read(z.array(bookmarkSchema), '/api/bookmarks', {
    query: { sort: '-created', limit: MAX_PAGE_SIZE, ...filter },
  });
}

function getBookmarks(http: ServiceHttp, ids: string[]): Promise<Bookmark[]> {
  return fetchInBatches(ids, CONTENT_PAGE_SIZE, (batch) => listBookmarks(http, { id: batch }));
}

async function fetchContent(http: ServiceHttp, bookmark: Bookmark): Promise<string> {
  const summary = bookmark.description && `<p>${escapeHtml(bookmark.description)}</p>`;
  if (!bookmark.has_article) return summary;
  const path = `/api/bookmarks/${bookmark.id}/article`;
  const response = await http.send(path, { headers: { accept: 'text/html' }, allowedStatuses: [404] });
  // This response is HTML, so only its URL tells it from a login page.
  if (!response.finalUrl.endsWith(path)) throw createFormatError(http.serviceName);
  return response.status === 404 ? summary : response.body.toString();
}

/** Skips a bookmark that is still being extracted. The change feed reports it once it is loaded. */
function toArticles(http: ServiceHttp, bookmarks: Bookmark[]): Promise<ServiceArticle[]> {
  const visibleBookmarks = bookmarks.filter((bookmark) => bookmark.loaded && !bookmark.is_deleted);
  return mapConcurrently(visibleBookmarks, async (bookmark) => ({
    id: bookmark.id,
    feedId: SAVED_FEED_ID,
    title: bookmark.title,
    url: bookmark.url,
    author: bookmark.authors?.join(', ') ?? null,
    contentHtml: await fetchContent(http, bookmark),
    imageUrl: bookmark.resources?.image?.src ?? null,
    publishedAt: bookmark.created,
    isRead: bookmark.is_archived,
    isStarred: bookmark.is_marked,
    sequence: bookmark.created,
    arrivedAt: bookmark.created,
  }));
}

export async function listArticles(
  http: ServiceHttp,
  query: ArticleQuery,
  token: string | null,
): Promise<ArticlePage> {
  const offset = parseNumericToken(token);
  const page = await listBookmarks(http, { ...FILTERS[query.kind], offset, limit: CONTENT_PAGE_SIZE });
  const bookmarks = page.filter(({ created }) => query.kind !== 'new' || created > query.afterSequence);
  return {
    articles: await toArticles(http, bookmarks),
    nextToken: bookmarks.length < CONTENT_PAGE_SIZE ? null : String(offset + CONTENT_PAGE_SIZE),
  };
}

export async function getArticles(http: ServiceHttp, ids: string[]): Promise<ServiceArticle[]> {
  return toArticles(http, await getBookmarks(http, ids));
}

export function listIds(http: ServiceHttp, set: IdSetName): Promise<IdList> {
  return collectIdsByOffset(MAX_PAGE_SIZE, async (offset) =>
    (await listBookmarks(http, { ...FILTERS[set], offset })).map(({ id }) => id),
  );
}

/** A deletion that can still be undone is not reported. The change feed lists it once it is final. */
export async function listChanges(
  http: ServiceHttp,
  since: number,
  maxCount: number,
): Promise<StateChange[] | null> {
  const log = await http.read(changesSchema, '/api/bookmarks/sync', {
    query: { since: new Date(since).toISOString() },
  });
  if (log.length > maxCount) return null;
  const updatedIds = log.filter(({ type }) => type === 'update').map(({ id }) => id);
  const updates = (await getBookmarks(http, updatedIds))
    .filter(({ loaded }) => loaded)
    .map((bookmark) => ({
      id: bookmark.id,
      changedAt: bookmark.updated,
      state: { isRead: bookmark.is_archived, isStarred: bookmark.is_marked },
    }));
  const deletions = log.filter(({ type }) => type === 'delete');
  return [...updates, ...deletions.map(({ id, time }) => ({ id, changedAt: time, state: null }))];
}

import type { ArticlePage, ArticleQuery, PageRequest, ServiceArticle, ServiceClient } from '../adapter.ts';
import { hasErrorCode, hasUpstreamStatus } from '../serviceErrors.ts';
import type { Cursor } from './cursor.ts';

const READ_HISTORY_MS = 30 * 86_400_000;
/** A service's time for a page depends little on its size, but the device parses each page in one blocking task. */
const PAGE_SIZE = 500;
/** Small, so that a new account shows its first articles quickly. */
const FIRST_PAGE_SIZE = 100;
/** The first page of an incremental sync is usually empty or holds only known articles. */
const SMALL_PAGE_SIZE = 20;
/** A page that is too large or too slow is requested again at this fraction of its size. */
const RETRY_SIZE_DIVISOR = 5;
/** Once the pages in flight ask for this many articles, further pages get `FIRST_PAGE_SIZE`. */
const MAX_ARTICLES_IN_FLIGHT = 2000;
const NEXT_PHASE = { unread: 'starred', starred: 'read', read: 'new', new: 'new' } as const;

let inFlightArticleCount = 0;

export interface Step {
  articles: ServiceArticle[];
  cursor: Cursor;
}

/** True between syncs. */
export function isIdle(cursor: Cursor): boolean {
  return cursor.phase === 'new' && cursor.token === null;
}

function needsSmallerPage(error: unknown, size: number): boolean {
  if (hasErrorCode(error, 'response_too_large')) return size > 1;
  // Each timeout takes long, so only one is retried.
  return hasErrorCode(error, 'timeout') && size > PAGE_SIZE / RETRY_SIZE_DIVISOR;
}

async function requestPage(
  client: ServiceClient,
  query: ArticleQuery,
  page: PageRequest,
): Promise<ArticlePage> {
  try {
    const { articles, nextToken } = await client.listArticles(query, page);
    return { articles, nextToken: nextToken === page.token ? null : nextToken };
  } catch (error) {
    if (needsSmallerPage(error, page.size)) {
      return requestPage(client, query, { ...page, size: Math.ceil(page.size / RETRY_SIZE_DIVISOR) });
    }
    // A cursor outlives the service's own page token, and the list then starts again.
    if (page.token !== null && hasUpstreamStatus(error, 400, 410)) {
      const restarted = await client.listArticles(query, { ...page, token: null });
      if (restarted.nextToken !== page.token) return restarted;
    }
    throw error;
  }
}

/** A busy instance bounds its memory with smaller pages. In a queue, a slow server would delay the others. */
async function fetchPage(
  client: ServiceClient,
  query: ArticleQuery,
  page: PageRequest,
): Promise<ArticlePage> {
  const size = Math.min(page.size, Math.max(MAX_ARTICLES_IN_FLIGHT - inFlightArticleCount, FIRST_PAGE_SIZE));
  inFlightArticleCount += size;
  try {
    return await requestPage(client, query, { ...page, size });
  } finally {
    inFlightArticleCount -= size;
  }
}

function findNewest(cursor: Cursor, page: ArticlePage): number {
  return page.articles.reduce((newest, { sequence }) => Math.max(newest, sequence), cursor.newest);
}

/** Fetches one page of a priority feed's unread articles. */
export async function fetchPriorityStep(
  client: ServiceClient,
  cursor: Cursor,
  priority: NonNullable<Cursor['priority']>,
  feedId: string,
): Promise<Step> {
  const size = priority.token === null ? FIRST_PAGE_SIZE : PAGE_SIZE;
  const page = await fetchPage(client, { kind: 'unread', feedId }, { token: priority.token, size });
  const index = page.nextToken === null ? priority.index + 1 : priority.index;
  return {
    articles: page.articles,
    cursor: {
      ...cursor,
      newest: findNewest(cursor, page),
      priority: { ...priority, index, token: page.nextToken },
    },
  };
}

/** Fetches one page of the cursor's phase, without the articles that an earlier phase or sync covers. */
export async function fetchPhaseStep(
  client: ServiceClient,
  cursor: Cursor,
  fetchedFeedIds: string[],
): Promise<Step> {
  const { phase, token, synced } = cursor;
  const query: ArticleQuery = phase === 'new' ? { kind: phase, afterSequence: synced } : { kind: phase };
  const firstPageSize = phase === 'new' ? SMALL_PAGE_SIZE : FIRST_PAGE_SIZE;
  const page = await fetchPage(client, query, { token, size: token === null ? firstPageSize : PAGE_SIZE });

  const historyStart = Date.now() - READ_HISTORY_MS;
  const inRange = page.articles.filter((article) =>
    phase === 'new' ? article.sequence > synced : phase !== 'read' || article.arrivedAt >= historyStart,
  );
  const isNotCovered: Record<Cursor['phase'], (article: ServiceArticle) => boolean> = {
    unread: ({ feedId }) => !fetchedFeedIds.includes(feedId),
    starred: ({ isRead }) => isRead,
    read: ({ isRead, isStarred }) => isRead && !isStarred,
    new: () => true,
  };
  const articles = inRange.filter(isNotCovered[phase]);
  const newest = findNewest(cursor, page);
  const isPastRange = page.articles.length > 0 && inRange.length === 0;
  if (page.nextToken !== null && !isPastRange)
    return { articles, cursor: { ...cursor, token: page.nextToken, newest } };
  return {
    articles,
    cursor: { ...cursor, phase: NEXT_PHASE[phase], token: null, priority: undefined, newest, synced: newest },
  };
}

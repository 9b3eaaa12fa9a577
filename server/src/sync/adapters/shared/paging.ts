import type { ArticlePage, ArticleQuery, IdList, ServiceArticle, StateChange } from '../../adapter.ts';

/** These bound the work that a faulty server can cause. A longer list is reported as incomplete. */
const MAX_PAGE_COUNT = 5000;
const MAX_ID_COUNT = 2_000_000;
/** How many rows each page repeats from the previous one. */
export const OVERLAP_ROW_COUNT = 10;

export interface IdPage {
  ids: string[];
  nextToken: string | null;
}

export function parseNumericToken(token: string | null): number {
  return /^\d{1,15}$/.test(token ?? '') ? Number(token) : 0;
}

/** True if a page that is sorted newest first has reached the articles of earlier syncs. */
export function reachesSyncedArticles(query: ArticleQuery, articles: { sequence: number }[]): boolean {
  return query.kind === 'new' && articles.some(({ sequence }) => sequence <= query.afterSequence);
}

/** A page of a list that continues from its last id. */
export function toKeysetPage(articles: ServiceArticle[], pageSize: number): ArticlePage {
  return { articles, nextToken: articles.length < pageSize ? null : (articles.at(-1)?.id ?? null) };
}

export function toIdPage({ articles, nextToken }: ArticlePage): IdPage {
  return { ids: articles.map(({ id }) => id), nextToken };
}

export function toStateChange(
  { id, isRead, isStarred }: ServiceArticle,
  changedAt: number | null,
): StateChange {
  return { id, changedAt, state: { isRead, isStarred } };
}

export function mergeIdLists(lists: IdList[]): IdList {
  return {
    ids: new Set(lists.flatMap(({ ids }) => [...ids])),
    isComplete: lists.every(({ isComplete }) => isComplete),
  };
}

/** Reads a list whose page tokens stay valid while it changes. */
export async function collectIds(
  fetchPage: (token: string | null, seenIds: ReadonlySet<string>) => Promise<IdPage>,
): Promise<IdList> {
  const ids = new Set<string>();
  let token: string | null = null;
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT && ids.size < MAX_ID_COUNT; pageCount += 1) {
    const page: IdPage = await fetchPage(token, ids);
    const previousSize = ids.size;
    for (const id of page.ids) ids.add(id);
    if (page.nextToken === null) return { ids, isComplete: true };
    if (page.nextToken === token || (page.ids.length > 0 && ids.size === previousSize)) break;
    token = page.nextToken;
  }
  return { ids, isComplete: false };
}

/** Reads overlapping pages. A page that does not start with a row already seen may have skipped some. */
export async function collectOverlappingIds(
  fetchPage: (token: string | null) => Promise<IdPage>,
): Promise<IdList> {
  let hasGap = false;
  const list = await collectIds(async (token, seenIds) => {
    const page = await fetchPage(token);
    hasGap ||= token !== null && !seenIds.has(page.ids[0] ?? '');
    return page;
  });
  return { ids: list.ids, isComplete: list.isComplete && !hasGap };
}

/** Reads a list that is paged by offset, where removing a row shifts the rest, and ties may be reordered. */
export async function collectIdsByOffset(
  pageSize: number,
  fetchIds: (offset: number) => Promise<string[]>,
): Promise<IdList> {
  let rowCount = 0;
  const list = await collectOverlappingIds(async (token) => {
    const offset = parseNumericToken(token);
    const ids = await fetchIds(offset);
    rowCount = offset + ids.length;
    return { ids, nextToken: ids.length < pageSize ? null : String(rowCount - OVERLAP_ROW_COUNT) };
  });
  return { ids: list.ids, isComplete: list.isComplete && list.ids.size >= rowCount };
}

import type { RawBuilder } from 'kysely';

import type { ArticleState, ArticleSummary } from '@/domain/articles';
import type { ArticlePosition, Scope } from '@/domain/scope';

import { sql } from './kysely';
import type { Database, Flag } from './schema';
import { buildNotReturnedCondition, buildPositionCondition, buildScopeCondition } from './scopes';
import { toSqlList } from './sqlHelpers';

type StateFlags = Record<'isRead' | 'isStarred' | 'isMustRead', Flag>;
type SummaryRow = Omit<ArticleSummary, keyof StateFlags> & StateFlags;

export interface PageRequest {
  limit: number;
  /** The row that the page starts next to. Without it, the page starts at the list's end opposite `side`. */
  position?: ArticlePosition;
  /** Defaults to `below`. */
  side?: 'above' | 'below';
}

function convertFlags<Row extends StateFlags>(
  row: Row,
): Omit<Row, keyof StateFlags> & Omit<ArticleState, 'id'> {
  return {
    ...row,
    isRead: row.isRead === 1,
    isStarred: row.isStarred === 1,
    isMustRead: row.isMustRead === 1,
  };
}

const SELECT_SUMMARIES = sql`
  select articles.id, articles.accountId, feedId, publishedAt, isRead, isStarred, isMustRead,
    feeds.title as feedTitle, articleDetails.title, excerpt, url, author, imageUrl
  from articles
  cross join articleDetails on articleId = articles.id
  cross join feeds on feeds.id = feedId
`;

/** Returns disjoint row sources: the articles that pass the filter, and those that left it after opening. */
function buildFilterBranches(scope: Scope): RawBuilder<unknown>[] {
  // No index covers a revision. The outer loop over `counters` skips the scan if nothing has been marked.
  const ifMarkedSince = sql`counters cross join articles not indexed where counters.revision > ${scope.revision}`;
  switch (scope.filter) {
    case 'all':
      return [sql`articles where true`];
    case 'unread':
      return [
        sql`articles where isRead = 0 and ${buildNotReturnedCondition(scope)}`,
        sql`${ifMarkedSince} and readRevision > ${scope.revision} and isRead = 1`,
      ];
    case 'starred':
      return [
        sql`articles where isStarred = 1`,
        sql`${ifMarkedSince} and starRevision > ${scope.revision} and isStarred = 0`,
      ];
  }
}

/** Returns one page of the scope, in list order. */
export async function listArticles(
  db: Database,
  scope: Scope,
  { limit, position, side = 'below' }: PageRequest,
): Promise<ArticleSummary[]> {
  const direction = (side === 'below') === (scope.order === 'newest') ? sql`desc` : sql`asc`;
  const isOnPage = position ? buildPositionCondition(side, position, scope.order) : sql`true`;
  const orderAndLimit = sql`order by publishedAt ${direction}, articles.id ${direction} limit ${limit}`;
  const candidates = buildFilterBranches(scope).map(
    (branch) => sql`select id from (
      select id from ${branch} and ${buildScopeCondition(scope)} and ${isOnPage} ${orderAndLimit}
    )`,
  );
  const { rows } = await sql<SummaryRow>`
    ${SELECT_SUMMARIES} where articles.id in (${sql.join(candidates, sql` union all `)}) ${orderAndLimit}
  `.execute(db);
  const articles = rows.map(convertFlags);
  return side === 'below' ? articles : articles.reverse();
}

export async function getArticleSummary(db: Database, articleId: number): Promise<ArticleSummary | null> {
  const { rows } = await sql<SummaryRow>`${SELECT_SUMMARIES} where articles.id = ${articleId}`.execute(db);
  return rows[0] ? convertFlags(rows[0]) : null;
}

/** Reads the current state of rows that a list has already loaded. */
export async function listArticleStates(
  db: Database,
  articleIds: readonly number[],
): Promise<ArticleState[]> {
  const rows = await db
    .selectFrom('articles')
    .innerJoin('feeds', 'feeds.id', 'feedId')
    .select(['articles.id', 'isRead', 'isStarred', 'isMustRead'])
    .where('articles.id', 'in', toSqlList(articleIds))
    .execute();
  return rows.map(convertFlags);
}

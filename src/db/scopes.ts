import type { RawBuilder } from 'kysely';

import { HOT_LINK_WINDOW_MS } from '@/domain/hotLinks';
import type { ArticlePosition, Scope, SortOrder, View } from '@/domain/scope';
import { buildMatchExpression } from '@/domain/searchText';

import { buildUnblockedCondition } from './hotLinks';
import { sql } from './kysely';
import type { Database, Json } from './schema';
import { selectSourceFeedIds } from './sourceFeeds';
import { parseJson, toSqlList } from './sqlHelpers';

export async function openScope(
  db: Database,
  view: View,
  { now, blockedDomains }: { now: number; blockedDomains: string[] },
): Promise<Scope> {
  const sourceFeedIds = selectSourceFeedIds(view.source, view.filter);
  const row = await db
    .selectFrom('counters')
    .selectAll()
    .select(sql<Json<number[]>>`(select json_group_array(id) from ${sourceFeedIds})`.as('feedIds'))
    .executeTakeFirstOrThrow();
  const query = view.query.trim();
  return {
    ...view,
    query,
    openedAt: now,
    feedIds: parseJson(row.feedIds),
    // To a search, an article arrives when it is indexed.
    maxArticleId: query === '' ? row.lastArticleId : row.lastIndexedArticleId,
    revision: row.revision,
    blockedDomains,
  };
}

/** Matches the articles that fit the scope's search text and hot domain, in any feed. */
export function buildContentCondition(scope: Scope): RawBuilder<boolean> {
  const conditions = [sql`true`];
  if (scope.query !== '') {
    conditions.push(
      sql`id in (select rowid from articleSearch where articleSearch match ${buildMatchExpression(scope.query)})`,
    );
  }
  if (scope.source.kind === 'hotDomain') {
    conditions.push(sql`publishedAt >= ${scope.openedAt - HOT_LINK_WINDOW_MS} and exists (
      select 1 from articleLinks
      where articleId = articles.id and domain = ${scope.source.domain}
        and ${buildUnblockedCondition(scope.blockedDomains)}
    )`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** Matches the articles that the scope held when it was opened, whatever their read and starred state. */
export function buildScopeCondition(scope: Scope): RawBuilder<boolean> {
  // Unary plus keeps a column's index out of the plan: a list starts from its feeds, a search from its matches.
  const feedId = scope.query === '' ? sql`feedId` : sql`+feedId`;
  return sql`${feedId} in ${toSqlList(scope.feedIds)} and +id <= ${scope.maxArticleId}
    and ${buildContentCondition(scope)}`;
}

/** Excludes the articles that another device made unread after the scope was opened. */
export function buildNotReturnedCondition(scope: Scope): RawBuilder<boolean> {
  return sql`unreadRevision <= ${scope.revision}`;
}

/** Matches the rows strictly above or below `position` in a list sorted by `order`. */
export function buildPositionCondition(
  side: 'above' | 'below',
  position: ArticlePosition,
  order: SortOrder,
): RawBuilder<boolean> {
  const isOlder = (side === 'below') === (order === 'newest');
  return sql`(publishedAt, id) ${isOlder ? sql`<` : sql`>`} (${position.publishedAt}, ${position.id})`;
}

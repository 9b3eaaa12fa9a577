import type { Expression, SqlBool } from 'kysely';

import type { ArticleFilter, Scope } from '@/domain/scope';

import { sql } from './kysely';
import type { Database, Json } from './schema';
import { buildContentCondition, buildNotReturnedCondition, buildScopeCondition } from './scopes';
import { selectSourceFeedIds } from './sourceFeeds';
import { parseJson, toSqlList } from './sqlHelpers';

/** Must Read has a count of its own, so that a change of its members leaves these counts as they are. */
const SMART_VIEWS = ['all', 'highFrequency', 'lowFrequency'] as const;

const FILTER_CONDITIONS: Record<ArticleFilter, Expression<SqlBool>> = {
  all: sql`true`,
  unread: sql`isRead = 0`,
  starred: sql`isStarred = 1`,
};

export interface UnreadCounts {
  /** A feed with no unread article is absent. */
  byFeedId: Record<number, number>;
  bySmartView: Record<(typeof SMART_VIEWS)[number], number>;
}

export async function countArticlesWhere(db: Database, condition: Expression<SqlBool>): Promise<number> {
  const { articleCount } = await db
    .selectFrom('articles')
    .select((eb) => eb.fn.countAll<number>().as('articleCount'))
    .where(condition)
    .executeTakeFirstOrThrow();
  return articleCount;
}

/** Counts come from the index that lists read, never from a stored total, so the two cannot disagree. */
export async function getUnreadCounts(db: Database): Promise<UnreadCounts> {
  const smartViewTotals = SMART_VIEWS.map(
    (kind) => sql`${kind}, (
      select coalesce(sum(unreadCount), 0) from counts where feedId in ${selectSourceFeedIds({ kind }, 'unread')}
    )`,
  );
  const { counts } = await db
    .selectNoFrom(
      sql<Json<UnreadCounts>>`(
        with counts as materialized (
          select feedId, count(*) as unreadCount from articles where isRead = 0 group by feedId
        )
        select json_object(
          'byFeedId', (select json_group_object(feedId, unreadCount) from counts),
          'bySmartView', json_object(${sql.join(smartViewTotals)})
        )
      )`.as('counts'),
    )
    .executeTakeFirstOrThrow();
  return parseJson(counts);
}

/** Counts the scope's articles that pass its filter now. */
export function countScopeArticles(db: Database, scope: Scope): Promise<number> {
  const wasListed = scope.filter === 'unread' ? buildNotReturnedCondition(scope) : sql`true`;
  return countArticlesWhere(
    db,
    sql`${FILTER_CONDITIONS[scope.filter]} and ${buildScopeCondition(scope)} and ${wasListed}`,
  );
}

/** Counts the articles that reopening the scope would add. */
export async function countNewArticles(db: Database, scope: Scope): Promise<number> {
  const sourceFeedIds = selectSourceFeedIds(scope.source, scope.filter);
  const addedFeedIds = sql`(select id from ${sourceFeedIds} where id not in ${toSqlList(scope.feedIds)})`;
  const hasReturned =
    scope.filter === 'unread' ? sql`unreadRevision > 0 and unreadRevision > ${scope.revision}` : sql`false`;
  // Each way of being new has its own index, so the cost follows the new articles and not the library.
  const { rows } = await sql<{ newCount: number }>`
    select count(*) as newCount from (
      select id from articles where id > ${scope.maxArticleId}
      union select id from articles where feedId in ${addedFeedIds}
      union select id from articles where ${hasReturned}
    ) cross join articles using (id)
    where ${FILTER_CONDITIONS[scope.filter]} and +feedId in ${sourceFeedIds} and +(${buildContentCondition(scope)})
  `.execute(db);
  return rows[0]?.newCount ?? 0;
}

import type { ArticlePosition, Scope } from '@/domain/scope';

import { countArticlesWhere, countNewArticles, countScopeArticles } from './articleCounts';
import { sql } from './kysely';
import type { Database } from './schema';
import { buildNotReturnedCondition, buildPositionCondition, buildScopeCondition } from './scopes';
import { countUnindexedArticles } from './searchIndex';
import { toSqlList } from './sqlHelpers';

export interface ListStatus {
  articleCount: number;
  newCount: number;
  /** Zero unless the scope is a search. */
  unindexedCount: number;
  /** An undo has made articles unread that belong among the loaded rows, but were read when those loaded. */
  hasMissingRows: boolean;
}

interface LoadedRows {
  articles: readonly ArticlePosition[];
  hasMore: boolean;
}

async function hasMissingRows(
  db: Database,
  scope: Scope,
  { articles, hasMore }: LoadedRows,
): Promise<boolean> {
  if (scope.filter !== 'unread') return false;
  const lastArticle = articles.at(-1);
  const isInRange =
    hasMore && lastArticle ? buildPositionCondition('above', lastArticle, scope.order) : sql`true`;
  const missingCount = await countArticlesWhere(
    db,
    sql`(select revision from counters) > ${scope.revision}
      and isRead = 0 and readRevision > ${scope.revision} and ${buildNotReturnedCondition(scope)}
      and ${buildScopeCondition(scope)} and ${isInRange} and id not in ${toSqlList(articles.map(({ id }) => id))}`,
  );
  return missingCount > 0;
}

/** Compares an open list with the library as it is now. */
export async function getListStatus(db: Database, scope: Scope, loadedRows: LoadedRows): Promise<ListStatus> {
  // One statement at a time, so that the query of the next keystroke can run between them.
  return {
    articleCount: await countScopeArticles(db, scope),
    newCount: await countNewArticles(db, scope),
    unindexedCount: scope.query === '' ? 0 : await countUnindexedArticles(db),
    hasMissingRows: await hasMissingRows(db, scope, loadedRows),
  };
}

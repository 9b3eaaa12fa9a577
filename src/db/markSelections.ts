import type { RawBuilder } from 'kysely';

import { getCutoffTime, MARK_AGES, type MarkSelection, type Scope } from '@/domain/scope';

import { sql } from './kysely';
import type { Database, Json } from './schema';
import { buildNotReturnedCondition, buildPositionCondition, buildScopeCondition } from './scopes';
import { parseJson, toSqlList } from './sqlHelpers';

export interface MarkOption {
  selection: MarkSelection;
  /** Includes `mustReadCount`. */
  articleCount: number;
  mustReadCount: number;
}

function buildRangeCondition(scope: Scope, selection: MarkSelection): RawBuilder<boolean> {
  switch (selection.kind) {
    case 'all':
      return sql`true`;
    case 'olderThan':
      return sql`publishedAt < ${getCutoffTime(selection.age, selection.now)}`;
    case 'above':
    case 'below':
      return buildPositionCondition(selection.kind, selection.position, scope.order);
  }
}

export function buildSelectionCondition(scope: Scope, selection: MarkSelection): RawBuilder<boolean> {
  const isListed =
    scope.filter === 'starred' ? sql`(isStarred = 1 or starRevision > ${scope.revision})` : sql`true`;
  return sql`isRead = 0 and ${buildScopeCondition(scope)} and ${buildNotReturnedCondition(scope)}
    and ${isListed} and ${buildRangeCondition(scope, selection)}`;
}

export async function splitScopeByMustRead(
  db: Database,
  scope: Scope,
): Promise<{ mustRead: Scope; others: Scope }> {
  const feeds = await db
    .selectFrom('feeds')
    .select('id')
    .where('isMustRead', '=', 1)
    .where('id', 'in', toSqlList(scope.feedIds))
    .execute();
  const mustReadIds = new Set(feeds.map((feed) => feed.id));
  return {
    mustRead: { ...scope, feedIds: [...mustReadIds] },
    others: { ...scope, feedIds: scope.feedIds.filter((id) => !mustReadIds.has(id)) },
  };
}

/** Counts every selection in one pass over the scope. */
async function countSelections(db: Database, scope: Scope, selections: MarkSelection[]): Promise<number[]> {
  const aggregates = selections.map(
    (selection) => sql`count(*) filter (where ${buildRangeCondition(scope, selection)})`,
  );
  const { counts } = await db
    .selectFrom('articles')
    .select(sql<Json<number[]>>`json_array(${sql.join(aggregates)})`.as('counts'))
    .where(buildSelectionCondition(scope, { kind: 'all' }))
    .executeTakeFirstOrThrow();
  return parseJson(counts);
}

/** Returns the choices of the "Mark read" sheet, each with the number of articles that it would mark. */
export async function listMarkOptions(db: Database, scope: Scope, now: number): Promise<MarkOption[]> {
  const { mustRead } = await splitScopeByMustRead(db, scope);
  const selections: MarkSelection[] = [
    { kind: 'all' },
    ...MARK_AGES.map((age) => ({ kind: 'olderThan' as const, age, now })),
  ];
  const articleCounts = await countSelections(db, scope, selections);
  const mustReadCounts = await countSelections(db, mustRead, selections);
  return selections.map((selection, index) => ({
    selection,
    articleCount: articleCounts[index] ?? 0,
    mustReadCount: mustReadCounts[index] ?? 0,
  }));
}

import type { RawBuilder } from 'kysely';

import { getCutoffTime, MARK_AGES, type MarkSelection, type Scope } from '@/domain/scope';
import { DAY_MS } from '@/domain/time';

import { countArticlesWhere } from './articleCounts';
import { sql } from './kysely';
import { markArticlesWhere, type MarkResult } from './marks';
import type { Database, Json } from './schema';
import { buildNotReturnedCondition, buildPositionCondition, buildScopeCondition } from './scopes';
import { parseJson, runInTransaction, toJson, toSqlList } from './sqlHelpers';

const HISTORY_LENGTH = 20;
const HISTORY_LIFETIME_MS = 7 * DAY_MS;

export interface BulkMarkRequest {
  scope: Scope;
  selection: MarkSelection;
  keepsMustReadUnread: boolean;
  /** Names the scope in the history. */
  scopeTitle: string;
}

export interface BulkMarkResult extends MarkResult {
  /** The Must Read articles in the selection: left unread if `keepsMustReadUnread`, otherwise marked. */
  mustReadCount: number;
}

export interface MarkOption {
  selection: MarkSelection;
  /** Includes `mustReadCount`. */
  articleCount: number;
  mustReadCount: number;
}

export interface BulkMark extends MarkResult {
  createdAt: number;
  scopeTitle: string;
  selection: MarkSelection;
  isUndone: boolean;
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

function buildSelectionCondition(scope: Scope, selection: MarkSelection): RawBuilder<boolean> {
  const isListed =
    scope.filter === 'starred' ? sql`(isStarred = 1 or starRevision > ${scope.revision})` : sql`true`;
  return sql`isRead = 0 and ${buildScopeCondition(scope)} and ${buildNotReturnedCondition(scope)}
    and ${isListed} and ${buildRangeCondition(scope, selection)}`;
}

async function splitScopeByMustRead(db: Database, scope: Scope): Promise<{ mustRead: Scope; others: Scope }> {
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

export function markScopeRead(db: Database, request: BulkMarkRequest, now: number): Promise<BulkMarkResult> {
  const { scope, selection, scopeTitle } = request;
  return runInTransaction(db, async (tx) => {
    const { mustRead, others } = await splitScopeByMustRead(tx, scope);
    const mustReadCount = await countArticlesWhere(tx, buildSelectionCondition(mustRead, selection));
    const condition = buildSelectionCondition(request.keepsMustReadUnread ? others : scope, selection);
    const result = await markArticlesWhere(tx, condition, 'read', now);
    if (result.articleCount > 0) {
      await tx
        .insertInto('bulkMarks')
        .values({ ...result, createdAt: now, scopeTitle, selection: toJson(selection) })
        .execute();
      const newest = tx
        .selectFrom('bulkMarks')
        .select('revision')
        .orderBy('revision', 'desc')
        .limit(HISTORY_LENGTH);
      await tx.deleteFrom('bulkMarks').where('revision', 'not in', newest).execute();
    }
    return { ...result, mustReadCount };
  });
}

/** Marks unread the articles of a bulk mark that nothing has changed since, and returns their number. */
export function undoBulkMark(
  db: Database,
  { revision, isMustReadOnly = false }: { revision: number; isMustReadOnly?: boolean },
  now: number,
): Promise<number> {
  return runInTransaction(db, async (tx) => {
    const isSelected = isMustReadOnly ? sql`feedId in (select id from feeds where isMustRead)` : sql`true`;
    const result = await markArticlesWhere(
      tx,
      sql`readRevision = ${revision} and ${isSelected}`,
      'unread',
      now,
    );
    await tx
      .updateTable('bulkMarks')
      .set((eb) =>
        isMustReadOnly ? { articleCount: eb('articleCount', '-', result.articleCount) } : { isUndone: 1 },
      )
      .where('revision', '=', revision)
      .execute();
    return result.articleCount;
  });
}

/** Lists the recent bulk marks, newest first. */
export async function listBulkMarks(db: Database): Promise<BulkMark[]> {
  const rows = await db
    .selectFrom('bulkMarks')
    .selectAll()
    .where('articleCount', '>', 0)
    .orderBy('revision', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, selection: parseJson(row.selection), isUndone: row.isUndone === 1 }));
}

export async function deleteExpiredBulkMarks(db: Database, now: number): Promise<void> {
  await db
    .deleteFrom('bulkMarks')
    .where('createdAt', '<=', now - HISTORY_LIFETIME_MS)
    .execute();
}

import type { NotNull } from 'kysely';

import type { MarkSelection, Scope } from '@/domain/scope';
import { DAY_MS } from '@/domain/time';

import { countArticlesWhere } from './articleCounts';
import { allocateRevision } from './counters';
import { sql } from './kysely';
import { markArticlesWhere, type MarkResult } from './marks';
import { buildSelectionCondition, splitScopeByMustRead } from './markSelections';
import type { Database } from './schema';
import { parseJson, runInTransaction, toJson, toSqlList } from './sqlHelpers';

const HISTORY_LENGTH = 20;
const HISTORY_LIFETIME_MS = 7 * DAY_MS;

export interface BulkMarkRequest {
  scope: Scope;
  selection: MarkSelection;
  keepsMustReadUnread: boolean;
  /** Names the scope in the history. */
  scopeTitle: string;
  /** The rows that an open list has loaded. */
  loadedArticleIds?: readonly number[];
}

export interface BulkMarkResult extends MarkResult {
  /** The Must Read articles in the selection: left unread if `keepsMustReadUnread`, otherwise marked. */
  mustReadCount: number;
  /** Those of `loadedArticleIds` that the mark covers. */
  markedLoadedIds: number[];
}

export interface BulkMark extends MarkResult {
  createdAt: number;
  scopeTitle: string;
  selection: MarkSelection;
  isUndone: boolean;
}

async function trimHistory(tx: Database): Promise<void> {
  const newest = tx
    .selectFrom('bulkMarks')
    .select('revision')
    .orderBy('revision', 'desc')
    .limit(HISTORY_LENGTH);
  await tx.deleteFrom('bulkMarks').where('revision', 'not in', newest).execute();
}

/** Stores the mark as one row, and touches no article. */
async function recordBulkMark(tx: Database, request: BulkMarkRequest, now: number): Promise<BulkMarkResult> {
  const { selection, scopeTitle, loadedArticleIds = [] } = request;
  const { mustRead, others } = await splitScopeByMustRead(tx, request.scope);
  const scope = request.keepsMustReadUnread ? others : request.scope;
  const condition = buildSelectionCondition(scope, selection);
  const [revision, articleCount, mustReadCount, markedLoaded] = await Promise.all([
    allocateRevision(tx),
    countArticlesWhere(tx, condition),
    countArticlesWhere(tx, buildSelectionCondition(mustRead, selection)),
    sql<{ id: number }>`
      select id from articles not indexed where id in ${toSqlList(loadedArticleIds)} and ${condition}
    `.execute(tx),
  ]);
  if (articleCount > 0) {
    await tx
      .insertInto('bulkMarks')
      .values({
        revision,
        articleCount,
        createdAt: now,
        scopeTitle,
        selection: toJson(selection),
        unappliedScope: toJson(scope),
      })
      .execute();
    await trimHistory(tx);
  }
  return { revision, articleCount, mustReadCount, markedLoadedIds: markedLoaded.rows.map(({ id }) => id) };
}

/** Writes each recorded bulk mark to its articles and to the queue. At launch, this completes an interrupted one. */
export async function applyRecordedBulkMarks(db: Database): Promise<void> {
  const marks = await db
    .selectFrom('bulkMarks')
    .select(['revision', 'createdAt', 'selection', 'unappliedScope'])
    .where('unappliedScope', 'is not', null)
    .$narrowType<{ unappliedScope: NotNull }>()
    .orderBy('revision')
    .execute();
  for (const { revision, createdAt, selection, unappliedScope } of marks) {
    // After a failed attempt, later actions may have changed some of the articles. Those actions win.
    const condition = sql<boolean>`readRevision < ${revision}
      and ${buildSelectionCondition(parseJson(unappliedScope), parseJson(selection))}`;
    await runInTransaction(db, async (tx) => {
      await markArticlesWhere(tx, condition, 'read', createdAt, revision);
      await tx
        .updateTable('bulkMarks')
        .set({ unappliedScope: null })
        .where('revision', '=', revision)
        .execute();
    });
  }
}

/**
 * Marks in two transactions, with no other caller's statement between them. The first makes the mark durable and
 * is quick at any size, so `onRecorded` can show the result while the second writes the articles.
 */
export function markScopeRead(
  db: Database,
  request: BulkMarkRequest,
  now: number,
  onRecorded?: (result: BulkMarkResult) => void,
): Promise<BulkMarkResult> {
  return db.connection().execute(async (connection) => {
    const result = await runInTransaction(connection, (tx) => recordBulkMark(tx, request, now));
    onRecorded?.(result);
    await applyRecordedBulkMarks(connection);
    return result;
  });
}

/** Marks unread the articles of a bulk mark that nothing has changed since, and returns their number. */
export function undoBulkMark(
  db: Database,
  { revision, isMustReadOnly = false }: { revision: number; isMustReadOnly?: boolean },
  now: number,
): Promise<number> {
  return runInTransaction(db, async (tx) => {
    await applyRecordedBulkMarks(tx);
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
    .select(['revision', 'articleCount', 'createdAt', 'scopeTitle', 'selection', 'isUndone'])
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

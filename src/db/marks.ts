import type { Expression, SqlBool } from 'kysely';

import { MARKS, type MarkKind } from '@/domain/changes';

import { allocateRevision } from './counters';
import { sql } from './kysely';
import { MARK_COLUMNS } from './markColumns';
import { insertChanges } from './pendingChanges';
import { MARK_STATE, type Database } from './schema';
import { runInTransaction, toFlag, toSqlList } from './sqlHelpers';

export interface MarkResult {
  /** Identifies the action: its articles hold this revision until something else changes them. */
  revision: number;
  articleCount: number;
}

/** Deletes the mark changes that no article points at any more. */
export async function deleteEmptyMarkChanges(db: Database): Promise<void> {
  await sql`
    delete from pendingChanges
    where receiptId is null and kind in ${toSqlList(Object.keys(MARKS))}
      and not exists (select 1 from articles where readChangeId = pendingChanges.id)
      and not exists (select 1 from articles where starChangeId = pendingChanges.id)
  `.execute(db);
}

/** Queues one empty change per synced account, and returns an expression that selects an article's. */
async function insertMarkChanges(
  tx: Database,
  kind: MarkKind,
  now: number,
): Promise<Expression<number | null>> {
  const accounts = await tx.selectFrom('accounts').select('id').where('service', '!=', 'local').execute();
  if (accounts.length === 0) return sql`null`;
  const changeIds = await insertChanges(
    tx,
    accounts.map(({ id }) => ({ accountId: id, createdAt: now, content: { kind } })),
  );
  const branches = accounts.map(({ id }, index) => sql`when ${id} then ${changeIds[index]}`);
  return sql`(case accountId ${sql.join(branches, sql` `)} end)`;
}

/**
 * Marks the articles that match `condition` and queues the change, in one transaction.
 * An article has at most one pending mark per field: a later mark replaces or cancels the earlier one.
 */
export function markArticlesWhere(
  db: Database,
  condition: Expression<SqlBool>,
  kind: MarkKind,
  now: number,
  allocatedRevision?: number,
): Promise<MarkResult> {
  const columns = MARK_COLUMNS[MARKS[kind].field];
  // Literals, because SQLite uses a partial index only when it can see the value.
  const value = sql.lit(toFlag(MARKS[kind].value));
  const oppositeValue = sql.lit(toFlag(!MARKS[kind].value));

  return runInTransaction(db, async (tx) => {
    const revision = allocatedRevision ?? (await allocateRevision(tx));
    const changeId = await insertMarkChanges(tx, kind, now);
    const needsSend = sql`(${changeId} is not null
      and (${columns.state} = ${MARK_STATE.sent} or ${columns.confirmed} != ${value}))`;
    const { numAffectedRows } = await sql`
      update articles set
        ${columns.visible} = ${value},
        ${columns.revision} = ${revision},
        ${columns.changeId} = iif(${needsSend}, ${changeId}, null),
        ${columns.state} = iif(${needsSend}, max(${columns.state}, ${MARK_STATE.queued}), ${MARK_STATE.settled})
      where ${columns.visible} = ${oppositeValue} and ${condition}
    `.execute(tx);
    await deleteEmptyMarkChanges(tx);
    return { revision, articleCount: Number(numAffectedRows) };
  });
}

export function markArticles(
  db: Database,
  articleIds: readonly number[],
  kind: MarkKind,
  now: number,
): Promise<MarkResult> {
  return markArticlesWhere(db, sql`id in ${toSqlList(articleIds)}`, kind, now);
}

import { MARKS, type MarkKind } from '@/domain/changes';
import type { Failure } from '@/domain/failures';

import { sql } from './kysely';
import { MARK_COLUMNS } from './markColumns';
import { deletePendingChanges, insertChange, rejectChange } from './pendingChanges';
import { MARK_STATE, type Database } from './schema';
import { runInTransaction, toFlag, toSqlList } from './sqlHelpers';
import { insertUnverifiedUnreadMarks } from './unverifiedUnreadMarks';

/** Neighbouring changes of one kind and one account, sent together. */
export interface MarkGroup {
  accountId: number;
  kind: MarkKind;
  changeIds: number[];
  createdAt: number;
}

export interface BatchArticle {
  id: number;
  remoteId: string;
}

/** Takes the group's next articles and records, before any request, that they may reach the service. */
export function claimMarkBatch(db: Database, group: MarkGroup, batchSize: number): Promise<BatchArticle[]> {
  const { changeId, state } = MARK_COLUMNS[MARKS[group.kind].field];
  return runInTransaction(db, async (tx) => {
    const { rows } = await sql<BatchArticle>`
      select id, remoteId
      from articles join articleDetails on articleId = id
      where ${changeId} in ${toSqlList(group.changeIds)} and ${state} != ${MARK_STATE.settled}
      limit ${batchSize}
    `.execute(tx);
    if (rows.length === 0) await deletePendingChanges(tx, group.changeIds);
    const articleIds = toSqlList(rows.map((row) => row.id));
    await sql`update articles set ${state} = ${MARK_STATE.sent} where id in ${articleIds}`.execute(tx);
    return rows;
  });
}

/**
 * Stores the confirmed value, and settles the articles that no later action has marked.
 * An article whose change was discarded in the meantime is left to the full check that follows a reset.
 */
export async function acknowledgeMarks(tx: Database, group: MarkGroup, articleIds: number[]): Promise<void> {
  const { field, value } = MARKS[group.kind];
  const { confirmed, changeId, state } = MARK_COLUMNS[field];
  const isInGroup = sql`${changeId} in ${toSqlList(group.changeIds)}`;
  await sql`
    update articles set
      ${confirmed} = ${toFlag(value)},
      ${state} = iif(${isInGroup}, ${MARK_STATE.settled}, ${state}),
      ${changeId} = iif(${isInGroup}, null, ${changeId})
    where id in ${toSqlList(articleIds)} and ${state} = ${MARK_STATE.sent}
  `.execute(tx);
  if (group.kind === 'unread') await insertUnverifiedUnreadMarks(tx, articleIds);
}

/** Moves refused articles to a rejected change of their own, so that the rest of the group flows on. */
export async function rejectMarks(
  tx: Database,
  group: MarkGroup,
  articleIds: number[],
  failure: Failure,
): Promise<void> {
  const { accountId, kind, createdAt } = group;
  const { changeId, state } = MARK_COLUMNS[MARKS[kind].field];
  const existing = await tx
    .selectFrom('pendingChanges')
    .select('id')
    .where((eb) =>
      eb.and({ accountId, kind, createdAt, isRejected: 1, lastFailure: JSON.stringify(failure) }),
    )
    .where('receiptId', 'is', null)
    .executeTakeFirst();
  const rejectedId = existing?.id ?? (await insertChange(tx, { accountId, createdAt, content: { kind } }));
  if (!existing) await rejectChange(tx, rejectedId, failure);
  await sql`
    update articles set ${changeId} = ${rejectedId}
    where id in ${toSqlList(articleIds)}
      and ${changeId} in ${toSqlList(group.changeIds)} and ${state} = ${MARK_STATE.sent}
  `.execute(tx);
}

import { parseChangeContent } from '@/domain/changeParsing';
import { isTreeEdit, type ChangeContent, type PendingChange } from '@/domain/changes';
import { groupBy, splitIntoChunks } from '@/domain/collections';
import type { Failure } from '@/domain/failures';
import { getRetryDelay, getTargetKey } from '@/domain/queueRules';

import { sql } from './kysely';
import type { Database, Json } from './schema';
import { parseNullableJson, toJson, toSqlList } from './sqlHelpers';

const ROWS_PER_INSERT = 500;

type NewChange = Pick<PendingChange, 'accountId' | 'createdAt'> & { content: ChangeContent };

/** Appends changes to the queue, and returns their ids in the same order. */
export async function insertChanges(db: Database, changes: readonly NewChange[]): Promise<number[]> {
  const ids: number[] = [];
  for (const chunk of splitIntoChunks(changes, ROWS_PER_INSERT)) {
    const values = chunk.map(({ accountId, createdAt, content }) => ({
      accountId,
      createdAt,
      kind: content.kind,
      payload: JSON.stringify({ ...content, kind: undefined }),
      targetKey: isTreeEdit(content) ? getTargetKey(content) : null,
    }));
    const rows = await db.insertInto('pendingChanges').values(values).returning('id').execute();
    ids.push(...rows.map((row) => row.id));
  }
  return ids.sort((first, second) => first - second);
}

export async function insertChange(db: Database, change: NewChange): Promise<number> {
  const [id] = await insertChanges(db, [change]);
  if (id === undefined) throw new Error(`Inserting a ${change.content.kind} change returned no id.`);
  return id;
}

/** Lists pending changes in replay order or, given `receiptId`, the changes that a reset discarded. */
export async function listChanges(
  db: Database,
  filter: { id?: number; accountId?: number; targetKey?: string; receiptId?: number } = {},
): Promise<PendingChange[]> {
  const rows = await db
    .selectFrom('pendingChanges')
    .select(['id', 'accountId', 'kind', 'payload', 'createdAt', 'attempts', 'nextAttemptAt', 'isRejected'])
    .select(sql<Json<Failure> | null>`iif(json_valid(lastFailure), lastFailure, null)`.as('lastFailure'))
    .where((eb) => eb.and({ receiptId: null, ...filter }))
    .orderBy('id')
    .execute();
  return rows.map(({ kind, payload, ...row }) => ({
    ...row,
    content: parseChangeContent(kind, payload),
    lastFailure: parseNullableJson(row.lastFailure),
    isRejected: row.isRejected === 1,
  }));
}

export async function recordFailedAttempt(
  db: Database,
  changes: readonly PendingChange[],
  failure: Failure,
  now: number,
): Promise<void> {
  for (const [attempts, group] of groupBy(changes, (change) => change.attempts + 1)) {
    await db
      .updateTable('pendingChanges')
      .set({ attempts, lastFailure: toJson(failure), nextAttemptAt: now + getRetryDelay(attempts) })
      .where('id', 'in', toSqlList(group.map(({ id }) => id)))
      .execute();
  }
}

export async function rejectChange(db: Database, changeId: number, failure: Failure): Promise<void> {
  await db
    .updateTable('pendingChanges')
    .set((eb) => ({
      isRejected: 1,
      attempts: eb('attempts', '+', 1),
      lastFailure: toJson(failure),
      nextAttemptAt: null,
    }))
    .where('id', '=', changeId)
    .execute();
}

/** Makes failed changes eligible for the next send. */
export async function retryChanges(db: Database, changeIds: readonly number[]): Promise<void> {
  await db
    .updateTable('pendingChanges')
    .set({ isRejected: 0, nextAttemptAt: null })
    .where('id', 'in', toSqlList(changeIds))
    .execute();
}

/** Leaves discarded changes alone, since their receipt needs them. */
export async function deletePendingChanges(db: Database, changeIds: readonly number[]): Promise<void> {
  await db
    .deleteFrom('pendingChanges')
    .where('id', 'in', toSqlList(changeIds))
    .where('receiptId', 'is', null)
    .execute();
}

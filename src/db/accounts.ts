import type { Selectable } from 'kysely';

import type { Account } from '@/domain/accounts';

import type { Database, Tables } from './schema';
import { parseNullableJson, toJson } from './sqlHelpers';

function toAccount(row: Selectable<Tables['accounts']>): Account {
  return { ...row, lastFailure: parseNullableJson(row.lastFailure) };
}

export async function listAccounts(db: Database): Promise<Account[]> {
  const rows = await db.selectFrom('accounts').selectAll().orderBy('id').execute();
  return rows.map(toAccount);
}

export async function getAccount(db: Database, accountId: number): Promise<Account | null> {
  const row = await db.selectFrom('accounts').selectAll().where('id', '=', accountId).executeTakeFirst();
  return row ? toAccount(row) : null;
}

export async function insertAccount(
  db: Database,
  identity: Pick<Account, 'service' | 'serverUrl' | 'username' | 'userId'>,
): Promise<Account> {
  return toAccount(await db.insertInto('accounts').values(identity).returningAll().executeTakeFirstOrThrow());
}

export async function updateAccount(
  db: Database,
  accountId: number,
  { lastFailure, ...columns }: Partial<Omit<Account, 'id'>>,
): Promise<void> {
  await db
    .updateTable('accounts')
    .set({ ...columns, lastFailure: lastFailure && toJson(lastFailure) })
    .where('id', '=', accountId)
    .execute();
}

/** Makes the account's next sync read the whole tree and compare every id. */
export function requestFullCheck(db: Database, accountId: number): Promise<void> {
  return updateAccount(db, accountId, { lastFullCheckAt: null, treeDigest: null });
}

export async function deleteAccount(db: Database, accountId: number): Promise<void> {
  await db.deleteFrom('accounts').where('id', '=', accountId).execute();
}

export function listPendingSignOuts(db: Database): Promise<Tables['pendingSignOuts'][]> {
  return db.selectFrom('pendingSignOuts').selectAll().execute();
}

export async function deletePendingSignOut(db: Database, accountId: number): Promise<void> {
  await db.deleteFrom('pendingSignOuts').where('accountId', '=', accountId).execute();
}

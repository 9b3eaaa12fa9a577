import type { ServiceId, SessionResponse } from '@riffle/contract';

import {
  deleteAccount,
  deletePendingSignOut,
  getAccount,
  insertAccount,
  listAccounts,
  listPendingSignOuts,
  updateAccount,
} from '@/db/accounts';
import type { Account } from '@/domain/accounts';

import type { SyncEnvironment } from './environment';

type AccountEnvironment = Pick<SyncEnvironment, 'db' | 'api' | 'tokens'>;

/** The reader signed in again as another user or on another server, who must not receive the queue. */
export class AccountMismatchError extends Error {}

function isSameUser(account: Account, service: ServiceId, session: SessionResponse): boolean {
  return (
    account.service === service &&
    account.serverUrl === session.serverUrl &&
    account.userId === session.userId
  );
}

/** Asks the backend to delete its copy of the credentials. Returns whether it confirmed that. */
function revokeSession({ api }: AccountEnvironment, tokenRef: string): Promise<boolean> {
  return api.signOut({ tokenRef }).then(
    () => true,
    () => false,
  );
}

async function storeSession(
  environment: AccountEnvironment,
  account: Account,
  session: SessionResponse,
): Promise<void> {
  const { db, tokens } = environment;
  const previousTokenRef = await tokens.getToken(`account-${account.id}`);
  await tokens.setToken(`account-${account.id}`, session.tokenRef);
  await updateAccount(db, account.id, { username: session.username, status: 'ok', lastFailure: null });
  if (previousTokenRef !== null) await revokeSession(environment, previousTokenRef);
}

/** Adds the device's Local account, or returns it if it exists. */
export async function addLocalAccount({ db }: Pick<SyncEnvironment, 'db'>): Promise<Account> {
  const existing = (await listAccounts(db)).find((account) => account.service === 'local');
  return existing ?? insertAccount(db, { service: 'local', serverUrl: null, username: '', userId: '' });
}

/** Adds an account for the session or, if that user already has one, signs it in again. */
export async function addSyncedAccount(
  environment: AccountEnvironment,
  service: ServiceId,
  session: SessionResponse,
): Promise<Account> {
  const { serverUrl, username, userId } = session;
  const existing = (await listAccounts(environment.db)).find((account) =>
    isSameUser(account, service, session),
  );
  const account = existing ?? (await insertAccount(environment.db, { service, serverUrl, username, userId }));
  await storeSession(environment, account, session);
  return account;
}

/** Keeps the account's data and queue. Throws `AccountMismatchError` unless the session is the same user's. */
export async function signInAgain(
  environment: AccountEnvironment,
  account: Account,
  session: SessionResponse,
): Promise<void> {
  if (account.service === 'local' || !isSameUser(account, account.service, session)) {
    await revokeSession(environment, session.tokenRef);
    throw new AccountMismatchError(
      `The session's server or user differs from that of account ${account.id}.`,
    );
  }
  await storeSession(environment, account, session);
}

/** Returns whether the backend has deleted the account's credentials. If not, it is asked again later. */
async function revokeRemovedAccount(environment: AccountEnvironment, accountId: number): Promise<boolean> {
  const { db, tokens } = environment;
  // There is no token reference after a change of backend; the former one holds the credentials.
  const tokenRef = await tokens.getToken(`account-${accountId}`);
  if (tokenRef === null || !(await revokeSession(environment, tokenRef))) return false;
  await tokens.deleteToken(`account-${accountId}`);
  await deletePendingSignOut(db, accountId);
  return true;
}

/** Completes the sign-out of accounts that were removed while the backend was out of reach. */
export async function sendPendingSignOuts(environment: AccountEnvironment): Promise<void> {
  for (const { accountId } of await listPendingSignOuts(environment.db))
    await revokeRemovedAccount(environment, accountId);
}

/** Works offline too; `isRevoked` tells whether the backend has deleted the account's credentials. */
export async function removeAccount(
  environment: AccountEnvironment,
  accountId: number,
): Promise<{ isRevoked: boolean }> {
  const account = await getAccount(environment.db, accountId);
  await deleteAccount(environment.db, accountId);
  return { isRevoked: account?.service === 'local' || (await revokeRemovedAccount(environment, accountId)) };
}

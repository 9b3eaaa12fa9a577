import { getAccount, updateAccount } from '@/db/accounts';
import type { Account, AccountStatus } from '@/domain/accounts';
import {
  FailureError,
  isAuthFailure,
  isConnectionFailure,
  OFFLINE_FAILURE,
  toFailure,
  type Failure,
} from '@/domain/failures';

import { syncBackendAccount } from './backend/syncBackendAccount';
import type { SyncRun } from './environment';
import { refreshLocalAccount } from './local/refreshLocalAccount';
import { getPauseDuration, isPaused } from './schedule';

function getStatusAfter(failure: Failure, previousStatus: AccountStatus): AccountStatus {
  if (isAuthFailure(failure) || previousStatus === 'authFailed') return 'authFailed';
  return isConnectionFailure(failure) ? 'offline' : 'ok';
}

function recordFailure({ db, account, getTime }: SyncRun, failure: Failure): Promise<void> {
  return updateAccount(db, account.id, {
    status: getStatusAfter(failure, account.status),
    lastFailure: failure,
    pausedUntil: failure.code === 'rate_limited' ? getTime() + getPauseDuration(failure) : null,
  });
}

/** Any other failure makes a pull due at once. If this one did, a patchy network would use up a service's quota. */
async function clearOfflineFailure(run: SyncRun): Promise<Account> {
  const { db, account } = run;
  if (account.status !== 'offline' || account.lastFailure?.code !== 'offline') return account;
  const cleared = { status: 'ok', lastFailure: null } as const;
  await updateAccount(db, account.id, cleared);
  run.notifyChange(['accounts']);
  return { ...account, ...cleared };
}

/** Runs one send and, if due, one pull, and records the outcome on the account. */
export async function runAccount(context: Omit<SyncRun, 'account'>, accountId: number): Promise<void> {
  const { db, request, getTime } = context;
  const account = await getAccount(db, accountId);
  if (!account || isPaused(account.pausedUntil, account.lastFailure, getTime())) return;
  // Some services throttle an address that repeats a refused password.
  if (account.status === 'authFailed' && request.pull !== 'always') return;

  const run = { ...context, account };
  try {
    if (!run.isOnline()) throw new FailureError(OFFLINE_FAILURE);
    if (account.service !== 'local') run.account = await clearOfflineFailure(run);
    if (account.pausedUntil !== null) await updateAccount(db, accountId, { pausedUntil: null });
    const hasPulled =
      account.service === 'local'
        ? await refreshLocalAccount(run)
        : await syncBackendAccount(run, account.service);
    if (!hasPulled) return;
    await updateAccount(db, accountId, { status: 'ok', lastFailure: null, lastSyncAt: getTime() });
    run.notifyChange(['accounts', 'tree']);
  } catch (error) {
    await recordFailure(run, run.isOnline() ? toFailure(error) : OFFLINE_FAILURE);
    run.notifyChange(['accounts']);
  }
}

import { getAccount, updateAccount } from '@/db/accounts';
import type { AccountStatus } from '@/domain/accounts';
import {
  FailureError,
  isAuthFailure,
  isConnectionFailure,
  OFFLINE_FAILURE,
  toFailure,
  type Failure,
} from '@/domain/failures';
import { SECOND_MS } from '@/domain/time';

import { syncBackendAccount } from './backend/syncBackendAccount';
import type { SyncRun } from './environment';
import { refreshLocalAccount } from './local/refreshLocalAccount';

const DEFAULT_PAUSE_SECONDS = 60;

function getStatusAfter(failure: Failure, previousStatus: AccountStatus): AccountStatus {
  if (isAuthFailure(failure) || previousStatus === 'authFailed') return 'authFailed';
  return isConnectionFailure(failure) ? 'offline' : 'ok';
}

function recordFailure({ db, account, getTime }: SyncRun, failure: Failure): Promise<void> {
  const pauseMs = (failure.retryAfterSeconds ?? DEFAULT_PAUSE_SECONDS) * SECOND_MS;
  return updateAccount(db, account.id, {
    status: getStatusAfter(failure, account.status),
    lastFailure: failure,
    pausedUntil: failure.code === 'rate_limited' ? getTime() + pauseMs : null,
  });
}

/** Runs one send and, if due, one pull, and records the outcome on the account. */
export async function runAccount(context: Omit<SyncRun, 'account'>, accountId: number): Promise<void> {
  const { db, request, getTime } = context;
  const account = await getAccount(db, accountId);
  if (!account || (account.pausedUntil ?? 0) > getTime()) return;
  // Some services throttle an address that repeats a refused password.
  if (account.status === 'authFailed' && request.pull !== 'always') return;

  const run = { ...context, account };
  try {
    if (!run.isOnline()) throw new FailureError(OFFLINE_FAILURE);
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

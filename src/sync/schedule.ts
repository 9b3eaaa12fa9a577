import { SERVICES } from '@riffle/contract';

import { getAccount } from '@/db/accounts';
import { listChanges } from '@/db/pendingChanges';
import type { Account } from '@/domain/accounts';
import { isMark, type PendingChange } from '@/domain/changes';
import type { Failure } from '@/domain/failures';
import { findSendable } from '@/domain/queueRules';
import { isWaitRunning, SECOND_MS } from '@/domain/time';

import type { SyncEnvironment, SyncRequest, SyncRun } from './environment';

/** No event tells the device that an unreachable backend is back. */
const BACKEND_PROBE_INTERVAL_MS = 30 * SECOND_MS;
const DEFAULT_PAUSE_SECONDS = 60;
const PULL_MODES: readonly SyncRequest['pull'][] = ['none', 'ifDue', 'always'];

export function mergeRequests(first: SyncRequest, second: SyncRequest): SyncRequest {
  return {
    pull: PULL_MODES.indexOf(first.pull) > PULL_MODES.indexOf(second.pull) ? first.pull : second.pull,
    skipsBackoff: first.skipsBackoff || second.skipsBackoff,
  };
}

export function getPauseDuration(failure: Failure | null): number {
  return (failure?.retryAfterSeconds ?? DEFAULT_PAUSE_SECONDS) * SECOND_MS;
}

/** `failure` is the one that set `pausedUntil`. */
export function isPaused(pausedUntil: number | null, failure: Failure | null, now: number): boolean {
  return isWaitRunning(pausedUntil, getPauseDuration(failure), now);
}

export function isPullDue({ request, account, getTime }: SyncRun, minIntervalMs: number): boolean {
  if (request.pull !== 'ifDue') return request.pull === 'always';
  if (account.lastSyncAt === null || account.lastFailure !== null) return true;
  // The absolute value keeps a clock that was set back from postponing the pull.
  return Math.abs(getTime() - account.lastSyncAt) >= minIntervalMs;
}

/** Returns when to send a queue of marks that are still being collected, or `null` if it need not wait. */
export function getMarkDelayEnd(
  { service }: Account,
  queue: readonly PendingChange[],
  now: number,
): number | null {
  const [head] = queue;
  if (!head || service === 'local' || !queue.every(({ content }) => isMark(content))) return null;
  const delayMs = (SERVICES[service].markDelaySeconds ?? 0) * SECOND_MS;
  return isWaitRunning(head.createdAt + delayMs, delayMs, now) ? head.createdAt + delayMs : null;
}

/** Returns when and how the account is to run again by itself, or `null` if only an outside event can help. */
export async function planRetry(
  { db, isOnline, getTime }: SyncEnvironment,
  accountId: number,
): Promise<{ retryAt: number; request: SyncRequest } | null> {
  const account = await getAccount(db, accountId);
  if (!account || account.status === 'authFailed' || !isOnline()) return null;
  const queue = findSendable(await listChanges(db, { accountId }));
  const probeAt = account.status === 'offline' ? getTime() + BACKEND_PROBE_INTERVAL_MS : null;
  const retryAt =
    account.pausedUntil ?? queue[0]?.nextAttemptAt ?? probeAt ?? getMarkDelayEnd(account, queue, getTime());
  if (retryAt === null) return null;
  return { retryAt, request: { pull: account.lastFailure ? 'ifDue' : 'none', skipsBackoff: true } };
}

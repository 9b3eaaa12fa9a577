import type { Account } from './accounts';
import type { Failure } from './failures';
import { isFailed } from './queueRules';
import { summarizeQueue, type QueueEntry } from './queueSummary';

const MAX_FAILED_CHANGES_PER_ACCOUNT = 100;

interface DiagnosticsInput {
  appVersion: string | undefined;
  platform: string;
  isOnline: boolean;
  now: number;
  accounts: readonly Account[];
  entries: readonly QueueEntry[];
}

/** Returns `null` for a missing or invalid timestamp. */
function formatTimestamp(timestamp: number | null): string | null {
  return new Date(timestamp ?? NaN).toJSON();
}

/** Omits `message`, in which a service can quote a URL or a user name. */
function selectFailureFields(failure: Failure | null): object | null {
  return failure && { code: failure.code, upstreamStatus: failure.upstreamStatus };
}

function selectChangeFields(entry: QueueEntry): object {
  return {
    id: entry.id,
    kind: entry.content.kind,
    itemCount: entry.itemCount,
    createdAt: formatTimestamp(entry.createdAt),
    attempts: entry.attempts,
    isRejected: entry.isRejected,
    nextAttemptAt: formatTimestamp(entry.nextAttemptAt),
    lastFailure: selectFailureFields(entry.lastFailure),
  };
}

function selectAccountFields(account: Account, queue: readonly QueueEntry[]): object {
  const { counts, oldestCreatedAt } = summarizeQueue(queue);
  return {
    service: account.service,
    status: account.status,
    lastSyncAt: formatTimestamp(account.lastSyncAt),
    lastFullCheckAt: formatTimestamp(account.lastFullCheckAt),
    pausedUntil: formatTimestamp(account.pausedUntil),
    lastFailure: selectFailureFields(account.lastFailure),
    pendingCounts: counts,
    oldestPendingAt: formatTimestamp(oldestCreatedAt),
    failedChanges: queue.filter(isFailed).slice(0, MAX_FAILED_CHANGES_PER_ACCOUNT).map(selectChangeFields),
  };
}

/** Returns JSON that is safe to publish. Every field is an enum, a number or a time; add no free text. */
export function buildDiagnostics({
  appVersion,
  platform,
  isOnline,
  now,
  accounts,
  entries,
}: DiagnosticsInput): string {
  const accountFields = accounts.map((account) =>
    selectAccountFields(
      account,
      entries.filter((entry) => entry.accountId === account.id),
    ),
  );
  return JSON.stringify(
    { appVersion, platform, isOnline, createdAt: formatTimestamp(now), accounts: accountFields },
    null,
    2,
  );
}

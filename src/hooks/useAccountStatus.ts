import type { Account } from '@/domain/accounts';
import { summarizeQueue, type QueueSummary } from '@/domain/queueSummary';
import { i18n } from '@/locales';
import { formatAge } from '@/locales/format';
import type { SyncProgress } from '@/sync/environment';
import { useCurrentTime } from './useCurrentTime';
import { useQueueEntries } from './useQueue';
import { useSyncProgress } from './useSyncProgress';

export interface AccountStatusSummary {
  state:
    'syncing' | 'authFailed' | 'paused' | 'offline' | 'backendDown' | 'failed' | 'neverSynced' | 'synced';
  text: string;
}

export function describeProgress(progress: SyncProgress): string {
  if (progress.phase === 'pulling')
    return i18n.t('accounts:status.pulling', { count: progress.articleCount });
  return i18n.t(`accounts:status.${progress.phase}`, progress);
}

function getIdleState(account: Account, now: number): Exclude<AccountStatusSummary['state'], 'syncing'> {
  if (account.status === 'authFailed') return 'authFailed';
  if ((account.pausedUntil ?? 0) > now) return 'paused';
  if (account.status === 'offline')
    return account.lastFailure?.code === 'offline' ? 'offline' : 'backendDown';
  if (account.lastFailure) return 'failed';
  return account.lastSyncAt === null ? 'neverSynced' : 'synced';
}

function describeIdleAccount(account: Account, now: number): AccountStatusSummary {
  const state = getIdleState(account, now);
  const text = i18n.t(`accounts:status.${state}`, {
    age: formatAge(account.lastSyncAt ?? now, 'long', now),
    duration: formatAge(now, 'duration', account.pausedUntil ?? now),
  });
  return { state, text };
}

export function useAccountQueue(accountId: number): QueueSummary {
  return summarizeQueue(useQueueEntries()?.filter((entry) => entry.accountId === accountId) ?? []);
}

/** Describes the account's sync state and its number of pending changes in one line. */
export function useAccountStatus(account: Account): AccountStatusSummary {
  const now = useCurrentTime();
  const progress = useSyncProgress(account.id);
  const { itemCount } = useAccountQueue(account.id);
  const { state, text }: AccountStatusSummary = progress
    ? { state: 'syncing', text: describeProgress(progress) }
    : describeIdleAccount(account, now);
  return {
    state,
    text: itemCount > 0 ? i18n.t('accounts:status.withWaiting', { status: text, count: itemCount }) : text,
  };
}

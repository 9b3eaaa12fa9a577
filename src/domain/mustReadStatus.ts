import { SERVICES } from '@riffle/contract';

import { isReadLaterService, type Account } from './accounts';
import type { PendingChange } from './changes';
import type { Failure } from './failures';
import { isFailed } from './queueRules';
import { HOUR_MS, SECOND_MS } from './time';
import type { Feed } from './tree';

const RECENT_SYNC_WINDOW_MS = HOUR_MS;
const ROUTINE_KINDS: readonly Caveat['kind'][] = ['syncing', 'neverSynced', 'stale', 'uncheckedFeeds'];

export type AccountCaveat = { account: Account } & (
  | { kind: 'needsSignIn' | 'syncing' | 'rateLimited' | 'neverSynced' }
  | { kind: 'syncFailed'; failure: Failure }
  | { kind: 'stale'; lastSyncAt: number }
);

export type FeedCaveat = { feeds: Feed[] } & (
  { kind: 'failingFeeds' | 'uncheckedFeeds' } | { kind: 'queuedFeeds'; hasFailed: boolean }
);

/** A reason why Must Read may lack articles that its feeds have published. */
export type Caveat = { kind: 'offline' } | AccountCaveat | FeedCaveat;

export interface MustReadStatus {
  feedCount: number;
  /** With none, an unread count of 0 means that the reader is caught up. */
  caveats: Caveat[];
  /** Every feed has been checked since this time; `null` if one never has, or there are none. */
  checkedAt: number | null;
}

export interface MustReadInput {
  accounts: readonly Account[];
  feeds: readonly Feed[];
  pendingChanges: readonly PendingChange[];
  pullingAccountIds: readonly number[];
  isOnline: boolean;
  now: number;
}

/** The window starts after the interval in which the service's quota allows no automatic pull. */
function isRecent(time: number | null, { service }: Account, now: number): boolean {
  const quotaIntervalMs = service === 'local' ? 0 : SERVICES[service].minPullIntervalSeconds * SECOND_MS;
  // The absolute value keeps a clock that was set back from making an old sync look recent.
  return time !== null && Math.abs(now - time) <= quotaIntervalMs + RECENT_SYNC_WINDOW_MS;
}

function findAccountCaveat(account: Account, input: MustReadInput): AccountCaveat | null {
  const { lastFailure, lastSyncAt } = account;
  if (account.status === 'authFailed') return { kind: 'needsSignIn', account };
  if (input.pullingAccountIds.includes(account.id)) return { kind: 'syncing', account };
  if ((account.pausedUntil ?? 0) > input.now) return { kind: 'rateLimited', account };
  if (lastFailure) return { kind: 'syncFailed', account, failure: lastFailure };
  if (lastSyncAt === null) return { kind: 'neverSynced', account };
  return isRecent(lastSyncAt, account, input.now) ? null : { kind: 'stale', account, lastSyncAt };
}

/** `syncedAccounts` are those without a caveat of their own, which would already explain their unchecked feeds. */
function findFeedCaveats(
  members: readonly Feed[],
  syncedAccounts: readonly Account[],
  { pendingChanges, now }: MustReadInput,
): FeedCaveat[] {
  const hasFailedByFeedId = new Map(
    pendingChanges.flatMap((change) =>
      change.content.kind === 'subscribe' ? [[change.content.feedId, isFailed(change)] as const] : [],
    ),
  );
  const queued = members.filter((feed) => hasFailedByFeedId.has(feed.id));
  const subscribed = members.filter((feed) => !hasFailedByFeedId.has(feed.id));
  const isUnchecked = (feed: Feed): boolean =>
    feed.lastFailure === null &&
    syncedAccounts.some(
      (account) => account.id === feed.accountId && !isRecent(feed.lastSuccessAt, account, now),
    );

  const caveats: FeedCaveat[] = [
    { kind: 'failingFeeds', feeds: subscribed.filter((feed) => feed.lastFailure !== null) },
    { kind: 'queuedFeeds', feeds: queued, hasFailed: queued.some((feed) => hasFailedByFeedId.get(feed.id)) },
    { kind: 'uncheckedFeeds', feeds: subscribed.filter(isUnchecked) },
  ];
  return caveats.filter(({ feeds }) => feeds.length > 0);
}

/** Works out what is unknown about Must Read. Only the accounts that contribute a feed count. */
export function getMustReadStatus(input: MustReadInput): MustReadStatus {
  const flaggedFeeds = input.feeds.filter((feed) => feed.isMustRead);
  const accounts = input.accounts.filter(
    ({ id, service }) => !isReadLaterService(service) && flaggedFeeds.some((feed) => feed.accountId === id),
  );
  const members = flaggedFeeds.filter((feed) => accounts.some(({ id }) => id === feed.accountId));
  if (members.length === 0) return { feedCount: 0, caveats: [], checkedAt: null };

  const accountCaveats = accounts.flatMap((account) => findAccountCaveat(account, input) ?? []);
  const syncedAccounts = accounts.filter(
    (account) => !accountCaveats.some((caveat) => caveat.account === account),
  );
  // Reconnecting starts a sync, which supersedes every account caveat except a sign-in.
  const leadingCaveats: Caveat[] = input.isOnline
    ? accountCaveats
    : [{ kind: 'offline' }, ...accountCaveats.filter(({ kind }) => kind === 'needsSignIn')];
  const checkTimes = members.flatMap((feed) => feed.lastSuccessAt ?? []);

  return {
    feedCount: members.length,
    caveats: [...leadingCaveats, ...findFeedCaveats(members, syncedAccounts, input)],
    checkedAt: checkTimes.length === members.length ? Math.min(...checkTimes) : null,
  };
}

/** Returns the caveats that deserve a warning: those that the next sync cannot be expected to resolve. */
export function listProblems({ caveats }: MustReadStatus): Caveat[] {
  return caveats.filter((caveat) =>
    caveat.kind === 'queuedFeeds' ? caveat.hasFailed : !ROUTINE_KINDS.includes(caveat.kind),
  );
}

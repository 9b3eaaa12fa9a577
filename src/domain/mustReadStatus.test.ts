import { expect, test } from 'vitest';

import { buildAccount, buildFeed, NOW } from '../../test/library/records';
import type { Account } from './accounts';
import type { PendingChange } from './changes';
import { OFFLINE_FAILURE, type Failure } from './failures';
import { getMustReadStatus, listProblems, type MustReadInput } from './mustReadStatus';
import { HOUR_MS, MINUTE_MS } from './time';
import type { Feed } from './tree';

const TIMEOUT: Failure = { code: 'timeout', message: 'Timed out.' };

const SUBSCRIBE: PendingChange = {
  id: 1,
  accountId: 1,
  content: { kind: 'subscribe', feedId: 1, folderIds: [] },
  createdAt: NOW,
  attempts: 0,
  nextAttemptAt: null,
  lastFailure: null,
  isRejected: false,
};

function buildMember(id: number, overrides: Partial<Feed> = {}) {
  return buildFeed(id, { isMustRead: true, ...overrides });
}

function getStatus(overrides: Partial<MustReadInput> = {}) {
  return getMustReadStatus({
    accounts: [buildAccount()],
    feeds: [buildMember(1)],
    pendingChanges: [],
    pullingAccountIds: [],
    isOnline: true,
    now: NOW,
    ...overrides,
  });
}

function listKinds(overrides: Partial<MustReadInput>) {
  return getStatus(overrides).caveats.map(({ kind }) => kind);
}

test('has no caveat when every feed synced recently, and reports the oldest check', () => {
  const feeds = [buildMember(1), buildMember(2, { lastSuccessAt: NOW - MINUTE_MS })];

  expect(getStatus({ feeds })).toEqual({ feedCount: 2, caveats: [], checkedAt: NOW - MINUTE_MS });
});

test.each<[string, Partial<Account>]>([
  ['needsSignIn', { status: 'authFailed', lastFailure: { code: 'auth_failed', message: '' } }],
  ['rateLimited', { pausedUntil: NOW + 1, lastFailure: { code: 'rate_limited', message: '' } }],
  ['syncFailed', { pausedUntil: NOW, lastFailure: { code: 'rate_limited', message: '' } }],
  ['syncFailed', { status: 'offline', lastFailure: { code: 'backend_unreachable', message: '' } }],
  ['neverSynced', { lastSyncAt: null }],
])('reports %s for an account with %j', (kind, overrides) => {
  expect(listKinds({ accounts: [buildAccount(overrides)] })).toEqual([kind]);
});

test('turns stale just after an hour', () => {
  expect(listKinds({ now: NOW + HOUR_MS })).toEqual([]);
  expect(listKinds({ now: NOW + HOUR_MS + 1 })).toEqual(['stale']);
});

test("adds the service's minimum pull interval to the hour", () => {
  const accounts = [buildAccount({ service: 'inoreader' })];

  expect(listKinds({ accounts, now: NOW + 150 * MINUTE_MS })).toEqual([]);
  expect(listKinds({ accounts, now: NOW + 151 * MINUTE_MS })).toEqual(['stale']);
});

test('is stale after the clock is set back', () => {
  expect(listKinds({ now: NOW - 2 * HOUR_MS })).toEqual(['stale']);
});

test.each<[string, Partial<MustReadInput>]>([
  ['syncing', { pullingAccountIds: [1] }],
  ['stale', { now: NOW + 2 * HOUR_MS }],
  ['queuedFeeds', { pendingChanges: [SUBSCRIBE] }],
])('%s is a caveat, but not a problem', (kind, overrides) => {
  expect(listKinds(overrides)).toEqual([kind]);
  expect(listProblems(getStatus(overrides))).toEqual([]);
});

test('reports being offline once for all accounts, and still asks for a sign-in', () => {
  const accounts = [1, 2, 3].map((id) =>
    buildAccount({ id, status: id === 3 ? 'authFailed' : 'offline', lastFailure: OFFLINE_FAILURE }),
  );
  const feeds = accounts.map(({ id }) => buildMember(id, { accountId: id }));

  expect(listKinds({ accounts, feeds, isOnline: false })).toEqual(['offline', 'needsSignIn']);
});

test('lists the failing feeds', () => {
  const failingFeed = buildMember(2, { lastFailure: TIMEOUT, lastSuccessAt: null });

  expect(getStatus({ feeds: [buildMember(1), failingFeed] }).caveats).toEqual([
    { kind: 'failingFeeds', feeds: [failingFeed] },
  ]);
});

test('reports a feed that a recently synced account has not fetched', () => {
  expect(listKinds({ feeds: [buildMember(1, { lastSuccessAt: null })] })).toEqual(['uncheckedFeeds']);
});

test.each([false, true])('reports a queued subscription once, with isRejected %s', (isRejected) => {
  const feeds = [buildMember(1, { lastSuccessAt: null })];

  expect(getStatus({ feeds, pendingChanges: [{ ...SUBSCRIBE, isRejected }] }).caveats).toEqual([
    { kind: 'queuedFeeds', feeds, hasFailed: isRejected },
  ]);
});

test('ignores accounts, feeds and subscriptions outside Must Read', () => {
  const accounts = [buildAccount(), buildAccount({ id: 2, status: 'authFailed' })];
  const feeds = [buildFeed(1, { lastFailure: TIMEOUT }), buildFeed(2, { accountId: 2 }), buildMember(3)];

  expect(listKinds({ accounts, feeds, pendingChanges: [SUBSCRIBE], pullingAccountIds: [2] })).toEqual([]);
});

test('does not count a read-later list as a member', () => {
  expect(getStatus({ accounts: [buildAccount({ service: 'wallabag' })] }).feedCount).toBe(0);
});

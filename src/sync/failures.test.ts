import { describe, expect, test } from 'vitest';
import { FailureError } from '@/domain/failures';
import { findSyncIssues } from '@/domain/queueSummary';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { createSyncedDevice } from '../../test/library/fixtures';
import { AccountMismatchError, removeAccount, sendPendingSignOuts, signInAgain } from './accounts';

async function createQueuedRead(failureStatus: 401 | 429 | 500 | null) {
  const setup = await createSyncedDevice(['A']);
  await setup.device.markByTitle('read', 'A');
  setup.backend.failureStatus = failureStatus;
  return setup;
}

describe('a passing fault', () => {
  test('doubles the delay before each retry', async () => {
    const { device } = await createQueuedRead(500);
    const delays = [];

    for (let attempt = 0; attempt < 3; attempt += 1) {
      await device.sync('edit');
      const [{ dueAt }] = device.timers;
      delays.push(dueAt - device.now);
      device.now = dueAt;
    }

    expect(delays).toEqual([2000, 4000, 8000]);
  });

  test('is not retried by another edit before its delay has passed', async () => {
    const { device, backend } = await createQueuedRead(500);

    await device.sync('edit');
    await device.sync('edit');

    expect(backend.listBodies('sendMarks')).toHaveLength(1);
  });

  test('becomes an issue at the fifth attempt', async () => {
    const { device } = await createQueuedRead(500);
    const issueCounts = [];

    for (let attempt = 0; attempt < 5; attempt += 1) {
      await device.sync();
      issueCounts.push(findSyncIssues(await device.listQueue()).length);
    }

    expect(issueCounts).toEqual([0, 0, 0, 0, 1]);
  });
});

test.each([401, 429] as const)('a %i spends no attempt', async (status) => {
  const { device } = await createQueuedRead(status);

  await device.sync();

  expect(await device.listQueue()).toMatchObject([{ attempts: 0 }]);
});

test('having no network sets offline and spends no attempt', async () => {
  const { device, accountId } = await createQueuedRead(null);
  device.isOnline = false;

  await device.sync();

  expect((await device.getAccount(accountId)).status).toBe('offline');
  expect(await device.listQueue()).toMatchObject([{ attempts: 0 }]);
});

test('an unreachable backend sets offline and spends an attempt', async () => {
  const { device, backend, accountId } = await createQueuedRead(null);
  backend.beforeRequest = () =>
    Promise.reject(new FailureError({ code: 'backend_unreachable', message: 'Refused.' }));

  await device.sync();

  expect((await device.getAccount(accountId)).status).toBe('offline');
  expect(await device.listQueue()).toMatchObject([{ attempts: 1 }]);
});

test('a send that reaches the backend ends the offline status', async () => {
  const { device, backend, accountId } = await createSyncedDevice(['A']);
  backend.beforeRequest = () =>
    Promise.reject(new FailureError({ code: 'backend_unreachable', message: 'Refused.' }));
  await device.sync();
  backend.beforeRequest = undefined;

  await device.markByTitle('read', 'A');
  await device.sync('edit');

  expect((await device.getAccount(accountId)).status).toBe('ok');
});

describe('a 429', () => {
  test('pauses the account across a relaunch, without asking for a sign-in', async () => {
    const { device, backend, accountId } = await createQueuedRead(429);
    await device.sync();
    backend.requests.length = 0;

    await device.launch();
    device.now += 9 * MINUTE_MS;
    await device.sync();

    expect(backend.requests).toEqual([]);
    expect((await device.getAccount(accountId)).status).toBe('ok');
  });

  test('does not outlast a clock that is set back', async () => {
    const { device, backend, articles } = await createQueuedRead(429);
    await device.sync();
    backend.failureStatus = null;

    device.now -= 30 * DAY_MS;
    await device.sync();

    expect(articles[0].isRead).toBe(true);
  });

  test('schedules the next run for the retry time', async () => {
    const { device } = await createQueuedRead(429);

    await device.sync();

    expect([...device.timers]).toMatchObject([{ dueAt: device.now + 10 * MINUTE_MS }]);
  });
});

describe('a 401', () => {
  async function createSignedOutAccount() {
    const setup = await createQueuedRead(401);
    await setup.device.sync();
    setup.backend.failureStatus = null;
    return { ...setup, account: await setup.device.getAccount(setup.accountId) };
  }

  test('sets authFailed and keeps the articles', async () => {
    const { device, account } = await createSignedOutAccount();

    expect(account.status).toBe('authFailed');
    expect(await device.listTitles({ filter: 'all' })).toEqual(['A']);
  });

  test('keeps the queue for the same user who signs in again', async () => {
    const { device, backend, account, articles } = await createSignedOutAccount();

    await signInAgain(device.runtime, account, await backend.testSession({ service: 'freshrss' }));
    await device.sync('automatic');

    expect(articles[0].isRead).toBe(true);
  });

  test.each([{ username: 'other' }, { serverUrl: 'https://other.example' }])(
    'refuses a sign-in with %o',
    async (credentials) => {
      const { device, backend, account } = await createSignedOutAccount();
      const session = await backend.testSession({ service: 'freshrss', ...credentials });

      await expect(signInAgain(device.runtime, account, session)).rejects.toThrow(AccountMismatchError);
    },
  );
});

test('a stalled account does not hold up another', async () => {
  const { device, backend, accountId } = await createSyncedDevice();
  const other = await device.addAccount('feedbin');
  other.service.addArticle(other.service.addFeed('Blog'), { title: 'B' });
  backend.beforeRequest = ({ body }) => JSON.stringify(body).includes('freshrss') && new Promise(() => {});

  void device.runtime.engine.syncAccount(accountId, 'manual');
  await device.runtime.engine.syncAccount(other.accountId, 'manual');

  expect(await device.listTitles()).toEqual(['B']);
});

test('adding the same user twice gives one account', async () => {
  const { device, accountId } = await createSyncedDevice();

  expect((await device.addAccount()).accountId).toBe(accountId);
});

test('removing an account deletes its articles, queue and credentials', async () => {
  const { device, backend, accountId } = await createQueuedRead(null);

  await removeAccount(device.runtime, accountId);

  expect(await device.db.selectFrom('articleBodies').selectAll().execute()).toEqual([]);
  expect(await device.listQueue()).toEqual([]);
  expect(await device.runtime.tokens.getToken(`account-${accountId}`)).toBeNull();
  expect(backend.listBodies('signOut')).toEqual([{ tokenRef: 'freshrss:reader' }]);
});

test('removing an account whose credentials are on another backend does not claim to revoke them', async () => {
  const { device, accountId } = await createSyncedDevice();
  await device.runtime.tokens.deleteToken(`account-${accountId}`);

  expect(await removeAccount(device.runtime, accountId)).toEqual({ isRevoked: false });
});

test('an account removed while the backend is down is signed out later, once', async () => {
  const { device, backend, accountId } = await createQueuedRead(500);
  await removeAccount(device.runtime, accountId);
  backend.failureStatus = null;
  backend.requests.length = 0;

  await sendPendingSignOuts(device.runtime);
  await sendPendingSignOuts(device.runtime);

  expect(backend.listBodies('signOut')).toEqual([{ tokenRef: 'freshrss:reader' }]);
});

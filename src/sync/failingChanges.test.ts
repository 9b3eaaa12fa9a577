import type { MarksRequest } from '@riffle/contract';
import { describe, expect, test } from 'vitest';
import { FailureError } from '@/domain/failures';
import { ISSUE_ATTEMPT_COUNT } from '@/domain/queueRules';
import { findSyncIssues } from '@/domain/queueSummary';
import type { RecordedRequest } from '../../test/backend/standInBackend';
import { createSyncedDevice } from '../../test/library/fixtures';
import type { TestDevice } from '../../test/library/testDevice';

function failRequestsWith(text: string) {
  return ({ body }: RecordedRequest) => {
    if (JSON.stringify(body).includes(text))
      throw new FailureError({ code: 'upstream_error', message: 'HTTP 500.' });
  };
}

async function syncRepeatedly(device: TestDevice, runCount: number) {
  for (let index = 0; index < runCount; index += 1) await device.sync();
}

describe('a subscribe that always fails', () => {
  async function createFailingSubscribe(runCount: number) {
    const setup = await createSyncedDevice(['A', 'B']);
    const { device, backend, accountId } = setup;
    backend.beforeRequest = failRequestsWith('dead.example');
    const feedId = await device.subscribe(accountId, 'https://dead.example/feed');
    await device.applyEdit(accountId, { kind: 'renameFeed', feedId, title: 'Dead' });
    await device.markByTitle('read', 'A');
    await syncRepeatedly(device, runCount);
    backend.requests.length = 0;
    return { ...setup, feedId };
  }

  test.each([
    [ISSUE_ATTEMPT_COUNT - 1, false],
    [ISSUE_ATTEMPT_COUNT, true],
  ])('after %i attempts lets a later mark through: %s', async (runCount, isRead) => {
    const { articles } = await createFailingSubscribe(runCount);

    expect(articles[0].isRead).toBe(isRead);
  });

  test('holds up the changes that depend on it', async () => {
    const { device } = await createFailingSubscribe(ISSUE_ATTEMPT_COUNT);

    expect(findSyncIssues(await device.listQueue())).toMatchObject([
      { entry: { content: { kind: 'subscribe' } }, waiting: [{ content: { kind: 'renameFeed' } }] },
    ]);
  });

  test('waits out its delay while a new mark is sent', async () => {
    const { device, backend } = await createFailingSubscribe(ISSUE_ATTEMPT_COUNT);

    await device.markByTitle('read', 'B');
    await device.sync('edit');

    expect(backend.requests).toMatchObject([{ method: 'sendMarks' }]);
  });

  test('is sent, with its dependents, once the service recovers', async () => {
    const { device, backend, service } = await createFailingSubscribe(ISSUE_ATTEMPT_COUNT);
    backend.beforeRequest = undefined;

    await device.sync();

    expect(service.feeds).toMatchObject([{ title: 'News' }, { title: 'Dead' }]);
  });

  test('is resolved by unsubscribing', async () => {
    const { device, accountId, feedId } = await createFailingSubscribe(ISSUE_ATTEMPT_COUNT);

    await device.applyEdit(accountId, { kind: 'unsubscribe', feedId });
    await device.sync('edit');

    expect(await device.listQueue()).toEqual([]);
  });
});

test('a series of subscribes that always fail does not starve a later mark', async () => {
  const { device, backend, accountId, articles } = await createSyncedDevice(['A']);
  backend.beforeRequest = failRequestsWith('dead.example');
  for (let index = 0; index < 8; index += 1)
    await device.subscribe(accountId, `https://dead.example/${index}`);
  await device.markByTitle('read', 'A');

  await syncRepeatedly(device, ISSUE_ATTEMPT_COUNT + 3);

  expect(articles[0].isRead).toBe(true);
});

test('a mark that always fails is not batched with later marks', async () => {
  const { device, backend, articles } = await createSyncedDevice(['A', 'B']);
  backend.beforeRequest = failRequestsWith(articles[0].id);
  await device.markByTitle('read', 'A');
  await syncRepeatedly(device, ISSUE_ATTEMPT_COUNT);

  await device.markByTitle('read', 'B');
  await device.sync();

  expect(articles[1].isRead).toBe(true);
});

test('a new folder waits for the failing rename that frees its name', async () => {
  const { device, backend, accountId } = await createSyncedDevice([], 'miniflux');
  backend.beforeRequest = failRequestsWith('renameFolder');
  const folderId = await device.createFolder(accountId, 'Tech');
  await device.applyEdit(accountId, { kind: 'renameFolder', folderId, name: 'Code' });
  await device.createFolder(accountId, 'Tech');

  await syncRepeatedly(device, ISSUE_ATTEMPT_COUNT);

  expect(findSyncIssues(await device.listQueue())).toMatchObject([
    { waiting: [{ content: { kind: 'createFolder' } }], dependents: [] },
  ]);
});

describe('an outage', () => {
  test('costs a run at most three sends, however long the queue is', async () => {
    const { device, backend, accountId } = await createSyncedDevice();
    for (let index = 0; index < 50; index += 1)
      await device.subscribe(accountId, `https://site.example/${index}`);
    backend.failureStatus = 500;
    await syncRepeatedly(device, ISSUE_ATTEMPT_COUNT);
    backend.requests.length = 0;

    await device.sync();

    expect(backend.listBodies('sendOperation').length).toBeLessThanOrEqual(3);
  });

  test('leaves its failed marks to share one request', async () => {
    const { device, backend } = await createSyncedDevice(['A', 'B', 'C']);
    for (const title of ['A', 'B', 'C']) await device.markByTitle('read', title);
    backend.failureStatus = 500;
    await syncRepeatedly(device, ISSUE_ATTEMPT_COUNT);
    backend.failureStatus = null;
    backend.requests.length = 0;

    await device.sync();

    expect(backend.listBodies<MarksRequest>('sendMarks').map(({ ids }) => ids.length)).toEqual([3]);
  });
});

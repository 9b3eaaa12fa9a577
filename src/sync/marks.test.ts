import type { MarksRequest } from '@riffle/contract';
import { describe, expect, test } from 'vitest';
import { retryChanges } from '@/db/pendingChanges';
import { FailureError } from '@/domain/failures';
import { findSyncIssues } from '@/domain/queueSummary';
import { MINUTE_MS } from '@/domain/time';
import { createSyncedDevice } from '../../test/library/fixtures';

function throwTimeout() {
  throw new FailureError({ code: 'timeout', message: 'No reply.' });
}

test('marks made offline survive a relaunch and reach the service', async () => {
  const { device, articles } = await createSyncedDevice(['A', 'B', 'C', 'D']);
  device.isOnline = false;
  await device.markByTitle('read', 'A', 'B', 'C');
  await device.markByTitle('star', 'D');
  await device.sync('edit');

  await device.launch();
  device.isOnline = true;
  await device.sync('automatic');

  expect(articles.map((article) => article.isRead)).toEqual([true, true, true, false]);
  expect(articles[3].isStarred).toBe(true);
  expect(await device.listQueue()).toEqual([]);
});

test('an edit triggers a send and no pull', async () => {
  const { device, backend } = await createSyncedDevice(['A']);
  backend.requests.length = 0;

  await device.markByTitle('read', 'A');
  await device.sync('edit');

  expect(backend.requests.map((request) => request.method)).toEqual(['sendMarks']);
});

test('neighbouring marks of one kind share a request', async () => {
  const { device, backend } = await createSyncedDevice(['A', 'B', 'C']);
  for (const title of ['A', 'B', 'C']) await device.markByTitle('read', title);

  await device.sync('edit');

  expect(backend.listBodies<MarksRequest>('sendMarks').map(({ ids }) => ids.length)).toEqual([3]);
});

test('one action across accounts sends each service its own ids', async () => {
  const { device, backend, articles } = await createSyncedDevice(['A']);
  const { service } = await device.addAccount('feedbin');
  service.addFeed('Empty');
  const other = service.addArticle(service.addFeed('Blog'), { title: 'B' });
  await device.sync();

  await device.markByTitle('read', 'A', 'B');
  await device.sync('edit');

  expect(backend.listBodies('sendMarks')).toMatchObject([
    { tokenRef: 'freshrss:reader', ids: [articles[0].id] },
    { tokenRef: 'feedbin:reader', ids: [other.id] },
  ]);
});

describe('on a service with a small write quota, marks', () => {
  async function readOneByOne() {
    const setup = await createSyncedDevice(['A', 'B'], 'inoreader');
    for (const title of ['A', 'B']) {
      await setup.device.markByTitle('read', title);
      await setup.device.sync('edit');
    }
    return setup;
  }

  test('are collected for five minutes', async () => {
    const { device, backend } = await readOneByOne();

    expect(backend.listBodies('sendMarks')).toEqual([]);
    expect([...device.timers]).toMatchObject([{ dueAt: device.now + 5 * MINUTE_MS }]);
  });

  test('go out together with any sync', async () => {
    const { device, backend } = await readOneByOne();

    await device.sync('automatic');

    expect(backend.listBodies<MarksRequest>('sendMarks').map(({ ids }) => ids.length)).toEqual([2]);
  });
});

describe('opposite marks', () => {
  test('cancel if neither was sent', async () => {
    const { device } = await createSyncedDevice(['A']);

    await device.markByTitle('read', 'A');
    await device.markByTitle('unread', 'A');

    expect(await device.listQueue()).toEqual([]);
  });

  test('do not cancel after a lost reply', async () => {
    const { device, backend, articles } = await createSyncedDevice(['A']);
    await device.markByTitle('read', 'A');
    backend.afterRequest = throwTimeout;
    await device.sync('edit');
    backend.afterRequest = undefined;

    await device.markByTitle('unread', 'A');
    await device.sync();

    expect(articles[0].isRead).toBe(false);
  });

  test('end on the mark made while the first was in flight', async () => {
    const { device, backend, articles } = await createSyncedDevice(['A']);
    await device.markByTitle('read', 'A');
    backend.afterRequest = () => device.markByTitle('unread', 'A');

    await device.sync('edit');

    expect(articles[0].isRead).toBe(false);
  });
});

test('a star stays queued when only the read of its article succeeds', async () => {
  const { device, backend } = await createSyncedDevice(['A']);
  await device.markByTitle('read', 'A');
  await device.markByTitle('star', 'A');
  backend.beforeRequest = ({ body }) => (body as MarksRequest).field === 'starred' && throwTimeout();

  await device.sync();

  expect(await device.listQueue()).toMatchObject([{ content: { kind: 'star' } }]);
});

test('only the batches that were not accepted are sent again', async () => {
  const { device, backend, service, feed } = await createSyncedDevice();
  service.addArticles(feed, 2500);
  await device.sync();
  await device.markScope(await device.openScope());
  backend.beforeRequest = () => backend.listBodies('sendMarks').length === 2 && throwTimeout();

  await device.sync('edit');
  await device.sync();

  expect(backend.listBodies<MarksRequest>('sendMarks').map(({ ids }) => ids.length)).toEqual([
    1000, 1000, 1000, 500,
  ]);
  expect(service.listIds((article) => !article.isRead)).toEqual([]);
});

describe('a mark that the service refuses', () => {
  async function createRefusedMark() {
    const setup = await createSyncedDevice(['A', 'B']);
    setup.backend.rejectedArticleIds.add(setup.articles[0].id);
    await setup.device.markByTitle('read', 'A', 'B');
    await setup.device.sync();
    return setup;
  }

  test('is an issue at once, with its reason, apart from the accepted marks', async () => {
    const { device } = await createRefusedMark();

    expect(findSyncIssues(await device.listQueue())).toMatchObject([
      { entry: { subject: 'A', itemCount: 1, lastFailure: { code: 'rejected', message: 'Too old.' } } },
    ]);
  });

  test('is not sent again by itself', async () => {
    const { device, backend } = await createRefusedMark();

    await device.sync();

    expect(backend.listBodies('sendMarks')).toHaveLength(1);
  });

  test('is sent again on retry', async () => {
    const { device, backend, articles } = await createRefusedMark();
    backend.rejectedArticleIds.clear();

    await retryChanges(device.db, [(await device.listQueue())[0].id]);
    await device.sync('edit');

    expect(articles[0].isRead).toBe(true);
  });
});

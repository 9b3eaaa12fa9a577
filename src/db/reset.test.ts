import type { CompareRequest } from '@riffle/contract';
import { describe, expect, test } from 'vitest';
import { summarizeQueue } from '@/domain/queueSummary';
import { DAY_MS } from '@/domain/time';
import { createSyncedDevice } from '../../test/library/fixtures';
import { listFeeds } from './feeds';
import { discardChanges, restoreReceipt } from './reset';
import { listReceipts } from './resetReceipts';

async function createQueuedChanges() {
  const setup = await createSyncedDevice(['A', 'B', 'C']);
  const { device, accountId } = setup;
  const { id: feedId } = await device.findFeed('News');
  await device.markByTitle('read', 'A', 'B');
  await device.markByTitle('star', 'C');
  await device.applyEdit(accountId, { kind: 'renameFeed', feedId, title: 'Mine' });
  return { ...setup, feedId };
}

test('the summary counts articles for marks, and one for each edit', async () => {
  const { device } = await createQueuedChanges();

  expect(summarizeQueue(await device.listQueue()).counts).toEqual({ read: 2, star: 1, renameFeed: 1 });
});

describe('a reset', () => {
  test('returns marks and titles to the confirmed state', async () => {
    const { device } = await createQueuedChanges();

    await device.resetQueue();

    expect(await device.listArticles()).toMatchObject(Array(3).fill({ isStarred: false, feedTitle: 'News' }));
  });

  test('brings an unsubscribed feed back with its articles', async () => {
    const { device, accountId, feedId } = await createQueuedChanges();
    await device.applyEdit(accountId, { kind: 'unsubscribe', feedId });

    await device.resetQueue();

    expect(await device.listTitles()).toEqual(['A', 'B', 'C']);
  });

  test('spares a change made after the summary was shown', async () => {
    const { device } = await createQueuedChanges();
    const { changeIds } = summarizeQueue(await device.listQueue());
    await device.markByTitle('read', 'C');

    await discardChanges(device.db, changeIds, device.now);

    expect(await device.listQueue()).toMatchObject([{ content: { kind: 'read' }, subject: 'C' }]);
  });

  test('spares local-only edits', async () => {
    const { device, accountId } = await createSyncedDevice([], 'ttrss');
    const { id: feedId } = await device.findFeed('News');
    await device.applyEdit(accountId, { kind: 'renameFeed', feedId, title: 'Mine' });
    await device.applyEdit(accountId, { kind: 'unsubscribe', feedId });

    await device.resetQueue();

    expect(await listFeeds(device.db)).toMatchObject([{ title: 'Mine' }]);
  });

  test('is not undone by a late reply', async () => {
    const { device, backend } = await createQueuedChanges();
    backend.afterRequest = async () => {
      await device.resetQueue();
      backend.failureStatus = 500;
    };

    await device.sync('edit');

    expect(await device.listTitles()).toEqual(['A', 'B', 'C']);
    expect(await device.listQueue()).toEqual([]);
  });

  test('is followed by a full check, and by no send', async () => {
    const { device, backend } = await createQueuedChanges();
    await device.resetQueue();
    backend.requests.length = 0;

    await device.sync('edit');

    expect(backend.requests.map((request) => request.method)).toEqual(['pullPage', 'compareDigests']);
    expect(backend.listBodies<CompareRequest>('compareDigests')[0].isFullCheck).toBe(true);
  });
});

describe('unreadable queue rows', () => {
  test('are listed', async () => {
    const { device } = await createQueuedChanges();

    await device.db.updateTable('pendingChanges').set({ payload: '{', lastFailure: '{' }).execute();

    expect(summarizeQueue(await device.listQueue()).counts).toEqual({ read: 2, star: 1, unreadable: 1 });
  });

  test('do not hold up readable ones', async () => {
    const { device, feed } = await createQueuedChanges();
    await device.db.updateTable('pendingChanges').set({ kind: '?' }).where('kind', '=', 'read').execute();

    await device.sync();

    expect(feed.title).toBe('Mine');
  });

  test('can be reset', async () => {
    const { device } = await createQueuedChanges();
    await device.db.updateTable('pendingChanges').set({ kind: '?', payload: '{' }).execute();

    await device.resetQueue();

    expect(await device.listArticles()).toMatchObject(Array(3).fill({ isStarred: false, feedTitle: 'News' }));
  });
});

describe('Restore', () => {
  async function createReceipt() {
    const setup = await createQueuedChanges();
    const { device } = setup;
    const receipt = await device.resetQueue();
    return { ...setup, restoreChanges: () => restoreReceipt(device.db, receipt.id, device.now) };
  }

  test('queues the discarded changes again', async () => {
    const { device, restoreChanges } = await createReceipt();
    await device.sync();

    expect(await restoreChanges()).toBe(4);
    expect(summarizeQueue(await device.listQueue()).counts).toEqual({ read: 2, star: 1, renameFeed: 1 });
  });

  test('skips an article marked since', async () => {
    const { device, restoreChanges } = await createReceipt();
    await device.markByTitle('read', 'A');
    await device.markByTitle('unread', 'A');

    await restoreChanges();

    expect(await device.listTitles()).toEqual(['A', 'C']);
  });

  test('skips a feed renamed on the service since', async () => {
    const { device, feed, restoreChanges } = await createReceipt();
    feed.title = 'Theirs';
    await device.sync();

    await restoreChanges();

    expect(await listFeeds(device.db)).toMatchObject([{ title: 'Theirs' }]);
  });

  test('works once', async () => {
    const { restoreChanges } = await createReceipt();
    await restoreChanges();

    expect(await restoreChanges()).toBe(0);
  });

  test('is offered for 7 days', async () => {
    const { device } = await createReceipt();

    expect(await listReceipts(device.db, device.now + 7 * DAY_MS - 1)).toHaveLength(1);
    expect(await listReceipts(device.db, device.now + 7 * DAY_MS)).toEqual([]);
  });
});

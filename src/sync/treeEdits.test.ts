import type { OperationRequest } from '@riffle/contract';
import { describe, expect, test } from 'vitest';
import { listFeeds } from '@/db/feeds';
import { listFolders } from '@/db/folders';
import { saveToReadLater } from '@/db/treeEditor';
import { FailureError } from '@/domain/failures';
import { findSyncIssues } from '@/domain/queueSummary';
import type { RecordedRequest } from '../../test/backend/standInBackend';
import { createSyncedDevice } from '../../test/library/fixtures';

const FEED_URL = 'https://blog.example/feed';

function failOperation(kind: string, code: 'rejected' | 'timeout') {
  return ({ body }: RecordedRequest) => {
    if ((body as OperationRequest).operation?.kind === kind)
      throw new FailureError({ code, message: 'Failed.' });
  };
}

test('edits made offline replay in order, with the remote ids that earlier ones created', async () => {
  const { device, accountId, service } = await createSyncedDevice();
  const folderId = await device.createFolder(accountId, 'Tech');
  const feedId = await device.subscribe(accountId, FEED_URL, folderId);
  await device.applyEdit(accountId, { kind: 'renameFeed', feedId, title: 'Blog' });
  await device.applyEdit(accountId, { kind: 'renameFolder', folderId, name: 'Code' });

  await device.launch();
  await device.sync();

  expect(service.feeds[1]).toMatchObject({ title: 'Blog', folderIds: ['label/Code'] });
  expect(await device.findFeed('Blog')).toMatchObject({
    id: feedId,
    folderIds: [folderId],
    isLocalOnly: false,
  });
});

test('a pull does not revert a queued rename', async () => {
  const { device, backend, accountId, feed } = await createSyncedDevice();
  await device.applyEdit(accountId, {
    kind: 'renameFeed',
    feedId: (await device.findFeed('News')).id,
    title: 'Mine',
  });
  backend.beforeRequest = failOperation('renameFeed', 'timeout');
  feed.title = 'Theirs';

  await device.sync();

  expect(await listFeeds(device.db)).toMatchObject([{ title: 'Mine' }]);
});

test('a queued move keeps its destination when a pull no longer lists that empty folder', async () => {
  const { device, backend, accountId, service, feed } = await createSyncedDevice();
  service.addFolder('Tech');
  await device.sync();
  const folderIds = [(await device.findFolder('Tech')).id];
  await device.applyEdit(accountId, {
    kind: 'moveFeed',
    feedId: (await device.findFeed('News')).id,
    folderIds,
  });
  service.folders = [];
  backend.beforeRequest = failOperation('moveFeed', 'timeout');
  await device.sync();

  backend.beforeRequest = undefined;
  await device.sync();

  expect(feed.folderIds).toEqual(['label/Tech']);
});

test('a subscribe whose reply is lost gives one feed', async () => {
  const { device, backend, accountId } = await createSyncedDevice();
  const feedId = await device.subscribe(accountId, FEED_URL);
  backend.afterRequest = failOperation('subscribe', 'timeout');
  await device.sync();

  backend.afterRequest = undefined;
  await device.sync();

  expect(await listFeeds(device.db)).toMatchObject([{ id: feedId }, { title: 'News' }]);
});

test('a subscribe that the service stored under another URL gives one feed', async () => {
  const { device, backend, accountId, feed } = await createSyncedDevice(['A']);
  const feedId = await device.subscribe(accountId, FEED_URL);
  backend.sendOperation = async () => ({ feed, folders: [] });

  await device.sync();

  expect(await listFeeds(device.db)).toMatchObject([{ id: feedId, title: 'News' }]);
  expect(await device.listTitles()).toEqual(['A']);
});

describe('a rejected subscribe', () => {
  async function createRejectedSubscribe() {
    const setup = await createSyncedDevice(['A']);
    const { device, backend, accountId } = setup;
    backend.beforeRequest = failOperation('subscribe', 'rejected');
    const feedId = await device.subscribe(accountId, FEED_URL);
    await device.applyEdit(accountId, { kind: 'renameFeed', feedId, title: 'Blog' });
    await device.markByTitle('read', 'A');
    await device.sync();
    return { ...setup, feedId };
  }

  test('is set aside with the changes that depend on it', async () => {
    const { device } = await createRejectedSubscribe();

    expect(findSyncIssues(await device.listQueue())).toMatchObject([
      { entry: { content: { kind: 'subscribe' } }, waiting: [{ content: { kind: 'renameFeed' } }] },
    ]);
  });

  test('lets other changes through', async () => {
    const { articles } = await createRejectedSubscribe();

    expect(articles[0].isRead).toBe(true);
  });

  test('is resolved by unsubscribing', async () => {
    const { device, accountId, feedId } = await createRejectedSubscribe();

    await device.applyEdit(accountId, { kind: 'unsubscribe', feedId });
    await device.sync('edit');

    expect(await device.listQueue()).toEqual([]);
  });
});

test('an accepted rename replaces an earlier, rejected one', async () => {
  const { device, backend, accountId } = await createSyncedDevice();
  const { id: feedId } = await device.findFeed('News');
  backend.beforeRequest = failOperation('renameFeed', 'rejected');
  await device.applyEdit(accountId, { kind: 'renameFeed', feedId, title: 'First' });
  await device.sync();

  backend.beforeRequest = undefined;
  await device.applyEdit(accountId, { kind: 'renameFeed', feedId, title: 'Second' });
  await device.sync();

  expect(await listFeeds(device.db)).toMatchObject([{ title: 'Second' }]);
});

test('unsubscribing keeps starred articles, although the service deletes them', async () => {
  const { device, accountId } = await createSyncedDevice(['A', 'B']);
  await device.markByTitle('star', 'A');

  await device.applyEdit(accountId, { kind: 'unsubscribe', feedId: (await device.findFeed('News')).id });
  await device.sync();

  expect(await device.listTitles({ filter: 'starred' })).toEqual(['A']);
});

test('deleting a folder moves its feeds and subfolders to the root', async () => {
  const { device, accountId } = await createSyncedDevice([], 'newsblur');
  const folderId = await device.createFolder(accountId, 'Outer');
  await device.createFolder(accountId, 'Inner', folderId);
  await device.subscribe(accountId, FEED_URL, folderId);

  await device.applyEdit(accountId, { kind: 'deleteFolder', folderId });

  expect(await listFolders(device.db)).toMatchObject([{ name: 'Inner', parentId: null }]);
  expect(await listFeeds(device.db)).toMatchObject([{ folderIds: [] }, { folderIds: [] }]);
});

describe('an edit that the service cannot store', () => {
  test('is local only, queues nothing and survives a pull', async () => {
    const { device, accountId, feed } = await createSyncedDevice([], 'ttrss');
    await device.applyEdit(accountId, {
      kind: 'renameFeed',
      feedId: (await device.findFeed('News')).id,
      title: 'Mine',
    });
    expect(await device.listQueue()).toEqual([]);

    feed.title = 'Theirs';
    await device.sync();

    expect(await listFeeds(device.db)).toMatchObject([{ title: 'Mine', isLocalOnly: true }]);
  });

  test('ends when it is edited back', async () => {
    const { device, accountId } = await createSyncedDevice([], 'ttrss');
    const { id: feedId } = await device.findFeed('News');

    for (const title of ['Mine', 'News'])
      await device.applyEdit(accountId, { kind: 'renameFeed', feedId, title });

    expect((await device.findFeed('News')).isLocalOnly).toBe(false);
  });

  test('ends when the service gives a new feed the same title', async () => {
    const { device, accountId } = await createSyncedDevice([], 'ttrss');
    const feedId = await device.subscribe(accountId, FEED_URL);
    await device.applyEdit(accountId, { kind: 'renameFeed', feedId, title: 'blog.example' });

    await device.sync();

    expect((await device.findFeed('blog.example')).isLocalOnly).toBe(false);
  });

  test('keeps a new feed in a local-only folder', async () => {
    const { device, accountId } = await createSyncedDevice([], 'ttrss');
    const folderId = await device.createFolder(accountId, 'Tech');
    await device.subscribe(accountId, FEED_URL, folderId);

    await device.sync();

    expect(await device.findFeed('blog.example')).toMatchObject({ folderIds: [folderId], isLocalOnly: true });
  });

  test('keeps the nesting of flat folders', async () => {
    const { device, accountId } = await createSyncedDevice([], 'miniflux');
    const parentId = await device.createFolder(accountId, 'Outer');
    await device.createFolder(accountId, 'Inner', parentId);

    await device.sync();

    expect(await device.findFolder('Inner')).toMatchObject({ parentId, isLocalOnly: true });
  });
});

describe('validation', () => {
  test.each([
    ['', 'name_length'],
    ['x'.repeat(101), 'name_length'],
    ['TECH', 'name_taken'],
  ])('refuses the folder name "%s"', async (name, code) => {
    const { device, accountId } = await createSyncedDevice();
    await device.createFolder(accountId, 'Tech');

    await expect(device.createFolder(accountId, name)).rejects.toMatchObject({ code });
  });

  test('refuses to move a folder into its own subfolder', async () => {
    const { device, accountId } = await createSyncedDevice();
    const folderId = await device.createFolder(accountId, 'Outer');
    const parentId = await device.createFolder(accountId, 'Inner', folderId);

    await expect(
      device.applyEdit(accountId, { kind: 'moveFolder', folderId, parentId }),
    ).rejects.toMatchObject({ code: 'folder_cycle' });
  });

  test('refuses a second subscription to one feed', async () => {
    const { device, accountId } = await createSyncedDevice();

    await expect(device.subscribe(accountId, 'http://www.news.example/feed/')).rejects.toMatchObject({
      code: 'already_subscribed',
    });
  });
});

test('an article saved offline appears in the read-later list after the send', async () => {
  const { device, accountId } = await createSyncedDevice([], 'wallabag');
  await saveToReadLater(
    device.db,
    { accountId, url: 'https://site.example/essay', title: 'Essay' },
    device.now,
  );

  await device.sync('edit');

  expect(await device.listTitles({ source: { kind: 'account', id: accountId } })).toEqual(['Essay']);
});

import type { ServiceId } from '@riffle/contract';
import { describe, expect, test } from 'vitest';
import { setFeedsMustRead, setFoldersMustRead } from '@/db/mustRead';
import { createSyncedDevice } from '../../test/library/fixtures';

/** The feed "News" is in the folder "Vital". As with a change feed, only a full check compares ids. */
async function createFiledFeed(serviceId?: ServiceId) {
  const setup = await createSyncedDevice(['A'], serviceId);
  const { device, backend, service, feed } = setup;
  feed.folderIds = [service.addFolder('Vital').id];
  await device.sync();
  const compareDigests = backend.compareDigests.bind(backend);
  backend.compareDigests = async (request) =>
    request.isFullCheck ? compareDigests(request) : { unread: null, starred: null };

  async function syncEmptyTreeOnce() {
    const { feeds, folders } = service;
    Object.assign(service, { feeds: [], folders: [] });
    await device.sync();
    Object.assign(service, { feeds, folders });
  }
  return { ...setup, feedId: (await device.findFeed('News')).id, syncEmptyTreeOnce };
}

describe('a feed that the service omits once', () => {
  test('returns with its unread articles', async () => {
    const { device, syncEmptyTreeOnce } = await createFiledFeed();

    await syncEmptyTreeOnce();
    await device.sync();

    expect(await device.listTitles()).toEqual(['A']);
  });

  test.each(['feed', 'folder'])('returns to Must Read if the %s was flagged', async (flaggedKind) => {
    const { device, feedId, syncEmptyTreeOnce } = await createFiledFeed();
    if (flaggedKind === 'feed') await setFeedsMustRead(device.db, [feedId], true);
    else await setFoldersMustRead(device.db, [(await device.findFolder('Vital')).id], true);

    await syncEmptyTreeOnce();
    await device.sync();

    expect((await device.findFeed('News')).isMustRead).toBe(true);
  });

  test('returns with its local-only title', async () => {
    const { device, accountId, feedId, syncEmptyTreeOnce } = await createFiledFeed('ttrss');
    await device.applyEdit(accountId, { kind: 'renameFeed', feedId, title: 'Mine' });

    await syncEmptyTreeOnce();
    await device.sync();

    expect(await device.findFeed('Mine')).toMatchObject({ id: feedId });
  });
});

test('a new feed that reuses the id of a removed one inherits nothing from it', async () => {
  const { device, service, feed, feedId, syncEmptyTreeOnce } = await createFiledFeed();
  await device.markByTitle('star', 'A');
  await setFeedsMustRead(device.db, [feedId], true);
  await syncEmptyTreeOnce();
  service.articles.clear();

  Object.assign(feed, { title: 'Other', feedUrl: 'https://other.example/feed', folderIds: [] });
  await device.sync();

  expect((await device.findFeed('Other')).isMustRead).toBe(false);
  expect(await device.listArticles({ filter: 'starred' })).toMatchObject([{ feedTitle: 'News' }]);
});

test('a feed that is removed and added elsewhere between two syncs lists each article once', async () => {
  const { device, service, feed } = await createFiledFeed();

  service.applyOperation({ kind: 'unsubscribe', feedId: feed.id });
  service.addArticle(service.addFeed('News'), { title: 'A' });
  await device.sync();

  expect(await device.listTitles({ filter: 'all' })).toEqual(['A']);
});

describe('subscribing again while the unsubscribe is queued', () => {
  test('keeps the feed in Must Read', async () => {
    const { device, accountId, feed, feedId } = await createFiledFeed();
    await device.applyEdit(accountId, { kind: 'unsubscribe', feedId });
    await device.subscribe(accountId, feed.feedUrl);
    await setFeedsMustRead(device.db, [feedId], true);

    await device.sync();

    expect((await device.findFeed('news.example')).isMustRead).toBe(true);
  });

  test('replaces an earlier local-only move', async () => {
    const { device, accountId, feed, feedId } = await createFiledFeed('ttrss');
    const folderIds = [await device.createFolder(accountId, 'Tech')];
    await device.applyEdit(accountId, { kind: 'moveFeed', feedId, folderIds });
    await device.applyEdit(accountId, { kind: 'unsubscribe', feedId });

    await device.subscribe(accountId, feed.feedUrl);

    expect((await device.findFeed('News')).folderIds).toEqual([]);
  });
});

describe('subscribing again after the unsubscribe was sent', () => {
  async function resubscribeFeed(feedUrl: string) {
    const setup = await createFiledFeed();
    const { device, accountId, feedId } = setup;
    await setFeedsMustRead(device.db, [feedId], true);
    await device.applyEdit(accountId, { kind: 'unsubscribe', feedId });
    await device.sync();
    await device.subscribe(accountId, feedUrl);
    await device.sync();
    return setup;
  }

  test('starts outside Must Read', async () => {
    const { device } = await resubscribeFeed('https://news.example/feed');

    expect((await device.findFeed('news.example')).isMustRead).toBe(false);
  });

  test('sends the URL as given this time', async () => {
    const { service } = await resubscribeFeed('http://www.news.example/feed');

    expect(service.feeds).toMatchObject([{ feedUrl: 'http://www.news.example/feed' }]);
  });
});

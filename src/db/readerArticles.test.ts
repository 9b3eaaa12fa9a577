import { describe, expect, test } from 'vitest';
import { createSyncedDevice } from '../../test/library/fixtures';
import { findArticle, recordOpening } from './readerArticles';

async function createDeviceWithUrls(urls: string[]) {
  const { device, service, feed } = await createSyncedDevice();
  for (const url of urls) service.addArticle(feed, { url });
  await device.sync();
  return device;
}

describe('findArticle', () => {
  const URLS = [
    'https://tides.example/posts/10',
    'https://tides.example/posts/1',
    'https://tides.example/?p=2',
    'https://tides.example/changes#v1',
    'https://tides.example/changes#v2',
  ];

  test.each([
    ['https://tides.example/posts/1', 'https://tides.example/posts/1'],
    ['http://www.tides.example/posts/1/', 'https://tides.example/posts/1'],
    ['https://tides.example/?p=2', 'https://tides.example/?p=2'],
    ['https://tides.example/changes#v2', 'https://tides.example/changes#v2'],
    ['https://tides.example/?p=3', undefined],
    ['%', undefined],
  ])('resolves the URL %s to %s', async (url, expectedUrl) => {
    const { db } = await createDeviceWithUrls(URLS);

    expect((await findArticle(db, { id: 'link', url }))?.url).toBe(expectedUrl);
  });

  test("ignores another device's id, which names a different article here", async () => {
    const { db } = await createDeviceWithUrls(URLS);

    expect(await findArticle(db, { id: '1' })).not.toBeNull();
    expect(await findArticle(db, { id: '1', url: 'https://elsewhere.example/' })).toBeNull();
  });
});

describe('recordOpening', () => {
  test('counts every opening, and queues one read mark', async () => {
    const { device } = await createSyncedDevice(['A']);

    await recordOpening(device.db, 1, device.now);
    await recordOpening(device.db, 1, device.now);

    expect(await device.db.selectFrom('feeds').select('openCount').execute()).toEqual([{ openCount: 2 }]);
    expect(await device.listTitles()).toEqual([]);
    expect(await device.listQueue()).toHaveLength(1);
  });

  test('does not archive an article of a read-later account', async () => {
    const { device, accountId } = await createSyncedDevice(['A'], 'wallabag');

    await recordOpening(device.db, 1, device.now);

    expect(await device.listTitles({ source: { kind: 'account', id: accountId } })).toEqual(['A']);
  });
});

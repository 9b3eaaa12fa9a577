import { expect, test } from 'vitest';
import { DAY_MS } from '@/domain/time';
import { createSyncedDevice } from '../../test/library/fixtures';
import type { TestDevice } from '../../test/library/testDevice';

async function listFrequencyViews(device: TestDevice, feedId: number) {
  const views = [];
  for (const kind of ['lowFrequency', 'highFrequency'] as const) {
    if ((await device.openScope({ source: { kind } })).feedIds.includes(feedId)) views.push(kind);
  }
  return views;
}

test.each([
  [4, ['lowFrequency']],
  [5, []],
  [29, []],
  [30, ['highFrequency']],
])('a feed with %i posts in 30 days, read or not, is in %j', async (postCount, expectedViews) => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle(feed, { publishedAt: device.now - 30 * DAY_MS - 1 });
  service.addArticles(feed, postCount, { publishedAt: device.now - DAY_MS, isRead: true });
  await device.sync();

  expect(await listFrequencyViews(device, (await device.findFeed('News')).id)).toEqual(expectedViews);
});

test.each([
  [4, 4],
  [5, 60],
])('%i posts in a history of 2 days give a rate of %i', async (postCount, expectedRate) => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticles(feed, postCount, { publishedAt: device.now - 2 * DAY_MS });
  await device.sync();

  expect((await device.findFeed('News')).postsPer30Days).toBe(expectedRate);
});

test('a feed never fetched is in neither frequency view', async () => {
  const { device, accountId } = await createSyncedDevice();

  const feedId = await device.subscribe(accountId, 'https://blog.example/feed');

  expect(await listFrequencyViews(device, feedId)).toEqual([]);
});

import { expect, test } from 'vitest';
import { createSyncedDevice } from '../../test/library/fixtures';
import { countNewArticles, getUnreadCounts } from './articleCounts';
import { listArticles } from './articleLists';

test.each([
  ['below', ['D', 'E']],
  ['above', ['A', 'B']],
] as const)('the page %s a row holds its neighbours in list order', async (side, expectedTitles) => {
  const { device } = await createSyncedDevice([...'ZABCDEF']);
  const scope = await device.openScope();
  const position = (await device.listScope(scope))[3];

  const page = await listArticles(device.db, scope, { limit: 2, position, side });

  expect(page.map((article) => article.title)).toEqual(expectedTitles);
});

test('an article read after opening stays in the unread list', async () => {
  const { device } = await createSyncedDevice(['A', 'B', 'C']);
  await device.markByTitle('read', 'C');
  const scope = await device.openScope();

  await device.markByTitle('read', 'A');

  expect(await device.listScope(scope)).toMatchObject([{ title: 'A', isRead: true }, { title: 'B' }]);
});

test('arrivals are counted as new and stay out of the open list', async () => {
  const { device, service, feed } = await createSyncedDevice(['A']);
  const scope = await device.openScope();

  service.addArticles(feed, 50);
  await device.sync();

  expect(await countNewArticles(device.db, scope)).toBe(50);
  expect(await device.listScope(scope)).toHaveLength(1);
});

test('a feed in a folder and in its subfolder is listed and counted once', async () => {
  const { device, service, feed } = await createSyncedDevice(['A'], 'newsblur');
  const outer = service.addFolder('Outer');
  feed.folderIds = [outer.id, service.addFolder('Inner', outer.id).id];
  await device.sync();

  expect(
    await device.listTitles({ source: { kind: 'folder', id: (await device.findFolder('Outer')).id } }),
  ).toEqual(['A']);
  expect((await getUnreadCounts(device.db)).bySmartView.all).toBe(1);
});

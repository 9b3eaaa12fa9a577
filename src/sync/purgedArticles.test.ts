import { expect, test } from 'vitest';
import { createSyncedDevice } from '../../test/library/fixtures';

async function createDeviceWithReadArticle() {
  const context = await createSyncedDevice(['A']);
  await context.device.markByTitle('read', 'A');
  await context.device.sync();
  return context;
}

test('an unread mark on an article that the service has purged is kept', async () => {
  const { device, service } = await createDeviceWithReadArticle();
  service.articles.clear();

  await device.markByTitle('unread', 'A');
  await device.sync();
  await device.sync();

  expect(await device.listTitles()).toEqual(['A']);
});

test('an article marked unread here, then read elsewhere before the next pull, is read here', async () => {
  const { device, articles } = await createDeviceWithReadArticle();
  await device.markByTitle('unread', 'A');
  await device.sync('edit');

  articles[0].isRead = true;
  await device.sync();

  expect(await device.listTitles()).toEqual([]);
});

test('an article is not requested again once the service has listed its unread mark', async () => {
  const { device, backend, articles } = await createDeviceWithReadArticle();
  await device.markByTitle('unread', 'A');
  await device.sync();

  articles[0].isRead = true;
  await device.sync();

  expect(backend.listBodies('fetchArticles')).toEqual([]);
});

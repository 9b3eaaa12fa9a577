import { expect, test, vi } from 'vitest';
import { removeAccount } from '@/sync/accounts';
import { createDevice, createSyncedDevice } from '../../../test/library/fixtures';
import type { TestDevice } from '../../../test/library/testDevice';
import { createWidgetUpdater, type WidgetSnapshot } from './widgetSnapshot';

const IMAGE_URL = 'https://news.example/photo.jpg';

function createWidget({ db }: TestDevice) {
  const snapshots: WidgetSnapshot[] = [];
  const loadThumbnail = vi.fn(async (imageUrl: string) => `pixels of ${imageUrl}`);
  const host = {
    readSnapshot: async () => structuredClone(snapshots.at(-1)) ?? null,
    writeSnapshot: async (snapshot: WidgetSnapshot) => void snapshots.push(snapshot),
  };
  const runUpdater = createWidgetUpdater({ db, host, loadThumbnail });
  const updateWidget = () => runUpdater().then(() => snapshots.at(-1)!);
  return { snapshots, loadThumbnail, updateWidget };
}

async function createWidgetWithImage() {
  const synced = await createSyncedDevice();
  synced.service.addArticle(synced.feed, { title: 'Photo', imageUrl: IMAGE_URL });
  await synced.device.sync();
  return { ...synced, ...createWidget(synced.device) };
}

function listTitles({ articles }: WidgetSnapshot) {
  return articles.map((article) => article.title);
}

test('holds the five newest articles across accounts', async () => {
  const { device } = await createSyncedDevice(['A', 'B', 'C', 'D', 'E', 'F']);
  const { service } = await device.addAccount('miniflux');
  const feed = service.addFeed('Science');
  device.now += 1000;
  service.addArticle(feed, { title: 'Newest', publishedAt: device.now });
  service.addArticle(feed, { title: 'Oldest', publishedAt: device.now - 5000 });
  await device.sync();

  expect(listTitles(await createWidget(device).updateWidget())).toEqual(['Newest', 'A', 'B', 'C', 'D']);
});

test('links each article to the reader, with no null value', async () => {
  const { device } = await createSyncedDevice(['A']);
  const [article] = await device.listArticles();

  const { articles } = await createWidget(device).updateWidget();

  expect(articles).toEqual([
    { link: `riffle://article/${article!.id}`, title: 'A', feedTitle: 'News', imageUrl: '', thumbnail: '' },
  ]);
});

test('keeps read articles', async () => {
  const { device } = await createSyncedDevice(['A', 'B']);
  await device.markByTitle('read', 'A');

  expect(listTitles(await createWidget(device).updateWidget())).toEqual(['A', 'B']);
});

test('lists an article held by two accounts once', async () => {
  const { device, articles } = await createSyncedDevice(['A', 'B', 'C', 'D', 'E']);
  const { service } = await device.addAccount('miniflux');
  const feed = service.addFeed('News');
  for (const { title, url, publishedAt } of articles) service.addArticle(feed, { title, url, publishedAt });
  await device.sync();

  expect(listTitles(await createWidget(device).updateWidget())).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('gives an untitled article a title', async () => {
  const { device } = await createSyncedDevice(['']);

  expect(listTitles(await createWidget(device).updateWidget())).toEqual(['Untitled']);
});

test('drops the articles of an unsubscribed feed before the service confirms it', async () => {
  const { device, accountId } = await createSyncedDevice(['A']);
  const { updateWidget } = createWidget(device);
  await updateWidget();

  await device.applyEdit(accountId, { kind: 'unsubscribe', feedId: (await device.findFeed('News')).id });

  expect(await updateWidget()).toMatchObject({
    articles: [],
    emptyMessage: expect.stringMatching(/^No articles/),
  });
});

test('drops the articles of a removed account', async () => {
  const { device, accountId } = await createSyncedDevice(['A']);
  const { updateWidget } = createWidget(device);
  await updateWidget();

  await removeAccount(device.runtime, accountId);

  expect((await updateWidget()).articles).toEqual([]);
});

test('asks for an account on a fresh install', async () => {
  const { emptyMessage } = await createWidget(await createDevice()).updateWidget();

  expect(emptyMessage).toContain('add an account');
});

test('writes the text first, then the thumbnails', async () => {
  const { snapshots, updateWidget } = await createWidgetWithImage();

  await updateWidget();

  expect(snapshots.map(({ articles }) => articles[0]!.thumbnail)).toEqual(['', `pixels of ${IMAGE_URL}`]);
});

test('does not redraw an unchanged snapshot', async () => {
  const { snapshots, updateWidget } = await createWidgetWithImage();
  await updateWidget();
  const writeCount = snapshots.length;

  await updateWidget();

  expect(snapshots).toHaveLength(writeCount);
});

test('reuses a thumbnail when other articles arrive', async () => {
  const { device, service, feed, loadThumbnail, updateWidget } = await createWidgetWithImage();
  await updateWidget();
  service.addArticle(feed);
  await device.sync();

  const { articles } = await updateWidget();

  expect(articles.map((article) => article.thumbnail)).toEqual(['', `pixels of ${IMAGE_URL}`]);
  expect(loadThumbnail).toHaveBeenCalledOnce();
});

test('retries a failed thumbnail at the next update', async () => {
  const { loadThumbnail, updateWidget } = await createWidgetWithImage();
  loadThumbnail.mockRejectedValueOnce(new Error('Connection reset'));

  expect((await updateWidget()).articles).toMatchObject([{ title: 'Photo', thumbnail: '' }]);
  expect((await updateWidget()).articles).toMatchObject([{ thumbnail: `pixels of ${IMAGE_URL}` }]);
});

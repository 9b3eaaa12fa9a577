import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { createSyncedDevice } from '../../test/library/fixtures';
import { listBulkMarks, undoBulkMark } from './bulkMarks';
import { listMarkOptions } from './markSelections';
import { setFeedsMustRead } from './mustRead';

describe('mark all', () => {
  test('leaves later arrivals unread, also when it is sent hours later', async () => {
    const { device, service, feed } = await createSyncedDevice([...'ABCDEFGHIJKL']);
    const scope = await device.openScope();
    const arrivals = service.addArticles(feed, 3);
    await device.sync();

    await device.markScope(scope);
    device.now += 5 * HOUR_MS;
    await device.sync();

    expect(service.listIds((article) => !article.isRead)).toEqual(arrivals.map((article) => article.id));
  });

  test('leaves an article that another device made unread after the list was opened', async () => {
    const { device, articles } = await createSyncedDevice(['A', 'B']);
    articles[0].isRead = true;
    await device.sync();
    const scope = await device.openScope();
    articles[0].isRead = false;
    await device.sync();

    await device.markScope(scope);

    expect(await device.listTitles()).toEqual(['A']);
  });

  test('leaves a feed that joined the folder after the list was opened', async () => {
    const { device, service, feed } = await createSyncedDevice(['A']);
    const folder = service.addFolder('Tech');
    await device.sync();
    const scope = await device.openScope({
      source: { kind: 'folder', id: (await device.findFolder('Tech')).id },
    });
    feed.folderIds = [folder.id];
    await device.sync();

    await device.markScope(scope);

    expect(await device.listTitles()).toEqual(['A']);
  });

  test('in a search covers only its matches', async () => {
    const { device } = await createSyncedDevice(['Apples', 'Pears']);

    await device.markScope(await device.openScope({ query: 'apples' }));

    expect(await device.listTitles()).toEqual(['Pears']);
  });

  test('under the Starred filter covers only starred articles', async () => {
    const { device } = await createSyncedDevice(['A', 'B']);
    await device.markByTitle('star', 'A');

    await device.markScope(await device.openScope({ filter: 'starred' }));

    expect(await device.listTitles()).toEqual(['B']);
  });

  test('in All Articles archives nothing in a read-later account', async () => {
    const { device } = await createSyncedDevice(['Saved'], 'instapaper');

    expect(await device.markScope(await device.openScope())).toMatchObject({ articleCount: 0 });
  });
});

test('mark older than a day covers all 950 old articles of 1,000', async () => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticles(feed, 950, { publishedAt: device.now - 2 * DAY_MS });
  service.addArticles(feed, 50);
  await device.sync();

  await device.markScope(await device.openScope(), { kind: 'olderThan', age: '1d', now: device.now });

  expect(await device.listArticles()).toHaveLength(50);
});

test.each([
  ['12h', 12],
  ['1d', 24],
  ['3d', 72],
  ['1w', 168],
  ['1m', 720],
] as const)('older than %s is strictly older than %i hours', async (age, hours) => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle(feed, { title: 'At the cut-off', publishedAt: device.now - hours * HOUR_MS });
  service.addArticle(feed, { title: 'Older', publishedAt: device.now - hours * HOUR_MS - 1 });
  await device.sync();

  await device.markScope(await device.openScope(), { kind: 'olderThan', age, now: device.now });

  expect(await device.listTitles()).toEqual(['At the cut-off']);
});

test.each([
  ['oldest', 'below', [0, 4]],
  ['oldest', 'above', [3, 10]],
  ['newest', 'below', [0, 4]],
  ['newest', 'above', [3, 10]],
] as const)(
  'with ten equal timestamps, %s first, mark %s the 4th goes by position',
  async (order, kind, [start, end]) => {
    const { device, service, feed } = await createSyncedDevice();
    service.addArticles(feed, 10);
    await device.sync();
    const scope = await device.openScope({ order });
    const rows = await device.listScope(scope);

    await device.markScope(scope, { kind, position: rows[3] });

    expect(await device.listArticles({ order })).toEqual(rows.slice(start, end));
  },
);

describe('undo', () => {
  test('of 18,000 restores exactly the articles that changed, after a sync and a relaunch', async () => {
    const { device, service, feed } = await createSyncedDevice();
    const alreadyRead = service.addArticles(feed, 5, { isRead: true });
    service.addArticles(feed, 18_000);
    await device.sync();
    await device.markScope(await device.openScope({ filter: 'all' }));
    await device.sync();
    await device.launch();

    await undoBulkMark(device.db, (await listBulkMarks(device.db))[0], device.now);
    await device.sync();

    expect(service.listIds((article) => article.isRead)).toEqual(alreadyRead.map((article) => article.id));
  });

  test('skips an article that was marked again since', async () => {
    const { device } = await createSyncedDevice(['A', 'B']);
    const bulkMark = await device.markScope(await device.openScope());
    await device.markByTitle('unread', 'A');
    await device.markByTitle('read', 'A');

    await undoBulkMark(device.db, bulkMark, device.now);

    expect(await device.listTitles()).toEqual(['B']);
  });
});

describe('with Must Read articles in the scope', () => {
  async function createMixedScope() {
    const { device, service } = await createSyncedDevice(['A', 'B']);
    service.addArticle(service.addFeed('Vital'), { title: 'M', publishedAt: device.now - 2 * DAY_MS });
    await device.sync();
    await setFeedsMustRead(device.db, [(await device.findFeed('Vital')).id], true);
    return { device, scope: await device.openScope() };
  }

  test('each option counts them', async () => {
    const { device, scope } = await createMixedScope();

    const options = await listMarkOptions(device.db, scope, device.now);

    expect(options.map((option) => option.articleCount)).toEqual([3, 1, 1, 0, 0, 0]);
    expect(options.map((option) => option.mustReadCount)).toEqual([1, 1, 1, 0, 0, 0]);
  });

  test('they can be kept unread', async () => {
    const { device, scope } = await createMixedScope();

    expect(await device.markScope(scope, { kind: 'all' }, true)).toMatchObject({
      articleCount: 2,
      mustReadCount: 1,
    });
    expect(await device.listTitles()).toEqual(['M']);
  });

  test('they alone can be undone', async () => {
    const { device, scope } = await createMixedScope();
    const { revision } = await device.markScope(scope);

    await undoBulkMark(device.db, { revision, isMustReadOnly: true }, device.now);

    expect(await device.listTitles()).toEqual(['M']);
  });
});

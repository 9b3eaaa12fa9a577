import type { PullRequest, SetDifference } from '@riffle/contract';
import { expect, test, vi } from 'vitest';
import { setFeedsMustRead } from '@/db/mustRead';
import { countUnindexedArticles } from '@/db/searchIndex';
import { DAY_MS } from '@/domain/time';
import type { StandInBackend } from '../../test/backend/standInBackend';
import { createDevice, createSyncedDevice } from '../../test/library/fixtures';

const EMPTY_PAGE = {
  tree: null,
  articles: [],
  states: [],
  deletedIds: [],
  needsFullCheck: false,
  cursor: '99',
  hasMore: false,
};

function stubEmptyUnreadList(backend: StandInBackend, overrides: Partial<SetDifference>) {
  const unread = { buckets: [{ index: 0, ids: [] }], isComplete: true, truncatedFeedIds: [], ...overrides };
  vi.spyOn(backend, 'compareDigests').mockResolvedValue({ unread, starred: null });
}

async function createInterruptedFirstSync(articleCount: number) {
  const device = await createDevice();
  const { backend } = device;
  const { service } = await device.addAccount();
  const feed = service.addFeed('News');
  service.addArticles(feed, articleCount);
  backend.afterRequest = () => {
    if (backend.listBodies('pullPage').length * backend.pageSize === articleCount / 2)
      backend.failureStatus = 500;
  };
  await device.sync();
  backend.failureStatus = null;
  backend.afterRequest = undefined;
  backend.requests.length = 0;
  return { device, backend, feed };
}

test('an article read while an older unread list is in flight stays read', async () => {
  const { device, backend, articles } = await createSyncedDevice(['A', 'B']);
  articles[1].isRead = true;
  backend.afterRequest = ({ method }) => method === 'compareDigests' && device.markByTitle('read', 'A');

  await device.sync();

  expect(await device.listTitles()).toEqual([]);
});

test('absence from a truncated list changes nothing and sends nothing', async () => {
  const { device, backend } = await createSyncedDevice(['A']);
  stubEmptyUnreadList(backend, { isComplete: false });

  await device.sync();

  expect(await device.listTitles()).toEqual(['A']);
  expect(backend.listBodies('sendMarks')).toEqual([]);
});

test('absence from the truncated list of one feed changes nothing', async () => {
  const { device, backend, feed } = await createSyncedDevice(['A']);
  stubEmptyUnreadList(backend, { truncatedFeedIds: [feed.id] });

  await device.sync();

  expect(await device.listTitles()).toEqual(['A']);
});

test('month-old articles read in another client become read here', async () => {
  const { device, service, feed } = await createSyncedDevice();
  const articles = service.addArticles(feed, 3000, { publishedAt: device.now - 35 * DAY_MS });
  await device.sync();

  for (const article of articles.slice(1)) article.isRead = true;
  await device.sync();

  expect(await device.listTitles()).toEqual([articles[0].title]);
});

test('an article sent as read, then marked unread elsewhere, is unread here', async () => {
  const { device, articles } = await createSyncedDevice(['A']);
  await device.markByTitle('read', 'A');
  await device.sync('edit');

  articles[0].isRead = false;
  await device.sync();

  expect(await device.listTitles()).toEqual(['A']);
});

test('a star set elsewhere arrives here', async () => {
  const { device, articles } = await createSyncedDevice(['A', 'B']);

  articles[1].isStarred = true;
  await device.sync();

  expect(await device.listTitles({ filter: 'starred' })).toEqual(['B']);
});

test('the digests computed in SQL equal those that the backend computes', async () => {
  const { device, backend, service, feed } = await createSyncedDevice();
  service.addArticles(feed, 1000, { isStarred: true });
  const compareDigests = vi.spyOn(backend, 'compareDigests');

  await device.sync();

  expect(await compareDigests.mock.results[0].value).toMatchObject({
    unread: { buckets: [] },
    starred: { buckets: [] },
  });
});

test('an interrupted first sync of 12,000 keeps what arrived and resumes there', async () => {
  const { device, backend } = await createInterruptedFirstSync(12_000);
  expect(await device.listArticles()).toHaveLength(6000);

  await device.sync();

  expect(await device.listArticles()).toHaveLength(12_000);
  expect(backend.listBodies('pullPage')).toHaveLength(6000 / backend.pageSize);
});

test('a mark made during a long pull is sent before its last page', async () => {
  const { device, backend, service, feed } = await createSyncedDevice(['A']);
  service.addArticles(feed, 3);
  backend.pageSize = 1;
  backend.afterRequest = () => device.markByTitle('read', 'A');

  await device.sync();

  const methods = backend.requests.map((request) => request.method);
  expect(methods.slice(-4)).toEqual(['sendMarks', 'pullPage', 'pullPage', 'compareDigests']);
});

test('a first sync asks for Must Read feeds first', async () => {
  const { device, backend, feed } = await createInterruptedFirstSync(1000);
  await setFeedsMustRead(device.db, [(await device.findFeed('News')).id], true);

  await device.sync();

  expect(backend.listBodies<PullRequest>('pullPage')[0].priorityFeedIds).toEqual([feed.id]);
});

test('a change feed updates state without content', async () => {
  const { device, backend, articles } = await createSyncedDevice(['A']);
  vi.spyOn(backend, 'compareDigests').mockResolvedValue({ unread: null, starred: null });
  vi.spyOn(backend, 'pullPage').mockResolvedValue({
    ...EMPTY_PAGE,
    states: [{ id: articles[0].id, isRead: true, isStarred: true }],
  });

  await device.sync();

  expect(await device.listArticles({ filter: 'all' })).toMatchObject([{ isRead: true, isStarred: true }]);
});

test('an article that the service deletes is deleted here', async () => {
  const { device, backend, service, articles } = await createSyncedDevice(['A', 'B']);
  service.articles.delete(articles[0].id);
  vi.spyOn(backend, 'pullPage').mockResolvedValue({ ...EMPTY_PAGE, deletedIds: [articles[0].id] });

  await device.sync();

  expect(await device.listTitles({ filter: 'all' })).toEqual(['B']);
});

test('a starred article whose feed is not in the tree is listed under Starred only', async () => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle({ ...feed, id: 'feed/gone' }, { title: 'Orphan', isStarred: true });

  await device.sync();

  expect(await device.listTitles({ filter: 'starred' })).toEqual(['Orphan']);
  expect(await device.listTitles({ filter: 'all' })).toEqual([]);
});

test('a link that is not http or https is not stored', async () => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle(feed, { url: 'javascript:alert(1)' });

  await device.sync();

  expect(await device.listArticles()).toMatchObject([{ url: null }]);
});

test("an automatic sync keeps to the service's pull interval", async () => {
  const { device, backend } = await createSyncedDevice([], 'inoreader');
  backend.requests.length = 0;

  await device.sync('automatic');

  expect(backend.requests).toEqual([]);
});

test("reconnecting keeps to the service's pull interval, and ends the offline status", async () => {
  const { device, backend, accountId } = await createSyncedDevice([], 'inoreader');
  backend.requests.length = 0;

  for (const isOnline of [false, true]) {
    device.isOnline = isOnline;
    await device.sync('automatic');
  }

  expect(backend.requests).toEqual([]);
  expect(await device.getAccount(accountId)).toMatchObject({ status: 'ok', lastFailure: null });
});

test('a starred article that a feed service deletes is kept here', async () => {
  const { device, backend, service, articles } = await createSyncedDevice(['A']);
  service.articles.clear();
  vi.spyOn(backend, 'pullPage').mockResolvedValue({ ...EMPTY_PAGE, deletedIds: [articles[0].id] });

  await device.markByTitle('star', 'A');
  await device.sync();

  expect(await device.listTitles({ filter: 'starred' })).toEqual(['A']);
});

test('a star removed elsewhere from an article that has outlived its feed is removed here', async () => {
  const { device, service, feed } = await createSyncedDevice();
  const article = service.addArticle({ ...feed, id: 'feed/gone' }, { isStarred: true });
  await device.sync();

  article.isStarred = false;
  await device.sync();

  expect(await device.listTitles({ filter: 'starred' })).toEqual([]);
});

test('a read-later item that leaves the unread list is archived or deleted, as on the service', async () => {
  const { device, accountId, service, articles } = await createSyncedDevice(['A', 'B'], 'wallabag');

  articles[0].isRead = true;
  service.articles.delete(articles[1].id);
  await device.sync();

  expect(
    await device.listArticles({ source: { kind: 'account', id: accountId }, filter: 'all' }),
  ).toMatchObject([{ title: 'A', isRead: true }]);
});

test('indexing waits while a pull is running', async () => {
  const { device, backend, service, feed } = await createSyncedDevice();
  service.addArticles(feed, 2);
  let unindexedCountAtLastRequest = 0;
  backend.afterRequest = async () => {
    await device.runtime.engine.maintainLibrary();
    unindexedCountAtLastRequest = await countUnindexedArticles(device.db);
  };

  await device.sync();

  expect([unindexedCountAtLastRequest, await countUnindexedArticles(device.db)]).toEqual([2, 0]);
});

import type { RequestListener } from 'node:http';
import { describe, expect, test } from 'vitest';
import { getFeed } from '@/db/feeds';
import { setFeedsMustRead } from '@/db/mustRead';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { startHttpServer } from '../../../test/backend/httpServer';
import { createDevice } from '../../../test/library/fixtures';
import { addLocalAccount, removeAccount } from '../accounts';

function buildItem(title: string, elements = `<guid>${title}</guid>`) {
  return `<item><title>${title}</title>${elements}</item>`;
}

function buildFeed(...items: string[]) {
  return `<rss version="2.0"><channel><title>Blog</title>${items.join('')}</channel></rss>`;
}

function serveBody(body: string | Buffer, status = 200, headers = {}): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

async function createLocalFeeds(handler: RequestListener, feedCount = 1) {
  const site = await startHttpServer(handler);
  const device = await createDevice();
  const { id: accountId } = await addLocalAccount(device.runtime);
  const feedIds = [];
  for (let index = 0; index < feedCount; index += 1)
    feedIds.push(await device.subscribe(accountId, `${site.url}/${index}`));
  await device.sync('edit');
  return { device, site, accountId, feedIds, readFeed: async () => (await getFeed(device.db, feedIds[0]))! };
}

test('subscribing fetches the feed, keeping the order of its items', async () => {
  const { device } = await createLocalFeeds(serveBody(buildFeed(buildItem('A'), buildItem('B'))));

  expect(await device.listArticles()).toMatchObject([{ title: 'A', feedTitle: 'Blog' }, { title: 'B' }]);
});

test('a Local account queues nothing', async () => {
  const { device } = await createLocalFeeds(serveBody(buildFeed(buildItem('A'))));

  await device.markByTitle('read', 'A');

  expect(await device.listQueue()).toEqual([]);
});

test('guids that move from http to https keep their articles and state', async () => {
  const { device, site } = await createLocalFeeds(
    serveBody(buildFeed(buildItem('A', '<guid>http://blog.example/a</guid>'))),
  );
  await device.markByTitle('read', 'A');

  site.handleRequest = serveBody(buildFeed(buildItem('A', '<guid>https://blog.example/a</guid>')));
  await device.sync();

  expect(await device.listArticles({ filter: 'all' })).toMatchObject([{ isRead: true }]);
});

test('an edited item is updated, also in the search index, and stays read', async () => {
  const { device, site } = await createLocalFeeds(serveBody(buildFeed(buildItem('Draft', '<guid>1</guid>'))));
  await device.markByTitle('read', 'Draft');

  site.handleRequest = serveBody(buildFeed(buildItem('Final', '<guid>1</guid>')));
  await device.sync();

  expect(await device.listArticles({ filter: 'all', query: 'final' })).toMatchObject([
    { title: 'Final', isRead: true },
  ]);
  expect(await device.listArticles({ filter: 'all', query: 'draft' })).toEqual([]);
});

test('a correction that keeps the length of a long item is stored', async () => {
  const serveItem = (ending: string) =>
    serveBody(
      buildFeed(buildItem('A', `<guid>1</guid><description>${'Text. '.repeat(200)}${ending}</description>`)),
    );
  const { device, site } = await createLocalFeeds(serveItem('north'));

  site.handleRequest = serveItem('south');
  await device.sync();

  expect(await device.listTitles({ query: 'south' })).toEqual(['A']);
});

test('an item dated next year keeps the time when it was first seen', async () => {
  const item = buildItem('A', '<guid>1</guid><pubDate>Sat, 01 Jan 2028 00:00:00 GMT</pubDate>');
  const { device, site } = await createLocalFeeds(serveBody(buildFeed(item)));
  const firstSeenAt = device.now;

  device.now += DAY_MS;
  site.handleRequest = serveBody(buildFeed(item, buildItem('B')));
  await device.sync();

  expect(await device.listArticles()).toMatchObject([
    { title: 'B' },
    { title: 'A', publishedAt: firstSeenAt },
  ]);
});

test('a feed in GBK gives the right text on subscribing and on refresh', async () => {
  const serveGbk = (title: string) =>
    serveBody(Buffer.from(`<?xml version="1.0" encoding="GBK"?>${buildFeed(buildItem(title))}`, 'latin1'));
  const { device, site } = await createLocalFeeds(serveGbk('\xd6\xd0'));

  site.handleRequest = serveGbk('\xce\xc4');
  await device.sync();

  expect(await device.listTitles()).toEqual(['文', '中']);
});

describe('retention', () => {
  const items = ['Read', 'Starred', 'Unread'].map((title) => buildItem(title));

  async function createAgedLibrary(ageDays: number) {
    const setup = await createLocalFeeds(serveBody(buildFeed(...items)));
    await setup.device.markByTitle('read', 'Read', 'Starred');
    await setup.device.markByTitle('star', 'Starred');
    await setup.device.sync();
    setup.device.now += ageDays * DAY_MS;
    await setup.device.sync();
    return setup;
  }

  test.each([
    [90, ['Read', 'Starred', 'Unread']],
    [91, ['Starred', 'Unread']],
  ])('after %i days keeps %j', async (ageDays, expectedTitles) => {
    const { device } = await createAgedLibrary(ageDays);

    expect(await device.listTitles({ filter: 'all' })).toEqual(expectedTitles);
  });

  test('does not let a pruned article return', async () => {
    const { device, site } = await createAgedLibrary(91);

    site.handleRequest = serveBody(buildFeed(buildItem('New'), ...items));
    await device.sync();

    expect(await device.listTitles()).toEqual(['New', 'Unread']);
  });

  test.each([
    [0, ['Starred', 'Unread']],
    [1, ['Starred']],
  ])('%i days after an old article is read keeps %j', async (dayCount, expectedTitles) => {
    const { device } = await createAgedLibrary(91);
    await device.markByTitle('read', 'Unread');
    await device.sync();

    device.now += dayCount * DAY_MS;
    await device.sync();

    expect(await device.listTitles({ filter: 'all' })).toEqual(expectedTitles);
  });

  test('keeps old articles while their bulk mark can be undone', async () => {
    const { device } = await createAgedLibrary(91);

    await device.markScope(await device.openScope());
    await device.sync();

    expect(await device.listTitles({ filter: 'all' })).toContain('Unread');
  });
});

test('a refresh sends the validators of the last response', async () => {
  const headers = { ETag: '"v1"', 'Last-Modified': 'Fri, 08 Jan 2027 10:00:00 GMT' };
  const { device, site } = await createLocalFeeds(serveBody(buildFeed(), 200, headers));

  await device.sync();

  expect(site.requests[1].headers).toMatchObject({
    'if-none-match': headers.ETag,
    'if-modified-since': headers['Last-Modified'],
  });
});

test('reconnecting refreshes at once', async () => {
  const { device, site } = await createLocalFeeds(serveBody(buildFeed()));

  for (const isOnline of [false, true]) {
    device.isOnline = isOnline;
    await device.sync('automatic');
  }

  expect(site.requests).toHaveLength(2);
});

test('a failing feed records the cause, and keeps its articles and last success', async () => {
  const { device, site, readFeed } = await createLocalFeeds(serveBody(buildFeed(buildItem('A'))));
  const lastSuccessAt = device.now;

  device.now += DAY_MS;
  site.handleRequest = serveBody('', 404);
  await device.sync();

  expect(await readFeed()).toMatchObject({ lastSuccessAt, lastFailure: { upstreamStatus: 404 } });
  expect(await device.listTitles()).toEqual(['A']);
});

test.each([
  ['a permanent redirect to the same feed', 301, buildFeed(buildItem('B'), buildItem('A')), '/target'],
  ['a temporary redirect to the same feed', 302, buildFeed(buildItem('A')), '/0'],
  ['a permanent redirect to another feed', 301, buildFeed(buildItem('Z')), '/0'],
  ['a permanent redirect to a login page', 301, '<html><body>Sign in to Wi-Fi</body></html>', '/0'],
])('after %s, the feed has the right address', async (_name, status, body, expectedPath) => {
  const { device, site, readFeed } = await createLocalFeeds(serveBody(buildFeed(buildItem('A'))));

  site.handleRequest = (request, response) =>
    response.writeHead(request.url === '/target' ? 200 : status, { Location: '/target' }).end(body);
  await device.sync();

  expect((await readFeed()).feedUrl).toBe(site.url + expectedPath);
});

describe('30 feeds on a host that throttles', () => {
  async function createThrottledFeeds() {
    return createLocalFeeds(serveBody('', 429, { 'Retry-After': '600' }), 30);
  }

  test('stop after the few requests that were in flight', async () => {
    const { site } = await createThrottledFeeds();

    expect(site.requests).toHaveLength(4);
  });

  test.each([
    [9, 0],
    [10, 30],
  ])('after %i minutes get %i requests', async (minutes, expectedRequestCount) => {
    const { device, site } = await createThrottledFeeds();
    site.handleRequest = serveBody(buildFeed());
    site.requests.length = 0;

    device.now += minutes * MINUTE_MS;
    await device.sync();

    expect(site.requests).toHaveLength(expectedRequestCount);
  });

  test('are fetched Must Read first', async () => {
    const { device, site, feedIds } = await createThrottledFeeds();
    await setFeedsMustRead(device.db, [feedIds[29]], true);

    device.now += DAY_MS;
    await device.sync();

    expect(site.requests.map((request) => request.url)).toContain('/29');
  });
});

test('subscribing again after unsubscribing brings the articles back', async () => {
  const { device, site, accountId, feedIds } = await createLocalFeeds(serveBody(buildFeed(buildItem('A'))));
  await device.applyEdit(accountId, { kind: 'unsubscribe', feedId: feedIds[0] });
  expect(await device.listTitles()).toEqual([]);

  await device.subscribe(accountId, `${site.url}/0`);
  await device.sync('edit');

  expect(await device.listTitles()).toEqual(['A']);
});

test('subscribing again during a refresh brings the articles back', async () => {
  const serveFeed = serveBody(buildFeed(buildItem('A')));
  const { device, site, accountId, feedIds } = await createLocalFeeds(serveFeed);
  site.handleRequest = async (request, response) => {
    site.handleRequest = serveFeed;
    await device.applyEdit(accountId, { kind: 'unsubscribe', feedId: feedIds[0] });
    await device.subscribe(accountId, `${site.url}/0`);
    serveFeed(request, response);
  };

  await device.sync();
  await device.sync('edit');

  expect(await device.listTitles()).toEqual(['A']);
});

test('removing the account during a refresh stops its requests', async () => {
  const { device, site, accountId } = await createLocalFeeds(serveBody(buildFeed()), 30);
  site.requests.length = 0;
  site.handleRequest = async (_request, response) => {
    await removeAccount(device.runtime, accountId);
    response.end(buildFeed());
  };

  await device.sync();

  expect(site.requests).toHaveLength(4);
});

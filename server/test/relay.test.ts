import { MAX_NEXT_FEEDS } from '@riffle/contract';
import { describe, expect, test } from 'vitest';
import { buildPage, FEED_XML, serveRedirect, serveResponse } from './support/documents.ts';
import { shareTestServer, startServerForTest } from './support/testServer.ts';

const LAST_MODIFIED = 'Fri, 01 Jan 2027 00:00:00 GMT';
const shared = shareTestServer();

async function relayFeed(url: string, fields = {}) {
  const reply = await shared.device.post('/relay', { url, etag: null, lastModified: null, ...fields });
  return { ...reply, metadata: JSON.parse(decodeURIComponent(reply.headers.get('riffle-relay') ?? 'null')) };
}

test('a feed arrives as its original bytes, under an inert content type', async () => {
  const bytes = Buffer.from(FEED_XML.replace('River', 'Rivière'), 'latin1');
  const site = await serveResponse(bytes, { 'content-type': 'text/html; charset=iso-8859-1' });
  const reply = await relayFeed(site.url);
  expect(reply.body).toEqual(bytes);
  expect(reply.headers.get('content-type')).toBe('application/octet-stream');
});

test("the metadata holds the feed server's headers", async () => {
  const site = await serveResponse(FEED_XML, {
    'content-type': 'text/xml',
    etag: '"v1"',
    'last-modified': LAST_MODIFIED,
  });
  expect((await relayFeed(site.url)).metadata).toEqual({
    unchangedCount: 0,
    status: 200,
    finalUrl: `${site.url}/`,
    isPermanentRedirect: false,
    contentType: 'text/xml',
    etag: '"v1"',
    lastModified: LAST_MODIFIED,
    retryAfter: null,
  });
});

test('validators make the request conditional', async () => {
  const site = await serveResponse('', {}, 304);
  const reply = await relayFeed(site.url, { etag: '"v1"', lastModified: LAST_MODIFIED });
  expect(site.requests[0]!.headers).toMatchObject({
    'if-none-match': '"v1"',
    'if-modified-since': LAST_MODIFIED,
  });
  expect(reply).toMatchObject({ status: 200, metadata: { status: 304 } });
});

test('the device token is not forwarded', async () => {
  const site = await serveResponse(FEED_XML);
  await relayFeed(site.url);
  expect(JSON.stringify(site.requests[0]!.headers)).not.toContain(shared.device.token);
});

test.each([401, 404, 429, 503])('status %i is reported without its body', async (status) => {
  const site = await serveResponse('error page', { 'retry-after': '120' }, status);
  const reply = await relayFeed(site.url);
  expect(reply).toMatchObject({ status: 200, metadata: { status, retryAfter: '120' } });
  expect(reply.body).toHaveLength(0);
});

test.each([
  ['a page', buildPage()],
  ['other JSON', '{"private":true}'],
  ['an empty body', ''],
])('%s is not relayed', async (_name, body) => {
  const site = await serveResponse(body, { 'content-type': 'application/rss+xml' });
  expect(await relayFeed(site.url)).toMatchObject({ status: 422, body: { code: 'not_a_feed' } });
});

test.each([
  [301, 308, true],
  [301, 302, false],
  [307, 301, false],
])(
  'after a %i and a %i, isPermanentRedirect is %s',
  async (firstStatus, secondStatus, isPermanentRedirect) => {
    const target = await serveResponse(FEED_XML);
    const second = await serveRedirect(target.url, secondStatus);
    const first = await serveRedirect(second.url, firstStatus);
    expect((await relayFeed(first.url)).metadata).toMatchObject({
      finalUrl: `${target.url}/`,
      isPermanentRedirect,
    });
  },
);

test('an ETag too long to send back is dropped', async () => {
  const site = await serveResponse(FEED_XML, { etag: 'x'.repeat(2000) });
  expect((await relayFeed(site.url)).metadata.etag).toBeNull();
});

describe('with nextFeeds', () => {
  test('the response is that of the first changed feed', async () => {
    const unchanged = await serveResponse('', {}, 304);
    const changed = await serveResponse(FEED_XML);
    const reply = await relayFeed(unchanged.url, {
      nextFeeds: [{ url: unchanged.url }, { url: changed.url }],
    });
    expect(reply.metadata).toMatchObject({ unchangedCount: 2, status: 200 });
    expect(reply.body.toString()).toBe(FEED_XML);
  });

  test.each([200, 429])('no feed is requested after status %i', async (status) => {
    const site = await serveResponse(FEED_XML, {}, status);
    await relayFeed(site.url, { nextFeeds: [{ url: site.url }] });
    expect(site.requests).toHaveLength(1);
  });

  test("a later feed's failure is not reported as an earlier feed's", async () => {
    const unchanged = await serveResponse('', {}, 304);
    const page = await serveResponse(buildPage());
    const reply = await relayFeed(unchanged.url, { nextFeeds: [{ url: page.url }] });
    expect(reply.metadata).toMatchObject({ unchangedCount: 0, status: 304 });
  });

  test('each feed counts against the rate limit', async () => {
    const { device } = await startServerForTest({ rateLimits: { relay: 2 } });
    const site = await serveResponse('', {}, 304);
    await device.post('/relay', { url: site.url, nextFeeds: Array(5).fill({ url: site.url }) });
    expect(site.requests).toHaveLength(2);
  });

  test('too many feeds are refused', async () => {
    const site = await serveResponse('', {}, 304);
    const nextFeeds = Array(MAX_NEXT_FEEDS + 1).fill({ url: site.url });
    expect((await relayFeed(site.url, { nextFeeds })).status).toBe(400);
  });
});

import { expect, test } from 'vitest';
import { buildPage, FEED_XML, serveResponse } from './support/documents.ts';
import { shareTestServer, startServerForTest } from './support/testServer.ts';

const shared = shareTestServer();
const discoverFeeds = (url: string) => shared.device.get('/discover', { url });

test("a page's feed link is followed", async () => {
  const feedServer = await serveResponse(FEED_XML);
  const site = await serveResponse(
    `<link rel="alternate" type="application/rss+xml" href="${feedServer.url}/rss">`,
  );
  const feed = { feedUrl: `${feedServer.url}/rss`, title: 'River Notes', siteUrl: 'https://example.com/' };
  expect((await discoverFeeds(site.url)).body).toEqual({ ...feed, feeds: [feed] });
});

test('a feed address works with spaces around it and no scheme', async () => {
  const site = await serveResponse(FEED_XML);
  expect((await discoverFeeds(` ${site.host}/rss `)).body.feedUrl).toBe(`${site.url}/rss`);
});

test('a page without a feed is reported without its address', async () => {
  const site = await serveResponse(buildPage());
  expect((await discoverFeeds(site.url)).body).toEqual({
    code: 'no_feed_found',
    message: expect.not.stringContaining(site.host),
  });
});

test("a site's error status is reported", async () => {
  const site = await serveResponse('', {}, 404);
  expect((await discoverFeeds(site.url)).body).toMatchObject({ code: 'upstream_error', upstreamStatus: 404 });
});

test.each(['', 'two words', 'mailto:reader@example.com'])('"%s" is an invalid request', async (url) => {
  expect((await discoverFeeds(url)).body.code).toBe('invalid_request');
});

test('a feed that is nested too deeply is refused', async () => {
  const site = await serveResponse(`<rss><channel>${'<group>'.repeat(2000)}`);
  expect((await discoverFeeds(site.url)).body.code).toBe('response_too_large');
});

test('a document is parsed in a worker, which ends at the deadline', async () => {
  const { device } = await startServerForTest({ parseTimeoutMs: 1 });
  const site = await serveResponse(FEED_XML);
  expect((await device.get('/discover', { url: site.url })).body.code).toBe('timeout');
});

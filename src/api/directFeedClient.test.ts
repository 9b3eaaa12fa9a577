import { MAX_FEED_BYTES } from '@riffle/feeds/limits';
import { expect, test } from 'vitest';
import { startHttpServer } from '../../test/backend/httpServer';
import { createDirectFeedClient } from './directFeedClient';

function fetchFeed(url: string, timeoutMs?: number) {
  return createDirectFeedClient(fetch, timeoutMs).fetchFeed({ url, etag: null, lastModified: null });
}

test('a response past the size limit is refused', async () => {
  const site = await startHttpServer((_request, response) => response.end(Buffer.alloc(MAX_FEED_BYTES + 1)));

  await expect(fetchFeed(site.url)).rejects.toMatchObject({ failure: { code: 'response_too_large' } });
});

test('a response that never ends times out', async () => {
  const site = await startHttpServer((_request, response) => response.write('<rss>'));

  await expect(fetchFeed(site.url, 100)).rejects.toMatchObject({ failure: { code: 'timeout' } });
});

test('a body read that ignores the abort signal times out', async () => {
  const response = { status: 200, headers: new Headers(), body: new ReadableStream() };
  const client = createDirectFeedClient(async () => response, 10);

  const result = client.fetchFeed({ url: 'https://news.example/feed', etag: null, lastModified: null });

  await expect(result).rejects.toMatchObject({ failure: { code: 'timeout' } });
});

test("a private feed's credentials are sent as Basic authentication", async () => {
  const site = await startHttpServer((_request, response) => response.end());

  await fetchFeed(site.url.replace('//', '//reader:p%40ss@'));

  expect(site.requests[0].headers.authorization).toBe(`Basic ${btoa('reader:p@ss')}`);
});

test("discovery follows a page's link to its feed", async () => {
  const page = '<html><head><link rel="alternate" type="application/rss+xml" href="/posts"></head></html>';
  const feed = '<rss><channel><title>Blog</title></channel></rss>';
  const site = await startHttpServer((request, response) =>
    response.end(request.url === '/posts' ? feed : page),
  );

  expect(await createDirectFeedClient(fetch).findFeeds(site.url)).toMatchObject([
    { title: 'Blog', feedUrl: `${site.url}/posts` },
  ]);
});

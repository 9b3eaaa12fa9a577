import { expect, it, vi } from 'vitest';
import { createRss } from '../test/documents.ts';
import { discoverFeeds } from './discovery.ts';

const SITE = 'https://site.example';
const FEED = createRss();

function createFetcher(documents: Record<string, string>) {
  return vi.fn(async (url: string) => {
    const body = documents[url.replace(SITE, '')];
    if (body === undefined) throw new Error(`404 for ${url}`);
    return { url, contentType: null, bytes: Buffer.from(body) };
  });
}

function createLink(href: string, type = 'application/rss+xml') {
  return `<link rel="alternate" type="${type}" href="${href}">`;
}

async function discoverUrls(typed: string, documents: Record<string, string>) {
  const feeds = await discoverFeeds(typed, createFetcher(documents));
  return feeds.map(({ feedUrl }) => feedUrl.replace(SITE, ''));
}

it('returns a typed feed with its title', async () => {
  expect(await discoverFeeds(' feed://site.example/a ', createFetcher({ '/a': FEED }))).toEqual([
    { feedUrl: `${SITE}/a`, title: 'Site', siteUrl: null },
  ]);
});

it('returns each working feed that the page declares', async () => {
  const page = ['/a', '/gone', '/a', 'b'].map((href) => createLink(href)).join('');
  expect(await discoverUrls(SITE, { '/': page, '/a': FEED, '/b': FEED })).toEqual(['/a', '/b']);
});

it('does not fetch a JSON API that the page declares', async () => {
  const page = createLink('/wp-json/pages/1', 'application/json') + createLink('/a');
  const fetchDocument = createFetcher({ '/': page, '/a': FEED });
  await discoverFeeds(SITE, fetchDocument);
  expect(fetchDocument.mock.calls.flat()).toEqual([`${SITE}/`, `${SITE}/a`]);
});

it('follows an anchor to a feed', async () => {
  expect(await discoverUrls(SITE, { '/': '<a href="/all.rss">RSS</a>', '/all.rss': FEED })).toEqual([
    '/all.rss',
  ]);
});

it.each(['/', '/blog/'])('finds the feed of an article on the home page %s', async (homePath) => {
  const documents = { '/blog/2024/post': '<p>Post</p>', [homePath]: createLink('/a'), '/a': FEED };
  expect(await discoverUrls(`${SITE}/blog/2024/post`, documents)).toEqual(['/a']);
});

it('tries well-known paths, skipping one that answers with a page', async () => {
  expect(
    await discoverUrls(SITE, { '/': '<p>Home</p>', '/feed': '<p>Not found</p>', '/atom.xml': FEED }),
  ).toEqual(['/atom.xml']);
});

it.each([
  ['youtube.com/channel/UC1/videos', 'https://www.youtube.com/feeds/videos.xml?channel_id=UC1'],
  ['www.youtube.com/playlist?list=PL1', 'https://www.youtube.com/feeds/videos.xml?playlist_id=PL1'],
  ['old.reddit.com/r/rss/', 'https://www.reddit.com/r/rss/.rss'],
  ['github.com/owner/project', 'https://github.com/owner/project/releases.atom'],
])('knows the feed of %s even when its page cannot be fetched', async (typed, feedUrl) => {
  expect(await discoverUrls(typed, { [feedUrl]: FEED })).toEqual([feedUrl]);
});

it('tries http for a bare domain', async () => {
  expect(await discoverUrls('site.example', { 'http://site.example/': FEED })).toEqual([
    'http://site.example/',
  ]);
});

it('never downgrades an address typed with https', async () => {
  await expect(discoverUrls(SITE, { 'http://site.example/': FEED })).rejects.toThrow('404');
});

it('propagates the error of the first fetch', async () => {
  await expect(discoverUrls('site.example', {})).rejects.toThrow(`404 for ${SITE}/`);
});

it('throws no_feed_found for a site without a feed', async () => {
  await expect(discoverUrls(SITE, { '/': '<p>Home</p>' })).rejects.toMatchObject({ code: 'no_feed_found' });
});

it('bounds the number of fetches', async () => {
  const page = Array.from({ length: 500 }, (_value, index) => createLink(`missing-${index}`)).join('');
  const fetchDocument = createFetcher({ '/a/b/c': page, '/a/': page, '/': page });
  await discoverFeeds(`${SITE}/a/b/c`, fetchDocument).catch(() => null);
  expect(fetchDocument).toHaveBeenCalledTimes(25);
});

import { expect, test } from 'vitest';
import { HANDOFF_ORIGIN, resolveInboundLink } from './inboundLinks';

function resolveLink(url: string, { isInitial = false, sharedText = '' } = {}) {
  return resolveInboundLink({ url, isInitial, takeSharedText: () => sharedText });
}

function readSubscribeUrl(path: string | null) {
  const { pathname, searchParams } = new URL(path!, 'https://app.example');
  expect(pathname).toBe('/subscribe');
  return searchParams.get('url');
}

const FEED_URL = 'https://site.example/feed?key=a%2Fb+c&format=rss';

test.each([
  [`riffle://subscribe?url=${encodeURIComponent(FEED_URL)}`, FEED_URL],
  [`riffle:///subscribe/?url=${encodeURIComponent(FEED_URL)}&source=page`, FEED_URL],
  [`riffle://subscribe?url=${FEED_URL}`, FEED_URL],
  [`feed:${FEED_URL}`, `feed:${FEED_URL}`],
  ['feed://site.example/rss', 'feed://site.example/rss'],
])('%s opens Add Feed with the URL intact', (link, expectedUrl) => {
  expect(readSubscribeUrl(resolveLink(link))).toBe(expectedUrl);
});

test.each([
  ['https://site.example/post', 'https://site.example/post'],
  ['A good post\nhttps://site.example/post.', 'https://site.example/post'],
  ['See this (https://site.example/post)', 'https://site.example/post'],
  ['https://site.example/wiki/Feed_(web)', 'https://site.example/wiki/Feed_(web)'],
  [' site.example ', 'site.example'],
])('shared text %j opens Add Feed with its URL', (sharedText, expectedUrl) => {
  expect(readSubscribeUrl(resolveLink('riffle://expo-sharing', { sharedText }))).toBe(expectedUrl);
});

test('a launch with an already consumed share opens Sources', () => {
  expect(resolveLink('riffle://expo-sharing', { isInitial: true })).toBe('/');
});

test('a Handoff link becomes a path with its query intact', () => {
  const path = `/article/7?url=${encodeURIComponent(FEED_URL)}`;

  expect(resolveLink(HANDOFF_ORIGIN + path)).toBe(path);
});

test('an OAuth response leaves the sign-in form on screen', () => {
  expect(resolveLink('riffle://oauth?code=secret&state=1')).toBeNull();
});

test('an OAuth response after a cold start drops its code', () => {
  expect(resolveLink('riffle://oauth?code=secret', { isInitial: true })).toBe('/oauth');
});

test.each([
  ['riffle://debug/reset-pending', '/debug/reset-pending'],
  ['riffle://article?url=a%26b', '/article?url=a%26b'],
  ['riffle:///', '/'],
  ['https://app.example/article?url=a', 'https://app.example/article?url=a'],
])('%s resolves to %s', (link, expectedPath) => {
  expect(resolveLink(link)).toBe(expectedPath);
});

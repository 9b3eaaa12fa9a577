import type { RemoteArticle } from '@riffle/contract';
import { expect, test } from 'vitest';
import { HOUR_MS } from '@/domain/time';
import { createSyncedDevice } from '../../test/library/fixtures';
import type { TestDevice } from '../../test/library/testDevice';
import { listHotLinks } from './hotLinks';

function linkTo(...urls: string[]): Partial<RemoteArticle> {
  return { contentHtml: urls.map((url) => `<a href="https://${url}">link</a>`).join(' ') };
}

async function listDomains(device: TestDevice, blockedDomains: string[] = []) {
  await device.sync();
  return (await listHotLinks(device.db, blockedDomains, device.now)).map((link) => link.domain);
}

test('domains rank by distinct feeds, not by links', async () => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticles(feed, 5, linkTo('many.com/a'));
  service.addArticle(feed, linkTo('wide.com/a', 'www.wide.com/b'));
  service.addArticle(service.addFeed('Other'), linkTo('www.wide.com/b'));
  await device.sync();

  expect(await listHotLinks(device.db, [], device.now)).toEqual([
    { domain: 'wide.com', feedCount: 2, linkCount: 3, topUrl: 'https://www.wide.com/b' },
    { domain: 'many.com', feedCount: 1, linkCount: 5, topUrl: 'https://many.com/a' },
  ]);
});

test('the window is 48 hours, inclusive', async () => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle(feed, { ...linkTo('inside.com'), publishedAt: device.now });
  service.addArticle(feed, { ...linkTo('outside.com'), publishedAt: device.now - 1 });
  await device.sync();

  device.now += 48 * HOUR_MS;

  expect(await listDomains(device)).toEqual(['inside.com']);
});

test('read articles do not count', async () => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle(feed, { ...linkTo('site.com'), isRead: true });

  expect(await listDomains(device)).toEqual([]);
});

test("the article's own site does not count", async () => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle(feed, linkTo('news.example/about', 'shop.news.example', 'other.com'));

  expect(await listDomains(device)).toEqual(['other.com']);
});

test('blocking a domain blocks its subdomains, and no other domain with that ending', async () => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle(feed, linkTo('x.com', 'mobile.x.com', 'netflix.com'));

  expect(await listDomains(device, ['x.com'])).toEqual(['netflix.com']);
});

test('blocking a subdomain leaves its parent', async () => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle(feed, linkTo('news.ycombinator.com/item', 'ycombinator.com/apply'));
  await device.sync();

  expect(await listHotLinks(device.db, ['news.ycombinator.com'], device.now)).toMatchObject([
    { linkCount: 1, topUrl: 'https://ycombinator.com/apply' },
  ]);
});

test('separate blogs on a shared host stay separate', async () => {
  const { device, service } = await createSyncedDevice();
  const feed = service.addFeed('Blog', { siteUrl: 'https://one.blogspot.com/' });
  service.addArticle(feed, linkTo('one.blogspot.com/a', 'two.blogspot.com/a'));

  expect(await listDomains(device)).toEqual(['two.blogspot.com']);
});

test('a feed held in two accounts counts once', async () => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle(feed, linkTo('site.com'));
  const other = await device.addAccount('feedbin');
  other.service.addArticle(other.service.addFeed('News'), linkTo('site.com'));
  await device.sync();

  expect(await listHotLinks(device.db, [], device.now)).toMatchObject([{ feedCount: 1, linkCount: 1 }]);
});

test("a domain's list holds the articles that link to it", async () => {
  const { device, service, feed } = await createSyncedDevice(['Unrelated']);
  service.addArticle(feed, { ...linkTo('site.com/a', 'site.com/b'), title: 'Linking' });
  await device.sync();

  expect(await device.listTitles({ source: { kind: 'hotDomain', domain: 'site.com' } })).toEqual(['Linking']);
});

import { afterAll, expect, test } from 'vitest';
import { listFeeds } from '@/db/feeds';
import { startSampleSites } from '../../../dev/sites';
import { createDevice } from '../../../test/library/fixtures';
import { addLocalAccount } from '../accounts';

const sites = await startSampleSites();
const sample = sites.feeds.find((feed) => feed.site.slug === 'slow-oven')!;
afterAll(() => sites.close());

async function subscribeAndSync(...urls: string[]) {
  const device = await createDevice();
  const account = await addLocalAccount(device);
  for (const url of urls) await device.subscribe(account.id, url);
  await device.sync('edit');
  return listFeeds(device.db);
}

test("an unchecked site URL becomes the site's feed at the first fetch", async () => {
  expect(await subscribeAndSync(sample.siteUrl)).toMatchObject([
    { title: sample.title, feedUrl: sample.feedUrl, lastFailure: null },
  ]);
});

test('an unchecked site URL adds no second copy of a subscribed feed', async () => {
  expect(await subscribeAndSync(sample.feedUrl, sample.siteUrl)).toHaveLength(1);
});

test('an unchecked URL of a site without a feed records that cause', async () => {
  expect(await subscribeAndSync(`${sites.url}/no-feed/`)).toMatchObject([
    { lastFailure: { code: 'no_feed_found' } },
  ]);
});

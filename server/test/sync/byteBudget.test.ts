import { SERVICE_IDS, type ServiceId } from '@riffle/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createDeviceClient } from '../../../dev/server/deviceClient.ts';
import { startCountingProxy } from './support/countingProxy.ts';
import { setUpStandIns } from './support/standIns.ts';

const FEED_COUNT = 250;
/**
 * The cost grows with the digest, which is the same for every service, and with the length of the ids in the
 * differing buckets. The Old Reader has the longest such ids. Feedly's are longer still, so its change feed
 * must keep the buckets from differing.
 */
const FULL_SIZE_SERVICE_IDS: ServiceId[] = ['theoldreader', 'feedly'];
const context = setUpStandIns();

describe.each(SERVICE_IDS)('%s', (service) => {
  const unreadCount = FULL_SIZE_SERVICE_IDS.includes(service) ? 50_000 : FEED_COUNT;
  let account: Awaited<ReturnType<typeof context.createSyncedAccount>>;

  beforeAll(async () => {
    const feeds = Array.from({ length: FEED_COUNT }, (_, index) => ({
      title: `Feed ${index}`,
      articles: unreadCount / FEED_COUNT,
    }));
    account = await context.createSyncedAccount(service, {
      feeds,
      generateContent: () => ({ contentHtml: '' }),
    });
    expect(account.client.articles.size).toBe(unreadCount);
  }, 600_000);

  afterAll(() => account.client.articles.clear());

  async function measureSync() {
    const { url, traffic } = await startCountingProxy(context.server.url);
    account.client.device = createDeviceClient(url, account.client.device.token);
    expect(await account.client.sync()).toMatchObject([{ articles: [] }]);
    return traffic;
  }

  it(`uses 2 requests and under 5 KB when nothing changed among ${unreadCount} unread`, async ({
    annotate,
  }) => {
    const { paths, byteCount } = await measureSync();
    await annotate(`${byteCount} bytes`);
    expect(paths).toEqual(['/sync/pull', '/sync/compare']);
    expect(byteCount).toBeLessThan(5000);
  });

  it('uses under 20 KB when ten articles were read elsewhere', async ({ annotate }) => {
    const readIds = account.user.listUnreadIds().filter((_, index) => index % (unreadCount / 10) === 0);
    account.user.setRead(readIds, true);
    const { byteCount } = await measureSync();
    await annotate(`${byteCount} bytes`);
    expect(account.client.listUnreadIds()).toHaveLength(unreadCount - 10);
    expect(byteCount).toBeLessThan(20_000);
  });
});

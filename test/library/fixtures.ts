import type { ServiceId } from '@riffle/contract';
import { onTestFinished } from 'vitest';
import type { BackendApi } from '@/api/backendApi';
import { openMemoryDriver } from './memoryDriver';
import { TestDevice } from './testDevice';

export async function createDevice(api?: BackendApi) {
  const driver = await openMemoryDriver();
  onTestFinished(() => driver.close());
  return new TestDevice(driver, api).launch();
}

/** A device with one synced account, whose feed "News" holds unread articles with these titles, newest first. */
export async function createSyncedDevice(titles: string[] = [], serviceId: ServiceId = 'freshrss') {
  const device = await createDevice();
  const { accountId, service } = await device.addAccount(serviceId);
  const feed = service.addFeed('News');
  const articles = titles.map((title, index) =>
    service.addArticle(feed, { title, publishedAt: device.now - index }),
  );
  await device.sync();
  return { device, backend: device.backend, accountId, service, feed, articles };
}

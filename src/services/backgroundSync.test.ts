import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { HOUR_MS } from '@/domain/time';
import { createSyncedDevice } from '../../test/library/fixtures';
import type { TestDevice } from '../../test/library/testDevice';
import { runBackgroundSync } from './backgroundSync';

function runTask(device: TestDevice, steps: Partial<Parameters<typeof runBackgroundSync>[0]>) {
  device.now += HOUR_MS;
  return runBackgroundSync({
    engine: device.runtime.engine,
    refreshNetworkState: async () => {},
    updateWidget: async () => {},
    cacheThumbnails: async () => {},
    ...steps,
  });
}

test('sends the queue of an app that was suspended while offline', async () => {
  const { device, service, articles } = await createSyncedDevice(['A', 'B']);
  device.isOnline = false;
  await device.markByTitle('read', 'A');

  await runTask(device, { refreshNetworkState: async () => void (device.isOnline = true) });

  expect(service.listIds((article) => article.isRead)).toEqual([articles[0]!.id]);
});

test.each(['updateWidget', 'cacheThumbnails'])('awaits %s, which runs after the pull', async (stepName) => {
  const { device, service, feed } = await createSyncedDevice();
  service.addArticle(feed, { title: 'New' });
  let titles: string[] = [];

  await runTask(device, {
    async [stepName]() {
      const currentTitles = await device.listTitles();
      await device.runtime.engine.maintainLibrary();
      titles = await setImmediate(currentTitles);
    },
  });

  expect(titles).toEqual(['New']);
});

test('reports a widget failure after the images are cached', async () => {
  const { device } = await createSyncedDevice();
  let isCached = false;

  const task = runTask(device, {
    updateWidget: () => Promise.reject(new Error('No app group')),
    cacheThumbnails: async () => void (isCached = await setImmediate(true)),
  });

  await expect(task).rejects.toThrow('No app group');
  expect(isCached).toBe(true);
});

import { beforeAll, expect, test } from 'vitest';
import { registerDevice, type DeviceClient } from '../../dev/server/deviceClient.ts';
import { startDevBackend, type DevBackend } from '../../dev/server/index.ts';
import { FEED_XML, serveResponse } from './support/documents.ts';

const LAN_ADDRESS = '192.0.2.1';
let backend: DevBackend;
let device: DeviceClient;
beforeAll(async () => {
  // A trusted proxy lets a test choose the caller's address.
  backend = await startDevBackend({ trustedProxies: ['127.0.0.1'] });
  device = await registerDevice(backend.url);
  return backend.close;
});

async function discoverFrom(callerAddress: string, url: string) {
  const headers = { authorization: `Bearer ${device.token}`, 'x-forwarded-for': callerAddress };
  return (await fetch(`${backend.url}/discover?${new URLSearchParams({ url })}`, { headers })).status;
}

test('a caller on the LAN reaches the sample sites', async () => {
  expect(await discoverFrom(LAN_ADDRESS, backend.sites.feeds[0]!.feedUrl)).toBe(200);
});

test('only a caller on this computer reaches the rest of loopback', async () => {
  const site = await serveResponse(FEED_XML);
  expect(await discoverFrom('127.0.0.1', site.url)).toBe(200);
  expect(await discoverFrom(LAN_ADDRESS, site.url)).toBe(403);
});

test("a sample article's image becomes a thumbnail", async () => {
  const { imageUrl } = backend.sites.feeds[0]!.articles.find((article) => article.imageUrl)!;
  const { ids } = (await device.post('/media', { urls: [imageUrl] })).body;
  expect((await device.get(`/media/${ids[0]}`)).status).toBe(200);
});

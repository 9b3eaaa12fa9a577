import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage, serveResponse } from './support/documents.ts';
import { shareTestServer, startServerForTest } from './support/testServer.ts';

const shared = shareTestServer();

async function registerImages(urls: string[]): Promise<string[]> {
  return (await shared.device.post('/media', { urls })).body.ids;
}

async function loadThumbnail(url: string, device = shared.device) {
  const [id] = await registerImages([url]);
  return device.get(`/media/${id}`);
}

async function convertImage(source: Buffer | string) {
  return loadThumbnail((await serveResponse(source)).url + `/${crypto.randomUUID()}`);
}

test('a URL always gets the same id', async () => {
  const [first, second, third] = await registerImages([
    'https://example.com/a',
    'https://example.com/b',
    'https://example.com/a',
  ]);
  expect(third).toBe(first);
  expect(second).not.toBe(first);
});

test('an unusable URL does not fail its batch', async () => {
  expect(await registerImages(['', 'x'.repeat(5000), 'https://example.com/a'])).toHaveLength(3);
});

test('an altered id is not found', async () => {
  const site = await serveResponse('');
  const [id] = await registerImages([site.url]);
  for (const alteredId of ['a', `AAAA${id}`, `${id}.`]) {
    expect((await shared.device.get(`/media/${alteredId}`)).body.code).toBe('not_found');
  }
});

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'] as const)('a %s is shrunk to a WebP', async (format) => {
  const { body } = await convertImage(await createImage(1280, 100).toFormat(format).toBuffer());
  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: 640, height: 50 });
});

test('EXIF orientation is applied, and the metadata dropped', async () => {
  const { body } = await convertImage(
    await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  const { width, height, exif } = await sharp(body).metadata();
  expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
});

test('a thumbnail is cacheable and loads from any origin', async () => {
  const { headers } = await convertImage(await createImage(10, 10).png().toBuffer());
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': expect.stringContaining('immutable'),
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test.each([
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
  ['a page', async () => '<html></html>'],
  ['an empty body', async () => ''],
  ['an image over the pixel limit', () => createImage(8000, 5001).jpeg().toBuffer()],
])('%s is refused', async (_name, createSource) => {
  expect((await convertImage(await createSource())).body.code).toBe('unexpected_response');
});

test('an image is downloaded once for concurrent requests and other instances', async () => {
  const site = await serveResponse(await createImage(10, 10).png().toBuffer());
  const other = await startServerForTest({ databaseUrl: shared.server.databaseUrl });
  await Promise.all([loadThumbnail(site.url), loadThumbnail(site.url)]);
  expect((await loadThumbnail(site.url, other.device)).status).toBe(200);
  expect(site.requests).toHaveLength(1);
});

test('the least recently used thumbnail is evicted, and fetched again on demand', async () => {
  const image = await createImage(10, 10).png().toBuffer();
  const { server, device } = await startServerForTest({
    mediaCacheBytes: 2 * (await convertImage(image)).body.length,
  });
  const site = await serveResponse(image);
  const loadPaths = async (...paths: string[]) => {
    for (const path of paths) await loadThumbnail(site.url + path, device);
  };

  await loadPaths('/a', '/b');
  await server.query("UPDATE thumbnails SET used_at = used_at - interval '1 day'");
  await loadPaths('/a', '/c', '/a', '/b');

  expect(site.requests.map(({ url }) => url)).toEqual(['/a', '/b', '/c', '/b']);
});

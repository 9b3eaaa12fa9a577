import { expect, test, vi } from 'vitest';
import { ThumbnailRegistry } from './thumbnailRegistry';

function createRegistry() {
  const registerImages = vi.fn(async (imageUrls: string[]) => imageUrls.map((url) => `media/${url}`));
  return { registerImages, registry: new ThumbnailRegistry(registerImages) };
}

test('simultaneous requests share calls of at most 200 URLs', async () => {
  const { registry, registerImages } = createRegistry();
  const imageUrls = Array.from({ length: 450 }, (_, index) => `image-${index}`);

  const thumbnailUrls = await Promise.all(imageUrls.map((url) => registry.requestUrl(url)));

  expect(registerImages.mock.calls.map(([batch]) => batch.length)).toEqual([200, 200, 50]);
  expect(thumbnailUrls).toEqual(imageUrls.map((url) => `media/${url}`));
});

test('a failed request is not remembered', async () => {
  const { registry, registerImages } = createRegistry();
  registerImages.mockRejectedValueOnce(new Error('Backend unreachable'));

  expect(await registry.requestUrl('image')).toBeUndefined();
  expect(await registry.requestUrl('image')).toBe('media/image');
});

import { Image } from 'expo-image';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { ContentApi } from '@/api/backendApi';
import { createPersistedStore } from '@/stores/createPersistedStore';
import { getApiUrl } from '../apiUrl';
import { ThumbnailRegistry } from './thumbnailRegistry';

type ThumbnailApi = Pick<ContentApi, 'registerThumbnails'>;

const MAX_PREFETCHED_COUNT = 400;
const PREFETCH_CONCURRENCY = 2;

/** Maps an image URL to the URI that its bytes are cached under, which cannot be asked for while offline. */
const usePrefetchStore = createPersistedStore<{ uris: Record<string, string> }>(
  { name: 'prefetchedThumbnails', version: 1 },
  () => ({ uris: {} }),
);

let current: { api: ThumbnailApi; apiUrl: string; registry: ThumbnailRegistry } | undefined;

function getRegistry(api: ThumbnailApi): ThumbnailRegistry | null {
  const apiUrl = getApiUrl();
  if (apiUrl === null) return null;
  if (current?.api !== api || current.apiUrl !== apiUrl) {
    current = { api, apiUrl, registry: new ThumbnailRegistry((urls) => api.registerThumbnails(urls)) };
  }
  return current.registry;
}

/** A phone loads the original image when the backend has no thumbnail. A browser loads only from the backend. */
export function getFallbackUri(imageUrl: string): string | null {
  return Platform.OS === 'web' ? null : imageUrl;
}

/** Returns the URI to load for `imageUrl` if it is known without a request. */
export function findThumbnailUri(api: ThumbnailApi, imageUrl: string): string | undefined {
  return usePrefetchStore.getState().uris[imageUrl] ?? getRegistry(api)?.findUrl(imageUrl);
}

/** Returns the URI to load for `imageUrl`, or `null` if there is none now. */
export async function resolveThumbnailUri(api: ThumbnailApi, imageUrl: string): Promise<string | null> {
  await usePrefetchStore.hydration;
  return (
    findThumbnailUri(api, imageUrl) ??
    (await getRegistry(api)?.requestUrl(imageUrl)) ??
    getFallbackUri(imageUrl)
  );
}

/** Downloads preview images for offline use. An image that fails is tried again by the next call. */
export async function cacheThumbnails(api: ThumbnailApi, imageUrls: readonly string[]): Promise<void> {
  await usePrefetchStore.hydration;
  const limitConcurrency = pLimit(PREFETCH_CONCURRENCY);
  const missingUrls = [...new Set(imageUrls)]
    .slice(0, MAX_PREFETCHED_COUNT)
    .filter((imageUrl) => !(imageUrl in usePrefetchStore.getState().uris));
  const newEntries: [string, string][] = [];
  await Promise.all(
    missingUrls.map(async (imageUrl) => {
      const uri = await resolveThumbnailUri(api, imageUrl);
      if (uri && (await limitConcurrency(() => Image.prefetch(uri, 'disk'))))
        newEntries.push([imageUrl, uri]);
    }),
  );
  if (newEntries.length === 0) return;
  usePrefetchStore.setState(({ uris }) => ({
    uris: Object.fromEntries([...Object.entries(uris), ...newEntries].slice(-MAX_PREFETCHED_COUNT)),
  }));
}

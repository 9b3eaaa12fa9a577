import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { ApiError } from '../http/apiError.ts';
import { ContentFetcher } from '../outbound/contentFetcher.ts';
import { encodeThumbnail } from './encodeThumbnail.ts';
import { MediaIds } from './mediaIds.ts';
import { ThumbnailStore } from './thumbnailStore.ts';

const FETCH_TIMEOUT_MS = 10_000;
const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
/** Bounds the memory that downloaded originals occupy. */
const MAX_CONCURRENT_IMAGES = 16;
const MAX_PENDING_IMAGES = 1000;

@Injectable()
export class MediaService {
  private readonly pendingById = new Map<string, Promise<Buffer>>();
  private readonly limitImages = pLimit(MAX_CONCURRENT_IMAGES);

  constructor(
    private readonly ids: MediaIds,
    private readonly store: ThumbnailStore,
    private readonly fetcher: ContentFetcher,
  ) {}

  /** Concurrent calls for one `id` share one download. */
  async getThumbnail(id: string, callerAddress: string): Promise<Buffer> {
    const pending =
      this.pendingById.get(id) ??
      this.loadThumbnail(id, callerAddress).finally(() => this.pendingById.delete(id));
    this.pendingById.set(id, pending);
    return pending;
  }

  private async loadThumbnail(id: string, callerAddress: string): Promise<Buffer> {
    const url = this.ids.decodeUrl(id);
    if (!url) throw new ApiError('not_found', 'No image is registered under this id.');
    const stored = await this.store.readImage(id);
    if (stored) return stored;

    if (this.limitImages.pendingCount >= MAX_PENDING_IMAGES) {
      throw new ApiError('rate_limited', 'Too many images are waiting to be fetched.', {
        retryAfterSeconds: 10,
      });
    }
    const thumbnail = await this.limitImages(async () => {
      const { bytes } = await this.fetcher.fetchDocument({
        url,
        callerAddress,
        headers: { accept: 'image/webp, image/jpeg, image/png, */*;q=0.5' },
        timeoutMs: FETCH_TIMEOUT_MS,
        maxBytes: MAX_IMAGE_BYTES,
      });
      return encodeThumbnail(bytes);
    });
    await this.store.writeImage(id, thumbnail);
    return thumbnail;
  }
}

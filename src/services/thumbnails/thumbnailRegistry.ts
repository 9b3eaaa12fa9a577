/** The most that `POST /media` accepts. */
const MAX_BATCH_SIZE = 200;
/** Collects the rows of a few frames into one request, and keeps that request behind their first paint. */
const BATCH_DELAY_MS = 40;

interface Batch {
  imageUrls: Set<string>;
  completion: Promise<void>;
}

/** Asks the backend for thumbnail URLs in batches, and remembers the answers. */
export class ThumbnailRegistry {
  private readonly thumbnailUrls = new Map<string, string | undefined>();
  private openBatch: Batch | null = null;

  constructor(private readonly registerImages: (imageUrls: string[]) => Promise<string[]>) {}

  findUrl(imageUrl: string): string | undefined {
    return this.thumbnailUrls.get(imageUrl);
  }

  /** Resolves to `undefined` if the request fails. A later call asks again. */
  async requestUrl(imageUrl: string): Promise<string | undefined> {
    if (!this.openBatch || this.openBatch.imageUrls.size === MAX_BATCH_SIZE) {
      const imageUrls = new Set<string>();
      this.openBatch = { imageUrls, completion: this.sendBatch(imageUrls) };
    }
    this.openBatch.imageUrls.add(imageUrl);
    // Callers fall back without a thumbnail, and sync already reports an unreachable backend.
    await Promise.allSettled([this.openBatch.completion]);
    return this.findUrl(imageUrl);
  }

  private async sendBatch(batch: Set<string>): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, BATCH_DELAY_MS));
    if (this.openBatch?.imageUrls === batch) this.openBatch = null;
    const imageUrls = [...batch];
    const thumbnailUrls = await this.registerImages(imageUrls);
    imageUrls.forEach((imageUrl, index) => this.thumbnailUrls.set(imageUrl, thumbnailUrls[index]));
  }
}

import { extname } from 'node:path';
import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { ExtractResponse } from '@riffle/contract';
import type { FetchedDocument } from '@riffle/feeds/discovery';
import { Piscina } from 'piscina';
import { ApiError } from '../http/apiError.ts';
import { getErrorCode } from '../http/errorDetails.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';

const DEFAULT_TIMEOUT_MS = 8000;
const MAX_QUEUE_SIZE = 32;

/** Runs Readability, which blocks its thread for as long as a page takes, in worker threads. */
@Injectable()
export class ExtractorPool implements OnApplicationShutdown {
  private readonly pool = new Piscina<FetchedDocument, ExtractResponse | null>({
    filename: new URL(`./extract.worker${extname(import.meta.url)}`, import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 300_000,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });

  constructor(@Inject(SERVER_OPTIONS) private readonly options: ServerOptions) {}

  /** Returns `null` if `page` has no text. At the deadline the worker is terminated. */
  async extractArticle(page: FetchedDocument): Promise<ExtractResponse | null> {
    if (this.pool.queueSize >= MAX_QUEUE_SIZE) {
      throw new ApiError('rate_limited', 'Too many pages are waiting for extraction.', {
        retryAfterSeconds: 5,
      });
    }
    const signal = AbortSignal.timeout(this.options.extractTimeoutMs ?? DEFAULT_TIMEOUT_MS);
    try {
      return await this.pool.run(page, { signal });
    } catch (error) {
      if (signal.aborted) throw new ApiError('timeout', 'The extraction did not finish in time.');
      if (error instanceof RangeError || getErrorCode(error) === 'ERR_WORKER_OUT_OF_MEMORY') {
        throw new ApiError('extraction_failed', 'The page has too many elements, or nests them too deeply.');
      }
      throw error;
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}

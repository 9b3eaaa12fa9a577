import { extname } from 'node:path';
import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { ExtractResponse } from '@riffle/contract';
import type { DocumentSummary, FetchedDocument } from '@riffle/feeds/discovery';
import { Piscina } from 'piscina';
import { ApiError } from '../http/apiError.ts';
import { getErrorCode } from '../http/errorDetails.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';

const DEFAULT_TIMEOUT_MS = 8000;
const MAX_QUEUE_SIZE = 32;

function isResourceLimit(error: unknown): boolean {
  return error instanceof RangeError || getErrorCode(error) === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** Parses fetched documents in worker threads, since a parser blocks its thread for as long as one takes. */
@Injectable()
export class ParserPool implements OnApplicationShutdown {
  private readonly pool = new Piscina({
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 30_000,
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 8 },
  });

  constructor(@Inject(SERVER_OPTIONS) private readonly options: ServerOptions) {}

  /** Returns `null` if `page` has no text. */
  async extractArticle(page: FetchedDocument): Promise<ExtractResponse | null> {
    try {
      return await this.runWorker('extract', page);
    } catch (error) {
      if (!isResourceLimit(error)) throw error;
      throw new ApiError('extraction_failed', 'The page has too many elements, or nests them too deeply.');
    }
  }

  async inspectDocument(document: FetchedDocument): Promise<DocumentSummary> {
    try {
      return await this.runWorker('discover', document);
    } catch (error) {
      if (!isResourceLimit(error)) throw error;
      throw new ApiError('response_too_large', 'The document is too large or nested too deeply.');
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }

  /** At the deadline the worker is terminated. */
  private async runWorker<Result>(name: 'extract' | 'discover', document: FetchedDocument): Promise<Result> {
    if (this.pool.queueSize >= MAX_QUEUE_SIZE) {
      throw new ApiError('rate_limited', 'Too many documents are waiting to be parsed.', {
        retryAfterSeconds: 5,
      });
    }
    const filename = new URL(`./${name}.worker${extname(import.meta.url)}`, import.meta.url).href;
    const signal = AbortSignal.timeout(this.options.parseTimeoutMs ?? DEFAULT_TIMEOUT_MS);
    try {
      return await this.pool.run(document, { filename, signal });
    } catch (error) {
      throw signal.aborted ? new ApiError('timeout', 'The document was not parsed in time.') : error;
    }
  }
}

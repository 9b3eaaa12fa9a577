import { Controller, Get, Ip, Query } from '@nestjs/common';
import type { ExtractResponse } from '@riffle/contract';
import { extractQuerySchema, extractResponseSchema } from '@riffle/contract/schemas';
import { ApiError } from '../http/apiError.ts';
import { Endpoint } from '../http/openApi.ts';
import { ContentFetcher } from '../outbound/contentFetcher.ts';
import { ParserPool } from '../parsing/parserPool.ts';
import { RateLimit } from '../rateLimit/rateLimits.ts';

const FETCH_TIMEOUT_MS = 9000;
const MAX_PAGE_BYTES = 5 * 1024 * 1024;

@Controller('extract')
export class ExtractController {
  constructor(
    private readonly fetcher: ContentFetcher,
    private readonly parser: ParserPool,
  ) {}

  @Get()
  @RateLimit('page')
  @Endpoint('Reduce a page to its main content', extractResponseSchema)
  async extractPage(
    @Query({ schema: extractQuerySchema }) query: { url: string },
    @Ip() callerAddress: string,
  ): Promise<ExtractResponse> {
    const page = await this.fetcher.fetchDocument({
      url: query.url,
      callerAddress,
      headers: { accept: 'text/html, application/xhtml+xml, */*;q=0.1' },
      timeoutMs: FETCH_TIMEOUT_MS,
      maxBytes: MAX_PAGE_BYTES,
    });
    if (page.contentType && !/html/i.test(page.contentType))
      throw new ApiError('extraction_failed', 'The response is not an HTML page.');
    const article = await this.parser.extractArticle(page);
    if (!article) throw new ApiError('extraction_failed', 'The page has no readable text.');
    return article;
  }
}

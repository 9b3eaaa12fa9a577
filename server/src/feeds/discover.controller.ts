import { Controller, Get, Ip, Query } from '@nestjs/common';
import type { DiscoverResponse } from '@riffle/contract';
import { discoverQuerySchema, discoverResponseSchema } from '@riffle/contract/schemas';
import { discoverFeeds, type FetchedDocument } from '@riffle/feeds/discovery';
import { FeedError } from '@riffle/feeds/errors';
import { MAX_FEED_BYTES } from '@riffle/feeds/limits';
import { ApiError } from '../http/apiError.ts';
import { Endpoint } from '../http/openApi.ts';
import { ContentFetcher } from '../outbound/contentFetcher.ts';
import { ParserPool } from '../parsing/parserPool.ts';
import { RateLimit } from '../rateLimit/rateLimits.ts';

const FETCH_TIMEOUT_MS = 10_000;
const SEARCH_TIMEOUT_MS = 25_000;
const ACCEPT = 'application/atom+xml, application/rss+xml, application/feed+json, text/html;q=0.9, */*;q=0.8';

/** Replaces the message of a `FeedError`, which can quote the URL. */
function toApiError({ code }: Pick<FeedError, 'code'>): ApiError {
  if (code === 'invalid_url') return new ApiError('invalid_request', 'url: must be an http or https address');
  return new ApiError('no_feed_found', 'The page is not a feed and links to none.');
}

@Controller('discover')
export class DiscoverController {
  constructor(
    private readonly fetcher: ContentFetcher,
    private readonly parser: ParserPool,
  ) {}

  @Get()
  @RateLimit('page')
  @Endpoint('Find the feeds of a site or feed address', discoverResponseSchema)
  async findFeeds(
    @Query({ schema: discoverQuerySchema }) query: { url: string },
    @Ip() callerAddress: string,
  ): Promise<DiscoverResponse> {
    const deadline = Date.now() + SEARCH_TIMEOUT_MS;
    const fetchDocument = (url: string): Promise<FetchedDocument> =>
      this.fetcher.fetchDocument({
        url,
        callerAddress,
        headers: { accept: ACCEPT },
        timeoutMs: Math.min(FETCH_TIMEOUT_MS, deadline - Date.now()),
        maxBytes: MAX_FEED_BYTES,
      });
    const feeds = await discoverFeeds(query.url, fetchDocument, (document) =>
      this.parser.inspectDocument(document),
    ).catch((error: unknown) => {
      throw error instanceof FeedError ? toApiError(error) : error;
    });
    if (!feeds[0]) throw toApiError({ code: 'no_feed_found' });
    return { ...feeds[0], feeds };
  }
}

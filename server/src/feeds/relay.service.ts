import { Injectable } from '@nestjs/common';
import type { FeedRequest, RelayMetadata, RelayRequest } from '@riffle/contract';
import { MAX_HEADER_VALUE_LENGTH } from '@riffle/contract/schemas';
import { looksLikeFeed } from '@riffle/feeds/feed';
import { MAX_FEED_BYTES } from '@riffle/feeds/limits';
import type { Caller } from '../devices/caller.ts';
import { ApiError } from '../http/apiError.ts';
import { OutboundClient } from '../outbound/outboundClient.ts';
import { RateLimiter } from '../rateLimit/rateLimiter.ts';

/** No further feed is started after this time, so the device's progress keeps moving and its timeout holds. */
const NEXT_FEEDS_TIME_LIMIT_MS = 1000;
const ACCEPT =
  'application/atom+xml, application/rss+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8';

interface RelayedFeed {
  metadata: RelayMetadata;
  /** Empty unless the feed server's status is 200. */
  body: Buffer;
}

/** Drops an overlong value, which `relayRequestSchema` would refuse on every later request. */
function limitHeaderValue(value: string | undefined): string | null {
  return value && value.length <= MAX_HEADER_VALUE_LENGTH ? value : null;
}

@Injectable()
export class RelayService {
  constructor(
    private readonly outbound: OutboundClient,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Fetches the requested feeds in order while they are unchanged, and returns the last one fetched. */
  async relayFeeds({ nextFeeds = [], ...firstFeed }: RelayRequest, caller: Caller): Promise<RelayedFeed> {
    const deadline = Date.now() + NEXT_FEEDS_TIME_LIMIT_MS;
    let lastFeed = await this.fetchFeed(firstFeed, caller, 0);
    for (const [index, request] of nextFeeds.entries()) {
      if (lastFeed.metadata.status !== 304 || Date.now() > deadline) break;
      try {
        await this.rateLimiter.countRequest('relay', caller);
        lastFeed = await this.fetchFeed(request, caller, index + 1);
      } catch {
        // An error response would be taken for the first feed's. This feed heads the device's next request.
        break;
      }
    }
    return lastFeed;
  }

  private async fetchFeed(
    request: FeedRequest,
    caller: Caller,
    unchangedCount: number,
  ): Promise<RelayedFeed> {
    const { status, headers, body, finalUrl, isPermanentRedirect } = await this.outbound.sendRequest({
      url: request.url,
      purpose: 'content',
      callerAddress: caller.address,
      headers: {
        accept: ACCEPT,
        'if-none-match': request.etag || undefined,
        'if-modified-since': request.lastModified || undefined,
      },
      maxBytes: MAX_FEED_BYTES,
    });
    const metadata: RelayMetadata = {
      unchangedCount,
      status,
      finalUrl,
      isPermanentRedirect,
      contentType: limitHeaderValue(headers['content-type']),
      etag: limitHeaderValue(headers.etag),
      lastModified: limitHeaderValue(headers['last-modified']),
      retryAfter: limitHeaderValue(headers['retry-after']),
    };
    if (status === 200 && !looksLikeFeed(body, metadata.contentType)) {
      throw new ApiError('not_a_feed', 'The response is not an RSS, Atom or JSON feed.');
    }
    return { metadata, body: status === 200 ? body : Buffer.alloc(0) };
  }
}

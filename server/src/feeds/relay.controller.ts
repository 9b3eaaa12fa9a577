import { Body, Controller, HttpCode, Ip, Post, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { RelayMetadata, RelayRequest } from '@riffle/contract';
import { MAX_HEADER_VALUE_LENGTH, relayRequestSchema } from '@riffle/contract/schemas';
import { looksLikeFeed } from '@riffle/feeds/feed';
import { MAX_FEED_BYTES } from '@riffle/feeds/limits';
import type { Response } from 'express';
import { ApiError } from '../http/apiError.ts';
import { OutboundClient } from '../outbound/outboundClient.ts';
import { RateLimit } from '../rateLimit/rateLimits.ts';

const ACCEPT =
  'application/atom+xml, application/rss+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8';

/** Drops an overlong value, which `relayRequestSchema` would refuse on every later request. */
function limitHeaderValue(value: string | undefined): string | null {
  return value && value.length <= MAX_HEADER_VALUE_LENGTH ? value : null;
}

@Controller('relay')
export class RelayController {
  constructor(private readonly outbound: OutboundClient) {}

  @Post()
  @HttpCode(200)
  @RateLimit('relay')
  @ApiOperation({ summary: 'Fetch a feed for the browser build' })
  @ApiOkResponse({
    description: "The feed's bytes; empty unless the feed server's status is 200.",
    content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } },
    headers: {
      'Riffle-Relay': {
        description:
          'URI-encoded JSON: status, finalUrl, isPermanentRedirect, contentType, etag, lastModified, retryAfter.',
        schema: { type: 'string' },
      },
    },
  })
  async relayFeed(
    @Body({ schema: relayRequestSchema }) request: RelayRequest,
    @Ip() callerAddress: string,
    @Res() response: Response,
  ): Promise<void> {
    const { status, headers, body, finalUrl, isPermanentRedirect } = await this.outbound.sendRequest({
      url: request.url,
      purpose: 'content',
      callerAddress,
      headers: {
        accept: ACCEPT,
        'if-none-match': request.etag || undefined,
        'if-modified-since': request.lastModified || undefined,
      },
      maxBytes: MAX_FEED_BYTES,
    });
    const metadata: RelayMetadata = {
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
    response.setHeader('Content-Type', 'application/octet-stream');
    response.setHeader('Riffle-Relay', encodeURIComponent(JSON.stringify(metadata)));
    response.send(status === 200 ? body : Buffer.alloc(0));
  }
}

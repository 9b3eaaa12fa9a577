import { Body, Controller, HttpCode, Post, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { RelayRequest } from '@riffle/contract';
import { relayRequestSchema } from '@riffle/contract/schemas';
import type { Response } from 'express';
import { CurrentCaller, type Caller } from '../devices/caller.ts';
import { RateLimit } from '../rateLimit/rateLimits.ts';
import { RelayService } from './relay.service.ts';

@Controller('relay')
export class RelayController {
  constructor(private readonly relay: RelayService) {}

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
          'URI-encoded JSON: unchangedCount, status, finalUrl, isPermanentRedirect, contentType, etag, lastModified, retryAfter.',
        schema: { type: 'string' },
      },
    },
  })
  async relayFeed(
    @Body({ schema: relayRequestSchema }) request: RelayRequest,
    @CurrentCaller() caller: Caller,
    @Res() response: Response,
  ): Promise<void> {
    const { metadata, body } = await this.relay.relayFeeds(request, caller);
    response.setHeader('Content-Type', 'application/octet-stream');
    response.setHeader('Riffle-Relay', encodeURIComponent(JSON.stringify(metadata)));
    response.send(body);
  }
}

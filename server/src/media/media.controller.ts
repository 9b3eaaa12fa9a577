import { Body, Controller, Get, Ip, Param, Post, Res } from '@nestjs/common';
import { ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { MediaRequest, MediaResponse } from '@riffle/contract';
import { mediaRequestSchema, mediaResponseSchema } from '@riffle/contract/schemas';
import type { Response } from 'express';
import { Public } from '../devices/device.guard.ts';
import { Endpoint } from '../http/openApi.ts';
import { RateLimit } from '../rateLimit/rateLimits.ts';
import { MediaService } from './media.service.ts';
import { MediaIds } from './mediaIds.ts';

@Controller('media')
export class MediaController {
  constructor(
    private readonly ids: MediaIds,
    private readonly media: MediaService,
  ) {}

  @Post()
  @Endpoint('Return the thumbnail id of each image URL', mediaResponseSchema)
  registerImages(@Body({ schema: mediaRequestSchema }) request: MediaRequest): MediaResponse {
    return { ids: request.urls.map((url) => this.ids.encodeId(url)) };
  }

  @Get(':id')
  @Public()
  @RateLimit('thumbnail')
  @ApiOperation({ summary: 'Return a thumbnail, fetching and storing it on first use' })
  @ApiOkResponse({
    description: 'The thumbnail.',
    content: { 'image/webp': { schema: { type: 'string', format: 'binary' } } },
  })
  async sendThumbnail(
    @Param('id') id: string,
    @Ip() callerAddress: string,
    @Res() response: Response,
  ): Promise<void> {
    const thumbnail = await this.media.getThumbnail(id, callerAddress);
    response.set({
      'Content-Type': 'image/webp',
      'Cache-Control': 'public, max-age=2592000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    response.send(thumbnail);
  }
}

import { Injectable } from '@nestjs/common';
import type { FetchedDocument } from '@riffle/feeds/discovery';
import { ApiError } from '../http/apiError.ts';
import { OutboundClient, type OutboundRequest } from './outboundClient.ts';

type ContentRequest = Required<
  Pick<OutboundRequest, 'url' | 'callerAddress' | 'headers' | 'timeoutMs' | 'maxBytes'>
>;

@Injectable()
export class ContentFetcher {
  constructor(private readonly outbound: OutboundClient) {}

  /** Fetches a page, feed or image. Throws `upstream_error` for a status outside 2xx. */
  async fetchDocument(request: ContentRequest): Promise<FetchedDocument> {
    const { status, headers, body, finalUrl } = await this.outbound.sendRequest({
      ...request,
      purpose: 'content',
    });
    if (status >= 300)
      throw new ApiError('upstream_error', `The site answered with status ${status}.`, {
        upstreamStatus: status,
      });
    return { url: finalUrl, contentType: headers['content-type'] ?? null, bytes: body };
  }
}

import type { IncomingHttpHeaders } from 'node:http';
import { Inject, Injectable } from '@nestjs/common';
import { got } from 'got';
import { ApiError } from '../http/apiError.ts';
import { getErrorCode } from '../http/errorDetails.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';
import type { OutboundPurpose } from './allowList.ts';
import { toNetworkError } from './networkErrors.ts';
import { OutboundGuard } from './outboundGuard.ts';
import { readBody } from './readBody.ts';
import {
  followRedirect,
  isRedirect,
  parseHttpUrl,
  PERMANENT_REDIRECT_STATUSES,
  type Hop,
} from './redirects.ts';

const DEFAULT_TIMEOUT_MS = 20_000;
const DEFAULT_MAX_BYTES = 32 * 1024 * 1024;
const MAX_REDIRECTS = 10;
const USER_AGENT = 'Riffle/1.0 (feed reader)';

export interface OutboundRequest extends Partial<Omit<Hop, 'url'>> {
  url: string | URL;
  /** Only a `service` request may carry credentials in `headers` or `body`; it never leaves its origin. */
  purpose: OutboundPurpose;
  callerAddress: string;
  /** Covers all redirects and the whole body. */
  timeoutMs?: number;
  /** The limit on the decompressed body. */
  maxBytes?: number;
  /** If false, a redirect is returned as the response. */
  followRedirects?: boolean;
}

interface HopResponse {
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface OutboundResponse extends HopResponse {
  finalUrl: string;
  /** There was at least one redirect, and each was permanent. */
  isPermanentRedirect: boolean;
}

@Injectable()
export class OutboundClient {
  constructor(
    private readonly guard: OutboundGuard,
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
  ) {}

  /** Resolves for every HTTP status, and throws an `ApiError` if no complete response arrives. */
  async sendRequest(request: OutboundRequest): Promise<OutboundResponse> {
    const {
      method = 'GET',
      headers = {},
      body,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      followRedirects = true,
    } = request;
    const deadline = Date.now() + Math.min(timeoutMs, this.options.outboundTimeoutMs ?? Infinity);
    let hop: Hop = { url: parseHttpUrl(request.url), method, headers, body };
    let isPermanent = true;

    for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
      const response = await this.sendHop(request, hop, deadline);
      const { location } = response.headers;
      if (!followRedirects || !isRedirect(response.status) || !location) {
        return { ...response, finalUrl: hop.url.href, isPermanentRedirect: redirectCount > 0 && isPermanent };
      }
      isPermanent &&= PERMANENT_REDIRECT_STATUSES.includes(response.status);
      hop = followRedirect(hop, response.status, location, request.purpose);
    }
    throw new ApiError('unexpected_response', `The server redirected more than ${MAX_REDIRECTS} times.`);
  }

  private async sendHop(request: OutboundRequest, hop: Hop, deadline: number): Promise<HopResponse> {
    const { purpose, callerAddress, maxBytes = DEFAULT_MAX_BYTES } = request;
    const { url, method, headers, body } = hop;
    const port = Number(url.port || (url.protocol === 'https:' ? 443 : 80));
    const stream = got.stream(url.href, {
      method,
      headers: { 'user-agent': USER_AGENT, ...headers },
      // Without a body, the stream of any other method waits to be written to.
      body: method === 'GET' ? undefined : (body ?? ''),
      agent: this.guard.getAgents({ purpose, callerAddress, hostname: url.hostname, port }),
      timeout: { request: Math.max(deadline - Date.now(), 1) },
      followRedirect: false,
      throwHttpErrors: false,
    });
    try {
      const responseBody = await readBody(stream, maxBytes);
      if (!stream.response) throw new ApiError('connection_failed', 'The server sent no response.');
      return { status: stream.response.statusCode, headers: stream.response.headers, body: responseBody };
    } catch (error) {
      // A server can close a keep-alive socket just as it is reused. That is no fault, and a GET is safe to repeat.
      const isStaleSocket = stream.reusedSocket && !stream.response && getErrorCode(error) === 'ECONNRESET';
      if (isStaleSocket && method === 'GET') return this.sendHop(request, hop, deadline);
      throw toNetworkError(error);
    }
  }
}

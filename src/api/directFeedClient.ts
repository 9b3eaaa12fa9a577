import type { FeedRequest } from '@riffle/contract';
import { discoverFeeds } from '@riffle/feeds/discovery';
import { MAX_FEED_BYTES } from '@riffle/feeds/limits';
import { resolveHttpUrl } from '@riffle/feeds/urls';

import { sumBy } from '@/domain/collections';
import { createStatusFailure, FailureError, toFailure, type FailureCode } from '@/domain/failures';
import { SECOND_MS } from '@/domain/time';

import type { FeedClient, FeedResponse } from './backendApi';

const TIMEOUT_MS = 30 * SECOND_MS;
const MAX_REDIRECTS = 10;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const PERMANENT_REDIRECT_STATUSES = [301, 308];
const ACCEPTED_TYPES = 'application/rss+xml, application/atom+xml, application/feed+json, */*;q=0.8';

/** iOS and Android report the cause of a network error only in its message. */
const CODES_BY_MESSAGE: readonly [RegExp, FailureCode][] = [
  [/certificate|CertPath/i, 'certificate_untrusted'],
  [/resolve host|hostname could not be found/i, 'host_not_found'],
];

type HttpResponse = Pick<Response, 'status' | 'headers' | 'body'>;
type Fetch = (
  url: string,
  init: { headers: Record<string, string>; redirect: 'manual'; credentials: 'omit'; signal: AbortSignal },
) => Promise<HttpResponse>;

async function readBody(response: HttpResponse): Promise<Uint8Array<ArrayBuffer>> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  for (let byteCount = 0; reader;) {
    const { done, value } = await reader.read();
    if (done) break;
    chunks.push(value);
    byteCount += value.length;
    if (byteCount > MAX_FEED_BYTES) {
      await reader.cancel();
      throw new FailureError({
        code: 'response_too_large',
        message: `The response exceeds ${MAX_FEED_BYTES} bytes.`,
      });
    }
  }
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Moves the user name and password of a private feed's URL into a header, since `fetch` does not. */
function splitCredentials(url: string): { url: string; headers: Record<string, string> } {
  const parsed = new URL(url);
  if (parsed.username === '') return { url, headers: {} };
  const credentials = unescape(`${parsed.username}:${parsed.password}`);
  parsed.username = '';
  parsed.password = '';
  return { url: parsed.href, headers: { Authorization: `Basic ${btoa(credentials)}` } };
}

async function fetchWithRedirects(
  fetch: Fetch,
  request: FeedRequest,
  signal: AbortSignal,
): Promise<FeedResponse> {
  const headers: Record<string, string> = { Accept: ACCEPTED_TYPES, 'User-Agent': 'Riffle (feed reader)' };
  if (request.etag) headers['If-None-Match'] = request.etag;
  if (request.lastModified) headers['If-Modified-Since'] = request.lastModified;

  const redirectStatuses: number[] = [];
  for (let url = request.url; redirectStatuses.length <= MAX_REDIRECTS;) {
    const target = splitCredentials(url);
    const response = await fetch(target.url, {
      headers: { ...headers, ...target.headers },
      redirect: 'manual',
      credentials: 'omit',
      signal,
    });
    const location =
      REDIRECT_STATUSES.includes(response.status) && resolveHttpUrl(response.headers.get('location'), url);
    if (!location) {
      return {
        unchangedCount: 0,
        status: response.status,
        finalUrl: url,
        isPermanentRedirect:
          url !== request.url &&
          redirectStatuses.every((status) => PERMANENT_REDIRECT_STATUSES.includes(status)),
        contentType: response.headers.get('content-type'),
        etag: response.headers.get('etag'),
        lastModified: response.headers.get('last-modified'),
        retryAfter: response.headers.get('retry-after'),
        bytes: await readBody(response),
      };
    }
    await response.body?.cancel();
    redirectStatuses.push(response.status);
    url = location;
  }
  throw new FailureError({ code: 'unexpected_response', message: `More than ${MAX_REDIRECTS} redirects.` });
}

/** Expo's `fetch` never settles a body read, nor observes `signal`, if the connection fails before that read. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request timed out.')));
  });
}

/** Fetches feeds and pages from the device itself, with limits on time and size. */
export function createDirectFeedClient(fetch: Fetch, timeoutMs = TIMEOUT_MS): FeedClient {
  async function fetchFeed(request: FeedRequest): Promise<FeedResponse> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await Promise.race([fetchWithRedirects(fetch, request, signal), rejectOnAbort(signal)]);
    } catch (error) {
      if (error instanceof FailureError) throw error;
      const { message } = toFailure(error);
      const code = CODES_BY_MESSAGE.find(([pattern]) => pattern.test(message))?.[1] ?? 'connection_failed';
      throw new FailureError({ code: signal.aborted ? 'timeout' : code, message });
    }
  }

  return {
    fetchFeed,
    maxNextFeeds: 0,
    findFeeds: (typedUrl) =>
      discoverFeeds(typedUrl, async (url) => {
        const response = await fetchFeed({ url, etag: null, lastModified: null });
        if (response.status !== 200) throw new FailureError(createStatusFailure(response.status));
        return { ...response, url: response.finalUrl };
      }),
  };
}

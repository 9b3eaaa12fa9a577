import { ApiError } from '../http/apiError.ts';
import type { OutboundPurpose } from './allowList.ts';

export const PERMANENT_REDIRECT_STATUSES = [301, 308];
const REDIRECT_TO_GET_STATUSES = [302, 303];

/** One request of a redirect chain. */
export interface Hop {
  url: URL;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  headers: Record<string, string | undefined>;
  body: string | undefined;
}

export function isRedirect(status: number): boolean {
  return (
    status === 307 ||
    PERMANENT_REDIRECT_STATUSES.includes(status) ||
    REDIRECT_TO_GET_STATUSES.includes(status)
  );
}

export function parseHttpUrl(input: string | URL, base?: URL): URL {
  const url = URL.parse(input.toString(), base?.href);
  if (url?.protocol === 'http:' || url?.protocol === 'https:') return url;
  throw new ApiError('address_refused', 'Only valid http and https URLs are fetched.');
}

export function followRedirect(hop: Hop, status: number, location: string, purpose: OutboundPurpose): Hop {
  // Node.js decodes header bytes as Latin-1, but servers send a non-ASCII Location as UTF-8.
  const url = parseHttpUrl(Buffer.from(location, 'latin1').toString(), hop.url);
  if (url.origin === hop.url.origin) {
    url.username ||= hop.url.username;
    url.password ||= hop.url.password;
  } else if (purpose === 'service') {
    const target =
      url.hostname === hop.url.hostname && url.protocol !== hop.url.protocol
        ? `its ${url.protocol}// address`
        : 'another address';
    throw new ApiError(
      'unexpected_response',
      `The server redirects to ${target}, and credentials never follow such a redirect. Sign in with that address.`,
    );
  }
  // The GET that these statuses ask for could succeed although the change was never applied.
  if (hop.method !== 'GET' && REDIRECT_TO_GET_STATUSES.includes(status)) {
    throw new ApiError(
      'unexpected_response',
      `The server answered a ${hop.method} with a ${status} redirect.`,
    );
  }
  return { ...hop, url };
}

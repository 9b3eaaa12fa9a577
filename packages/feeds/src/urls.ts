import { FeedError } from './errors.ts';

/** Matches only URLs that the WHATWG parser would return unchanged. */
const CANONICAL_URL =
  /^https?:\/\/[a-z0-9][a-z0-9.-]{0,250}\.[a-z]+(?:\/(?!\.|%2[eE])[\w.~%!$&()*+,;=:@-]*){1,32}(?:\?[\w.~%!$&()*+,;=:@/?-]*)?(?:#[\w.~%=&/-]*)?$/;
const URL_PARTS = /^https?:\/\/(?:www\.)?([^/?#]*)([^?#]*)(\?[^#]+)?/i;
const SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))/i;

/** Resolves `href` against `base`. Returns null unless the result is a valid http or https URL. */
export function resolveHttpUrl(href: string | null | undefined, base?: string | null): string | null {
  const trimmed = href?.trim();
  if (!trimmed) return null;
  // On phones `URL` is implemented in JavaScript and would dominate the cost of a sync.
  if (CANONICAL_URL.test(trimmed)) return trimmed;
  try {
    const url = new URL(trimmed, base || undefined);
    return url.protocol === 'http:' || url.protocol === 'https:' ? url.href : null;
  } catch {
    return null;
  }
}

function unwrapInput(typed: string): string {
  return typed
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '')
    .trim()
    .replace(/^[<"'“‘](.*)[>"'”’]$/, '$1')
    .trim()
    .replace(/^(?:feeds?|web\+feed|rss|itpc|pcast|podcast|view-source):(?:\/\/)?/i, '')
    .replace(/^(https?)(?::\/*|\/\/)\s*/i, '$1://')
    .replace(/^\/\//, '');
}

/** Whether `typed` names its scheme, rather than leaving `normalizeInputUrl` to assume https. */
export function hasExplicitScheme(typed: string): boolean {
  return SCHEME.test(unwrapInput(typed));
}

/** Converts a typed or pasted address to an http(s) URL without a fragment. Throws `invalid_url`. */
export function normalizeInputUrl(typed: string): string {
  const address = unwrapInput(typed).replace(/#[^]*/, '');
  const absolute = SCHEME.test(address) ? address : `https://${address}`;
  // Browsers percent-encode a space in the host, while other URL parsers reject it.
  const url = /^https?:\/\/[^\s/?]+(?:[/?]|$)/i.test(absolute) ? resolveHttpUrl(absolute) : null;
  if (!url)
    throw new FeedError('invalid_url', `"${typed.trim().slice(0, 200)}" is not an http or https address.`);
  return url;
}

/** Returns a comparison key that ignores scheme, host case, `www.`, default port, trailing slash and fragment. */
export function getUrlKey(url: string): string {
  const parts = URL_PARTS.exec(resolveHttpUrl(url) ?? '');
  if (!parts) return url.trim();
  const [, host = '', path = '', query = ''] = parts;
  return host + (path.endsWith('/') ? path.slice(0, -1) : path) + query;
}

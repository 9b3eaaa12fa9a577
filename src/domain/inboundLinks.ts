/** Prefixes the route that Handoff passes between devices. It is never requested. */
export const HANDOFF_ORIGIN = 'https://riffle.invalid';

const MAX_SHARED_TEXT_LENGTH = 200;
const FEED_LINK = /^feeds?:/i;
const APP_LINK = /^riffle:\/{2,3}([^?#]*?)\/?(?:\?(.*))?$/i;
/** A sender that does not encode the value leaves the feed URL's own `&` and `+` in the link's query. */
const UNENCODED_URL_PARAMETER = /^url=([a-z]+:\/\/[^&]*\?[^&]*=.*)$/i;

function buildSubscribePath(url: string): string {
  return `/subscribe?${new URLSearchParams({ url })}`;
}

/** Returns the first URL in shared text, without the punctuation around it; else the start of the text. */
function extractSharedUrl(text: string): string {
  const url = /\b(?:https?|feeds?):\/\/[^\s<>"“”]+/i.exec(text)?.[0].replace(/[.,;:!?']+$/, '');
  if (!url) return text.trim().slice(0, MAX_SHARED_TEXT_LENGTH);
  return url.includes('(') ? url : url.replace(/\)$/, '');
}

interface InboundLink {
  url: string;
  /** The link launched the app. */
  isInitial: boolean;
  /** Returns and clears what the share extension or share target received. */
  takeSharedText: () => string;
}

/** Maps a link from the system to a route, or to `null` if the current screen must stay. */
export function resolveInboundLink({ url, isInitial, takeSharedText }: InboundLink): string | null {
  if (FEED_LINK.test(url)) return buildSubscribePath(url);
  const appLink = url.startsWith(`${HANDOFF_ORIGIN}/`) ? url.replace(HANDOFF_ORIGIN, 'riffle:/') : url;
  const [, path, query = ''] = APP_LINK.exec(appLink) ?? [];
  if (path === undefined || path === 'expo-development-client') return url;
  // The open auth session consumes this response. After a cold start there is none.
  if (path === 'oauth') return isInitial ? '/oauth' : null;
  if (path === 'expo-sharing') {
    const sharedUrl = extractSharedUrl(takeSharedText());
    if (sharedUrl) return buildSubscribePath(sharedUrl);
    return isInitial ? '/' : null;
  }
  const unencodedUrl = path === 'subscribe' && UNENCODED_URL_PARAMETER.exec(query)?.[1];
  if (unencodedUrl) return buildSubscribePath(unencodedUrl);
  // The router decodes the query of a full URL before it splits the parameters, but not that of a path.
  return query ? `/${path}?${query}` : `/${path}`;
}

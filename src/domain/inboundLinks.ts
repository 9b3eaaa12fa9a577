const MAX_SHARED_TEXT_LENGTH = 200;
const FEED_LINK = /^feeds?:/i;
const SHARE_LINK = /^riffle:\/\/expo-sharing\b/i;
const OAUTH_LINK = /^riffle:\/\/\/?oauth\b/i;
const SUBSCRIBE_LINK = /^riffle:\/\/\/?subscribe\/?\?(.*)$/is;
const UNENCODED_URL_PARAMETER = /^url=([a-z]+:.*)$/is;

function buildSubscribePath(url: string): string {
  return `/subscribe?${new URLSearchParams({ url })}`;
}

function readUrlParameter(query: string): string {
  // A sender that does not encode the value leaves the feed URL's own `&` and `+` in the query.
  const unencodedUrl = UNENCODED_URL_PARAMETER.exec(query)?.[1];
  return unencodedUrl?.includes('?') && unencodedUrl.includes('=')
    ? unencodedUrl
    : (new URLSearchParams(query).get('url') ?? '');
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
  // The open auth session consumes this response. After a cold start there is none.
  if (OAUTH_LINK.test(url)) return isInitial ? '/oauth' : null;
  if (SHARE_LINK.test(url)) {
    const sharedUrl = extractSharedUrl(takeSharedText());
    if (sharedUrl) return buildSubscribePath(sharedUrl);
    return isInitial ? '/' : null;
  }
  const query = SUBSCRIBE_LINK.exec(url)?.[1];
  return query === undefined ? url : buildSubscribePath(readUrlParameter(query));
}

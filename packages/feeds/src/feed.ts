import { FeedError } from './errors.ts';
import { readJsonFeed } from './formats/jsonFeed.ts';
import type { ParsedFeed } from './formats/types.ts';
import { readXmlFeed } from './formats/xmlFeed.ts';
import { assignItemIds } from './identity.ts';
import { assertDocumentSize } from './limits.ts';
import { decodeFeedText } from './text.ts';

export type { FeedItem, ParsedFeed } from './formats/types.ts';

export interface FeedSource {
  /** The URL that the bytes were fetched from, after redirects. */
  url: string;
  contentType: string | null;
}

const SNIFF_BYTES = 64 * 1024;
const XML_FEED_SIGNATURE = /<(?:\w+:)?(?:rss|feed|channel)[\s/>]|<entry\s+xmlns/i;
const JSON_FEED_SIGNATURE = /jsonfeed\.org\\?\/version|"(?:content_html|content_text|home_page_url)"/;

/** Parses an RSS, Atom or JSON feed. Throws a `FeedError`: `not_a_feed`, `too_large` or `too_deep`. */
export function parseFeed(bytes: Uint8Array, source: FeedSource): ParsedFeed {
  assertDocumentSize(bytes);
  const text = decodeFeedText(bytes, source.contentType).trim();
  if (!text) throw new FeedError('not_a_feed', 'The document is empty.');
  const feed = text.startsWith('{') ? readJsonFeed(text, source.url) : readXmlFeed(text, source.url);
  return { ...feed, items: assignItemIds(feed.items) };
}

/** Checks the start of a document for the signature of a feed format, without parsing it. */
export function looksLikeFeed(bytes: Uint8Array, contentType: string | null): boolean {
  const text = decodeFeedText(bytes.subarray(0, SNIFF_BYTES), contentType).trimStart();
  return (text.startsWith('{') ? JSON_FEED_SIGNATURE : XML_FEED_SIGNATURE).test(text);
}

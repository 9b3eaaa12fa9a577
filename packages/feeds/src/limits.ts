import { FeedError } from './errors.ts';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Maximum size of a feed or OPML document, after decompression. */
export const MAX_FEED_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_FEED_ITEMS = 100_000;
/** Bounds the memory of the element tree, which the byte limit alone does not. */
export const MAX_ELEMENT_COUNT = 1_000_000;
export const MAX_OPML_FEEDS = 10_000;
export const MAX_OPML_FOLDER_DEPTH = 32;
/** Unescaped HTML with unclosed tags nests deeply when read as XML, so this is far above valid use. */
export const MAX_ELEMENT_DEPTH = 1_000;

export function assertDocumentSize(bytes: Uint8Array): void {
  if (bytes.length > MAX_FEED_BYTES) {
    throw new FeedError(
      'too_large',
      `The document exceeds the limit of ${MAX_FEED_BYTES / BYTES_PER_MEGABYTE} MB.`,
    );
  }
}

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_FEED_ITEMS) {
    throw new FeedError('too_large', `The feed has more than ${MAX_FEED_ITEMS} items.`);
  }
}

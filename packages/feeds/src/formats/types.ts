export interface FeedItem {
  /** The item's identity within its feed. */
  id: string;
  /** Plain text; empty when the item is untitled. */
  title: string;
  link: string | null;
  author: string | null;
  /** Epoch milliseconds. */
  publishedAt: number | null;
  /** The image that the feed declares. `summarizeHtml` finds images inside `contentHtml`. */
  imageUrl: string | null;
  /** Not sanitized. */
  contentHtml: string;
  /** What relative URLs in `contentHtml` resolve against. */
  baseUrl: string;
}

export interface ParsedFeed {
  /** Plain text; empty when the feed is untitled. */
  title: string;
  siteUrl: string | null;
  selfUrl: string | null;
  items: FeedItem[];
}

/** An item as its format states it. `guid` may be empty or repeated. */
export type SourceItem = Omit<FeedItem, 'id'> & { guid: string };

export type SourceFeed = Omit<ParsedFeed, 'items'> & { items: SourceItem[] };

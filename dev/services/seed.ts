export interface ArticleContent {
  title: string;
  url: string;
  author: string | null;
  contentHtml: string;
  imageUrl: string | null;
}

export interface ArticleSeed extends Partial<ArticleContent> {
  publishedAt?: number;
  isRead?: boolean;
  isStarred?: boolean;
}

export interface FeedSeed {
  title: string;
  feedUrl?: string;
  siteUrl?: string;
  /** Folder names. A folder that does not exist is created at the root. */
  folders?: string[];
  /** A number stands for that many unread articles from the last 10 days. */
  articles?: ArticleSeed[] | number;
}

export interface AccountSeed {
  username?: string;
  /** Needed only for empty or nested folders. A parent is listed before its children. */
  folders?: { name: string; parent?: string }[];
  feeds?: FeedSeed[];
  /** Supplies the fields that an article's seed omits. Called on each read, so content is never stored. */
  generateContent?: (articleNumber: number) => Partial<ArticleContent>;
  /** The release that Miniflux reports and behaves as. */
  serverVersion?: string;
}

export const DAY_MS = 86_400_000;
const GENERATED_SPAN_MS = 10 * DAY_MS;
const GENERATED_PARAGRAPH = `<p>${'A riffle is a shallow stretch where a stream runs fast over stones. '.repeat(4)}</p>`;

/** A deterministic 32-bit pseudo-random value. */
export function hashNumber(value: number): number {
  const mixed = Math.imul(value ^ (value >>> 15), 0x2c1b3c6d);
  return Math.imul(mixed ^ (mixed >>> 12), 0x297a2d39) >>> 0;
}

export function expandArticleSeeds(articles: ArticleSeed[] | number, feedId: number): ArticleSeed[] {
  if (typeof articles !== 'number') return articles;
  const now = Date.now();
  const intervalMs = GENERATED_SPAN_MS / articles;
  return Array.from({ length: articles }, (_, index) => {
    const jitter = hashNumber(feedId * 1_000_003 + index) / 2 ** 32;
    return { publishedAt: Math.floor(now - (index + jitter) * intervalMs) };
  });
}

export function generateDefaultContent(articleNumber: number, feedId: number): ArticleContent {
  return {
    title: `Article ${articleNumber}`,
    url: `https://site-${feedId}.example/articles/${articleNumber}`,
    author: null,
    contentHtml: `<p>Body of article ${articleNumber}.</p>${GENERATED_PARAGRAPH}`,
    imageUrl: null,
  };
}

import {
  expandArticleSeeds,
  generateDefaultContent,
  hashNumber,
  type AccountSeed,
  type ArticleContent,
  type ArticleSeed,
  type FeedSeed,
} from './seed.ts';

export interface Folder {
  id: number;
  name: string;
  parentId: number | null;
}

export interface Feed {
  id: number;
  title: string;
  feedUrl: string;
  siteUrl: string;
  folderIds: number[];
  /** Hidden on FreshRSS, or muted on NewsBlur. */
  isHidden?: boolean;
  /** FreshRSS's "Show in its feed". */
  isShownSeparately?: boolean;
}

export interface Article {
  /** Counts from 1 in order of arrival. Each protocol derives its wire id from it. */
  id: number;
  feed: Feed;
  publishedAt: number;
  /** Unique and increasing within the account. */
  arrivedAtUsec: number;
  changedAt: number;
  isRead: boolean;
  isStarred: boolean;
  isDeleted: boolean;
  seed: ArticleSeed;
}

export interface ArticleFilter {
  feedId?: number;
  isRead?: boolean;
  isStarred?: boolean;
  afterId?: number;
  beforeId?: number;
  where?: (article: Article) => boolean;
  includeDeleted?: boolean;
  isOldestFirst?: boolean;
  offset?: number;
  limit?: number;
}

/** Seeded articles arrive at least this long ago, so a new account starts with no recent change. */
const SEED_MIN_AGE_MS = 15 * 60_000;

export function getArrivalTime(article: Article): number {
  return Math.floor(article.arrivedAtUsec / 1000);
}

/** One user's library, independent of any wire format. */
export class Account {
  folders: Folder[] = [];
  feeds: Feed[] = [];
  readonly articles: Article[] = [];
  private lastFolderId = 0;
  private lastFeedId = 0;

  /** With `defaultFolderName`, the service has no root, and a feed without a folder goes there. */
  constructor(
    private readonly seed: AccountSeed,
    private readonly defaultFolderName?: string,
  ) {
    if (defaultFolderName) this.addFolder(defaultFolderName);
    for (const { name, parent } of seed.folders ?? []) {
      this.addFolder(name, parent ? this.ensureFolder(parent).id : null);
    }
    const latestArrival = Date.now() - SEED_MIN_AGE_MS;
    const arrivals = (seed.feeds ?? []).flatMap(({ articles = 0, ...feedSeed }) => {
      const feed = this.addFeed(feedSeed);
      return expandArticleSeeds(articles, feed.id).map((article) => ({
        feed,
        article,
        time: article.publishedAt ?? latestArrival,
      }));
    });
    for (const { feed, article, time } of arrivals.sort((first, second) => first.time - second.time)) {
      this.addArticle(feed, article, Math.min(time, latestArrival));
    }
  }

  findFolder(name: string): Folder | undefined {
    return this.folders.find((folder) => folder.name === name);
  }

  addFolder(name: string, parentId: number | null = null): Folder {
    this.lastFolderId += 1;
    const folder = { id: this.lastFolderId, name, parentId };
    this.folders.push(folder);
    return folder;
  }

  ensureFolder(name: string): Folder {
    return this.findFolder(name) ?? this.addFolder(name);
  }

  /** Deletes a folder and its subfolders. `orphans` is the fate of a feed that is left in no folder. */
  deleteFolder(folder: Folder, orphans: 'keep' | 'unsubscribe'): void {
    for (const child of this.folders.filter(({ parentId }) => parentId === folder.id)) {
      this.deleteFolder(child, orphans);
    }
    this.folders = this.folders.filter((other) => other !== folder);
    for (const feed of this.listFeedsIn(folder)) {
      const remainingIds = feed.folderIds.filter((id) => id !== folder.id);
      if (remainingIds.length === 0 && orphans === 'unsubscribe') this.deleteFeed(feed);
      else this.fileFeed(feed, remainingIds);
    }
  }

  listFeedsIn(folder: Folder): Feed[] {
    return this.feeds.filter((feed) => feed.folderIds.includes(folder.id));
  }

  listFoldersOf(feed: Feed): Folder[] {
    return this.folders.filter((folder) => feed.folderIds.includes(folder.id));
  }

  addFeed({ title, feedUrl, siteUrl, folders = [], articles = 0 }: FeedSeed): Feed {
    this.lastFeedId += 1;
    const origin = `https://site-${this.lastFeedId}.example`;
    const feed: Feed = {
      id: this.lastFeedId,
      title,
      feedUrl: feedUrl ?? `${origin}/feed.xml`,
      siteUrl: siteUrl ?? `${origin}/`,
      folderIds: [],
    };
    const folderIds = folders.map((name) => this.ensureFolder(name).id);
    this.feeds.push(feed);
    this.fileFeed(feed, folderIds);
    for (const article of expandArticleSeeds(articles, feed.id)) this.addArticle(feed, article);
    return feed;
  }

  fileFeed(feed: Feed, folderIds: number[]): void {
    feed.folderIds =
      folderIds.length === 0 && this.defaultFolderName
        ? [this.ensureFolder(this.defaultFolderName).id]
        : [...new Set(folderIds)];
  }

  deleteFeed(feed: Feed, { keepStarred = false } = {}): void {
    this.feeds = this.feeds.filter((other) => other !== feed);
    const articles = this.selectArticles({ feedId: feed.id, isStarred: keepStarred ? false : undefined });
    this.updateArticles(articles, { isDeleted: true });
  }

  addArticle(feed: Feed, seed: ArticleSeed, arrivedAt = Date.now()): Article {
    const id = this.articles.length + 1;
    const previousUsec = this.articles.at(-1)?.arrivedAtUsec ?? 0;
    const article: Article = {
      id,
      feed,
      publishedAt: seed.publishedAt ?? arrivedAt,
      arrivedAtUsec: Math.max(Math.floor(arrivedAt) * 1000 + (hashNumber(id) % 1000), previousUsec + 1),
      changedAt: arrivedAt,
      isRead: seed.isRead ?? false,
      isStarred: seed.isStarred ?? false,
      isDeleted: false,
      seed,
    };
    this.articles.push(article);
    return article;
  }

  /** Adds an item to a read-later library, whose feeds are not visible on the wire. */
  saveBookmark(url: string, title: string | undefined): Article {
    return this.addArticle(this.feeds[0] ?? this.addFeed({ title: 'Saved' }), { url, title: title ?? url });
  }

  findBookmark(url: string): Article | undefined {
    return this.selectArticles({ where: (article) => this.getContent(article).url === url, limit: 1 })[0];
  }

  updateArticles(
    articles: Article[],
    change: Partial<Pick<Article, 'isRead' | 'isStarred' | 'isDeleted'>>,
  ): void {
    const changedAt = Date.now();
    for (const article of articles) Object.assign(article, change, { changedAt });
  }

  /** Skips ids that are unknown or deleted. */
  findArticles(ids: number[]): Article[] {
    return ids.flatMap((id) => this.articles[id - 1] ?? []).filter((article) => !article.isDeleted);
  }

  /** Returns matches in order of arrival, newest first by default. */
  selectArticles(filter: ArticleFilter = {}): Article[] {
    const { feedId, isRead, isStarred, where, afterId = 0, offset = 0, limit = Infinity } = filter;
    const lastIndex = Math.min((filter.beforeId ?? Infinity) - 1, this.articles.length) - 1;
    const matches: Article[] = [];
    for (let step = 0; step <= lastIndex - afterId && matches.length < offset + limit; step += 1) {
      const article = this.articles[filter.isOldestFirst ? afterId + step : lastIndex - step];
      if (!article || (article.isDeleted && !filter.includeDeleted)) continue;
      if (feedId !== undefined && article.feed.id !== feedId) continue;
      if (isRead !== undefined && article.isRead !== isRead) continue;
      if (isStarred !== undefined && article.isStarred !== isStarred) continue;
      if (!where || where(article)) matches.push(article);
    }
    return matches.slice(offset);
  }

  getContent(article: Article): ArticleContent {
    return {
      ...generateDefaultContent(article.id, article.feed.id),
      ...this.seed.generateContent?.(article.id),
      ...article.seed,
    };
  }
}

import { randomBytes } from 'node:crypto';
import type { RemoteArticle, ServiceId, SessionTestRequest } from '@riffle/contract';
import { Account, type Article, type Feed } from './account.ts';
import type { Protocol } from './protocol.ts';
import { expandArticleSeeds, type AccountSeed, type ArticleSeed } from './seed.ts';

export const TEST_PASSWORD = 'riffle-dev';
export const OAUTH_CLIENT = { clientId: 'riffle-dev-client', clientSecret: 'riffle-dev-secret' };

/** Each fault lasts until it is unset, except `failWriteNumber`. */
export interface Faults {
  /** Refuses every request, sign-in included, in the service's own format. */
  refusal?: 'auth_failed' | 'api_disabled' | 'plan_expired';
  /** Answers every request with this HTTP status, such as 429 or 500. */
  status?: number;
  /** The `Retry-After` header that goes with `status`. */
  retryAfterSeconds?: number;
  /** Other headers that go with `status`. */
  headers?: Record<string, string>;
  /** Answers every request with this body, and with HTTP 200 unless `status` is set. */
  body?: unknown;
  delayMs?: number;
  refuseSubscribe?: boolean;
  refuseMarks?: boolean;
  /** Answers the nth write from now with HTTP 500, once. */
  failWriteNumber?: number;
  /** Awaited before each request is handled, so a test can hold a request or change state between pages. */
  onRequest?: (request: LoggedRequest) => unknown;
}

export interface LoggedRequest {
  method: string;
  /** The path and query, relative to the service's address. */
  url: string;
  body: string;
}

/** A user of one stand-in service. Its methods act as another client would, and take and return wire ids. */
export class StandInUser {
  readonly account: Account;
  readonly username: string;
  readonly apiToken: string;
  readonly serverVersion: string | undefined;
  /** The body of `POST /session/test` for this user. */
  readonly credentials: Required<SessionTestRequest>;
  readonly requests: LoggedRequest[] = [];
  faults: Faults = {};
  private readonly sessionTokens = new Set<string>();

  constructor(
    readonly service: ServiceId,
    readonly id: number,
    serverUrl: string,
    seed: AccountSeed,
    private readonly protocol: Pick<Protocol, 'ids' | 'defaultFolderName'>,
  ) {
    this.account = new Account(seed, protocol.defaultFolderName);
    this.username = seed.username ?? `reader${id}`;
    this.apiToken = `${this.username}-token`;
    this.serverVersion = seed.serverVersion;
    const { username, apiToken } = this;
    this.credentials = { service, serverUrl, username, password: TEST_PASSWORD, apiToken, ...OAUTH_CLIENT };
  }

  openSession(): string {
    const token = randomBytes(16).toString('hex');
    this.sessionTokens.add(token);
    return token;
  }

  acceptsToken(token: string): boolean {
    return token === this.apiToken || this.sessionTokens.has(token);
  }

  /** Invalidates session and access tokens. The password and refresh token stay valid. */
  expireSessions(): void {
    this.sessionTokens.clear();
  }

  /** Newest first. Generates every article's content, so prefer the id lists for a large account. */
  listArticles(): RemoteArticle[] {
    return this.account.selectArticles().map((article) => ({
      ...this.account.getContent(article),
      id: this.protocol.ids.formatArticleId(article),
      feedId: this.protocol.ids.formatFeedId(article.feed),
      publishedAt: article.publishedAt,
      isRead: article.isRead,
      isStarred: article.isStarred,
    }));
  }

  listUnreadIds(): string[] {
    return this.account.selectArticles({ isRead: false }).map(this.protocol.ids.formatArticleId);
  }

  listStarredIds(): string[] {
    return this.account.selectArticles({ isStarred: true }).map(this.protocol.ids.formatArticleId);
  }

  listFeeds(): { id: string; title: string; feedUrl: string; folders: string[] }[] {
    return this.account.feeds.map((feed) => ({
      id: this.protocol.ids.formatFeedId(feed),
      title: feed.title,
      feedUrl: feed.feedUrl,
      folders: this.account.listFoldersOf(feed).map((folder) => folder.name),
    }));
  }

  setRead(ids: string[], isRead: boolean): void {
    this.account.updateArticles(this.findArticles(ids), { isRead });
  }

  setStarred(ids: string[], isStarred: boolean): void {
    this.account.updateArticles(this.findArticles(ids), { isStarred });
  }

  deleteArticles(ids: string[]): void {
    this.account.updateArticles(this.findArticles(ids), { isDeleted: true });
  }

  /** The articles arrive now. Returns their ids. */
  addArticles(feedTitle: string, articles: ArticleSeed[] | number): string[] {
    const feed = this.getFeed(feedTitle);
    return expandArticleSeeds(articles, feed.id)
      .map((seed) => this.account.addArticle(feed, seed))
      .map(this.protocol.ids.formatArticleId);
  }

  /** Returns the mutable record, for use with the methods of `account`. */
  getFeed(title: string): Feed {
    const feed = this.account.feeds.find((candidate) => candidate.title === title);
    if (!feed) throw new Error(`User ${this.username} has no feed with title "${title}"`);
    return feed;
  }

  findArticles(ids: (string | number)[]): Article[] {
    return this.account.findArticles(
      ids.map((id) => this.protocol.ids.parseArticleId(`${id}`, this.account)),
    );
  }
}

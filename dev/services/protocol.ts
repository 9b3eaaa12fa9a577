import type { Account, Article, Feed } from './account.ts';
import type { FeedSeed } from './seed.ts';
import type { Faults, StandInUser } from './user.ts';

/** A response other than a plain HTTP 200. A handler may return it or throw it. */
export class Reply extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown = '',
    readonly headers: Record<string, string> = {},
  ) {
    super(`HTTP ${status}`);
  }
}

export interface WireRequest {
  query: URLSearchParams;
  form: URLSearchParams;
  pathParams: Record<string, string>;
  getHeader: (name: string) => string;
  readJson: <Body>() => Body;
  users: readonly StandInUser[];
}

export interface UserRequest extends WireRequest {
  user: StandInUser;
  account: Account;
  /** Applies the write faults. Every handler that changes state calls it first. */
  beginWrite: (kind?: 'marks') => void;
  /** Returns what the service finds at a feed URL, or `null` where it refuses to subscribe. */
  loadFeed: (feedUrl: string) => FeedSeed | null;
}

/** Keyed by method and Express path. A string result is sent as text, and any other value as JSON. */
export type Routes<Request = UserRequest> = Record<string, (request: Request) => unknown>;

export interface IdFormat {
  formatArticleId: (article: Article) => string;
  parseArticleId: (id: string, account: Account) => number;
  formatFeedId: (feed: Feed) => string;
}

/** One service's wire format, over the shared `Account` model. */
export interface Protocol {
  ids: IdFormat;
  defaultFolderName?: string;
  /** Finds the user by whichever credentials the request carries, a sign-in request included. */
  authenticate: (request: WireRequest) => StandInUser | undefined;
  refuse: (reason: NonNullable<Faults['refusal']>, request: WireRequest) => Reply;
  routes: Routes;
  publicRoutes?: Routes<WireRequest>;
}

export const NUMERIC_IDS: IdFormat = {
  formatArticleId: (article) => String(article.id),
  parseArticleId: Number,
  formatFeedId: (feed) => String(feed.id),
};

/** The backend presents a read-later library as one feed with this id. */
export const BOOKMARK_IDS: IdFormat = { ...NUMERIC_IDS, formatFeedId: () => 'saved' };

export function requireFound<Value>(value: Value | undefined, reply = new Reply(404, 'Not Found')): Value {
  if (value === undefined) throw reply;
  return value;
}

export function requireById<Row extends { id: number }>(rows: Row[], id: unknown, reply?: Reply): Row {
  const match = rows.find((row) => row.id === Number(id));
  return requireFound(match, reply);
}

/** Returns the article that the `:id` path parameter names. */
export function requireArticle({ user, pathParams }: UserRequest): Article {
  return requireFound(user.findArticles([pathParams.id ?? ''])[0]);
}

export function readNumber(params: URLSearchParams, name: string): number | undefined {
  return params.has(name) ? Number(params.get(name)) : undefined;
}

export function readBoolean(params: URLSearchParams, name: string): boolean | undefined {
  return params.has(name) ? params.get(name) === 'true' : undefined;
}

export function toSeconds(time: number): number {
  return Math.floor(time / 1000);
}

export function toIsoString(time: number): string {
  return new Date(time).toISOString();
}

export function encodeEntities(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

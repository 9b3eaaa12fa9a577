import type {
  Credentials,
  FolderRef,
  MarksRequest,
  MarksResponse,
  RemoteArticle,
  RemoteFeed,
  RemoteFolder,
  RemoteTree,
} from '@riffle/contract';
import type { FailureRules, ServiceHttp } from './serviceHttp.ts';

/** What is stored, encrypted, to act for a user. */
export interface Secret extends Omit<Credentials, 'serverUrl' | 'apiToken'> {
  token?: string;
  refreshToken?: string;
}

export interface Identity {
  userId: string;
  username: string;
}

export type ArticleQuery =
  | { kind: 'unread'; feedId?: string }
  | { kind: 'starred' }
  /** Newest first. May include unread articles. The engine stops paging once the articles are old. */
  | { kind: 'read' }
  /** Every article whose `sequence` is greater than `afterSequence`. May include others. */
  | { kind: 'new'; afterSequence: number };

export interface PageRequest {
  token: string | null;
  /** A hint; an adapter lowers it to the service's limit. */
  size: number;
}

/** The engine converts `title` and `author` to plain text, and drops a URL that is not http or https. */
export interface ServiceArticle extends RemoteArticle {
  /** Grows in order of arrival: a sequential id or an arrival time. */
  sequence: number;
  /** The arrival time, or the nearest that the service reports. */
  arrivedAt: number;
}

export interface ArticlePage {
  articles: ServiceArticle[];
  nextToken: string | null;
}

export type IdSetName = 'unread' | 'starred';

export interface IdList {
  ids: Set<string>;
  /** False if a row may have been skipped or cut off. */
  isComplete: boolean;
  truncatedFeedIds?: string[];
}

export interface StateChange {
  id: string;
  /** `null` where the service does not say. */
  changedAt: number | null;
  /** `null` for a deleted article. */
  state: { isRead: boolean; isStarred: boolean } | null;
}

export interface ChangeFeed {
  /** If false, the id lists are still compared on every sync. */
  reportsEveryChange: boolean;
  /** How far each read reaches back before the start of the previous one. */
  overlapMs?: number;
  /** Lists the changes at or after `since`. May return `null` instead of more than `maxCount`. */
  listChanges(since: number, maxCount: number): Promise<StateChange[] | null>;
}

export type Mark = Pick<MarksRequest, 'field' | 'value'>;
export type MarkRejection = MarksResponse['rejected'][number];

/** Plain service calls. The engine makes them idempotent and safe, by reading the tree before and after. */
export interface TreeEditor {
  /** Returns the feed's id, or `null` if it was already subscribed under an unknown one. */
  subscribe(feedUrl: string, folder: FolderRef | null): Promise<string | null>;
  unsubscribe(feed: RemoteFeed): Promise<unknown>;
  renameFeed(feed: RemoteFeed, title: string): Promise<unknown>;
  moveFeed(feed: RemoteFeed, folders: FolderRef[]): Promise<unknown>;
  createFolder(name: string, parentId: string | null): Promise<unknown>;
  renameFolder(folder: RemoteFolder, name: string): Promise<unknown>;
  moveFolder(folder: RemoteFolder, parentId: string | null): Promise<unknown>;
  /** Called only for an empty folder that the service still lists. */
  deleteFolder(folder: RemoteFolder): Promise<unknown>;
}

/** One user's view of a service. It lives for one backend request, so it may cache what it reads. */
export interface ServiceClient {
  /** Makes at least one authenticated request. */
  getIdentity(): Promise<Identity>;
  getTree(): Promise<RemoteTree>;
  listArticles(query: ArticleQuery, page: PageRequest): Promise<ArticlePage>;
  /** `ids` is never empty. */
  getArticles(ids: string[]): Promise<ServiceArticle[]>;
  listIds(set: IdSetName): Promise<IdList>;
  getMarkBatchSize(mark: Mark): number;
  /** Applies one batch, and returns the ids that the service refused permanently. */
  applyMark(mark: Mark, ids: string[]): Promise<MarkRejection[] | void>;
  changeFeed?: ChangeFeed;
  editor?: Partial<TreeEditor>;
  saveArticle?(url: string, title: string): Promise<unknown>;
}

export interface OAuthProfile {
  authorizationPath: string;
  tokenPath: string;
  scopes: string[];
  /** Registers a public PKCE client for one sign-in, and returns its id. */
  registerClient?(http: ServiceHttp, redirectUri: string, websiteUrl: string): Promise<string>;
}

export interface Adapter extends FailureRules {
  /** The base URL of a service that cannot be self-hosted. */
  hostedUrl?: string;
  /** Matches the API or web page path at the end of a typed server address. */
  pathSuffixPattern?: RegExp;
  /** Ids that do not match never reach the client. */
  articleIdPattern: RegExp;
  /** Requests are so scarce that a first sync does not spend any on priority feeds. */
  hasSmallQuota?: boolean;
  oauth?: OAuthProfile;
  /** Exchanges a password for a token. */
  logIn?(http: ServiceHttp, secret: Secret): Promise<string>;
  /** The token of `logIn` expires, so the password is stored for the next login. */
  hasExpiringLogin?: boolean;
  getAuthHeaders(secret: Secret): Record<string, string>;
  /** `userId` is empty until `getIdentity` has answered. */
  createClient(http: ServiceHttp, session: { secret: Secret; userId: string }): ServiceClient;
}

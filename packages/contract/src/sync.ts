import type { ErrorBody } from './errors.ts';

// Remote ids are opaque strings, scoped to one account. Timestamps are epoch milliseconds.

/** The maximum number of ids in one `POST /sync/articles` request. */
export const MAX_ARTICLE_IDS = 250;

export interface RemoteFolder {
  id: string;
  name: string;
  parentId: string | null;
}

export interface RemoteFeed {
  id: string;
  title: string;
  feedUrl: string;
  siteUrl: string | null;
  folderIds: string[];
}

/** Always complete. A read-later service reports exactly one feed, which holds every saved item. */
export interface RemoteTree {
  folders: RemoteFolder[];
  feeds: RemoteFeed[];
}

export interface RemoteArticle {
  id: string;
  /** May be absent from the tree: a starred article can outlive its subscription. */
  feedId: string;
  /** Plain text; empty for an untitled post. */
  title: string;
  url: string | null;
  author: string | null;
  /** Untrusted and unsanitised. */
  contentHtml: string;
  imageUrl: string | null;
  publishedAt: number | null;
  isRead: boolean;
  isStarred: boolean;
}

export type RemoteArticleState = Pick<RemoteArticle, 'id' | 'isRead' | 'isStarred'>;

export interface SessionRequest {
  tokenRef: string;
}

/** `POST /sync/pull` */
export interface PullRequest extends SessionRequest {
  /** `null` starts a first sync: unread, then starred, then 30 days of read articles. */
  cursor: string | null;
  /** The `treeDigest` of the last tree that the device stored; `null` requests the tree. */
  treeDigest: string | null;
  /** Feeds to fetch first, where the service allows it. */
  priorityFeedIds: string[];
}

export interface PullResponse {
  /** `null` where the tree matches the request's `treeDigest`, or was not read for this page. */
  tree: (RemoteTree & { digest: string }) | null;
  articles: RemoteArticle[];
  /** State changes, without content. The device requests the ids that it does not hold from `/sync/articles`. */
  states: RemoteArticleState[];
  /** Articles that the service reports as deleted. */
  deletedIds: string[];
  /** The pull could not report every state change, so the next compare must set `isFullCheck`. */
  needsFullCheck: boolean;
  /** The next page's cursor or, after the last page, the next sync's. Valid for any length of time. */
  cursor: string;
  hasMore: boolean;
}

/** `POST /sync/compare`: digests (see `idDigest.ts`) of the id sets that the device has confirmed. */
export interface CompareRequest extends SessionRequest {
  unreadDigest: string;
  starredDigest: string;
  /** Also compares on services whose pull already reports every state change. */
  isFullCheck: boolean;
}

export interface SetDifference {
  /** The service's ids in each bucket whose checksum differs from the device's. */
  buckets: { index: number; ids: string[] }[];
  /** If false, the service's list was truncated, and absence from a bucket proves nothing. */
  isComplete: boolean;
  /** Feeds whose own lists were truncated; absence proves nothing for their articles. */
  truncatedFeedIds: string[];
}

/** A set is `null` where it was not compared. */
export interface CompareResponse {
  unread: SetDifference | null;
  starred: SetDifference | null;
}

/** `POST /sync/articles`. Ids that the service cannot supply are omitted from the response. */
export interface ArticlesRequest extends SessionRequest {
  ids: string[];
}

export interface ArticlesResponse {
  articles: RemoteArticle[];
}

/** `POST /sync/marks`. On a read-later service, read means archived. */
export interface MarksRequest extends SessionRequest {
  field: 'read' | 'starred';
  value: boolean;
  ids: string[];
}

/** An id in neither list was not applied, for the reason in `failure`, and is to be sent again. */
export interface MarksResponse {
  /** Includes ids that the service no longer holds. */
  acceptedIds: string[];
  /** Ids that the service refused permanently. */
  rejected: { id: string; reason: string }[];
  failure: ErrorBody | null;
}

/** `id` is `null` for a folder that the service will create implicitly. */
export interface FolderRef {
  id: string | null;
  name: string;
}

/** Each operation states the target value and is idempotent. */
export type Operation =
  | { kind: 'subscribe'; feedUrl: string; folder: FolderRef | null }
  | { kind: 'unsubscribe'; feedId: string }
  | { kind: 'renameFeed'; feedId: string; title: string }
  /** `folders` is the complete target set; empty means the root, or the default category. */
  | { kind: 'moveFeed'; feedId: string; folders: FolderRef[] }
  | { kind: 'createFolder'; name: string; parentId: string | null }
  | { kind: 'renameFolder'; folderId: string; name: string }
  | { kind: 'moveFolder'; folderId: string; parentId: string | null }
  /** The backend moves the feeds and subfolders out, verifies that the folder is empty, then deletes it. */
  | { kind: 'deleteFolder'; folderId: string }
  | { kind: 'saveArticle'; url: string; title: string };

/** `POST /sync/operation`. A permanent refusal is the error code `rejected`. */
export interface OperationRequest extends SessionRequest {
  operation: Operation;
}

export interface OperationResponse {
  /** The feed as the service now holds it, after `subscribe` and `moveFeed`. */
  feed: RemoteFeed | null;
  /** The folders of `feed`, or the one folder that was created, renamed or moved. Its id may have changed. */
  folders: RemoteFolder[];
}

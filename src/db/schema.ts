import type { Generated, GeneratedAlways, Kysely } from 'kysely';

import type { AccountService, AccountStatus } from '@/domain/accounts';
import type { Failure } from '@/domain/failures';
import type { KindCounts } from '@/domain/queueSummary';
import type { MarkSelection, Scope, Source } from '@/domain/scope';
import type { FeedState, FolderState, ViewMode } from '@/domain/tree';

export type Flag = 0 | 1;

/** JSON text of a `Value`. The optional property exists only in the type. */
export type Json<Value> = string & { readonly parsedType?: Value };

/** The state of one field (read or starred) of one article, relative to its service. */
export const MARK_STATE = {
  settled: 0,
  /** Pending and never sent, so the opposite mark cancels it. */
  queued: 1,
  /** Pending, and a request may have reached the service, so the opposite mark must be sent too. */
  sent: 2,
} as const;

interface AccountsTable {
  id: Generated<number>;
  service: AccountService;
  serverUrl: string | null;
  username: string;
  userId: string;
  status: Generated<AccountStatus>;
  lastFailure: Json<Failure> | null;
  lastSyncAt: number | null;
  pausedUntil: number | null;
  cursor: string | null;
  treeDigest: string | null;
  lastFullCheckAt: number | null;
}

/** `isPresent`, `name` and `parentId` are derived from the layers, by `rebuildTree`. */
interface FoldersTable {
  id: Generated<number>;
  accountId: number;
  remoteId: string | null;
  confirmed: Json<FolderState>;
  local: Generated<Json<Partial<FolderState>>>;
  isPresent: Generated<Flag>;
  name: string;
  parentId: number | null;
  isMustRead: Generated<Flag>;
}

/** `isPresent`, `title`, `folderIds` and `mustReadFolderId` are derived from the layers, by `rebuildTree`. */
interface FeedsTable {
  id: Generated<number>;
  accountId: number;
  remoteId: string | null;
  confirmed: Json<FeedState>;
  local: Generated<Json<Partial<FeedState>>>;
  isPresent: Generated<Flag>;
  title: string;
  folderIds: Generated<Json<number[]>>;
  feedUrl: string;
  urlKey: string;
  siteUrl: string | null;
  viewMode: Generated<ViewMode>;
  postsPer30Days: number | null;
  mustReadOverride: Flag | null;
  mustReadFolderId: number | null;
  isMustRead: GeneratedAlways<Flag>;
  openCount: Generated<number>;
  lastSuccessAt: number | null;
  lastFailure: Json<Failure> | null;
  pausedUntil: number | null;
  etag: string | null;
  lastModified: string | null;
  bodyHash: string | null;
}

/** Integers only: lists, counts and bulk marks touch nothing else. */
interface ArticlesTable {
  id: Generated<number>;
  accountId: number;
  feedId: number;
  publishedAt: number;
  arrivedAt: number;
  remoteHash: number;
  isRead: Flag;
  confirmedRead: Flag;
  readState: Generated<number>;
  /** The change that carries the pending mark, or the discarded change that Restore would bring back. */
  readChangeId: number | null;
  /** The revision of the last action or pull that changed `isRead`. */
  readRevision: Generated<number>;
  /** The revision of the last pull that made the article unread; to an open list, that is a new arrival. */
  unreadRevision: Generated<number>;
  isStarred: Flag;
  confirmedStarred: Flag;
  starState: Generated<number>;
  starChangeId: number | null;
  starRevision: Generated<number>;
}

interface ArticleDetailsTable {
  articleId: number;
  remoteId: string;
  title: string;
  url: string | null;
  author: string | null;
  excerpt: string;
  imageUrl: string | null;
  /** Covers `title`, `url` and `author`. */
  detailsHash: number;
}

interface ArticleBodiesTable {
  articleId: number;
  baseUrl: string | null;
  contentHtml: string;
  extractedHtml: string | null;
}

interface PendingChangesTable {
  id: Generated<number>;
  accountId: number;
  kind: string;
  payload: string;
  /** The feed or folder of a tree edit; see `getTargetKey`. */
  targetKey: string | null;
  createdAt: number;
  attempts: Generated<number>;
  nextAttemptAt: number | null;
  lastFailure: Json<Failure> | null;
  isRejected: Generated<Flag>;
  /** Set once the change is discarded. The row then serves only its receipt's Restore. */
  receiptId: number | null;
  /** The state of a discarded edit's target just after the reset. */
  baseline: string | null;
}

interface ResetReceiptsTable {
  id: Generated<number>;
  createdAt: number;
  counts: Json<KindCounts>;
  restoredCount: number | null;
}

interface BulkMarksTable {
  revision: number;
  createdAt: number;
  scopeTitle: string;
  selection: Json<MarkSelection>;
  articleCount: number;
  isUndone: Generated<Flag>;
  /** Set from the commit of the mark until it has been written to its articles. */
  unappliedScope: Json<Scope> | null;
}

export interface Tables {
  accounts: AccountsTable;
  /** Removed accounts whose credentials a backend still holds. A trigger adds the row. */
  pendingSignOuts: { accountId: number };
  folders: FoldersTable;
  feeds: FeedsTable;
  articles: ArticlesTable;
  articleDetails: ArticleDetailsTable;
  articleBodies: ArticleBodiesTable;
  articleLinks: { articleId: number; url: string; host: string; domain: string };
  articleSearch: { rowid: number; text: string };
  prunedArticles: { feedId: number; remoteId: string };
  pendingChanges: PendingChangesTable;
  /** Unread marks that a service has accepted since its unread list was last compared. */
  unverifiedUnreadMarks: { articleId: number };
  resetReceipts: ResetReceiptsTable;
  bulkMarks: BulkMarksTable;
  savedSearches: { id: Generated<number>; query: string; source: Json<Source> };
  /** The library's revision at recent prunes. */
  revisionTimes: { revision: number; recordedAt: number };
  /** One row. */
  counters: { revision: number; lastArticleId: number; lastIndexedArticleId: number };
}

export type Database = Kysely<Tables>;

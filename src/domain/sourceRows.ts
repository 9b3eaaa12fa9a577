import { isReadLaterService } from './accounts';
import { sumBy } from './collections';
import type { Source } from './scope';
import { getSourceKey } from './sourceKey';
import { flattenFolders, type AccountBranch, type Branch, type FolderBranch } from './sourceTree';
import type { Feed } from './tree';

export type SourcesMode = 'unread' | 'all';

export interface SourcesLayout {
  mode: SourcesMode;
  /** The keys of collapsed account and folder rows. */
  collapsedKeys: readonly string[];
}

interface RowBase {
  key: string;
  /** The key of the enclosing row; `null` for an account. */
  parentKey: string | null;
  depth: number;
  unreadCount: number;
}

interface GroupSummary {
  isCollapsed: boolean;
  failingCount: number;
}

export type AccountRow = RowBase &
  GroupSummary & { kind: 'account'; branch: AccountBranch; areFoldersCollapsed: boolean };
export type FolderRow = RowBase & GroupSummary & { kind: 'folder'; branch: FolderBranch };
/** A feed has one row in each of its folders. */
export type FeedRow = RowBase & { kind: 'feed'; feed: Feed; folderId: number | null };
export type TreeRow = AccountRow | FolderRow | FeedRow;

export function getRowSource(row: TreeRow): Extract<Source, { id: number }> {
  if (row.kind === 'account') return { kind: 'account', id: row.branch.account.id };
  return { kind: row.kind, id: row.kind === 'folder' ? row.branch.folder.id : row.feed.id };
}

export function getRowAccountId(row: TreeRow): number {
  if (row.kind === 'account') return row.branch.account.id;
  return row.kind === 'folder' ? row.branch.folder.accountId : row.feed.accountId;
}

export function getRowName(row: FolderRow | FeedRow): string {
  return row.kind === 'folder' ? row.branch.folder.name : row.feed.title;
}

export function isRowLocalOnly(row: TreeRow): boolean {
  if (row.kind === 'account') return false;
  return row.kind === 'folder' ? row.branch.folder.isLocalOnly : row.feed.isLocalOnly;
}

export function listFolderKeys(branch: Branch): string[] {
  return flattenFolders(branch).map(({ folder }) => getSourceKey({ kind: 'folder', id: folder.id }));
}

/** Lists the visible rows of every account's tree, in display order. */
export function listTreeRows(
  branches: readonly AccountBranch[],
  unreadByFeedId: Readonly<Record<number, number>>,
  { mode, collapsedKeys }: SourcesLayout,
): TreeRow[] {
  const rows: TreeRow[] = [];
  const collapsedKeySet = new Set(collapsedKeys);
  const getUnreadCount = (feed: Feed): number => unreadByFeedId[feed.id] ?? 0;
  // A count of 0 proves nothing about a feed that is failing or has never been fetched.
  const isFeedVisible = (feed: Feed): boolean =>
    mode === 'all' || getUnreadCount(feed) > 0 || feed.lastFailure !== null || feed.lastSuccessAt === null;

  function summarizeGroup(
    key: string,
    { subtreeFeeds }: Branch,
  ): GroupSummary & Pick<RowBase, 'key' | 'unreadCount'> {
    return {
      key,
      isCollapsed: collapsedKeySet.has(key),
      unreadCount: sumBy(subtreeFeeds, getUnreadCount),
      failingCount: subtreeFeeds.filter((feed) => feed.lastFailure !== null).length,
    };
  }

  function appendChildren(branch: Branch, folderId: number | null, parentKey: string, depth: number): void {
    for (const child of branch.folders) {
      if (mode === 'unread' && !child.subtreeFeeds.some(isFeedVisible)) continue;
      const { folder } = child;
      const summary = summarizeGroup(getSourceKey({ kind: 'folder', id: folder.id }), child);
      rows.push({ ...summary, kind: 'folder', parentKey, depth, branch: child });
      if (!summary.isCollapsed) appendChildren(child, folder.id, summary.key, depth + 1);
    }
    for (const feed of branch.feeds.filter(isFeedVisible)) {
      const key = `${parentKey}/feed:${feed.id}`;
      rows.push({ kind: 'feed', key, parentKey, depth, unreadCount: getUnreadCount(feed), feed, folderId });
    }
  }

  for (const branch of branches) {
    const { account } = branch;
    const summary = summarizeGroup(getSourceKey({ kind: 'account', id: account.id }), branch);
    const areFoldersCollapsed = listFolderKeys(branch).every((key) => collapsedKeySet.has(key));
    rows.push({ ...summary, kind: 'account', parentKey: null, depth: 0, branch, areFoldersCollapsed });
    if (!summary.isCollapsed && !isReadLaterService(account.service))
      appendChildren(branch, null, summary.key, 0);
  }
  return rows;
}

/**
 * Returns the nearest of `visibleSources` after (`step` 1) or before (`step` -1) `current`. `allSources` gives the
 * order, because reading `current` can have hidden it. A source that is listed twice is visited once.
 */
export function findAdjacentSource(
  current: Source,
  step: 1 | -1,
  { allSources, visibleSources }: Record<'allSources' | 'visibleSources', readonly Source[]>,
): Source | null {
  const visibleKeys = new Set(visibleSources.map(getSourceKey));
  const entries = [...new Map(allSources.map((source) => [getSourceKey(source), source]))];
  if (step === -1) entries.reverse();
  const currentIndex = entries.findIndex(([key]) => key === getSourceKey(current));
  return entries.slice(currentIndex + 1).find(([key]) => visibleKeys.has(key))?.[1] ?? null;
}

import { isReadLaterService } from './accounts';
import { normalizeSearchText } from './searchText';
import { flattenFolders, type AccountBranch, type FolderBranch } from './sourceTree';
import type { Feed } from './tree';
import { getHost } from './urls';

/** Why a feed or folder is in Must Read, or is not. */
export type MembershipReason = 'own' | 'inherited' | 'excluded' | 'none';

/** The records whose setting changes when something is added to Must Read or removed. */
export interface MembershipTargets {
  folderIds: number[];
  feedIds: number[];
}

export interface Membership {
  isMustRead: boolean;
  reason: MembershipReason;
  /** The flagged folder that an `inherited` or `excluded` reason refers to. */
  flaggedFolderId: number | null;
  targets: MembershipTargets;
}

export interface MembershipEntry extends Membership {
  key: string;
  kind: 'feed' | 'folder';
  name: string;
  accountId: number;
  searchText: string;
}

export function getFeedMembership({ id, isMustRead, mustReadOverride, mustReadFolderId }: Feed): Membership {
  const reasonIfIn = mustReadOverride ? 'own' : 'inherited';
  const reasonIfOut = mustReadFolderId === null ? 'none' : 'excluded';
  return {
    isMustRead,
    reason: isMustRead ? reasonIfIn : reasonIfOut,
    flaggedFolderId: mustReadFolderId,
    targets: { folderIds: [], feedIds: [id] },
  };
}

/** A folder cannot override a flagged ancestor, so below one it is added and removed through its feeds. */
export function getFolderMembership({ folder, flaggedAncestor, subtreeFeeds }: FolderBranch): Membership {
  const folderIds = [folder.id];
  if (!flaggedAncestor) {
    const { isMustRead } = folder;
    const reason = isMustRead ? 'own' : 'none';
    return { isMustRead, reason, flaggedFolderId: null, targets: { folderIds, feedIds: [] } };
  }
  const isMustRead = subtreeFeeds.length === 0 || subtreeFeeds.some((feed) => feed.isMustRead);
  return {
    isMustRead,
    reason: isMustRead ? 'inherited' : 'excluded',
    flaggedFolderId: flaggedAncestor.id,
    targets: { folderIds, feedIds: subtreeFeeds.map((feed) => feed.id) },
  };
}

/** An empty folder below a flagged one has no feed that could carry an exclusion. */
export function canChangeFolderMembership({ flaggedAncestor, subtreeFeeds }: FolderBranch): boolean {
  return flaggedAncestor === null || subtreeFeeds.length > 0;
}

function foldText(text: string): string {
  return normalizeSearchText(text).toLowerCase();
}

function listAccountEntries(branch: AccountBranch): MembershipEntry[] {
  const accountId = branch.account.id;
  const folderEntries = flattenFolders(branch)
    .filter(canChangeFolderMembership)
    .map((child): MembershipEntry => ({
      ...getFolderMembership(child),
      key: `folder-${child.folder.id}`,
      kind: 'folder',
      name: child.path,
      accountId,
      searchText: foldText(child.path),
    }));
  const feedEntries = branch.subtreeFeeds.map((feed): MembershipEntry => ({
    ...getFeedMembership(feed),
    key: `feed-${feed.id}`,
    kind: 'feed',
    name: feed.title,
    accountId,
    searchText: foldText(`${feed.title} ${getHost(feed.feedUrl)}`),
  }));
  return [...folderEntries, ...feedEntries];
}

function compareEntries(first: MembershipEntry, second: MembershipEntry): number {
  if (first.kind !== second.kind) return first.kind === 'folder' ? -1 : 1;
  return Number(first.searchText > second.searchText) - Number(first.searchText < second.searchText);
}

/** Lists everything that can be in Must Read: folders first, then feeds, each by name. */
export function listMembershipEntries(branches: readonly AccountBranch[]): MembershipEntry[] {
  return branches
    .filter(({ account }) => !isReadLaterService(account.service))
    .flatMap(listAccountEntries)
    .sort(compareEntries);
}

/** Keeps the entries whose name or host holds every word of `query`, ignoring case and accents. */
export function searchMembershipEntries(
  entries: readonly MembershipEntry[],
  query: string,
): MembershipEntry[] {
  const words = foldText(query).split(/\s+/);
  return entries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

export function mergeTargets(memberships: readonly Membership[]): MembershipTargets {
  return {
    folderIds: memberships.flatMap(({ targets }) => targets.folderIds),
    feedIds: memberships.flatMap(({ targets }) => targets.feedIds),
  };
}

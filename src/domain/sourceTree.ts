import type { Account } from './accounts';
import { groupBy } from './collections';
import type { Feed, Folder, Tree } from './tree';

export interface Branch {
  folders: FolderBranch[];
  feeds: Feed[];
  /** The feeds of the whole subtree, each once. */
  subtreeFeeds: Feed[];
}

export interface FolderBranch extends Branch {
  folder: Folder;
  /** The names from the account's root down to the folder. */
  path: string;
  /** The nearest ancestor that is flagged Must Read. */
  flaggedAncestor: Folder | null;
}

export interface AccountBranch extends Branch {
  account: Account;
}

/** Nests one account's folders and feeds, in the order of `tree`. */
export function buildAccountBranch(tree: Tree, accountId: number): Branch {
  const foldersByParentId = groupBy(
    tree.folders.filter((folder) => folder.accountId === accountId),
    (folder) => folder.parentId,
  );
  const placements = tree.feeds
    .filter((feed) => feed.accountId === accountId)
    .flatMap((feed) =>
      (feed.folderIds.length === 0 ? [null] : feed.folderIds).map((folderId) => ({ feed, folderId })),
    );
  const placementsByFolderId = groupBy(placements, ({ folderId }) => folderId);

  function buildBranch(folderId: number | null, pathPrefix: string, flaggedAncestor: Folder | null): Branch {
    const folders = (foldersByParentId.get(folderId) ?? []).map((folder) => {
      const path = pathPrefix + folder.name;
      const branch = buildBranch(folder.id, `${path} / `, folder.isMustRead ? folder : flaggedAncestor);
      return { ...branch, folder, path, flaggedAncestor };
    });
    const feeds = (placementsByFolderId.get(folderId) ?? []).map(({ feed }) => feed);
    const subtreeFeeds = [...new Set([...folders.flatMap((branch) => branch.subtreeFeeds), ...feeds])];
    return { folders, feeds, subtreeFeeds };
  }
  return buildBranch(null, '', null);
}

export function buildAccountBranches(accounts: readonly Account[], tree: Tree): AccountBranch[] {
  return accounts.map((account) => ({ ...buildAccountBranch(tree, account.id), account }));
}

/** Lists the folders below `branch` depth first, without the subtree of `excludedFolderId`. */
export function flattenFolders(branch: Branch, excludedFolderId?: number): FolderBranch[] {
  return branch.folders
    .filter(({ folder }) => folder.id !== excludedFolderId)
    .flatMap((child) => [child, ...flattenFolders(child, excludedFolderId)]);
}

/** A destination in an account: an existing folder, its root (`folderId` null), or a new folder at its root. */
export type FolderChoice = { kind: 'existing'; folderId: number | null } | { kind: 'new'; name: string };

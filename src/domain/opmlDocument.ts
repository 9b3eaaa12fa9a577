import type { OpmlDocument } from '@riffle/feeds/opml';
import { getUrlKey } from '@riffle/feeds/urls';

import { groupBy, indexById } from './collections';
import { getFolderPath, type Tree } from './tree';

/** Lists a feed once per folder that holds it. Folders with the same path in several accounts merge. */
export function buildOpmlDocument(tree: Tree, accountIds: readonly number[]): OpmlDocument {
  const foldersById = indexById(tree.folders);
  const getNamePath = (folderId: number | null): string[] =>
    getFolderPath(foldersById, folderId)
      .flatMap((id) => foldersById.get(id)?.name ?? [])
      .reverse();

  const folders = tree.folders
    .filter((folder) => accountIds.includes(folder.accountId))
    .map(({ id, isMustRead }) => ({ path: getNamePath(id), isMustRead }));
  const isInMustReadFolder = createMustReadPredicate(folders);

  const feeds = tree.feeds
    .filter((feed) => accountIds.includes(feed.accountId))
    .flatMap((feed) =>
      (feed.folderIds.length > 0 ? feed.folderIds : [null]).map(getNamePath).map((folder) => ({
        url: feed.feedUrl,
        title: feed.title,
        siteUrl: feed.siteUrl,
        folder,
        // A merged folder can carry another account's flag, which must not apply to this feed.
        mustRead: feed.mustReadOverride ?? (!feed.isMustRead && isInMustReadFolder(folder) ? false : null),
        isMustRead: feed.isMustRead,
      })),
    );
  const listings = groupBy(feeds, (feed) => [...feed.folder, getUrlKey(feed.url)].join('\n'));
  const uniqueFeeds = [...listings.values()].flatMap(
    (copies) => copies.find((feed) => feed.isMustRead) ?? copies.slice(0, 1),
  );
  return { folders, feeds: uniqueFeeds, invalid: [] };
}

/** Returns a predicate: whether the folder at a path, or one of its ancestors, is flagged Must Read. */
export function createMustReadPredicate(
  folders: OpmlDocument['folders'],
): (path: readonly string[]) => boolean {
  const flaggedKeys = new Set(
    folders.filter((folder) => folder.isMustRead).map((folder) => folder.path.join('\n')),
  );
  return (path) => path.some((_name, index) => flaggedKeys.has(path.slice(0, index + 1).join('\n')));
}

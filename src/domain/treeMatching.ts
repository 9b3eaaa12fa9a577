import type { RemoteFeed, RemoteFolder, RemoteTree } from '@riffle/contract';
import { getUrlKey } from '@riffle/feeds/urls';

import { groupBy } from './collections';
import { isSameName } from './tree';

interface StoredFeed {
  id: number;
  remoteId: string | null;
  urlKey: string;
  confirmed: { isPresent: boolean; folderIds: number[] };
}

interface StoredFolder {
  id: number;
  remoteId: string | null;
  /** The visible name, which may come from a change whose reply was lost. */
  name: string;
  isPresent: number;
}

/** Whether `remote` is another feed, to which the service has given the id of the removed feed `stored`. */
export function isIdReused(stored: StoredFeed, remote: RemoteFeed): boolean {
  // A feed that is known only from its articles has no URL.
  return !stored.confirmed.isPresent && stored.urlKey !== '' && stored.urlKey !== getUrlKey(remote.feedUrl);
}

/** Maps remote feed ids to stored feeds: by id, else by URL, as for a subscribe whose reply was lost. */
export function matchFeeds(
  stored: readonly StoredFeed[],
  remote: readonly RemoteFeed[],
): Map<string, number> {
  const remoteIds = new Set(remote.map((feed) => feed.id));
  const matches = new Map<string, number>();
  const unmatched: StoredFeed[] = [];
  for (const feed of stored) {
    if (feed.remoteId !== null && remoteIds.has(feed.remoteId)) matches.set(feed.remoteId, feed.id);
    else unmatched.push(feed);
  }
  const unmatchedByUrlKey = groupBy(unmatched, (feed) => feed.urlKey);
  for (const feed of remote.filter(({ id }) => !matches.has(id))) {
    const match = unmatchedByUrlKey.get(getUrlKey(feed.feedUrl))?.pop();
    if (match) matches.set(feed.id, match.id);
  }
  return matches;
}

/**
 * Maps remote folder ids to stored folders: by id, else by name, else by contents.
 * The last recognises a rename on a service that derives a folder's id from its name.
 */
export function matchFolders(
  stored: { feeds: readonly StoredFeed[]; folders: readonly StoredFolder[] },
  remote: RemoteTree,
): Map<string, number> {
  const hasMostFeedsOf = (folder: StoredFolder, remoteFolder: RemoteFolder): boolean => {
    const formerFeeds = stored.feeds.filter((feed) => feed.confirmed.folderIds.includes(folder.id));
    const formerIds = new Set(formerFeeds.map((feed) => feed.remoteId));
    const shared = remote.feeds.filter(
      (feed) => formerIds.has(feed.id) && feed.folderIds.includes(remoteFolder.id),
    );
    return shared.length * 2 > formerIds.size;
  };
  const matchers: ((folder: StoredFolder, remoteFolder: RemoteFolder) => boolean)[] = [
    (folder, remoteFolder) => folder.remoteId === remoteFolder.id,
    (folder, remoteFolder) => folder.isPresent === 1 && isSameName(folder.name, remoteFolder.name),
    (folder, remoteFolder) => isSameName(folder.name, remoteFolder.name),
    hasMostFeedsOf,
  ];

  const matches = new Map<string, number>();
  let unmatched = [...stored.folders].sort((first, second) => second.id - first.id);
  for (const isMatch of matchers) {
    for (const remoteFolder of remote.folders.filter(({ id }) => !matches.has(id))) {
      const match = unmatched.find((folder) => isMatch(folder, remoteFolder));
      if (!match) continue;
      matches.set(remoteFolder.id, match.id);
      unmatched = unmatched.filter((folder) => folder !== match);
    }
  }
  return matches;
}

import type { OpmlDocument, OpmlFeed } from '@riffle/feeds/opml';
import { getUrlKey } from '@riffle/feeds/urls';

import { groupBy, splitIntoChunks } from '@/domain/collections';
import { truncateText } from '@/domain/folderNames';
import type { ImportResult } from '@/domain/importReport';
import { createMustReadPredicate } from '@/domain/opmlDocument';
import { EditError, MAX_FEED_TITLE_LENGTH } from '@/domain/tree';

import { setFoldersMustRead } from './mustRead';
import { importFolders } from './opmlFolders';
import type { Database } from './schema';
import { toFlag, toSqlList } from './sqlHelpers';
import { editTree, type TreeEditor } from './treeEditor';

const MIN_CHUNK_SIZE = 100;
/** Each chunk reloads the whole tree, so a bound on their number keeps the import linear. */
const MAX_CHUNK_COUNT = 10;

export interface ImportProgress {
  doneCount: number;
  totalCount: number;
}

interface ImportOptions {
  accountId: number;
  now: number;
  onProgress?: (progress: ImportProgress) => void;
}

/** A feed that is listed several times keeps its first folder, and is Must Read if any listing is. */
function listUniqueFeeds({ feeds, folders }: OpmlDocument): OpmlFeed[] {
  const isInMustReadFolder = createMustReadPredicate(folders);
  const isMustRead = (feed: OpmlFeed): boolean => feed.mustRead ?? isInMustReadFolder(feed.folder);
  return [...groupBy(feeds, (feed) => getUrlKey(feed.url)).values()].flatMap(([first, ...others]) => {
    if (!first) return [];
    return !isMustRead(first) && others.some(isMustRead) ? { ...first, mustRead: true } : first;
  });
}

/** Returns the feed's id, or `null` if the account already has the feed. */
async function subscribeIfNew(
  editor: TreeEditor,
  feed: OpmlFeed,
  folderId: number | null,
): Promise<number | null> {
  const title = feed.title === feed.url ? '' : truncateText(feed.title, MAX_FEED_TITLE_LENGTH);
  try {
    const feedId = await editor.subscribe({ feedUrl: feed.url, title, siteUrl: feed.siteUrl, folderId });
    // Without a rename, the feed's own title would replace the file's.
    if (title) await editor.applyEdit({ kind: 'renameFeed', feedId, title });
    return feedId;
  } catch (error) {
    if (error instanceof EditError && error.code === 'already_subscribed') return null;
    throw error;
  }
}

/** Never replaces a feed's own setting. */
async function importMustRead(tx: Database, accountId: number, feeds: readonly OpmlFeed[]): Promise<void> {
  for (const [mustRead, group] of groupBy(feeds, (feed) => feed.mustRead)) {
    if (mustRead === null) continue;
    await tx
      .updateTable('feeds')
      .set({ mustReadOverride: toFlag(mustRead) })
      .where((eb) => eb.and({ accountId, mustReadOverride: null }))
      .where('urlKey', 'in', toSqlList(group.map((feed) => getUrlKey(feed.url))))
      .execute();
  }
}

/** Adds a document's folders and feeds to an account. Importing it again completes an interrupted import. */
export async function importOpml(
  db: Database,
  document: OpmlDocument,
  { onProgress, ...target }: ImportOptions,
): Promise<ImportResult> {
  const { accountId } = target;
  const feeds = listUniqueFeeds(document);
  const newFeeds: ImportResult['newFeeds'] = [];
  const existingFeeds: ImportResult['existingFeeds'] = [];
  const reportProgress = (): void =>
    onProgress?.({ doneCount: newFeeds.length + existingFeeds.length, totalCount: feeds.length });

  reportProgress();
  const { getFolderId, renamedFolders } = await editTree(db, target, (editor) =>
    importFolders(editor, document.folders),
  );
  for (const chunk of splitIntoChunks(
    feeds,
    Math.max(MIN_CHUNK_SIZE, Math.ceil(feeds.length / MAX_CHUNK_COUNT)),
  )) {
    await editTree(db, target, async (editor, tx) => {
      for (const feed of chunk) {
        const id = await subscribeIfNew(editor, feed, getFolderId(feed.folder));
        if (id === null) existingFeeds.push({ title: feed.title, url: feed.url });
        else newFeeds.push({ id, title: feed.title, url: feed.url });
      }
      await importMustRead(tx, accountId, chunk);
    });
    reportProgress();
  }
  const mustReadFolderIds = document.folders.flatMap(({ path, isMustRead }) =>
    isMustRead ? (getFolderId(path) ?? []) : [],
  );
  await setFoldersMustRead(db, mustReadFolderIds, true);
  return { accountId, newFeeds, existingFeeds, invalidFeeds: document.invalid, renamedFolders };
}

import type { ParsedFeed } from '@riffle/feeds/feed';
import { matchStoredItems } from '@riffle/feeds/identity';

import { listFeedArticleKeys, listPrunedArticleKeys } from '@/db/localFeeds';

import type { SyncRun } from '../environment';
import { storeArticles } from '../storeArticles';

/** Stores a Local feed's items, and returns whether the document shares any item with what was held. */
export async function storeFeedItems(
  { db, account, getTime }: SyncRun,
  feedId: number,
  document: ParsedFeed,
): Promise<{ hasKnownItems: boolean }> {
  // An item's id is unique within its feed; a remote id must be unique within its account.
  const idPrefix = `${feedId}:`;
  const pruned = await listPrunedArticleKeys(db, feedId);
  const prunedIds = new Set(pruned.map(({ remoteId }) => remoteId));
  const stored = [...(await listFeedArticleKeys(db, feedId)), ...pruned].map(({ remoteId, ...keys }) => ({
    ...keys,
    id: remoteId.slice(idPrefix.length),
  }));
  const items = matchStoredItems(document.items, stored);

  const articles = items
    .map(({ id, link, ...item }) => ({
      ...item,
      id: idPrefix + id,
      url: link,
      feedId,
      siteUrl: document.siteUrl,
      isRead: false,
      isStarred: false,
    }))
    .filter((article) => !prunedIds.has(article.id))
    // Feeds list their newest item first, and among equal dates the highest article id sorts first.
    .reverse();
  await storeArticles(db, account.id, articles, getTime());

  const storedIds = new Set(stored.map(({ id }) => id));
  return { hasKnownItems: items.some(({ id }) => storedIds.has(id)) };
}

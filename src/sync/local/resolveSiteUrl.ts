import { getUrlKey } from '@riffle/feeds/urls';

import { updateFeeds } from '@/db/feeds';
import type { LocalFeed } from '@/db/localFeeds';
import { parseJson } from '@/db/sqlHelpers';
import { editTree } from '@/db/treeEditor';
import { listFeedRows } from '@/db/treeLayers';

import type { SyncRun } from '../environment';

/** Whether the feed was added without discovery, as happens offline, and so its URL may be a site's. */
export function hasUncheckedUrl(feed: LocalFeed): boolean {
  return feed.lastSuccessAt === null && parseJson(feed.confirmed).title === getUrlKey(feed.feedUrl);
}

/**
 * Replaces the feed's URL with that of the site's first feed.
 * If the account already has that feed, it unsubscribes this one and returns `null`.
 */
export async function resolveSiteUrl(run: SyncRun, feed: LocalFeed): Promise<LocalFeed | null> {
  const feedUrl = (await run.findFeeds(feed.feedUrl))[0]?.feedUrl ?? feed.feedUrl;
  const urlKey = getUrlKey(feedUrl);
  const accountId = run.account.id;
  return editTree(run.db, { accountId, now: run.getTime() }, async (editor, tx) => {
    const rows = await listFeedRows(tx, { accountId });
    if (rows.some((row) => row.isPresent && row.urlKey === urlKey && row.id !== feed.id)) {
      await editor.applyEdit({ kind: 'unsubscribe', feedId: feed.id });
      return null;
    }
    await updateFeeds(tx, [feed.id], { feedUrl, urlKey });
    return { ...feed, feedUrl };
  });
}

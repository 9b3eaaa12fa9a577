import { updatePostingRates } from '@/db/feeds';
import { listLocalFeeds } from '@/db/localFeeds';
import { parseNullableJson, runInTransaction } from '@/db/sqlHelpers';
import { rebuildTree } from '@/db/treeLayers';
import { MINUTE_MS } from '@/domain/time';

import type { SyncRun } from '../environment';
import { isPaused, isPullDue } from '../schedule';
import { FeedRefresh } from './feedRefresh';

const MIN_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Fetches every feed if a refresh is due, and otherwise only new ones. Returns whether it was due. */
export async function refreshLocalAccount(run: SyncRun): Promise<boolean> {
  const { db, account, getTime } = run;
  const allFeeds = await listLocalFeeds(db, account.id);
  const newFeeds = allFeeds.filter((feed) => feed.lastSuccessAt === null && feed.lastFailure === null);
  const hasOnlyNewFeeds = newFeeds.length > 0 && newFeeds.length === allFeeds.length;
  const isDue = hasOnlyNewFeeds || isPullDue(run, MIN_REFRESH_INTERVAL_MS);
  const feeds = isDue
    ? allFeeds.filter((feed) => !isPaused(feed.pausedUntil, parseNullableJson(feed.lastFailure), getTime()))
    : newFeeds;
  if (feeds.length === 0) return isDue;
  try {
    await new FeedRefresh(run, feeds).refreshFeeds();
  } finally {
    await runInTransaction(db, (tx) => rebuildTree(tx, account.id));
    await updatePostingRates(db, account.id, getTime());
    run.notifyChange(['tree']);
  }
  return isDue;
}

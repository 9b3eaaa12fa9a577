import pLimit, { type LimitFunction } from 'p-limit';

import { updateFeeds, updatePostingRates } from '@/db/feeds';
import { findLocalFeed, listLocalFeeds, type LocalFeed } from '@/db/localFeeds';
import { parseNullableJson, runInTransaction, toJson } from '@/db/sqlHelpers';
import { rebuildTree } from '@/db/treeLayers';
import {
  FailureError,
  isConnectionFailure,
  OFFLINE_FAILURE,
  toFailure,
  type Failure,
} from '@/domain/failures';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { getHost } from '@/domain/urls';

import type { SyncRun } from '../environment';
import { isPaused, isPullDue } from '../schedule';
import { fetchFeedIfChanged, storeFetchedFeed } from './refreshFeed';
import { hasUncheckedUrl, resolveSiteUrl } from './resolveSiteUrl';

const MAX_CONCURRENT_FEEDS = 16;
const MAX_CONCURRENT_FEEDS_PER_HOST = 4;
/** One feed can be parsed while another is written. More would only delay the screen's queries. */
const MAX_CONCURRENT_STORES = 2;
const MIN_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

interface HostState {
  limitConcurrency: LimitFunction;
  /** Set once the host asks for a pause. Its remaining feeds then fail with this, without a request. */
  throttleFailure: Failure | null;
}

/** One pass over a list of feeds. */
class FeedRefresh {
  private readonly limitFeeds = pLimit(MAX_CONCURRENT_FEEDS);
  private readonly limitStores = pLimit(MAX_CONCURRENT_STORES);
  private readonly hosts = new Map<string, HostState>();
  private readonly unchangedFeedIds: number[] = [];
  /** Set by a failure that is no fault of any feed. The remaining feeds are then skipped. */
  private accountFailure: Failure | null = null;

  constructor(private readonly run: SyncRun) {}

  async refreshFeeds(feeds: readonly LocalFeed[]): Promise<void> {
    const { db, getTime, reportProgress } = this.run;
    let fetchedCount = 0;
    reportProgress({ phase: 'fetching', fetchedCount, feedCount: feeds.length });
    await Promise.all(
      feeds.map(async (feed) => {
        const host = this.getHostState(feed);
        await host.limitConcurrency(() => this.limitFeeds(() => this.refreshFeed(feed.id, host)));
        fetchedCount += 1;
        reportProgress({ phase: 'fetching', fetchedCount, feedCount: feeds.length });
      }),
    );
    await updateFeeds(db, this.unchangedFeedIds, { lastSuccessAt: getTime(), lastFailure: null });
    if (this.accountFailure) throw new FailureError(this.accountFailure);
  }

  private getHostState(feed: LocalFeed): HostState {
    const hostName = getHost(feed.feedUrl);
    const host = this.hosts.get(hostName) ?? {
      limitConcurrency: pLimit(MAX_CONCURRENT_FEEDS_PER_HOST),
      throttleFailure: null,
    };
    this.hosts.set(hostName, host);
    return host;
  }

  private async fetchAndStore(feed: LocalFeed): Promise<void> {
    const response = await fetchFeedIfChanged(this.run, feed);
    if (response) await this.limitStores(() => storeFetchedFeed(this.run, feed.id, response));
    else this.unchangedFeedIds.push(feed.id);
  }

  private async retryAsSite(feed: LocalFeed, error: unknown): Promise<void> {
    if (toFailure(error).code !== 'not_a_feed' || !hasUncheckedUrl(feed)) throw error;
    const resolvedFeed = await resolveSiteUrl(this.run, feed);
    if (resolvedFeed) await this.fetchAndStore(resolvedFeed);
  }

  private async refreshFeed(feedId: number, host: HostState): Promise<void> {
    // A pass can take minutes, during which the feed or its account may be removed.
    const feed = await findLocalFeed(this.run.db, feedId);
    if (!feed || this.accountFailure) return;
    try {
      if (host.throttleFailure) throw new FailureError(host.throttleFailure);
      await this.fetchAndStore(feed).catch((error: unknown) => this.retryAsSite(feed, error));
    } catch (error) {
      const failure = this.run.isOnline() ? toFailure(error) : OFFLINE_FAILURE;
      if (isConnectionFailure(failure) || failure.code === 'rate_limited') this.accountFailure = failure;
      else await this.recordFeedFailure(feed, host, failure);
    }
  }

  private recordFeedFailure(feed: LocalFeed, host: HostState, failure: Failure): Promise<void> {
    const { retryAfterSeconds } = failure;
    if (retryAfterSeconds !== undefined) host.throttleFailure = failure;
    return updateFeeds(this.run.db, [feed.id], {
      lastFailure: toJson(failure),
      pausedUntil:
        retryAfterSeconds === undefined ? null : this.run.getTime() + retryAfterSeconds * SECOND_MS,
    });
  }
}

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
    await new FeedRefresh(run).refreshFeeds(feeds);
  } finally {
    await runInTransaction(db, (tx) => rebuildTree(tx, account.id));
    await updatePostingRates(db, account.id, getTime());
    run.notifyChange(['tree']);
  }
  return isDue;
}

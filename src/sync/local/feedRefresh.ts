import pLimit from 'p-limit';

import type { FeedResponse } from '@/api/backendApi';
import { updateFeeds } from '@/db/feeds';
import { findLocalFeeds, type LocalFeed } from '@/db/localFeeds';
import { toJson } from '@/db/sqlHelpers';
import {
  FailureError,
  isConnectionFailure,
  OFFLINE_FAILURE,
  toFailure,
  type Failure,
} from '@/domain/failures';
import { SECOND_MS } from '@/domain/time';

import type { SyncRun } from '../environment';
import { planWorkers, takeBatch, type HostState } from './hostQueues';
import { assertFeedFetched, storeFetchedFeed, toFeedRequest } from './refreshFeed';
import { hasUncheckedUrl, resolveSiteUrl } from './resolveSiteUrl';

const MAX_CONCURRENT_REQUESTS = 16;
/** One feed can be parsed while another is written. More would only delay the screen's queries. */
const MAX_CONCURRENT_STORES = 2;
/** Each report renders the account's row, which costs more than checking an unchanged feed. */
const MIN_PROGRESS_INTERVAL_MS = 100;

/** One pass over a list of feeds. */
export class FeedRefresh {
  private readonly limitRequests = pLimit(MAX_CONCURRENT_REQUESTS);
  private readonly limitStores = pLimit(MAX_CONCURRENT_STORES);
  private readonly unchangedFeedIds: number[] = [];
  /** Set by a failure that is no fault of any feed. The remaining feeds are then skipped. */
  private accountFailure: Failure | null = null;
  private fetchedCount = 0;
  private progressReportedAt = -Infinity;

  constructor(
    private readonly run: SyncRun,
    private readonly feeds: readonly LocalFeed[],
  ) {}

  async refreshFeeds(): Promise<void> {
    const { db, getTime } = this.run;
    this.advanceProgress(0);
    await Promise.all(planWorkers(this.feeds).map((host) => this.drainQueue(host)));
    await updateFeeds(db, this.unchangedFeedIds, { lastSuccessAt: getTime(), lastFailure: null });
    if (this.accountFailure) throw new FailureError(this.accountFailure);
  }

  private advanceProgress(feedCount: number): void {
    this.fetchedCount += feedCount;
    const now = this.run.getTime();
    if (now - this.progressReportedAt < MIN_PROGRESS_INTERVAL_MS) return;
    this.progressReportedAt = now;
    this.run.reportProgress({
      phase: 'fetching',
      fetchedCount: this.fetchedCount,
      feedCount: this.feeds.length,
    });
  }

  private async drainQueue(host: HostState): Promise<void> {
    while (host.queue.length > 0 && !this.accountFailure) {
      const feedIds = takeBatch(host, this.run.maxNextFeeds).map(({ id }) => id);
      const remainingFeeds = await this.limitRequests(() => this.refreshBatch(feedIds, host));
      host.queue.unshift(...remainingFeeds);
      this.advanceProgress(feedIds.length - remainingFeeds.length);
    }
  }

  /** Sends one request, and returns the feeds that it did not reach. */
  private async refreshBatch(feedIds: number[], host: HostState): Promise<LocalFeed[]> {
    // A pass can take minutes, during which a feed or its account may be removed.
    const feeds = await findLocalFeeds(this.run.db, feedIds);
    const [firstFeed, ...nextFeeds] = feeds;
    if (!firstFeed || this.accountFailure) return [];
    const response = this.sendRequest(firstFeed, nextFeeds, host);
    // A failed request concerns its first feed.
    const { unchangedCount } = await response.catch(() => ({ unchangedCount: 0 }));
    this.unchangedFeedIds.push(...feeds.slice(0, unchangedCount).map(({ id }) => id));
    const [answeredFeed, ...remainingFeeds] = feeds.slice(unchangedCount);
    if (answeredFeed) await this.recordOutcome(answeredFeed, response, host);
    return remainingFeeds;
  }

  private async sendRequest(feed: LocalFeed, nextFeeds: LocalFeed[], host: HostState): Promise<FeedResponse> {
    if (host.throttleFailure) throw new FailureError(host.throttleFailure);
    return this.run.fetchFeed({ ...toFeedRequest(feed), nextFeeds: nextFeeds.map(toFeedRequest) });
  }

  private async recordOutcome(
    feed: LocalFeed,
    response: Promise<FeedResponse>,
    host: HostState,
  ): Promise<void> {
    try {
      await this.storeResponse(feed, response).catch((error: unknown) => this.retryAsSite(feed, error));
    } catch (error) {
      const failure = this.run.isOnline() ? toFailure(error) : OFFLINE_FAILURE;
      if (isConnectionFailure(failure) || failure.code === 'rate_limited') this.accountFailure = failure;
      else await this.recordFeedFailure(feed, host, failure);
    }
  }

  private async storeResponse(feed: LocalFeed, pendingResponse: Promise<FeedResponse>): Promise<void> {
    const response = await pendingResponse;
    if (response.status === 304) {
      this.unchangedFeedIds.push(feed.id);
      return;
    }
    assertFeedFetched(response, this.run.getTime());
    await this.limitStores(() => storeFetchedFeed(this.run, feed.id, response));
  }

  private async retryAsSite(feed: LocalFeed, error: unknown): Promise<void> {
    if (toFailure(error).code !== 'not_a_feed' || !hasUncheckedUrl(feed)) throw error;
    const resolvedFeed = await resolveSiteUrl(this.run, feed);
    if (resolvedFeed) await this.storeResponse(resolvedFeed, this.run.fetchFeed(toFeedRequest(resolvedFeed)));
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

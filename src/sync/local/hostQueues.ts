import type { LocalFeed } from '@/db/localFeeds';
import { groupBy } from '@/domain/collections';
import type { Failure } from '@/domain/failures';
import { getHost } from '@/domain/urls';

const MAX_CONCURRENT_REQUESTS_PER_HOST = 4;

export interface HostState {
  /** The feeds that no request has taken yet, in the order of fetching. */
  queue: LocalFeed[];
  /** An equal share of the host's feeds for each of its concurrent requests. */
  feedsPerWorker: number;
  /** Set once the host asks for a pause. Its remaining feeds then fail with this, without a request. */
  throttleFailure: Failure | null;
}

/** Returns each host's state once for each of its concurrent requests, in the order of `feeds`. */
export function planWorkers(feeds: readonly LocalFeed[]): HostState[] {
  const hostByLeadingFeed = new Map<LocalFeed, HostState>();
  for (const queue of groupBy(feeds, (feed) => getHost(feed.feedUrl)).values()) {
    const feedsPerWorker = Math.ceil(queue.length / MAX_CONCURRENT_REQUESTS_PER_HOST);
    const host: HostState = { queue, feedsPerWorker, throttleFailure: null };
    for (const feed of queue.slice(0, MAX_CONCURRENT_REQUESTS_PER_HOST)) hostByLeadingFeed.set(feed, host);
  }
  return feeds.flatMap((feed) => hostByLeadingFeed.get(feed) ?? []);
}

function canBeUnchanged({ etag, lastModified, lastFailure }: LocalFeed): boolean {
  return (etag !== null || lastModified !== null) && lastFailure === null;
}

/** Removes the first feed from the host's queue, along with those after it that the same request can check. */
export function takeBatch({ queue, feedsPerWorker }: HostState, maxNextFeeds: number): LocalFeed[] {
  const maxCount = Math.min(maxNextFeeds + 1, feedsPerWorker);
  const endIndex = queue.slice(0, maxCount).findIndex((feed) => !canBeUnchanged(feed));
  return queue.splice(0, endIndex === -1 ? maxCount : Math.max(endIndex, 1));
}

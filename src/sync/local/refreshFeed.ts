import type { FeedRequest } from '@riffle/contract';
import { parseFeed } from '@riffle/feeds/feed';
import { getUrlKey } from '@riffle/feeds/urls';

import type { FeedResponse } from '@/api/backendApi';
import { updateFeeds } from '@/db/feeds';
import { findLocalFeeds, type LocalFeed } from '@/db/localFeeds';
import { parseJson, toJson } from '@/db/sqlHelpers';
import { createStatusFailure, FailureError } from '@/domain/failures';
import { SECOND_MS } from '@/domain/time';

import type { SyncRun } from '../environment';
import { storeFeedItems } from './storeFeedItems';

const DEFAULT_RETRY_AFTER_SECONDS = 5 * 60;
const MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60;

function getRetryAfterSeconds({ status, retryAfter }: FeedResponse, now: number): number | undefined {
  if (retryAfter === null) return status === 429 ? DEFAULT_RETRY_AFTER_SECONDS : undefined;
  // An HTTP date has the format of `toUTCString`, which every engine must parse.
  const seconds = /^\d+$/.test(retryAfter) ? Number(retryAfter) : (Date.parse(retryAfter) - now) / SECOND_MS;
  return Number.isNaN(seconds)
    ? DEFAULT_RETRY_AFTER_SECONDS
    : Math.min(Math.ceil(seconds), MAX_RETRY_AFTER_SECONDS);
}

/** Builds the conditional request for `feed`. */
export function toFeedRequest({ feedUrl, etag, lastModified }: LocalFeed): FeedRequest {
  return { url: feedUrl, etag, lastModified };
}

export function assertFeedFetched(response: FeedResponse, now: number): void {
  if (response.status === 200) return;
  throw new FailureError({
    ...createStatusFailure(response.status),
    retryAfterSeconds: getRetryAfterSeconds(response, now),
  });
}

/** Parses and stores a fetched feed. Its validators are written last, so an interrupted store is repeated. */
export async function storeFetchedFeed(run: SyncRun, feedId: number, response: FeedResponse): Promise<void> {
  const bodyHash = await run.hashBytes(response.bytes);
  // The reader may have unsubscribed, or subscribed again, during the request.
  const [feed] = await findLocalFeeds(run.db, [feedId]);
  if (!feed) return;
  const { etag, lastModified, finalUrl } = response;
  let isSameFeed = bodyHash === feed.bodyHash;
  let metadata = {};
  if (bodyHash !== feed.bodyHash) {
    const document = parseFeed(response.bytes, { url: finalUrl, contentType: response.contentType });
    isSameFeed = (await storeFeedItems(run, feed.id, document)).hasKnownItems;
    const confirmed = parseJson(feed.confirmed);
    metadata = {
      siteUrl: document.siteUrl,
      confirmed: toJson({ ...confirmed, title: document.title || confirmed.title }),
    };
    run.notifyChange(['articles']);
  }
  // A captive portal redirects permanently too, so the target must prove to be this feed.
  const feedUrl = response.isPermanentRedirect && isSameFeed ? finalUrl : feed.feedUrl;
  await updateFeeds(run.db, [feed.id], {
    ...metadata,
    feedUrl,
    urlKey: getUrlKey(feedUrl),
    etag,
    lastModified,
    bodyHash,
    lastSuccessAt: run.getTime(),
    lastFailure: null,
  });
}

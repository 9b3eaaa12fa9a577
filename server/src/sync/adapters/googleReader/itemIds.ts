import { z } from 'zod';
import type { IdList, IdSetName } from '../../adapter.ts';
import type { Params } from '../../serviceHttp.ts';
import { remoteId } from '../shared/fields.ts';
import { collectIds, collectOverlappingIds, OVERLAP_ROW_COUNT, type IdPage } from '../shared/paging.ts';
import { FEED_PREFIX, type ReaderApi } from './api.ts';
import { continuation, READING_LIST, STATES } from './items.ts';

const itemRefsSchema = z.object({ itemRefs: z.array(z.object({ id: z.string().min(1) })), continuation });
const unreadCountsSchema = z.object({
  unreadcounts: z.array(z.object({ id: z.string(), newestItemTimestampUsec: remoteId })),
});

async function listStreamIds(api: ReaderApi, filter: Params): Promise<IdList> {
  const { maxIdsPerPage, dropsFirstRow } = api.dialect;
  let isCapped = false;
  async function fetchPage(token: string | null): Promise<IdPage> {
    const query = { ...filter, n: maxIdsPerPage, c: token };
    const response = await api.read(itemRefsSchema, 'stream/items/ids', query);
    const ids = response.itemRefs.map(({ id }) => id);
    isCapped = ids.length >= maxIdsPerPage;
    if (!response.continuation) return { ids, nextToken: null };
    return { ids, nextToken: (dropsFirstRow && ids.at(-OVERLAP_ROW_COUNT)) || response.continuation };
  }
  const { ids, isComplete } = await (dropsFirstRow ? collectOverlappingIds : collectIds)(fetchPage);
  return { ids, isComplete: isComplete && !isCapped };
}

/** Lists the members of `set` in the feed `feedId`, or else in all feeds that are not hidden. */
export function listItemIds(api: ReaderApi, set: IdSetName, feedId?: string): Promise<IdList> {
  if (set === 'unread') return listStreamIds(api, { s: feedId ?? READING_LIST, xt: STATES.read });
  return listStreamIds(api, feedId ? { s: feedId, it: STATES.starred } : { s: STATES.starred });
}

/**
 * FreshRSS does not report which feeds are hidden. It does report each feed's newest item, whose timestamp is
 * its id, and the reading list lacks that item if the feed is hidden.
 */
export async function findHiddenFeedIds(api: ReaderApi): Promise<string[]> {
  const { unreadcounts } = await api.read(unreadCountsSchema, 'unread-count');
  const feeds = unreadcounts
    .map(({ id, newestItemTimestampUsec }) => ({ id, newestItemId: newestItemTimestampUsec }))
    .filter(({ id, newestItemId }) => id.startsWith(FEED_PREFIX) && newestItemId !== '0');
  if (feeds.length === 0) return [];
  const oldestUsec = Math.min(...feeds.map(({ newestItemId }) => Number(newestItemId)));
  const { ids } = await listStreamIds(api, { s: READING_LIST, ot: Math.floor(oldestUsec / 1e6) });
  return feeds.filter(({ newestItemId }) => !ids.has(newestItemId)).map(({ id }) => id);
}

import { z } from 'zod';
import type { IdList, IdSetName } from '../../adapter.ts';
import type { Params } from '../../serviceHttp.ts';
import {
  collectIds,
  collectOverlappingIds,
  mergeIdLists,
  OVERLAP_ROW_COUNT,
  type IdPage,
} from '../shared/paging.ts';
import { mapConcurrently } from '../shared/requests.ts';
import type { ReaderApi } from './api.ts';
import { continuation, READING_LIST, STATES } from './items.ts';
import { listSubscriptions } from './tree.ts';

const itemRefsSchema = z.object({ itemRefs: z.array(z.object({ id: z.string().min(1) })), continuation });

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

export async function listItemIds(api: ReaderApi, set: IdSetName): Promise<IdList> {
  if (set === 'starred') return listStreamIds(api, { s: STATES.starred });
  const subscriptions = api.dialect.hasHiddenFeeds ? await listSubscriptions(api) : [];
  const separateFeedIds = subscriptions
    .filter((feed) => feed['frss:priority'] === 'feed')
    .map(({ id }) => id);
  return mergeIdLists(
    await mapConcurrently([READING_LIST, ...separateFeedIds], (streamId) =>
      listStreamIds(api, { s: streamId, xt: STATES.read }),
    ),
  );
}

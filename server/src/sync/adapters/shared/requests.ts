import pLimit from 'p-limit';
import { hasUpstreamStatus } from '../../serviceErrors.ts';

const MAX_CONCURRENT_REQUESTS = 4;

/** Calls `load` on first use only. */
export function memoizeResult<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () => (result ??= load());
}

/** Keeps the order of `items`, and starts no further request after one fails. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  fetchOne: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  try {
    return await limit.map(items, (item) => fetchOne(item));
  } finally {
    limit.clearQueue();
  }
}

export async function fetchInBatches<Row>(
  ids: string[],
  batchSize: number,
  fetchBatch: (batch: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  const batches = Array.from({ length: Math.ceil(ids.length / batchSize) }, (_, index) =>
    ids.slice(index * batchSize, (index + 1) * batchSize),
  );
  return (await mapConcurrently(batches, fetchBatch)).flat();
}

/**
 * Makes one request per id, and skips the ids that answer 404. A reverse proxy also answers 404 while the
 * service behind it is down, so `verifyService` must succeed before an id counts as deleted.
 */
export async function requestEach<Row>(
  ids: string[],
  request: (id: string) => Promise<Row>,
  verifyService: () => Promise<unknown>,
): Promise<Row[]> {
  const verifyOnce = memoizeResult(verifyService);
  const rows = await mapConcurrently(ids, async (id) => {
    try {
      return [await request(id)];
    } catch (error) {
      if (!hasUpstreamStatus(error, 404)) throw error;
      await verifyOnce();
      return [];
    }
  });
  return rows.flat();
}

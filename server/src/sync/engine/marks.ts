import type { MarksRequest, MarksResponse } from '@riffle/contract';
import { ApiError } from '../../http/apiError.ts';
import type { Mark, MarkRejection } from '../adapter.ts';
import { hasErrorCode } from '../serviceErrors.ts';
import type { Connection, ConnectionRunner } from './connection.ts';

interface BatchOutcome {
  ids: string[];
  rejected: MarkRejection[];
}

async function applyNextBatch(
  { adapter, client }: Connection,
  mark: Mark,
  pendingIds: string[],
): Promise<BatchOutcome> {
  const ids = pendingIds.slice(0, client.getMarkBatchSize(mark));
  // A malformed id names no article of the service, like one that it no longer holds.
  const validIds = ids.filter((id) => adapter.articleIdPattern.test(id));
  if (validIds.length === 0) return { ids, rejected: [] };
  try {
    return { ids, rejected: (await client.applyMark(mark, validIds)) ?? [] };
  } catch (error) {
    if (!hasErrorCode(error, 'rejected')) throw error;
    return { ids, rejected: validIds.map((id) => ({ id, reason: error.message })) };
  }
}

/** Sends a mark in the service's batch size, and stops at the first batch that fails transiently. */
export async function applyMarks(
  run: ConnectionRunner,
  { field, value, ids }: MarksRequest,
): Promise<MarksResponse> {
  const response: MarksResponse = { acceptedIds: [], rejected: [], failure: null };
  const pendingIds = [...new Set(ids)];
  try {
    while (pendingIds.length > 0) {
      const batch = await run((connection) => applyNextBatch(connection, { field, value }, pendingIds));
      const rejectedIds = new Set(batch.rejected.map(({ id }) => id));
      response.acceptedIds.push(...batch.ids.filter((id) => !rejectedIds.has(id)));
      response.rejected.push(...batch.rejected);
      pendingIds.splice(0, batch.ids.length);
    }
    return response;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { ...response, failure: error.body };
  }
}

import { acknowledgeMarks, claimMarkBatch, rejectMarks, type MarkGroup } from '@/db/markBatches';
import { deleteEmptyMarkChanges } from '@/db/marks';
import { runInTransaction } from '@/db/sqlHelpers';
import { MARKS } from '@/domain/changes';
import { groupBy } from '@/domain/collections';
import { FailureError } from '@/domain/failures';

import type { BackendRun } from '../environment';

/** Sends the group's next batch and stores each id's outcome. Throws if any id is left to send again. */
export async function sendMarkBatch(run: BackendRun, group: MarkGroup): Promise<void> {
  const batch = await claimMarkBatch(run.db, group, run.service.markBatchSize);
  if (batch.length === 0) return;
  const articleIds = new Map(batch.map((article) => [article.remoteId, article.id]));
  const toArticleIds = (remoteIds: string[]): number[] => remoteIds.flatMap((id) => articleIds.get(id) ?? []);

  const response = await run.api.sendMarks({
    tokenRef: run.tokenRef,
    ...MARKS[group.kind],
    ids: [...articleIds.keys()],
  });
  await runInTransaction(run.db, async (tx) => {
    await acknowledgeMarks(tx, group, toArticleIds(response.acceptedIds));
    for (const [message, refusals] of groupBy(response.rejected, (refusal) => refusal.reason)) {
      await rejectMarks(tx, group, toArticleIds(refusals.map(({ id }) => id)), { code: 'rejected', message });
    }
    await deleteEmptyMarkChanges(tx);
  });

  const answeredIds = new Set([...response.acceptedIds, ...response.rejected.map(({ id }) => id)]);
  const unansweredCount = batch.filter((article) => !answeredIds.has(article.remoteId)).length;
  if (unansweredCount > 0) {
    const message = `The response has no outcome for ${unansweredCount} of ${batch.length} ids.`;
    throw new FailureError(response.failure ?? { code: 'unexpected_response', message });
  }
}

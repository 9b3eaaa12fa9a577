import { listChanges, recordFailedAttempt, rejectChange } from '@/db/pendingChanges';
import { isMark, type PendingChange } from '@/domain/changes';
import {
  FailureError,
  isConnectionFailure,
  isPausingFailure,
  isPermanentFailure,
  OFFLINE_FAILURE,
  toFailure,
} from '@/domain/failures';
import { findSendable } from '@/domain/queueRules';

import type { BackendRun } from '../environment';
import { sendEdit } from './sendEdit';
import { sendMarkBatch } from './sendMarks';

/**
 * Returns `head` with the marks of its kind up to the next edit. Marks in between can be overtaken safely,
 * because an article has at most one pending mark per field.
 */
function selectGroup(queue: readonly PendingChange[], head: PendingChange): PendingChange[] {
  if (!isMark(head.content)) return [head];
  const firstEditIndex = queue.findIndex((change) => !isMark(change.content));
  const marks = firstEditIndex === -1 ? queue : queue.slice(0, firstEditIndex);
  return marks.filter((change) => change.content.kind === head.content.kind);
}

async function sendGroup(
  run: BackendRun,
  head: PendingChange,
  group: readonly PendingChange[],
): Promise<void> {
  const { content, accountId, createdAt } = head;
  if (isMark(content)) {
    await sendMarkBatch(run, {
      accountId,
      createdAt,
      kind: content.kind,
      changeIds: group.map(({ id }) => id),
    });
  } else if (content.kind !== 'unreadable') {
    await sendEdit(run, head, content);
  }
}

/**
 * Sends the account's changes in order, until none is left or one fails and backs off.
 * Throws only a failure that concerns the whole account, after which a pull would fail too.
 */
export async function sendQueue(run: BackendRun, { skipsBackoff }: { skipsBackoff: boolean }): Promise<void> {
  for (;;) {
    const queue = findSendable(await listChanges(run.db, { accountId: run.account.id }));
    const [head] = queue;
    if (!head || (!skipsBackoff && (head.nextAttemptAt ?? 0) > run.getTime())) return;
    const group = selectGroup(queue, head);
    run.reportProgress({ phase: 'sending' });
    try {
      await sendGroup(run, head, group);
    } catch (error) {
      const failure = run.isOnline() ? toFailure(error) : OFFLINE_FAILURE;
      if (isPausingFailure(failure)) throw new FailureError(failure);
      if (isPermanentFailure(failure)) {
        for (const change of group) await rejectChange(run.db, change.id, failure);
        continue;
      }
      for (const change of group) await recordFailedAttempt(run.db, change, failure, run.getTime());
      if (isConnectionFailure(failure)) throw error;
      return;
    } finally {
      run.notifyChange(['queue']);
    }
  }
}

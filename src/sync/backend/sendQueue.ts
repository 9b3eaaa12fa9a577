import type { MarkGroup } from '@/db/markBatches';
import { listChanges, recordFailedAttempt, rejectChange } from '@/db/pendingChanges';
import { runInTransaction } from '@/db/sqlHelpers';
import { rebuildTree } from '@/db/treeLayers';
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

/** The queue is read and the tree rebuilt once per pass, which keeps a large import from taking quadratic time. */
const MAX_EDITS_PER_PASS = 100;

type Outcome = 'sent' | 'rejected' | 'deferred';

/** Runs `send`, and records a failure on `changes`. Throws one that concerns the whole account. */
async function attemptSend(
  run: BackendRun,
  changes: readonly PendingChange[],
  send: () => Promise<void>,
): Promise<Outcome> {
  run.reportProgress({ phase: 'sending' });
  try {
    await send();
    return 'sent';
  } catch (error) {
    const failure = run.isOnline() ? toFailure(error) : OFFLINE_FAILURE;
    if (isPausingFailure(failure)) throw new FailureError(failure);
    if (isPermanentFailure(failure)) {
      for (const change of changes) await rejectChange(run.db, change.id, failure);
      return 'rejected';
    }
    for (const change of changes) await recordFailedAttempt(run.db, change, failure, run.getTime());
    if (isConnectionFailure(failure)) throw error;
    return 'deferred';
  } finally {
    run.notifyChange(['queue']);
  }
}

/**
 * Sends one batch of the first change's kind, from all marks up to the next edit. Marks of other kinds can
 * be overtaken safely, because an article has at most one pending mark per field.
 */
function sendLeadingMarks(
  run: BackendRun,
  queue: readonly PendingChange[],
  head: Pick<MarkGroup, 'kind' | 'createdAt'>,
): Promise<Outcome> {
  const firstEditIndex = queue.findIndex((change) => !isMark(change.content));
  const marks = firstEditIndex === -1 ? queue : queue.slice(0, firstEditIndex);
  const changes = marks.filter((change) => change.content.kind === head.kind);
  const group = { ...head, accountId: run.account.id, changeIds: changes.map(({ id }) => id) };
  return attemptSend(run, changes, () => sendMarkBatch(run, group));
}

async function sendLeadingEdits(run: BackendRun, queue: readonly PendingChange[]): Promise<Outcome> {
  try {
    for (const change of queue.slice(0, MAX_EDITS_PER_PASS)) {
      const { content } = change;
      if (isMark(content) || content.kind === 'unreadable') break;
      const outcome = await attemptSend(run, [change], () => sendEdit(run, change, content));
      if (outcome !== 'sent') return outcome;
    }
    return 'sent';
  } finally {
    await runInTransaction(run.db, (tx) => rebuildTree(tx, run.account.id));
    run.notifyChange(['tree']);
  }
}

/**
 * Sends the account's changes in order, until none is left or one fails and backs off.
 * Throws only a failure that concerns the whole account, after which a pull would fail too.
 */
export async function sendQueue(run: BackendRun, { skipsBackoff }: { skipsBackoff: boolean }): Promise<void> {
  for (let outcome: Outcome = 'sent'; outcome !== 'deferred';) {
    const queue = findSendable(await listChanges(run.db, { accountId: run.account.id }));
    const [head] = queue;
    if (!head || (!skipsBackoff && (head.nextAttemptAt ?? 0) > run.getTime())) return;
    outcome = isMark(head.content)
      ? await sendLeadingMarks(run, queue, { kind: head.content.kind, createdAt: head.createdAt })
      : await sendLeadingEdits(run, queue);
  }
}

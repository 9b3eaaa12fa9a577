import { listChanges, recordFailedAttempt, rejectChange } from '@/db/pendingChanges';
import { runInTransaction } from '@/db/sqlHelpers';
import { rebuildTree } from '@/db/treeLayers';
import { isMark, type MarkKind, type PendingChange } from '@/domain/changes';
import {
  FailureError,
  isConnectionFailure,
  isPausingFailure,
  isPermanentFailure,
  OFFLINE_FAILURE,
  toFailure,
} from '@/domain/failures';
import { isBackingOff, isFailed } from '@/domain/queueRules';
import { planSends } from '@/domain/sendOrder';

import type { BackendRun } from '../environment';
import { getMarkDelayEnd } from '../schedule';
import { sendEdit } from './sendEdit';
import { sendMarkBatch } from './sendMarks';

/** The queue is read and the tree rebuilt once per pass, which keeps a large import from taking quadratic time. */
const MAX_EDITS_PER_PASS = 100;
/** This many failures in a row are taken for an outage, and end the run. */
const MAX_CONSECUTIVE_FAILURES = 3;

type Outcome = 'sent' | 'rejected' | 'deferred';

interface SendRun extends BackendRun {
  /** The changes that have failed in this run. */
  deferredIds: Set<number>;
}

/** Runs `send`, and records a failure on `changes`. Throws one that concerns the whole account. */
async function attemptSend(
  run: SendRun,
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
    await recordFailedAttempt(run.db, changes, failure, run.getTime());
    for (const { id } of changes) run.deferredIds.add(id);
    if (isConnectionFailure(failure)) throw error;
    return 'deferred';
  } finally {
    run.notifyChange(['queue']);
  }
}

/**
 * Sends one batch of the first change's kind, from all marks up to the next edit. Marks of other kinds can
 * be overtaken safely, because an article has at most one pending mark per field. Sync issues are batched
 * apart, since one of their ids may be what fails the request.
 */
function sendLeadingMarks(
  run: SendRun,
  queue: readonly PendingChange[],
  head: PendingChange,
  kind: MarkKind,
): Promise<Outcome> {
  const firstEditIndex = queue.findIndex((change) => !isMark(change.content));
  const marks = firstEditIndex === -1 ? queue : queue.slice(0, firstEditIndex);
  const changes = marks.filter(
    (change) => change.content.kind === kind && isFailed(change) === isFailed(head),
  );
  const group = {
    kind,
    createdAt: head.createdAt,
    accountId: run.account.id,
    changeIds: changes.map(({ id }) => id),
  };
  return attemptSend(run, changes, () => sendMarkBatch(run, group));
}

async function sendLeadingEdits(run: SendRun, queue: readonly PendingChange[]): Promise<Outcome> {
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
 * Sends the account's changes in the order of `planSends`, until none is left that can be sent now.
 * Throws only a failure that concerns the whole account, after which a pull would fail too.
 */
export async function sendQueue(
  baseRun: BackendRun,
  { skipsBackoff }: { skipsBackoff: boolean },
): Promise<{ hasSent: boolean }> {
  const run: SendRun = { ...baseRun, deferredIds: new Set() };
  const isDeferred = (change: PendingChange): boolean =>
    run.deferredIds.has(change.id) || (!skipsBackoff && isBackingOff(change, run.getTime()));

  let hasSent = false;
  for (let failureCount = 0; failureCount < MAX_CONSECUTIVE_FAILURES;) {
    const changes = await listChanges(run.db, { accountId: run.account.id });
    const queue = planSends(changes, { isDeferred, followsFailure: failureCount > 0 });
    const [head] = queue;
    if (!head || (!skipsBackoff && getMarkDelayEnd(run.account, queue, run.getTime()) !== null)) break;
    const outcome = isMark(head.content)
      ? await sendLeadingMarks(run, queue, head, head.content.kind)
      : await sendLeadingEdits(run, queue);
    failureCount = outcome === 'deferred' ? failureCount + 1 : 0;
    hasSent ||= outcome === 'sent';
  }
  return { hasSent };
}

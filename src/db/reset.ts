import {
  isMark,
  isTreeEdit,
  MARK_FIELDS,
  MARKS,
  type MarkKind,
  type PendingChange,
  type TreeEdit,
} from '@/domain/changes';
import { groupBy } from '@/domain/collections';
import { getPatchedFields } from '@/domain/queueRules';
import { summarizeQueue } from '@/domain/queueSummary';
import { EditError } from '@/domain/tree';
import type { VisibleTree } from '@/domain/treeProjection';

import { requestFullCheck } from './accounts';
import { allocateRevision } from './counters';
import { sql } from './kysely';
import { MARK_COLUMNS } from './markColumns';
import { deleteEmptyMarkChanges } from './marks';
import { insertChange, listChanges } from './pendingChanges';
import { listQueueEntries } from './queueEntries';
import { insertReceipt, listReceipts, type ResetReceipt } from './resetReceipts';
import { MARK_STATE, type Database } from './schema';
import { runInTransaction, toFlag, toSqlList } from './sqlHelpers';
import { editTree, type TreeEditor } from './treeEditor';
import { loadAccountTree, rebuildTree } from './treeLayers';

/** Serialises the fields that `edit` would overwrite, so that Restore can tell whether they have changed. */
function serializeBaseline(tree: VisibleTree, edit: TreeEdit): string {
  const target = 'feedId' in edit ? tree.feeds.get(edit.feedId) : tree.folders.get(edit.folderId);
  return JSON.stringify(target ?? null, ['isPresent', ...getPatchedFields(edit)]);
}

/** The articles keep their change id, which any later action or pull clears. Restore relies on that. */
async function revertMarks(tx: Database, changeIds: readonly number[]): Promise<void> {
  const resetRevision = await allocateRevision(tx);
  for (const field of MARK_FIELDS) {
    const { visible, confirmed, state, changeId, revision } = MARK_COLUMNS[field];
    await sql`
      update articles set ${visible} = ${confirmed}, ${state} = ${MARK_STATE.settled}, ${revision} = ${resetRevision}
      where ${changeId} in ${toSqlList(changeIds)}
    `.execute(tx);
  }
}

async function revertTree(tx: Database, accountId: number, changes: readonly PendingChange[]): Promise<void> {
  if (changes.every((change) => isMark(change.content))) return;
  await rebuildTree(tx, accountId);
  const { visible } = await loadAccountTree(tx, accountId);
  for (const { id, content } of changes) {
    if (!isTreeEdit(content)) continue;
    await tx
      .updateTable('pendingChanges')
      .set({ baseline: serializeBaseline(visible, content) })
      .where('id', '=', id)
      .execute();
  }
}

/**
 * Discards exactly these changes, in one transaction, and returns the device to the confirmed state.
 * Returns `null` if none of them is pending any more.
 */
export function discardChanges(
  db: Database,
  changeIds: readonly number[],
  now: number,
): Promise<ResetReceipt | null> {
  return runInTransaction(db, async (tx) => {
    const selectedIds = new Set(changeIds);
    const entries = (await listQueueEntries(tx)).filter((entry) => selectedIds.has(entry.id));
    if (entries.length === 0) return null;
    const summary = summarizeQueue(entries);
    const receipt = await insertReceipt(tx, summary.counts, now);
    await tx
      .updateTable('pendingChanges')
      .set({ receiptId: receipt.id })
      .where('id', 'in', toSqlList(summary.changeIds))
      .execute();
    await revertMarks(tx, summary.changeIds);
    for (const [accountId, changes] of groupBy(entries, (entry) => entry.accountId)) {
      await revertTree(tx, accountId, changes);
      // A discarded change may already have reached the service.
      await requestFullCheck(tx, accountId);
    }
    return receipt;
  });
}

async function restoreMarks(
  tx: Database,
  discarded: PendingChange,
  kind: MarkKind,
  now: number,
): Promise<number> {
  const { visible, state, changeId, revision } = MARK_COLUMNS[MARKS[kind].field];
  const restoredId = await insertChange(tx, { ...discarded, createdAt: now });
  const { numAffectedRows } = await sql`
    update articles set
      ${visible} = ${toFlag(MARKS[kind].value)},
      ${state} = ${MARK_STATE.sent},
      ${changeId} = ${restoredId},
      ${revision} = ${await allocateRevision(tx)}
    where ${changeId} = ${discarded.id}
  `.execute(tx);
  return Number(numAffectedRows);
}

/** Returns the number of items restored. */
async function restoreChange(
  tx: Database,
  editor: TreeEditor,
  change: PendingChange,
  now: number,
): Promise<number> {
  const { content } = change;
  if (content.kind === 'unreadable') return 0;
  if (isMark(content)) return restoreMarks(tx, change, content.kind, now);
  try {
    if (isTreeEdit(content)) await editor.applyEdit(content);
    else await insertChange(tx, { ...change, createdAt: now });
    return 1;
  } catch (error) {
    // The edit's folder has been deleted, or its name taken, since the reset.
    if (error instanceof EditError) return 0;
    throw error;
  }
}

/** Queues a receipt's changes again, except where something has changed since. Returns the items restored. */
export function restoreReceipt(db: Database, receiptId: number, now: number): Promise<number> {
  return runInTransaction(db, async (tx) => {
    const receipt = (await listReceipts(tx, now)).find(({ id }) => id === receiptId);
    if (receipt?.restoredCount !== null) return 0;
    const discarded = await listChanges(tx, { receiptId });
    const rows = await tx
      .selectFrom('pendingChanges')
      .select(['id', 'baseline'])
      .where('receiptId', '=', receiptId)
      .execute();
    const baselines = new Map(rows.map((row) => [row.id, row.baseline]));

    let restoredCount = 0;
    for (const [accountId, changes] of groupBy(discarded, (change) => change.accountId)) {
      await editTree(tx, { accountId, now }, async (editor) => {
        const unchanged = changes.filter(
          ({ id, content }) =>
            !isTreeEdit(content) || baselines.get(id) === serializeBaseline(editor.visible, content),
        );
        for (const change of unchanged) restoredCount += await restoreChange(tx, editor, change, now);
      });
    }
    await tx.deleteFrom('pendingChanges').where('receiptId', '=', receiptId).execute();
    await deleteEmptyMarkChanges(tx);
    await tx.updateTable('resetReceipts').set({ restoredCount }).where('id', '=', receiptId).execute();
    return restoredCount;
  });
}

import type { OperationResponse } from '@riffle/contract';

import { requestFullCheck, updateAccount } from '@/db/accounts';
import { confirmEdit } from '@/db/confirmedEdits';
import { deletePendingChanges, listChanges } from '@/db/pendingChanges';
import type { Database } from '@/db/schema';
import { runInTransaction } from '@/db/sqlHelpers';
import { isTreeEdit, type Edit, type PendingChange, type TreeEdit } from '@/domain/changes';
import { getTargetKey, isSupersededBy } from '@/domain/queueRules';

import type { BackendRun } from '../environment';
import { buildOperation } from './operations';

const EMPTY_RESPONSE: OperationResponse = { feed: null, folders: [] };

/** An import queues a rename after each subscribe, which is needless where the service chose that title. */
function findNeedlessRename(
  queue: PendingChange[],
  edit: TreeEdit,
  { feed }: OperationResponse,
): PendingChange[] {
  if (edit.kind !== 'subscribe') return [];
  const rename = queue.find(({ content }) => content.kind === 'renameFeed');
  return rename?.content.kind === 'renameFeed' && rename.content.title === feed?.title ? [rename] : [];
}

async function acknowledgeEdit(
  tx: Database,
  change: PendingChange,
  edit: Edit,
  response: OperationResponse,
): Promise<void> {
  const { accountId } = change;
  const queue = await listChanges(
    tx,
    isTreeEdit(edit) ? { targetKey: getTargetKey(edit) } : { id: change.id },
  );
  // A change that was discarded in flight is left to the full check that follows a reset.
  if (!queue.some(({ id }) => id === change.id)) return;
  await deletePendingChanges(tx, [change.id]);
  // These two add articles on the service.
  if (edit.kind === 'subscribe' || edit.kind === 'saveArticle') await requestFullCheck(tx, accountId);
  if (!isTreeEdit(edit)) return;

  const obsolete = [
    ...queue.filter(({ id, content }) => id < change.id && isSupersededBy(content, edit)),
    ...findNeedlessRename(queue, edit, response),
  ];
  await deletePendingChanges(
    tx,
    obsolete.map(({ id }) => id),
  );
  await confirmEdit(tx, accountId, edit, response);
  // The stored digest describes the tree before this edit, to which another client could return it.
  await updateAccount(tx, accountId, { treeDigest: null });
}

export async function sendEdit(run: BackendRun, change: PendingChange, edit: Edit): Promise<void> {
  const isImplicit = edit.kind === 'createFolder' && run.service.capabilities.createFolder === 'implicit';
  const operation = await runInTransaction(run.db, async (tx) => {
    const isPending = (await listChanges(tx, { id: change.id })).length > 0;
    return isPending && !isImplicit ? buildOperation(tx, change.accountId, edit) : null;
  });
  const response = operation
    ? await run.api.sendOperation({ tokenRef: run.tokenRef, operation })
    : EMPTY_RESPONSE;
  await runInTransaction(run.db, (tx) => acknowledgeEdit(tx, change, edit, response));
}

import type { Operation, OperationResponse } from '@riffle/contract';

import { requestFullCheck, updateAccount } from '@/db/accounts';
import { confirmEdit } from '@/db/confirmedEdits';
import { updateFolder } from '@/db/folders';
import { deletePendingChanges, listChanges } from '@/db/pendingChanges';
import type { Database } from '@/db/schema';
import { runInTransaction } from '@/db/sqlHelpers';
import { listFeedRows } from '@/db/treeLayers';
import { isTreeEdit, type Edit, type PendingChange, type TreeEdit } from '@/domain/changes';
import { toFailure } from '@/domain/failures';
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

function hasImplicitFolders({ service }: BackendRun): boolean {
  return service.capabilities.createFolder === 'implicit';
}

/** Most services drop an implicit folder with its last feed. Like a new one, it is then renamed on the device alone. */
async function sendOperation(run: BackendRun, edit: Edit, operation: Operation): Promise<OperationResponse> {
  try {
    return await run.api.sendOperation({ tokenRef: run.tokenRef, operation });
  } catch (error) {
    if (edit.kind !== 'renameFolder' || !hasImplicitFolders(run) || toFailure(error).code !== 'rejected')
      throw error;
    const feeds = await listFeedRows(run.db, { accountId: run.account.id });
    if (feeds.some(({ confirmed }) => confirmed.folderIds.includes(edit.folderId))) throw error;
    await updateFolder(run.db, edit.folderId, { remoteId: null });
    return EMPTY_RESPONSE;
  }
}

export async function sendEdit(run: BackendRun, change: PendingChange, edit: Edit): Promise<void> {
  const isImplicit = edit.kind === 'createFolder' && hasImplicitFolders(run);
  const operation = await runInTransaction(run.db, async (tx) => {
    const isPending = (await listChanges(tx, { id: change.id })).length > 0;
    return isPending && !isImplicit ? buildOperation(tx, change.accountId, edit) : null;
  });
  const response = operation ? await sendOperation(run, edit, operation) : EMPTY_RESPONSE;
  await runInTransaction(run.db, (tx) => acknowledgeEdit(tx, change, edit, response));
}

import type { PullResponse } from '@riffle/contract';

import { getAccount, updateAccount } from '@/db/accounts';
import { deleteArticles, findHeldArticles } from '@/db/articleStorage';
import { confirmTree } from '@/db/confirmedTree';
import { listMustReadRemoteIds } from '@/db/mustRead';
import { runInTransaction } from '@/db/sqlHelpers';

import type { BackendRun } from '../environment';
import { fetchMissingArticles, storeRemoteArticles, storeRemoteStates } from './remoteArticles';

async function storeTree(
  { db, account, notifyChange }: BackendRun,
  tree: PullResponse['tree'],
): Promise<void> {
  if (!tree) return;
  await runInTransaction(db, async (tx) => {
    await confirmTree(tx, account.id, tree);
    await updateAccount(tx, account.id, { treeDigest: tree.digest });
  });
  notifyChange(['tree', 'articles']);
}

async function deleteRemoteArticles({ db, account }: BackendRun, remoteIds: string[]): Promise<void> {
  if (remoteIds.length === 0) return;
  await runInTransaction(db, async (tx) => {
    const heldArticles = await findHeldArticles(tx, account.id, remoteIds);
    await deleteArticles(
      tx,
      [...heldArticles.values()].map((article) => article.id),
    );
  });
}

/** Pulls and stores one page. The cursor is written last, so an interrupted page is pulled again. */
export async function pullNextPage(run: BackendRun): Promise<{ articleCount: number; hasMore: boolean }> {
  const { cursor, treeDigest, lastSyncAt } = (await getAccount(run.db, run.account.id)) ?? run.account;
  // Order matters only in a first sync; a later one would pay for the list on every request.
  const priorityFeedIds = lastSyncAt === null ? await listMustReadRemoteIds(run.db, run.account.id) : [];
  const page = await run.api.pullPage({ tokenRef: run.tokenRef, cursor, treeDigest, priorityFeedIds });

  await storeTree(run, page.tree);
  await storeRemoteArticles(run, page.articles);
  await fetchMissingArticles(run, await storeRemoteStates(run, page.states));
  await deleteRemoteArticles(run, page.deletedIds);
  await updateAccount(run.db, run.account.id, {
    cursor: page.cursor,
    lastFullCheckAt: page.needsFullCheck ? null : undefined,
  });
  if (page.states.length > 0 || page.deletedIds.length > 0) run.notifyChange(['articles']);
  return { articleCount: page.articles.length, hasMore: page.hasMore };
}

import type { PullResponse } from '@riffle/contract';

import { getAccount, updateAccount } from '@/db/accounts';
import { confirmTree } from '@/db/confirmedTree';
import { listMustReadRemoteIds } from '@/db/mustRead';
import { listChanges } from '@/db/pendingChanges';
import { runInTransaction } from '@/db/sqlHelpers';

import type { BackendRun } from '../environment';
import {
  deleteRemoteArticles,
  fetchArticlesById,
  storeRemoteArticles,
  storeRemoteStates,
} from './remoteArticles';
import { sendQueue } from './sendQueue';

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

async function requestPage(run: BackendRun, cursor: string | null): Promise<PullResponse> {
  const { treeDigest, lastSyncAt } = (await getAccount(run.db, run.account.id)) ?? run.account;
  // Order matters only in a first sync; a later one would pay for the list on every request.
  const priorityFeedIds = lastSyncAt === null ? await listMustReadRemoteIds(run.db, run.account.id) : [];
  return run.api.pullPage({ tokenRef: run.tokenRef, cursor, treeDigest, priorityFeedIds });
}

/** The cursor is written last, so an interrupted page is pulled again. */
async function storePageArticles(run: BackendRun, page: PullResponse): Promise<void> {
  await storeRemoteArticles(run, page.articles);
  await fetchArticlesById(run, await storeRemoteStates(run, page.states));
  await deleteRemoteArticles(run, page.deletedIds);
  await updateAccount(run.db, run.account.id, {
    cursor: page.cursor,
    lastFullCheckAt: page.needsFullCheck ? null : undefined,
  });
  if (page.states.length > 0) run.notifyChange(['articles']);
}

/** Stores `page` and returns the one after it. */
async function storeAndAdvance(run: BackendRun, page: PullResponse): Promise<PullResponse> {
  // Marks made during a long first sync go out between pages. No page may be in hand then, or its older
  // state would overwrite theirs.
  if ((await listChanges(run.db, { accountId: run.account.id })).length > 0) {
    await storePageArticles(run, page);
    await sendQueue(run, { skipsBackoff: false });
    return requestPage(run, page.cursor);
  }
  const download = requestPage(run, page.cursor);
  await Promise.all([storePageArticles(run, page), Promise.allSettled([download])]);
  return download;
}

export async function pullAllPages(run: BackendRun): Promise<void> {
  let articleCount = 0;
  run.reportProgress({ phase: 'pulling', articleCount });
  let page = await requestPage(run, run.account.cursor);
  await storeTree(run, page.tree);
  while (page.hasMore) {
    articleCount += page.articles.length;
    run.reportProgress({ phase: 'pulling', articleCount });
    page = await storeAndAdvance(run, page);
    await storeTree(run, page.tree);
  }
  await storePageArticles(run, page);
}

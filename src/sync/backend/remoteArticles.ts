import { MAX_ARTICLE_IDS, type RemoteArticle, type RemoteArticleState } from '@riffle/contract';

import { deleteArticles, findHeldArticles } from '@/db/articleStorage';
import { confirmMarks, detachMarks } from '@/db/confirmedMarks';
import { findFeedsByRemoteId, insertHiddenFeed } from '@/db/feeds';
import { runInTransaction, toFlag } from '@/db/sqlHelpers';
import { MARKS } from '@/domain/changes';
import { splitIntoChunks } from '@/domain/collections';
import { getHost } from '@/domain/urls';

import type { BackendRun } from '../environment';
import { storeArticles, type IncomingArticle } from '../storeArticles';

/** Confirms the state of held articles, and returns the remote ids that the device does not hold. */
export async function storeRemoteStates(
  run: BackendRun,
  states: readonly RemoteArticleState[],
): Promise<string[]> {
  if (states.length === 0) return [];
  const remoteIds = states.map((state) => state.id);
  return runInTransaction(run.db, async (tx) => {
    const heldArticles = await findHeldArticles(tx, run.account.id, remoteIds);
    for (const { field, value } of Object.values(MARKS)) {
      const changedIds = states.flatMap((state) => {
        const held = heldArticles.get(state.id);
        const reportedValue = field === 'read' ? state.isRead : state.isStarred;
        return held && reportedValue === value && held[field] !== toFlag(value) ? held.id : [];
      });
      await confirmMarks(tx, field, value, changedIds);
    }
    return remoteIds.filter((remoteId) => !heldArticles.has(remoteId));
  });
}

export async function storeRemoteArticles(
  run: BackendRun,
  articles: readonly RemoteArticle[],
): Promise<void> {
  if (articles.length === 0) return;
  const accountId = run.account.id;
  const feeds = await findFeedsByRemoteId(
    run.db,
    accountId,
    articles.map((article) => article.feedId),
  );
  const incoming: IncomingArticle[] = [];
  for (const article of articles) {
    let feed = feeds.get(article.feedId);
    if (!feed) {
      // The article is starred and has outlived its feed, or the next tree will name the feed.
      const title = getHost(article.url ?? '');
      const id = await insertHiddenFeed(run.db, {
        accountId,
        remoteId: article.feedId,
        title,
        feedUrl: '',
        siteUrl: null,
      });
      feed = { id, siteUrl: null };
      feeds.set(article.feedId, feed);
    }
    incoming.push({
      ...article,
      feedId: feed.id,
      siteUrl: feed.siteUrl,
      baseUrl: article.url ?? feed.siteUrl,
    });
  }
  await storeRemoteStates(run, articles);
  await storeArticles(run.db, accountId, incoming, run.getTime());
  run.notifyChange(['articles']);
}

/** Fetches and stores these articles, and returns the remote ids that the service no longer holds. */
export async function fetchArticlesById(run: BackendRun, remoteIds: readonly string[]): Promise<string[]> {
  const omittedIds = new Set(remoteIds);
  for (const ids of splitIntoChunks([...omittedIds], MAX_ARTICLE_IDS)) {
    const { articles } = await run.api.fetchArticles({ tokenRef: run.tokenRef, ids });
    await storeRemoteArticles(run, articles);
    for (const { id } of articles) omittedIds.delete(id);
  }
  return [...omittedIds];
}

/** A feed service purges by itself, so starred articles stay. On a read-later service, only the reader deletes. */
export async function deleteRemoteArticles(run: BackendRun, remoteIds: readonly string[]): Promise<void> {
  if (remoteIds.length === 0) return;
  await runInTransaction(run.db, async (tx) => {
    const heldArticles = await findHeldArticles(tx, run.account.id, remoteIds);
    const articleIds = [...heldArticles.values()].map((article) => article.id);
    const keptIds = new Set(
      run.service.kind === 'feedSync' ? await detachMarks(tx, 'starred', articleIds) : [],
    );
    await deleteArticles(
      tx,
      articleIds.filter((id) => !keptIds.has(id)),
    );
  });
  run.notifyChange(['articles', 'queue']);
}

import { encodeDigest, type SetDifference } from '@riffle/contract';

import { getAccount, updateAccount } from '@/db/accounts';
import { findHeldArticles } from '@/db/articleStorage';
import {
  confirmMarks,
  detachMarks,
  findUnlistedArticleIds,
  getConfirmedChecksums,
  LISTED_VALUE,
  listRemoteIds,
  type BucketListing,
} from '@/db/confirmedMarks';
import { runInTransaction, toFlag } from '@/db/sqlHelpers';
import { clearUnverifiedUnreadMarks, findUnverifiedUnreadMarks } from '@/db/unverifiedUnreadMarks';
import type { MarkField } from '@/domain/changes';
import { splitIntoChunks } from '@/domain/collections';
import { DAY_MS } from '@/domain/time';

import type { BackendRun } from '../environment';
import { deleteRemoteArticles, fetchArticlesById } from './remoteArticles';

/** Services do not report the articles that they purge, so even a change feed needs a periodic comparison. */
const FULL_CHECK_INTERVAL_MS = DAY_MS;
const BUCKETS_PER_TRANSACTION = 16;

/** A service accepts an unread mark on an article that it has purged, but never lists that article. */
async function keepUnreadMarksOfPurgedArticles(run: BackendRun, unlistedIds: number[]): Promise<void> {
  const { db, account } = run;
  const remoteIds = await listRemoteIds(db, await findUnverifiedUnreadMarks(db, unlistedIds));
  const purgedArticles = await findHeldArticles(db, account.id, await fetchArticlesById(run, remoteIds));
  const purgedIds = [...purgedArticles.values()].map((article) => article.id);
  await detachMarks(db, 'read', purgedIds);
}

/**
 * An article also leaves a list when the service deletes it. Where that must not be taken for an unstar, an archive
 * or the reversal of an unread mark, the articles are requested first.
 */
async function confirmUnlisted(run: BackendRun, field: MarkField, listing: BucketListing): Promise<void> {
  const { db, account } = run;
  const unlistedIds = await findUnlistedArticleIds(db, account.id, field, listing);
  if (field === 'starred' || run.service.kind === 'readLater') {
    await deleteRemoteArticles(run, await fetchArticlesById(run, await listRemoteIds(db, unlistedIds)));
  } else {
    await keepUnreadMarksOfPurgedArticles(run, unlistedIds);
  }
  await runInTransaction(db, async (tx) =>
    confirmMarks(
      tx,
      field,
      !LISTED_VALUE[field],
      await findUnlistedArticleIds(tx, account.id, field, listing),
    ),
  );
}

/** Confirms the service's side of the differing buckets, and returns the remote ids that the device lacks. */
async function applyDifference(
  run: BackendRun,
  field: MarkField,
  bucketCount: number,
  difference: SetDifference | null,
): Promise<string[]> {
  if (!difference || difference.buckets.length === 0) return [];
  const listedValue = LISTED_VALUE[field];
  let missingIds: string[] = [];
  let listedArticleIds: number[] = [];
  for (const buckets of splitIntoChunks(difference.buckets, BUCKETS_PER_TRANSACTION)) {
    const remoteIds = buckets.flatMap((bucket) => bucket.ids);
    await runInTransaction(run.db, async (tx) => {
      const heldArticles = await findHeldArticles(tx, run.account.id, remoteIds);
      const listed = [...heldArticles.values()];
      missingIds = missingIds.concat(remoteIds.filter((remoteId) => !heldArticles.has(remoteId)));
      listedArticleIds = listedArticleIds.concat(listed.map((article) => article.id));

      const newlyListed = listed.filter((article) => article[field] !== toFlag(listedValue));
      await confirmMarks(
        tx,
        field,
        listedValue,
        newlyListed.map((article) => article.id),
      );
    });
  }
  if (difference.isComplete) {
    await confirmUnlisted(run, field, {
      bucketCount,
      bucketIndexes: difference.buckets.map((bucket) => bucket.index),
      listedArticleIds,
      truncatedRemoteFeedIds: difference.truncatedFeedIds,
    });
  }
  run.notifyChange(['articles']);
  return missingIds;
}

/** Compares the confirmed unread and starred sets with the service's, and takes over the differences. */
export async function compareWithService(run: BackendRun): Promise<void> {
  const { db, account } = run;
  const now = run.getTime();
  const { lastFullCheckAt } = (await getAccount(db, account.id)) ?? account;
  const isFullCheck = lastFullCheckAt === null || Math.abs(now - lastFullCheckAt) >= FULL_CHECK_INTERVAL_MS;
  const unreadChecksums = await getConfirmedChecksums(db, account.id, 'read');
  const starredChecksums = await getConfirmedChecksums(db, account.id, 'starred');
  const { unread, starred } = await run.api.compareDigests({
    tokenRef: run.tokenRef,
    unreadDigest: encodeDigest(unreadChecksums),
    starredDigest: encodeDigest(starredChecksums),
    isFullCheck,
  });
  await fetchArticlesById(run, [
    ...(await applyDifference(run, 'read', unreadChecksums.length, unread)),
    ...(await applyDifference(run, 'starred', starredChecksums.length, starred)),
  ]);
  if (unread?.isComplete) await clearUnverifiedUnreadMarks(db, account.id);
  if (!isFullCheck) return;
  // After a truncated list, the check is backdated, so that the next pull repeats it.
  const isComplete = unread?.isComplete !== false && starred?.isComplete !== false;
  await updateAccount(db, account.id, { lastFullCheckAt: isComplete ? now : now - FULL_CHECK_INTERVAL_MS });
}

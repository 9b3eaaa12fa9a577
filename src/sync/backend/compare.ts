import { encodeDigest, type SetDifference } from '@riffle/contract';

import { getAccount, updateAccount } from '@/db/accounts';
import { findHeldArticles } from '@/db/articleStorage';
import {
  confirmMarks,
  findUnlistedArticleIds,
  getConfirmedChecksums,
  LISTED_VALUE,
} from '@/db/confirmedMarks';
import { runInTransaction, toFlag } from '@/db/sqlHelpers';
import type { MarkField } from '@/domain/changes';
import { splitIntoChunks } from '@/domain/collections';
import { DAY_MS } from '@/domain/time';

import type { BackendRun } from '../environment';
import { fetchMissingArticles } from './remoteArticles';

/** Services do not report the articles that they purge, so even a change feed needs a periodic comparison. */
const FULL_CHECK_INTERVAL_MS = DAY_MS;
const BUCKETS_PER_TRANSACTION = 16;

/** Confirms the service's side of the differing buckets, and returns the remote ids that the device lacks. */
async function applyDifference(
  { db, account, notifyChange }: BackendRun,
  field: MarkField,
  bucketCount: number,
  difference: SetDifference | null,
): Promise<string[]> {
  if (!difference) return [];
  const listedValue = LISTED_VALUE[field];
  let missingIds: string[] = [];
  for (const buckets of splitIntoChunks(difference.buckets, BUCKETS_PER_TRANSACTION)) {
    const remoteIds = buckets.flatMap((bucket) => bucket.ids);
    await runInTransaction(db, async (tx) => {
      const heldArticles = await findHeldArticles(tx, account.id, remoteIds);
      const listed = [...heldArticles.values()];
      missingIds = missingIds.concat(remoteIds.filter((remoteId) => !heldArticles.has(remoteId)));

      const newlyListed = listed.filter((article) => article[field] !== toFlag(listedValue));
      await confirmMarks(
        tx,
        field,
        listedValue,
        newlyListed.map((article) => article.id),
      );
      if (!difference.isComplete) return;
      const unlistedIds = await findUnlistedArticleIds(tx, account.id, field, {
        bucketCount,
        bucketIndexes: buckets.map((bucket) => bucket.index),
        listedArticleIds: listed.map((article) => article.id),
        truncatedRemoteFeedIds: difference.truncatedFeedIds,
      });
      await confirmMarks(tx, field, !listedValue, unlistedIds);
    });
    notifyChange(['articles']);
  }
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
  await fetchMissingArticles(run, [
    ...(await applyDifference(run, 'read', unreadChecksums.length, unread)),
    ...(await applyDifference(run, 'starred', starredChecksums.length, starred)),
  ]);
  if (!isFullCheck) return;
  // After a truncated list, the check is backdated, so that the next pull repeats it.
  const isComplete = unread?.isComplete !== false && starred?.isComplete !== false;
  await updateAccount(db, account.id, { lastFullCheckAt: isComplete ? now : now - FULL_CHECK_INTERVAL_MS });
}

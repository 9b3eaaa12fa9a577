import { chooseBucketCount } from '@riffle/contract';
import type { RawBuilder } from 'kysely';

import type { MarkField } from '@/domain/changes';

import { allocateRevision } from './counters';
import { sql } from './kysely';
import { MARK_COLUMNS } from './markColumns';
import { MARK_STATE, type Database } from './schema';
import { toFlag, toSqlList } from './sqlHelpers';

/** Services list the unread ids and the starred ids. This is the value that a listed id has. */
export const LISTED_VALUE: Record<MarkField, boolean> = { read: false, starred: true };

function buildListedCondition(accountId: number, field: MarkField): RawBuilder<boolean> {
  return sql`accountId = ${accountId} and ${MARK_COLUMNS[field].confirmed} = ${toFlag(LISTED_VALUE[field])}`;
}

function buildBucketIndex(bucketCount: number): RawBuilder<number> {
  return sql`(remoteHash >> 32) % ${sql.lit(bucketCount)}`;
}

/** Computes the bucket checksums of the account's confirmed unread or starred ids. */
export async function getConfirmedChecksums(
  db: Database,
  accountId: number,
  field: MarkField,
): Promise<number[]> {
  const listed = db.selectFrom('articles').where(buildListedCondition(accountId, field));
  const { idCount } = await listed
    .select((eb) => eb.fn.countAll<number>().as('idCount'))
    .executeTakeFirstOrThrow();
  const checksums = new Array<number>(chooseBucketCount(idCount)).fill(0);
  if (idCount === 0) return checksums;
  const buckets = await listed
    .select(buildBucketIndex(checksums.length).as('bucketIndex'))
    .select(sql<number>`sum(remoteHash & 0xffffffff) & 0xffffffff`.as('checksum'))
    .groupBy('bucketIndex')
    .execute();
  for (const { bucketIndex, checksum } of buckets) checksums[bucketIndex] = checksum;
  return checksums;
}

export interface BucketListing {
  bucketCount: number;
  bucketIndexes: number[];
  /** The articles that the service lists in these buckets. */
  listedArticleIds: number[];
  truncatedRemoteFeedIds: string[];
}

/** Finds the articles that the device has confirmed in these buckets, and that the service no longer lists. */
export async function findUnlistedArticleIds(
  db: Database,
  accountId: number,
  field: MarkField,
  listing: BucketListing,
): Promise<number[]> {
  const truncatedFeeds = db
    .selectFrom('feeds')
    .select('id')
    .where('accountId', '=', accountId)
    .where('remoteId', 'in', toSqlList(listing.truncatedRemoteFeedIds));
  const rows = await db
    .selectFrom('articles')
    .select('id')
    .where(buildListedCondition(accountId, field))
    .where(buildBucketIndex(listing.bucketCount), 'in', toSqlList(listing.bucketIndexes))
    .where('id', 'not in', toSqlList(listing.listedArticleIds))
    .where('feedId', 'not in', truncatedFeeds)
    .execute();
  return rows.map((row) => row.id);
}

/** Stores what the service reports. The reader sees it only where no mark is pending. */
export async function confirmMarks(
  tx: Database,
  field: MarkField,
  value: boolean,
  articleIds: readonly number[],
): Promise<void> {
  if (articleIds.length === 0) return;
  const columns = MARK_COLUMNS[field];
  const ids = toSqlList(articleIds);
  const flag = toFlag(value);
  const revision = await allocateRevision(tx);
  const isUnread = field === 'read' && !value;

  await sql`update articles set ${columns.confirmed} = ${flag} where id in ${ids}`.execute(tx);
  await sql`
    update articles set
      ${columns.visible} = ${flag},
      ${columns.revision} = ${revision},
      ${columns.changeId} = null,
      unreadRevision = ${isUnread ? revision : sql.ref('unreadRevision')}
    where id in ${ids} and ${columns.visible} != ${flag}
      and ${columns.state} = ${MARK_STATE.settled}
  `.execute(tx);
}

export async function listRemoteIds(db: Database, articleIds: readonly number[]): Promise<string[]> {
  const rows = await db
    .selectFrom('articleDetails')
    .select('remoteId')
    .where('articleId', 'in', toSqlList(articleIds))
    .execute();
  return rows.map((row) => row.remoteId);
}

/**
 * Leaves the stars or unread marks of these articles to the device alone, which takes them out of every comparison.
 * Returns the ids of the articles that have such a mark.
 */
export async function detachMarks(
  tx: Database,
  field: MarkField,
  articleIds: readonly number[],
): Promise<number[]> {
  const { confirmed, visible } = MARK_COLUMNS[field];
  const { rows } = await sql<{ id: number }>`
    update articles set ${confirmed} = ${toFlag(!LISTED_VALUE[field])}
    where id in ${toSqlList(articleIds)} and ${visible} = ${toFlag(LISTED_VALUE[field])}
    returning id
  `.execute(tx);
  return rows.map((row) => row.id);
}

import { getUrlKey } from '@riffle/feeds/urls';
import type { Updateable } from 'kysely';

import { computePostsPer30Days, FREQUENCY_WINDOW_MS } from '@/domain/frequency';
import type { Feed, FeedState, ViewMode } from '@/domain/tree';

import { sql } from './kysely';
import { MARK_STATE, type Database, type Tables } from './schema';
import { parseJson, parseNullableJson, toJson, toSqlList } from './sqlHelpers';

/** Lists subscribed feeds by title or, given `feedId`, that one feed, subscribed or not. */
export async function listFeeds(db: Database, feedId?: number): Promise<Feed[]> {
  const rows = await db
    .selectFrom('feeds')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select([
      'feeds.id',
      'accountId',
      'title',
      'folderIds',
      'feedUrl',
      'siteUrl',
      'viewMode',
      'postsPer30Days',
    ])
    .select(['isMustRead', 'mustReadOverride', 'mustReadFolderId', 'lastSuccessAt', 'feeds.lastFailure'])
    .select(sql<number>`service != 'local' and local != '{}'`.as('isLocalOnly'))
    .where((eb) => (feedId === undefined ? eb('isPresent', '=', 1) : eb('feeds.id', '=', feedId)))
    .orderBy('title', (order) => order.collate('nocase'))
    .execute();
  return rows.map((row) => ({
    ...row,
    folderIds: parseJson(row.folderIds),
    isMustRead: row.isMustRead === 1,
    mustReadOverride: row.mustReadOverride === null ? null : row.mustReadOverride === 1,
    isLocalOnly: row.isLocalOnly === 1,
    lastFailure: parseNullableJson(row.lastFailure),
  }));
}

export async function getFeed(db: Database, feedId: number): Promise<Feed | null> {
  return (await listFeeds(db, feedId))[0] ?? null;
}

export async function findFeedsByRemoteId(
  db: Database,
  accountId: number,
  remoteIds: readonly string[],
): Promise<Map<string | null, { id: number; siteUrl: string | null }>> {
  const feeds = await db
    .selectFrom('feeds')
    .select(['id', 'remoteId', 'siteUrl'])
    .where('accountId', '=', accountId)
    .where('remoteId', 'in', toSqlList(remoteIds))
    .execute();
  return new Map(feeds.map((feed) => [feed.remoteId, feed]));
}

/** Inserts a feed that stays hidden until an edit or the service's tree makes it present. */
export async function insertHiddenFeed(
  tx: Database,
  feed: {
    accountId: number;
    remoteId: string | null;
    title: string;
    feedUrl: string;
    siteUrl: string | null;
  },
): Promise<number> {
  const confirmed: FeedState = { isPresent: false, title: feed.title, folderIds: [] };
  const { id } = await tx
    .insertInto('feeds')
    .values({ ...feed, urlKey: getUrlKey(feed.feedUrl), confirmed: toJson(confirmed) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateFeeds(
  db: Database,
  feedIds: readonly number[],
  values: Updateable<Tables['feeds']>,
): Promise<void> {
  if (feedIds.length > 0)
    await db.updateTable('feeds').set(values).where('id', 'in', toSqlList(feedIds)).execute();
}

export function setFeedViewMode(db: Database, feedId: number, viewMode: ViewMode): Promise<void> {
  return updateFeeds(db, [feedId], { viewMode });
}

const NEVER_FETCHED = {
  lastSuccessAt: null,
  lastFailure: null,
  etag: null,
  lastModified: null,
  bodyHash: null,
};

/** Deletes what a subscription has fetched. Starred articles, and those with a pending mark, stay. */
export async function purgeFeed(tx: Database, feedId: number): Promise<void> {
  await tx
    .deleteFrom('articles')
    .where((eb) =>
      eb.and({ feedId, isStarred: 0, readState: MARK_STATE.settled, starState: MARK_STATE.settled }),
    )
    .execute();
  await tx.deleteFrom('prunedArticles').where('feedId', '=', feedId).execute();
  await updateFeeds(tx, [feedId], NEVER_FETCHED);
}

export function clearFeedSettings(tx: Database, feedId: number): Promise<void> {
  return updateFeeds(tx, [feedId], { local: '{}', mustReadOverride: null });
}

/** Prepares a former subscription's row for a new one. Its settings stay while a reset could restore the former. */
export async function reuseHiddenFeed(tx: Database, feedId: number, feedUrl: string): Promise<void> {
  const { confirmed } = await tx
    .updateTable('feeds')
    .set({ ...NEVER_FETCHED, feedUrl, local: sql`json_remove(local, '$.folderIds')` })
    .where('id', '=', feedId)
    .returning('confirmed')
    .executeTakeFirstOrThrow();
  if (!parseJson(confirmed).isPresent) await clearFeedSettings(tx, feedId);
}

export async function recordAccountFeedsSynced(db: Database, accountId: number, now: number): Promise<void> {
  await db
    .updateTable('feeds')
    .set({ lastSuccessAt: now })
    .where('accountId', '=', accountId)
    .where(sql<boolean>`confirmed ->> 'isPresent'`)
    .execute();
}

/** Recomputes `postsPer30Days` of the account's fetched feeds, from the articles held. */
export async function updatePostingRates(db: Database, accountId: number, now: number): Promise<void> {
  const ofFeed = sql`from articles where feedId = feeds.id`;
  const feeds = await db
    .selectFrom('feeds')
    .select('id')
    .select(
      sql<number>`(select count(*) ${ofFeed} and publishedAt >= ${now - FREQUENCY_WINDOW_MS})`.as(
        'recentCount',
      ),
    )
    .select(sql<number | null>`(select min(publishedAt) ${ofFeed})`.as('oldestPublishedAt'))
    .where('accountId', '=', accountId)
    .where('lastSuccessAt', 'is not', null)
    .execute();
  const rates = feeds.map((feed) => [
    feed.id,
    computePostsPer30Days(feed.recentCount, feed.oldestPublishedAt ?? now, now),
  ]);
  await sql`
    update feeds set postsPer30Days = rates.value ->> 1
    from json_each(${JSON.stringify(rates)}) as rates where feeds.id = rates.value ->> 0
  `.execute(db);
}

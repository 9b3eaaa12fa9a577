import type { Selectable } from 'kysely';

import { indexById } from '@/domain/collections';

import type { Database, Tables } from './schema';
import { toSqlList } from './sqlHelpers';

const COLUMNS = [
  'id',
  'feedUrl',
  'confirmed',
  'etag',
  'lastModified',
  'bodyHash',
  'pausedUntil',
  'lastSuccessAt',
  'lastFailure',
] as const;

export type LocalFeed = Pick<Selectable<Tables['feeds']>, (typeof COLUMNS)[number]>;

/** Lists a Local account's feeds in the order of fetching: Must Read first, then the least recently fetched. */
export function listLocalFeeds(db: Database, accountId: number): Promise<LocalFeed[]> {
  return db
    .selectFrom('feeds')
    .select(COLUMNS)
    .where((eb) => eb.and({ accountId, isPresent: 1 }))
    .orderBy('isMustRead', 'desc')
    .orderBy('lastSuccessAt')
    .execute();
}

/** Returns the feeds in the order of `feedIds`, without those that are no longer subscribed. */
export async function findLocalFeeds(db: Database, feedIds: readonly number[]): Promise<LocalFeed[]> {
  const feeds = await db
    .selectFrom('feeds')
    .select(COLUMNS)
    .where('id', 'in', toSqlList(feedIds))
    .where('isPresent', '=', 1)
    .execute();
  const feedById = indexById(feeds);
  return feedIds.flatMap((id) => feedById.get(id) ?? []);
}

export function listFeedArticleKeys(
  db: Database,
  feedId: number,
): Promise<{ remoteId: string; link: string | null; title: string; publishedAt: number }[]> {
  return db
    .selectFrom('articles')
    .innerJoin('articleDetails', 'articleId', 'id')
    .select(['remoteId', 'url as link', 'title', 'publishedAt'])
    .where('feedId', '=', feedId)
    .execute();
}

export function listPrunedArticleKeys(db: Database, feedId: number): Promise<{ remoteId: string }[]> {
  return db.selectFrom('prunedArticles').select('remoteId').where('feedId', '=', feedId).execute();
}

import type { Selectable } from 'kysely';

import type { Database, Tables } from './schema';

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

/** Returns `undefined` if the feed is no longer subscribed. */
export function findLocalFeed(db: Database, id: number): Promise<LocalFeed | undefined> {
  return db
    .selectFrom('feeds')
    .select(COLUMNS)
    .where((eb) => eb.and({ id, isPresent: 1 }))
    .executeTakeFirst();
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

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

export async function isFeedSubscribed(db: Database, id: number): Promise<boolean> {
  const feed = await db.selectFrom('feeds').select('isPresent').where('id', '=', id).executeTakeFirst();
  return feed?.isPresent === 1;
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

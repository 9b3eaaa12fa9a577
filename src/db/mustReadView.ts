import type { ArticleSummary } from '@/domain/articles';
import type { View } from '@/domain/scope';

import { countArticlesWhere } from './articleCounts';
import { listArticles } from './articleLists';
import { sql } from './kysely';
import type { Database } from './schema';
import { openScope } from './scopes';
import { selectSourceFeedIds } from './sourceFeeds';

const MUST_READ_VIEW: View = { source: { kind: 'mustRead' }, query: '', filter: 'unread', order: 'newest' };
const MAX_SUGGESTIONS = 5;
/** A star says more about a feed than an opened article does. */
const OPENS_PER_STAR = 3;

export interface MustReadSuggestion {
  feedId: number;
  title: string;
  openCount: number;
  starCount: number;
}

export function countUnreadMustRead(db: Database): Promise<number> {
  const feedIds = selectSourceFeedIds(MUST_READ_VIEW.source, MUST_READ_VIEW.filter);
  return countArticlesWhere(db, sql`isRead = 0 and feedId in ${feedIds}`);
}

/** Lists the newest unread Must Read articles. */
export async function listNewestMustRead(
  db: Database,
  limit: number,
  now: number,
): Promise<ArticleSummary[]> {
  return listArticles(db, await openScope(db, MUST_READ_VIEW, { now, blockedDomains: [] }), { limit });
}

/** Ranks the feeds that the reader opens or stars most, except those already in Must Read or excluded from it. */
export async function listMustReadSuggestions(db: Database): Promise<MustReadSuggestion[]> {
  const { rows } = await sql<MustReadSuggestion>`
    select id as feedId, title, openCount,
      (select count(*) from articles where articles.feedId = feeds.id and isStarred = 1) as starCount
    from feeds
    where id in ${selectSourceFeedIds({ kind: 'all' }, 'all')}
      and not isMustRead and mustReadOverride is null and openCount + starCount > 0
    order by openCount + starCount * ${OPENS_PER_STAR} desc, title collate nocase
    limit ${MAX_SUGGESTIONS}
  `.execute(db);
  return rows;
}

import type { ArticleSummary } from '@/domain/articles';

import { sql } from './kysely';
import type { Database } from './schema';

export type NewestArticle = Pick<ArticleSummary, 'id' | 'title' | 'feedTitle' | 'url' | 'imageUrl'>;

/** Returns the newest articles of every subscribed feed in every account, read or not. */
export async function listNewestArticles(db: Database, limit: number): Promise<NewestArticle[]> {
  // Reading `limit` rows from each feed's index keeps the cost independent of the article count.
  const { rows } = await sql<NewestArticle>`
    select id, title, feedTitle, url, imageUrl
    from (
      select articles.id, publishedAt, feeds.title as feedTitle
      from feeds cross join articles on articles.id in (
        select id from articles where feedId = feeds.id order by publishedAt desc, id desc limit ${limit}
      )
      where isPresent
      order by publishedAt desc, articles.id desc limit ${limit}
    )
    cross join articleDetails on articleId = id
    order by publishedAt desc, id desc
  `.execute(db);
  return rows;
}

import type { Database } from './schema';
import { toSqlList } from './sqlHelpers';

/** Returns the stored HTML of these articles, by article id. */
export async function findArticleBodies(
  db: Database,
  articleIds: readonly number[],
): Promise<Map<number, string>> {
  if (articleIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('articleBodies')
    .select(['articleId', 'contentHtml'])
    .where('articleId', 'in', toSqlList(articleIds))
    .execute();
  return new Map(rows.map((row) => [row.articleId, row.contentHtml]));
}

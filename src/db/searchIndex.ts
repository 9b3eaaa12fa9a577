import { extractText } from '@riffle/feeds/html';
import type { Expression, SqlBool } from 'kysely';

import { normalizeSearchText } from '@/domain/searchText';

import { countArticlesWhere } from './articleCounts';
import { sql } from './kysely';
import type { Database } from './schema';
import { runInTransaction, toSqlList } from './sqlHelpers';

/** Small enough that a batch holds neither the JavaScript thread nor the connection for a frame or two. */
const INDEX_BATCH_SIZE = 50;

const LAST_INDEXED_ID = sql<number>`(select lastIndexedArticleId from counters)`;

async function indexArticlesWhere(
  tx: Database,
  condition: Expression<SqlBool>,
  limit: number,
): Promise<number[]> {
  const articles = await tx
    .selectFrom('articleDetails')
    .innerJoin('articleBodies', 'articleBodies.articleId', 'articleDetails.articleId')
    .select(['articleDetails.articleId as id', 'title', 'author', 'contentHtml'])
    .where(condition)
    .orderBy('id')
    .limit(limit)
    .execute();
  if (articles.length === 0) return [];
  const rows = articles.map(({ id, title, author, contentHtml }) => ({
    // expo-sqlite binds every number as a float, which FTS5 does not accept as a rowid.
    rowid: sql.lit(id),
    text: normalizeSearchText(`${title}\n${author ?? ''}\n${extractText(contentHtml)}`),
  }));
  await tx.replaceInto('articleSearch').values(rows).execute();
  return articles.map((article) => article.id);
}

/** Indexes the next articles in arrival order, and returns whether there were any. */
export function indexNextBatch(db: Database): Promise<boolean> {
  return runInTransaction(db, async (tx) => {
    const lastIndexedArticleId = (
      await indexArticlesWhere(tx, sql`id > ${LAST_INDEXED_ID}`, INDEX_BATCH_SIZE)
    ).at(-1);
    if (lastIndexedArticleId === undefined) return false;
    await tx.updateTable('counters').set({ lastIndexedArticleId }).execute();
    return true;
  });
}

/** Updates the index for edited articles. Those not indexed yet are left to `indexNextBatch`. */
export async function reindexArticles(tx: Database, articleIds: readonly number[]): Promise<void> {
  if (articleIds.length === 0) return;
  await indexArticlesWhere(
    tx,
    sql`id in ${toSqlList(articleIds)} and id <= ${LAST_INDEXED_ID}`,
    articleIds.length,
  );
}

/** Counts the articles that a search cannot find yet. */
export function countUnindexedArticles(db: Database): Promise<number> {
  return countArticlesWhere(db, sql`id > ${LAST_INDEXED_ID}`);
}

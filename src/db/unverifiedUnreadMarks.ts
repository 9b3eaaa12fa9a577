import { sql } from './kysely';
import type { Database } from './schema';
import { toSqlList } from './sqlHelpers';

export async function insertUnverifiedUnreadMarks(
  tx: Database,
  articleIds: readonly number[],
): Promise<void> {
  await sql`
    insert or ignore into unverifiedUnreadMarks select id from articles where id in ${toSqlList(articleIds)}
  `.execute(tx);
}

/** Returns those of `articleIds` that have an unverified unread mark. */
export async function findUnverifiedUnreadMarks(
  db: Database,
  articleIds: readonly number[],
): Promise<number[]> {
  const rows = await db
    .selectFrom('unverifiedUnreadMarks')
    .select('articleId')
    .where('articleId', 'in', toSqlList(articleIds))
    .execute();
  return rows.map((row) => row.articleId);
}

export async function clearUnverifiedUnreadMarks(db: Database, accountId: number): Promise<void> {
  await sql`
    delete from unverifiedUnreadMarks where (select accountId from articles where id = articleId) = ${accountId}
  `.execute(db);
}

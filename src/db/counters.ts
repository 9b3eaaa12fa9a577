import type { Database } from './schema';

async function incrementCounter(
  db: Database,
  name: 'revision' | 'lastArticleId',
  amount: number,
): Promise<number> {
  const counters = await db
    .updateTable('counters')
    .set(name, (eb) => eb(name, '+', amount))
    .returningAll()
    .executeTakeFirstOrThrow();
  return counters[name];
}

/** Revisions order all changes of read and starred state, without relying on the clock. */
export function allocateRevision(db: Database): Promise<number> {
  return incrementCounter(db, 'revision', 1);
}

/** Returns the first of `count` consecutive ids. An id is never reused. */
export async function allocateArticleIds(db: Database, count: number): Promise<number> {
  return (await incrementCounter(db, 'lastArticleId', count)) - count + 1;
}

import { applyRecordedBulkMarks } from './bulkMarks';
import { createDialect } from './dialect';
import type { SqlDriver } from './driver';
import { Kysely, sql } from './kysely';
import { migrateDatabase } from './migrations';
import type { Database, Tables } from './schema';

const PRAGMAS = [
  // Several article bodies fit a page of this size, and a bulk mark takes fewer writes.
  'page_size = 16384',
  'journal_mode = wal',
  'synchronous = normal',
  'cache_size = -32768',
  'foreign_keys = on',
];

async function prepareConnection(driver: SqlDriver): Promise<void> {
  // The driver keeps the order, so these share one round trip.
  await Promise.all([
    ...PRAGMAS.map((pragma) => driver.query(`pragma ${pragma}`, [])),
    migrateDatabase(driver),
  ]);
  // A full disk must not keep the library from opening. The mark stays recorded for the next attempt.
  await applyRecordedBulkMarks(new Kysely<Tables>({ dialect: createDialect(driver) })).catch(
    (error: unknown) => console.error('Applying a recorded bulk mark failed.', error),
  );
}

/** Returns at once, so that screens can mount meanwhile. Queries on `db` wait for `preparation`, and fail with it. */
export function connectDatabase(driver: SqlDriver): { db: Database; preparation: Promise<void> } {
  const preparation = prepareConnection(driver);
  return { db: new Kysely<Tables>({ dialect: createDialect(driver, preparation) }), preparation };
}

/** Empties the write-ahead log, so that neither the next bulk mark nor the next launch has to. */
export async function checkpointDatabase(db: Database): Promise<void> {
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

import { createDialect } from './dialect';
import type { SqlDriver } from './driver';
import { Kysely, sql } from './kysely';
import { migrateDatabase } from './migrations';
import type { Database, Tables } from './schema';

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  // Several article bodies fit a page of this size, and a bulk mark takes fewer writes.
  await driver.query('pragma page_size = 16384', []);
  await driver.query('pragma journal_mode = wal', []);
  await driver.query('pragma synchronous = normal', []);
  await driver.query('pragma cache_size = -32768', []);
  await driver.query('pragma foreign_keys = on', []);
  await migrateDatabase(driver);
  return new Kysely<Tables>({ dialect: createDialect(driver) });
}

/** Empties the write-ahead log, so that neither the next bulk mark nor the next launch has to. */
export async function checkpointDatabase(db: Database): Promise<void> {
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

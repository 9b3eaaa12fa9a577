import { createDialect } from './dialect';
import type { SqlDriver } from './driver';
import { Kysely } from './kysely';
import { migrateDatabase } from './migrations';
import type { Database, Tables } from './schema';

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await driver.query('pragma journal_mode = wal', []);
  await driver.query('pragma synchronous = normal', []);
  await driver.query('pragma cache_size = -32768', []);
  await driver.query('pragma foreign_keys = on', []);
  await migrateDatabase(driver);
  return new Kysely<Tables>({ dialect: createDialect(driver) });
}

import type { SqlDriver } from '../driver';
import { INITIAL_SCHEMA } from './001-initial';
import { UNVERIFIED_UNREAD_MARKS } from './002-unverified-unread-marks';
import { BULK_MARK_JOURNAL } from './003-bulk-mark-journal';

/** `pragma user_version` holds how many of these have run. A released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  INITIAL_SCHEMA,
  UNVERIFIED_UNREAD_MARKS,
  BULK_MARK_JOURNAL,
];

export async function migrateDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const { rows } = await driver.query('pragma user_version', []);
  const version = Number(rows[0]?.user_version);
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than this build's version ${migrations.length}.`);
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < version) continue;
    await driver.query('begin', []);
    try {
      for (const statement of statements) await driver.query(statement, []);
      await driver.query(`pragma user_version = ${index + 1}`, []);
      await driver.query('commit', []);
    } catch (error) {
      await driver.query('rollback', []);
      throw error;
    }
  }
}

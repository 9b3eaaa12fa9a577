import { DataSource } from 'typeorm';
import { getErrorCode } from '../http/errorDetails.ts';
import { ENTITIES } from './entities.ts';
import { CreateSchema1799366400000 } from './migrations/createSchema.ts';

const CONNECT_TIMEOUT_MS = 10_000;
const MIGRATION_LOCK_ID = 0x52_69_66_66;

export class DatabaseConnectionError extends Error {
  constructor(cause: unknown) {
    // A refused connection to a dual-stack host is an AggregateError, whose message is empty.
    const reason = (cause instanceof Error && cause.message) || getErrorCode(cause);
    super(
      `Cannot connect to PostgreSQL: ${reason}.\nCheck that it is running and that DATABASE_URL names it.`,
    );
  }
}

/** Holds an advisory lock, so that of several instances starting together only one migrates at a time. */
async function runMigrations(dataSource: DataSource): Promise<void> {
  await dataSource.transaction(async (lockHolder) => {
    await lockHolder.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_ID]);
    await dataSource.runMigrations({ transaction: 'each' });
  });
}

export async function openDatabase(databaseUrl: string): Promise<DataSource> {
  const dataSource = new DataSource({
    type: 'postgres',
    url: databaseUrl,
    applicationName: 'riffle',
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    installExtensions: false,
    entities: ENTITIES,
    migrations: [CreateSchema1799366400000],
  });
  try {
    await dataSource.initialize();
  } catch (error) {
    throw new DatabaseConnectionError(error);
  }
  try {
    await runMigrations(dataSource);
  } catch (error) {
    await dataSource.destroy();
    throw error;
  }
  return dataSource;
}

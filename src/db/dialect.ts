import type { CompiledQuery, DatabaseConnection, Dialect, Driver, QueryResult } from 'kysely';

import type { SqlDriver, SqlValue } from './driver';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from './kysely';

/** Resolves, in the order of the calls, with a function that releases the lock. */
type AcquireLock = () => Promise<() => void>;

function createLock(): AcquireLock {
  let lastRelease = Promise.resolve();
  return () =>
    new Promise((grantLock) => {
      const previousRelease = lastRelease;
      lastRelease = new Promise((releaseLock) => void previousRelease.then(() => grantLock(releaseLock)));
    });
}

/** One caller's use of the shared connection. From its first transaction on it holds the lock, so no other statement joins. */
class SharedConnection implements DatabaseConnection {
  private releaseTransactionLock: (() => void) | null = null;

  constructor(
    private readonly driver: SqlDriver,
    private readonly acquireLock: AcquireLock,
  ) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const releaseLock = this.releaseTransactionLock ? null : await this.acquireLock();
    const result = this.driver.query(sql, parameters as SqlValue[]);
    // The driver keeps the order, so a screen's other queries need not wait for this one's reply.
    releaseLock?.();
    const { rows, changeCount } = await result;
    return { rows: rows as Row[], numAffectedRows: BigInt(changeCount) };
  }

  streamQuery(): never {
    throw new Error('SqlDriver does not support streaming queries.');
  }

  async beginTransaction(): Promise<void> {
    this.releaseTransactionLock ??= await this.acquireLock();
    await this.driver.query('begin', []);
  }

  releaseLock(): void {
    this.releaseTransactionLock?.();
  }
}

function createSharedDriver(sqlDriver: SqlDriver, preparation: Promise<void>): Driver {
  const acquireLock = createLock();
  return {
    init: () => preparation,
    async destroy() {},
    acquireConnection: async () => new SharedConnection(sqlDriver, acquireLock),
    releaseConnection: async (connection: SharedConnection) => connection.releaseLock(),
    beginTransaction: (connection: SharedConnection) => connection.beginTransaction(),
    async commitTransaction() {
      await sqlDriver.query('commit', []);
    },
    async rollbackTransaction() {
      // SQLite rolls back by itself when the disk is full; that error must not be replaced by this one.
      await sqlDriver.query('rollback', []).catch((error: unknown) => {
        if (!String(error).includes('no transaction is active')) throw error;
      });
    },
  };
}

/** No query is sent before `preparation` has resolved. */
export function createDialect(sqlDriver: SqlDriver, preparation = Promise.resolve()): Dialect {
  return {
    createDriver: () => createSharedDriver(sqlDriver, preparation),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}

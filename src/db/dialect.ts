import type { CompiledQuery, DatabaseConnection, Dialect, Driver, QueryResult } from 'kysely';

import type { SqlDriver, SqlValue } from './driver';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from './kysely';

/** Hands the one connection out in turn, so that no statement joins another caller's transaction. */
function createExclusiveDriver(sqlDriver: SqlDriver): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const { rows, changeCount } = await sqlDriver.query(sql, parameters as SqlValue[]);
      return { rows: rows as Row[], numAffectedRows: BigInt(changeCount) };
    },
    streamQuery() {
      throw new Error('SqlDriver does not support streaming queries.');
    },
  };
  const waitingCallers: (() => void)[] = [];
  let isAcquired = false;

  return {
    async init() {},
    async destroy() {},
    async acquireConnection() {
      if (isAcquired) await new Promise<void>((resolve) => waitingCallers.push(resolve));
      isAcquired = true;
      return connection;
    },
    async releaseConnection() {
      const resumeNextCaller = waitingCallers.shift();
      if (resumeNextCaller) resumeNextCaller();
      else isAcquired = false;
    },
    async beginTransaction() {
      await sqlDriver.query('begin', []);
    },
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

export function createDialect(sqlDriver: SqlDriver): Dialect {
  return {
    createDriver: () => createExclusiveDriver(sqlDriver),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}

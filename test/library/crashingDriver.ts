import type { SqlDriver } from '@/db/driver';

/** Fails every statement after the next `remainingStatementCount`, as if the process had been killed. */
export function createCrashingDriver(driver: SqlDriver) {
  const crashingDriver = {
    remainingStatementCount: Infinity,
    async query(...parameters: Parameters<SqlDriver['query']>) {
      crashingDriver.remainingStatementCount -= 1;
      if (crashingDriver.remainingStatementCount < 0) throw new Error('The process was killed.');
      return driver.query(...parameters);
    },
  };
  return crashingDriver;
}

/** Does what SQLite does when its process ends. The savepoint ensures that a transaction is open. */
export async function rollBackOpenTransaction(driver: SqlDriver) {
  await driver.query('savepoint crash', []);
  await driver.query('rollback', []);
}

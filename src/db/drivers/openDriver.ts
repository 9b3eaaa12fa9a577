import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import type { DriverOptions, SqlDriver, SqlResult, SqlValue } from '../driver';

async function runQuery(
  database: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<SqlResult> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeAsync<Record<string, unknown>>([...parameters]);
    return { rows: await result.getAllAsync(), changeCount: result.changes };
  } finally {
    await statement.finalizeAsync();
  }
}

export async function openDriver(_options: DriverOptions): Promise<SqlDriver> {
  // By default, closing also finalizes FTS5's own statements, which FTS5 then frees again and crashes.
  const database = await openDatabaseAsync('riffle.db', { finalizeUnusedStatementsBeforeClosing: false });
  const runInOrder = pLimit(1);
  return { query: (sql, parameters) => runInOrder(runQuery, database, sql, parameters) };
}

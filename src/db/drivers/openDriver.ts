import { openDatabaseAsync } from 'expo-sqlite';

import type { DriverOptions, SqlDriver } from '../driver';

export async function openDriver(_options: DriverOptions): Promise<SqlDriver> {
  // By default, closing also finalizes FTS5's own statements, which FTS5 then frees again and crashes.
  const database = await openDatabaseAsync('riffle.db', { finalizeUnusedStatementsBeforeClosing: false });
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Record<string, unknown>>([...parameters]);
        return { rows: await result.getAllAsync(), changeCount: result.changes };
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}

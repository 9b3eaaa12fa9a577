import { openDatabaseAsync } from 'expo-sqlite';

import type { DriverOptions, SqlDriver } from '../driver';

export async function openDriver(_options: DriverOptions): Promise<SqlDriver> {
  const database = await openDatabaseAsync('riffle.db');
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

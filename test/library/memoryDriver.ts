import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { SqlDriver } from '@/db/driver';
import { runWasmQuery } from '@/db/drivers/wasmQuery';

const initialization = initializeSqlite();

export async function openMemoryDriver(): Promise<SqlDriver & { close(): void }> {
  const sqlite = await initialization;
  const database = new sqlite.oo1.DB(':memory:');
  return {
    query: async (sql, parameters) => runWasmQuery({ sqlite, database }, sql, parameters),
    close: () => database.close(),
  };
}

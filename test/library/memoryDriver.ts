import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { SqlDriver } from '@/db/driver';
import { runWasmQuery } from '@/db/drivers/wasmQuery';

const sqlite = initializeSqlite();

export async function openMemoryDriver(): Promise<SqlDriver & { close(): void }> {
  const { capi, oo1 } = await sqlite;
  const database = new oo1.DB(':memory:');
  return {
    query: async (sql, parameters) => runWasmQuery({ capi, database }, sql, parameters),
    close: () => database.close(),
  };
}

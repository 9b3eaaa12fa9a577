import type { Sqlite3Static, Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';

import type { SqlResult, SqlValue } from '../driver';

export interface WasmConnection {
  capi: Sqlite3Static['capi'];
  database: WasmDatabase;
}

/** Faster than `Statement.get`, which passes each integer through a BigInt. No stored integer exceeds 53 bits. */
function readColumn(capi: WasmConnection['capi'], statementPointer: number, index: number): SqlValue {
  const type = capi.sqlite3_column_type(statementPointer, index);
  if (type === capi.SQLITE_NULL) return null;
  return type === capi.SQLITE_TEXT
    ? capi.sqlite3_column_text(statementPointer, index)
    : capi.sqlite3_column_double(statementPointer, index);
}

export function runWasmQuery(
  { capi, database }: WasmConnection,
  sql: string,
  parameters: readonly SqlValue[],
): SqlResult {
  const statement = database.prepare(sql);
  try {
    if (parameters.length > 0) statement.bind(parameters);
    const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
    const pointer = Number(statement.pointer);
    const rows: SqlResult['rows'] = [];
    while (statement.step()) {
      const row: Record<string, SqlValue> = {};
      columnNames.forEach((name, index) => (row[name] = readColumn(capi, pointer, index)));
      rows.push(row);
    }
    return { rows, changeCount: database.changes() };
  } finally {
    statement.finalize();
  }
}

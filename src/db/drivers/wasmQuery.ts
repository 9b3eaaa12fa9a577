import type { Sqlite3Static, Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';

import type { SqlResult, SqlValue } from '../driver';

export interface WasmConnection {
  sqlite: Sqlite3Static;
  database: WasmDatabase;
}

type ColumnExports = Record<
  `sqlite3_column_${'type' | 'double' | 'text' | 'bytes'}`,
  (statementPointer: number, index: number) => number
>;

const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** Calls the C functions directly, since their wrappers cost more than most queries. No stored integer exceeds 53 bits. */
function readColumn({ capi, wasm }: Sqlite3Static, statementPointer: number, index: number): SqlValue {
  const exports: ColumnExports = wasm.exports;
  const type = exports.sqlite3_column_type(statementPointer, index);
  if (type === capi.SQLITE_NULL) return null;
  if (type !== capi.SQLITE_TEXT) return exports.sqlite3_column_double(statementPointer, index);
  const textPointer = exports.sqlite3_column_text(statementPointer, index);
  const byteCount = exports.sqlite3_column_bytes(statementPointer, index);
  return textDecoder.decode(wasm.heap8u().subarray(textPointer, textPointer + byteCount));
}

export function runWasmQuery(
  { sqlite, database }: WasmConnection,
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
      columnNames.forEach((name, index) => (row[name] = readColumn(sqlite, pointer, index)));
      rows.push(row);
    }
    return { rows, changeCount: database.changes() };
  } finally {
    statement.finalize();
  }
}

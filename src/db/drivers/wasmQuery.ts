import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';

import type { SqlResult, SqlValue } from '../driver';

export function runWasmQuery(
  database: WasmDatabase,
  sql: string,
  parameters: readonly SqlValue[],
): SqlResult {
  const statement = database.prepare(sql);
  try {
    if (parameters.length > 0) statement.bind(parameters);
    const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
    const rows: SqlResult['rows'] = [];
    while (statement.step()) {
      rows.push(Object.fromEntries(columnNames.map((name, index) => [name, statement.get(index)])));
    }
    return { rows, changeCount: database.changes() };
  } finally {
    statement.finalize();
  }
}

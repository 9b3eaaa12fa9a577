export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, unknown>[];
  /** The number of rows that an insert, update or delete changed. */
  changeCount: number;
}

/** One SQLite connection. It runs statements one at a time, in the order of the calls. */
export interface SqlDriver {
  query(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
}

export interface DriverOptions {
  /** Called when opening has to wait, because another browser tab holds the database. */
  onBlocked: () => void;
}

import type { SqlResult, SqlValue } from '../driver';

export interface QueryMessage {
  sql: string;
  parameters: readonly SqlValue[];
}

/** The worker answers queries in order. Before them, it reports the outcome of opening the database. */
export type WorkerMessage =
  | { type: 'blocked' }
  | { type: 'opened' }
  | { type: 'result'; result: SqlResult }
  | { type: 'error'; message: string };

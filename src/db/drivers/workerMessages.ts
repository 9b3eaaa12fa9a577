import type { SqlResult, SqlValue } from '../driver';

export interface QueryMessage {
  sql: string;
  parameters: readonly SqlValue[];
}

/** The worker answers queries in order. Before them, it reports the state of the lock. */
export type WorkerMessage =
  | { type: 'blocked' }
  | { type: 'lockAcquired' }
  | { type: 'result'; result: SqlResult }
  | { type: 'error'; message: string };

import type { SqlResult, SqlValue } from '../driver';

export interface QueryMessage {
  sql: string;
  parameters: readonly SqlValue[];
}

/** The worker answers queries in order. */
export type ReplyMessage = { type: 'result'; result: SqlResult } | { type: 'error'; message: string };

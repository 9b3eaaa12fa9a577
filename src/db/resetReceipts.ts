import type { KindCounts } from '@/domain/queueSummary';
import { DAY_MS } from '@/domain/time';

import type { Database } from './schema';
import { parseJson, toJson } from './sqlHelpers';

const RECEIPT_LIFETIME_MS = 7 * DAY_MS;

export interface ResetReceipt {
  id: number;
  createdAt: number;
  expiresAt: number;
  counts: KindCounts;
  /** The number of items that Restore brought back; `null` until it has run. */
  restoredCount: number | null;
}

export async function insertReceipt(tx: Database, counts: KindCounts, now: number): Promise<ResetReceipt> {
  const row = await tx
    .insertInto('resetReceipts')
    .values({ createdAt: now, counts: toJson(counts) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...row, counts, expiresAt: now + RECEIPT_LIFETIME_MS };
}

/** Lists the unexpired receipts, newest first. */
export async function listReceipts(db: Database, now: number): Promise<ResetReceipt[]> {
  const rows = await db
    .selectFrom('resetReceipts')
    .selectAll()
    .where('createdAt', '>', now - RECEIPT_LIFETIME_MS)
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    counts: parseJson(row.counts),
    expiresAt: row.createdAt + RECEIPT_LIFETIME_MS,
  }));
}

export async function deleteExpiredReceipts(db: Database, now: number): Promise<void> {
  await db
    .deleteFrom('resetReceipts')
    .where('createdAt', '<=', now - RECEIPT_LIFETIME_MS)
    .execute();
}

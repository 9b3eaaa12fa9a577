import { createHash } from 'node:crypto';
import { DIGEST_PATTERN } from '@riffle/contract';
import { z } from 'zod';

const cursorSchema = z.object({
  /** Identifies the account, so that a cursor is never applied to another one. */
  owner: z.string(),
  /** A first sync runs `unread`, `starred` and `read`. Every later sync runs `new`. */
  phase: z.enum(['unread', 'starred', 'read', 'new']),
  token: z.string().nullable(),
  /** The greatest article sequence of completed syncs. */
  synced: z.number().nonnegative(),
  /** The greatest article sequence seen so far. */
  newest: z.number().nonnegative(),
  treeReadAt: z.number(),
  priority: z
    .object({ digest: z.string(), index: z.int().nonnegative(), token: z.string().nullable() })
    .optional(),
  changes: z
    .object({ since: z.int().min(1000).max(8e15), digest: z.string().regex(DIGEST_PATTERN).optional() })
    .optional(),
});

export type Cursor = z.infer<typeof cursorSchema>;

export function computeDigest(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 12);
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** A missing, malformed or foreign cursor starts a first sync. */
export function decodeCursor(text: string | null, owner: string): Cursor {
  const firstSync: Cursor = { owner, phase: 'unread', token: null, synced: 0, newest: 0, treeReadAt: 0 };
  if (text === null) return firstSync;
  try {
    const cursor = cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
    return cursor.owner === owner ? cursor : firstSync;
  } catch {
    return firstSync;
  }
}

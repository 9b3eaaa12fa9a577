import { HOT_LINK_WINDOW_MS } from '@/domain/hotLinks';
import { DAY_MS } from '@/domain/time';

import { deleteArticles } from './articleStorage';
import { deleteExpiredBulkMarks } from './bulkMarks';
import { sql } from './kysely';
import { deleteExpiredReceipts } from './resetReceipts';
import type { Database } from './schema';
import { runInTransaction, toSqlList } from './sqlHelpers';

const PRUNE_BATCH_SIZE = 200;
/** An old article that was just read or unstarred may still be on screen, or the mark a slip. */
const GRACE_PERIOD_MS = DAY_MS;

/** Records the time of the current revision, and returns the newest one that is past the grace period. */
async function advancePrunableRevision(db: Database, now: number): Promise<number> {
  await sql`insert or ignore into revisionTimes select revision, ${now} from counters`.execute(db);
  const { revision } = await db
    .selectFrom('revisionTimes')
    .select(sql<number>`coalesce(max(revision), 0)`.as('revision'))
    .where('recordedAt', '<=', now - GRACE_PERIOD_MS)
    .executeTakeFirstOrThrow();
  await db.deleteFrom('revisionTimes').where('revision', '<', revision).execute();
  return revision;
}

/** Returns the last id deleted, or `undefined` when nothing after `afterId` is due. */
function pruneBatch(
  db: Database,
  { arrivedBefore, maxRevision }: { arrivedBefore: number; maxRevision: number },
  afterId: number,
): Promise<number | undefined> {
  return runInTransaction(db, async (tx) => {
    const rows = await tx
      .selectFrom('articles')
      .select('id')
      .where('id', '>', afterId)
      .where('arrivedAt', '<', arrivedBefore)
      .where((eb) => eb.and({ isRead: 1, isStarred: 0, readChangeId: null, starChangeId: null }))
      .where(sql<number>`max(readRevision, starRevision)`, '<=', maxRevision)
      .where('readRevision', 'not in', tx.selectFrom('bulkMarks').select('revision'))
      .orderBy('id')
      .limit(PRUNE_BATCH_SIZE)
      .execute();
    const articleIds = rows.map((row) => row.id);
    // A service remembers that an article was read. For a Local account, this table does.
    await sql`
      insert or ignore into prunedArticles (feedId, remoteId)
      select feedId, remoteId from articles join articleDetails on articleId = id
      where id in ${toSqlList(articleIds)} and accountId in (select id from accounts where service = 'local')
    `.execute(tx);
    await deleteArticles(tx, articleIds);
    return articleIds.at(-1);
  });
}

/**
 * Deletes read articles `retentionDays` after their arrival (`null`: never).
 * Starred, queued and just marked ones stay, as do those that an undo or a restore could still make unread.
 */
export async function pruneLibrary(db: Database, retentionDays: number | null, now: number): Promise<void> {
  await deleteExpiredReceipts(db, now);
  await deleteExpiredBulkMarks(db, now);
  await sql`
    delete from articleLinks
    where (select publishedAt from articles where id = articleId) < ${now - 2 * HOT_LINK_WINDOW_MS}
  `.execute(db);
  const maxRevision = await advancePrunableRevision(db, now);
  if (retentionDays === null) return;
  const limits = { arrivedBefore: now - retentionDays * DAY_MS, maxRevision };
  let lastDeletedId: number | undefined = 0;
  while (lastDeletedId !== undefined) lastDeletedId = await pruneBatch(db, limits, lastDeletedId);
}

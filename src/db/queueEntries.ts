import { isTreeEdit, MARK_FIELDS, type ChangeContent } from '@/domain/changes';
import { indexById } from '@/domain/collections';
import type { QueueEntry } from '@/domain/queueSummary';

import { sql } from './kysely';
import { MARK_COLUMNS } from './markColumns';
import { listChanges } from './pendingChanges';
import { MARK_STATE, type Database } from './schema';
import { runInTransaction } from './sqlHelpers';

type MarkTotals = Pick<QueueEntry, 'id' | 'itemCount' | 'revertCount' | 'subject'>;

async function listMarkTotals(db: Database): Promise<MarkTotals[]> {
  const totalsPerField = MARK_FIELDS.map((field) => {
    const { changeId, state, visible, confirmed } = MARK_COLUMNS[field];
    return sql`
      select ${changeId} as changeId, count(*) as itemCount, sum(${visible} != ${confirmed}) as revertCount,
        min(id) as articleId
      from articles where ${changeId} is not null and ${state} != ${MARK_STATE.settled} group by ${changeId}
    `;
  });
  const { rows } = await sql<MarkTotals>`
    select changeId as id, itemCount, revertCount, coalesce(nullif(title, ''), excerpt) as subject
    from (${sql.join(totalsPerField, sql` union all `)}) cross join articleDetails using (articleId)
  `.execute(db);
  return rows;
}

async function listConfirmedNames(db: Database, table: 'feeds' | 'folders'): Promise<Map<number, string>> {
  const rows = await db
    .selectFrom(table)
    .select(['id', sql<string>`confirmed ->> ${table === 'feeds' ? 'title' : 'name'}`.as('name')])
    .execute();
  return new Map(rows.map((row) => [row.id, row.name]));
}

/** Lists every account's pending changes in replay order, with what is needed to describe them. */
export function listQueueEntries(db: Database): Promise<QueueEntry[]> {
  return runInTransaction(db, async (tx) => {
    const changes = await listChanges(tx);
    if (changes.length === 0) return [];
    const markTotals = indexById(await listMarkTotals(tx));
    const hasTreeEdits = changes.some((change) => isTreeEdit(change.content));
    const feedTitles = hasTreeEdits ? await listConfirmedNames(tx, 'feeds') : undefined;
    const folderNames = hasTreeEdits ? await listConfirmedNames(tx, 'folders') : undefined;

    const getSubject = (content: ChangeContent): string | undefined => {
      if ('feedId' in content) return feedTitles?.get(content.feedId);
      if ('folderId' in content) return folderNames?.get(content.folderId);
      return content.kind === 'saveArticle' ? content.title : undefined;
    };
    return changes.map((change) => ({
      ...change,
      itemCount: 1,
      revertCount: 1,
      subject: getSubject(change.content) ?? null,
      ...markTotals.get(change.id),
    }));
  });
}

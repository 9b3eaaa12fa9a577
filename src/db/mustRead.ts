import type { MembershipTargets } from '@/domain/mustReadMembership';

import { sql } from './kysely';
import type { Database } from './schema';
import { runInTransaction, toFlag, toSqlList } from './sqlHelpers';
import { rebuildTree } from './treeLayers';

/** Removing a feed stores an exclusion only where a flagged folder would otherwise keep it in. */
export async function setFeedsMustRead(
  db: Database,
  feedIds: readonly number[],
  isMustRead: boolean,
): Promise<void> {
  await db
    .updateTable('feeds')
    .set({ mustReadOverride: isMustRead ? 1 : sql`iif(mustReadFolderId is null, null, 0)` })
    .where('id', 'in', toSqlList(feedIds))
    .execute();
}

export function setFoldersMustRead(
  db: Database,
  folderIds: readonly number[],
  isMustRead: boolean,
): Promise<void> {
  return runInTransaction(db, async (tx) => {
    const folders = await tx
      .updateTable('folders')
      .set({ isMustRead: toFlag(isMustRead) })
      .where('id', 'in', toSqlList(folderIds))
      .returning('accountId')
      .execute();
    for (const accountId of new Set(folders.map((folder) => folder.accountId))) {
      await rebuildTree(tx, accountId, { isMustReadEdit: true });
    }
  });
}

/** Folders change first, because the setting that removes a feed depends on its folders' flags. */
export function setMustRead(
  db: Database,
  { folderIds, feedIds }: MembershipTargets,
  isMustRead: boolean,
): Promise<void> {
  return runInTransaction(db, async (tx) => {
    if (folderIds.length > 0) await setFoldersMustRead(tx, folderIds, isMustRead);
    await setFeedsMustRead(tx, feedIds, isMustRead);
  });
}

export async function listMustReadRemoteIds(db: Database, accountId: number): Promise<string[]> {
  const feeds = await db
    .selectFrom('feeds')
    .select('remoteId')
    .where((eb) => eb.and({ accountId, isPresent: 1, isMustRead: 1 }))
    .execute();
  return feeds.flatMap((feed) => feed.remoteId ?? []);
}

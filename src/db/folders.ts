import type { Updateable } from 'kysely';

import type { Folder, FolderState } from '@/domain/tree';

import { sql } from './kysely';
import type { Database, Tables } from './schema';
import { toJson } from './sqlHelpers';

export async function listFolders(db: Database): Promise<Folder[]> {
  // A service that creates folders implicitly knows nothing of an empty one.
  const isUnknownToService = sql`(remoteId is null and confirmed ->> 'isPresent')`;
  const rows = await db
    .selectFrom('folders')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['folders.id', 'accountId', 'name', 'parentId', 'isMustRead'])
    .select(sql<number>`service != 'local' and (local != '{}' or ${isUnknownToService})`.as('isLocalOnly'))
    .where('isPresent', '=', 1)
    .orderBy('name', (order) => order.collate('nocase'))
    .execute();
  return rows.map((row) => ({
    ...row,
    isMustRead: row.isMustRead === 1,
    isLocalOnly: row.isLocalOnly === 1,
  }));
}

/** Inserts a folder that stays hidden until an edit or the service's tree makes it present. */
export async function insertHiddenFolder(tx: Database, accountId: number, name: string): Promise<number> {
  const confirmed: FolderState = { isPresent: false, name, parentId: null };
  const { id } = await tx
    .insertInto('folders')
    .values({ accountId, name, confirmed: toJson(confirmed) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateFolder(
  tx: Database,
  folderId: number,
  values: Updateable<Tables['folders']>,
): Promise<void> {
  await tx.updateTable('folders').set(values).where('id', '=', folderId).execute();
}

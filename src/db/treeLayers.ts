import type { Selectable } from 'kysely';

import { isTreeEdit } from '@/domain/changes';
import { getFolderPath, type FeedState, type FolderState } from '@/domain/tree';
import { projectTree, type Layers, type VisibleTree } from '@/domain/treeProjection';

import { sql } from './kysely';
import { listChanges } from './pendingChanges';
import type { Database, Json, Tables } from './schema';
import { parseJson, toFlag, toJson } from './sqlHelpers';

const FEED_COLUMNS = [
  'id',
  'remoteId',
  'confirmed',
  'local',
  'isPresent',
  'title',
  'folderIds',
  'feedUrl',
  'urlKey',
  'siteUrl',
  'mustReadOverride',
  'mustReadFolderId',
] as const;

type WithLayers<Row, State> = Omit<Row, 'confirmed' | 'local'> & Layers<State>;
export type FeedRow = WithLayers<Pick<Selectable<Tables['feeds']>, (typeof FEED_COLUMNS)[number]>, FeedState>;
export type FolderRow = WithLayers<Selectable<Tables['folders']>, FolderState>;

function parseLayers<State>(row: {
  confirmed: Json<State>;
  local: Json<Partial<State>>;
}): Omit<Layers<State>, 'id'> {
  return { confirmed: parseJson(row.confirmed), local: parseJson(row.local) };
}

/** Includes the feeds that the reader no longer sees. */
export async function listFeedRows(
  db: Database,
  filter: { accountId: number; id?: number; remoteId?: string },
): Promise<FeedRow[]> {
  const rows = await db
    .selectFrom('feeds')
    .select(FEED_COLUMNS)
    .where((eb) => eb.and(filter))
    .execute();
  return rows.map((row) => ({ ...row, ...parseLayers<FeedState>(row) }));
}

/** Includes the folders that the reader no longer sees. */
export async function listFolderRows(db: Database, accountId: number): Promise<FolderRow[]> {
  const rows = await db.selectFrom('folders').selectAll().where('accountId', '=', accountId).execute();
  return rows.map((row) => ({ ...row, ...parseLayers<FolderState>(row) }));
}

export interface AccountTree {
  feeds: FeedRow[];
  folders: FolderRow[];
  visible: VisibleTree;
}

export async function loadAccountTree(db: Database, accountId: number): Promise<AccountTree> {
  const layers = {
    feeds: await listFeedRows(db, { accountId }),
    folders: await listFolderRows(db, accountId),
  };
  const changes = await listChanges(db, { accountId });
  return {
    ...layers,
    visible: projectTree(layers, changes.map((change) => change.content).filter(isTreeEdit)),
  };
}

/** Returns whether any of `values` differs from the same property of `row`. */
export function hasDifferences<Row extends object>(row: Row, values: Partial<Row>): boolean {
  return (Object.keys(values) as (keyof Row)[]).some(
    (key) => row[key] !== values[key] && toJson(row[key]) !== toJson(values[key]),
  );
}

/**
 * Writes the visible tree after any of its layers has changed.
 * Only the reader's own choice takes a feed out of Must Read: a feed that a move, a deletion or a reset
 * takes out of its flagged folder stays in by its own setting. `isMustReadEdit` marks that choice.
 */
export async function rebuildTree(
  tx: Database,
  accountId: number,
  { isMustReadEdit = false } = {},
): Promise<void> {
  const { feeds, folders, visible } = await loadAccountTree(tx, accountId);
  const flaggedIds = new Set(folders.filter((folder) => folder.isMustRead).map((folder) => folder.id));

  for (const folder of folders) {
    const state = visible.folders.get(folder.id) ?? folder.confirmed;
    const values = { ...state, isPresent: toFlag(state.isPresent) };
    if (hasDifferences(folder, values))
      await tx.updateTable('folders').set(values).where('id', '=', folder.id).execute();
  }

  const changedFeeds = feeds.flatMap((feed) => {
    const { isPresent, title, folderIds } = visible.feeds.get(feed.id) ?? feed.confirmed;
    const enclosingIds = folderIds.flatMap((folderId) => getFolderPath(visible.folders, folderId));
    const mustReadFolderId = enclosingIds.find((folderId) => flaggedIds.has(folderId)) ?? null;
    const hasLeftFlaggedFolder = isPresent && feed.mustReadFolderId !== null && mustReadFolderId === null;
    const values = {
      isPresent: toFlag(isPresent),
      title,
      folderIds: toJson(folderIds),
      mustReadFolderId,
      mustReadOverride:
        feed.mustReadOverride ?? (hasLeftFlaggedFolder && !isMustReadEdit ? toFlag(true) : null),
    };
    return hasDifferences(feed, values) ? { id: feed.id, ...values } : [];
  });
  if (changedFeeds.length === 0) return;
  await sql`
    update feeds set isPresent = value ->> 'isPresent', title = value ->> 'title', folderIds = value ->> 'folderIds',
      mustReadFolderId = value ->> 'mustReadFolderId', mustReadOverride = value ->> 'mustReadOverride'
    from json_each(${toJson(changedFeeds)}) where feeds.id = value ->> 'id'
  `.execute(tx);
}

import { getFeedPatch, getFolderPatch, type TreeEdit } from './changes';
import { getFolderPath, type FeedState, type FolderState } from './tree';

export interface Layers<State> {
  id: number;
  /** What the service last confirmed. */
  confirmed: State;
  /** Edits that the service cannot store. No pull overwrites them. */
  local: Partial<State>;
}

export interface VisibleTree {
  feeds: Map<number, FeedState>;
  folders: Map<number, FolderState>;
}

function patchState<State>(states: Map<number, State>, id: number, patch: Partial<State>): void {
  const state = states.get(id);
  if (state) states.set(id, { ...state, ...patch });
}

export function applyEditToTree(tree: VisibleTree, edit: TreeEdit): void {
  if ('feedId' in edit) patchState(tree.feeds, edit.feedId, getFeedPatch(edit));
  else patchState(tree.folders, edit.folderId, getFolderPatch(edit));
}

/** Computes what the reader sees: the confirmed state, then pending edits in order, then local edits. */
export function projectTree(
  layers: { feeds: readonly Layers<FeedState>[]; folders: readonly Layers<FolderState>[] },
  pendingEdits: readonly TreeEdit[],
): VisibleTree {
  const feeds = new Map(layers.feeds.map((feed) => [feed.id, feed.confirmed]));
  const folders = new Map(layers.folders.map((folder) => [folder.id, folder.confirmed]));
  for (const edit of pendingEdits) applyEditToTree({ feeds, folders }, edit);
  for (const feed of layers.feeds) patchState(feeds, feed.id, feed.local);
  for (const folder of layers.folders) patchState(folders, folder.id, folder.local);

  const isPresent = (folderId: number): boolean => folders.get(folderId)?.isPresent === true;
  for (const folder of folders.values()) {
    if (folder.parentId !== null && !isPresent(folder.parentId)) folder.parentId = null;
  }
  // A pending move and a move made on the service can together form a cycle.
  for (const [id, folder] of folders) {
    if (getFolderPath(folders, folder.parentId).includes(id)) folder.parentId = null;
  }
  for (const feed of feeds.values()) feed.folderIds = feed.folderIds.filter(isPresent);
  return { feeds, folders };
}

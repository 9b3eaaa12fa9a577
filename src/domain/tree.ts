import type { Failure } from './failures';

export type ViewMode = 'article' | 'web' | 'text';

/** The part of a feed that syncs. */
export interface FeedState {
  isPresent: boolean;
  title: string;
  folderIds: number[];
}

/** The part of a folder that syncs. */
export interface FolderState {
  isPresent: boolean;
  name: string;
  parentId: number | null;
}

export interface Feed {
  id: number;
  accountId: number;
  title: string;
  /** Empty at the root. A feed in several folders is still one feed. */
  folderIds: number[];
  feedUrl: string;
  siteUrl: string | null;
  viewMode: ViewMode;
  /** `null` until the feed has been fetched. */
  postsPer30Days: number | null;
  isMustRead: boolean;
  /** The feed's own Must Read setting, which overrides its folders'. */
  mustReadOverride: boolean | null;
  /** The flagged folder that holds the feed, directly or through a subfolder. */
  mustReadFolderId: number | null;
  /** The feed has an edit that its service cannot store. */
  isLocalOnly: boolean;
  lastSuccessAt: number | null;
  lastFailure: Failure | null;
}

export interface Folder {
  id: number;
  accountId: number;
  name: string;
  parentId: number | null;
  isMustRead: boolean;
  /** The folder, or an edit of it, is unknown to its service. */
  isLocalOnly: boolean;
}

/** Both lists are sorted by name. */
export interface Tree {
  folders: Folder[];
  feeds: Feed[];
}

export const MAX_FOLDER_NAME_LENGTH = 100;
export const MAX_FEED_TITLE_LENGTH = 300;

export type EditErrorCode =
  | 'name_length'
  | 'name_taken'
  | 'title_length'
  | 'folder_cycle'
  | 'already_subscribed'
  | 'not_found'
  | 'unsupported';

/** An edit of the tree that was refused before anything changed. */
export class EditError extends Error {
  readonly code: EditErrorCode;

  constructor(code: EditErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Returns `folderId` and its ancestors, nearest first. Stops before an id would repeat. */
export function getFolderPath(
  folders: ReadonlyMap<number, { parentId: number | null }>,
  folderId: number | null,
): number[] {
  const path: number[] = [];
  for (let id = folderId; id !== null && !path.includes(id); id = folders.get(id)?.parentId ?? null) {
    path.push(id);
  }
  return path;
}

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

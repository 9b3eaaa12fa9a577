import type { Failure } from './failures';
import type { FeedState, FolderState } from './tree';

export type MarkField = 'read' | 'starred';
export type MarkKind = 'read' | 'unread' | 'star' | 'unstar';

export const MARK_FIELDS: readonly MarkField[] = ['read', 'starred'];

export const MARKS: Record<MarkKind, { field: MarkField; value: boolean }> = {
  read: { field: 'read', value: true },
  unread: { field: 'read', value: false },
  star: { field: 'starred', value: true },
  unstar: { field: 'starred', value: false },
};

export type FeedEdit =
  | { kind: 'subscribe'; feedId: number; folderIds: number[] }
  | { kind: 'unsubscribe'; feedId: number }
  | { kind: 'renameFeed'; feedId: number; title: string }
  | { kind: 'moveFeed'; feedId: number; folderIds: number[] };

export type FolderEdit =
  | { kind: 'createFolder'; folderId: number; name: string; parentId: number | null }
  | { kind: 'deleteFolder'; folderId: number }
  | { kind: 'renameFolder'; folderId: number; name: string }
  | { kind: 'moveFolder'; folderId: number; parentId: number | null };

export type TreeEdit = FeedEdit | FolderEdit;
export type Edit = TreeEdit | { kind: 'saveArticle'; url: string; title: string };

/** A mark holds no article ids: each article points at the change that carries it. */
export type ChangeContent = Edit | { kind: MarkKind } | { kind: 'unreadable' };
export type ChangeKind = ChangeContent['kind'];

export interface PendingChange {
  id: number;
  accountId: number;
  content: ChangeContent;
  createdAt: number;
  attempts: number;
  nextAttemptAt: number | null;
  lastFailure: Failure | null;
  /** The service refused the change, and it is not sent again unless the reader retries it. */
  isRejected: boolean;
}

export function isMarkKind(kind: string): kind is MarkKind {
  return Object.hasOwn(MARKS, kind);
}

export function isMark(content: ChangeContent): content is { kind: MarkKind } {
  return isMarkKind(content.kind);
}

export function isTreeEdit(content: ChangeContent): content is TreeEdit {
  return 'feedId' in content || 'folderId' in content;
}

export function getFeedPatch(edit: FeedEdit): Partial<FeedState> {
  switch (edit.kind) {
    case 'subscribe':
      return { isPresent: true, folderIds: edit.folderIds };
    case 'unsubscribe':
      return { isPresent: false };
    case 'renameFeed':
      return { title: edit.title };
    case 'moveFeed':
      return { folderIds: edit.folderIds };
  }
}

export function getFolderPatch(edit: FolderEdit): Partial<FolderState> {
  switch (edit.kind) {
    case 'createFolder':
      return { isPresent: true, name: edit.name, parentId: edit.parentId };
    case 'deleteFolder':
      return { isPresent: false };
    case 'renameFolder':
      return { name: edit.name };
    case 'moveFolder':
      return { parentId: edit.parentId };
  }
}

import {
  getFeedPatch,
  getFolderPatch,
  isTreeEdit,
  type ChangeContent,
  type PendingChange,
  type TreeEdit,
} from './changes';
import { isWaitRunning, MINUTE_MS, SECOND_MS } from './time';

export const ISSUE_ATTEMPT_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

export function getRetryDelay(attempts: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attempts - 1), MAX_RETRY_DELAY_MS);
}

export function isBackingOff({ nextAttemptAt, attempts }: PendingChange, now: number): boolean {
  return isWaitRunning(nextAttemptAt, getRetryDelay(attempts), now);
}

export function isSetAside(change: PendingChange): boolean {
  return change.isRejected || change.content.kind === 'unreadable';
}

/** The change is listed in Sync issues. */
export function isFailed(change: PendingChange): boolean {
  return isSetAside(change) || change.attempts >= ISSUE_ATTEMPT_COUNT;
}

export function getTargetKey(edit: { feedId: number } | { folderId: number }): string {
  return 'feedId' in edit ? `feed:${edit.feedId}` : `folder:${edit.folderId}`;
}

export function getDestinationIds(edit: TreeEdit): number[] {
  if ('folderIds' in edit) return edit.folderIds;
  return 'parentId' in edit && edit.parentId !== null ? [edit.parentId] : [];
}

export function getPatchedFields(edit: TreeEdit): string[] {
  return Object.keys('feedId' in edit ? getFeedPatch(edit) : getFolderPatch(edit));
}

export function isCreation({ kind }: ChangeContent): boolean {
  return kind === 'subscribe' || kind === 'createFolder';
}

export function isRemoval({ kind }: ChangeContent): boolean {
  return kind === 'unsubscribe' || kind === 'deleteFolder';
}

/** Returns the changes that need a feed or folder created by one of `roots`, directly or transitively. */
export function findDependents<Change extends PendingChange>(
  queue: readonly Change[],
  roots: readonly Change[],
): Change[] {
  if (!roots.some(({ content }) => isCreation(content))) return [];
  const rootIds = new Set(roots.map((root) => root.id));
  const missingKeys = new Set<string>();
  const dependents: Change[] = [];
  for (const change of queue) {
    const { content } = change;
    if (!isTreeEdit(content)) continue;
    const isRoot = rootIds.has(change.id);
    const requiredKeys = [getTargetKey(content), ...getDestinationIds(content).map((id) => `folder:${id}`)];
    if (!isRoot && !requiredKeys.some((key) => missingKeys.has(key))) continue;
    if (!isRoot) dependents.push(change);
    if (isCreation(content)) missingKeys.add(getTargetKey(content));
  }
  return dependents;
}

/** Returns the changes to send, in order. A removal is never blocked: it resolves a rejected creation. */
export function findSendable<Change extends PendingChange>(queue: readonly Change[]): Change[] {
  const blocked = new Set(findDependents(queue, queue.filter(isSetAside)));
  return queue.filter((change) => !isSetAside(change) && (!blocked.has(change) || isRemoval(change.content)));
}

/** Once `later` is confirmed, sending `earlier` would overwrite the reader's last choice. */
export function isSupersededBy(earlier: ChangeContent, later: TreeEdit): boolean {
  if (!isTreeEdit(earlier) || getTargetKey(earlier) !== getTargetKey(later)) return false;
  const laterFields = getPatchedFields(later);
  return isRemoval(later) || getPatchedFields(earlier).some((field) => laterFields.includes(field));
}

import type { PendingChange } from './changes';
import { findDependents, findSendable, isFailed, isRemoval } from './queueRules';

/**
 * Returns the changes that must not overtake `blockers`, which are still being retried: their dependents, and
 * folder edits that may need a name that one of them frees.
 */
export function findWaiting<Change extends PendingChange>(
  queue: readonly Change[],
  blockers: readonly Change[],
): Change[] {
  const nameHolder = blockers.find(
    ({ content }) => content.kind === 'renameFolder' || content.kind === 'deleteFolder',
  );
  const nameUsers = nameHolder
    ? queue.filter(({ id, content }) => id > nameHolder.id && 'name' in content)
    : [];
  return [...nameUsers, ...findDependents(queue, [...blockers, ...nameUsers])];
}

function skipBlockers(
  queue: readonly PendingChange[],
  isBlocker: (change: PendingChange) => boolean,
): PendingChange[] {
  const blockers = queue.filter(isBlocker);
  const skipped = new Set([
    ...blockers,
    // A removal resolves a creation only once that is a sync issue; until then, it may just have lost its reply.
    ...findWaiting(queue, blockers.filter(isFailed)).filter(({ content }) => !isRemoval(content)),
    ...findWaiting(
      queue,
      blockers.filter((change) => !isFailed(change)),
    ),
  ]);
  return queue.filter((change) => !skipped.has(change));
}

/**
 * Returns the changes to send next. The order is strict until a change that is being retried becomes a sync
 * issue; then independent changes overtake deferred ones. Right after a failure, those with the fewest attempts
 * go first, so that a series of failing changes cannot starve the rest.
 */
export function planSends(
  queue: readonly PendingChange[],
  { isDeferred, followsFailure }: { isDeferred: (change: PendingChange) => boolean; followsFailure: boolean },
): PendingChange[] {
  const sendable = findSendable(queue);
  if (!sendable.some(isFailed)) {
    const deferredIndex = sendable.findIndex(isDeferred);
    return deferredIndex === -1 ? sendable : sendable.slice(0, deferredIndex);
  }
  const candidates = skipBlockers(sendable, isDeferred);
  if (!followsFailure) return candidates;
  const attemptCounts = [...new Set(candidates.map(({ attempts }) => attempts))];
  for (const maxAttempts of attemptCounts.sort((first, second) => first - second)) {
    const changes = skipBlockers(candidates, ({ attempts }) => attempts > maxAttempts);
    if (changes.length > 0) return changes;
  }
  return [];
}

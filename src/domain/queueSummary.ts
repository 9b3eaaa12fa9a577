import type { ChangeKind, PendingChange } from './changes';
import { groupBy, sumBy } from './collections';
import { findDependents, isFailed, isSetAside } from './queueRules';
import { findWaiting } from './sendOrder';

export type KindCounts = Partial<Record<ChangeKind, number>>;

export interface QueueEntry extends PendingChange {
  /** The number of articles for a mark; 1 for any other change. */
  itemCount: number;
  /** The items that look different once the change is discarded. A mark can restate the confirmed value. */
  revertCount: number;
  /** The confirmed name of the feed or folder, or the title of one of the mark's articles. */
  subject: string | null;
}

export interface QueueSummary {
  changeIds: number[];
  counts: KindCounts;
  revertCounts: KindCounts;
  itemCount: number;
  oldestCreatedAt: number | null;
}

export interface SyncIssue {
  entry: QueueEntry;
  /** The changes that cannot be sent until this one is resolved. */
  waiting: QueueEntry[];
  /** The changes that are meaningless without this one, and are discarded with it. */
  dependents: QueueEntry[];
}

function countByKind(entries: readonly QueueEntry[], column: 'itemCount' | 'revertCount'): KindCounts {
  const counts: KindCounts = {};
  for (const entry of entries) {
    if (entry[column] > 0) counts[entry.content.kind] = (counts[entry.content.kind] ?? 0) + entry[column];
  }
  return counts;
}

export function summarizeQueue(entries: readonly QueueEntry[]): QueueSummary {
  const creationTimes = entries.map((entry) => entry.createdAt);
  return {
    changeIds: entries.map((entry) => entry.id),
    counts: countByKind(entries, 'itemCount'),
    revertCounts: countByKind(entries, 'revertCount'),
    itemCount: sumBy(entries, (entry) => entry.itemCount),
    oldestCreatedAt:
      entries.length === 0 ? null : creationTimes.reduce((first, second) => Math.min(first, second)),
  };
}

/** Returns what "reset failed changes" covers: the failed changes and their dependents. */
export function selectFailedEntries(entries: readonly QueueEntry[]): QueueEntry[] {
  const failed = entries.filter(isFailed);
  return [...failed, ...findDependents(entries, failed)];
}

/** An issue can cost a pass over its account's queue, so a screen sets `limit` to what it shows. */
export function findSyncIssues(entries: readonly QueueEntry[], limit = Infinity): SyncIssue[] {
  const listedEntries = new Set(entries.filter(isFailed).slice(0, limit));
  return [...groupBy(entries, (entry) => entry.accountId).values()].flatMap((queue) =>
    queue
      .filter((entry) => listedEntries.has(entry))
      .map((entry) => {
        const dependents = findDependents(queue, [entry]);
        return { entry, waiting: isSetAside(entry) ? dependents : findWaiting(queue, [entry]), dependents };
      }),
  );
}

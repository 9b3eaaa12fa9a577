import type { PendingChange } from './changes';
import { indexById } from './collections';
import type { Failure } from './failures';
import { findDependents, isFailed, isSetAside } from './queueRules';
import type { Feed } from './tree';

export interface ListedFeed {
  title: string;
  url: string;
}

export interface RenamedFolder {
  path: string[];
  name: string;
}

/** What an OPML import stored on the device. */
export interface ImportResult {
  accountId: number;
  newFeeds: (ListedFeed & { id: number })[];
  existingFeeds: ListedFeed[];
  invalidFeeds: ListedFeed[];
  renamedFolders: RenamedFolder[];
}

export interface ImportOutcome {
  addedCount: number;
  /** The added feeds that still await their first fetch or send, and so can yet fail. */
  pendingCount: number;
  failedFeeds: (ListedFeed & { failure: Failure })[];
}

type FeedOutcome = 'added' | 'pending' | Failure;

function getFetchOutcome({ lastSuccessAt, lastFailure }: Feed): FeedOutcome {
  return lastSuccessAt === null ? (lastFailure ?? 'pending') : 'added';
}

/** Maps the id of each feed with an unsent subscription to its outcome. A refused folder fails its feeds too. */
function mapSendOutcomes(queue: readonly PendingChange[]): Map<number, FeedOutcome> {
  const outcomes = new Map<number, FeedOutcome>();
  const setOutcome = ({ content }: PendingChange, failure: Failure | null): void => {
    if (content.kind === 'subscribe') outcomes.set(content.feedId, failure ?? 'pending');
  };
  for (const change of queue) setOutcome(change, isFailed(change) ? change.lastFailure : null);
  for (const change of queue) {
    if (change.content.kind !== 'createFolder' || !isSetAside(change)) continue;
    for (const dependent of findDependents(queue, [change])) setOutcome(dependent, change.lastFailure);
  }
  return outcomes;
}

/** Follows the new feeds through their first fetch or send. A feed that has since been removed is not counted. */
export function getImportOutcome(
  { newFeeds }: ImportResult,
  library: { isLocal: boolean; feeds: readonly Feed[]; queue: readonly PendingChange[] },
): ImportOutcome {
  const feedsById = indexById(library.feeds);
  const sendOutcomes = mapSendOutcomes(library.queue);
  const totals: ImportOutcome = { addedCount: 0, pendingCount: 0, failedFeeds: [] };
  for (const { id, ...listedFeed } of newFeeds) {
    const feed = feedsById.get(id);
    if (!feed) continue;
    const outcome = library.isLocal ? getFetchOutcome(feed) : (sendOutcomes.get(id) ?? 'added');
    if (outcome === 'pending') totals.pendingCount += 1;
    if (outcome === 'pending' || outcome === 'added') totals.addedCount += 1;
    else totals.failedFeeds.push({ ...listedFeed, failure: outcome });
  }
  return totals;
}

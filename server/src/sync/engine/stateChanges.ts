import { computeChecksums, encodeDigest, findDifferingBuckets, type PullResponse } from '@riffle/contract';
import type { ChangeFeed, StateChange } from '../adapter.ts';
import type { Cursor } from './cursor.ts';

const DEFAULT_OVERLAP_MS = 60_000;
/** Above this many changes, comparing the id lists is cheaper. */
const MAX_CHANGE_COUNT = 2000;
/** Up to this many changes are repeated while they lie in the overlap, which costs less than their digest. */
const MAX_REPEATED_COUNT = 16;
const DIGEST_BUCKET_COUNT = 32;

type ChangePosition = NonNullable<Cursor['changes']>;

export interface ChangeReport extends Pick<PullResponse, 'states' | 'deletedIds' | 'needsFullCheck'> {
  position?: ChangePosition;
}

function formatChangeKey({ id, changedAt, state }: StateChange): string {
  return [id, changedAt, state?.isRead, state?.isStarred].join(' ');
}

/** Services filter by whole seconds. */
export function getChangeStart(feed: ChangeFeed, serverTime: number): number {
  return Math.floor((serverTime - (feed.overlapMs ?? DEFAULT_OVERLAP_MS)) / 1000) * 1000;
}

function removeReported(changes: StateChange[], digest: string | undefined): StateChange[] {
  if (!digest) return changes;
  const buckets = findDifferingBuckets(new Set(changes.map(formatChangeKey)), digest);
  const unreportedKeys = new Set(buckets.flatMap(({ ids }) => ids));
  return changes.filter((change) => unreportedKeys.has(formatChangeKey(change)));
}

/**
 * Reads a change feed. Consecutive reads overlap, so that a change committed late is not missed. The position
 * holds a digest of the changes in the overlap, so that they are not reported twice.
 */
export async function readStateChanges(
  feed: ChangeFeed,
  position: ChangePosition,
  serverTime: number,
): Promise<ChangeReport> {
  const since = getChangeStart(feed, serverTime);
  const listed = await feed.listChanges(position.since, MAX_CHANGE_COUNT);
  // A position in the future means that the service's clock was set back, and changes lie before it.
  if (!listed || listed.length > MAX_CHANGE_COUNT || position.since > serverTime) {
    return { states: [], deletedIds: [], needsFullCheck: true, position: { since } };
  }

  const changes = listed.filter(({ changedAt }) => (changedAt ?? Infinity) >= position.since);
  const unreported = removeReported(changes, position.digest);
  const overlapKeys = new Set(
    changes.filter(({ changedAt }) => (changedAt ?? 0) >= since).map(formatChangeKey),
  );
  const digest =
    overlapKeys.size > MAX_REPEATED_COUNT
      ? encodeDigest(computeChecksums(overlapKeys, DIGEST_BUCKET_COUNT))
      : undefined;
  return {
    states: unreported.flatMap(({ id, state }) => (state ? [{ id, ...state }] : [])),
    deletedIds: unreported.filter(({ state }) => !state).map(({ id }) => id),
    needsFullCheck: false,
    position: { since, digest },
  };
}

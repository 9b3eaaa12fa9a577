import { z } from 'zod';
import type { Params, ServiceHttp } from '../../serviceHttp.ts';
import { secondsTime } from '../shared/fields.ts';
import { memoizeResult } from '../shared/requests.ts';
import { readResource } from './api.ts';
import { feedsSchema } from './tree.ts';

/** A hash list stops at this many stories per feed, with no sign that it did. */
const MAX_HASHES_PER_FEED = 500;

const hashListSchema = z.array(z.tuple([z.string().min(1), secondsTime]));
const feedHashesSchema = z.object({ unread_feed_story_hashes: z.record(z.string(), hashListSchema) });
const starredHashesSchema = z.object({ starred_story_hashes: hashListSchema });

/** Maps a story hash to its time. */
export type StoryTimes = Map<string, number>;

export interface UnreadStories {
  times: StoryTimes;
  /** For each truncated feed, the period whose unread stories are not listed. */
  gaps: Map<string, { from: number; to: number }>;
  /** A muted feed keeps its unread stories, but has no list of them. */
  mutedFeedIds: string[];
}

export interface StoryIndex {
  getUnread(): Promise<UnreadStories>;
  getStarred(): Promise<StoryTimes>;
  /** The newest stories of each feed, read or not. */
  getRecent(): Promise<StoryTimes>;
}

async function listHashesByFeed(
  http: ServiceHttp,
  filter: Params,
): Promise<Record<string, [string, number][]>> {
  const query = { ...filter, include_timestamps: true };
  return (await readResource(http, feedHashesSchema, 'unread_story_hashes', query)).unread_feed_story_hashes;
}

async function listUnread(http: ServiceHttp): Promise<UnreadStories> {
  // The unread list skips a feed whose cached count is zero.
  const { feeds } = await readResource(http, feedsSchema, 'feeds', { update_counts: true });
  const newest = await listHashesByFeed(http, {});
  const fullFeedIds = Object.keys(newest).filter((id) => (newest[id]?.length ?? 0) >= MAX_HASHES_PER_FEED);
  // Reading a full feed from its other end completes it, if the two lists meet.
  const oldest =
    fullFeedIds.length > 0 ? await listHashesByFeed(http, { feed_id: fullFeedIds, order: 'oldest' }) : {};
  const times = new Map(Object.values(newest).flat());
  const gaps: UnreadStories['gaps'] = new Map();
  for (const feedId of fullFeedIds) {
    const [lastHash = '', from = 0] = oldest[feedId]?.at(-1) ?? [];
    if (!times.has(lastHash)) gaps.set(feedId, { from, to: newest[feedId]?.at(-1)?.[1] ?? Infinity });
    for (const [hash, time] of oldest[feedId] ?? []) times.set(hash, time);
  }
  return { times, gaps, mutedFeedIds: feeds.filter(({ active }) => active === false).map(({ id }) => id) };
}

/** Stories carry no state, so it comes from these cached lists. */
export function createStoryIndex(http: ServiceHttp): StoryIndex {
  let unread: Promise<UnreadStories> | undefined;
  return {
    getUnread: () => (unread ??= listUnread(http)),
    getStarred: memoizeResult(async () => {
      const query = { include_timestamps: true };
      return new Map(
        (await readResource(http, starredHashesSchema, 'starred_story_hashes', query)).starred_story_hashes,
      );
    }),
    getRecent: memoizeResult(async () => {
      const hashesByFeed = await listHashesByFeed(http, { read_filter: 'all' });
      // A story that arrived after the unread list was read would look read.
      unread = undefined;
      return new Map(Object.values(hashesByFeed).flat());
    }),
  };
}

/** A story in the gap of a truncated feed counts as unread, because nothing shows that it was read. */
export function isStoryRead({ times, gaps }: UnreadStories, hash: string, time: number): boolean {
  const gap = gaps.get(hash.slice(0, hash.indexOf(':')));
  return !times.has(hash) && !(gap && time >= gap.from && time <= gap.to);
}

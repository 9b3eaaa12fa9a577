import { z } from 'zod';
import type { ArticlePage, ArticleQuery, PageRequest, ServiceArticle, StateChange } from '../../adapter.ts';
import type { ServiceHttp } from '../../serviceHttp.ts';
import { defaultToNull, optionalText, remoteId, secondsTime, text } from '../shared/fields.ts';
import { fetchInBatches } from '../shared/requests.ts';
import { readResource } from './api.ts';
import { isStoryRead, type StoryIndex } from './storyIndex.ts';

/** Further hashes are silently ignored. */
const MAX_HASHES_PER_READ = 100;

const storySchema = z.object({
  story_hash: z.string(),
  story_feed_id: remoteId,
  story_title: text,
  story_permalink: optionalText,
  story_authors: optionalText,
  story_content: text,
  story_timestamp: secondsTime,
  image_urls: defaultToNull(z.array(z.string())),
});
const storiesSchema = z.object({ stories: z.array(storySchema) });

type HashAndTime = [hash: string, time: number];

function fetchStories(
  http: ServiceHttp,
  resource: string,
  hashes: string[],
): Promise<z.infer<typeof storySchema>[]> {
  // Without `include_hidden`, stories that the user's training hides never arrive.
  return fetchInBatches(hashes, MAX_HASHES_PER_READ, async (batch) => {
    return (await readResource(http, storiesSchema, resource, { h: batch, include_hidden: true })).stories;
  });
}

export async function getArticles(
  http: ServiceHttp,
  index: StoryIndex,
  hashes: string[],
): Promise<ServiceArticle[]> {
  if (hashes.length === 0) return [];
  const feedStories = await fetchStories(http, 'river_stories', hashes);
  const [unread, starred] = await Promise.all([index.getUnread(), index.getStarred()]);
  // A starred story has a saved copy, which outlives the feed's.
  const foundHashes = new Set(feedStories.map((story) => story.story_hash));
  const savedHashes = hashes.filter((hash) => starred.has(hash) && !foundHashes.has(hash));
  return [...feedStories, ...(await fetchStories(http, 'starred_stories', savedHashes))].map((story) => ({
    id: story.story_hash,
    feedId: story.story_feed_id,
    title: story.story_title,
    url: story.story_permalink,
    author: story.story_authors,
    contentHtml: story.story_content,
    imageUrl: story.image_urls?.[0] ?? null,
    publishedAt: story.story_timestamp,
    isRead: isStoryRead(unread, story.story_hash, story.story_timestamp),
    isStarred: starred.has(story.story_hash),
    sequence: story.story_timestamp,
    arrivedAt: story.story_timestamp,
  }));
}

async function listReadStories(index: StoryIndex): Promise<HashAndTime[]> {
  const recent = await index.getRecent();
  const unread = await index.getUnread();
  return [...recent].filter(([hash, time]) => isStoryRead(unread, hash, time));
}

async function listMatches(index: StoryIndex, query: ArticleQuery): Promise<HashAndTime[]> {
  switch (query.kind) {
    case 'unread':
      return [...(await index.getUnread()).times].filter(
        ([hash]) => !query.feedId || hash.startsWith(`${query.feedId}:`),
      );
    case 'starred':
      return [...(await index.getStarred())];
    case 'read':
      return listReadStories(index);
    case 'new':
      return [...(await index.getRecent())].filter(([, time]) => time > query.afterSequence);
  }
}

function compareNewestFirst(
  [firstHash, firstTime]: HashAndTime,
  [secondHash, secondTime]: HashAndTime,
): number {
  return secondTime - firstTime || Number(firstHash > secondHash) - Number(firstHash < secondHash);
}

/** The hash lists are unpaged, so a page token is the hash and time of the last story returned. */
export async function listArticles(
  http: ServiceHttp,
  index: StoryIndex,
  query: ArticleQuery,
  page: PageRequest,
): Promise<ArticlePage> {
  const [lastHash = '', lastTime = Infinity] = page.token?.split(' ') ?? [];
  const previous: HashAndTime = [lastHash, Number(lastTime)];
  const remaining = (await listMatches(index, query))
    .filter((match) => compareNewestFirst(previous, match) < 0)
    .sort(compareNewestFirst);
  const hashes = remaining.slice(0, page.size).map(([hash]) => hash);
  const last = remaining.length > page.size ? remaining[page.size - 1] : undefined;
  return { articles: await getArticles(http, index, hashes), nextToken: last?.join(' ') ?? null };
}

/**
 * NewsBlur reports no arrival time, so a story that it fetched late sorts below the synced ones. If it was also
 * read elsewhere, only this list of recently published read stories reveals it.
 */
export async function listRecentReads(index: StoryIndex, since: number): Promise<StateChange[]> {
  const stories = (await listReadStories(index)).filter(([, time]) => time >= since);
  const starred = await index.getStarred();
  return stories.map(([id, changedAt]) => ({
    id,
    changedAt,
    state: { isRead: true, isStarred: starred.has(id) },
  }));
}

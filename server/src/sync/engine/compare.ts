import {
  findDifferingBuckets,
  type ArticlesResponse,
  type CompareRequest,
  type CompareResponse,
  type SetDifference,
} from '@riffle/contract';
import type { IdSetName, ServiceArticle, ServiceClient } from '../adapter.ts';
import { hasErrorCode } from '../serviceErrors.ts';
import type { Connection } from './connection.ts';
import { normalizeArticles } from './normalize.ts';

async function compareSet(client: ServiceClient, set: IdSetName, digest: string): Promise<SetDifference> {
  const list = await client.listIds(set);
  // A list is usually incomplete because it changed between two pages, so it is read once more.
  const { ids, isComplete, truncatedFeedIds = [] } = list.isComplete ? list : await client.listIds(set);
  return { buckets: findDifferingBuckets(ids, digest), isComplete, truncatedFeedIds };
}

export async function compareSets({ client }: Connection, request: CompareRequest): Promise<CompareResponse> {
  if (client.changeFeed?.reportsEveryChange && !request.isFullCheck) return { unread: null, starred: null };
  const [unread, starred] = await Promise.all([
    compareSet(client, 'unread', request.unreadDigest),
    compareSet(client, 'starred', request.starredDigest),
  ]);
  return { unread, starred };
}

/** Halves `ids` for as long as the service's response is too large. */
async function getArticles(client: ServiceClient, ids: string[]): Promise<ServiceArticle[]> {
  try {
    return await client.getArticles(ids);
  } catch (error) {
    if (!hasErrorCode(error, 'response_too_large') || ids.length === 1) throw error;
    const middle = Math.ceil(ids.length / 2);
    const firstHalf = await getArticles(client, ids.slice(0, middle));
    return firstHalf.concat(await getArticles(client, ids.slice(middle)));
  }
}

/** Fetches the articles that a comparison showed to be missing on the device. */
export async function fetchArticlesById(
  { adapter, client }: Connection,
  ids: string[],
): Promise<ArticlesResponse> {
  const validIds = new Set(ids.filter((id) => adapter.articleIdPattern.test(id)));
  const articles = validIds.size > 0 ? await getArticles(client, [...validIds]) : [];
  return { articles: normalizeArticles(articles.filter(({ id }) => validIds.has(id))) };
}

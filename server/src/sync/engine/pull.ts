import type { PullRequest, PullResponse, RemoteTree } from '@riffle/contract';
import type { ServiceArticle, ServiceClient } from '../adapter.ts';
import { fetchPhaseStep, fetchPriorityStep, isIdle, type Step } from './articlePages.ts';
import type { Connection } from './connection.ts';
import { computeDigest, decodeCursor, encodeCursor, type Cursor } from './cursor.ts';
import { normalizeArticles, readTree } from './normalize.ts';
import { getChangeStart, readStateChanges, type ChangeReport } from './stateChanges.ts';

/** Each priority feed costs at least one request to the service. */
const MAX_PRIORITY_FEEDS = 30;
/** A pull reads further service pages until it has this many articles, within the two limits below. */
const MIN_ARTICLE_COUNT = 50;
const MAX_STEP_COUNT = 12;
const MAX_DURATION_MS = 10_000;
/** A sync that resumes after this long reads the tree again. */
const MAX_TREE_AGE_MS = 60_000;

/** Ignores order, which some services do not keep between requests. */
function computeTreeDigest({ folders, feeds }: RemoteTree): string {
  return computeDigest([...folders, ...feeds].map((row) => JSON.stringify(row)).sort());
}

/** The priority feeds may change during a first sync, and their pass then starts again. */
function trackPriorityFeeds(cursor: Cursor, feedIds: string[]): Cursor {
  if (cursor.phase !== 'unread' || feedIds.length === 0) return { ...cursor, priority: undefined };
  const digest = computeDigest(feedIds);
  return cursor.priority?.digest === digest
    ? cursor
    : { ...cursor, priority: { digest, index: 0, token: null } };
}

async function fetchStep(
  client: ServiceClient,
  cursor: Cursor,
  priorityFeedIds: string[],
  tree: RemoteTree | null,
): Promise<Step> {
  const { priority } = cursor;
  if (!priority) return fetchPhaseStep(client, cursor, []);
  for (const [index, feedId] of priorityFeedIds.entries()) {
    if (index < priority.index || !tree?.feeds.some(({ id }) => id === feedId)) continue;
    const token = index === priority.index ? priority.token : null;
    return fetchPriorityStep(client, cursor, { ...priority, index, token }, feedId);
  }
  const finished = { ...priority, index: priorityFeedIds.length };
  return fetchPhaseStep(client, { ...cursor, priority: finished }, priorityFeedIds);
}

async function fetchArticles(
  client: ServiceClient,
  start: Cursor,
  priorityFeedIds: string[],
  tree: RemoteTree | null,
): Promise<Step> {
  const deadline = Date.now() + MAX_DURATION_MS;
  let articles: ServiceArticle[] = [];
  let cursor = start;
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
    const step = await fetchStep(client, cursor, priorityFeedIds, tree);
    articles = articles.concat(step.articles);
    cursor = step.cursor;
    if (isIdle(cursor) || articles.length >= MIN_ARTICLE_COUNT || Date.now() > deadline) break;
  }
  return { articles, cursor };
}

/** The change feed is positioned on the first page of a first sync, and read on the last page of every sync. */
async function advanceChangeFeed({ client, http }: Connection, cursor: Cursor): Promise<ChangeReport> {
  const noChanges = { states: [], deletedIds: [], needsFullCheck: false };
  if (!client.changeFeed) return noChanges;
  const serverTime = http.firstResponseTime ?? Date.now();
  const position = cursor.changes ?? { since: getChangeStart(client.changeFeed, serverTime) };
  return isIdle(cursor)
    ? readStateChanges(client.changeFeed, position, serverTime)
    : { ...noChanges, position };
}

export async function pullPage(connection: Connection, request: PullRequest): Promise<PullResponse> {
  const { service, adapter, client, accountKey } = connection;
  const canPrioritize = service.kind === 'feedSync' && !adapter.hasSmallQuota;
  const priorityFeedIds = canPrioritize ? request.priorityFeedIds.slice(0, MAX_PRIORITY_FEEDS) : [];
  const start = trackPriorityFeeds(decodeCursor(request.cursor, computeDigest(accountKey)), priorityFeedIds);

  const now = Date.now();
  const hasPendingPriority = (start.priority?.index ?? Infinity) < priorityFeedIds.length;
  const isTreeStale =
    isIdle(start) || request.treeDigest === null || now - start.treeReadAt > MAX_TREE_AGE_MS;
  const tree = isTreeStale || hasPendingPriority ? await readTree(client) : null;
  const digestedTree = tree && { ...tree, digest: computeTreeDigest(tree) };

  const { articles, cursor } = await fetchArticles(client, start, priorityFeedIds, tree);
  const { position, ...changes } = await advanceChangeFeed(connection, cursor);
  // Pages shift while a first sync reads them, so it ends with a comparison of the id lists.
  const isFirstSyncEnd = start.phase !== 'new' && isIdle(cursor);
  return {
    tree: digestedTree?.digest === request.treeDigest ? null : digestedTree,
    articles: normalizeArticles(articles),
    ...changes,
    needsFullCheck: changes.needsFullCheck || isFirstSyncEnd,
    cursor: encodeCursor({ ...cursor, treeReadAt: tree ? now : cursor.treeReadAt, changes: position }),
    hasMore: !isIdle(cursor),
  };
}

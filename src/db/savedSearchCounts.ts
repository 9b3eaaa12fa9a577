import { countScopeArticles } from './articleCounts';
import { listSavedSearches } from './savedSearches';
import type { Database } from './schema';
import { openScope } from './scopes';

/** Counts each saved search's unread matches, by search id. One runs at a time, so other queries can interleave. */
export async function countSavedSearchMatches(
  db: Database,
  context: { now: number; blockedDomains: string[] },
): Promise<Record<number, number>> {
  const counts: Record<number, number> = {};
  for (const { id, source, query } of await listSavedSearches(db)) {
    const scope = await openScope(db, { source, query, filter: 'unread', order: 'newest' }, context);
    counts[id] = await countScopeArticles(db, scope);
  }
  return counts;
}

import { router } from 'expo-router';
import type { ArticleFilter, Source } from '@/domain/scope';
import { getSourceKey } from '@/domain/sourceKey';

export interface ListTarget {
  source: Source;
  /** The text of a saved search. */
  query?: string;
  /** Overrides the filter remembered for this view. */
  filter?: ArticleFilter;
}

export function openList({ source, query, filter }: ListTarget, method: 'push' | 'replace' = 'push'): void {
  router[method]({
    pathname: '/list',
    params: { source: getSourceKey(source), ...(query && { query }), ...(filter && { filter }) },
  });
}

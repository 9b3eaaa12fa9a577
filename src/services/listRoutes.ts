import { router } from 'expo-router';
import { ARTICLE_FILTERS } from '@/domain/listView';
import { LIST_PATH } from '@/domain/savedRoutes';
import type { ArticleFilter, Source } from '@/domain/scope';
import { getSourceKey, parseSourceKey } from '@/domain/sourceKey';

export interface ListTarget {
  source: Source;
  /** The text of a saved search. */
  query?: string;
  /** Overrides the filter remembered for this view. */
  filter?: ArticleFilter;
  /** Opens with the search field focused. */
  isSearching?: boolean;
}

export function navigateToList(
  { source, query, filter, isSearching }: ListTarget,
  method: 'push' | 'replace',
): void {
  router[method]({
    pathname: LIST_PATH,
    params: {
      source: getSourceKey(source),
      ...(query && { query }),
      ...(filter && { filter }),
      ...(isSearching && { search: '1' }),
    },
  });
}

/** Reads the list route's parameters. Returns `null` if `source` is malformed. */
export function parseListParams({
  source = 'all',
  query = '',
  filter,
  search,
}: Partial<Record<string, string | string[]>>): ListTarget | null {
  const parsedSource = parseSourceKey(String(source));
  return (
    parsedSource && {
      source: parsedSource,
      query: String(query),
      filter: ARTICLE_FILTERS.find((candidate) => candidate === filter),
      isSearching: search === '1',
    }
  );
}

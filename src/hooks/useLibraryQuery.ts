import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Database } from '@/db/schema';
import type { Topic } from '@/sync/environment';
import { useRuntime } from './useRuntime';

interface LibraryQueryOptions<Data, Selected> extends Pick<
  UseQueryOptions<Data, Error, Selected>,
  'enabled' | 'select' | 'placeholderData' | 'gcTime' | 'subscribed'
> {
  queryKey: QueryKey;
  /** The query runs again after any write to one of these. */
  topics: readonly Topic[];
  read: (db: Database) => Promise<Data>;
}

/** Reads from SQLite. A failure goes to the error boundary, so no screen mistakes it for an empty library. */
export function useLibraryQuery<Data, Selected = Data>({
  topics,
  read,
  ...options
}: LibraryQueryOptions<Data, Selected>): UseQueryResult<Selected> {
  const { db } = useRuntime();
  return useQuery({
    ...options,
    queryFn: () => read(db),
    meta: { topics },
    staleTime: Infinity,
    throwOnError: true,
  });
}

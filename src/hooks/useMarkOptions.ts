import { useId } from 'react';
import { listBulkMarks, type BulkMark } from '@/db/bulkMarks';
import { listMarkOptions, type MarkOption } from '@/db/markSelections';
import type { Scope, Source } from '@/domain/scope';
import { openUnreadScope } from '@/services/scopes';
import { useLibraryQuery } from './useLibraryQuery';
import { useRuntime } from './useRuntime';

export interface MarkTarget {
  source: Source;
  query?: string;
  /** An open list's snapshot. Without one, the source is taken as it stands when the caller mounts. */
  scope?: Scope;
}

/** Returns the choices of the "Mark read" sheet and the scope that they apply to, or `undefined` while loading. */
export function useMarkOptions({
  source,
  query = '',
  scope: listScope,
}: MarkTarget): { scope: Scope; options: MarkOption[] } | undefined {
  const runtime = useRuntime();
  const instanceId = useId();

  const { data: scope = listScope } = useLibraryQuery({
    queryKey: ['markScope', instanceId],
    topics: [],
    gcTime: 0,
    enabled: !listScope,
    read: () => openUnreadScope(runtime, source, query),
  });
  const { data: options } = useLibraryQuery({
    queryKey: ['markOptions', instanceId],
    topics: ['articles', 'tree'],
    gcTime: 0,
    enabled: scope !== undefined,
    read: async (db) => (scope ? listMarkOptions(db, scope, runtime.getTime()) : []),
  });
  return scope && options && { scope, options };
}

/** Returns the recent bulk marks, newest first, or `undefined` while loading. */
export function useMarkHistory(): BulkMark[] | undefined {
  return useLibraryQuery({ queryKey: ['bulkMarks'], topics: ['articles'], read: listBulkMarks }).data;
}

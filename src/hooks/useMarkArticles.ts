import { markArticles } from '@/db/marks';
import type { MarkKind } from '@/domain/changes';
import { useLibraryMutation } from './useLibraryMutation';

interface MarkRequest {
  articleIds: readonly number[];
  kind: MarkKind;
}

export function useMarkArticles(): (request: MarkRequest) => void {
  return useLibraryMutation({
    topics: ['articles', 'queue'],
    write: ({ db, getTime }, { articleIds, kind }: MarkRequest) =>
      markArticles(db, articleIds, kind, getTime()),
  }).mutate;
}

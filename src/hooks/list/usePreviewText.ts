import { getPreviewText } from '@/db/articlePreview';
import { useLibraryQuery } from '../useLibraryQuery';

/** Returns `undefined` while loading. */
export function usePreviewText(articleId: number): string | undefined {
  return useLibraryQuery({
    queryKey: ['previewText', articleId],
    topics: [],
    gcTime: 0,
    read: (db) => getPreviewText(db, articleId),
  }).data;
}

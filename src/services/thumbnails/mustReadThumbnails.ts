import type { ContentApi } from '@/api/backendApi';
import { listNewestMustRead } from '@/db/mustReadView';
import type { SyncEnvironment } from '@/sync/environment';
import { cacheThumbnails } from './thumbnailCache';

const MAX_ARTICLE_COUNT = 200;

type Environment = Pick<SyncEnvironment, 'db' | 'getTime' | 'isOnline' | 'reportError'> & { api: ContentApi };

/** Downloads the preview images of the newest unread Must Read articles, for reading offline. Never rejects. */
export async function cacheMustReadThumbnails({
  db,
  api,
  getTime,
  isOnline,
  reportError,
}: Environment): Promise<void> {
  if (!isOnline()) return;
  try {
    const articles = await listNewestMustRead(db, MAX_ARTICLE_COUNT, getTime());
    await cacheThumbnails(
      api,
      articles.flatMap(({ imageUrl }) => imageUrl ?? []),
    );
  } catch (error) {
    reportError(error);
  }
}

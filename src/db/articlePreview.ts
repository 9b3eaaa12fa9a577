import { extractText } from '@riffle/feeds/html';

import type { Database } from './schema';

/** More than the preview can show at its widest. */
const MAX_PREVIEW_LENGTH = 1500;

/** Returns the start of the article's body as plain text. */
export async function getPreviewText(db: Database, articleId: number): Promise<string> {
  const body = await db
    .selectFrom('articleBodies')
    .select('contentHtml')
    .where('articleId', '=', articleId)
    .executeTakeFirst();
  return extractText(body?.contentHtml ?? '').slice(0, MAX_PREVIEW_LENGTH);
}

import { getUrlKey } from '@riffle/feeds/urls';

import { isReadLaterService } from '@/domain/accounts';
import type { ArticleSummary } from '@/domain/articles';

import { getArticleSummary } from './articleLists';
import { markArticles } from './marks';
import type { Database, Tables } from './schema';

export type ArticleBody = Omit<Tables['articleBodies'], 'articleId'>;

/** The parameters of an article link. */
export type ArticleReference = { id?: string; url?: string };

export async function getArticleBody(db: Database, articleId: number): Promise<ArticleBody | null> {
  const body = await db
    .selectFrom('articleBodies')
    .select(['baseUrl', 'contentHtml', 'extractedHtml'])
    .where('articleId', '=', articleId)
    .executeTakeFirst();
  return body ?? null;
}

export async function saveExtractedHtml(
  db: Database,
  articleId: number,
  extractedHtml: string,
): Promise<void> {
  await db.updateTable('articleBodies').set({ extractedHtml }).where('articleId', '=', articleId).execute();
}

/** Keeps the fragment, since the entries of a changelog differ only by theirs. */
function getArticleUrlKey(url: string): string {
  return `${getUrlKey(url)}#${url.split('#')[1] ?? ''}`;
}

async function findArticleIdByUrl(db: Database, url: string): Promise<number | undefined> {
  const key = getArticleUrlKey(url);
  const hostAndPath = key.replace(/[?#].*/s, '');
  const candidates = await db
    .selectFrom('articleDetails')
    .select(['articleId', 'url'])
    .where((eb) => eb(eb.fn('instr', ['url', eb.val(hostAndPath)]), '>', 0))
    .execute();
  return candidates.find((candidate) => getArticleUrlKey(candidate.url ?? '') === key)?.articleId;
}

/** `url` outranks `id`, which may be another device's. */
export async function findArticle(
  db: Database,
  { id = '', url }: ArticleReference,
): Promise<ArticleSummary | null> {
  const article = /^\d{1,15}$/.test(id) ? await getArticleSummary(db, Number(id)) : null;
  if (!url || article?.url === url) return article;
  const articleId = await findArticleIdByUrl(db, url);
  return articleId === undefined ? null : getArticleSummary(db, articleId);
}

/** Counts the opening for its feed and marks the article read, unless that would archive it. Returns whether it marked. */
export async function recordOpening(db: Database, articleId: number, now: number): Promise<boolean> {
  const article = await db
    .selectFrom('articles')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select(['feedId', 'isRead', 'service'])
    .where('articles.id', '=', articleId)
    .executeTakeFirst();
  if (!article) return false;

  const shouldMark = article.isRead === 0 && !isReadLaterService(article.service);
  if (shouldMark) await markArticles(db, [articleId], 'read', now);
  await db
    .updateTable('feeds')
    .set((eb) => ({ openCount: eb('openCount', '+', 1) }))
    .where('id', '=', article.feedId)
    .execute();
  return shouldMark;
}

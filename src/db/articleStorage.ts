import { hashRemoteId } from '@riffle/contract';

import type { OutboundLink } from '@/domain/hotLinks';

import { allocateArticleIds } from './counters';
import { replaceArticleLinks } from './hotLinks';
import { deleteEmptyMarkChanges } from './marks';
import type { Database, Flag } from './schema';
import { toFlag, toSqlList } from './sqlHelpers';

export interface ArticleContent {
  remoteId: string;
  title: string;
  url: string | null;
  author: string | null;
  excerpt: string;
  imageUrl: string | null;
  detailsHash: number;
  baseUrl: string | null;
  contentHtml: string;
  links: OutboundLink[];
}

export interface NewArticle {
  feedId: number;
  publishedAt: number;
  isRead: boolean;
  isStarred: boolean;
  content: ArticleContent;
}

export interface HeldArticle {
  id: number;
  remoteId: string;
  publishedAt: number;
  detailsHash: number;
  /** The confirmed values. */
  read: Flag;
  starred: Flag;
}

/** Returns the articles that the account holds among `remoteIds`, by remote id. */
export async function findHeldArticles(
  db: Database,
  accountId: number,
  remoteIds: readonly string[],
): Promise<Map<string, HeldArticle>> {
  const rows = await db
    .selectFrom('articles')
    .innerJoin('articleDetails', 'articleId', 'id')
    .select([
      'id',
      'remoteId',
      'publishedAt',
      'detailsHash',
      'confirmedRead as read',
      'confirmedStarred as starred',
    ])
    .where('remoteHash', 'in', toSqlList(remoteIds.map(hashRemoteId)))
    .where('accountId', '=', accountId)
    .execute();
  return new Map(rows.map((row) => [row.remoteId, row]));
}

/** Inserts or replaces content. Read state, dates and extracted text are not touched. */
export async function writeArticleContents(
  tx: Database,
  articles: readonly { articleId: number; content: ArticleContent }[],
): Promise<void> {
  if (articles.length === 0) return;
  await tx
    .replaceInto('articleDetails')
    .values(
      articles.map(({ articleId, content: { baseUrl, contentHtml, links, ...details } }) => ({
        articleId,
        ...details,
      })),
    )
    .execute();
  await tx
    .insertInto('articleBodies')
    .values(
      articles.map(({ articleId, content: { baseUrl, contentHtml } }) => ({
        articleId,
        baseUrl,
        contentHtml,
      })),
    )
    .onConflict((conflict) =>
      conflict.doUpdateSet((eb) => ({
        baseUrl: eb.ref('excluded.baseUrl'),
        contentHtml: eb.ref('excluded.contentHtml'),
      })),
    )
    .execute();
  await replaceArticleLinks(
    tx,
    articles.map(({ articleId, content }) => ({ articleId, links: content.links })),
  );
}

export async function insertArticles(
  tx: Database,
  accountId: number,
  articles: readonly NewArticle[],
  now: number,
): Promise<void> {
  if (articles.length === 0) return;
  const firstId = await allocateArticleIds(tx, articles.length);
  await tx
    .insertInto('articles')
    .values(
      articles.map((article, index) => ({
        id: firstId + index,
        accountId,
        feedId: article.feedId,
        publishedAt: article.publishedAt,
        arrivedAt: now,
        remoteHash: hashRemoteId(article.content.remoteId),
        isRead: toFlag(article.isRead),
        confirmedRead: toFlag(article.isRead),
        isStarred: toFlag(article.isStarred),
        confirmedStarred: toFlag(article.isStarred),
      })),
    )
    .execute();
  await writeArticleContents(
    tx,
    articles.map(({ content }, index) => ({ articleId: firstId + index, content })),
  );
}

export async function deleteArticles(tx: Database, articleIds: readonly number[]): Promise<void> {
  await tx.deleteFrom('articles').where('id', 'in', toSqlList(articleIds)).execute();
  await deleteEmptyMarkChanges(tx);
}

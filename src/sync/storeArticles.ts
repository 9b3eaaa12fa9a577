import { hashRemoteId, type RemoteArticle } from '@riffle/contract';
import { getSiteDomain } from '@riffle/feeds/domains';
import { summarizeHtml } from '@riffle/feeds/html';
import { resolveHttpUrl } from '@riffle/feeds/urls';

import { findArticleBodies } from '@/db/articleBodies';
import {
  findHeldArticles,
  insertArticles,
  writeArticleContents,
  type ArticleContent,
  type NewArticle,
} from '@/db/articleStorage';
import type { Database } from '@/db/schema';
import { reindexArticles } from '@/db/searchIndex';
import { runInTransaction } from '@/db/sqlHelpers';
import { indexById, splitIntoChunks } from '@/domain/collections';
import { HOT_LINK_WINDOW_MS, type OutboundLink } from '@/domain/hotLinks';
import { getHost } from '@/domain/urls';

/** Keeps each transaction, and each stretch of JavaScript, short enough for the screen to stay responsive. */
const ARTICLES_PER_TRANSACTION = 100;

export interface IncomingArticle extends Omit<RemoteArticle, 'feedId'> {
  feedId: number;
  siteUrl: string | null;
  baseUrl: string | null;
}

/** The body is compared as text instead, since hashing it would be slow on a phone. */
function hashDetails({ title, url, author }: IncomingArticle): number {
  return hashRemoteId(`${title}\n${url}\n${author}`);
}

function selectOutboundLinks(urls: readonly string[], article: IncomingArticle): OutboundLink[] {
  const ownDomains = [article.url, article.siteUrl].map((url) => url && getSiteDomain(url));
  return urls.flatMap((url) => {
    const domain = getSiteDomain(url);
    return domain === null || ownDomains.includes(domain) ? [] : { url, domain, host: getHost(url) };
  });
}

function buildContent(article: IncomingArticle, ageMs: number): ArticleContent {
  const summary = summarizeHtml(article.contentHtml, article.baseUrl ?? '');
  return {
    remoteId: article.id,
    title: article.title,
    url: resolveHttpUrl(article.url, article.siteUrl),
    author: article.author,
    excerpt: summary.excerpt,
    imageUrl: resolveHttpUrl(article.imageUrl, article.baseUrl) ?? summary.imageUrl,
    detailsHash: hashDetails(article),
    baseUrl: article.baseUrl,
    contentHtml: article.contentHtml,
    links: ageMs <= HOT_LINK_WINDOW_MS ? selectOutboundLinks(summary.links, article) : [],
  };
}

async function storeChunk(
  db: Database,
  accountId: number,
  articles: IncomingArticle[],
  now: number,
): Promise<void> {
  const heldArticles = await findHeldArticles(
    db,
    accountId,
    articles.map((article) => article.id),
  );
  const heldBodies = await findArticleBodies(
    db,
    [...heldArticles.values()].map(({ id }) => id),
  );
  const added: NewArticle[] = [];
  const edited: { articleId: number; content: ArticleContent }[] = [];
  for (const article of articles) {
    const held = heldArticles.get(article.id);
    if (!held) {
      // A missing or future date becomes the time first seen.
      const publishedAt = Math.min(article.publishedAt ?? now, now);
      added.push({ ...article, publishedAt, content: buildContent(article, now - publishedAt) });
    } else if (held.detailsHash !== hashDetails(article) || heldBodies.get(held.id) !== article.contentHtml) {
      edited.push({ articleId: held.id, content: buildContent(article, now - held.publishedAt) });
    }
  }
  if (added.length === 0 && edited.length === 0) return;
  await runInTransaction(db, async (tx) => {
    await insertArticles(tx, accountId, added, now);
    await writeArticleContents(tx, edited);
    await reindexArticles(
      tx,
      edited.map(({ articleId }) => articleId),
    );
  });
}

/** Inserts new articles and updates the content of edited ones. The state of a held article is not touched. */
export async function storeArticles(
  db: Database,
  accountId: number,
  articles: readonly IncomingArticle[],
  now: number,
): Promise<void> {
  for (const chunk of splitIntoChunks([...indexById(articles).values()], ARTICLES_PER_TRANSACTION)) {
    await storeChunk(db, accountId, chunk, now);
  }
}

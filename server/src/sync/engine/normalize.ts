import type { RemoteArticle, RemoteTree } from '@riffle/contract';
import { toPlainText } from '@riffle/feeds/formats/plainText';
import { resolveHttpUrl } from '@riffle/feeds/urls';
import type { ServiceArticle, ServiceClient } from '../adapter.ts';

function removeDuplicates<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

export function normalizeArticles(articles: ServiceArticle[]): RemoteArticle[] {
  return removeDuplicates(articles).map(({ sequence, arrivedAt, ...article }) => ({
    ...article,
    title: toPlainText(article.title),
    author: toPlainText(article.author ?? '') || null,
    url: resolveHttpUrl(article.url),
    imageUrl: resolveHttpUrl(article.imageUrl),
  }));
}

/** Reads a tree with unique ids, plain titles, and no reference to a folder that it does not list. */
export async function readTree(client: ServiceClient): Promise<RemoteTree> {
  const { folders, feeds } = await client.getTree();
  const knownIds = new Set(folders.map(({ id }) => id));
  return {
    folders: removeDuplicates(folders),
    feeds: removeDuplicates(feeds).map((feed) => ({
      ...feed,
      title: toPlainText(feed.title) || (URL.parse(feed.feedUrl)?.hostname ?? feed.feedUrl),
      siteUrl: resolveHttpUrl(feed.siteUrl),
      folderIds: [...new Set(feed.folderIds)].filter((id) => knownIds.has(id)),
    })),
  };
}

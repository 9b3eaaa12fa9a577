import type { Account, Article, Feed } from '../account.ts';
import { findUserByBasicAuth } from '../authentication.ts';
import {
  NUMERIC_IDS,
  readBoolean,
  readNumber,
  Reply,
  requireById,
  requireFound,
  toSeconds,
  type Protocol,
} from '../protocol.ts';

const API = '/index.php/apps/news/api/v1-3';
const FEED_TYPE = 0;
const STARRED_TYPE = 2;
const MARK_CHANGES = new Map([
  ['read', { isRead: true }],
  ['unread', { isRead: false }],
  ['star', { isStarred: true }],
  ['unstar', { isStarred: false }],
]);

function formatFeed({ id, feedUrl, title, siteUrl, folderIds }: Feed): object {
  return { id, url: feedUrl, title, link: siteUrl, folderId: folderIds[0] ?? null };
}

function formatItems(account: Account, articles: Article[]): object {
  const items = articles.map((article) => {
    const { title, url, author, contentHtml, imageUrl } = account.getContent(article);
    return {
      id: article.id,
      feedId: article.feed.id,
      url,
      title: title || null,
      author,
      body: contentHtml,
      pubDate: toSeconds(article.publishedAt),
      lastModified: toSeconds(article.changedAt),
      unread: !article.isRead,
      starred: article.isStarred,
      enclosureLink: null,
      enclosureMime: null,
      mediaThumbnail: imageUrl,
    };
  });
  return { items };
}

export const nextcloud: Protocol = {
  ids: NUMERIC_IDS,
  authenticate: findUserByBasicAuth,
  refuse: (reason) =>
    reason === 'api_disabled'
      ? new Reply(404, '<!doctype html><title>Nextcloud</title>', { 'Content-Type': 'text/html' })
      : new Reply(401, { message: 'Current user is not logged in' }),
  publicRoutes: {
    'GET /status.php': () => ({ installed: true, maintenance: false, productname: 'Nextcloud' }),
  },
  routes: {
    [`GET ${API}/version`]: () => ({ version: '28.7.0' }),
    [`GET ${API}/folders`]: ({ account }) => ({
      folders: account.folders.map(({ id, name }) => ({ id, name })),
    }),
    [`POST ${API}/folders`]: ({ account, readJson, beginWrite }) => {
      beginWrite();
      const { id, name } = account.addFolder(readJson<{ name: string }>().name);
      return { folders: [{ id, name }] };
    },
    [`PUT ${API}/folders/:id`]: ({ account, pathParams, readJson, beginWrite }) => {
      beginWrite();
      requireById(account.folders, pathParams.id).name = readJson<{ name: string }>().name;
      return [];
    },
    [`DELETE ${API}/folders/:id`]: ({ account, pathParams, beginWrite }) => {
      beginWrite();
      account.deleteFolder(requireById(account.folders, pathParams.id), 'unsubscribe');
      return [];
    },
    [`GET ${API}/feeds`]: ({ account }) => ({ feeds: account.feeds.map(formatFeed) }),
    [`POST ${API}/feeds`]: ({ account, readJson, beginWrite, loadFeed }) => {
      beginWrite();
      const { url, folderId } = readJson<{ url: string; folderId: number | null }>();
      if (account.feeds.some((feed) => feed.feedUrl === url)) {
        return new Reply(409, { message: 'Feed with this URL exists' });
      }
      const seed = loadFeed(url);
      if (!seed) return new Reply(404, { message: 'No parser can handle this stream' });
      const folders = folderId ? [requireById(account.folders, folderId).name] : [];
      return { feeds: [formatFeed(account.addFeed({ ...seed, folders }))] };
    },
    [`POST ${API}/feeds/:id/move`]: ({ account, pathParams, readJson, beginWrite }) => {
      beginWrite();
      const { folderId } = readJson<{ folderId: number | null }>();
      account.fileFeed(requireById(account.feeds, pathParams.id), folderId ? [folderId] : []);
      return [];
    },
    [`POST ${API}/feeds/:id/rename`]: ({ account, pathParams, readJson, beginWrite }) => {
      beginWrite();
      requireById(account.feeds, pathParams.id).title = readJson<{ feedTitle: string }>().feedTitle;
      return [];
    },
    [`DELETE ${API}/feeds/:id`]: ({ account, pathParams, beginWrite }) => {
      beginWrite();
      account.deleteFeed(requireById(account.feeds, pathParams.id));
      return [];
    },
    [`GET ${API}/items`]: ({ account, query }) => {
      const type = readNumber(query, 'type');
      const includesRead = readBoolean(query, 'getRead') ?? true;
      if (type === STARRED_TYPE && !includesRead)
        return { message: 'getRead=false needs an unfiltered list' };
      const isOldestFirst = readBoolean(query, 'oldestFirst');
      const articles = account.selectArticles({
        feedId: type === FEED_TYPE ? readNumber(query, 'id') : undefined,
        isStarred: type === STARRED_TYPE || undefined,
        isRead: includesRead ? undefined : false,
        [isOldestFirst ? 'afterId' : 'beforeId']: readNumber(query, 'offset') || undefined,
        isOldestFirst,
        limit: readNumber(query, 'batchSize'),
      });
      return formatItems(account, articles);
    },
    [`GET ${API}/items/updated`]: ({ account, query }) => {
      const digits = query.get('lastModified') ?? '0';
      const since = digits.length <= 10 ? Number(digits) * 1000 : Number(digits) / 1000;
      return formatItems(account, account.selectArticles({ where: ({ changedAt }) => changedAt >= since }));
    },
    [`POST ${API}/items/:action/multiple`]: ({ user, account, pathParams, readJson, beginWrite }) => {
      beginWrite('marks');
      const change = requireFound(MARK_CHANGES.get(pathParams.action ?? ''));
      account.updateArticles(user.findArticles(readJson<{ itemIds: number[] }>().itemIds), change);
      return [];
    },
  },
};

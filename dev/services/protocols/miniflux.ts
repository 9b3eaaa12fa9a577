import {
  getArrivalTime,
  type Account,
  type Article,
  type ArticleFilter,
  type Feed,
  type Folder,
} from '../account.ts';
import { findUserByToken } from '../authentication.ts';
import {
  NUMERIC_IDS,
  readBoolean,
  readNumber,
  Reply,
  requireArticle,
  requireById,
  toIsoString,
  type Protocol,
  type UserRequest,
} from '../protocol.ts';

const CURRENT_VERSION = '2.3.3';
const NO_CONTENT = new Reply(204);

function createError(status: number, message: string): Reply {
  return new Reply(status, { error_message: message });
}

/** Id lists and bulk starring arrived in 2.3.2. */
function hasBulkRoutes({ user }: UserRequest): boolean {
  return (user.serverVersion ?? CURRENT_VERSION).localeCompare('2.3.2', 'en', { numeric: true }) >= 0;
}

function formatCategory({ id, name }: Folder): object {
  return { id, title: name };
}

function formatFeed(account: Account, feed: Feed): object {
  return {
    id: feed.id,
    title: feed.title,
    feed_url: feed.feedUrl,
    site_url: feed.siteUrl,
    password: 'feed-password',
    category: account.listFoldersOf(feed).map(formatCategory)[0],
  };
}

function formatEntry(account: Account, article: Article): object {
  const { title, url, author, contentHtml, imageUrl } = account.getContent(article);
  return {
    id: article.id,
    feed_id: article.feed.id,
    status: article.isRead ? 'read' : 'unread',
    starred: article.isStarred,
    title,
    url,
    author: author ?? '',
    content: contentHtml,
    published_at: toIsoString(article.publishedAt),
    created_at: toIsoString(getArrivalTime(article)),
    changed_at: toIsoString(article.changedAt),
    enclosures: imageUrl ? [{ url: imageUrl, mime_type: 'image/png', size: 0 }] : null,
  };
}

function readFilter({ query, account }: UserRequest): ArticleFilter {
  const statuses = query.getAll('status');
  const changedAfter = (readNumber(query, 'changed_after') ?? 0) * 1000;
  const feedId = query.get('feed_id');
  return {
    feedId: feedId ? requireById(account.feeds, feedId, createError(400, 'invalid feed ID')).id : undefined,
    isRead: statuses.length === 1 ? statuses[0] === 'read' : undefined,
    isStarred: readBoolean(query, 'starred'),
    where: (article) => article.changedAt > changedAfter,
  };
}

function readCategoryTitle({ account, readJson }: UserRequest): string {
  const { title } = readJson<{ title: string }>();
  if (account.findFolder(title)) throw createError(400, 'This category already exists.');
  return title;
}

export const miniflux: Protocol = {
  ids: NUMERIC_IDS,
  defaultFolderName: 'All',
  authenticate: (request) => findUserByToken(request, request.getHeader('x-auth-token')),
  refuse: () => createError(401, 'access unauthorized'),
  routes: {
    'GET /v1/me': ({ user }) => ({ id: user.id, username: user.username }),
    'GET /v1/version': ({ user }) => ({ version: user.serverVersion ?? CURRENT_VERSION }),
    'GET /v1/categories': ({ account }) => account.folders.map(formatCategory),
    'POST /v1/categories': (request) => {
      request.beginWrite();
      return new Reply(201, formatCategory(request.account.addFolder(readCategoryTitle(request))));
    },
    'PUT /v1/categories/:id': (request) => {
      request.beginWrite();
      const folder = requireById(request.account.folders, request.pathParams.id);
      folder.name = readCategoryTitle(request);
      return new Reply(201, formatCategory(folder));
    },
    'DELETE /v1/categories/:id': ({ account, pathParams, beginWrite }) => {
      beginWrite();
      account.deleteFolder(requireById(account.folders, pathParams.id), 'unsubscribe');
      return NO_CONTENT;
    },
    'GET /v1/feeds': ({ account }) => account.feeds.map((feed) => formatFeed(account, feed)),
    'POST /v1/feeds': ({ account, readJson, beginWrite, loadFeed }) => {
      beginWrite();
      const body = readJson<{ feed_url: string; category_id?: number }>();
      if (account.feeds.some((feed) => feed.feedUrl === body.feed_url)) {
        return createError(400, 'This feed already exists.');
      }
      const seed = loadFeed(body.feed_url);
      if (!seed) return createError(500, 'parser: unable to detect feed format');
      const folders = body.category_id ? [requireById(account.folders, body.category_id).name] : [];
      return new Reply(201, { feed_id: account.addFeed({ ...seed, folders }).id });
    },
    'PUT /v1/feeds/:id': ({ account, pathParams, readJson, beginWrite }) => {
      beginWrite();
      const feed = requireById(account.feeds, pathParams.id);
      const body = readJson<{ title?: string; category_id?: number }>();
      feed.title = body.title ?? feed.title;
      if (body.category_id) feed.folderIds = [requireById(account.folders, body.category_id).id];
      return new Reply(201, formatFeed(account, feed));
    },
    'DELETE /v1/feeds/:id': ({ account, pathParams, beginWrite }) => {
      beginWrite();
      account.deleteFeed(requireById(account.feeds, pathParams.id));
      return NO_CONTENT;
    },
    'GET /v1/entries': (request) => {
      const { account, query } = request;
      const limit = readNumber(query, 'limit') ?? 100;
      if (limit > 1000) return createError(400, 'limit value should be <= 1000');
      const matches = account.selectArticles({
        ...readFilter(request),
        afterId: readNumber(query, 'after_entry_id'),
        beforeId: readNumber(query, 'before_entry_id'),
        isOldestFirst: query.get('direction') !== 'desc',
      });
      const entries = matches.slice(0, limit).map((article) => formatEntry(account, article));
      return { total: matches.length, entries };
    },
    'GET /v1/entries/ids': (request) => {
      if (!hasBulkRoutes(request)) return createError(400, 'invalid entry ID');
      const offset = readNumber(request.query, 'offset') ?? 0;
      const limit = Math.min(readNumber(request.query, 'limit') ?? Infinity, 10_000);
      const matches = request.account.selectArticles(readFilter(request));
      return { total: matches.length, entry_ids: matches.slice(offset, offset + limit).map(({ id }) => id) };
    },
    'GET /v1/entries/:id': (request) => formatEntry(request.account, requireArticle(request)),
    'PUT /v1/entries': (request) => {
      request.beginWrite('marks');
      const body = request.readJson<{ entry_ids: number[]; status?: string; starred?: boolean }>();
      const isStarred = hasBulkRoutes(request) ? body.starred : undefined;
      const hasIds = body.entry_ids.length > 0 && body.entry_ids.every(Number.isInteger);
      if (!hasIds || (!body.status && isStarred === undefined)) return createError(400, 'invalid request');
      const change = body.status ? { isRead: body.status === 'read' } : { isStarred };
      request.account.updateArticles(request.user.findArticles(body.entry_ids), change);
      return NO_CONTENT;
    },
    'PUT /v1/entries/:id/bookmark': (request) => {
      request.beginWrite('marks');
      const article = requireArticle(request);
      request.account.updateArticles([article], { isStarred: !article.isStarred });
      return NO_CONTENT;
    },
  },
};

import { createHash } from 'node:crypto';
import { getArrivalTime, type Article, type Feed, type Folder } from '../account.ts';
import { findUserByBearer } from '../authentication.ts';
import { OAuthServer } from '../oauth.ts';
import {
  encodeEntities,
  readBoolean,
  readNumber,
  Reply,
  requireById,
  requireFound,
  type IdFormat,
  type Protocol,
  type Routes,
  type UserRequest,
} from '../protocol.ts';
import { DAY_MS } from '../seed.ts';
import type { StandInUser } from '../user.ts';

const UNREAD_HORIZON_MS = 31 * DAY_MS;
const MAX_MARKER_IDS = 300;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u06ff]/;
const MARKER_CHANGES = {
  markAsRead: { isRead: true },
  keepUnread: { isRead: false },
  markAsSaved: { isStarred: true },
  markAsUnsaved: { isStarred: false },
};

const ids: IdFormat = {
  formatArticleId: (article) => {
    const feedHash = createHash('sha256').update(article.feed.feedUrl).digest('base64');
    return `+${feedHash.slice(1)}_${getArrivalTime(article).toString(16)}:${article.id.toString(16)}:5de7e37`;
  },
  parseArticleId: (id) => (id.startsWith('+') ? parseInt(id.split(':')[1] ?? '', 16) : 0),
  formatFeedId: (feed) => `feed/${feed.feedUrl}`,
};

function createError(status: number, errorMessage: string): Reply {
  return new Reply(status, { errorCode: status, errorId: 'stand-in', errorMessage });
}

function isUnread(article: Article): boolean {
  return !article.isRead && getArrivalTime(article) > Date.now() - UNREAD_HORIZON_MS;
}

function formatCategory(user: StandInUser, folder: Folder): { id: string; label: string } {
  return { id: `user/user-${user.id}/category/${folder.id}`, label: folder.name };
}

function formatFeed(feed: Feed): object {
  return { id: ids.formatFeedId(feed), title: feed.title, website: feed.siteUrl };
}

function formatEntry(user: StandInUser, article: Article): object {
  const { title, url, author, contentHtml, imageUrl } = user.account.getContent(article);
  const titleHtml = encodeEntities(title);
  return {
    id: ids.formatArticleId(article),
    title: RIGHT_TO_LEFT_PATTERN.test(title)
      ? `<div style="direction:rtl;text-align:right">${titleHtml}</div>`
      : titleHtml || undefined,
    author: author ?? undefined,
    content: { content: contentHtml, direction: 'ltr' },
    alternate: [{ href: url, type: 'text/html' }],
    visual: { url: imageUrl ?? 'none' },
    origin: { streamId: ids.formatFeedId(article.feed) },
    published: article.publishedAt,
    crawled: getArrivalTime(article),
    unread: isUnread(article),
    tags: article.isStarred ? [{ id: `user/user-${user.id}/tag/global.saved` }] : undefined,
  };
}

function findFeed({ account }: UserRequest, feedId: string | undefined): Feed | undefined {
  return account.feeds.find((feed) => ids.formatFeedId(feed) === feedId);
}

function requireCollection({ account }: UserRequest, id: string | undefined): Folder {
  return requireById(account.folders, id?.split('/').at(-1), createError(404, 'collection not found'));
}

function selectPage(request: UserRequest, maxCount: number): { articles: Article[]; continuation?: string } {
  const { query, account } = request;
  const stream = query.get('streamId') ?? '';
  const continuation = query.get('continuation');
  const newerThan = readNumber(query, 'newerThan') ?? 0;
  const isUnreadOnly = readBoolean(query, 'unreadOnly');
  const limit = Math.min(readNumber(query, 'count') ?? 20, maxCount);
  const articles = account.selectArticles({
    feedId: stream.startsWith('feed/') ? (findFeed(request, stream)?.id ?? 0) : undefined,
    isStarred: stream.endsWith('/tag/global.saved') || undefined,
    where: (article) => getArrivalTime(article) >= newerThan && (!isUnreadOnly || isUnread(article)),
    beforeId: (continuation && ids.parseArticleId(continuation, account)) || undefined,
    limit,
  });
  const last = articles[limit - 1];
  return { articles, continuation: last && ids.formatArticleId(last) };
}

/** Subscribes if necessary, and applies the title. */
function upsertFeed(request: UserRequest): Feed {
  request.beginWrite();
  const body = request.readJson<{ id: string; title?: string }>();
  let feed = findFeed(request, body.id);
  if (!feed) {
    const seed = request.loadFeed(body.id.replace('feed/', ''));
    if (!seed) throw createError(400, 'invalid feed id');
    feed = request.account.addFeed(seed);
  }
  feed.title = body.title ?? feed.title;
  return feed;
}

const routes: Routes = {
  'GET /v3/profile': ({ user }) => ({ id: `user-${user.id}`, email: user.username }),
  'GET /v3/collections': ({ user, account }) =>
    account.folders.map((folder) => ({
      ...formatCategory(user, folder),
      feeds: account.listFeedsIn(folder).map(formatFeed),
    })),
  'POST /v3/collections': (request) => {
    request.beginWrite();
    const { id, label } = request.readJson<{ id?: string; label: string }>();
    const folder = id ? requireCollection(request, id) : request.account.addFolder(label);
    folder.name = label;
    return [formatCategory(request.user, folder)];
  },
  'DELETE /v3/collections/:id': (request) => {
    request.beginWrite();
    request.account.deleteFolder(requireCollection(request, request.pathParams.id), 'unsubscribe');
  },
  'PUT /v3/collections/:id/feeds': (request) => {
    const folder = requireCollection(request, request.pathParams.id);
    const feed = upsertFeed(request);
    request.account.fileFeed(feed, [...feed.folderIds, folder.id]);
    return request.account.listFeedsIn(folder).map(formatFeed);
  },
  'DELETE /v3/collections/:id/feeds/.mdelete': (request) => {
    request.beginWrite();
    const folder = requireCollection(request, request.pathParams.id);
    for (const feed of request
      .readJson<{ id: string }[]>()
      .flatMap(({ id }) => findFeed(request, id) ?? [])) {
      feed.folderIds = feed.folderIds.filter((id) => id !== folder.id);
      const isKept = feed.folderIds.length > 0 || readBoolean(request.query, 'keepOrphanFeeds');
      if (!isKept) request.account.deleteFeed(feed, { keepStarred: true });
    }
    return [];
  },
  'GET /v3/subscriptions': ({ user, account }) =>
    account.feeds.map((feed) => ({
      ...formatFeed(feed),
      categories: account.listFoldersOf(feed).map((folder) => formatCategory(user, folder)),
    })),
  'POST /v3/subscriptions': (request) => {
    const feed = upsertFeed(request);
    const { categories = [] } = request.readJson<{ categories?: { id: string }[] }>();
    feed.folderIds = categories.map(({ id }) => requireCollection(request, id).id);
    return [formatFeed(feed)];
  },
  'DELETE /v3/subscriptions/:id': (request) => {
    request.beginWrite();
    request.account.deleteFeed(requireFound(findFeed(request, request.pathParams.id)), { keepStarred: true });
  },
  'GET /v3/streams/contents': (request) => {
    const { articles, continuation } = selectPage(request, 250);
    const items = articles.map((article) => formatEntry(request.user, article));
    return { id: request.query.get('streamId'), items, continuation };
  },
  'GET /v3/streams/ids': (request) => {
    const { articles, continuation } = selectPage(request, 10_000);
    return { ids: articles.map(ids.formatArticleId), continuation };
  },
  'POST /v3/entries/.mget': ({ user, readJson }) =>
    user.findArticles(readJson<string[]>().slice(0, 1000)).map((article) => formatEntry(user, article)),
  'POST /v3/markers': ({ user, account, readJson, beginWrite }) => {
    beginWrite('marks');
    const { action, entryIds } = readJson<{ action: keyof typeof MARKER_CHANGES; entryIds: string[] }>();
    if (entryIds.length > MAX_MARKER_IDS) throw createError(400, 'too many entries');
    account.updateArticles(user.findArticles(entryIds), MARKER_CHANGES[action]);
  },
  'GET /v3/markers/reads': ({ account, query }) => {
    const newerThan = readNumber(query, 'newerThan') ?? 0;
    const where = (article: Article): boolean =>
      article.changedAt > Math.max(newerThan, getArrivalTime(article));
    return {
      entries: account.selectArticles({ where, isRead: true }).map(ids.formatArticleId),
      unread: account.selectArticles({ where, isRead: false }).map(ids.formatArticleId),
    };
  },
};

export function createFeedly(): Protocol {
  const oauth = new OAuthServer();
  return {
    ids,
    authenticate: (request) => findUserByBearer(request) ?? oauth.findUser(request),
    refuse: () => createError(401, 'token expired'),
    publicRoutes: oauth.createConsentRoutes('Feedly', '/v3/auth/auth'),
    routes: {
      ...routes,
      'POST /v3/auth/token': (request) => ({
        ...oauth.issueAccessToken(request, request.user),
        id: `user-${request.user.id}`,
        expires_in: 604_800,
        refresh_token: request.form.has('code') ? oauth.rotateRefreshToken(request, request.user) : undefined,
      }),
    },
  };
}

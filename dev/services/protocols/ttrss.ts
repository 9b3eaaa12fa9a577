import type { Account, Article } from '../account.ts';
import { findUserByPassword, findUserByToken } from '../authentication.ts';
import {
  encodeEntities,
  NUMERIC_IDS,
  Reply,
  requireById,
  toSeconds,
  type Protocol,
  type UserRequest,
} from '../protocol.ts';

interface Call {
  op: string;
  sid?: string;
  user?: string;
  password?: string;
  feed_id?: number;
  view_mode?: string;
  since_id?: number;
  limit?: number;
  skip?: number;
  show_content?: boolean;
  article_id?: string;
  article_ids?: string;
  field?: number;
  mode?: number;
  feed_url?: string;
  category_id?: number;
}

const STARRED_FEED_ID = -1;
const MAX_HEADLINES = 200;
const UNREAD_FIELD = 2;

function createError(error: string): Reply {
  return new Reply(200, { seq: 0, status: 1, content: { error } });
}

function formatHeadline(account: Account, article: Article, hasContent = false): object {
  const { title, url, author, contentHtml, imageUrl } = account.getContent(article);
  return {
    id: article.id,
    feed_id: account.feeds.includes(article.feed) ? String(article.feed.id) : 0,
    title: encodeEntities(title),
    link: url,
    author: author ?? '',
    unread: !article.isRead,
    marked: article.isStarred,
    published: false,
    updated: toSeconds(article.publishedAt),
    content: hasContent ? contentHtml : undefined,
    attachments: imageUrl ? [{ content_url: imageUrl, content_type: 'image/png' }] : [],
  };
}

function listCategories(account: Account, parentId: number | null): object[] {
  return account.folders
    .filter((folder) => folder.parentId === parentId)
    .map((folder) => {
      const feeds = account
        .listFeedsIn(folder)
        .map(({ id, title }) => ({ id: `FEED:${id}`, bare_id: id, name: title }));
      return formatCategory(folder.id, folder.name, [...listCategories(account, folder.id), ...feeds]);
    });
}

function formatCategory(id: number, name: string, items: object[]): object {
  return { id: `CAT:${id}`, bare_id: id, name, type: 'category', items };
}

const OPERATIONS: Record<string, (call: Call, request: UserRequest) => unknown> = {
  login: (_call, { user }) => ({ session_id: user.openSession(), api_level: 23 }),
  getApiLevel: () => ({ level: 23 }),
  getFeeds: (_call, { account }) =>
    account.feeds.map(({ id, title, feedUrl, folderIds }) => ({
      id,
      title,
      feed_url: feedUrl,
      cat_id: folderIds[0] ?? 0,
    })),
  getFeedTree: (_call, { account }) => ({
    categories: {
      items: [
        formatCategory(-1, 'Special', [{ id: 'FEED:-4', bare_id: -4, name: 'All articles' }]),
        ...listCategories(account, null),
        formatCategory(0, 'Uncategorized', []),
      ],
    },
  }),
  getHeadlines: ({ feed_id: feedId = 0, ...call }, { account }) =>
    account
      .selectArticles({
        feedId: feedId > 0 ? feedId : undefined,
        isStarred: feedId === STARRED_FEED_ID || undefined,
        isRead: call.view_mode === 'unread' ? false : undefined,
        afterId: call.since_id,
        offset: call.skip,
        limit: Math.min(call.limit ?? MAX_HEADLINES, MAX_HEADLINES),
      })
      .map((article) => formatHeadline(account, article, call.show_content)),
  getArticle: (call, { user, account }) =>
    user
      .findArticles(call.article_id?.split(',') ?? [])
      .map((article) => formatHeadline(account, article, true)),
  updateArticle: (call, { user, account, beginWrite }) => {
    if (user.faults.refuseMarks) throw createError('INCORRECT_USAGE');
    beginWrite();
    const articles = user.findArticles(call.article_ids?.split(',') ?? []);
    const change = call.field === UNREAD_FIELD ? { isRead: call.mode === 0 } : { isStarred: call.mode === 1 };
    account.updateArticles(articles, change);
    return { status: 'OK', updated: articles.length };
  },
  subscribeToFeed: (call, { account, beginWrite, loadFeed }) => {
    beginWrite();
    const existing = account.feeds.find((feed) => feed.feedUrl === call.feed_url);
    if (existing) return { status: { code: 0, feed_id: existing.id } };
    const seed = loadFeed(call.feed_url ?? '');
    if (!seed) return { status: { code: 3 } };
    const folders = call.category_id ? [requireById(account.folders, call.category_id).name] : [];
    return { status: { code: 1, feed_id: account.addFeed({ ...seed, folders }).id } };
  },
  unsubscribeFeed: (call, { account, beginWrite }) => {
    beginWrite();
    const feed = requireById(account.feeds, call.feed_id, createError('E_OPERATION_FAILED'));
    account.deleteFeed(feed, { keepStarred: true });
    return { status: 'OK' };
  },
};

export const ttrss: Protocol = {
  ids: NUMERIC_IDS,
  authenticate: (request) => {
    const { op, sid, user, password } = request.readJson<Call>();
    return op === 'login' ? findUserByPassword(request, user, password) : findUserByToken(request, sid);
  },
  refuse: (reason, { readJson }) => {
    if (reason === 'api_disabled') return createError('API_DISABLED');
    return createError(readJson<Call>().op === 'login' ? 'LOGIN_ERROR' : 'NOT_LOGGED_IN');
  },
  routes: {
    'POST /api/': (request) => {
      const call = request.readJson<Call>();
      // The server takes a request with this header for a browser's.
      if (call.op !== 'login' && request.getHeader('sec-fetch-mode')) return createError('API_DISABLED');
      const operate = OPERATIONS[call.op];
      return operate ? { seq: 0, status: 0, content: operate(call, request) } : createError('UNKNOWN_METHOD');
    },
  },
};

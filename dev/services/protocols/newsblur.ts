import type { Account, Article, Feed, Folder } from '../account.ts';
import { findUserByPassword, findUserByToken } from '../authentication.ts';
import {
  encodeEntities,
  NUMERIC_IDS,
  readBoolean,
  Reply,
  requireById,
  toSeconds,
  type IdFormat,
  type Protocol,
  type UserRequest,
} from '../protocol.ts';
import { DAY_MS } from '../seed.ts';

const MAX_HASHES_PER_FEED = 500;
const MAX_STORIES_PER_READ = 100;
const UNREAD_HORIZON_MS = 30 * DAY_MS;
/** Modular inverses under 2^24, which make a story hash look random and stay reversible. */
const HASH_MULTIPLIER = 0x3779b1;
const HASH_INVERSE = 0x8b2f51;
const SUCCESS = { result: 'ok', authenticated: true, code: 1 };

const ids: IdFormat = {
  ...NUMERIC_IDS,
  formatArticleId: ({ id, feed }) =>
    `${feed.id}:${(Math.imul(id, HASH_MULTIPLIER) & 0xffffff).toString(16).padStart(6, '0')}`,
  parseArticleId: (hash) => Math.imul(parseInt(hash.slice(-6), 16), HASH_INVERSE) & 0xffffff,
};

function createFailure(message: string): Reply {
  return new Reply(200, { ...SUCCESS, code: -1, message });
}

function formatFeed({ id, title, feedUrl, siteUrl, isHidden }: Feed): object {
  return { id, feed_title: title, feed_address: feedUrl, feed_link: siteUrl, active: !isHidden };
}

function formatFolder(account: Account, folderId: number | null): unknown[] {
  const feeds = account.feeds.filter(({ folderIds }) =>
    folderId === null ? folderIds.length === 0 : folderIds.includes(folderId),
  );
  const children = account.folders.filter(({ parentId }) => parentId === folderId);
  return [
    ...feeds.map(({ id }) => id),
    ...children.map(({ id, name }) => ({ [name]: formatFolder(account, id) })),
  ];
}

function formatStories(
  { user, account, query }: UserRequest,
  isListed: (article: Article) => boolean,
): object {
  const articles = user.findArticles(query.getAll('h').slice(0, MAX_STORIES_PER_READ)).filter(isListed);
  const stories = articles.map((article) => {
    const content = account.getContent(article);
    return {
      id: content.url,
      story_hash: ids.formatArticleId(article),
      story_feed_id: article.feed.id,
      story_title: encodeEntities(content.title),
      story_permalink: content.url,
      story_authors: content.author ?? '',
      story_content: content.contentHtml,
      story_timestamp: String(toSeconds(article.publishedAt)),
      image_urls: content.imageUrl ? [content.imageUrl] : [],
      read_status: 0,
    };
  });
  return { ...SUCCESS, code: 0, stories };
}

function formatHashes({ query }: UserRequest, articles: Article[]): unknown[] {
  return readBoolean(query, 'include_timestamps')
    ? articles.map((article) => [ids.formatArticleId(article), toSeconds(article.publishedAt)])
    : articles.map(ids.formatArticleId);
}

function listHashesByFeed(request: UserRequest): object {
  const { account, query } = request;
  const feedIds = query.has('feed_id')
    ? query.getAll('feed_id').map(Number)
    : account.feeds.map(({ id }) => id);
  const articlesByFeed = new Map(feedIds.map((id) => [id, [] as Article[]]));
  const direction = query.get('order') === 'oldest' ? 1 : -1;
  const articles = account
    .selectArticles({ isRead: query.get('read_filter') === 'all' ? undefined : false })
    .filter(({ feed }) => !feed.isHidden)
    .sort((first, second) => direction * (first.publishedAt - second.publishedAt || first.id - second.id));
  for (const article of articles) articlesByFeed.get(article.feed.id)?.push(article);
  return Object.fromEntries(
    [...articlesByFeed].map(([id, list]) => [id, formatHashes(request, list.slice(0, MAX_HASHES_PER_FEED))]),
  );
}

/** Folder names match without regard to case. */
function findFolder({ account, form }: UserRequest, parameter: string): Folder | undefined {
  return account.folders.find(({ name }) => name.toLowerCase() === form.get(parameter)?.toLowerCase());
}

function markStories(request: UserRequest, change: { isRead?: boolean; isStarred?: boolean }): void {
  if (request.user.faults.refuseMarks) throw createFailure('This story cannot be changed.');
  const articles = request.user.findArticles(request.form.getAll('story_hash'));
  if (
    change.isRead === false &&
    articles.some(({ publishedAt }) => publishedAt < Date.now() - UNREAD_HORIZON_MS)
  ) {
    throw createFailure('Story is more than 30 days old, cannot mark as unread.');
  }
  if (articles.length === 0 && (change.isRead === false || change.isStarred))
    throw createFailure('Story not found.');
  request.account.updateArticles(articles, change);
}

const WRITES: Record<string, (request: UserRequest) => object | void> = {
  mark_story_hashes_as_read: (request) => markStories(request, { isRead: true }),
  mark_story_hash_as_unread: (request) => markStories(request, { isRead: false }),
  mark_story_hash_as_starred: (request) => markStories(request, { isStarred: true }),
  mark_story_hash_as_unstarred: (request) => markStories(request, { isStarred: false }),
  add_url: (request) => {
    const seed = request.loadFeed(request.form.get('url') ?? '');
    if (!seed) throw createFailure('This address does not point to a feed.');
    const folder = findFolder(request, 'folder');
    return { feed: formatFeed(request.account.addFeed({ ...seed, folders: folder ? [folder.name] : [] })) };
  },
  rename_feed: ({ account, form }) => {
    requireById(account.feeds, form.get('feed_id')).title = form.get('feed_title') ?? '';
  },
  delete_feed: (request) => {
    const feed = requireById(request.account.feeds, request.form.get('feed_id'));
    feed.folderIds = feed.folderIds.filter((id) => id !== findFolder(request, 'in_folder')?.id);
    if (feed.folderIds.length === 0) request.account.deleteFeed(feed, { keepStarred: true });
  },
  move_feed_to_folders: ({ account, form }) => {
    const feed = requireById(account.feeds, form.get('feed_id'));
    const kept = account.listFoldersOf(feed).filter(({ name }) => !form.getAll('in_folders').includes(name));
    const added = form.getAll('to_folders').flatMap((name) => account.findFolder(name) ?? []);
    feed.folderIds = [...kept, ...added].map(({ id }) => id);
  },
  add_folder: (request) => {
    request.account.addFolder(request.form.get('folder') ?? '', findFolder(request, 'parent_folder')?.id);
  },
  rename_folder: (request) => {
    const folder = findFolder(request, 'folder_to_rename');
    if (folder) folder.name = request.form.get('new_folder_name') ?? '';
  },
  move_folder_to_folder: (request) => {
    const folder = findFolder(request, 'folder_name');
    if (folder) folder.parentId = findFolder(request, 'to_folder')?.id ?? null;
  },
  delete_folder: (request) => {
    const folder = findFolder(request, 'folder_to_delete');
    if (folder) request.account.deleteFolder(folder, 'unsubscribe');
  },
};

export const newsblur: Protocol = {
  ids,
  authenticate: (request) =>
    findUserByToken(request, /newsblur_sessionid=([^;]+)/.exec(request.getHeader('cookie'))?.[1]) ??
    findUserByPassword(request, request.form.get('username'), request.form.get('password')),
  refuse: (_reason, { form }) => {
    const anonymous = { result: 'ok', authenticated: false };
    if (form.has('username')) {
      return new Reply(200, { ...anonymous, code: -1, errors: { __all__: ['Wrong username or password.'] } });
    }
    if (form.size > 0) return new Reply(403);
    // A read without a session succeeds, with the public demo account's data.
    const demoLists = { unread_feed_story_hashes: {}, starred_story_hashes: [], stories: [] };
    return new Reply(200, { ...anonymous, ...demoLists, feeds: {}, folders: [{ Demo: [] }] });
  },
  routes: {
    'POST /api/login': ({ user }) =>
      new Reply(200, SUCCESS, { 'Set-Cookie': `newsblur_sessionid=${user.openSession()}; Path=/; HttpOnly` }),
    'GET /reader/feeds': ({ user, account }) => ({
      ...SUCCESS,
      user_id: user.id,
      feeds: Object.fromEntries(account.feeds.map((feed) => [feed.id, formatFeed(feed)])),
      folders: formatFolder(account, null),
    }),
    'GET /reader/unread_story_hashes': (request) => ({
      ...SUCCESS,
      unread_feed_story_hashes: listHashesByFeed(request),
    }),
    'GET /reader/starred_story_hashes': (request) => ({
      ...SUCCESS,
      starred_story_hashes: formatHashes(request, request.account.selectArticles({ isStarred: true })),
    }),
    'GET /reader/river_stories': (request) =>
      formatStories(request, ({ feed }) => request.account.feeds.includes(feed)),
    'GET /reader/starred_stories': (request) => formatStories(request, ({ isStarred }) => isStarred),
    'POST /reader/:action': (request) => {
      const write = WRITES[request.pathParams.action ?? ''];
      if (!write) return new Reply(404);
      request.beginWrite();
      return { ...SUCCESS, ...write(request) };
    },
  },
};

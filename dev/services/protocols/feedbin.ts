import { getArrivalTime, type Account, type Article, type Feed } from '../account.ts';
import { findUserByBasicAuth } from '../authentication.ts';
import {
  encodeEntities,
  NUMERIC_IDS,
  readBoolean,
  readNumber,
  Reply,
  requireById,
  toIsoString,
  type IdFormat,
  type Protocol,
  type Routes,
  type UserRequest,
} from '../protocol.ts';
import { hashNumber } from '../seed.ts';

const FIRST_ENTRY_ID = 4_500_000_000;
const ENTRY_ID_STEP = 997;
/** A subscription's id differs from its feed's. */
const SUBSCRIPTION_ID_OFFSET = 7_000_000;
const TAGGING_ID_STEP = 10_000;
const MAX_IDS_PER_READ = 100;
const MAX_IDS_PER_WRITE = 1000;
const BAD_REQUEST = new Reply(400, { status: 400, errors: [] });
const FORBIDDEN = new Reply(403, { status: 403, errors: [] });
const NOT_FOUND = new Reply(404, { status: 404, errors: [] });

const ids: IdFormat = {
  ...NUMERIC_IDS,
  formatArticleId: ({ id }) => String(FIRST_ENTRY_ID + id * ENTRY_ID_STEP + (hashNumber(id) % ENTRY_ID_STEP)),
  parseArticleId: (id) => Math.floor((Number(id) - FIRST_ENTRY_ID) / ENTRY_ID_STEP),
};

function getEntryId(article: Article): number {
  return Number(ids.formatArticleId(article));
}

function formatEntry(account: Account, article: Article): object {
  const { title, url, author, contentHtml, imageUrl } = account.getContent(article);
  return {
    id: getEntryId(article),
    feed_id: article.feed.id,
    title: encodeEntities(title) || null,
    url,
    author,
    content: contentHtml,
    published: toIsoString(article.publishedAt).replace('Z', '000Z'),
    created_at: toIsoString(getArrivalTime(article)).replace(
      'Z',
      `${String(article.arrivedAtUsec).slice(-3)}Z`,
    ),
    images: imageUrl ? { original_url: imageUrl } : null,
  };
}

function formatSubscription({ id, title, feedUrl, siteUrl }: Feed): object {
  return { id: id + SUBSCRIPTION_ID_OFFSET, feed_id: id, title, feed_url: feedUrl, site_url: siteUrl };
}

function requireSubscription({ account, pathParams }: UserRequest): Feed {
  return requireById(account.feeds, Number(pathParams.id) - SUBSCRIPTION_ID_OFFSET, NOT_FOUND);
}

function listTaggings(account: Account): { id: number; feed_id: number; name: string }[] {
  return account.feeds.flatMap((feed) =>
    account
      .listFoldersOf(feed)
      .map(({ id, name }) => ({ id: feed.id * TAGGING_ID_STEP + id, feed_id: feed.id, name })),
  );
}

function selectEntries({ user, account, query, pathParams }: UserRequest): Article[] {
  const requestedIds = query.get('ids')?.split(',');
  if (requestedIds && requestedIds.length > MAX_IDS_PER_READ) throw BAD_REQUEST;
  if (requestedIds) return user.findArticles(requestedIds);
  const limit = Math.min(readNumber(query, 'per_page') ?? 100, 1000);
  const offset = ((readNumber(query, 'page') ?? 1) - 1) * limit;
  const sinceUsec = new Date(query.get('since') ?? 0).getTime() * 1000;
  const articles = account.selectArticles({
    feedId: pathParams.id ? requireById(account.feeds, pathParams.id, FORBIDDEN).id : undefined,
    isRead: readBoolean(query, 'read'),
    isStarred: readBoolean(query, 'starred'),
    where: (article) => article.arrivedAtUsec > sinceUsec,
    offset,
    limit,
  });
  if (offset > 0 && articles.length === 0) throw NOT_FOUND;
  return articles;
}

function createStateRoutes(key: string, field: 'isRead' | 'isStarred', listedValue: boolean): Routes {
  function writeState({ user, account, readJson, beginWrite }: UserRequest, value: boolean): number[] {
    beginWrite('marks');
    const entryIds = readJson<Record<string, number[]>>()[key];
    if (!entryIds || entryIds.length > MAX_IDS_PER_WRITE) throw BAD_REQUEST;
    const articles = user.findArticles(entryIds);
    account.updateArticles(articles, { [field]: value });
    return articles.map(getEntryId);
  }
  return {
    [`GET /v2/${key}.json`]: ({ account }) =>
      account.selectArticles({ [field]: listedValue }).map(getEntryId),
    [`POST /v2/${key}.json`]: (request) => writeState(request, listedValue),
    [`POST /v2/${key}/delete.json`]: (request) => writeState(request, !listedValue),
  };
}

export const feedbin: Protocol = {
  ids,
  authenticate: findUserByBasicAuth,
  refuse: (reason) => (reason === 'plan_expired' ? FORBIDDEN : new Reply(401, 'HTTP Basic: Access denied.')),
  routes: {
    ...createStateRoutes('unread_entries', 'isRead', false),
    ...createStateRoutes('starred_entries', 'isStarred', true),
    'GET /v2/authentication.json': () => '',
    'GET /v2{/feeds/:id}/entries.json': (request) =>
      selectEntries(request).map((article) => formatEntry(request.account, article)),
    'GET /v2/subscriptions.json': ({ account }) => account.feeds.map(formatSubscription),
    'POST /v2/subscriptions.json': ({ account, readJson, beginWrite, loadFeed }) => {
      beginWrite();
      const feedUrl = readJson<{ feed_url: string }>().feed_url;
      const existing = account.feeds.find((feed) => [feed.feedUrl, feed.siteUrl].includes(feedUrl));
      if (existing) {
        const location = `subscriptions/${existing.id + SUBSCRIPTION_ID_OFFSET}.json`;
        return new Reply(302, formatSubscription(existing), { Location: location });
      }
      const seed = loadFeed(feedUrl);
      return seed ? new Reply(201, formatSubscription(account.addFeed(seed))) : NOT_FOUND;
    },
    'PATCH /v2/subscriptions/:id.json': (request) => {
      request.beginWrite();
      const feed = requireSubscription(request);
      feed.title = request.readJson<{ title: string }>().title;
      return formatSubscription(feed);
    },
    'DELETE /v2/subscriptions/:id.json': (request) => {
      request.beginWrite();
      request.account.deleteFeed(requireSubscription(request), { keepStarred: true });
      return new Reply(204);
    },
    'GET /v2/taggings.json': ({ account }) => listTaggings(account),
    'POST /v2/taggings.json': ({ account, readJson, beginWrite }) => {
      beginWrite();
      const body = readJson<{ feed_id: number; name: string }>();
      const feed = requireById(account.feeds, body.feed_id, FORBIDDEN);
      const folderIds = body.name.split(',').map((name) => account.ensureFolder(name.trim()).id);
      const isExisting = folderIds.every((id) => feed.folderIds.includes(id));
      account.fileFeed(feed, [...feed.folderIds, ...folderIds]);
      return new Reply(isExisting ? 302 : 201, body);
    },
    'DELETE /v2/taggings/:id.json': ({ account, pathParams, beginWrite }) => {
      beginWrite();
      const tagging = requireById(listTaggings(account), pathParams.id, FORBIDDEN);
      const feed = requireById(account.feeds, tagging.feed_id);
      feed.folderIds = feed.folderIds.filter((id) => id !== tagging.id % TAGGING_ID_STEP);
      return new Reply(204);
    },
    'POST /v2/tags.json': ({ account, readJson, beginWrite }) => {
      beginWrite();
      const body = readJson<{ old_name: string; new_name: string }>();
      const folder = account.findFolder(body.old_name);
      if (folder) folder.name = body.new_name.replaceAll(',', '');
      return listTaggings(account);
    },
  },
};

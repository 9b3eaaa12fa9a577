import { getArrivalTime, type Article, type Feed } from '../account.ts';
import { readNumber, Reply, toSeconds, type Routes, type UserRequest } from '../protocol.ts';
import type { StandInUser } from '../user.ts';
import type { Dialect } from './googleReaderDialects.ts';

const LONG_ID_PREFIX = 'tag:google.com,2005:reader/item/';
const READ_STATE = 'user/-/state/com.google/read';
const STARRED_STATE = 'user/-/state/com.google/starred';

export function getUserPrefix(dialect: Dialect, user: StandInUser): string {
  return `user/${dialect.formatUserId?.(user.id) ?? '-'}`;
}

function formatLongId(dialect: Dialect, article: Article): string {
  const id = dialect.ids.formatArticleId(article);
  if (dialect.hasOpaqueItemIds) return LONG_ID_PREFIX + id;
  return LONG_ID_PREFIX + BigInt.asUintN(64, BigInt(id)).toString(16).padStart(16, '0');
}

function findPostedArticles(dialect: Dialect, { form, user }: UserRequest): Article[] {
  const shortIds = form.getAll('i').map((id) => {
    if (!id.startsWith(LONG_ID_PREFIX)) return id;
    const hex = id.slice(LONG_ID_PREFIX.length);
    return dialect.hasOpaqueItemIds ? hex : String(BigInt.asIntN(64, BigInt(`0x${hex}`)));
  });
  if (shortIds.length === 0) throw new Reply(400, 'Bad Request!');
  return user.findArticles(shortIds);
}

function formatItem(dialect: Dialect, user: StandInUser, article: Article): object {
  const { title, url, author, contentHtml, imageUrl } = user.account.getContent(article);
  const states = ['reading-list', article.isRead && 'read', article.isStarred && 'starred'].filter(Boolean);
  return {
    id: formatLongId(dialect, article),
    crawlTimeMsec: String(getArrivalTime(article)),
    timestampUsec: String(article.arrivedAtUsec),
    published: toSeconds(article.publishedAt),
    title: dialect.encodeTitle(title),
    author: author ?? undefined,
    canonical: [{ href: url }],
    alternate: [{ href: url }],
    categories: states.map((state) => `${getUserPrefix(dialect, user)}/state/com.google/${state}`),
    origin: { streamId: dialect.ids.formatFeedId(article.feed) },
    summary: { content: contentHtml },
    enclosure: imageUrl ? [{ href: imageUrl, type: 'image/png' }] : undefined,
  };
}

function isInSharedStream({ isHidden, isShownSeparately }: Feed, stream: string): boolean {
  return !isHidden && (!isShownSeparately || stream === STARRED_STATE);
}

function selectPage(
  dialect: Dialect,
  { query, pathParams, account }: UserRequest,
  maxCount: number,
): { articles: Article[]; continuation?: string } {
  const stream = pathParams.stream ?? query.get('s') ?? '';
  const count = Math.min(readNumber(query, 'n') ?? 20, maxCount);
  const oldestUsec = (readNumber(query, 'ot') ?? 0) * 1e6;
  const continuation = query.get('c');
  const droppedRowCount = continuation && dialect.dropsFirstRow ? 1 : 0;
  const feed = account.feeds.find((candidate) => dialect.ids.formatFeedId(candidate) === stream);
  const articles = account.selectArticles({
    feedId: stream.startsWith('feed/') ? (feed?.id ?? 0) : undefined,
    isRead: query.get('xt') === READ_STATE ? false : query.get('it') === READ_STATE || undefined,
    isStarred: stream === STARRED_STATE || undefined,
    where: (article) =>
      article.arrivedAtUsec >= oldestUsec &&
      (stream !== READ_STATE || article.isRead) &&
      (article.feed === feed || isInSharedStream(article.feed, stream)),
    beforeId: continuation ? dialect.ids.parseArticleId(continuation, account) + droppedRowCount : undefined,
    offset: droppedRowCount,
    limit: count,
  });
  const last = articles[count - 1];
  return { articles, continuation: last && dialect.ids.formatArticleId(last) };
}

export function createItemRoutes(dialect: Dialect, api: string): Routes {
  return {
    [`GET ${api}/stream/items/ids`]: (request) => {
      const { articles, continuation } = selectPage(dialect, request, dialect.maxIdsPerPage);
      return {
        itemRefs: articles.map((article) => ({ id: dialect.ids.formatArticleId(article) })),
        continuation,
      };
    },
    [`GET ${api}/stream/contents{/:stream}`]: (request) => {
      const { articles, continuation } = selectPage(dialect, request, dialect.maxItemsPerPage);
      return { items: articles.map((article) => formatItem(dialect, request.user, article)), continuation };
    },
    [`POST ${api}/stream/items/contents`]: (request) => ({
      items: findPostedArticles(dialect, request).map((article) =>
        formatItem(dialect, request.user, article),
      ),
    }),
    [`POST ${api}/edit-tag`]: (request) => {
      request.beginWrite('marks');
      const value = request.form.has('a');
      const isReadState = request.form.get(value ? 'a' : 'r') === READ_STATE;
      const change = isReadState ? { isRead: value } : { isStarred: value };
      const horizon = Date.now() - (dialect.unreadHorizonMs ?? Infinity);
      const articles = findPostedArticles(dialect, request).filter(
        (article) => change.isRead !== false || getArrivalTime(article) >= horizon,
      );
      request.account.updateArticles(articles, change);
      return 'OK';
    },
  };
}

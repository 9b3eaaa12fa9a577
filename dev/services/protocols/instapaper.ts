import { getArrivalTime, type Account, type Article, type ArticleFilter } from '../account.ts';
import { findUserByBearer } from '../authentication.ts';
import { OAuthServer } from '../oauth.ts';
import {
  BOOKMARK_IDS,
  readNumber,
  Reply,
  requireArticle,
  toSeconds,
  type Protocol,
  type UserRequest,
} from '../protocol.ts';

const DESCRIPTION_LENGTH = 200;

/** A bookmark is in the first folder of the feed that seeded it. */
function getFolderId(article: Article): number | null {
  return article.feed.folderIds[0] ?? null;
}

function formatBookmark(account: Account, article: Article): object {
  const { title, url, author, contentHtml, imageUrl } = account.getContent(article);
  return {
    id: article.id,
    url,
    title: title || null,
    description: /<p>([^<&]*)/.exec(contentHtml)?.[1]?.slice(0, DESCRIPTION_LENGTH) ?? null,
    image: imageUrl,
    author,
    time: toSeconds(getArrivalTime(article)),
    pubtime: toSeconds(article.publishedAt),
    liked: article.isStarred,
    archived: article.isRead,
    folder_id: article.isRead ? null : getFolderId(article),
    tags: [],
  };
}

function readFilter(query: URLSearchParams): ArticleFilter {
  const since = readNumber(query, 'since');
  if (since) return { includeDeleted: true, where: ({ changedAt }) => toSeconds(changedAt) >= since };
  const section = query.get('section');
  if (section === 'archive') return { isRead: true };
  if (section === 'liked') return { isStarred: true };
  const folderId = section === 'home' ? null : (readNumber(query, 'folder_id') ?? null);
  return { isRead: false, where: (article) => getFolderId(article) === folderId };
}

function updateBookmark(request: UserRequest, change: { isRead?: boolean; isStarred?: boolean }): object {
  request.beginWrite('marks');
  const article = requireArticle(request);
  request.account.updateArticles([article], change);
  return formatBookmark(request.account, article);
}

export function createInstapaper(): Protocol {
  const oauth = new OAuthServer();
  return {
    ids: BOOKMARK_IDS,
    authenticate: (request) => findUserByBearer(request) ?? oauth.findUser(request),
    refuse: (reason, { form }) => {
      if (form.has('code')) return new Reply(400, { error: 'invalid_grant' });
      return new Reply(reason === 'api_disabled' ? 403 : 401, { error: { message: 'Access denied' } });
    },
    publicRoutes: oauth.createConsentRoutes('Instapaper', '/oauth2/authorize'),
    routes: {
      'POST /oauth2/token': (request) => oauth.issueAccessToken(request, request.user),
      'GET /api/2/me': ({ user }) => ({ id: user.id, username: user.username, premium: false }),
      'GET /api/2/folders': ({ account }) => ({
        folders: account.folders.map(({ id, name }) => ({ id, title: name, position: id })),
      }),
      'GET /api/2/bookmarks': ({ account, query }) => {
        const offset = readNumber(query, 'offset') ?? 0;
        const limit = readNumber(query, 'limit') ?? 25;
        if (limit > 500) return new Reply(400, { error: { message: 'limit must be from 1 to 500' } });
        const matches = account.selectArticles(readFilter(query));
        const page = matches.slice(offset, offset + limit);
        const deletedIds = page.filter(({ isDeleted }) => isDeleted).map(({ id }) => id);
        return {
          bookmarks: page
            .filter(({ isDeleted }) => !isDeleted)
            .map((article) => formatBookmark(account, article)),
          deleted_ids: deletedIds.length > 0 ? deletedIds : undefined,
          total: matches.length,
        };
      },
      'POST /api/2/bookmarks': ({ account, readJson, beginWrite }) => {
        beginWrite();
        const { url, title } = readJson<{ url: string; title?: string }>();
        const article = account.findBookmark(url) ?? account.saveBookmark(url, title);
        account.updateArticles([article], { isRead: false });
        return formatBookmark(account, article);
      },
      'POST /api/2/bookmarks/:id/move': (request) =>
        updateBookmark(request, { isRead: request.readJson<{ section: string }>().section === 'archive' }),
      'POST /api/2/bookmarks/:id/like': (request) => updateBookmark(request, { isStarred: true }),
      'DELETE /api/2/bookmarks/:id/like': (request) => updateBookmark(request, { isStarred: false }),
    },
  };
}

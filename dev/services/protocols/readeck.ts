import { randomUUID } from 'node:crypto';
import { getArrivalTime, type Account, type Article } from '../account.ts';
import { findUserByBearer } from '../authentication.ts';
import { OAuthServer } from '../oauth.ts';
import {
  BOOKMARK_IDS,
  readBoolean,
  readNumber,
  Reply,
  requireArticle,
  toIsoString,
  type IdFormat,
  type Protocol,
  type Routes,
} from '../protocol.ts';
import { hashNumber } from '../seed.ts';

const MAX_PAGE_SIZE = 100;

const ids: IdFormat = {
  ...BOOKMARK_IDS,
  formatArticleId: ({ id }) =>
    `R${[hashNumber(id), hashNumber(-id), id].map((part) => part.toString(36).padStart(7, '0')).join('')}`,
  parseArticleId: (id) => parseInt(id.slice(-7), 36),
};

/** An article seeded with empty content stands for a picture or a failed extraction. */
function formatBookmark(account: Account, article: Article): object {
  const { title, url, author, contentHtml, imageUrl } = account.getContent(article);
  return {
    id: ids.formatArticleId(article),
    url,
    title,
    description: '',
    authors: author ? [author] : [],
    created: toIsoString(getArrivalTime(article)),
    updated: toIsoString(article.changedAt),
    state: 0,
    loaded: true,
    has_article: contentHtml !== '',
    is_archived: article.isRead,
    is_marked: article.isStarred,
    is_deleted: false,
    resources: imageUrl ? { image: { src: imageUrl } } : {},
  };
}

const routes: Routes = {
  'GET /api/profile': ({ user }) => ({
    provider: { name: 'bearer token' },
    user: { username: user.username },
  }),
  'GET /api/bookmarks': ({ user, account, query }) => {
    const offset = readNumber(query, 'offset') ?? 0;
    const limit = readNumber(query, 'limit') ?? 50;
    if (limit > MAX_PAGE_SIZE) return new Reply(404, 'Not Found');
    const matches = query.has('id')
      ? user.findArticles(query.getAll('id'))
      : account.selectArticles({
          isRead: readBoolean(query, 'is_archived'),
          isStarred: readBoolean(query, 'is_marked'),
        });
    const bookmarks = matches
      .slice(offset, offset + limit)
      .map((article) => formatBookmark(account, article));
    return new Reply(200, bookmarks, { 'Total-Count': String(matches.length) });
  },
  'GET /api/bookmarks/sync': ({ account, query }) => {
    const since = new Date(query.get('since') ?? 0).getTime();
    return account
      .selectArticles({ includeDeleted: since > 0, where: ({ changedAt }) => changedAt >= since })
      .map((article) => ({
        id: ids.formatArticleId(article),
        time: toIsoString(article.changedAt),
        type: article.isDeleted ? 'delete' : 'update',
      }));
  },
  'GET /api/bookmarks/:id/article': (request) => {
    const { contentHtml } = request.account.getContent(requireArticle(request));
    return new Reply(contentHtml ? 200 : 404, contentHtml, { 'Content-Type': 'text/html' });
  },
  'POST /api/bookmarks': ({ account, readJson, beginWrite }) => {
    beginWrite();
    const { url, title } = readJson<{ url: string; title?: string }>();
    const article = account.saveBookmark(url.replace(/#.*/, ''), title);
    return new Reply(
      202,
      { status: 202, message: 'Link submitted' },
      { 'Bookmark-Id': ids.formatArticleId(article) },
    );
  },
  'PATCH /api/bookmarks/:id': (request) => {
    request.beginWrite('marks');
    const article = requireArticle(request);
    const body = request.readJson<{ is_archived?: boolean; is_marked?: boolean }>();
    request.account.updateArticles([article], {
      isRead: body.is_archived ?? article.isRead,
      isStarred: body.is_marked ?? article.isStarred,
    });
    return body;
  },
};

export function createReadeck(): Protocol {
  const oauth = new OAuthServer();
  return {
    ids,
    authenticate: (request) => findUserByBearer(request) ?? oauth.findUser(request),
    refuse: (_reason, { form }) =>
      form.has('code') ? new Reply(400, { error: 'invalid_grant' }) : new Reply(401, 'Unauthorized'),
    publicRoutes: {
      ...oauth.createConsentRoutes('Readeck', '/authorize'),
      'POST /api/oauth/client': ({ readJson }) => {
        const body = readJson<{ client_uri?: string; redirect_uris?: string[] }>();
        if (!body.client_uri?.startsWith('https://') || !body.redirect_uris?.length) {
          return new Reply(400, { error: 'invalid_client_metadata' });
        }
        const clientId = `urn:uuid:${randomUUID()}`;
        oauth.clientIds.add(clientId);
        return new Reply(201, { ...body, client_id: clientId });
      },
    },
    routes: {
      ...routes,
      'POST /api/oauth/token': (request) => new Reply(201, oauth.issueAccessToken(request, request.user)),
    },
  };
}

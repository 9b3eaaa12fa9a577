import { getArrivalTime, type Account, type Article } from '../account.ts';
import { findUserByBearer, findUserByPassword } from '../authentication.ts';
import {
  BOOKMARK_IDS,
  readNumber,
  Reply,
  requireArticle,
  toIsoString,
  toSeconds,
  type Protocol,
  type UserRequest,
  type WireRequest,
} from '../protocol.ts';
import { OAUTH_CLIENT } from '../user.ts';

function formatDate(time: number): string {
  return toIsoString(time).replace(/\.\d+Z$/, '+0000');
}

function formatEntry(account: Account, article: Article, hasContent = true): object {
  const { title, url, author, contentHtml, imageUrl } = account.getContent(article);
  return {
    id: article.id,
    url,
    title,
    content: hasContent ? contentHtml : null,
    preview_picture: imageUrl,
    published_by: author ? [author] : null,
    published_at: formatDate(article.publishedAt),
    created_at: formatDate(getArrivalTime(article)),
    updated_at: formatDate(article.changedAt),
    is_archived: Number(article.isRead),
    is_starred: Number(article.isStarred),
  };
}

/** PHP casts the text to a boolean, so `false` counts as true. */
function readFlag(query: URLSearchParams, name: string): boolean | undefined {
  return query.has(name) ? query.get(name) !== '0' : undefined;
}

function hasValidClient({ form }: WireRequest): boolean {
  return (
    form.get('client_id') === OAUTH_CLIENT.clientId && form.get('client_secret') === OAUTH_CLIENT.clientSecret
  );
}

function listEntries({ account, query }: UserRequest): unknown {
  const since = readNumber(query, 'since') ?? 0;
  const page = readNumber(query, 'page') ?? 1;
  const limit = readNumber(query, 'perPage') ?? 30;
  const matches = account.selectArticles({
    isRead: readFlag(query, 'archive'),
    isStarred: readFlag(query, 'starred'),
    where: ({ changedAt }) => toSeconds(changedAt) > since,
  });
  if (query.get('sort') === 'updated') matches.sort((first, second) => second.changedAt - first.changedAt);
  if (query.get('order') === 'asc') matches.reverse();
  const pages = Math.max(Math.ceil(matches.length / limit), 1);
  if (page > pages) return new Reply(404, { error: { code: 404, message: 'Not Found' } });
  const items = matches
    .slice((page - 1) * limit, page * limit)
    .map((article) => formatEntry(account, article, query.get('detail') !== 'metadata'));
  return { page, pages, limit, total: matches.length, _embedded: { items } };
}

export const wallabag: Protocol = {
  ids: BOOKMARK_IDS,
  authenticate: (request) =>
    hasValidClient(request)
      ? findUserByPassword(request, request.form.get('username'), request.form.get('password'))
      : findUserByBearer(request),
  refuse: (_reason, request) =>
    request.form.has('grant_type')
      ? new Reply(400, { error: hasValidClient(request) ? 'invalid_grant' : 'invalid_client' })
      : new Reply(401, { error: 'invalid_grant' }),
  routes: {
    'POST /oauth/v2/token': ({ user }) => ({
      access_token: user.openSession(),
      expires_in: 3600,
      token_type: 'bearer',
    }),
    'GET /api/entries.json': listEntries,
    'GET /api/entries/:id.json': (request) => formatEntry(request.account, requireArticle(request)),
    'POST /api/entries.json': ({ account, readJson, beginWrite }) => {
      beginWrite();
      const { url, title, archive } = readJson<{ url: string; title?: string; archive?: number }>();
      const article = account.findBookmark(url) ?? account.saveBookmark(url, title);
      if (archive !== undefined) account.updateArticles([article], { isRead: archive === 1 });
      return formatEntry(account, article);
    },
    'PATCH /api/entries/:id.json': (request) => {
      request.beginWrite('marks');
      const article = requireArticle(request);
      const { archive, starred } = request.readJson<{ archive?: number; starred?: number }>();
      request.account.updateArticles([article], {
        isRead: Boolean(archive ?? article.isRead),
        isStarred: Boolean(starred ?? article.isStarred),
      });
      return formatEntry(request.account, article);
    },
  },
};

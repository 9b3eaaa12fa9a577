import { getUrlKey } from '@riffle/feeds/urls';
import { z } from 'zod';
import { ApiError } from '../../../http/apiError.ts';
import type { Adapter, Identity, Mark, ServiceClient } from '../../adapter.ts';
import type { ServiceHttp } from '../../serviceHttp.ts';
import { getBearerHeaders } from '../shared/authentication.ts';
import { createSavedTree } from '../shared/readLater.ts';
import { requestEach } from '../shared/requests.ts';
import {
  BOOKMARK_ID_PATTERN,
  getArticles,
  listArticles,
  listBookmarks,
  listChanges,
  listIds,
} from './bookmarks.ts';

const profileSchema = z.object({ user: z.object({ username: z.string() }) });

async function registerClient(http: ServiceHttp, redirectUri: string, websiteUrl: string): Promise<string> {
  const response = await http.send('/api/oauth/client', {
    json: {
      client_name: 'Riffle',
      client_uri: websiteUrl,
      software_id: 'riffle',
      software_version: '1.0.0',
      redirect_uris: [redirectUri],
      grant_types: ['authorization_code'],
    },
    allowedStatuses: [400, 404],
  });
  if (response.status >= 400) {
    throw new ApiError(
      'rejected',
      "This server didn't accept a browser sign-in. Check its address, or use an API token.",
    );
  }
  return http.parseBody(z.object({ client_id: z.string() }), response).client_id;
}

function markBookmark(http: ServiceHttp, { field, value }: Mark, id: string): Promise<void> {
  return http.write('PATCH', `/api/bookmarks/${id}`, {
    json: { [field === 'read' ? 'is_archived' : 'is_marked']: value },
  });
}

/** Readeck does not check for duplicates, so a repeated save is recognised among the newest bookmarks. */
async function saveArticle(http: ServiceHttp, url: string, title: string): Promise<void> {
  const urlKey = getUrlKey(url);
  const recent = await listBookmarks(http, {});
  const existing = recent.find((bookmark) => !bookmark.is_deleted && getUrlKey(bookmark.url) === urlKey);
  if (!existing) await http.write('POST', '/api/bookmarks', { json: { url, title: title || undefined } });
  else if (existing.is_archived) await markBookmark(http, { field: 'read', value: false }, existing.id);
}

function createClient(http: ServiceHttp): ServiceClient {
  /** Any token can read the profile, so the bookmark list is what proves access. */
  async function getIdentity(): Promise<Identity> {
    await listBookmarks(http, { limit: 1 });
    const { username } = (await http.read(profileSchema, '/api/profile')).user;
    return { userId: username, username };
  }

  return {
    getIdentity,
    getTree: async () => createSavedTree(http),
    listArticles: (query, { token }) => listArticles(http, query, token),
    getArticles: (ids) => getArticles(http, ids),
    listIds: (set) => listIds(http, set),
    changeFeed: {
      reportsEveryChange: true,
      listChanges: (since, maxCount) => listChanges(http, since, maxCount),
    },
    getMarkBatchSize: () => 1,
    applyMark: async (mark, ids) => {
      await requestEach(ids, (id) => markBookmark(http, mark, id), getIdentity);
    },
    saveArticle: (url, title) => saveArticle(http, url, title),
  };
}

export const readeckAdapter: Adapter = {
  pathSuffixPattern: /\/(?:api(?:\/bookmarks)?|bookmarks\/unread|profile\/tokens)$/,
  articleIdPattern: BOOKMARK_ID_PATTERN,
  oauth: {
    authorizationPath: '/authorize',
    tokenPath: '/api/oauth/token',
    scopes: ['bookmarks:read', 'bookmarks:write', 'profile:read'],
    registerClient,
  },
  getAuthHeaders: getBearerHeaders,
  createClient,
};

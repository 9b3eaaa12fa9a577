import { z } from 'zod';
import type { Adapter, Identity, Mark, ServiceClient } from '../../adapter.ts';
import type { ServiceHttp } from '../../serviceHttp.ts';
import { NUMERIC_ID_PATTERN, remoteId } from '../shared/fields.ts';
import { memoizeResult, requestEach } from '../shared/requests.ts';
import { getArticle, listArticles, listChanges, listIds } from './entries.ts';
import { createEditor, getTree } from './tree.ts';

/** The release that added `entries/ids`, and setting stars in bulk. */
const BULK_ROUTES_VERSION = '2.3.2';
const MAX_IDS_PER_MARK = 1000;

/** A build without a release number is treated as old, since the old routes work on every version. */
async function detectBulkRoutes(http: ServiceHttp): Promise<boolean> {
  const { version } = await http.read(z.object({ version: z.string() }), '/v1/version');
  const release = /^v?(\d+\.\d+\.\d+)/.exec(version)?.[1] ?? '0';
  return release.localeCompare(BULK_ROUTES_VERSION, 'en', { numeric: true }) >= 0;
}

function createClient(http: ServiceHttp): ServiceClient {
  const hasBulkRoutes = memoizeResult(() => detectBulkRoutes(http));

  async function getIdentity(): Promise<Identity> {
    const { id, username } = await http.read(z.object({ id: remoteId, username: z.string() }), '/v1/me');
    return { userId: id, username };
  }

  /** The route toggles, so the entry is read first. */
  async function setStar(id: string, isStarred: boolean): Promise<void> {
    const article = await getArticle(http, id);
    if (article.isStarred !== isStarred) await http.write('PUT', `/v1/entries/${id}/bookmark`);
  }

  async function applyMark({ field, value }: Mark, ids: string[]): Promise<void> {
    if (field === 'starred' && !(await hasBulkRoutes())) {
      await requestEach(ids, (id) => setStar(id, value), getIdentity);
      return;
    }
    const change = field === 'starred' ? { starred: value } : { status: value ? 'read' : 'unread' };
    await http.write('PUT', '/v1/entries', { json: { entry_ids: ids.map(Number), ...change } });
  }

  return {
    getIdentity,
    getTree: () => getTree(http),
    listArticles: (query, page) => listArticles(http, query, page),
    getArticles: (ids) => requestEach(ids, (id) => getArticle(http, id), getIdentity),
    listIds: async (set) => listIds(http, set, await hasBulkRoutes()),
    changeFeed: {
      reportsEveryChange: true,
      listChanges: (since, maxCount) => listChanges(http, since, maxCount),
    },
    getMarkBatchSize: () => MAX_IDS_PER_MARK,
    applyMark,
    editor: createEditor(http),
  };
}

export const minifluxAdapter: Adapter = {
  pathSuffixPattern: /\/(?:v1(?:\/me)?|unread|keys)$/,
  articleIdPattern: NUMERIC_ID_PATTERN,
  getAuthHeaders: ({ token = '' }) => ({ 'x-auth-token': token }),
  createClient,
};

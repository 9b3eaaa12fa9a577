import type { FolderRef, RemoteTree } from '@riffle/contract';
import { z } from 'zod';
import type { TreeEditor } from '../../adapter.ts';
import { createSubscribeError } from '../../serviceErrors.ts';
import { readErrorDetail, SLOW_CALL_TIMEOUT_MS, type ServiceHttp } from '../../serviceHttp.ts';
import { optionalText, remoteId, text } from '../shared/fields.ts';

export const API = '/index.php/apps/news/api/v1-3';

const foldersSchema = z.object({ folders: z.array(z.object({ id: remoteId, name: z.string() })) });
const feedsSchema = z.object({
  feeds: z.array(
    z.object({
      id: remoteId,
      url: z.string(),
      title: text,
      link: optionalText,
      folderId: z.int().nullable(),
    }),
  ),
});

/** The requests are sequential, because Nextcloud throttles the backend's address for each failed login. */
export async function getTree(http: ServiceHttp): Promise<RemoteTree> {
  const { folders } = await http.read(foldersSchema, `${API}/folders`);
  const { feeds } = await http.read(feedsSchema, `${API}/feeds`);
  return {
    folders: folders.map((folder) => ({ ...folder, parentId: null })),
    feeds: feeds.map(({ id, title, url, link, folderId }) => ({
      id,
      title,
      feedUrl: url,
      siteUrl: link,
      folderIds: folderId ? [String(folderId)] : [],
    })),
  };
}

function toFolderId(folder: FolderRef | null | undefined): number | null {
  return folder?.id ? Number(folder.id) : null;
}

async function subscribeToFeed(
  http: ServiceHttp,
  url: string,
  folder: FolderRef | null,
): Promise<string | null> {
  const response = await http.sendChange(`${API}/feeds`, {
    json: { url, folderId: toFolderId(folder) },
    allowedStatuses: [404, 409, 422],
    timeoutMs: SLOW_CALL_TIMEOUT_MS,
  });
  if (response.status < 300) return http.parseBody(feedsSchema, response).feeds[0]?.id ?? null;
  if (response.status === 409) return null;
  const detail = readErrorDetail(response);
  throw detail === null ? http.createFailure(response) : createSubscribeError(http.serviceName, detail);
}

export function createEditor(http: ServiceHttp): Partial<TreeEditor> {
  return {
    subscribe: (feedUrl, folder) => subscribeToFeed(http, feedUrl, folder),
    unsubscribe: ({ id }) => http.write('DELETE', `${API}/feeds/${id}`),
    renameFeed: ({ id }, feedTitle) =>
      http.write('POST', `${API}/feeds/${id}/rename`, { json: { feedTitle } }),
    moveFeed: ({ id }, [folder]) =>
      http.write('POST', `${API}/feeds/${id}/move`, { json: { folderId: toFolderId(folder) } }),
    createFolder: (name) => http.write('POST', `${API}/folders`, { json: { name } }),
    renameFolder: ({ id }, name) => http.write('PUT', `${API}/folders/${id}`, { json: { name } }),
    deleteFolder: ({ id }) => http.write('DELETE', `${API}/folders/${id}`),
  };
}

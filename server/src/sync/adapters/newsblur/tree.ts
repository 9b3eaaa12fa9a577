import type { FolderRef, RemoteFeed, RemoteFolder, RemoteTree } from '@riffle/contract';
import { z } from 'zod';
import { ApiError } from '../../../http/apiError.ts';
import type { TreeEditor } from '../../adapter.ts';
import { createSubscribeError } from '../../serviceErrors.ts';
import type { ServiceHttp } from '../../serviceHttp.ts';
import { defaultToNull, optionalText, remoteId, text } from '../shared/fields.ts';
import { memoizeResult } from '../shared/requests.ts';
import { applyAction, postAction, readResource } from './api.ts';

const ROOT_NAME = '';

type TreeNode = number | null | { [folderName: string]: TreeNode[] };

const nodeSchema: z.ZodType<TreeNode> = z.lazy(() =>
  z.union([z.int(), z.null(), z.record(z.string(), z.array(nodeSchema))]),
);
const feedSchema = z.object({
  id: remoteId,
  feed_title: text,
  feed_address: z.string(),
  feed_link: optionalText,
  active: defaultToNull(z.boolean()),
});
export const feedsSchema = z.object({
  // An account without feeds reports an empty array.
  feeds: z.union([
    z.record(z.string(), feedSchema).transform((feeds) => Object.values(feeds)),
    z.array(feedSchema),
  ]),
  folders: z.array(nodeSchema),
});

interface Layout extends RemoteTree {
  /** Each occurrence of a feed in the tree, the root included. */
  placements: { feedId: string; folder: RemoteFolder | null }[];
}

/** Folders have no ids. The name serves as one, since it survives a move; a repeated name gets a suffix. */
async function readLayout(http: ServiceHttp): Promise<Layout> {
  const response = await readResource(http, feedsSchema, 'feeds');
  const folders: RemoteFolder[] = [];
  const placements: Layout['placements'] = [];

  function visitNode(node: TreeNode, parent: RemoteFolder | null): void {
    if (typeof node === 'number') placements.push({ feedId: String(node), folder: parent });
    if (typeof node !== 'object' || node === null) return;
    for (const [name, children] of Object.entries(node)) {
      const namesakeCount = folders.filter((folder) => folder.name === name).length;
      const folder = {
        id: namesakeCount === 0 ? name : `${name}\n${namesakeCount}`,
        name,
        parentId: parent?.id ?? null,
      };
      if (name !== ROOT_NAME) folders.push(folder);
      for (const child of children) visitNode(child, name === ROOT_NAME ? parent : folder);
    }
  }
  for (const node of response.folders) visitNode(node, null);

  const feeds = response.feeds.map((feed) => ({
    id: feed.id,
    title: feed.feed_title,
    feedUrl: feed.feed_address,
    siteUrl: feed.feed_link,
    folderIds: placements
      .filter(({ feedId }) => feedId === feed.id)
      .flatMap(({ folder }) => folder?.id ?? []),
  }));
  return { folders, feeds, placements };
}

export async function getTree(http: ServiceHttp): Promise<RemoteTree> {
  const { folders, feeds } = await readLayout(http);
  return { folders, feeds };
}

export function createEditor(http: ServiceHttp): TreeEditor {
  /** Calls take a bare name and act on every folder that has it, so an ambiguous one is refused. */
  function resolveName({ folders }: Layout, folderId: string | null | undefined): string {
    if (!folderId) return ROOT_NAME;
    const name = folders.find(({ id }) => id === folderId)?.name ?? folderId;
    if (folders.filter((folder) => folder.name.toLowerCase() === name.toLowerCase()).length <= 1) return name;
    throw new ApiError(
      'rejected',
      'NewsBlur has several folders with this name. Rename one on its website first.',
    );
  }

  // One operation never edits the same feed or folder twice, so the layout is read once.
  const getLayout = memoizeResult(() => readLayout(http));
  const getName = async (folderId: string | null | undefined): Promise<string> =>
    resolveName(await getLayout(), folderId);

  async function listPlacementNames(feed: RemoteFeed): Promise<string[]> {
    const { placements } = await getLayout();
    return placements
      .filter(({ feedId }) => feedId === feed.id)
      .map(({ folder }) => folder?.name ?? ROOT_NAME);
  }

  async function moveFeed(feed: RemoteFeed, folders: FolderRef[]): Promise<void> {
    const names = await Promise.all(folders.map(({ id }) => getName(id)));
    await applyAction(http, 'move_feed_to_folders', {
      feed_id: feed.id,
      in_folders: await listPlacementNames(feed),
      to_folders: names.length > 0 ? names : [ROOT_NAME],
    });
  }

  return {
    subscribe: async (url, folder) => {
      const { code, message, feed } = await postAction(http, 'add_url', {
        url,
        folder: await getName(folder?.id),
      });
      if (code < 0) throw createSubscribeError(http.serviceName, message);
      return feed?.id ?? null;
    },
    // Each call removes one placement, and the last one unsubscribes.
    unsubscribe: async (feed) => {
      const names = await listPlacementNames(feed);
      if (names.length === 0) await moveFeed(feed, []);
      for (const name of names.length > 0 ? names : [ROOT_NAME]) {
        await applyAction(http, 'delete_feed', { feed_id: feed.id, in_folder: name });
      }
    },
    renameFeed: (feed, title) => applyAction(http, 'rename_feed', { feed_id: feed.id, feed_title: title }),
    moveFeed,
    createFolder: async (name, parentId) =>
      applyAction(http, 'add_folder', { folder: name, parent_folder: await getName(parentId) }),
    renameFolder: async ({ id, parentId }, name) =>
      applyAction(http, 'rename_folder', {
        folder_to_rename: await getName(id),
        new_folder_name: name,
        in_folder: await getName(parentId),
      }),
    moveFolder: async (folder, parentId) =>
      applyAction(http, 'move_folder_to_folder', {
        folder_name: await getName(folder.id),
        in_folder: await getName(folder.parentId),
        to_folder: await getName(parentId),
      }),
    deleteFolder: async ({ id, parentId }) =>
      applyAction(http, 'delete_folder', {
        folder_to_delete: await getName(id),
        in_folder: await getName(parentId),
      }),
  };
}

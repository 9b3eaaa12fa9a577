import type { RemoteFolder, RemoteTree } from '@riffle/contract';
import { ApiError } from '../../http/apiError.ts';
import type { TreeEditor } from '../adapter.ts';
import type { Connection } from './connection.ts';
import { readTree } from './normalize.ts';

export function requireEdit<Name extends keyof TreeEditor>(
  { service, client }: Connection,
  name: Name,
): TreeEditor[Name] {
  const edit = client.editor?.[name];
  if (!edit) throw new ApiError('rejected', `${service.name} doesn't let apps make this change.`);
  return edit;
}

function findFolderByName(tree: RemoteTree, name: string, parentId: string | null): RemoteFolder | undefined {
  return tree.folders.find((folder) => folder.name === name && folder.parentId === parentId);
}

function createMissingFolderError({ service }: Connection): ApiError {
  return new ApiError('rejected', `This folder no longer exists on ${service.name}.`);
}

/** Services merge folders of the same name, or address a folder by its bare name at any depth. */
function requireUnusedName({ service }: Connection, folders: RemoteFolder[], name: string): void {
  if (folders.some((folder) => folder.name.toLowerCase() === name.toLowerCase())) {
    throw new ApiError('rejected', `${service.name} already has a folder with this name.`);
  }
}

/** Some services report success for an edit that they ignore. */
async function readEditedFolder(
  connection: Connection,
  name: string,
  parentId: string | null,
): Promise<RemoteFolder> {
  const folder = findFolderByName(await readTree(connection.client), name, parentId);
  if (!folder) throw new ApiError('rejected', `${connection.service.name} didn't accept this folder change.`);
  return folder;
}

function isInside(tree: RemoteTree, folderId: string | null, ancestorId: string): boolean {
  if (folderId === null || folderId === ancestorId) return folderId !== null;
  return isInside(tree, tree.folders.find(({ id }) => id === folderId)?.parentId ?? null, ancestorId);
}

function requireParent(connection: Connection, tree: RemoteTree, parentId: string | null): void {
  if (parentId === null) return;
  requireEdit(connection, 'moveFolder');
  if (!tree.folders.some(({ id }) => id === parentId)) throw createMissingFolderError(connection);
}

export async function createFolder(
  connection: Connection,
  tree: RemoteTree,
  name: string,
  parentId: string | null,
): Promise<RemoteFolder> {
  const existing = findFolderByName(tree, name, parentId);
  if (existing) return existing;
  requireParent(connection, tree, parentId);
  requireUnusedName(connection, tree.folders, name);
  await requireEdit(connection, 'createFolder')(name, parentId);
  return readEditedFolder(connection, name, parentId);
}

export async function renameFolder(
  connection: Connection,
  tree: RemoteTree,
  folderId: string,
  name: string,
): Promise<RemoteFolder> {
  // Where the id is the name, a repeated rename finds only the new one.
  const folder =
    tree.folders.find(({ id }) => id === folderId) ?? tree.folders.find((other) => other.name === name);
  if (!folder) throw createMissingFolderError(connection);
  if (folder.name === name) return folder;
  const otherFolders = tree.folders.filter((other) => other !== folder);
  requireUnusedName(connection, otherFolders, name);
  await requireEdit(connection, 'renameFolder')(folder, name);
  return readEditedFolder(connection, name, folder.parentId);
}

export async function moveFolder(
  connection: Connection,
  tree: RemoteTree,
  folderId: string,
  parentId: string | null,
): Promise<RemoteFolder> {
  const folder = tree.folders.find(({ id }) => id === folderId);
  if (!folder) throw createMissingFolderError(connection);
  if (folder.parentId === parentId) return folder;
  requireParent(connection, tree, parentId);
  if (isInside(tree, parentId, folderId))
    throw new ApiError('rejected', "A folder can't be moved into itself.");
  await requireEdit(connection, 'moveFolder')(folder, parentId);
  return readEditedFolder(connection, folder.name, parentId);
}

function listContents({ folders, feeds }: RemoteTree, folderId: string): RemoteTree {
  return {
    folders: folders.filter(({ parentId }) => parentId === folderId),
    feeds: feeds.filter(({ folderIds }) => folderIds.includes(folderId)),
  };
}

/** On several services, deleting a folder deletes its feeds, so it is deleted only once it is seen empty. */
export async function deleteFolder(
  connection: Connection,
  tree: RemoteTree,
  folderId: string,
): Promise<void> {
  const { service, client } = connection;
  const isListed = ({ folders }: RemoteTree): boolean => folders.some(({ id }) => id === folderId);
  const folder = tree.folders.find(({ id }) => id === folderId);
  if (!folder) return;

  const contents = listContents(tree, folderId);
  for (const child of contents.folders) await requireEdit(connection, 'moveFolder')(child, null);
  for (const feed of contents.feeds) {
    const otherFolders = tree.folders.filter(({ id }) => id !== folderId && feed.folderIds.includes(id));
    await requireEdit(connection, 'moveFeed')(feed, otherFolders);
  }

  const emptiedTree = await readTree(client);
  if (!isListed(emptiedTree)) return;
  const remaining = listContents(emptiedTree, folderId);
  const hasNewFeed = remaining.feeds.some((feed) => !contents.feeds.some(({ id }) => id === feed.id));
  if (hasNewFeed || remaining.folders.length > 0) {
    throw new ApiError('upstream_error', `The folder changed on ${service.name} while it was being emptied.`);
  }
  if (remaining.feeds.length === 0) {
    await requireEdit(connection, 'deleteFolder')(folder);
    if (!isListed(await readTree(client))) return;
  }
  throw new ApiError('rejected', `${service.name} keeps this folder for feeds that have no other.`);
}

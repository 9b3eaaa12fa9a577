import { SERVICES } from '@riffle/contract';

import { isReadLaterService, type AccountService } from './accounts';
import { getFolderPatch, type FolderEdit, type TreeEdit } from './changes';
import { getDestinationIds, isCreation } from './queueRules';
import { EditError, getFolderPath, isSameName, MAX_FEED_TITLE_LENGTH, MAX_FOLDER_NAME_LENGTH } from './tree';
import type { VisibleTree } from './treeProjection';

/** Whether the service can store an edit of this kind. If not, the edit stays on the device. */
export function isEditSynced(service: AccountService, kind: TreeEdit['kind']): boolean {
  if (service === 'local') return false;
  const { capabilities } = SERVICES[service];
  switch (kind) {
    case 'unsubscribe':
      return capabilities.subscribe;
    case 'createFolder':
      return capabilities.createFolder !== 'unsupported';
    case 'moveFolder':
      return capabilities.nestFolder;
    default:
      return capabilities[kind];
  }
}

/** Services identify folders by name across the whole account. On the device, only siblings can conflict. */
function isFolderNameTaken(
  service: AccountService,
  { folders }: Pick<VisibleTree, 'folders'>,
  candidate: { id?: number; name: string; parentId: number | null },
): boolean {
  const isUniquePerAccount = isEditSynced(service, 'createFolder');
  return [...folders].some(
    ([id, folder]) =>
      id !== candidate.id &&
      folder.isPresent &&
      isSameName(folder.name, candidate.name) &&
      (isUniquePerAccount || folder.parentId === candidate.parentId),
  );
}

function assertLength(text: string, maxLength: number, code: 'name_length' | 'title_length'): void {
  const { length } = [...text];
  if (length < 1 || length > maxLength)
    throw new EditError(code, `Length ${length} is outside 1 to ${maxLength}.`);
}

function validateFolderEdit(service: AccountService, tree: VisibleTree, edit: FolderEdit): void {
  const { name = '', parentId = null } = { ...tree.folders.get(edit.folderId), ...getFolderPatch(edit) };
  if ('name' in edit) assertLength(name, MAX_FOLDER_NAME_LENGTH, 'name_length');
  if (getFolderPath(tree.folders, parentId).includes(edit.folderId)) {
    throw new EditError('folder_cycle', `Folder ${edit.folderId} cannot move into its own subtree.`);
  }
  if (isFolderNameTaken(service, tree, { id: edit.folderId, name, parentId })) {
    throw new EditError('name_taken', `A folder named "${name}" exists.`);
  }
}

/** Throws an `EditError` if `edit` cannot apply to the tree that the reader sees. */
export function validateEdit(service: AccountService, tree: VisibleTree, edit: TreeEdit): void {
  if (isReadLaterService(service) && edit.kind !== 'renameFeed') {
    throw new EditError('unsupported', `Service ${service} has no feeds or folders to ${edit.kind}.`);
  }
  const target = 'feedId' in edit ? tree.feeds.get(edit.feedId) : tree.folders.get(edit.folderId);
  const hasDestinations = getDestinationIds(edit).every((id) => tree.folders.get(id)?.isPresent);
  if (!target || !(target.isPresent || isCreation(edit)) || !hasDestinations) {
    throw new EditError('not_found', `The target or destination of ${edit.kind} does not exist.`);
  }
  if (edit.kind === 'subscribe' && target.isPresent) {
    throw new EditError('already_subscribed', `Feed ${edit.feedId} is already subscribed.`);
  }
  if (edit.kind === 'renameFeed') assertLength(edit.title, MAX_FEED_TITLE_LENGTH, 'title_length');
  if ('folderId' in edit && edit.kind !== 'deleteFolder') validateFolderEdit(service, tree, edit);
}

import { SERVICES } from '@riffle/contract';

import type { AccountService } from './accounts';
import type { TreeEdit } from './changes';
import { isEditSynced } from './editRules';
import type { Feed } from './tree';

/** `localUntilFilled`: the service learns of a folder only with its first feed. */
export type EditStorage = 'complete' | 'localOnly' | 'localUntilFilled';

/** Tells how much of `edit` the account's service keeps. A Local account has no service to differ from. */
export function getEditStorage(service: AccountService, edit: TreeEdit): EditStorage {
  if (service === 'local') return 'complete';
  if (!isEditSynced(service, edit.kind)) return 'localOnly';
  if (edit.kind !== 'createFolder') return 'complete';
  if (edit.parentId !== null && !isEditSynced(service, 'moveFolder')) return 'localOnly';
  return SERVICES[service].capabilities.createFolder === 'implicit' ? 'localUntilFilled' : 'complete';
}

/** A feed that moves out of one folder stays in its others. The root (`toFolderId` null) is outside all of them. */
export function getFolderIdsAfterMove(
  { folderIds }: Pick<Feed, 'folderIds'>,
  fromFolderId: number | null,
  toFolderId: number | null,
): number[] {
  if (toFolderId === null) return [];
  return [...folderIds.filter((id) => id !== fromFolderId && id !== toFolderId), toFolderId];
}

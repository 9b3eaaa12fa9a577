import type { OpmlFolder } from '@riffle/feeds/opml';

import { isEditSynced } from '@/domain/editRules';
import { adaptFolderName } from '@/domain/folderNames';
import type { RenamedFolder } from '@/domain/importReport';

import type { TreeEditor } from './treeEditor';

export interface ImportedFolders {
  /** Returns `null` for the root. */
  getFolderId(path: readonly string[]): number | null;
  renamedFolders: RenamedFolder[];
}

/** Folder names are compared without case. */
function buildKey(...parts: (string | number | null)[]): string {
  return parts.join('\n').toLowerCase();
}

/** Finds or creates a folder for each of `folders`. A repeated import finds the adapted names again. */
export async function importFolders(
  editor: TreeEditor,
  folders: readonly OpmlFolder[],
): Promise<ImportedFolders> {
  const needsUniqueNames = isEditSynced(editor.service, 'createFolder');
  const existingFolders = [...editor.visible.folders].filter(([, folder]) => folder.isPresent);
  const usedNames = new Set(existingFolders.map(([, { name }]) => buildKey(name)));
  const idsByParentAndName = new Map(
    existingFolders.map(([id, { parentId, name }]) => [buildKey(parentId, name), id]),
  );
  const idsByPath = new Map<string, number>();
  const assignedIds = new Set<number>();
  const renamedFolders: RenamedFolder[] = [];
  const getFolderId = (path: readonly string[]): number | null => idsByPath.get(buildKey(...path)) ?? null;

  for (const { path } of folders) {
    if (getFolderId(path) !== null) continue;
    const parentId = getFolderId(path.slice(0, -1));
    const name = adaptFolderName(path, (candidate) => {
      const siblingId = idsByParentAndName.get(buildKey(parentId, candidate));
      if (siblingId !== undefined) return !assignedIds.has(siblingId);
      return !needsUniqueNames || !usedNames.has(buildKey(candidate));
    });
    const id =
      idsByParentAndName.get(buildKey(parentId, name)) ?? (await editor.createFolder(name, parentId));
    usedNames.add(buildKey(name));
    idsByParentAndName.set(buildKey(parentId, name), id);
    idsByPath.set(buildKey(...path), id);
    assignedIds.add(id);
    if (name !== path.at(-1)) renamedFolders.push({ path, name });
  }
  return { getFolderId, renamedFolders };
}

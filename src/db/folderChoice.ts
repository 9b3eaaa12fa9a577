import type { FolderChoice } from '@/domain/sourceTree';

import type { TreeEditor } from './treeEditor';

/** Returns the id of the chosen folder, which is created if it is new; `null` for the root. */
export async function resolveFolderChoice(editor: TreeEditor, choice: FolderChoice): Promise<number | null> {
  return choice.kind === 'new' ? editor.createFolder(choice.name.trim(), null) : choice.folderId;
}

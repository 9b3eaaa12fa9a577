import { isMarkKind, type ChangeContent, type Edit } from './changes';

type Validator = (value: unknown) => boolean;

const isId: Validator = Number.isInteger;
const isText: Validator = (value) => typeof value === 'string';
const isIdList: Validator = (value) => Array.isArray(value) && value.every(isId);
const isParentId: Validator = (value) => value === null || isId(value);

const EDIT_FIELDS: Record<Edit['kind'], Record<string, Validator>> = {
  subscribe: { feedId: isId, folderIds: isIdList },
  unsubscribe: { feedId: isId },
  renameFeed: { feedId: isId, title: isText },
  moveFeed: { feedId: isId, folderIds: isIdList },
  createFolder: { folderId: isId, name: isText, parentId: isParentId },
  deleteFolder: { folderId: isId },
  renameFolder: { folderId: isId, name: isText },
  moveFolder: { folderId: isId, parentId: isParentId },
  saveArticle: { url: isText, title: isText },
};

/** Never throws: a corrupt row becomes `unreadable`, so that the reader can still see and discard it. */
export function parseChangeContent(kind: string, payload: string): ChangeContent {
  if (isMarkKind(kind)) return { kind };
  if (!Object.hasOwn(EDIT_FIELDS, kind)) return { kind: 'unreadable' };
  try {
    const edit: Record<string, unknown> = { ...JSON.parse(payload), kind };
    const validators = Object.entries(EDIT_FIELDS[kind as Edit['kind']]);
    return validators.every(([name, isValid]) => isValid(edit[name]))
      ? (edit as Edit)
      : { kind: 'unreadable' };
  } catch {
    return { kind: 'unreadable' };
  }
}

import { expect, test } from 'vitest';

import type { AccountService } from './accounts';
import type { TreeEdit } from './changes';
import { getEditStorage, getFolderIdsAfterMove } from './management';

const RENAME_FEED: TreeEdit = { kind: 'renameFeed', feedId: 1, title: 'News' };
const CREATE_FOLDER: TreeEdit = { kind: 'createFolder', folderId: 2, name: 'Tech', parentId: null };
const CREATE_SUBFOLDER: TreeEdit = { ...CREATE_FOLDER, parentId: 1 };

test.each<[AccountService, string, TreeEdit]>([
  ['local', 'complete', RENAME_FEED],
  ['freshrss', 'complete', RENAME_FEED],
  ['ttrss', 'localOnly', RENAME_FEED],
  ['miniflux', 'complete', CREATE_FOLDER],
  ['freshrss', 'localUntilFilled', CREATE_FOLDER],
  ['miniflux', 'localOnly', CREATE_SUBFOLDER],
  ['newsblur', 'complete', CREATE_SUBFOLDER],
])('storage on %s is %s for %j', (service, expected, edit) => {
  expect(getEditStorage(service, edit)).toBe(expected);
});

test('a move out of one folder keeps the other folders', () => {
  expect(getFolderIdsAfterMove({ folderIds: [1, 2] }, 1, 3)).toEqual([2, 3]);
});

test('a move into a folder that holds the feed does not list it twice', () => {
  expect(getFolderIdsAfterMove({ folderIds: [1, 2] }, 1, 2)).toEqual([2]);
});

test('a move to the root leaves every folder', () => {
  expect(getFolderIdsAfterMove({ folderIds: [1, 2] }, 1, null)).toEqual([]);
});

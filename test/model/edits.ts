import { listFeeds } from '@/db/feeds';
import { listFolders } from '@/db/folders';
import { MARKS } from '@/domain/changes';
import type { StandInService } from '../backend/standInService';
import type { TestDevice } from '../library/testDevice';
import { TRANSIENT_FOLDER_LETTER, type ModelEdit } from './steps';

/** Returns the snapshot keys that an edit sets directly. */
export function getTargetKeys(edit: ModelEdit) {
  switch (edit.type) {
    case 'mark':
      return edit.titles.map((title) => `${MARKS[edit.kind].field}:${title}`);
    case 'renameFeed':
      return [`title:${edit.feedUrl}`];
    case 'moveFeed':
      return [`folder:${edit.feedUrl}`];
    case 'toggleFeed':
      return [`subscribed:${edit.feedUrl}`];
    case 'renameFolder':
      return [`name:${edit.letter}`];
    case 'toggleFolder':
      return [`name:${TRANSIENT_FOLDER_LETTER}`];
  }
}

function getFolderLetter(edit: ModelEdit) {
  if ('destination' in edit) return edit.destination;
  return 'letter' in edit ? edit.letter : TRANSIENT_FOLDER_LETTER;
}

/** `suffix` makes each new name unique. */
export async function applyEditHere(device: TestDevice, accountId: number, edit: ModelEdit, suffix: number) {
  if (edit.type === 'mark') return device.markByTitle(edit.kind, ...edit.titles);
  const letter = getFolderLetter(edit);
  const folderId = (await listFolders(device.db)).find(({ name }) => name[0] === letter)?.id;
  const feedId = (await listFeeds(device.db)).find(
    ({ feedUrl }) => 'feedUrl' in edit && feedUrl === edit.feedUrl,
  )?.id;
  switch (edit.type) {
    case 'renameFeed':
      return device.applyEdit(accountId, { kind: 'renameFeed', feedId: feedId!, title: `Feed ${suffix}` });
    case 'moveFeed':
      return device.applyEdit(accountId, {
        kind: 'moveFeed',
        feedId: feedId!,
        folderIds: folderId ? [folderId] : [],
      });
    case 'toggleFeed':
      return feedId
        ? device.applyEdit(accountId, { kind: 'unsubscribe', feedId })
        : device.subscribe(accountId, edit.feedUrl, folderId);
    case 'renameFolder':
      return device.applyEdit(accountId, {
        kind: 'renameFolder',
        folderId: folderId!,
        name: letter + suffix,
      });
    case 'toggleFolder':
      return folderId
        ? device.applyEdit(accountId, { kind: 'deleteFolder', folderId })
        : device.createFolder(accountId, letter);
  }
}

export function applyEditElsewhere(service: StandInService, edit: ModelEdit, suffix: number) {
  const letter = getFolderLetter(edit);
  const folder = service.folders.find(({ name }) => name[0] === letter);
  const feedId = service.feeds.find(({ feedUrl }) => 'feedUrl' in edit && feedUrl === edit.feedUrl)?.id;
  switch (edit.type) {
    case 'mark': {
      const { field, value } = MARKS[edit.kind];
      const articles = [...service.articles.values()].filter(({ title }) => edit.titles.includes(title));
      for (const article of articles) article[field === 'read' ? 'isRead' : 'isStarred'] = value;
      return;
    }
    case 'renameFeed':
      return service.applyOperation({ kind: 'renameFeed', feedId: feedId!, title: `Feed ${suffix}` });
    case 'moveFeed':
      return service.applyOperation({ kind: 'moveFeed', feedId: feedId!, folders: folder ? [folder] : [] });
    case 'toggleFeed':
      return service.applyOperation(
        feedId
          ? { kind: 'unsubscribe', feedId }
          : { kind: 'subscribe', feedUrl: edit.feedUrl, folder: folder ?? null },
      );
    case 'renameFolder':
      return service.applyOperation({ kind: 'renameFolder', folderId: folder!.id, name: letter + suffix });
    case 'toggleFolder':
      return service.applyOperation(
        folder
          ? { kind: 'deleteFolder', folderId: folder.id }
          : { kind: 'createFolder', name: letter, parentId: null },
      );
  }
}

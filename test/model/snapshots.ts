import { listFeeds } from '@/db/feeds';
import { listFolders } from '@/db/folders';
import { groupBy } from '@/domain/collections';
import type { StandInService } from '../backend/standInService';
import type { TestDevice } from '../library/testDevice';

export type Value = string | boolean | undefined;

/** Every synced value, by a key such as `read:Article 3`. A folder's identity is the first letter of its name. */
export type Snapshot = Record<string, Value>;

interface State<Id> {
  articles: { title: string; isRead: boolean; isStarred: boolean }[];
  feeds: { feedUrl: string; title: string; folderIds: Id[] }[];
  folders: { id: Id; name: string; isLocalOnly?: boolean }[];
}

function toSnapshot<Id>({ articles, feeds, folders }: State<Id>) {
  const snapshot: Snapshot = {};
  for (const { title, isRead, isStarred } of articles) {
    snapshot[`read:${title}`] = isRead;
    snapshot[`starred:${title}`] = isStarred;
  }
  for (const { feedUrl, title, folderIds } of feeds) {
    snapshot[`subscribed:${feedUrl}`] = true;
    snapshot[`title:${feedUrl}`] = title;
    snapshot[`folder:${feedUrl}`] = folders.find(({ id }) => folderIds.includes(id))?.name[0] ?? 'root';
  }
  // Where ids derive from names, filing a feed under a name that has just changed creates a second folder.
  const names = folders.flatMap(({ name, isLocalOnly }) => (isLocalOnly ? [] : name)).sort();
  for (const [letter, group] of groupBy(names, (name) => name[0])) snapshot[`name:${letter}`] = group.join();
  return snapshot;
}

export function readService({ articles, feeds, folders }: StandInService) {
  return toSnapshot({ articles: [...articles.values()], feeds, folders });
}

export async function readDevice(device: TestDevice) {
  const folders = await listFolders(device.db);
  return toSnapshot({
    articles: await device.listArticles({ filter: 'all' }),
    feeds: await listFeeds(device.db),
    folders,
  });
}

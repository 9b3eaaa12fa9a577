import { randomUUID } from 'node:crypto';
import { SERVICES, type FolderRef, type ServiceId } from '@riffle/contract';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import type { SyncClient } from './syncClient.ts';

export interface ContractTarget {
  service: ServiceId;
  /** Returns an empty client of the account, which holds at least two unread, unstarred articles. */
  signIn: () => Promise<SyncClient>;
  /** A feed that the service can fetch, and that the account is not subscribed to. */
  getFeedUrl: () => string;
}

/** The tests that every adapter passes. They use only the backend's API, and undo each change that they make. */
export function defineContractTests({ service, signIn, getFeedUrl }: ContractTarget) {
  const { capabilities } = SERVICES[service];
  let client: SyncClient;
  let otherClient: SyncClient;

  beforeAll(async () => {
    client = await signIn();
    otherClient = await signIn();
    await client.sync();
  });

  async function borrowUnreadIds() {
    await client.sync();
    const ids = client
      .listUnreadIds()
      .filter((id) => !client.articles.get(id)!.isStarred)
      .slice(0, 2);
    expect(ids).toHaveLength(2);
    onTestFinished(async () => {
      await otherClient.mark('read', false, ids);
      await otherClient.mark('starred', false, ids);
    });
    return ids;
  }

  function reserveFolder(): FolderRef {
    const name = `Riffle & café ${randomUUID().slice(0, 8)}`;
    onTestFinished(async () => {
      const folder = await client.findFolder(name);
      if (folder) await client.applyOperation({ kind: 'deleteFolder', folderId: folder.id });
    });
    return { id: null, name };
  }

  async function listTestFeeds() {
    // Debian's Tiny Tiny RSS stores a feed's URL without its port.
    const storedUrls = [getFeedUrl(), getFeedUrl().replace(/:\d+/, '')];
    return (await client.readTree()).feeds.filter(({ feedUrl }) => storedUrls.includes(feedUrl));
  }

  async function subscribeTestFeed(folder: FolderRef | null = null) {
    expect(await listTestFeeds(), 'The test feed is already subscribed').toEqual([]);
    onTestFinished(async () => {
      for (const { id } of await listTestFeeds())
        await client.applyOperation({ kind: 'unsubscribe', feedId: id });
    });
    const { feed, folders } = await client.applyTwice({ kind: 'subscribe', feedUrl: getFeedUrl(), folder });
    return { feedId: feed!.id, folders };
  }

  it('completes a first sync whose unread articles belong to feeds of the tree', () => {
    const feedIds = new Set(client.tree!.feeds.map(({ id }) => id));
    const unreadIds = client.listUnreadIds().filter((id) => !client.articles.get(id)!.isStarred);
    expect(unreadIds.length).toBeGreaterThan(0);
    expect(unreadIds.filter((id) => !feedIds.has(client.articles.get(id)!.feedId))).toEqual([]);
  });

  it('sends one page without tree or articles when nothing changed', async () => {
    expect(await client.pull()).toMatchObject([{ tree: null, articles: [], deletedIds: [] }]);
  });

  it('finds no difference in a full check after a first sync', async () => {
    const expected = { buckets: [], isComplete: true };
    expect(await client.compare(true)).toMatchObject({ unread: expected, starred: expected });
  });

  it('brings the same unread articles in a first sync with a priority feed', async () => {
    otherClient.priorityFeedIds = [client.articles.get(client.listUnreadIds().at(-1)!)!.feedId];
    await otherClient.sync();
    expect(otherClient.listUnreadIds().sort()).toEqual(client.listUnreadIds().sort());
  });

  it('returns the same article by id as in a page', async () => {
    const [{ id, feedId, title, url, contentHtml, isRead, isStarred }] = [...client.articles.values()];
    expect(await client.fetchArticles([id])).toMatchObject([
      { id, feedId, title, url, contentHtml, isRead, isStarred },
    ]);
  });

  it.each([
    ['read', 'isRead'],
    ['starred', 'isStarred'],
  ] as const)(
    'syncs the %s state in both directions, also when a mark is sent twice',
    async (field, property) => {
      const ids = await borrowUnreadIds();
      for (const value of [true, false]) {
        await otherClient.mark(field, value, ids);
        expect(await otherClient.mark(field, value, ids)).toEqual({
          acceptedIds: ids,
          rejected: [],
          failure: null,
        });
        await client.sync();
        expect(ids.map((id) => client.articles.get(id)![property])).toEqual([value, value]);
        expect((await client.fetchArticles(ids)).map((article) => article[property])).toEqual([value, value]);
      }
    },
  );

  if (capabilities.subscribe) {
    it('subscribes once when the operation is sent twice', async () => {
      const { feedId } = await subscribeTestFeed();
      expect(await listTestFeeds()).toMatchObject([{ id: feedId }]);
    });

    it('unsubscribes', async () => {
      const { feedId } = await subscribeTestFeed();
      await client.applyTwice({ kind: 'unsubscribe', feedId });
      expect(await listTestFeeds()).toEqual([]);
    });
  }

  if (capabilities.renameFeed) {
    it('renames a feed', async () => {
      const { feedId } = await subscribeTestFeed();
      await client.applyTwice({ kind: 'renameFeed', feedId, title: 'Q&A: 100% "naïve"' });
      expect(await listTestFeeds()).toMatchObject([{ title: 'Q&A: 100% "naïve"' }]);
    });
  }

  if (capabilities.moveFeed) {
    it('subscribes into a new folder', async () => {
      const folder = reserveFolder();
      const { folders } = await subscribeTestFeed(folder);
      expect(folders).toEqual([await client.findFolder(folder.name)]);
    });

    it('moves a feed to another folder', async () => {
      const target = reserveFolder();
      const { feedId } = await subscribeTestFeed(reserveFolder());
      const { folders } = await client.applyTwice({ kind: 'moveFeed', feedId, folders: [target] });
      expect(folders).toMatchObject([{ name: target.name }]);
      expect(await listTestFeeds()).toMatchObject([{ folderIds: [folders[0].id] }]);
    });
  }

  if (capabilities.createFolder === 'explicit') {
    it('creates an empty folder once when the operation is sent twice', async () => {
      const { name } = reserveFolder();
      const { folders } = await client.applyTwice({ kind: 'createFolder', name, parentId: null });
      expect(folders).toHaveLength(1);
      expect((await client.readTree()).folders.filter((folder) => folder.name === name)).toEqual(folders);
    });
  } else {
    it('rejects the creation of an empty folder', async () => {
      const operation = { kind: 'createFolder', name: reserveFolder().name, parentId: null } as const;
      await expect(client.applyOperation(operation)).rejects.toMatchObject({ code: 'rejected' });
    });
  }

  if (capabilities.renameFolder) {
    it('renames a folder, and returns its current id', async () => {
      const { name } = reserveFolder();
      const [folder] = (await subscribeTestFeed(reserveFolder())).folders;
      const { folders } = await client.applyTwice({ kind: 'renameFolder', folderId: folder.id, name });
      expect(folders).toMatchObject([{ name }]);
      expect(await listTestFeeds()).toMatchObject([{ folderIds: [folders[0].id] }]);
    });
  }

  if (capabilities.nestFolder) {
    it('moves a folder into another', async () => {
      const [parent] = (
        await client.applyOperation({ kind: 'createFolder', name: reserveFolder().name, parentId: null })
      ).folders;
      const [child] = (await subscribeTestFeed(reserveFolder())).folders;
      await client.applyTwice({ kind: 'moveFolder', folderId: child.id, parentId: parent.id });
      expect(await client.findFolder(child.name)).toMatchObject({ parentId: parent.id });
    });
  }

  if (capabilities.deleteFolder) {
    it('deletes a folder and keeps its feed', async () => {
      const [folder] = (await subscribeTestFeed(reserveFolder())).folders;
      await client.applyTwice({ kind: 'deleteFolder', folderId: folder.id });
      expect(await client.findFolder(folder.name)).toBeUndefined();
      expect(await listTestFeeds()).toHaveLength(1);
    });
  }
}

import type { ServiceId } from '@riffle/contract';
import { beforeAll, expect } from 'vitest';
import { createBackendApi } from '@/api/createBackendApi';
import { createTokenStore } from '@/api/tokenStore';
import { listFeeds } from '@/db/feeds';
import { listFolders } from '@/db/folders';
import type { ArticleFilter } from '@/domain/scope';
import { addSyncedAccount } from '@/sync/accounts';
import type { DeviceClient } from '../../../dev/server/deviceClient.ts';
import { signInUser, type AccountSeed } from '../../../dev/services/index.ts';
import { createDevice } from '../../../test/library/fixtures.ts';
import { createMemorySecretStore } from '../../../test/library/testDevice.ts';
import { setUpStandIns } from '../sync/support/standIns.ts';

const LIBRARY: AccountSeed = {
  feeds: [
    { title: 'Alpha', folders: ['News'], articles: [{ title: 'A1' }, { title: 'A2' }] },
    {
      title: 'Beta',
      folders: ['News'],
      articles: [
        { title: 'B1', isStarred: true },
        { title: 'B2', isRead: true },
      ],
    },
    { title: 'Gamma', folders: ['Science'], articles: [{ title: 'G1' }] },
  ],
};

function summarizeMarks(articles: { title: string; isRead: boolean; isStarred: boolean }[]) {
  const sorted = articles.toSorted((first, second) => first.title.localeCompare(second.title));
  return {
    unread: sorted.filter(({ isRead }) => !isRead).map(({ title }) => title),
    starred: sorted.filter(({ isStarred }) => isStarred).map(({ title }) => title),
  };
}

/** Returns a function that creates a synced device whose API client calls the real backend. */
export function setUpConnectedDevices() {
  const context = setUpStandIns();
  let client: DeviceClient;
  beforeAll(async () => {
    client = await context.server.registerDevice();
  });

  return async function connectDevice(service: ServiceId) {
    const secrets = createMemorySecretStore();
    const getBaseUrl = () => context.server.url;
    await createTokenStore(secrets, getBaseUrl).setToken('device', client.token);
    const device = await createDevice(createBackendApi({ secrets, getBaseUrl, isOnline: () => true }));
    device.now = Date.now();
    const user = context.standIns.createUser(service, LIBRARY);
    const { id: accountId } = await addSyncedAccount(device.runtime, service, await signInUser(client, user));
    const source = { kind: 'account', id: accountId } as const;

    async function syncCleanly() {
      await device.sync();
      expect((await device.getAccount(accountId)).lastFailure).toBeNull();
      expect(await device.listQueue()).toEqual([]);
    }

    /** Asserts that both sides hold the same marks, and returns them. */
    async function readAgreedMarks() {
      const marks = summarizeMarks(await device.listArticles({ source, filter: 'all' }));
      expect(marks).toEqual(summarizeMarks(user.listArticles()));
      return marks;
    }

    /** Returns each feed's folder names, by feed title. */
    async function readDeviceTree() {
      const names = new Map((await listFolders(device.db)).map(({ id, name }) => [id, name]));
      const feeds = await listFeeds(device.db);
      return Object.fromEntries(feeds.map((feed) => [feed.title, feed.folderIds.map((id) => names.get(id))]));
    }

    const readServiceTree = () =>
      Object.fromEntries(user.listFeeds().map((feed) => [feed.title, feed.folders]));
    const listTitles = async (filter: ArticleFilter) => (await device.listTitles({ source, filter })).sort();

    await syncCleanly();
    return {
      device,
      user,
      accountId,
      syncCleanly,
      listTitles,
      readAgreedMarks,
      readDeviceTree,
      readServiceTree,
    };
  };
}

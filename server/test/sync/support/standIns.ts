import { SERVICE_IDS, SERVICES, type ServiceId } from '@riffle/contract';
import { afterAll, beforeAll, expect } from 'vitest';
import {
  signInUser,
  startStandInServices,
  type AccountSeed,
  type StandInServices,
  type StandInUser,
} from '../../../../dev/services/index.ts';
import { startTestServer, type TestServer } from '../../support/testServer.ts';
import { SyncClient } from './syncClient.ts';

export const FEED_SERVICE_IDS = SERVICE_IDS.filter((id) => SERVICES[id].kind === 'feedSync');
export const READ_LATER_SERVICE_IDS = SERVICE_IDS.filter((id) => SERVICES[id].kind === 'readLater');
export const SELF_HOSTED_SERVICE_IDS = SERVICE_IDS.filter((id) =>
  SERVICES[id].credentialFields.includes('serverUrl'),
);

export const SMALL_LIBRARY: AccountSeed = {
  feeds: [
    { title: 'Alpha', folders: ['News'], articles: 4 },
    { title: 'Beta', folders: ['News'], articles: [{ isStarred: true }, { isRead: true }] },
    { title: 'Gamma', folders: ['Science'], articles: 2 },
  ],
};

export function getTimeDaysAgo(dayCount: number) {
  return Date.now() - dayCount * 86_400_000;
}

export function expectSameState(client: SyncClient, user: StandInUser) {
  expect(client.listUnreadIds().sort()).toEqual(user.listUnreadIds().sort());
  expect(client.listStarredIds().sort()).toEqual(user.listStarredIds().sort());
}

/** Runs the stand-in services, and a backend that points at them, for the current test file. */
export function setUpStandIns() {
  const context = {
    standIns: undefined as unknown as StandInServices,
    server: undefined as unknown as TestServer,
    async signIn(user: StandInUser) {
      const device = await context.server.registerDevice();
      return new SyncClient(device, (await signInUser(device, user)).tokenRef);
    },
    async createAccount(service: ServiceId, seed = SMALL_LIBRARY) {
      const user = context.standIns.createUser(service, seed);
      return { user, client: await context.signIn(user) };
    },
    async createSyncedAccount(service: ServiceId, seed = SMALL_LIBRARY) {
      const account = await context.createAccount(service, seed);
      await account.client.sync();
      account.user.requests.length = 0;
      return account;
    },
  };
  beforeAll(async () => {
    context.standIns = await startStandInServices();
    context.server = await startTestServer({ services: context.standIns.serviceOptions });
  });
  afterAll(async () => {
    await context.server.close();
    await context.standIns.close();
  });
  return context;
}

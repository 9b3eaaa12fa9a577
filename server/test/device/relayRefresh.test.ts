import { expect, test } from 'vitest';
import { createBackendApi } from '@/api/createBackendApi';
import { listFeeds } from '@/db/feeds';
import { createFeedClient } from '@/services/feedClient.web';
import { addLocalAccount } from '@/sync/accounts';
import { SyncEngine } from '@/sync/engine';
import { createDevice } from '../../../test/library/fixtures.ts';
import { createMemorySecretStore } from '../../../test/library/testDevice.ts';
import { buildPage, FEED_XML } from '../support/documents.ts';
import { startLoopbackServer } from '../support/loopbackServer.ts';
import { shareTestServer } from '../support/testServer.ts';

const FEED_COUNT = 40;
const shared = shareTestServer();

/** A browser's Local account that has fetched `FEED_COUNT` feeds of one host. `editedBodies` replaces some of them. */
async function createRefreshedDevice() {
  const editedBodies = new Map<string, string>();
  const site = await startLoopbackServer((request, response) => {
    const body = editedBodies.get(request.url!);
    const etag = body === undefined ? '"original"' : '"edited"';
    response.writeHead(request.headers['if-none-match'] === etag ? 304 : 200, { etag }).end(body ?? FEED_XML);
  });
  const api = createBackendApi({
    secrets: createMemorySecretStore(),
    getBaseUrl: () => shared.server.url,
    isOnline: () => true,
  });
  const device = await createDevice(api);
  const engine = new SyncEngine({ ...device.runtime, ...createFeedClient(api) });
  const refreshFeeds = () => engine.syncAllAccounts('manual').then(() => engine.maintainLibrary());
  const { id: accountId } = await addLocalAccount(device.runtime);
  for (let index = 0; index < FEED_COUNT; index += 1)
    await device.subscribe(accountId, `${site.url}/${index}`);
  await refreshFeeds();
  site.requests.length = 0;
  return { device, site, editedBodies, refreshFeeds };
}

test('a changed feed among unchanged ones gets its own new article', async () => {
  const { device, site, editedBodies, refreshFeeds } = await createRefreshedDevice();
  editedBodies.set('/5', FEED_XML.replace('First', 'Second'));

  await refreshFeeds();

  const feed = (await listFeeds(device.db)).find(({ feedUrl }) => feedUrl === `${site.url}/5`)!;
  const newArticles = (await device.listArticles()).filter(({ title }) => title === 'Second');
  expect(newArticles).toMatchObject([{ feedId: feed.id }]);
});

test('every feed is requested once, changed or not', async () => {
  const { site, editedBodies, refreshFeeds } = await createRefreshedDevice();
  for (const path of ['/0', '/5', '/6', '/39']) editedBodies.set(path, FEED_XML);

  await refreshFeeds();

  const expectedPaths = Array.from({ length: FEED_COUNT }, (_, index) => `/${index}`);
  expect(site.requests.map(({ url }) => url).sort()).toEqual(expectedPaths.sort());
});

test('a failure is recorded on the failing feed alone', async () => {
  const { device, site, editedBodies, refreshFeeds } = await createRefreshedDevice();
  editedBodies.set('/5', buildPage());

  await refreshFeeds();

  expect((await listFeeds(device.db)).filter(({ lastFailure }) => lastFailure)).toMatchObject([
    { feedUrl: `${site.url}/5`, lastFailure: { code: 'not_a_feed' } },
  ]);
});

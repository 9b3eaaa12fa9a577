import { SERVICES } from '@riffle/contract';
import { describe, expect, it } from 'vitest';
import { serveRedirect } from '../support/documents.ts';
import { startLoopbackServer } from '../support/loopbackServer.ts';
import {
  expectSameState,
  FEED_SERVICE_IDS,
  READ_LATER_SERVICE_IDS,
  setUpStandIns,
} from './support/standIns.ts';

const context = setUpStandIns();
const SUBSCRIBE = {
  kind: 'subscribe',
  feedUrl: 'https://new.example/feed?key=private',
  folder: null,
} as const;

describe.each(FEED_SERVICE_IDS)('subscribing on %s', (service) => {
  it('brings the backlog of the feed', async () => {
    const { user, client } = await context.createSyncedAccount(service);
    const { feed } = await client.applyOperation(SUBSCRIBE);
    await client.sync({ isFullCheck: true });
    expect([...client.articles.values()].filter(({ feedId }) => feedId === feed!.id)).toHaveLength(3);
    expectSameState(client, user);
  });

  it('reports a refusal with a reason that omits the URL', async () => {
    const { user, client } = await context.createAccount(service);
    user.faults.refuseSubscribe = true;
    const error = await client.applyOperation(SUBSCRIBE).catch((reason) => reason);
    // Feedbin answers a refusal and a transient fault alike.
    expect(error.code).toBe(service === 'feedbin' ? 'upstream_error' : 'rejected');
    expect(error.message).toContain(SERVICES[service].name);
    expect(error.message).not.toContain('private');
  });

  it('does not report a server error as a refusal', async () => {
    const { user, client } = await context.createAccount(service);
    user.faults.failWriteNumber = 1;
    await expect(client.applyOperation(SUBSCRIBE)).rejects.toMatchObject({ code: 'upstream_error' });
  });
});

it("does not report the service's timeout on a feed as a refusal", async () => {
  const { user, client } = await context.createAccount('freshrss');
  user.faults.onRequest = ({ url }) => {
    if (url.includes('quickadd'))
      user.faults.body = { numResults: 0, error: 'cURL error 28: Operation timed out' };
  };
  await expect(client.applyOperation(SUBSCRIBE)).rejects.toMatchObject({ code: 'upstream_error' });
});

it.each([
  ['removes', 'redirects to a subscribed feed', '/moved', 1],
  ['keeps', 'is another feed of the same site', '/comments', 2],
])('%s a new subscription that %s', async (_outcome, _description, path, expectedCount) => {
  const site = await startLoopbackServer(({ url }, response) =>
    response.writeHead(url === '/moved' ? 301 : 200, { Location: '/feed' }).end(),
  );
  const { user, client } = await context.createAccount('freshrss', {});
  await client.applyOperation({ ...SUBSCRIBE, feedUrl: `${site.url}/feed` });
  const { feed } = await client.applyOperation({ ...SUBSCRIBE, feedUrl: site.url + path });
  expect(user.listFeeds()).toHaveLength(expectedCount);
  expect(feed!.id).toBe(user.listFeeds().at(-1)!.id);
});

it('returns the subscription that a service reports only as a duplicate', async () => {
  const target = await startLoopbackServer((_request, response) => response.end());
  const moved = await serveRedirect(`${target.url}/feed`);
  const { user, client } = await context.createAccount('freshrss', {
    feeds: [{ title: 'Moved', feedUrl: `${target.url}/feed` }],
  });
  user.faults.onRequest = ({ url }) =>
    (user.faults.body = url.includes('quickadd')
      ? { numResults: 0, error: 'Already subscribed!' }
      : undefined);
  const { feed } = await client.applyOperation({ ...SUBSCRIBE, feedUrl: moved.url });
  expect(feed).toMatchObject({ title: 'Moved' });
});

it('refuses a malformed feed URL as invalid_request', async () => {
  const { client } = await context.createAccount('freshrss');
  await expect(
    client.applyOperation({ ...SUBSCRIBE, feedUrl: 'http://127.0.0.1:99999/' }),
  ).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

it('files a feed on the retry of a subscribe that failed halfway', async () => {
  const { user, client } = await context.createAccount('freshrss');
  const operation = { ...SUBSCRIBE, folder: { id: null, name: 'New' } };
  user.faults.failWriteNumber = 2;
  await expect(client.applyOperation(operation)).rejects.toMatchObject({ code: 'upstream_error' });
  await client.applyOperation(operation);
  expect(user.listFeeds().slice(3)).toMatchObject([{ folders: ['New'] }]);
});

describe.each(FEED_SERVICE_IDS.filter((id) => SERVICES[id].capabilities.deleteFolder))(
  'folders on %s',
  (service) => {
    async function createAccountWithFolder() {
      const account = await context.createAccount(service);
      return { ...account, folderId: (await account.client.findFolder('News')).id };
    }

    it('keeps every feed and article when a folder is deleted', async () => {
      const { user, client, folderId } = await createAccountWithFolder();
      const expected = user.listArticles();
      await client.applyOperation({ kind: 'deleteFolder', folderId });
      expect(user.listFeeds()).toHaveLength(3);
      expect(user.listArticles()).toEqual(expected);
    });

    it('keeps a folder when moving a feed out of it fails', async () => {
      const { user, client, folderId } = await createAccountWithFolder();
      user.faults.failWriteNumber = 2;
      await expect(client.applyOperation({ kind: 'deleteFolder', folderId })).rejects.toMatchObject({
        code: 'upstream_error',
      });
      expect(user.listFeeds()[1]).toMatchObject({ title: 'Beta', folders: ['News'] });
    });

    it('keeps a feed that is added to a folder during its deletion', async () => {
      const { user, client, folderId } = await createAccountWithFolder();
      user.faults.onRequest = ({ method }) => {
        if (method === 'GET') return;
        user.account.addFeed({ title: 'Late', folders: ['News'] });
        user.faults = {};
      };
      await expect(client.applyOperation({ kind: 'deleteFolder', folderId })).rejects.toMatchObject({
        code: 'upstream_error',
      });
      await client.applyOperation({ kind: 'deleteFolder', folderId });
      expect(user.listFeeds()).toHaveLength(4);
    });

    it('rejects a rename that would merge two folders', async () => {
      const { client, folderId } = await createAccountWithFolder();
      await expect(
        client.applyOperation({ kind: 'renameFolder', folderId, name: 'Science' }),
      ).rejects.toMatchObject({ code: 'rejected' });
    });
  },
);

it.each(['feedbin', 'feedly', 'inoreader', 'bazqux', 'newsblur'] as const)(
  "keeps a feed's other folder on %s when one is deleted",
  async (service) => {
    const { user, client } = await context.createAccount(service, {
      feeds: [{ title: 'Both', folders: ['News', 'Science'] }],
    });
    await client.applyOperation({ kind: 'deleteFolder', folderId: (await client.findFolder('News')).id });
    expect(user.listFeeds()).toMatchObject([{ folders: ['Science'] }]);
  },
);

describe.each([
  ['freshrss', 'Uncategorized'],
  ['miniflux', 'All'],
] as const)('the default category of %s', (service, name) => {
  it('receives a feed that is moved to the root', async () => {
    const { user, client } = await context.createAccount(service);
    const { folders } = await client.applyTwice({
      kind: 'moveFeed',
      feedId: user.listFeeds()[0].id,
      folders: [],
    });
    expect(folders).toMatchObject([{ name }]);
  });

  it('cannot be deleted while it holds feeds', async () => {
    const { user, client } = await context.createAccount(service, { feeds: [{ title: 'Unfiled' }] });
    const folderId = (await client.findFolder(name)).id;
    await expect(client.applyOperation({ kind: 'deleteFolder', folderId })).rejects.toMatchObject({
      code: 'rejected',
    });
    expect(user.listFeeds()).toHaveLength(1);
  });
});

it('rejects an edit of a feed that was unsubscribed elsewhere', async () => {
  const { client } = await context.createAccount('miniflux');
  await expect(
    client.applyOperation({ kind: 'renameFeed', feedId: '99', title: 'New' }),
  ).rejects.toMatchObject({ code: 'rejected' });
});

it.each([
  undefined,
  { kind: 'unknown' },
  { kind: 'renameFeed', feedId: '1', title: ' ' },
  { ...SUBSCRIBE, feedUrl: 'feed' },
])('refuses the operation %j as invalid_request', async (operation) => {
  const { client } = await context.createAccount('miniflux');
  await expect(client.post('/sync/operation', { operation })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

describe.each(READ_LATER_SERVICE_IDS)('saving to %s', (service) => {
  const operation = { kind: 'saveArticle', url: 'https://site.example/story#part', title: 'Story' } as const;

  it('adds the article once when the operation is sent twice', async () => {
    const { client } = await context.createSyncedAccount(service, {});
    await client.applyTwice(operation);
    await client.sync();
    expect([...client.articles.values()]).toMatchObject([{ title: 'Story', isRead: false }]);
  });

  it('returns an archived article to the unread list', async () => {
    const { user, client } = await context.createAccount(service, {});
    await client.applyOperation(operation);
    user.setRead(user.listUnreadIds(), true);
    await client.applyOperation(operation);
    expect(user.listArticles()).toMatchObject([{ isRead: false }]);
  });
});

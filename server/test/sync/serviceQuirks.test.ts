import { describe, expect, it } from 'vitest';
import { expectSameState, getTimeDaysAgo, setUpStandIns, SMALL_LIBRARY } from './support/standIns.ts';

const context = setUpStandIns();
const NESTED_LIBRARY = {
  folders: [{ name: 'Outer' }, { name: 'Inner', parent: 'Outer' }],
  feeds: [{ title: 'Deep', folders: ['Inner'] }],
};

const OVERSIZED_LIBRARY = {
  feeds: [{ title: 'Long', articles: 17 }],
  generateContent: () => ({ contentHtml: 'x'.repeat(2_000_000) }),
};

describe('Google Reader', () => {
  it.each([
    ['150177826473082', '000088960000047a'],
    ['-9203023375158575101', '80484b00000e8003'],
  ])('sends the 64-bit id %s in its long form', async (id, hex) => {
    const { user, client } = await context.createAccount('bazqux');
    await client.mark('read', true, [id]);
    expect(new URLSearchParams(user.requests.at(-1)!.body).get('i')).toBe(
      `tag:google.com,2005:reader/item/${hex}`,
    );
  });

  it('spends five Inoreader reads on a sync without changes', async () => {
    const { user, client } = await context.createSyncedAccount('inoreader');
    await client.sync();
    expect(user.requests).toHaveLength(5);
  });

  it("leaves The Old Reader's sponsored feeds out of the tree", async () => {
    const { user, client } = await context.createAccount('theoldreader');
    const subscriptions = ['tor/sponsored/1', 'feed/1'].map((id) => ({ id, title: 'Feed', categories: [] }));
    user.faults.body = { subscriptions, tags: [], items: [] };
    expect((await client.readTree()).feeds).toMatchObject([{ id: 'feed/1' }]);
  });

  it("rejects a rename of FreshRSS's default category, which it ignores", async () => {
    const { client } = await context.createAccount('freshrss');
    const folderId = (await client.findFolder('Uncategorized')).id;
    await expect(
      client.applyOperation({ kind: 'renameFolder', folderId, name: 'Other' }),
    ).rejects.toMatchObject({ code: 'rejected' });
  });

  it('asks for a smaller page when a response is too large', async () => {
    const { client } = await context.createAccount('freshrss', OVERSIZED_LIBRARY);
    await client.pull();
    expect(client.articles.size).toBe(17);
  });

  it('splits a fetch by id when its response is too large', async () => {
    const { user, client } = await context.createAccount('freshrss', OVERSIZED_LIBRARY);
    expect(await client.fetchArticles(user.listUnreadIds())).toHaveLength(17);
  });
});

describe('Feedbin', () => {
  it('rejects a folder name with a comma', async () => {
    const { user, client } = await context.createAccount('feedbin');
    const move = client.applyOperation({
      kind: 'moveFeed',
      feedId: '1',
      folders: [{ id: null, name: 'Arts, crafts' }],
    });
    await expect(move).rejects.toMatchObject({ code: 'rejected' });
    expect(user.listFeeds()[0].folders).toEqual(['News']);
  });

  it('reads a 302 as an existing subscription', async () => {
    const { user, client } = await context.createAccount('feedbin');
    const { feed } = await client.applyOperation({
      kind: 'subscribe',
      feedUrl: user.getFeed('Beta').siteUrl,
      folder: null,
    });
    expect(feed).toMatchObject({ title: 'Beta' });
  });

  it('reads a 404 after a full page as the end of the list', async () => {
    const { user, client } = await context.createAccount('feedbin', {
      feeds: [{ title: 'Busy', articles: 250 }],
    });
    await client.pull();
    expectSameState(client, user);
  });
});

it("unwraps Feedly's right-to-left titles", async () => {
  const { client } = await context.createAccount('feedly', {
    feeds: [{ title: 'Feed', articles: [{ title: 'חדשות' }] }],
  });
  expect((await client.pullPage()).articles).toMatchObject([{ title: 'חדשות' }]);
});

it('accepts a Feedly mark whose response is not JSON', async () => {
  const { user, client } = await context.createAccount('feedly');
  user.faults.body = 'OK';
  const ids = user.listUnreadIds();
  expect((await client.mark('read', true, ids)).acceptedIds).toEqual(ids);
});

it.each(['feedly', 'inoreader', 'newsblur'] as const)(
  'rejects only the article that is too old to be unread on %s',
  async (service) => {
    const articles = [{ isRead: true, publishedAt: getTimeDaysAgo(40) }, { isRead: true }];
    const { user, client } = await context.createAccount(service, { feeds: [{ title: 'Feed', articles }] });
    const [newId, oldId] = user.listArticles().map(({ id }) => id);
    expect(await client.mark('read', false, [oldId, newId])).toMatchObject({
      acceptedIds: [newId],
      rejected: [{ id: oldId, reason: expect.stringContaining('old') }],
    });
  },
);

it.each(['feedbin', 'feedly', 'newsblur', 'ttrss'] as const)(
  'brings a starred article of an unsubscribed %s feed',
  async (service) => {
    const { user, client } = await context.createAccount(service);
    user.setRead(user.listStarredIds(), true);
    user.account.deleteFeed(user.getFeed('Beta'), { keepStarred: true });
    await client.pull();
    expect(client.listStarredIds()).toHaveLength(1);
  },
);

it.each(['newsblur', 'ttrss'] as const)('reads the nested folders of %s', async (service) => {
  const { client } = await context.createAccount(service, NESTED_LIBRARY);
  const { folders, feeds } = await client.readTree();
  expect(folders).toMatchObject([
    { name: 'Outer', parentId: null },
    { name: 'Inner', parentId: folders[0].id },
  ]);
  expect(feeds).toMatchObject([{ folderIds: [folders[1].id] }]);
});

describe('NewsBlur', () => {
  it('marks nothing read that the cap of 500 hashes per feed cuts off', async () => {
    const { user, client } = await context.createSyncedAccount('newsblur', {
      feeds: [{ title: 'Busy', articles: 900 }],
    });
    user.addArticles('Busy', Array(300).fill({}));
    await client.sync();
    expect((await client.compare()).unread!.truncatedFeedIds).toEqual(['1']);
    expectSameState(client, user);
  });

  it('marks nothing read in a muted feed, which has no unread list', async () => {
    const { user, client } = await context.createSyncedAccount('newsblur');
    user.getFeed('Alpha').isHidden = true;
    await client.sync();
    expectSameState(client, user);
  });

  it('does not star a starred story again, which would erase its notes', async () => {
    const { user, client } = await context.createSyncedAccount('newsblur');
    await client.mark('starred', true, user.listStarredIds());
    expect(user.requests.filter(({ method }) => method === 'POST')).toEqual([]);
  });

  it('unsubscribes a feed that is in two folders', async () => {
    const { user, client } = await context.createAccount('newsblur', {
      feeds: [{ title: 'Both', folders: ['News', 'Science'] }],
    });
    await client.applyOperation({ kind: 'unsubscribe', feedId: '1' });
    expect(user.listFeeds()).toEqual([]);
  });

  it('keeps the subfolders of a deleted folder, with their feeds', async () => {
    const { user, client } = await context.createAccount('newsblur', NESTED_LIBRARY);
    await client.applyOperation({ kind: 'deleteFolder', folderId: 'Outer' });
    expect(user.account.folders).toMatchObject([{ name: 'Inner', parentId: null }]);
    expect(user.listFeeds()).toMatchObject([{ folders: ['Inner'] }]);
  });

  it('rejects moving a folder into its own subfolder', async () => {
    const { client } = await context.createAccount('newsblur', NESTED_LIBRARY);
    await expect(
      client.applyOperation({ kind: 'moveFolder', folderId: 'Outer', parentId: 'Inner' }),
    ).rejects.toMatchObject({ code: 'rejected' });
  });

  it('rejects deleting a folder whose name another folder shares', async () => {
    const { user, client } = await context.createAccount('newsblur', NESTED_LIBRARY);
    user.account.addFolder('Inner');
    const folderId = (await client.readTree()).folders.at(-1)!.id;
    await expect(client.applyOperation({ kind: 'deleteFolder', folderId })).rejects.toMatchObject({
      code: 'rejected',
    });
    expect(user.listFeeds()).toHaveLength(1);
  });
});

describe('Miniflux before 2.3.2', () => {
  const seed = { ...SMALL_LIBRARY, serverVersion: '2.2.10' };

  it('does not toggle a star back when the mark is sent twice', async () => {
    const { user, client } = await context.createAccount('miniflux', seed);
    const ids = user.listUnreadIds();
    await client.mark('starred', true, ids);
    await client.mark('starred', true, ids);
    expect(user.listStarredIds()).toEqual(ids);
  });

  it('finds purged entries in a full check, without the id route', async () => {
    const { user, client } = await context.createSyncedAccount('miniflux', seed);
    user.deleteArticles(user.listUnreadIds().slice(0, 2));
    await client.sync({ isFullCheck: true });
    expectSameState(client, user);
  });
});

it("does not forward a Miniflux feed's own password", async () => {
  const { client } = await context.createAccount('miniflux');
  expect(JSON.stringify(await client.pull())).not.toContain('feed-password');
});

describe('Nextcloud News', () => {
  it('stops at the first failed login', async () => {
    const { user, client } = await context.createSyncedAccount('nextcloud');
    user.faults.refusal = 'auth_failed';
    await expect(client.sync()).rejects.toMatchObject({ code: 'auth_failed' });
    expect(user.requests).toHaveLength(1);
  });

  it('fetches scattered ids without a route for it', async () => {
    const { client } = await context.createAccount('nextcloud', {
      feeds: [{ title: 'Busy', articles: 1000 }],
    });
    const ids = ['1000', '801', '800', '3', '1'];
    expect((await client.fetchArticles(ids)).map(({ id }) => id)).toEqual(ids);
  });

  it('falls back to a full check when the unpaged change list fails', async () => {
    const { user, client } = await context.createSyncedAccount('nextcloud');
    user.setRead(user.listUnreadIds(), true);
    user.faults.onRequest = ({ url }) =>
      (user.faults.status = url.includes('items/updated') ? 500 : undefined);
    await client.sync();
    expectSameState(client, user);
  });
});

it.each(['instapaper', 'readeck'] as const)('removes a bookmark that was deleted on %s', async (service) => {
  const { user, client } = await context.createSyncedAccount(service);
  const deletedIds = user.listUnreadIds().slice(0, 1);
  user.deleteArticles(deletedIds);
  expect(await client.pull()).toMatchObject([{ deletedIds }]);
});

it('shows a wallabag deletion in the next comparison, without a full check', async () => {
  const { user, client } = await context.createSyncedAccount('wallabag');
  user.deleteArticles(user.listUnreadIds().slice(0, 1));
  expect((await client.compare()).unread).toMatchObject({ buckets: [{ ids: user.listUnreadIds() }] });
  expect(user.requests).toHaveLength(2);
});

it("counts deleted ids towards the size of Instapaper's change pages", async () => {
  const { user, client } = await context.createSyncedAccount('instapaper', {
    feeds: [{ title: 'Saved', articles: 600 }],
  });
  user.deleteArticles(user.listUnreadIds().slice(0, 300));
  user.setRead(user.listUnreadIds(), true);
  await client.pull();
  expect(client.articles.size).toBe(300);
  expect(client.listUnreadIds()).toEqual([]);
});

it('omits no Instapaper bookmark from a fetch by id when the list shifts between pages', async () => {
  const { user, client } = await context.createAccount('instapaper', {
    feeds: [{ title: 'Saved', articles: 501 }],
  });
  const ids = user.listUnreadIds().slice(-1);
  user.faults.onRequest = ({ url }) => /offset=[1-9]/.test(url) && user.account.articles.pop();
  expect(await client.fetchArticles(ids)).toHaveLength(1);
});

it('ends a wallabag list that shrank to fewer pages', async () => {
  const { user, client } = await context.createAccount('wallabag', {
    feeds: [{ title: 'Saved', articles: 60 }],
  });
  await client.pullPage();
  user.setRead(user.listUnreadIds().slice(0, 20), true);
  await client.sync();
  expectSameState(client, user);
});

it('lists a Readeck bookmark that has no article', async () => {
  const { client } = await context.createAccount('readeck', {
    feeds: [{ title: 'Saved', articles: [{ title: 'Picture', contentHtml: '' }] }],
  });
  expect((await client.pullPage()).articles).toMatchObject([{ title: 'Picture', contentHtml: '' }]);
});

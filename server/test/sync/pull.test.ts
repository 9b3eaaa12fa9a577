import { SERVICE_IDS } from '@riffle/contract';
import { describe, expect, it } from 'vitest';
import { expectSameState, FEED_SERVICE_IDS, getTimeDaysAgo, setUpStandIns } from './support/standIns.ts';

const context = setUpStandIns();
const MULTI_PAGE_LIBRARY = {
  feeds: [
    { title: 'Busy', articles: 620 },
    { title: 'Quiet', folders: ['Later'], articles: [{ publishedAt: getTimeDaysAgo(20) }] },
  ],
};

describe.each(SERVICE_IDS)('%s', (service) => {
  it('brings unread, then starred, then 30 days of read articles in a first sync', async () => {
    const articles = [
      { title: 'Old and read', isRead: true, publishedAt: getTimeDaysAgo(40) },
      { title: 'Old and starred', isRead: true, isStarred: true, publishedAt: getTimeDaysAgo(400) },
      { title: 'Recent and read', isRead: true, publishedAt: getTimeDaysAgo(29) },
      { title: 'Unread and starred', isStarred: true },
    ];
    const { client } = await context.createAccount(service, { feeds: [{ title: 'Feed', articles }] });
    expect((await client.pull()).flatMap((page) => page.articles)).toMatchObject([
      { title: 'Unread and starred', isRead: false, isStarred: true },
      { title: 'Old and starred', isRead: true, isStarred: true },
      { title: 'Recent and read', isRead: true, isStarred: false },
    ]);
  });

  it('does not bring old read articles in the sync after an empty first sync', async () => {
    const articles = [{ isRead: true, publishedAt: getTimeDaysAgo(40) }];
    const { client } = await context.createSyncedAccount(service, { feeds: [{ title: 'Feed', articles }] });
    await client.sync();
    expect(client.articles.size).toBe(0);
  });

  it('maps the fields of an article, with its title as plain text', async () => {
    const article = {
      title: 'Q&A: the <dialog> element',
      url: 'https://site.example/a?b=1&c=2',
      author: 'Editorial desk',
      imageUrl: 'https://site.example/a.png',
      contentHtml: '<p>Body</p>',
    };
    const { user, client } = await context.createSyncedAccount(service, {
      feeds: [{ title: 'Feed', articles: [article] }],
    });
    const [{ id, feedId }] = user.listArticles();
    expect([...client.articles.values()]).toMatchObject([{ ...article, id, feedId }]);
  });

  it('returns articles on the first page, and each article once', async () => {
    const { user, client } = await context.createAccount(service, MULTI_PAGE_LIBRARY);
    const pages = await client.pull();
    expect(pages[0].hasMore).toBe(true);
    expect(pages[0].articles.length).toBeGreaterThan(0);
    expect(pages.flatMap((page) => page.articles.map(({ id }) => id)).sort()).toEqual(
      user.listUnreadIds().sort(),
    );
  });

  it('ends a first sync in the right state when the account changes between its pages', async () => {
    const { user, client } = await context.createAccount(service, {
      feeds: [{ title: 'Busy', articles: 300 }],
    });
    const { articles } = await client.pullPage();
    user.setRead(
      articles.slice(-30).map(({ id }) => id),
      true,
    );
    user.addArticles('Busy', [{}, {}]);
    await client.sync();
    expectSameState(client, user);
  });

  it('pulls only the articles that arrived, also one already read elsewhere', async () => {
    const { user, client } = await context.createSyncedAccount(service);
    const [unreadId, readId] = user.addArticles('Alpha', [{}, { isRead: true }]);
    const pulled = (await client.pull()).flatMap((page) => page.articles);
    expect(Object.fromEntries(pulled.map(({ id, isRead }) => [id, isRead]))).toEqual({
      [unreadId]: false,
      [readId]: true,
    });
    expect(await client.pull()).toMatchObject([{ articles: [] }]);
  });

  it('syncs back-dated articles', async () => {
    const { user, client } = await context.createSyncedAccount(service);
    const ids = user.addArticles('Alpha', [
      { publishedAt: getTimeDaysAgo(9) },
      { publishedAt: getTimeDaysAgo(0.5), isRead: true },
    ]);
    await client.sync();
    expect(ids.map((id) => client.articles.get(id)?.isRead)).toEqual([false, true]);
  });

  it('marks month-old articles read when another client did, without resending them', async () => {
    const articles = [{ publishedAt: getTimeDaysAgo(30.5) }, {}];
    const { user, client } = await context.createSyncedAccount(service, {
      feeds: [{ title: 'Feed', articles }],
    });
    const [newId, oldId] = user.listUnreadIds();
    user.setRead([oldId], true);
    expect(await client.sync()).toMatchObject([{ articles: [] }]);
    expect(client.listUnreadIds()).toEqual([newId]);
  });

  it('shows an article unread that was read here and marked unread elsewhere before the next pull', async () => {
    const { user, client } = await context.createSyncedAccount(service);
    const ids = user.addArticles('Alpha', [{}]);
    await client.sync();
    await client.mark('read', true, ids);
    user.setRead(ids, false);
    await client.sync();
    expect(client.articles.get(ids[0])!.isRead).toBe(false);
  });

  it('restarts from a malformed cursor, and misses no state change', async () => {
    const articles = [{ isRead: true, isStarred: true, publishedAt: getTimeDaysAgo(90) }, {}];
    const { user, client } = await context.createSyncedAccount(service, {
      feeds: [{ title: 'Feed', articles }],
    });
    user.setStarred(user.listStarredIds(), false);
    client.cursor = client.cursor!.slice(0, 30);
    await client.sync();
    expectSameState(client, user);
  });
});

describe.each(FEED_SERVICE_IDS)('%s tree', (service) => {
  it('is sent again only after it changed', async () => {
    const { user, client } = await context.createSyncedAccount(service);
    user.account.feeds.reverse();
    expect((await client.pullPage()).tree).toBeNull();
    user.getFeed('Alpha').title = 'Renamed';
    expect((await client.pullPage()).tree!.feeds).toContainEqual(
      expect.objectContaining({ title: 'Renamed' }),
    );
  });

  it('matches the feeds and folders of the service', async () => {
    const { user, client } = await context.createSyncedAccount(service);
    const { feeds, folders } = client.tree!;
    const actual = feeds.map(({ id, title, feedUrl, folderIds }) => ({
      id,
      title,
      feedUrl,
      folders: folders.filter((folder) => folderIds.includes(folder.id)).map(({ name }) => name),
    }));
    expect(actual).toEqual(user.listFeeds());
    expect(folders.map(({ name }) => name)).toEqual(user.account.folders.map(({ name }) => name));
  });
});

describe('priority feeds', () => {
  it.each(FEED_SERVICE_IDS.filter((id) => id !== 'inoreader'))(
    'come first on %s, and only once',
    async (service) => {
      const { user, client } = await context.createAccount(service, MULTI_PAGE_LIBRARY);
      const quietFeedId = user.listFeeds()[1].id;
      client.priorityFeedIds = ['999', quietFeedId];
      const articles = (await client.pull()).flatMap((page) => page.articles);
      expect(articles[0].feedId).toBe(quietFeedId);
      expect(articles).toHaveLength(621);
    },
  );

  it('come next when they are chosen during a first sync', async () => {
    const { user, client } = await context.createAccount('freshrss', MULTI_PAGE_LIBRARY);
    await client.pullPage();
    client.priorityFeedIds = [user.listFeeds()[1].id];
    expect((await client.pullPage()).articles[0].feedId).toBe(client.priorityFeedIds[0]);
  });
});

describe('cursor', () => {
  it('resumes a first sync of 12,000 articles after a failure and a new sign-in', async () => {
    const { user, client } = await context.createAccount('freshrss', {
      feeds: [{ title: 'Busy', articles: 12_000 }],
    });
    while (client.articles.size < 6000) await client.pullPage();
    user.faults.status = 500;
    await expect(client.pullPage()).rejects.toMatchObject({ code: 'upstream_error' });
    user.faults = {};

    const resumed = await context.signIn(user);
    resumed.cursor = client.cursor;
    await resumed.pull();
    expect([...client.articles.keys(), ...resumed.articles.keys()]).toEqual(user.listUnreadIds());
  });

  it("restarts when it is another account's", async () => {
    const other = await context.createSyncedAccount('freshrss');
    const { user, client } = await context.createAccount('freshrss');
    client.cursor = other.client.cursor;
    await client.pull();
    expectSameState(client, user);
  });

  it('restarts a list whose continuation the service no longer accepts', async () => {
    const { user, client } = await context.createAccount('inoreader', MULTI_PAGE_LIBRARY);
    const expiredToken = (await client.pullPage()).articles.at(-1)!.id;
    user.addArticles('Busy', 1);
    user.faults.onRequest = ({ url }) =>
      (user.faults.status = url.includes(`c=${expiredToken}`) ? 400 : undefined);
    await client.pull();
    expectSameState(client, user);
  });
});

describe.each(['miniflux', 'nextcloud', 'wallabag', 'readeck'] as const)('%s change feed', (service) => {
  it('does not report the changes in its overlap twice', async () => {
    const { user, client } = await context.createSyncedAccount(service, {
      feeds: [{ title: 'Busy', articles: 60 }],
    });
    user.setRead(user.listUnreadIds(), true);
    expect((await client.pullPage()).states).toHaveLength(60);
    expect((await client.pullPage()).states).toEqual([]);
  });
});

it.each(['miniflux', 'nextcloud', 'instapaper', 'wallabag'] as const)(
  'falls back to a full check when the change feed of %s overflows',
  async (service) => {
    const { user, client } = await context.createSyncedAccount(service, {
      feeds: [{ title: 'Busy', articles: 2600 }],
    });
    user.setRead(user.listUnreadIds().slice(5), true);
    expect(await client.sync()).toMatchObject([{ states: [], needsFullCheck: true }]);
    expectSameState(client, user);
  },
);

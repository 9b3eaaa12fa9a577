import { SERVICE_IDS } from '@riffle/contract';
import { describe, expect, it } from 'vitest';
import { setUpStandIns } from './support/standIns.ts';

const context = setUpStandIns();

describe.each(SERVICE_IDS)('%s', (service) => {
  it.each([
    ['a login page', '<html>Sign in</html>'],
    ['an empty body', ''],
    ['unrelated JSON', {}],
    ['a list that is cut off', '{"itemRefs":[{"id":"1"},'],
  ])('fails on %s, and reports no empty tree or list', async (_description, body) => {
    const { user, client } = await context.createAccount(service);
    user.faults.body = body;
    await expect(client.pullPage()).rejects.toMatchObject({ code: 'unexpected_response' });
    await expect(client.compare(true)).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  it('omits unknown ids from a fetch by id', async () => {
    const { user, client } = await context.createAccount(service);
    const [deletedId, heldId] = user.listUnreadIds();
    user.deleteArticles([deletedId]);
    expect(await client.fetchArticles([deletedId, '../me', heldId])).toMatchObject([{ id: heldId }]);
  });
});

describe.each([
  { service: 'ttrss', pageSize: 200, secondPage: '"skip":190' },
  { service: 'readeck', pageSize: 100, secondPage: 'offset=90' },
  { service: 'instapaper', pageSize: 500, secondPage: 'offset=490' },
  { service: 'wallabag', pageSize: 500, secondPage: 'page=2' },
  { service: 'miniflux', pageSize: 10_000, secondPage: 'offset=9990' },
  { service: 'freshrss', pageSize: 100_000, secondPage: '&c=' },
] as const)('the paged unread list of $service', ({ service, pageSize, secondPage }) => {
  async function createPagedAccount(beforeSecondPage?: () => void) {
    const account = await context.createAccount(service, {
      feeds: [{ title: 'Busy', articles: pageSize + 100 }],
    });
    account.user.faults.onRequest = ({ url, body }) =>
      (url + body).includes(secondPage) && beforeSecondPage?.();
    return account;
  }

  it('is complete when nothing changes', async () => {
    const { user, client } = await createPagedAccount();
    const { unread } = await client.compare(true);
    expect(unread!.isComplete).toBe(true);
    expect(unread!.buckets[0].ids.join()).toBe(user.listUnreadIds().join());
  });

  it('is incomplete when rows of its first page are removed before the second', async () => {
    const { user, client } = await createPagedAccount(() =>
      user.setRead(user.listUnreadIds().slice(pageSize - 30, pageSize), true),
    );
    expect((await client.compare(true)).unread!.isComplete).toBe(false);
  });

  it('fails as a whole when its second page fails', async () => {
    const { user, client } = await createPagedAccount(() => (user.faults.status = 500));
    await expect(client.compare(true)).rejects.toMatchObject({ code: 'upstream_error' });
  });
});

it('reports a list whose continuation does not advance as incomplete', async () => {
  const { user, client } = await context.createAccount('bazqux');
  user.faults.body = { itemRefs: [{ id: '1' }], continuation: '1' };
  expect((await client.compare()).unread!.isComplete).toBe(false);
});

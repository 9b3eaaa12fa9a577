import { SERVICE_IDS, SERVICES } from '@riffle/contract';
import { describe, expect, it } from 'vitest';
import { setUpStandIns } from './support/standIns.ts';

const context = setUpStandIns();

describe.each(SERVICE_IDS)('%s', (service) => {
  it('applies the largest batch that a device sends', async () => {
    const articles = SERVICES[service].markBatchSize + 1;
    const { user, client } = await context.createAccount(service, { feeds: [{ title: 'Busy', articles }] });
    const [keptId, ...ids] = user.listUnreadIds();
    expect((await client.mark('read', true, ids)).acceptedIds).toEqual(ids);
    expect(user.listUnreadIds()).toEqual([keptId]);
  });

  it('accepts ids that the service does not hold', async () => {
    const { user, client } = await context.createAccount(service);
    const [deletedId, heldId] = user.listUnreadIds();
    user.deleteArticles([deletedId]);
    const ids = [deletedId, '../me', heldId];
    expect(await client.mark('starred', true, ids)).toEqual({
      acceptedIds: ids,
      rejected: [],
      failure: null,
    });
    expect(user.listStarredIds()).toContain(heldId);
  });

  it('reports a permanent refusal for each id, with a reason', async () => {
    const { user, client } = await context.createAccount(service);
    user.faults.refuseMarks = true;
    const ids = user.listUnreadIds();
    const reason = expect.stringContaining(`${SERVICES[service].name} refused`);
    expect(await client.mark('read', true, ids)).toEqual({
      acceptedIds: [],
      rejected: ids.map((id) => ({ id, reason })),
      failure: null,
    });
  });

  it.each([
    ['a server error', { status: 500 }, 'upstream_error'],
    ["a proxy's 404", { status: 404 }, 'upstream_error'],
    ['a login page', { body: '<html>Sign in</html>' }, 'unexpected_response'],
  ])('neither accepts nor rejects an id after %s', async (_description, faults, code) => {
    const { user, client } = await context.createAccount(service);
    user.faults = faults;
    expect(await client.mark('read', true, user.listUnreadIds())).toMatchObject({
      acceptedIds: [],
      rejected: [],
      failure: { code },
    });
  });
});

it.each(['freshrss', 'inoreader', 'ttrss', 'nextcloud', 'wallabag'] as const)(
  'accepts exactly the ids that %s applied before its second write failed',
  async (service) => {
    const articles = SERVICES[service].markBatchSize;
    const { user, client } = await context.createAccount(service, { feeds: [{ title: 'Busy', articles }] });
    const ids = user.listUnreadIds();
    user.faults.failWriteNumber = 2;
    const { acceptedIds, failure } = await client.mark('read', true, ids);
    expect(failure).toMatchObject({ code: 'upstream_error', upstreamStatus: 500 });
    expect(acceptedIds.length).toBeGreaterThan(0);
    expect([...acceptedIds, ...user.listUnreadIds()]).toEqual(ids);
  },
);

it('renews a token that expires between two batches', async () => {
  const { user, client } = await context.createAccount('ttrss', {
    feeds: [{ title: 'Busy', articles: 300 }],
  });
  user.faults.onRequest = () => {
    user.expireSessions();
    user.faults = {};
  };
  await client.mark('read', true, user.listUnreadIds());
  expect(user.listUnreadIds()).toEqual([]);
});

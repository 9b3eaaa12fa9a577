import { SERVICE_IDS, SERVICES } from '@riffle/contract';
import { describe, expect, it, onTestFinished } from 'vitest';
import { signInUser } from '../../../dev/services/index.ts';
import { locateService } from '../../src/session/serviceGateway.ts';
import { createPrivateCertificate, createTrustedCertificate } from '../support/certificates.ts';
import { serveRedirect } from '../support/documents.ts';
import { startLoopbackServer } from '../support/loopbackServer.ts';
import { startTestServer } from '../support/testServer.ts';
import { SELF_HOSTED_SERVICE_IDS, setUpStandIns } from './support/standIns.ts';
import { SyncClient } from './support/syncClient.ts';

const context = setUpStandIns();
const FORM_SERVICE_IDS = SERVICE_IDS.filter((id) => SERVICES[id].credentialFields.length > 0);
const OAUTH_SERVICE_IDS = SERVICE_IDS.filter((id) => SERVICES[id].oauth);

async function postAsNewDevice(path: string, request: object) {
  return (await context.server.registerDevice()).post(path, request);
}

describe('POST /session/test', () => {
  it.each(FORM_SERVICE_IDS)('reports wrong %s credentials as auth_failed', async (service) => {
    const { credentials } = context.standIns.createUser(service);
    const reply = await postAsNewDevice('/session/test', {
      ...credentials,
      password: 'wrong',
      apiToken: 'wrong',
    });
    expect(reply).toMatchObject({ status: 401, body: { code: 'auth_failed' } });
  });

  it.each([
    ['freshrss', 'api_disabled'],
    ['ttrss', 'api_disabled'],
    ['nextcloud', 'api_disabled'],
    ['instapaper', 'api_disabled'],
    ['bazqux', 'plan_expired'],
    ['feedbin', 'plan_expired'],
  ] as const)('reports %s as %s, at sign-in and in a later sync', async (service, code) => {
    const { user, client } = await context.createAccount(service);
    user.faults.refusal = code;
    expect((await postAsNewDevice('/session/test', user.credentials)).body.code).toBe(code);
    await expect(client.pullPage()).rejects.toMatchObject({ code });
  });

  it("does not take a proxy's 503 for a disabled FreshRSS API", async () => {
    const user = context.standIns.createUser('freshrss');
    user.faults = { status: 503, body: 'Service Unavailable' };
    expect((await postAsNewDevice('/session/test', user.credentials)).body.code).toBe('upstream_error');
  });

  describe.each(SELF_HOSTED_SERVICE_IDS)('with the wrong server for %s', (service) => {
    it.each([200, 404])('reports a web page with HTTP %i as unexpected_response', async (status) => {
      const site = await startLoopbackServer((_request, response) =>
        response.writeHead(status).end('<html></html>'),
      );
      const request = { ...context.standIns.createUser(service).credentials, serverUrl: site.url };
      expect((await postAsNewDevice('/session/test', request)).body.code).toBe('unexpected_response');
    });
  });

  it.each([
    ['freshrss', '/api/greader.php'],
    ['freshrss', '/i/?a=normal'],
    ['miniflux', '/v1/'],
    ['ttrss', '/api/'],
    ['nextcloud', '/index.php/apps/news/api/v1-3/'],
    ['newsblur', '/api'],
    ['wallabag', '/api'],
    ['readeck', '/api/'],
  ] as const)(
    'keeps the sub-path of %s, typed without a scheme, with spaces, or with %s',
    async (service, suffix) => {
      const { credentials } = context.standIns.createUser(service);
      const { serverUrl } = credentials;
      for (const typedUrl of [serverUrl.replace('http://', ''), ` ${serverUrl}/ `, serverUrl + suffix]) {
        const reply = await postAsNewDevice('/session/test', { ...credentials, serverUrl: typedUrl });
        expect(reply.body).toMatchObject({ serverUrl });
      }
    },
  );

  it.each(['', 'newsblur.com', 'https://www.newsblur.com/'])(
    'takes %j for the hosted NewsBlur',
    (typedUrl) => {
      expect(locateService('newsblur', typedUrl).serverUrl).toBeNull();
    },
  );

  it('names a certificate from a private authority, and sends no credentials', async () => {
    const site = await startLoopbackServer(
      (_request, response) => response.end(),
      await createPrivateCertificate(),
    );
    const request = { ...context.standIns.createUser('freshrss').credentials, serverUrl: site.url };
    expect((await postAsNewDevice('/session/test', request)).body.code).toBe('certificate_untrusted');
    expect(site.requests).toEqual([]);
  });

  it.each([
    { service: 'unknown' },
    { service: 'feedly' },
    { service: 'freshrss', username: 'reader', password: 'secret' },
    { service: 'miniflux', serverUrl: 'not an address', apiToken: 'token' },
  ])('refuses %j as invalid_request', async (request) => {
    expect((await postAsNewDevice('/session/test', request)).body.code).toBe('invalid_request');
  });

  it('refuses a token that is not a valid header value', async () => {
    const request = { ...context.standIns.createUser('miniflux').credentials, apiToken: 'first\nsecond' };
    expect((await postAsNewDevice('/session/test', request)).body.code).toBe('auth_failed');
  });

  it.each(SERVICE_IDS)('gives two %s users different ids', async (service) => {
    const device = await context.server.registerDevice();
    const first = await signInUser(device, context.standIns.createUser(service));
    const second = await signInUser(device, context.standIns.createUser(service));
    expect(first.userId).not.toBe(second.userId);
  });
});

describe('a server typed as http that redirects to https', () => {
  async function startRedirectedServer(body: object, status?: number) {
    const secure = await startLoopbackServer(
      (_request, response) => response.end(JSON.stringify(body)),
      await createTrustedCertificate(),
    );
    return { secure, plain: await serveRedirect(`${secure.url}/rss/`, status) };
  }

  async function signInThroughRedirect(status?: number) {
    const servers = await startRedirectedServer({ id: 1, username: 'reader' }, status);
    const request = { service: 'miniflux', serverUrl: `${servers.plain.url}/rss`, apiToken: 'secret' };
    return { ...servers, reply: await postAsNewDevice('/session/test', request) };
  }

  it.each([301, 302, 308])('signs in on the https address after a %i', async (status) => {
    const { secure, reply } = await signInThroughRedirect(status);
    expect(reply.body).toMatchObject({ serverUrl: `${secure.url}/rss`, username: 'reader' });
  });

  it('gets no credentials over http', async () => {
    const { plain } = await signInThroughRedirect();
    expect(plain.requests.map(({ headers }) => headers['x-auth-token'])).toEqual([undefined]);
  });

  it('starts OAuth on the https address', async () => {
    const { secure, plain } = await startRedirectedServer({ client_id: 'client' });
    const request = { service: 'readeck', serverUrl: `${plain.url}/rss`, redirectUri: 'riffle://oauth' };
    expect((await postAsNewDevice('/session/oauth/start', request)).body).toMatchObject({
      authorizationEndpoint: `${secure.url}/rss/authorize`,
    });
  });

  it('is not followed to another host', async () => {
    const { secure } = await startRedirectedServer({});
    const plain = await serveRedirect(`https://localhost:${secure.port}/`);
    const request = { service: 'miniflux', serverUrl: plain.url, apiToken: 'secret' };
    expect((await postAsNewDevice('/session/test', request)).body.code).toBe('unexpected_response');
    expect(secure.requests).toEqual([]);
  });
});

describe('OAuth', () => {
  it('is listed as available where the operator has set a client', async () => {
    const { body } = await (await context.server.registerDevice()).get('/services');
    expect(body).toMatchObject(
      SERVICE_IDS.map((id) => ({ id, available: true, oauthAvailable: OAUTH_SERVICE_IDS.includes(id) })),
    );
  });

  it('is unavailable where the operator has set no client', async () => {
    const server = await startTestServer({ databaseUrl: context.server.databaseUrl });
    onTestFinished(server.close);
    const device = await server.registerDevice();
    expect((await device.get('/services')).body).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ id: 'feedly', available: false, oauthAvailable: false }),
        expect.objectContaining({ id: 'instapaper', available: true, oauthAvailable: false }),
      ]),
    );
    const reply = await device.post('/session/oauth/start', {
      service: 'feedly',
      redirectUri: 'riffle://oauth',
    });
    expect(reply.body.code).toBe('service_not_configured');
  });

  it.each(['instapaper', 'readeck'] as const)(
    'identifies the same %s user as an API token',
    async (service) => {
      const device = await context.server.registerDevice();
      const user = context.standIns.createUser(service);
      const { tokenRef, ...expected } = await signInUser(device, user, 'form');
      expect(await signInUser(device, user, 'oauth')).toMatchObject(expected);
    },
  );

  it.each(OAUTH_SERVICE_IDS)('reports an unknown %s code as auth_failed', async (service) => {
    const { serverUrl } = context.standIns.services[service];
    const request = { service, serverUrl, redirectUri: 'riffle://oauth', code: 'unknown' };
    expect((await postAsNewDevice('/session/oauth/exchange', request)).body.code).toBe('auth_failed');
  });
});

describe('token renewal', () => {
  const LOGIN_PATTERN = /grant_type|Passwd|"op":"login"/;

  it.each(['feedly', 'inoreader', 'theoldreader', 'bazqux', 'ttrss', 'wallabag'] as const)(
    'renews and stores the %s token once for each expiry',
    async (service) => {
      const { user, client } = await context.createSyncedAccount(service);
      for (const expectedCount of [1, 2]) {
        user.expireSessions();
        await client.sync();
        await client.sync();
        expect(user.requests.filter(({ body }) => LOGIN_PATTERN.test(body))).toHaveLength(expectedCount);
      }
    },
  );

  it('spends a single-use refresh token once for concurrent requests', async () => {
    const { user, client } = await context.createSyncedAccount('inoreader');
    user.expireSessions();
    await Promise.all([client.pullPage(), client.pullPage(), client.compare()]);
    expect(user.requests.filter(({ body }) => LOGIN_PATTERN.test(body))).toHaveLength(1);
  });

  it("never spends a self-hosted server's refresh token, which would hold a database connection", async () => {
    const site = await startLoopbackServer((request, response) => {
      const tokens = { access_token: 'access', refresh_token: 'refresh', user: { username: 'reader' } };
      if (request.url!.includes('is_archived')) response.writeHead(401).end();
      else response.end(JSON.stringify(request.url!.includes('bookmarks') ? [] : tokens));
    });
    const device = await context.server.registerDevice();
    const request = { service: 'readeck', serverUrl: site.url, redirectUri: 'riffle://oauth', code: 'code' };
    const { tokenRef } = (await device.post('/session/oauth/exchange', request)).body;
    await expect(new SyncClient(device, tokenRef).pullPage()).rejects.toMatchObject({ code: 'auth_failed' });
    expect(site.requests.filter(({ url }) => url === '/api/oauth/token')).toHaveLength(1);
  });

  it.each(SERVICE_IDS)('reports revoked %s credentials as auth_failed', async (service) => {
    const { user, client } = await context.createSyncedAccount(service);
    user.faults.refusal = 'auth_failed';
    await expect(client.pullPage()).rejects.toMatchObject({ code: 'auth_failed' });
    await expect(client.compare(true)).rejects.toMatchObject({ code: 'auth_failed' });
    expect(await client.mark('read', true, user.listUnreadIds())).toMatchObject({
      acceptedIds: [],
      failure: { code: 'auth_failed' },
    });
  });
});

describe('token reference', () => {
  it('works for no other device', async () => {
    const { user, client } = await context.createSyncedAccount('freshrss');
    client.device = await context.server.registerDevice();
    const results = await Promise.allSettled([
      client.pullPage(),
      client.compare(),
      client.fetchArticles(user.listUnreadIds()),
      client.mark('read', true, user.listUnreadIds()),
      client.applyOperation({ kind: 'unsubscribe', feedId: 'feed/1' }),
    ]);
    expect(results).toMatchObject(results.map(() => ({ reason: { code: 'token_ref_unknown' } })));
    expect(user.requests).toEqual([]);
  });

  it('cannot be signed out by another device', async () => {
    const { client } = await context.createAccount('freshrss');
    await postAsNewDevice('/session/sign-out', { tokenRef: client.tokenRef });
    expect((await client.pullPage()).tree).not.toBeNull();
  });

  it('stops working after sign-out', async () => {
    const { client } = await context.createAccount('freshrss');
    await client.post('/session/sign-out');
    await expect(client.pullPage()).rejects.toMatchObject({ code: 'token_ref_unknown' });
  });
});

import { SERVICE_IDS, SERVICES, type ServiceId } from '@riffle/contract';
import { parseServerUrl } from '@riffle/contract/sessionSchemas';
import { afterAll, beforeAll, describe, expect } from 'vitest';
import { startSampleSites, type SampleSites } from '../../../dev/sites/index.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';
import { defineContractTests } from './support/contractSuite.ts';
import { SyncClient } from './support/syncClient.ts';

const OAUTH_FIELDS = ['clientId', 'clientSecret', 'redirectUri', 'code'];
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

function listVariables(service: ServiceId) {
  const { credentialFields } = SERVICES[service];
  return (credentialFields.length > 0 ? credentialFields : OAUTH_FIELDS).map((field) => ({
    field,
    name: `RIFFLE_LIVE_${service}_${field.replace(/[A-Z]/g, '_$&')}`.toUpperCase(),
  }));
}

async function readAccountState({ device, tokenRef }: SyncClient) {
  const client = new SyncClient(device, tokenRef);
  await client.sync();
  return {
    tree: client.tree!.digest,
    unread: client.listUnreadIds().sort(),
    starred: client.listStarredIds().sort(),
  };
}

const environment = { ...process.env };
const services = SERVICE_IDS.filter((service) =>
  listVariables(service).some(({ name }) => environment[name]),
);
if (services.length === 0) {
  const lines = SERVICE_IDS.map(
    (service) =>
      `  ${listVariables(service)
        .map(({ name }) => name)
        .join(' ')}`,
  );
  throw new Error(
    `No live server is configured. Set the variables of at least one line:\n${lines.join('\n')}`,
  );
}

describe.each(services)('%s', (service) => {
  const login = Object.fromEntries(
    listVariables(service).map(({ field, name }) => [field, environment[name] ?? '']),
  );
  const serverUrl = parseServerUrl(login.serverUrl ?? '');
  let server: TestServer | undefined;
  let sites: SampleSites | undefined;
  let session: SyncClient;
  let initialState: Awaited<ReturnType<typeof readAccountState>> | undefined;

  beforeAll(async () => {
    if (!environment.RIFFLE_LIVE_FEED_URL && SERVICES[service].capabilities.subscribe) {
      if (!LOOPBACK_HOSTS.includes(serverUrl?.hostname ?? '')) {
        throw new Error(
          `Set RIFFLE_LIVE_FEED_URL to a feed that ${service} can fetch and is not subscribed to.`,
        );
      }
      sites = await startSampleSites();
    }
    const { clientId, clientSecret, code } = login;
    server = await startTestServer({
      services: { oauthClients: code ? { [service]: { clientId, clientSecret } } : {} },
      outboundPolicy: () => ({ service: serverUrl ? [serverUrl.host] : [], content: [] }),
    });
    const device = await server.registerDevice();
    const { status, body } = await device.post(code ? '/session/oauth/exchange' : '/session/test', {
      service,
      ...login,
    });
    expect(status, body.message).toBe(200);
    session = new SyncClient(device, body.tokenRef);
    initialState = await readAccountState(session);
  });

  afterAll(async () => {
    try {
      if (!initialState) return;
      // Articles may arrive on a real account while the tests run.
      const { unread, ...state } = await readAccountState(session);
      const unreadIds = new Set(unread);
      expect({ ...state, unread: initialState.unread.filter((id) => unreadIds.has(id)) }).toEqual(
        initialState,
      );
    } finally {
      await server?.close();
      await sites?.close();
    }
  });

  defineContractTests({
    service,
    signIn: async () => new SyncClient(session.device, session.tokenRef),
    getFeedUrl: () => environment.RIFFLE_LIVE_FEED_URL || sites!.feeds[0].feedUrl,
  });
});

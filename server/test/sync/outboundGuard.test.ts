import { SERVICE_IDS } from '@riffle/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { signInUser } from '../../../dev/services/index.ts';
import { startLoopbackServer } from '../support/loopbackServer.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';
import { setUpStandIns } from './support/standIns.ts';
import { SyncClient } from './support/syncClient.ts';

const context = setUpStandIns();
let server: TestServer;
let allowedHosts: string[] = [];

beforeAll(async () => {
  server = await startTestServer({
    services: context.standIns.serviceOptions,
    outboundPolicy: () => ({ service: allowedHosts, content: [getStandInHost()] }),
  });
});
afterAll(() => server.close());

function getStandInHost() {
  return new URL(context.standIns.url).host;
}

describe.each(SERVICE_IDS)('%s', (service) => {
  it('refuses a loopback server that the operator has not listed for services', async () => {
    allowedHosts = [];
    const user = context.standIns.createUser(service);
    await expect(signInUser(await server.registerDevice(), user)).rejects.toThrow('address_refused');
    expect(user.requests).toEqual([]);
  });

  it('reaches a listed server, and does not follow its redirect to another', async () => {
    allowedHosts = [getStandInHost()];
    const user = context.standIns.createUser(service);
    const device = await server.registerDevice();
    const client = new SyncClient(device, (await signInUser(device, user)).tokenRef);
    const target = await startLoopbackServer((_request, response) => response.end());
    user.faults = { status: 307, headers: { Location: target.url } };
    await expect(client.pullPage()).rejects.toMatchObject({ code: 'unexpected_response' });
    expect(target.requests).toEqual([]);
  });
});

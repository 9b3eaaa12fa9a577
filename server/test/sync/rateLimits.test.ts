import { SERVICE_IDS } from '@riffle/contract';
import { afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { createDeviceClient } from '../../../dev/server/deviceClient.ts';
import { startTestServer } from '../support/testServer.ts';
import { setUpStandIns } from './support/standIns.ts';

const context = setUpStandIns();

function expirePauses() {
  return context.server.query("UPDATE rate_counters SET expires_at = now() - interval '1 second'");
}

afterEach(expirePauses);

describe('a rate limit', () => {
  it.each(SERVICE_IDS)('of %s is passed on with its Retry-After', async (service) => {
    const { user, client } = await context.createAccount(service);
    user.faults = { status: 429, retryAfterSeconds: 900 };
    await expect(client.pullPage()).rejects.toMatchObject({ status: 429, retryAfterSeconds: 900 });
  });

  it.each([
    ['newsblur', {}, 300],
    ['inoreader', { 'X-Reader-Limits-Reset-After': '7200' }, 7200],
    ['feedly', { 'X-Ratelimit-Reset': '1800' }, 1800],
    [
      'miniflux',
      { Date: 'Mon, 04 Jan 2027 10:00:00 GMT', 'Retry-After': 'Mon, 04 Jan 2027 10:02:00 GMT' },
      120,
    ],
  ] as const)('of %s with the headers %j lasts %i seconds', async (service, headers, retryAfterSeconds) => {
    const { user, client } = await context.createAccount(service);
    user.faults = { status: 429, headers };
    await expect(client.pullPage()).rejects.toMatchObject({ code: 'rate_limited', retryAfterSeconds });
  });

  it.each([
    ['inoreader', 429],
    ['nextcloud', 429],
    ['feedly', 403],
  ] as const)(
    'of %s by HTTP %i pauses its other users, on every instance, until it ends',
    async (service, status) => {
      const limited = await context.createAccount(service);
      const other = await context.createSyncedAccount(service);
      const { databaseUrl } = context.server;
      const secondInstance = await startTestServer({
        databaseUrl,
        services: context.standIns.serviceOptions,
      });
      onTestFinished(secondInstance.close);
      other.client.device = createDeviceClient(secondInstance.url, other.client.device.token);

      limited.user.faults.status = status;
      await expect(limited.client.pullPage()).rejects.toMatchObject({ code: 'rate_limited' });
      await expect(other.client.pullPage()).rejects.toMatchObject({ code: 'rate_limited' });
      expect(other.user.requests).toEqual([]);

      await expirePauses();
      expect(await other.client.pullPage()).toMatchObject({ hasMore: false });
    },
  );

  it.each([
    ['freshrss', undefined],
    ['feedly', { errorCode: 429, errorMessage: 'API rate limit reached' }],
  ] as const)('on one %s user does not pause another', async (service, body) => {
    const limited = await context.createAccount(service);
    const other = await context.createAccount(service);
    limited.user.faults = { status: 429, body };
    await expect(limited.client.pullPage()).rejects.toMatchObject({ code: 'rate_limited' });
    expect(await other.client.pullPage()).toMatchObject({ hasMore: false });
  });
});

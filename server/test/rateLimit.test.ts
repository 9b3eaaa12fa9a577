import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { createDeviceClient, type DeviceClient } from '../../dev/server/deviceClient.ts';
import { serveResponse } from './support/documents.ts';
import { startServerForTest } from './support/testServer.ts';

const sendRequest = (device: DeviceClient) => device.post('/media', { urls: [] });

async function countStatuses(requestCount: number, send: (index: number) => Promise<{ status: number }>) {
  const counts: Record<number, number> = {};
  for (const { status } of await pLimit(12).map(Array(requestCount).keys(), send))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

async function registerFrom(url: string, forwardedAddresses: string[]) {
  const statuses = [];
  for (const address of forwardedAddresses) {
    statuses.push(
      (await fetch(`${url}/devices`, { method: 'POST', headers: { 'x-forwarded-for': address } })).status,
    );
  }
  return statuses;
}

test('the default limits admit a refresh of 2,000 feeds', { timeout: 180_000 }, async () => {
  const { device } = await startServerForTest({ rateLimits: undefined });
  const site = await serveResponse('', {}, 304);
  expect(
    await countStatuses(2000, (index) => device.post('/relay', { url: `${site.url}/${index}` })),
  ).toEqual({ 200: 2000 });
});

test('the default limits stop a flood of registrations', async () => {
  const { device } = await startServerForTest({ rateLimits: undefined });
  expect(await countStatuses(299, () => device.post('/devices'))).toEqual({ 200: 239, 429: 60 });
});

test('a flood of unknown tokens is stopped', async () => {
  const { server } = await startServerForTest({ rateLimits: { tokenLookup: 3 } });
  const sendUnknownToken = (index: number) => sendRequest(createDeviceClient(server.url, `unknown-${index}`));
  expect(await countStatuses(5, sendUnknownToken)).toEqual({ 401: 3, 429: 2 });
});

test('a refusal says when to retry', async () => {
  const { device } = await startServerForTest({ rateLimits: { register: 1 } });
  const { body, headers } = await device.post('/devices');
  expect(body).toMatchObject({ code: 'rate_limited', retryAfterSeconds: Number(headers.get('retry-after')) });
  expect(body.retryAfterSeconds).toBeGreaterThan(3000);
});

test('two instances share one limit', async () => {
  const rateLimits = { general: 150 };
  const { server, device } = await startServerForTest({ rateLimits });
  const second = await startServerForTest({ rateLimits, databaseUrl: server.databaseUrl });
  const clients = [device, createDeviceClient(second.server.url, device.token)];
  expect(await countStatuses(400, (index) => sendRequest(clients[index % 2]!))).toEqual({
    200: 150,
    429: 250,
  });
});

test("one device's flood does not limit another", async () => {
  const { server, device } = await startServerForTest({ rateLimits: { general: 2 } });
  expect(await countStatuses(3, () => sendRequest(device))).toEqual({ 200: 2, 429: 1 });
  expect((await sendRequest(await server.registerDevice())).status).toBe(200);
});

test('a new device does not reset the mail limit of its address', async () => {
  const { server, device } = await startServerForTest({ rateLimits: { mail: 1 } });
  await device.post('/mail/test', {});
  expect((await (await server.registerDevice()).post('/mail/send', {})).status).toBe(429);
});

test('a counter restarts after its window', async () => {
  const { server, device } = await startServerForTest({ rateLimits: { general: 3 } });
  await countStatuses(2, () => sendRequest(device));
  await server.query('UPDATE rate_counters SET expires_at = now()');
  expect(await countStatuses(4, () => sendRequest(device))).toEqual({ 200: 3, 429: 1 });
});

test('X-Forwarded-For is ignored by default', async () => {
  const { server } = await startServerForTest({ rateLimits: { register: 1 } });
  expect(await registerFrom(server.url, ['192.0.2.1'])).toEqual([429]);
});

test('behind a trusted proxy, each IPv4 address and IPv6 /64 has its own counter', async () => {
  const { server } = await startServerForTest({ rateLimits: { register: 1 }, trustedProxies: ['127.0.0.1'] });
  expect(await registerFrom(server.url, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([200, 200, 429]);
  expect(await registerFrom(server.url, ['2001:db8::1', '2001:db8:0:1::1', '2001:db8::2'])).toEqual([
    200, 200, 429,
  ]);
});

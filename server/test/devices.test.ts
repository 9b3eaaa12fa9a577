import { expect, test } from 'vitest';
import { createDeviceClient } from '../../dev/server/deviceClient.ts';
import { shareTestServer, startServerForTest } from './support/testServer.ts';

const shared = shareTestServer();

test('each device gets its own 256-bit token', async () => {
  const { token } = await shared.server.registerDevice();
  expect(token).toMatch(/^[\w-]{43}$/);
  expect(token).not.toBe(shared.device.token);
});

test('the database does not hold the token', async () => {
  const rows = await shared.server.query('SELECT * FROM devices');
  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toContain(shared.device.token);
});

test('a token works on another instance', async () => {
  const { server } = await startServerForTest({ databaseUrl: shared.server.databaseUrl });
  const reply = await createDeviceClient(server.url, shared.device.token).post('/media', { urls: [] });
  expect(reply.status).toBe(200);
});

test('an unknown token is refused', async () => {
  const reply = await createDeviceClient(shared.server.url, 'unknown').post('/media', { urls: [] });
  expect(reply).toMatchObject({ status: 401, body: { code: 'device_unknown' } });
});

test('a device that has not connected for 180 days is deleted, with its credentials', async () => {
  const { server } = await startServerForTest();
  await server.query("INSERT INTO credentials SELECT gen_random_uuid(), id, 'service', '' FROM devices");
  await server.query("UPDATE devices SET seen_at = now() - interval '181 days'");
  await server.registerDevice();
  await startServerForTest({ databaseUrl: server.databaseUrl });
  expect(await server.query('SELECT FROM devices')).toHaveLength(2);
  expect(await server.query('SELECT FROM credentials')).toEqual([]);
});

test('a request postpones the expiry of its device', async () => {
  const { server, device } = await startServerForTest();
  await server.query("UPDATE devices SET seen_at = now() - interval '179 days'");
  await device.get('/services');
  expect(await server.query("SELECT FROM devices WHERE seen_at > now() - interval '1 day'")).toHaveLength(1);
});

test('only three routes answer without a token', async () => {
  const { paths } = (await shared.device.get('/docs-json')).body;
  const publicRoutes = [];
  for (const path of Object.keys(paths)) {
    for (const method of Object.keys(paths[path])) {
      const { status } = await fetch(shared.server.url + path, { method });
      if (status !== 401) publicRoutes.push(`${method} ${path}`);
    }
  }
  expect(publicRoutes.sort()).toEqual(['get /health', 'get /media/{id}', 'post /devices']);
});

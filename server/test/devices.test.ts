import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from './support/testServer.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('each device gets its own token', async () => {
  const [first, second] = await Promise.all([server.registerDevice(), server.registerDevice()]);
  expect(first.token).toMatch(/^[\w-]{43}$/);
  expect(second.token).not.toBe(first.token);
});

test('the database does not hold the token', async () => {
  const { token } = await server.registerDevice();
  expect(JSON.stringify(await server.query('SELECT * FROM devices'))).not.toContain(token);
});

test('the health check needs no token', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
});

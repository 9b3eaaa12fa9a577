import type { ServerResponse } from 'node:http';
import { expect, test } from 'vitest';
import { startHttpServer } from '../../test/backend/httpServer';
import { createMemorySecretStore } from '../../test/library/testDevice';
import { createBackendApi } from './createBackendApi';

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Issues the tokens "1", "2" and so on, and accepts only `validToken`. */
async function startBackend(validToken: string) {
  let registrationCount = 0;
  const server = await startHttpServer((request, response) => {
    if (request.url === '/devices') sendJson(response, 200, { token: String(++registrationCount) });
    else if (request.headers.authorization === `Bearer ${validToken}`) sendJson(response, 200, []);
    else sendJson(response, 401, { code: 'device_unknown', message: 'Unknown token.' });
  });
  return { url: server.url, getRegistrationCount: () => registrationCount };
}

function createApi(baseUrl: string, secrets = createMemorySecretStore()) {
  return createBackendApi({ secrets, getBaseUrl: () => baseUrl, isOnline: () => true });
}

test('the device token is reused after a relaunch', async () => {
  const backend = await startBackend('1');
  const secrets = createMemorySecretStore();

  await createApi(backend.url, secrets).listServices();
  await createApi(backend.url, secrets).listServices();

  expect(backend.getRegistrationCount()).toBe(1);
});

test("one backend never receives another's token", async () => {
  const [first, second] = [await startBackend('1'), await startBackend('1')];
  const secrets = createMemorySecretStore();

  await createApi(first.url, secrets).listServices();
  await createApi(second.url, secrets).listServices();

  expect(second.getRegistrationCount()).toBe(1);
});

test('concurrent requests with an unknown token share one new registration', async () => {
  const backend = await startBackend('2');
  const api = createApi(backend.url);

  await Promise.all([api.listServices(), api.listServices(), api.listServices()]);

  expect(backend.getRegistrationCount()).toBe(2);
});

test('a request registers again only once', async () => {
  const backend = await startBackend('never issued');

  await expect(createApi(backend.url).listServices()).rejects.toMatchObject({
    failure: { code: 'device_unknown' },
  });
  expect(backend.getRegistrationCount()).toBe(2);
});

test("an error of the binary relay route keeps the backend's code", async () => {
  const backend = await startBackend('never issued');
  const request = { url: 'https://blog.example/feed', etag: null, lastModified: null };

  await expect(createApi(backend.url).relayFeed(request)).rejects.toMatchObject({
    failure: { code: 'device_unknown' },
  });
});

test.each([200, 502])('a web page with status %i means that the backend is unreachable', async (status) => {
  const portal = await startHttpServer((_request, response) =>
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<p>Sign in</p>'),
  );

  await expect(createApi(portal.url).listServices()).rejects.toMatchObject({
    failure: { code: 'backend_unreachable' },
  });
});

import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import type { ServerOptions } from '../src/index.ts';
import { OutboundClient, type OutboundRequest } from '../src/outbound/outboundClient.ts';
import { OutboundGuard } from '../src/outbound/outboundGuard.ts';
import { serveRedirect, serveResponse } from './support/documents.ts';
import { startLoopbackServer } from './support/loopbackServer.ts';

const options: ServerOptions = {
  databaseUrl: '',
  secret: '',
  port: 0,
  outboundPolicy: () => ({ service: ['127.0.0.1'], content: ['127.0.0.1'] }),
};
const guard = new OutboundGuard(options);
afterAll(() => guard.onApplicationShutdown());

const LOGIN_REQUEST = {
  purpose: 'service',
  method: 'POST',
  headers: { 'x-auth-token': 'token' },
  body: 'password',
} as const;

function sendRequest(url: string, overrides: Partial<OutboundRequest> = {}) {
  return new OutboundClient(guard, options).sendRequest({
    url,
    purpose: 'content',
    callerAddress: '127.0.0.1',
    ...overrides,
  });
}

test.each([301, 302, 307, 308])(
  'a service request does not follow a %i to another origin',
  async (status) => {
    const target = await serveResponse('');
    const service = await serveRedirect(target.url, status);
    await expect(sendRequest(service.url, LOGIN_REQUEST)).rejects.toThrow('redirects to another address');
    expect(target.requests).toHaveLength(0);
  },
);

test('a service request keeps its method, headers and body within its origin', async () => {
  const service = await startLoopbackServer(async (request, response) => {
    if (request.url === '/api') response.writeHead(301, { location: '/api/' }).end();
    else response.end(`${request.method} ${request.headers['x-auth-token']} ${await text(request)}`);
  });
  expect((await sendRequest(`${service.url}/api`, LOGIN_REQUEST)).body.toString()).toBe(
    'POST token password',
  );
});

test.each([302, 303])('a write that is answered with a %i does not succeed as a GET', async (status) => {
  const service = await startLoopbackServer((request, response) => {
    if (request.url === '/api') response.writeHead(status, { location: '/login' }).end();
    else response.end('{}');
  });
  await expect(sendRequest(`${service.url}/api`, LOGIN_REQUEST)).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});

test('large responses are refused once those in flight fill the shared budget', async () => {
  const body = Buffer.alloc(15 * 1024 * 1024);
  const site = await startLoopbackServer((_request, response) => response.write(body));
  const requests = Array.from({ length: 8 }, () => sendRequest(site.url));
  await expect(Promise.race(requests)).rejects.toMatchObject({ code: 'rate_limited' });
  await site.close();
  await Promise.allSettled(requests);
  expect((await sendRequest((await serveResponse(body)).url)).body).toHaveLength(body.length);
});

test("a URL's username and password reach only its own origin", async () => {
  const target = await serveResponse('');
  const site = await serveRedirect(target.url);
  await sendRequest(`http://reader:p%40ss@${site.host}/`);
  expect(site.requests[0]!.headers.authorization).toBe(`Basic ${btoa('reader:p@ss')}`);
  expect(target.requests[0]!.headers.authorization).toBeUndefined();
});

test.each(['POST', 'PUT', 'DELETE'] as const)('a %s needs no body', async (method) => {
  const service = await serveResponse('', {}, 204);
  expect((await sendRequest(service.url, { method })).status).toBe(204);
});

test('consecutive requests share a connection', async () => {
  const site = await serveResponse('body');
  await sendRequest(site.url);
  await sendRequest(site.url);
  expect(site.requests[1]!.socket).toBe(site.requests[0]!.socket);
});

test('a GET is repeated if the server closes the reused connection', async () => {
  const site = await startLoopbackServer((request, response) => {
    if (site.requests.length === 2) request.socket.destroy();
    else response.end('body');
  });
  await sendRequest(site.url);
  expect((await sendRequest(site.url)).body.toString()).toBe('body');
});

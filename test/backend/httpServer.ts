import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts a loopback server that lasts until the test ends. A test can replace `handleRequest`. */
export async function startHttpServer(handleRequest: RequestListener) {
  const site = { url: '', requests: [] as IncomingMessage[], handleRequest };
  const server = createServer((request, response) => {
    site.requests.push(request);
    site.handleRequest(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  site.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return site;
}

import { once } from 'node:events';
import http, { type IncomingMessage, type RequestListener } from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts an HTTP server, or an HTTPS server given `tls`, that closes when the current test finishes. */
export async function startLoopbackServer(
  handleRequest: RequestListener,
  tls?: { key: string; cert: string },
) {
  const server = tls ? https.createServer(tls, handleRequest) : http.createServer(handleRequest);
  const requests: IncomingMessage[] = [];
  server.prependListener('request', (request) => requests.push(request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => new Promise<void>((resolve) => server.close(() => resolve()).closeAllConnections());
  onTestFinished(close);
  const { port } = server.address() as AddressInfo;
  return {
    url: `${tls ? 'https' : 'http'}://127.0.0.1:${port}`,
    host: `127.0.0.1:${port}`,
    port,
    requests,
    close,
  };
}

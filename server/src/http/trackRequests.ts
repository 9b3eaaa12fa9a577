import type { Server } from 'node:http';

const DRAIN_TIMEOUT_MS = 25_000;

/**
 * Counts the requests in flight on `server`, and returns a function that closes it after the last one.
 * `server.close()` alone also waits for every keep-alive connection that was busy or still unused.
 */
export function trackRequests(server: Server): () => Promise<void> {
  let activeCount = 0;
  const closeIfDrained = (): void => {
    if (!server.listening && activeCount === 0) server.closeAllConnections();
  };

  server.on('request', (_request, response) => {
    activeCount += 1;
    response.once('close', () => {
      activeCount -= 1;
      closeIfDrained();
    });
  });

  return async () => {
    server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
    const closed = new Promise((resolve) => server.close(resolve));
    const timer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    closeIfDrained();
    await closed;
    clearTimeout(timer);
  };
}

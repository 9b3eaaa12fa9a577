import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { createScratchDatabase, queryDatabase } from '../../../dev/server/database.ts';
import { registerDevice, type DeviceClient } from '../../../dev/server/deviceClient.ts';
import { startServer, type ServerOptions } from '../../src/index.ts';

export const TEST_SECRET = 'kP3vX8qLw1Zr6TnYb0HsJd5FgA9mCe2U';
const LOOPBACK = ['127.0.0.0/8', '::1'];

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a backend that may reach loopback, on a scratch database unless `options` names one. */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  const database = options.databaseUrl ? undefined : await createScratchDatabase();
  const databaseUrl = options.databaseUrl ?? database!.url;
  const server = await startServer({
    secret: TEST_SECRET,
    host: '127.0.0.1',
    port: 0,
    outboundPolicy: () => ({ service: LOOPBACK, content: LOOPBACK }),
    rateLimits: { signIn: 100_000 },
    parseTimeoutMs: 50_000,
    // Nest warns about every second data source in one process.
    logLevels: ['error'],
    ...options,
    databaseUrl,
  });
  return {
    url: server.url,
    databaseUrl,
    registerDevice: () => registerDevice(server.url),
    query: (sql: string, parameters?: unknown[]) => queryDatabase(databaseUrl, sql, parameters),
    close: async () => {
      await server.close();
      await database?.drop();
    },
  };
}

/** Starts a backend with one registered device, for the current test only. */
export async function startServerForTest(options: Partial<ServerOptions> = {}) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return { server, device: await server.registerDevice() };
}

/** Starts a backend with one registered device, shared by the tests of the current file. */
export function shareTestServer(options: Partial<ServerOptions> = {}) {
  const shared = {} as { server: TestServer; device: DeviceClient };
  beforeAll(async () => {
    shared.server = await startTestServer(options);
    shared.device = await shared.server.registerDevice();
  });
  afterAll(() => shared.server.close());
  return shared;
}

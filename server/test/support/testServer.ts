import { createScratchDatabase, queryDatabase } from '../../../dev/server/database.ts';
import { registerDevice } from '../../../dev/server/deviceClient.ts';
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

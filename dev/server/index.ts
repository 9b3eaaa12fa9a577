import type { ServerOptions } from '@riffle/server';
import { createScratchDatabase } from './database.ts';
import { startDevServer } from './devServer.ts';
import { startStandIns, type StandIns } from './standIns.ts';

export interface DevBackend extends StandIns {
  url: string;
  databaseUrl: string;
  /** Stops only the backend. The stand-ins and the database keep their state. */
  stopServer: () => Promise<void>;
  /** Starts the backend again at the same `url`. */
  restartServer: () => Promise<void>;
}

/** Starts the stand-ins and a backend on loopback. Without `databaseUrl`, a scratch database lasts until `close`. */
export async function startDevBackend(options: Partial<ServerOptions> = {}): Promise<DevBackend> {
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: undefined }
    : await createScratchDatabase();
  const standIns = await startStandIns();
  const releaseDependencies = (): Promise<unknown> => Promise.all([standIns.close(), database.drop?.()]);
  const serverOptions = { host: '127.0.0.1', ...options, databaseUrl: database.url };
  let server = await startDevServer(standIns.config, serverOptions).catch(async (error: unknown) => {
    await releaseDependencies();
    throw error;
  });

  return {
    ...standIns,
    url: server.url,
    databaseUrl: database.url,
    stopServer: () => server.close(),
    restartServer: async () => {
      await server.close();
      server = await startDevServer(standIns.config, {
        ...serverOptions,
        port: Number(new URL(server.url).port),
      });
    },
    close: async () => {
      await server.close();
      await releaseDependencies();
    },
  };
}

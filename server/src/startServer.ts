import 'reflect-metadata';
import type { AddressInfo } from 'node:net';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.ts';
import { openDatabase } from './database/openDatabase.ts';
import { configureHttp } from './http/configureHttp.ts';
import { trackRequests } from './http/trackRequests.ts';
import type { ServerOptions } from './options.ts';

export interface RunningServer {
  url: string;
  /** Stops accepting connections, waits for requests in flight, then releases every resource. */
  close: () => Promise<void>;
}

function formatUrl({ address, family, port }: AddressInfo): string {
  if (address === '::' || address === '0.0.0.0') return `http://localhost:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const dataSource = await openDatabase(options.databaseUrl);
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(options, dataSource), {
    abortOnError: false,
    bodyParser: false,
    logger: options.logLevels ?? ['fatal', 'error', 'warn'],
  });
  const httpServer = app.getHttpServer();
  const drainRequests = trackRequests(httpServer);
  try {
    configureHttp(app, options);
    await (options.host ? app.listen(options.port, options.host) : app.listen(options.port));
  } catch (error) {
    await app.close();
    throw error;
  }

  let closing: Promise<unknown> | undefined;
  return {
    url: formatUrl(httpServer.address() as AddressInfo),
    close: async () => {
      closing ??= drainRequests().then(() => app.close());
      await closing;
    },
  };
}

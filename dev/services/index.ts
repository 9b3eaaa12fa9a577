import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SERVICE_IDS, SERVICES, type ServiceId } from '@riffle/contract';
import express from 'express';
import type { SampleFeed } from '../sites/index.ts';
import type { Protocol } from './protocol.ts';
import { feedbin } from './protocols/feedbin.ts';
import { createFeedly } from './protocols/feedly.ts';
import { createGoogleReader, createInoreader } from './protocols/googleReader.ts';
import { BAZQUX, FRESHRSS, THE_OLD_READER } from './protocols/googleReaderDialects.ts';
import { createInstapaper } from './protocols/instapaper.ts';
import { miniflux } from './protocols/miniflux.ts';
import { newsblur } from './protocols/newsblur.ts';
import { nextcloud } from './protocols/nextcloud.ts';
import { createReadeck } from './protocols/readeck.ts';
import { ttrss } from './protocols/ttrss.ts';
import { wallabag } from './protocols/wallabag.ts';
import { createRouter } from './router.ts';
import { createSampleAccountSeed, toFeedSeed } from './sampleAccounts.ts';
import type { AccountSeed } from './seed.ts';
import { OAUTH_CLIENT, StandInUser } from './user.ts';

export { signInUser } from './signIn.ts';
export type { AccountSeed, ArticleSeed, FeedSeed } from './seed.ts';
export type { Faults, StandInUser } from './user.ts';

export interface StandInOptions {
  /** Defaults to an ephemeral port. */
  port?: number;
  /** The IPv4 address to listen on. Defaults to loopback. */
  host?: string;
  /** Seeds the default users, and supplies the backlog when a user subscribes to one of these feeds. */
  sampleFeeds?: SampleFeed[];
}

export interface StandInService {
  serverUrl: string;
  /** The default test user. */
  user: StandInUser;
  oauthClient: typeof OAUTH_CLIENT | undefined;
}

export interface StandInServices {
  /** The origin. Each service is served under its id. */
  url: string;
  services: Record<ServiceId, StandInService>;
  /** The backend's `services` option. */
  serviceOptions: {
    baseUrls: Record<ServiceId, string>;
    oauthClients: Record<ServiceId, StandInService['oauthClient']>;
    websiteUrl: string;
  };
  createUser(service: ServiceId, seed?: AccountSeed): StandInUser;
  close(): Promise<void>;
}

const LOOPBACK_ADDRESS = '127.0.0.1';

function createProtocols(): Record<ServiceId, Protocol> {
  return {
    feedbin,
    feedly: createFeedly(),
    inoreader: createInoreader(),
    newsblur,
    theoldreader: createGoogleReader(THE_OLD_READER),
    bazqux: createGoogleReader(BAZQUX),
    freshrss: createGoogleReader(FRESHRSS),
    miniflux,
    ttrss,
    nextcloud,
    instapaper: createInstapaper(),
    wallabag,
    readeck: createReadeck(),
  };
}

function mapServices<Value>(getValue: (service: ServiceId) => Value): Record<ServiceId, Value> {
  return Object.fromEntries(SERVICE_IDS.map((id) => [id, getValue(id)])) as Record<ServiceId, Value>;
}

/** Starts one HTTP server that stands in for every sync service. */
export async function startStandInServices({
  port = 0,
  host = LOOPBACK_ADDRESS,
  sampleFeeds = [],
}: StandInOptions = {}): Promise<StandInServices> {
  const protocols = createProtocols();
  const users = mapServices((): StandInUser[] => []);
  const catalog = sampleFeeds.map(toFeedSeed);
  const app = express().disable('etag');
  for (const id of SERVICE_IDS) app.use(`/${id}`, createRouter(protocols[id], users[id], catalog));
  // An idle connection stays open, so a client can never reuse one just as it closes.
  const server = createServer({ keepAliveTimeout: 0 }, app).listen(port, host);
  await once(server, 'listening');
  const url = `http://${host.replace('0.0.0.0', LOOPBACK_ADDRESS)}:${(server.address() as AddressInfo).port}`;

  function createUser(id: ServiceId, seed: AccountSeed = {}): StandInUser {
    const user = new StandInUser(id, users[id].length + 1, `${url}/${id}`, seed, protocols[id]);
    users[id].push(user);
    return user;
  }

  const services = mapServices((id) => ({
    serverUrl: `${url}/${id}`,
    user: createUser(id, createSampleAccountSeed(id, catalog)),
    oauthClient: SERVICES[id].oauth === 'operatorClient' ? OAUTH_CLIENT : undefined,
  }));
  return {
    url,
    services,
    serviceOptions: {
      baseUrls: mapServices((id) => services[id].serverUrl),
      oauthClients: mapServices((id) => services[id].oauthClient),
      websiteUrl: 'https://riffle.example',
    },
    createUser,
    close: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
  };
}

import type { ServiceDefinition } from '@riffle/contract';
import type { Adapter, ServiceClient } from '../adapter.ts';
import type { ServiceHttp } from '../serviceHttp.ts';

/** A signed-in account, for the duration of one backend request. */
export interface Connection {
  service: ServiceDefinition;
  adapter: Adapter;
  client: ServiceClient;
  http: ServiceHttp;
  /** The same for one user of one server, across sign-ins. */
  accountKey: string;
  /** Returns the URL at the end of a feed's redirects, or `feedUrl` if the backend cannot fetch it. */
  resolveFeedUrl(feedUrl: string): Promise<string>;
}

/** Runs `action`, and runs it once more with a renewed token if the service refuses the stored one. */
export type ConnectionRunner = <Result>(
  action: (connection: Connection) => Promise<Result>,
) => Promise<Result>;

import type { ServiceDefinition } from '@riffle/contract';

import type { FeedClient, SessionApi, SyncApi } from '@/api/backendApi';
import type { TokenStore } from '@/api/tokenStore';
import type { Database } from '@/db/schema';
import type { Account } from '@/domain/accounts';

/** What a write can change. Queries name the topics that they depend on. */
export type Topic = 'accounts' | 'tree' | 'articles' | 'queue' | 'search';

/** Everything that sync needs from the device, handed in so that it also runs under Node. */
export interface SyncEnvironment extends FeedClient {
  db: Database;
  api: SyncApi & Pick<SessionApi, 'signOut'>;
  tokens: TokenStore;
  hashBytes: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
  isOnline: () => boolean;
  getTime: () => number;
  /** Returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
  /** `null` keeps read articles for ever. */
  getRetentionDays: () => number | null;
  notifyChange: (topics: readonly Topic[]) => void;
  /** Receives errors of work that no caller awaits. */
  reportError: (error: unknown) => void;
}

export type SyncProgress =
  | { phase: 'sending' }
  | { phase: 'pulling'; articleCount: number }
  | { phase: 'fetching'; fetchedCount: number; feedCount: number };

export interface SyncRequest {
  /** `ifDue` pulls within the service's quota; `none` only sends. */
  pull: 'none' | 'ifDue' | 'always';
  /** Sends a failed change now, without waiting for its next attempt. */
  skipsBackoff: boolean;
}

/** One run of one account. */
export interface SyncRun extends SyncEnvironment {
  account: Account;
  request: SyncRequest;
  reportProgress: (progress: SyncProgress) => void;
}

export interface BackendRun extends SyncRun {
  tokenRef: string;
  service: ServiceDefinition;
}

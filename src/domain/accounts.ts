import { SERVICES, type ServiceId } from '@riffle/contract';

import type { Failure } from './failures';

export type AccountService = ServiceId | 'local';
export type AccountStatus = 'ok' | 'authFailed' | 'offline';

export interface Account {
  id: number;
  service: AccountService;
  serverUrl: string | null;
  username: string;
  /** The service's id of the user; empty for a Local account. */
  userId: string;
  status: AccountStatus;
  /** Why the last sync failed; `null` if it succeeded. */
  lastFailure: Failure | null;
  /** The end of the last complete pull. */
  lastSyncAt: number | null;
  /** No request is made before this time, after a 429. */
  pausedUntil: number | null;
  cursor: string | null;
  treeDigest: string | null;
  /** `null` makes the next sync a full check. */
  lastFullCheckAt: number | null;
}

export function isReadLaterService(service: AccountService): boolean {
  return service !== 'local' && SERVICES[service].kind === 'readLater';
}

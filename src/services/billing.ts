import type { Entitlement } from '@/domain/premium';

/**
 * The app store's billing. Each method resolves with the store's current entitlement, and rejects if the store
 * cannot be reached: it must not answer from a stale cache.
 */
export interface Billing {
  /** Resolves with the unchanged entitlement if the user cancels. */
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

import { getPremiumStatus, type Entitlement, type PremiumStatus } from '@/domain/premium';
import { createPersistedStore } from './createPersistedStore';

interface EntitlementState {
  /** The status when Billing last answered. The clock alone never changes it, so being offline is never expiry. */
  status: PremiumStatus;
  expiresAt: number | null;
}

export const useEntitlementStore = createPersistedStore<EntitlementState>(
  { name: 'entitlement', version: 1 },
  () => ({ status: 'free', expiresAt: null }),
);

export function saveEntitlement(entitlement: Entitlement): PremiumStatus {
  const status = getPremiumStatus(entitlement, Date.now());
  useEntitlementStore.setState({ status, expiresAt: entitlement.expiresAt });
  return status;
}

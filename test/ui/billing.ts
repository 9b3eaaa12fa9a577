import { jest } from '@jest/globals';
import type { PremiumStatus } from '@/domain/premium';
import { setAppOptions } from '@/services/appOptions';
import { saveEntitlement } from '@/stores/entitlementStore';
import { createEntitlement } from '../../dev/app/localEntitlement';

export function setPremiumStatus(status: PremiumStatus) {
  saveEntitlement(createEntitlement(status));
}

/** Injects a Billing whose methods all resolve with an entitlement of `status`. */
export function mockBilling(status: PremiumStatus) {
  const createMethod = () => jest.fn(async () => createEntitlement(status));
  const billing = { purchase: createMethod(), restore: createMethod(), getEntitlement: createMethod() };
  setAppOptions({ billing });
  return billing;
}

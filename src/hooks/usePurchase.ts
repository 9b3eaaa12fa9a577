import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PremiumStatus } from '@/domain/premium';
import type { Billing } from '@/services/billing';
import { playHaptic } from '@/services/haptics';
import { saveEntitlement } from '@/stores/entitlementStore';

type BillingOperation = 'purchase' | 'restore';

/** Runs a purchase or restore, and stores the entitlement that results. */
export function usePurchase(billing: Billing): UseMutationResult<PremiumStatus, Error, BillingOperation> {
  return useMutation({
    mutationFn: async (operation: BillingOperation) => saveEntitlement(await billing[operation]()),
    onSuccess: (status) => {
      if (status === 'premium') playHaptic('success');
    },
  });
}

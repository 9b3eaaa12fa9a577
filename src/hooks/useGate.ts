import { router } from 'expo-router';
import { useMemo } from 'react';
import { getFeatureAccess, type FeatureAccess, type PremiumFeature } from '@/domain/premium';
import { useEntitlementStore } from '@/stores/entitlementStore';

export interface Gate extends FeatureAccess {
  /** Calls `run` now if the feature can be viewed; otherwise opens Premium. */
  requireView(run: () => void): void;
  /** Calls `run` now if the feature can be edited; otherwise opens Premium. */
  requireEdit(run: () => void): void;
  openPremium(): void;
}

export function useGate(feature: PremiumFeature): Gate {
  const status = useEntitlementStore((state) => state.status);

  return useMemo(() => {
    const access = getFeatureAccess(feature, status);
    const openPremium = (): void => router.navigate({ pathname: '/premium', params: { feature } });
    return {
      ...access,
      requireView: (run) => (access.canView ? run() : openPremium()),
      requireEdit: (run) => (access.canEdit ? run() : openPremium()),
      openPremium,
    };
  }, [feature, status]);
}

import { registerDevMenuItems } from 'expo-dev-client';
import { setPremiumStatus } from './localBilling';

/** Adds one item per premium status to the development build's menu. */
export function registerPremiumSwitch(): void {
  void registerDevMenuItems(
    (['free', 'premium', 'expired'] as const).map((status) => ({
      name: `Set entitlement: ${status}`,
      callback: () => void setPremiumStatus(status),
      shouldCollapse: true,
    })),
  );
}

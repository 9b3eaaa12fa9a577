import { AppState } from 'react-native';
import { saveEntitlement, useEntitlementStore } from '@/stores/entitlementStore';
import { getAppOptions } from './appOptions';

const EXPIRY_CHECK_INTERVAL_MS = 30_000;

/** Reads the entitlement from Billing. If the store is unreachable, the last confirmed status stays in effect. */
export async function refreshEntitlement(): Promise<void> {
  const { billing } = getAppOptions();
  if (!billing) return;
  try {
    saveEntitlement(await billing.getEntitlement());
  } catch (error) {
    console.warn('Billing.getEntitlement failed; keeping the last confirmed entitlement.', error);
  }
}

function isExpiryDue(): boolean {
  const { status, expiresAt } = useEntitlementStore.getState();
  return status === 'premium' && expiresAt !== null && expiresAt <= Date.now();
}

/** Refreshes now, on each return to the app, and once the expiry date has passed. Returns a stop function. */
export function watchEntitlement(): () => void {
  void refreshEntitlement();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshEntitlement();
  });
  const interval = setInterval(() => {
    if (isExpiryDue()) void refreshEntitlement();
  }, EXPIRY_CHECK_INTERVAL_MS);

  return () => {
    subscription.remove();
    clearInterval(interval);
  };
}

import { setPremiumStatus } from './localBilling';

/** Exposes `setPremiumStatus('free' | 'premium' | 'expired')` to the browser console and to browser tests. */
export function registerPremiumSwitch(): void {
  Object.assign(window, { setPremiumStatus });
}

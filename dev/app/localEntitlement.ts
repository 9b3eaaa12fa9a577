import type { Entitlement, PremiumStatus } from '@/domain/premium';
import { DAY_MS } from '@/domain/time';

export const LOCAL_ENTITLEMENT_KEY = 'riffle.dev.entitlement';

const PRODUCT_ID = 'riffle.premium.yearly';

export function createEntitlement(status: PremiumStatus): Entitlement {
  const expiresAt = { free: null, premium: Date.now() + 365 * DAY_MS, expired: Date.now() - DAY_MS }[status];
  return { isPremium: status === 'premium', expiresAt, productId: PRODUCT_ID };
}

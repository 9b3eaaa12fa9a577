export interface Entitlement {
  isPremium: boolean;
  /** Epoch milliseconds. A lapsed subscription keeps its date; `null` if there has never been one. */
  expiresAt: number | null;
  productId: string;
}

export type PremiumStatus = 'free' | 'premium' | 'expired';

/** Every premium feature, and what is left of it after expiry. A feature not listed here is free. */
const PREMIUM_GATES = {
  addFeed: { afterExpiry: 'locked' },
  feedManagement: { afterExpiry: 'readOnly' },
  hotLinks: { afterExpiry: 'readOnly' },
  frequencyViews: { afterExpiry: 'readOnly' },
  textMode: { afterExpiry: 'readOnly' },
  urlActions: { afterExpiry: 'readOnly' },
  emailTemplates: { afterExpiry: 'readOnly' },
  customTheme: { afterExpiry: 'readOnly' },
  appIcons: { afterExpiry: 'readOnly' },
} as const satisfies Record<string, { afterExpiry: 'locked' | 'readOnly' }>;

export type PremiumFeature = keyof typeof PREMIUM_GATES;

export const PREMIUM_FEATURES = Object.keys(PREMIUM_GATES) as PremiumFeature[];

export interface FeatureAccess {
  canView: boolean;
  canEdit: boolean;
}

export function getPremiumStatus({ isPremium, expiresAt }: Entitlement, now: number): PremiumStatus {
  if (expiresAt === null) return isPremium ? 'premium' : 'free';
  return isPremium && expiresAt > now ? 'premium' : 'expired';
}

export function getFeatureAccess(feature: PremiumFeature, status: PremiumStatus): FeatureAccess {
  const canEdit = status === 'premium';
  const isReadOnly = status === 'expired' && PREMIUM_GATES[feature].afterExpiry === 'readOnly';
  return { canView: canEdit || isReadOnly, canEdit };
}

import { describe, expect, test } from 'vitest';
import { getFeatureAccess, getPremiumStatus, PREMIUM_FEATURES } from './premium';

const NOW = Date.UTC(2027, 0, 1);

test.each([
  { isPremium: false, expiresAt: null, expected: 'free' },
  { isPremium: true, expiresAt: null, expected: 'premium' },
  { isPremium: true, expiresAt: NOW + 1, expected: 'premium' },
  { isPremium: true, expiresAt: NOW, expected: 'expired' },
  { isPremium: false, expiresAt: NOW - 1, expected: 'expired' },
  { isPremium: false, expiresAt: NOW + 1, expected: 'expired' },
])('isPremium $isPremium with expiresAt $expiresAt is $expected', ({ expected, ...entitlement }) => {
  expect(getPremiumStatus({ ...entitlement, productId: 'yearly' }, NOW)).toBe(expected);
});

describe.each(PREMIUM_FEATURES)('%s', (feature) => {
  test('is locked when free', () => {
    expect(getFeatureAccess(feature, 'free')).toEqual({ canView: false, canEdit: false });
  });

  test('is unlocked when premium', () => {
    expect(getFeatureAccess(feature, 'premium')).toEqual({ canView: true, canEdit: true });
  });

  test('shows any data it has, read-only, when expired', () => {
    expect(getFeatureAccess(feature, 'expired')).toEqual({ canView: feature !== 'addFeed', canEdit: false });
  });
});

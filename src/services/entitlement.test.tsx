import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { mockBilling } from '../../test/ui/billing';
import { watchEntitlement } from './entitlement';

const HOUR_MS = 3_600_000;
const getStatus = () => useEntitlementStore.getState().status;

let billing: ReturnType<typeof mockBilling>;
let stopWatching: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  billing = mockBilling('premium');
  billing.getEntitlement.mockResolvedValue({
    isPremium: true,
    expiresAt: Date.now() + HOUR_MS,
    productId: 'yearly',
  });
  stopWatching = watchEntitlement();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopWatching());

test('premium expires while the app is running', async () => {
  expect(getStatus()).toBe('premium');

  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

  expect(getStatus()).toBe('expired');
});

test('premium outlasts its expiry date while the store is unreachable', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  billing.getEntitlement.mockClear().mockRejectedValue(new Error('Network request failed'));

  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

  expect(billing.getEntitlement).toHaveBeenCalled();
  expect(getStatus()).toBe('premium');
});

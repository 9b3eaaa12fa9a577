import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { mockBilling, setPremiumStatus } from '../../../test/ui/billing';
import { pressButton, renderScreen } from '../../../test/ui/render';
import { PremiumScreen } from './PremiumScreen';

test('without Billing, says so and offers no purchase', () => {
  renderScreen(<PremiumScreen />);

  expect(screen.getByText('Purchases are not available in this build.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Get Premium|Restore/ })).toBeNull();
});

test.each(['Get Premium', 'Restore purchase'])('"%s" activates Premium', async (buttonName) => {
  mockBilling('premium');
  renderScreen(<PremiumScreen />);

  await pressButton(buttonName);

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  mockBilling('free');
  renderScreen(<PremiumScreen />);

  await pressButton('Restore purchase');

  expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
});

test('reports a store failure and allows another attempt', async () => {
  mockBilling('premium').purchase.mockRejectedValueOnce(new Error('Store unavailable'));
  renderScreen(<PremiumScreen />);

  await pressButton('Get Premium');
  await screen.findByText(/The store couldn't finish that/);
  await pressButton('Get Premium');

  expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
});

test('offers renewal after expiry', () => {
  mockBilling('expired');
  setPremiumStatus('expired');
  renderScreen(<PremiumScreen />);

  expect(screen.getByText('Premium has expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Renew Premium' })).toBeEnabled();
});

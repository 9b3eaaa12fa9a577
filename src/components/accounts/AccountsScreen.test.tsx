import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressKey } from '../../../test/ui/render';
import { createDevice, renderWithLibrary } from '../../../test/ui/renderWithLibrary';
import { AccountsScreen } from './AccountsScreen';

test('the empty state adds a Local account without calling the backend', async () => {
  const device = await createDevice();
  renderWithLibrary(<AccountsScreen />, device);

  await pressButton('Start with a Local account');

  expect(await screen.findByRole('button', { name: /^Local, On this device/ })).toBeTruthy();
  expect(device.backend.requests).toEqual([]);
});

test('the refresh key syncs the accounts', async () => {
  const device = await createDevice();
  await device.addAccount();
  renderWithLibrary(<AccountsScreen />, device);
  await screen.findByRole('button', { name: 'FreshRSS, reader, Not synced yet' });

  pressKey('r');

  await waitFor(() => expect(device.backend.listBodies('compareDigests')).toHaveLength(1));
});

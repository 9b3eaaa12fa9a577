import { afterEach, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { useNetworkStore } from '@/stores/networkStore';
import { pressButton } from '../../../test/ui/render';
import { createDevice, renderWithLibrary } from '../../../test/ui/renderWithLibrary';
import { SyncBanner } from './SyncBanner';

afterEach(() => act(() => useNetworkStore.setState({ isOnline: true })));

test('a refused sign-in outranks being offline, and opens that account’s form', async () => {
  const device = await createDevice();
  const { accountId } = await device.addAccount();
  device.backend.failureStatus = 401;
  await device.sync();
  useNetworkStore.setState({ isOnline: false });
  const router = renderWithLibrary(<SyncBanner />, device);

  await pressButton('Sign in again');

  expect(router.getPathname()).toBe('/account/sign-in');
  expect(router.getSearchParams()).toMatchObject({ accountId: String(accountId) });
});

test('offline, it says that changes are kept', async () => {
  useNetworkStore.setState({ isOnline: false });
  const device = await createDevice();
  await device.addAccount();
  renderWithLibrary(<SyncBanner />, device);
  expect(await screen.findByText(/Changes are saved here/)).toBeTruthy();
});

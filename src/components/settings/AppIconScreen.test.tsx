import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';
import { applyAppIcon } from '@/services/appIcon';
import { updateSettings } from '@/stores/settingsStore';
import { setPremiumStatus } from '../../../test/ui/billing';
import { renderScreen } from '../../../test/ui/render';
import { AppIconScreen } from './AppIconScreen';

jest.mock('expo-alternate-app-icons', () => ({ getAppIconName: jest.fn(), setAlternateAppIcon: jest.fn() }));

beforeEach(async () => {
  jest.mocked(getAppIconName).mockReturnValue(null);
  await applyAppIcon('default');
  jest.mocked(setAlternateAppIcon).mockClear();
});

async function chooseIcon(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
  if (Platform.OS !== 'android') return;
  const confirmButton = await screen.findByRole('button', { name: 'Change icon' });
  await act(async () => fireEvent.press(confirmButton));
}

test('a free reader sees the Premium offer in place of the icons', () => {
  renderScreen(<AppIconScreen />);

  expect(screen.getByTestId('locked-screen')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a premium reader changes the icon', async () => {
  setPremiumStatus('premium');
  renderScreen(<AppIconScreen />);

  await chooseIcon('Midnight');

  expect(await screen.findByRole('radio', { name: 'Midnight', checked: true })).toBeOnTheScreen();
  expect(setAlternateAppIcon).toHaveBeenCalledWith('Midnight');
});

test('a refused change shows an error and keeps the selection', async () => {
  setPremiumStatus('premium');
  jest.mocked(setAlternateAppIcon).mockRejectedValueOnce(new Error('Cancelled'));
  renderScreen(<AppIconScreen />);

  await chooseIcon('Midnight');

  expect(await screen.findByText(/^Couldn't change the icon/)).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Violet', checked: true })).toBeOnTheScreen();
});

test('after expiry, another alternative opens Premium', () => {
  setPremiumStatus('expired');
  const view = renderScreen(<AppIconScreen />);

  fireEvent.press(screen.getByRole('radio', { name: 'Sepia, Premium' }));

  expect(view.getPathname()).toBe('/premium');
  expect(setAlternateAppIcon).not.toHaveBeenCalled();
});

test('after expiry, the default icon can be restored', async () => {
  setPremiumStatus('expired');
  updateSettings({ appIcon: 'midnight' });
  renderScreen(<AppIconScreen />);

  await chooseIcon('Violet');

  expect(await screen.findByRole('radio', { name: 'Violet', checked: true })).toBeOnTheScreen();
  expect(setAlternateAppIcon).toHaveBeenCalledWith(null);
});

if (Platform.OS === 'android') {
  test('a second change from the same activity asks for a restart', async () => {
    setPremiumStatus('premium');
    await applyAppIcon('midnight');
    renderScreen(<AppIconScreen />);

    fireEvent.press(screen.getByRole('radio', { name: 'Sepia' }));

    expect(await screen.findByText(/^Close Riffle and open it again/)).toBeOnTheScreen();
    expect(setAlternateAppIcon).not.toHaveBeenCalledWith('Sepia');
  });
}

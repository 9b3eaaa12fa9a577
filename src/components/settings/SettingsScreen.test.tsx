import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS, updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { useSystemAccessibilityStore } from '@/stores/systemAccessibilityStore';
import { setPremiumStatus } from '../../../test/ui/billing';
import { pressButton, renderScreen } from '../../../test/ui/render';
import { SettingsScreen } from './SettingsScreen';
import { TextSettingsScreen } from './TextSettingsScreen';

test.each([
  ['markOnScroll', /^Mark read on scroll/],
  ['hideToolbars', /^Hide toolbars/],
  ['reduceMotion', /^Reduce motion/],
  ['disableSwipe', /^Disable article swipe/],
  ['disableHyphens', /^Disable hyphenation/],
  ['disablePullRefresh', /^Disable pull to refresh/],
] as const)('a labelled switch toggles %s', (setting, name) => {
  const expected = !DEFAULT_SETTINGS[setting];
  renderScreen(<SettingsScreen issueCount={0} />);

  fireEvent.press(screen.getByRole('switch', { name }));

  expect(useSettingsStore.getState()).toEqual({ ...DEFAULT_SETTINGS, [setting]: expected });
  expect(screen.getByRole('switch', { name, checked: expected })).toBeOnTheScreen();
});

test('Reduce motion is on and locked only while the system setting is on', () => {
  useSystemAccessibilityStore.setState({ isReduceMotionEnabled: true });
  renderScreen(<SettingsScreen issueCount={0} />);
  const name = /^Reduce motion/;
  expect(screen.getByRole('switch', { name, checked: true })).toBeDisabled();

  act(() => useSystemAccessibilityStore.setState({ isReduceMotionEnabled: false }));

  expect(screen.getByRole('switch', { name, checked: false })).toBeEnabled();
});

test('the retention sheet stores the chosen period', async () => {
  renderScreen(<SettingsScreen issueCount={0} />);

  await pressButton('Keep read articles, 90 days');
  fireEvent.press(await screen.findByRole('radio', { name: 'Forever', checked: false }));

  await screen.findByRole('button', { name: 'Keep read articles, Forever' });
  expect(useSettingsStore.getState().retentionDays).toBeNull();
});

test('the Sync issues row has its count in its label', () => {
  renderScreen(<SettingsScreen issueCount={3} />);

  expect(screen.getByRole('button', { name: 'Sync issues, 3' })).toBeOnTheScreen();
});

test.each([
  ['free', 'Share actions, Premium', '/premium'],
  ['premium', 'Share actions', '/actions'],
  ['expired', 'Share actions', '/actions'],
] as const)('when %s, the row "%s" opens %s', async (status, name, expectedPath) => {
  setPremiumStatus(status);
  const { getPathname } = renderScreen(<SettingsScreen issueCount={0} />);

  await pressButton(name);

  expect(getPathname()).toBe(expectedPath);
});

test.each([
  ['Smaller text', 13, 12],
  ['Larger text', 27, 28],
])('"%s" goes from %d to %d and stops', async (name, textSize, expected) => {
  updateSettings({ textSize });
  renderScreen(<TextSettingsScreen />);

  await pressButton(name);

  expect(screen.getByText(/^Where the water/)).toHaveStyle({ fontSize: expected });
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

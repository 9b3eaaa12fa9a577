import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { setPremiumStatus } from '../../../test/ui/billing';
import { pressButton, pressKey, renderRoutes } from '../../../test/ui/render';
import { TabBar } from './TabBar';

const getTab = (name: string) => screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });

function renderTabs({ hasAccount = true, mustReadCount = 0, issueCount = 0 } = {}) {
  return renderRoutes({
    '(tabs)/_layout': () => (
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} {...{ hasAccount, mustReadCount, issueCount }} />}
      />
    ),
    '(tabs)/index': () => null,
    '(tabs)/must-read': () => null,
    '(tabs)/accounts': () => null,
    '(tabs)/settings': () => null,
  });
}

test('pressing a tab selects it', () => {
  const { getPathname } = renderTabs();

  fireEvent.press(getTab('Accounts'));

  expect(getPathname()).toBe('/accounts');
  expect(getTab('Accounts')).toBeSelected();
  expect(getTab('Sources')).not.toBeSelected();
});

test("a tab's label includes its badge's exact count", () => {
  renderTabs({ mustReadCount: 1204, issueCount: 1 });

  expect(getTab('Must Read, 1,204 unread')).toHaveTextContent(/99\+/);
  expect(getTab('Settings, 1 sync issue')).toBeOnTheScreen();
});

test('Add feed and its shortcut are disabled without an account', () => {
  setPremiumStatus('premium');
  const { getPathname } = renderTabs({ hasAccount: false });

  pressKey('n');

  expect(screen.getByRole('button', { name: 'Add feed' })).toBeDisabled();
  expect(getPathname()).toBe('/');
});

test.each([
  ['free', '/premium'],
  ['premium', '/subscribe'],
  ['expired', '/premium'],
] as const)('when %s, Add feed opens %s', async (status, expectedPath) => {
  setPremiumStatus(status);
  const { getPathname } = renderTabs();

  await pressButton('Add feed');

  expect(getPathname()).toBe(expectedPath);
});

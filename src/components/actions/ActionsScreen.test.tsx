import { beforeEach, describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useShareActionStore } from '@/stores/shareActionStore';
import { setPremiumStatus } from '../../../test/ui/billing';
import { pressButton, renderScreen } from '../../../test/ui/render';
import { ActionDirectoryScreen } from './ActionDirectoryScreen';
import { ActionFormScreen } from './ActionFormScreen';
import { ActionImportScreen } from './ActionImportScreen';
import { ActionsScreen } from './ActionsScreen';

beforeEach(() => {
  const actions = ['Notes', 'Tasks'].map((name, id) => ({
    id,
    name,
    kind: 'url' as const,
    subject: '',
    template: 'x://',
  }));
  useShareActionStore.setState({ actions });
});

test('a free user sees the locked screen', () => {
  renderScreen(<ActionsScreen />);

  expect(screen.getByTestId('locked-screen')).toBeTruthy();
});

test.each([
  { status: 'premium', canReorder: true, pathname: '/actions/edit' },
  { status: 'expired', canReorder: false, pathname: '/premium' },
] as const)(
  'when $status, actions are listed and pressing one opens $pathname',
  async ({ status, canReorder, pathname }) => {
    setPremiumStatus(status);
    const view = renderScreen(<ActionsScreen />);
    expect(screen.queryByRole('button', { name: 'Reorder' }) !== null).toBe(canReorder);

    await pressButton(/^Notes/);

    expect(view.getPathname()).toBe(pathname);
  },
);

describe.each(['free', 'expired'] as const)('when %s, a link', (status) => {
  test.each(Object.entries({ ActionFormScreen, ActionDirectoryScreen, ActionImportScreen }))(
    'to %s shows the locked screen',
    (_name, EditingScreen) => {
      setPremiumStatus(status);
      renderScreen(<EditingScreen />);

      expect(screen.getByTestId('locked-screen')).toBeTruthy();
    },
  );
});

test('the directory leaves out apps that the platform lacks', () => {
  setPremiumStatus('premium');
  renderScreen(<ActionDirectoryScreen />);

  expect(screen.getByRole('button', { name: /^Todoist/ })).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^Things/ }) !== null).toBe(Platform.OS === 'ios');
});

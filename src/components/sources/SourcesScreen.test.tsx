import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { saveSearch } from '@/db/savedSearches';
import { refreshLibrary } from '@/hooks/libraryRefresh';
import { announceMessage } from '@/services/announce';
import { updateSettings } from '@/stores/settingsStore';
import { setSourcesMode, useSourcesLayoutStore } from '@/stores/sourcesLayoutStore';
import { setPremiumStatus } from '../../../test/ui/billing';
import { pressButton, pressKey } from '../../../test/ui/render';
import { createDevice, renderWithLibrary } from '../../../test/ui/renderWithLibrary';
import { SourcesScreen } from './SourcesScreen';

/** FreshRSS holds "Chips" (2 unread) in the folder "Tech", and "Wire" (1 unread) at its root. */
async function renderSources() {
  const device = await createDevice();
  const { service } = await device.addAccount();
  service.addArticles(service.addFeed('Chips', { folderIds: [service.addFolder('Tech').id] }), 2);
  service.addArticle(service.addFeed('Wire'), { title: 'Ferry' });
  await device.sync();
  const view = renderWithLibrary(<SourcesScreen />, device);
  await findControl('Wire');
  return { device, service, view };
}

function findControl(name: string) {
  return screen.findByLabelText(new RegExp(`^${name}(,|$)`));
}

async function runNamedAction(rowName: string, actionName: string) {
  fireEvent(await findControl(rowName), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function submitName(fieldLabel: string, name: string) {
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), name);
  fireEvent(screen.getByLabelText(fieldLabel), 'submitEditing');
}

beforeEach(() => useSourcesLayoutStore.setState(useSourcesLayoutStore.getInitialState()));

describe('screen reader', () => {
  test('a feed is one stop, with a named action for each of its swipe and menu actions', async () => {
    await renderSources();

    const row = screen.getByRole('button', { name: 'Wire, 1 unread' });

    expect(screen.queryByLabelText('Actions for Wire')).toBeNull();
    expect(row.props.accessibilityActions.map(({ label }: { label: string }) => label)).toEqual([
      'Mark all read',
      'Mark read by age',
      'Add to Must Read',
      'Rename, Premium',
      'Move, Premium',
      'View mode',
      'Unsubscribe, Premium',
    ]);
  });

  test('adding a folder to Must Read is announced, and spoken on its feeds', async () => {
    await renderSources();

    await runNamedAction('Tech', 'Add to Must Read');

    expect(await findControl('Chips, 2 unread, Must Read')).toBeTruthy();
    expect(announceMessage).toHaveBeenCalledWith('Added Tech to Must Read');
  });

  test('a folder collapses by a named action, and reports that state', async () => {
    await renderSources();

    await runNamedAction('Tech', 'Collapse Tech');

    expect(screen.getByRole('button', { name: /^Tech/, expanded: false })).toBeTruthy();
    expect(screen.queryByText('Chips')).toBeNull();
  });
});

describe('premium gates', () => {
  test.each([
    ['free', ['/list', '/premium', '/premium', '/premium']],
    ['premium', ['/list', '/hot-links', '/list', '/list']],
    ['expired', ['/list', '/hot-links', '/list', '/list']],
  ] as const)('with status %s, the tiles open %j', async (status, expectedPaths) => {
    setPremiumStatus(status);
    const { view } = await renderSources();
    const paths = [];

    for (const title of ['All Articles', 'Hot Links', 'High Frequency', 'Low Frequency']) {
      fireEvent.press(await findControl(title));
      await waitFor(() => expect(view.getPathname()).not.toBe('/'));
      paths.push(view.getPathname());
      act(() => router.back());
    }

    expect(paths).toEqual(expectedPaths);
  });

  test.each([
    ['free', '/premium'],
    ['premium', '/'],
    ['expired', '/premium'],
  ] as const)('with status %s, every management action ends on %s', async (status, expectedPath) => {
    setPremiumStatus(status);
    const { view } = await renderSources();
    const actionsByRow = {
      Wire: ['Rename', 'Move', 'Unsubscribe'],
      Tech: ['Rename', 'Move', 'New subfolder', 'Delete folder'],
      FreshRSS: ['New folder'],
    };

    for (const [rowName, actionNames] of Object.entries(actionsByRow)) {
      for (const actionName of actionNames) {
        await runNamedAction(rowName, actionName);
        expect([actionName, view.getPathname()]).toEqual([actionName, expectedPath]);
        if (status === 'premium') await pressButton('Close');
        else act(() => router.back());
        await waitFor(() => expect(screen.queryAllByTestId('modal').length).toBe(0));
      }
    }
  });
});

test.each([
  ['   ', 'A folder name needs 1 to 100 characters.'],
  ['x'.repeat(101), 'A folder name needs 1 to 100 characters.'],
  [' tech ', 'There is already a folder with that name.'],
])('refused folder name %# stays in its field, beside the error', async (name, error) => {
  setPremiumStatus('premium');
  await renderSources();
  await runNamedAction('FreshRSS', 'New folder');

  await submitName('Folder name', name);

  expect(await screen.findByText(error)).toBeTruthy();
  expect(screen.getByLabelText('Folder name').props.value).toBe(name);
});

test('a folder created in unread mode is shown', async () => {
  setPremiumStatus('premium');
  setSourcesMode('unread');
  await renderSources();
  await runNamedAction('FreshRSS', 'New folder');

  await submitName('Folder name', 'Art');

  expect(await findControl('Art, 0 unread, folder')).toBeTruthy();
  expect(announceMessage).toHaveBeenCalledWith('Created “Art”, local only until it holds a feed.');
});

test('the keyboard selection moves on when its row is marked read and hidden', async () => {
  setSourcesMode('unread');
  await renderSources();
  fireEvent(await findControl('FreshRSS'), 'focus');
  pressKey('j');

  pressKey('A', { shiftKey: true });

  await waitFor(() => expect(screen.queryAllByText('Tech').length).toBe(0));
  expect(within(await findControl('Wire')).getByTestId('selection-ring')).toBeTruthy();
});

test('no article is counted while another screen covers Sources', async () => {
  const { device, view } = await renderSources();
  fireEvent.press(await findControl('Wire'));
  await waitFor(() => expect(view.getPathname()).toBe('/list'));
  await device.markByTitle('read', 'Ferry');
  const querySpy = jest.spyOn(device.driver, 'query');

  await act(() => refreshLibrary(['articles']));
  expect(querySpy).not.toHaveBeenCalled();

  act(() => router.back());
  expect(await findControl('Wire, 0 unread')).toBeTruthy();
  expect(querySpy).toHaveBeenCalled();
});

test('pull to refresh follows its setting', async () => {
  await renderSources();
  expect(screen.getByTestId('source-list').props.refreshControl).toBeDefined();

  act(() => updateSettings({ disablePullRefresh: true }));

  expect(screen.getByTestId('source-list').props.refreshControl).toBeUndefined();
});

test('deleting a saved search can be undone', async () => {
  const { device } = await renderSources();
  await saveSearch(device.db, { query: 'ferry', source: { kind: 'all' } });
  await act(() => refreshLibrary(['search']));
  await runNamedAction('ferry', 'delete');
  await waitFor(() => expect(screen.queryAllByText('ferry').length).toBe(0));

  await pressButton('Undo');

  expect(await findControl('ferry, 1 unread, saved search')).toBeTruthy();
});

test('an account with only an empty folder leads a free reader to OPML import', async () => {
  const device = await createDevice();
  (await device.addAccount('miniflux')).service.addFolder('All');
  await device.sync();
  const view = renderWithLibrary(<SourcesScreen />, device);

  await pressButton('Import OPML');

  expect(view.getPathname()).toBe('/opml');
});

import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateAccount } from '@/db/accounts';
import { setFeedsMustRead } from '@/db/mustRead';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { refreshLibrary } from '@/hooks/libraryRefresh';
import { pressButton, pressKey } from '../../../test/ui/render';
import { createDevice, renderWithLibrary } from '../../../test/ui/renderWithLibrary';
import { MustReadFeedsScreen } from './MustReadFeedsScreen';
import { MustReadScreen } from './MustReadScreen';

/** Feedbin holds "Chips", which is in Must Read, "Robots" and "Wire". None has an article. */
async function createLibrary() {
  const device = await createDevice();
  const { service, accountId } = await device.addAccount('feedbin');
  const feed = service.addFeed('Chips');
  service.addFeed('Robots');
  service.addFeed('Wire');
  await device.sync();
  await setFeedsMustRead(device.db, [(await device.findFeed('Chips')).id], true);
  device.runtime.engine.addListener('pulled', () => void refreshLibrary(['accounts', 'tree', 'queue']));
  return { device, service, accountId, feed };
}

test('"All caught up" turns stale as time passes, and its fix restores it', async () => {
  const { device } = await createLibrary();
  renderWithLibrary(<MustReadScreen />, device);
  await screen.findByText('All caught up');

  device.now += 2 * HOUR_MS;
  act(() => jest.advanceTimersByTime(MINUTE_MS));
  expect(screen.getByText(/^Nothing new, but Feedbin last synced/)).toBeTruthy();

  await pressButton('Sync Feedbin now');
  expect(await screen.findByText('All caught up')).toBeTruthy();
});

test('is not caught up while a pull is running', async () => {
  const { device } = await createLibrary();
  jest.spyOn(device.backend, 'pullPage').mockReturnValue(new Promise(() => {}));
  renderWithLibrary(<MustReadScreen />, device);
  await screen.findByText('All caught up');

  void device.sync();

  expect(await screen.findByText('Nothing new, but Feedbin is still syncing')).toBeTruthy();
});

test('a queued subscription is named, and sent by its fix', async () => {
  const { device, accountId } = await createLibrary();
  await setFeedsMustRead(device.db, [await device.subscribe(accountId, 'https://new.example/feed')], true);
  renderWithLibrary(<MustReadScreen />, device);
  await screen.findByText("Nothing new, but 1 subscription hasn't been sent");

  await pressButton(/^Send now/);

  expect(await screen.findByText('All caught up')).toBeTruthy();
});

test('a problem is shown above unread articles too, with its fix', async () => {
  const { device, service, accountId, feed } = await createLibrary();
  service.addArticle(feed);
  await device.sync();
  await updateAccount(device.db, accountId, { status: 'authFailed' });
  const view = renderWithLibrary(<MustReadScreen />, device);
  await screen.findByText('There may be more: Feedbin needs sign-in');

  await pressButton('Details');
  await pressButton('Sign in to Feedbin');

  await waitFor(() => expect(view.getPathname()).toBe('/account/sign-in'));
});

test('the keyboard checks several feeds and adds them together', async () => {
  const { device } = await createLibrary();
  renderWithLibrary(<MustReadFeedsScreen />, device);
  await screen.findByText('Wire');

  for (const key of ['j', 'j', ' ', 'j', 'Enter']) pressKey(key);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  pressKey('M', { shiftKey: true });

  expect(await screen.findByText('3 of 3 feeds')).toBeTruthy();
});

test('a managed feed speaks its reason, and has a named action that removes it', async () => {
  const { device } = await createLibrary();
  renderWithLibrary(<MustReadFeedsScreen />, device);
  const row = await screen.findByRole('checkbox', { name: 'Chips, Must Read, Added by you, Feedbin' });
  const [action] = row.props.accessibilityActions;

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

  expect(action.label).toBe('Remove from Must Read');
  expect(await screen.findByRole('checkbox', { name: 'Chips, Feedbin' })).toBeTruthy();
});

import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { FailureError, type Failure } from '@/domain/failures';
import { pressButton } from '../../../test/ui/render';
import { createDevice, renderWithLibrary } from '../../../test/ui/renderWithLibrary';
import { SyncIssuesScreen } from './SyncIssuesScreen';

/** Queues a new folder and a feed in it, and fails each send with the next of `codes`. */
async function renderFailedFolder(codes: Failure['code'][]) {
  const device = await createDevice();
  const { accountId } = await device.addAccount('miniflux');
  await device.subscribe(
    accountId,
    'https://site.example/feed',
    await device.createFolder(accountId, 'Tech'),
  );
  for (const code of codes) {
    device.backend.beforeRequest = ({ method }) => {
      if (method === 'sendOperation') throw new FailureError({ code, message: 'Too many folders.' });
    };
    await device.sync();
  }
  renderWithLibrary(<SyncIssuesScreen />, device);
  return device;
}

test('after four failed attempts a change only waits', async () => {
  await renderFailedFolder(Array(4).fill('timeout'));
  expect(await screen.findByText('2 changes are waiting to be sent, and none is stuck.')).toBeTruthy();
});

test('after five, it shows with its reason, attempts, next retry and what waits on it', async () => {
  await renderFailedFolder(Array(5).fill('timeout'));
  expect(await screen.findByText('Create the folder “Tech”')).toBeTruthy();
  expect(screen.getByText('The server took too long to answer.')).toBeTruthy();
  expect(screen.getByText('5 attempts · Next try in under a minute')).toBeTruthy();
  expect(screen.getByText('Waiting on this: 1 subscription')).toBeTruthy();
});

test('a signed-out account offers Sign in again in place of Retry', async () => {
  await renderFailedFolder([...Array(5).fill('timeout'), 'auth_failed']);
  expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
});

test('discarding a refused folder states that its feed goes too', async () => {
  const device = await renderFailedFolder(['rejected']);
  await pressButton('Discard: Create the folder “Tech”');
  expect(await screen.findByText('1 new feed is removed')).toBeTruthy();

  fireEvent.press(screen.getByTestId('button-confirm'));

  await screen.findByText('No sync issues');
  expect(await device.listQueue()).toEqual([]);
});

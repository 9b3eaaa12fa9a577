import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { refreshLibrary } from '@/hooks/libraryRefresh';
import { announceMessage } from '@/services/announce';
import { pressButton } from '../../../test/ui/render';
import { createDevice, renderWithLibrary } from '../../../test/ui/renderWithLibrary';
import { ResetScreen } from './ResetScreen';

/** Offline, with article A read and B unread, and the confirmation open. */
async function openConfirmation() {
  const device = await createDevice();
  const { service } = await device.addAccount();
  const feed = service.addFeed('News');
  for (const title of ['A', 'B']) service.addArticle(feed, { title });
  await device.sync();
  device.isOnline = false;
  await device.markByTitle('read', 'A');
  renderWithLibrary(<ResetScreen />, device);
  await pressButton('Reset everything, 1 read');
  await screen.findByText('1 article becomes unread again');
  return device;
}

test('the outcome is announced', async () => {
  await openConfirmation();
  expect(announceMessage).toHaveBeenCalledWith('1 article becomes unread again');
});

test('a change queued while the confirmation is open is not reset', async () => {
  const device = await openConfirmation();
  await device.markByTitle('read', 'B');
  await act(() => refreshLibrary(['queue']));

  await pressButton('Reset 1 change');

  await screen.findByText('1 change discarded');
  expect(await device.listTitles()).toEqual(['A']);
});

test('a change sent while the confirmation is open stays, and the toast says so', async () => {
  const device = await openConfirmation();
  device.isOnline = true;
  await act(() => device.sync());

  await pressButton('Reset 1 change');

  await screen.findByText(/^Nothing was reset/);
  expect(await device.listTitles()).toEqual(['B']);
});

test("the toast's Restore queues the changes again", async () => {
  const device = await openConfirmation();
  await pressButton('Reset 1 change');

  await pressButton(/^Restore$/);

  await screen.findByText('1 of 1 restored');
  expect(await device.listTitles()).toEqual(['B']);
});

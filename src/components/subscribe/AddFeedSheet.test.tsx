import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { listFeeds } from '@/db/feeds';
import { setFoldersMustRead } from '@/db/mustRead';
import { pressButton } from '../../../test/ui/render';
import { createDevice, renderWithLibrary } from '../../../test/ui/renderWithLibrary';
import { AddFeedSheet } from './AddFeedSheet';

/** Opens a link to the feed "Site", in an account with the Must Read folder "Best". */
async function openLink() {
  const device = await createDevice();
  const { accountId } = await device.addAccount();
  await setFoldersMustRead(device.db, [await device.createFolder(accountId, 'Best')], true);
  device.runtime.findFeeds = async (url) => (await device.backend.discoverFeeds(url)).feeds;
  const accounts = [await device.getAccount(accountId)];
  renderWithLibrary(
    <AddFeedSheet accounts={accounts} defaultAccountId={accountId} linkUrl="site.example" />,
    device,
  );
  await screen.findByText('Site');
  return device;
}

test('a link previews the feed without subscribing', async () => {
  const device = await openLink();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeTruthy();
  expect(await listFeeds(device.db)).toEqual([]);
});

test('the Must Read switch follows a flagged folder', async () => {
  await openLink();
  fireEvent.press(await screen.findByRole('radio', { name: 'Best, Must Read' }));
  expect(screen.getByRole('switch', { name: /^Must Read/ })).toBeChecked();
});

test('an empty folder name is refused beside its field, and nothing is stored', async () => {
  const device = await openLink();
  fireEvent.press(screen.getByRole('radio', { name: 'New folder' }));

  await pressButton('Subscribe');

  expect(await screen.findByHintText('A folder name needs 1 to 100 characters.')).toBeTruthy();
  expect(await listFeeds(device.db)).toEqual([]);
});

import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { setFoldersMustRead } from '@/db/mustRead';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { pressButton } from '../ui/render';
import { addToMustRead, createLibrary, renderList, runRowAction } from './listHarness';

async function createMixedLibrary() {
  const library = await createLibrary(['News 1', 'Vital 1', 'News 2', 'Vital 2', 'News 3']);
  await addToMustRead(library.device, 'Vital');
  return library;
}

test('with the switch off, the toast counts the Must Read articles and offers to keep them', async () => {
  const { device } = await createMixedLibrary();
  await renderList(device);
  await pressButton('Mark read…');
  expect(await screen.findByRole('switch', { name: 'Keep 2 Must Read unread' })).not.toBeChecked();

  await pressButton('All articles, 5');
  await screen.findByText('Marked 5, 2 of them Must Read');
  await pressButton('Keep those unread');

  await screen.findByText('Kept 2 Must Read unread');
  expect(await device.listTitles()).toEqual(['Vital 1', 'Vital 2']);
});

test('the switch changes the counts, and is remembered', async () => {
  await renderList((await createMixedLibrary()).device);
  await pressButton('Mark read…');

  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByRole('button', { name: 'All articles, 3' });
  expect(useSettingsStore.getState().keepMustReadUnread).toBe(true);
});

test('with the switch on, the toast says what was kept and offers to include it', async () => {
  updateSettings({ keepMustReadUnread: true });
  const { device } = await createMixedLibrary();
  await renderList(device);

  await pressButton('Mark read…');
  await pressButton('All articles, 3');
  await screen.findByText('Marked 3, kept 2 Must Read unread');
  await pressButton('Include them');

  await screen.findByText('Marked 2 Must Read articles');
  expect(await device.listTitles()).toEqual([]);
});

test('mark below ignores the switch, and still counts the Must Read articles', async () => {
  updateSettings({ keepMustReadUnread: true });
  const { device } = await createMixedLibrary();
  await renderList(device);

  await runRowAction('News 2', 'Mark below read');

  await screen.findByText('Marked 2, 1 of them Must Read');
  expect(await device.listTitles()).toEqual(['News 1', 'Vital 1', 'News 2']);
});

test.each(['mustRead', 'feed', 'folder'] as const)(
  'inside a Must Read source of kind %s, the switch is absent and has no effect',
  async (kind) => {
    updateSettings({ keepMustReadUnread: true });
    const { device, service } = await createLibrary(['Vital 1', 'Vital 2', 'News 1']);
    service.feeds[0]!.folderIds = [service.addFolder('Top').id];
    await device.sync();
    const ids = { feed: (await device.findFeed('Vital')).id, folder: (await device.findFolder('Top')).id };
    await setFoldersMustRead(device.db, [ids.folder], true);
    await renderList(device, kind === 'mustRead' ? { kind } : { kind, id: ids[kind] });

    await pressButton('Mark read…');
    await screen.findByRole('button', { name: 'All articles, 2' });
    expect(screen.queryByRole('switch')).toBeNull();
    await pressButton('All articles, 2');

    await screen.findByText('Marked 2 read');
    expect(await device.listTitles()).toEqual(['News 1']);
  },
);

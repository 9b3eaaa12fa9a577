import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { announceMessage } from '@/services/announce';
import { updateSettings } from '@/stores/settingsStore';
import { pressKey } from '../ui/render';
import {
  addToMustRead,
  createLibrary,
  findRow,
  listActionLabels,
  renderList,
  runRowAction,
} from './listHarness';

const HIDDEN = { includeHiddenElements: true };

test('each row is one screen reader stop that says its state', async () => {
  const { device } = await createLibrary([{ title: 'News 1', isStarred: true }, 'Sport 1']);
  await addToMustRead(device, 'News');
  await renderList(device);
  await findRow('Sport 1');

  const stops = within(screen.getByTestId('article-list')).getAllByRole('button');

  expect(stops.map((stop) => stop.props.accessibilityLabel)).toEqual([
    'News 1, Unread, Starred, Must Read, News, 1 hour ago',
    'Sport 1, Unread, Sport, 2 hours ago',
  ]);
});

test('a row names an action for each gesture and menu item', async () => {
  await renderList((await createLibrary(['News 1'])).device);

  expect(await listActionLabels('News 1')).toEqual([
    'Mark read',
    'Star',
    'Mark above read',
    'Mark below read',
    'Add feed to Must Read',
    'Preview',
    'Share',
    'Open in browser',
  ]);
});

test('starring by a named action speaks the result', async () => {
  await renderList((await createLibrary(['News 1'])).device);

  await runRowAction('News 1', 'Star');

  await findRow('News 1, Unread, Starred');
  expect(announceMessage).toHaveBeenCalledWith('Starred');
});

test("adding an article's feed to Must Read marks all of that feed's rows", async () => {
  await renderList((await createLibrary(['News 1', 'News 2'])).device);

  await runRowAction('News 1', 'Add feed to Must Read');

  expect(await findRow('News 2, Unread, Must Read')).toBeTruthy();
});

test('a read-later list words read as archive', async () => {
  const { device, accountId } = await createLibrary(['Saved 1'], 'wallabag');
  await renderList(device, { kind: 'account', id: accountId });

  await runRowAction('Saved 1', 'Archive');

  await findRow('Saved 1, Archived');
  expect(await listActionLabels('Saved 1')).toEqual([
    'Unarchive',
    'Star',
    'Archive above',
    'Archive below',
    'Preview',
    'Share',
    'Open in browser',
  ]);
});

test('a force press on iOS or a long press on Android previews without opening the article', async () => {
  const { device } = await createLibrary(['News 1']);
  const app = await renderList(device);
  const row = await findRow('News 1');

  if (Platform.OS === 'ios') {
    fireEvent(row, 'touchMove', { nativeEvent: { force: 0.9 } });
    fireEvent.press(row);
  } else {
    fireEvent(row, 'longPress');
  }

  await screen.findByTestId('article-preview');
  expect(app.getPathname()).toBe('/');
  expect(await device.listTitles()).toEqual(['News 1']);
});

test('the drag handle carries the title and the link', async () => {
  await renderList((await createLibrary([{ title: 'News 1', url: 'https://news.example/1' }])).device);

  expect(await screen.findByTestId('drag-handle', HIDDEN)).toHaveProp('draggableSources', [
    { type: 'text', value: 'News 1\nhttps://news.example/1' },
  ]);
});

test("a phone falls back to the original image when the backend's thumbnail fails", async () => {
  updateSettings({ apiUrl: 'https://backend.example' });
  const imageUrl = 'https://news.example/photo.jpg';
  await renderList((await createLibrary([{ title: 'News 1', imageUrl }])).device);
  const findImage = () => waitFor(() => screen.UNSAFE_getByProps({ recyclingKey: imageUrl }));
  const image = await findImage();
  expect(image.props.source).toContain('/media/');

  act(() => image.props.onError());

  expect((await findImage()).props.source).toBe(imageUrl);
});

test.each([
  ['m', ['News 1', 'News 3']],
  ['[', ['News 2', 'News 3']],
  [']', ['News 1', 'News 2']],
])('the key %s acts on the row at the cursor', async (key, expectedUnread) => {
  const { device } = await createLibrary(['News 1', 'News 2', 'News 3']);
  await renderList(device);

  ['j', 'j', key].forEach((pressed) => pressKey(pressed));

  await screen.findByText('2 unread');
  expect(await device.listTitles()).toEqual(expectedUnread);
});

test('the undo key takes back the mark-all key', async () => {
  await renderList((await createLibrary(['News 1', 'News 2'])).device);
  pressKey('A', { shiftKey: true });
  await screen.findByText('0 unread');

  pressKey('z');

  expect(await screen.findByText('2 unread')).toBeTruthy();
});

import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateSettings } from '@/stores/settingsStore';
import { useSystemAccessibilityStore } from '@/stores/systemAccessibilityStore';
import { addToMustRead, createLibrary, findRow, renderList, ROW_HEIGHT, runRowAction } from './listHarness';

const TITLES = ['Vital 1', ...Array.from({ length: 29 }, (_, index) => `News ${index + 1}`)];

/** Scrolls three rows off the top, and lets any marks be written. */
async function scrollList({ isDragged }: { isDragged: boolean }) {
  const list = screen.getByTestId('article-list');
  if (isDragged) fireEvent(list, 'scrollBeginDrag');
  fireEvent.scroll(list, { nativeEvent: { contentOffset: { y: 3.5 * ROW_HEIGHT } } });
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => updateSettings({ markOnScroll: true }));

test('a drag marks the rows that left the top', async () => {
  const { device } = await createLibrary(TITLES);
  await renderList(device);

  await scrollList({ isDragged: true });

  expect(await device.listTitles()).toEqual(TITLES.slice(3));
});

test('a drag leaves Must Read unread while the switch is on', async () => {
  updateSettings({ keepMustReadUnread: true });
  const { device } = await createLibrary(TITLES);
  await addToMustRead(device, 'Vital');
  await renderList(device);

  await scrollList({ isDragged: true });

  expect(await device.listTitles()).toEqual(['Vital 1', ...TITLES.slice(3)]);
});

test('a drag leaves an article that the user marked unread', async () => {
  const { device } = await createLibrary(TITLES);
  await renderList(device);
  await runRowAction('News 1', 'Mark read');
  await findRow('News 1, Read');
  await runRowAction('News 1', 'Mark unread');
  await findRow('News 1, Unread');

  await scrollList({ isDragged: true });

  expect(await device.listTitles()).toEqual(['News 1', ...TITLES.slice(3)]);
});

test.each([
  { name: 'a scroll that no drag started', isDragged: false, isScreenReaderEnabled: false },
  { name: 'a scroll with the screen reader on', isDragged: true, isScreenReaderEnabled: true },
])('$name marks nothing', async ({ isDragged, isScreenReaderEnabled }) => {
  useSystemAccessibilityStore.setState({ isScreenReaderEnabled });
  const { device } = await createLibrary(TITLES);
  await renderList(device);

  await scrollList({ isDragged });

  expect(await device.listTitles()).toEqual(TITLES);
});

test('a drag archives nothing in a read-later list', async () => {
  const { device, accountId } = await createLibrary(TITLES, 'wallabag');
  const source = { kind: 'account', id: accountId } as const;
  await renderList(device, source);

  await scrollList({ isDragged: true });

  expect(await device.listTitles({ source })).toEqual(TITLES);
});

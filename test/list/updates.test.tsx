import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toJson } from '@/db/sqlHelpers';
import { DAY_MS } from '@/domain/time';
import { announceMessage } from '@/services/announce';
import { pressKey } from '../ui/render';
import {
  addToMustRead,
  createLibrary,
  findRow,
  refreshScreens,
  renderList,
  runRowAction,
} from './listHarness';

test('an empty list fills by itself when articles arrive', async () => {
  const { device, service } = await createLibrary([]);
  await renderList(device);

  service.addArticle(service.addFeed('News'), { title: 'News 1' });
  await act(() => device.sync());
  await refreshScreens();

  expect(await findRow('News 1')).toBeTruthy();
});

test('a search says that the index is incomplete, and brings in the rest when it is done', async () => {
  const { device, service } = await createLibrary(['News otter 1']);
  service.addArticle(service.feeds[0]!, { title: 'News otter 2' });
  await device.sync();
  await device.db.updateTable('counters').set({ lastIndexedArticleId: 1 }).execute();
  await renderList(device, { kind: 'all' }, 'otter');
  expect(screen.getByTestId('indexing-notice')).toHaveTextContent(/Still indexing 1 article/);
  expect(screen.queryByText('News otter 2')).toBeNull();

  await device.runtime.engine.maintainLibrary();
  await refreshScreens();

  await findRow('News otter 2');
  expect(screen.queryByTestId('indexing-notice')).toBeNull();
});

test('undoing a mark from before the list opened brings its rows in', async () => {
  const { device } = await createLibrary(['News 1', 'Sport 1']);
  await device.markScope(
    await device.openScope({ source: { kind: 'feed', id: (await device.findFeed('Sport')).id } }),
  );
  await renderList(device);

  pressKey('z');

  expect(await findRow('Sport 1, Unread')).toBeTruthy();
});

test("removing a feed inside Must Read removes the feed's rows", async () => {
  const { device } = await createLibrary(['News 1', 'Sport 1']);
  await addToMustRead(device, 'News');
  await addToMustRead(device, 'Sport');
  await renderList(device, { kind: 'mustRead' });

  await runRowAction('Sport 1', 'Remove feed from Must Read');

  await screen.findByText('1 unread');
  await waitFor(() => expect(screen.queryByText('Sport 1')).toBeNull());
});

test("a failing feed's list shows the cause and the last success", async () => {
  const { device } = await createLibrary(['News 1']);
  await device.db
    .updateTable('feeds')
    .set({
      lastFailure: toJson({ code: 'upstream_error', message: 'Not Found', upstreamStatus: 404 }),
      lastSuccessAt: device.now - 3.5 * DAY_MS,
    })
    .execute();

  await renderList(device, { kind: 'feed', id: (await device.findFeed('News')).id });

  expect(await screen.findByTestId('feed-failure-notice')).toHaveTextContent(/404.*Last updated 3 days ago/);
});

test('the filter is remembered for its own view only', async () => {
  const { device, accountId } = await createLibrary(['News 1']);
  await renderList(device);
  fireEvent.press(screen.getByRole('radio', { name: 'Starred' }));
  await screen.findByText('No starred articles');
  screen.unmount();

  await renderList(device, { kind: 'account', id: accountId });
  expect(screen.getByRole('radio', { name: 'Unread' })).toBeChecked();
  screen.unmount();

  await renderList(device);
  expect(screen.getByRole('radio', { name: 'Starred' })).toBeChecked();
});

test("a search never announces the whole list's count as its results", async () => {
  const { device } = await createLibrary(['News otter', 'News heron']);
  await renderList(device);
  const announce = jest.mocked(announceMessage).mockClear();
  fireEvent.press(screen.getByTestId('button-search-list'));

  fireEvent.changeText(screen.getByTestId('search-field'), 'otter');
  await screen.findByText('1 result');

  expect(announce.mock.calls.map(([message]) => message)).toEqual(['1 result']);
});

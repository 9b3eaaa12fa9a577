import { beforeEach, jest } from '@jest/globals';
import type { RemoteArticle, ServiceId } from '@riffle/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ListScreen } from '@/components/list/ListScreen';
import { setFeedsMustRead } from '@/db/mustRead';
import type { Source } from '@/domain/scope';
import { HOUR_MS } from '@/domain/time';
import { refreshLibrary } from '@/hooks/libraryRefresh';
import { useViewPreferencesStore } from '@/stores/viewPreferencesStore';
import type { TestDevice } from '../library/testDevice';
import { createDevice, renderWithLibrary } from '../ui/renderWithLibrary';

export const ROW_HEIGHT = 100;

// Jest has no layout. FlashList's own setup file mocks this module too, but also replaces `FlashList` with `undefined`.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

beforeEach(() => void useViewPreferencesStore.setState({}, true));

/** Creates a synced library. Articles are given newest first, an hour apart; a title's first word is its feed. */
export async function createLibrary(
  articles: (string | Partial<RemoteArticle>)[],
  serviceId: ServiceId = 'freshrss',
) {
  const device = await createDevice();
  device.now = Date.now();
  const { accountId, service } = await device.addAccount(serviceId);
  articles.forEach((article, index) => {
    const fields = typeof article === 'string' ? { title: article } : article;
    const feedTitle = fields.title!.split(' ')[0]!;
    const feed = service.feeds.find(({ title }) => title === feedTitle) ?? service.addFeed(feedTitle);
    service.addArticle(feed, { publishedAt: device.now - (index + 1.5) * HOUR_MS, ...fields });
  });
  await device.sync();
  return { device, accountId, service };
}

export async function addToMustRead(device: TestDevice, feedTitle: string) {
  await setFeedsMustRead(device.db, [(await device.findFeed(feedTitle)).id], true);
}

export async function renderList(device: TestDevice, source: Source = { kind: 'all' }, query?: string) {
  const result = renderWithLibrary(<ListScreen target={{ source, query }} />, device);
  await screen.findByText(/^\d+ (unread|results?|articles?|starred)/);
  return result;
}

/** The test device notifies no screen of its writes. */
export async function refreshScreens() {
  await act(() => refreshLibrary(['articles', 'tree', 'search']));
}

export function findRow(labelStart: string) {
  return screen.findByRole('button', { name: new RegExp(`^${labelStart},`) });
}

export async function listActionLabels(title: string): Promise<string[]> {
  return (await findRow(title)).props.accessibilityActions.map(({ label }: { label: string }) => label);
}

/** Runs a row's named action, as a screen reader does. */
export async function runRowAction(title: string, actionLabel: string) {
  const row = await findRow(title);
  const { name } = row.props.accessibilityActions.find(
    ({ label }: { label: string }) => label === actionLabel,
  );
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
}

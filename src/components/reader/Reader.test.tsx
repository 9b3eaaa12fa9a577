import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Head from 'expo-router/head';
import type { ReactElement } from 'react';
import { Platform, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { announceMessage } from '@/services/announce';
import { useNetworkStore } from '@/stores/networkStore';
import { updateSettings } from '@/stores/settingsStore';
import { useSystemAccessibilityStore } from '@/stores/systemAccessibilityStore';
import { setPremiumStatus } from '../../../test/ui/billing';
import { pressButton } from '../../../test/ui/render';
import { getArticleHtml, renderReader, scrollWebView } from '../../../test/ui/renderReader';

jest.mock('expo-router/head', () => jest.fn(() => null));
jest.mock('@/services/fontUrl', () => ({ loadFontUrl: async () => '' }));

afterEach(() => useNetworkStore.setState({ isOnline: true }));

function chooseMode(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('the toolbars', () => {
  test('label every control', async () => {
    await renderReader();
    await screen.findByRole('button', { name: 'Mark unread' });

    expect(screen.getAllByRole(/button|radio/).map((control) => control.props.accessibilityLabel)).toEqual([
      ...['Back', 'Article', 'Web', 'Text', 'Add to Must Read'],
      ...['Mark unread', 'Star', 'Share', 'Open in browser', 'Hand off', 'Previous article', 'Next article'],
    ]);
  });

  test('offer Archive in a read-later account, and announce its result', async () => {
    await renderReader({ serviceId: 'wallabag' });

    await pressButton('Archive');

    expect(await screen.findByRole('button', { name: 'Unarchive' })).toBeTruthy();
    expect(announceMessage).toHaveBeenCalledWith('Archived');
  });

  test("add the article's feed to Must Read", async () => {
    const { device } = await renderReader();

    await pressButton('Add to Must Read');

    await screen.findByRole('button', { name: 'Remove from Must Read' });
    expect((await device.findFeed('News')).isMustRead).toBe(true);
  });

  test('hand off a link that names the article by its URL', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderReader();

    await pressButton('Hand off');
    await pressButton(/^Send to a device/);

    await waitFor(() => expect(share).toHaveBeenCalled());
    expect(share.mock.calls[0]?.[0]).toEqual({
      title: 'First',
      [Platform.OS === 'ios' ? 'url' : 'message']: 'riffle://article/link?url=https%3A%2F%2Fnews.example%2F1',
    });
  });

  test.each([
    { viewMode: 'article', hideToolbars: true, isScreenReaderEnabled: false, translateY: '100%' },
    { viewMode: 'web', hideToolbars: true, isScreenReaderEnabled: false, translateY: '100%' },
    { viewMode: 'article', hideToolbars: false, isScreenReaderEnabled: false, translateY: '0%' },
    { viewMode: 'article', hideToolbars: true, isScreenReaderEnabled: true, translateY: '0%' },
  ] as const)(
    'after a scroll down: %j',
    async ({ viewMode, hideToolbars, isScreenReaderEnabled, translateY }) => {
      updateSettings({ hideToolbars });
      useSystemAccessibilityStore.setState({ isScreenReaderEnabled });
      await renderReader({ viewMode });
      await act(() => jest.advanceTimersByTimeAsync(500));

      await scrollWebView(`${viewMode}-frame`, 400);
      await act(() => jest.advanceTimersByTimeAsync(500));

      expect(screen.getByTestId('reader-bottom-bar')).toHaveStyle({
        transform: [{ translateY }],
      });
    },
  );
});

describe('the swipe', () => {
  test('to the left shows the next article', async () => {
    await renderReader();
    await screen.findByRole('button', { name: 'Next article', disabled: false });
    await act(() => jest.advanceTimersByTimeAsync(100));

    act(() =>
      fireGestureHandler(getByGestureTestId('article-swipe'), [
        { translationX: -30 },
        { state: State.END, translationX: -300, velocityX: 0 },
      ]),
    );

    expect(await screen.findByLabelText('Second')).toBeTruthy();
  });

  test('is off with disableSwipe', async () => {
    updateSettings({ disableSwipe: true });
    await renderReader();

    expect(getByGestureTestId('article-swipe').config.enabled).toBe(false);
  });
});

describe('Text mode', () => {
  test('extracts the current article only, and then saves the mode', async () => {
    setPremiumStatus('premium');
    const { device } = await renderReader();

    chooseMode('Text');
    expect(screen.getByRole('progressbar', { name: 'Extracting text' })).toBeTruthy();

    expect(await getArticleHtml()).toContain('<p>Full text</p>');
    await screen.findByText('Second', { includeHiddenElements: true });
    expect((await device.findFeed('News')).viewMode).toBe('text');
    expect(device.backend.listBodies('extractPage')).toEqual(['https://news.example/1']);
  });

  test('falls back to Article mode offline, and keeps the saved mode', async () => {
    setPremiumStatus('premium');
    const { device } = await renderReader({ viewMode: 'web' });
    device.isOnline = false;

    chooseMode('Text');

    expect(await screen.findByText("Couldn't extract text. You're offline.")).toBeTruthy();
    expect(screen.getByRole('radio', { name: 'Article', checked: true })).toBeTruthy();
    expect((await device.findFeed('News')).viewMode).toBe('web');
  });

  test.each(['free', 'expired'] as const)('opens Premium instead of extracting when %s', async (status) => {
    setPremiumStatus(status);
    const { device, view } = await renderReader({ viewMode: 'text' });
    expect(await getArticleHtml()).toContain('<p>Text</p>');

    chooseMode('Text');

    expect(view.getPathname()).toBe('/premium');
    expect(device.backend.listBodies('extractPage')).toEqual([]);
  });

  test('still shows stored text after expiry', async () => {
    setPremiumStatus('expired');
    await renderReader({ viewMode: 'text', extractedHtml: '<p>Stored text</p>' });

    expect(await getArticleHtml()).toContain('<p>Stored text</p>');
  });
});

test('Web mode says that the device is offline, and loads the page on reconnecting', async () => {
  useNetworkStore.setState({ isOnline: false });
  await renderReader({ viewMode: 'web' });
  expect(await screen.findByText("You're offline")).toBeTruthy();

  act(() => useNetworkStore.setState({ isOnline: true }));

  expect(screen.getByTestId('web-frame')).toBeTruthy();
});

test("the route gains the article's URL, and only iOS publishes it for Handoff", async () => {
  const { view } = await renderReader();

  await waitFor(() => expect(view.getSearchParams()).toMatchObject({ url: 'https://news.example/1' }));

  const tags = jest.mocked(Head).mock.lastCall?.[0].children as ReactElement[] | undefined;
  expect(tags?.map((tag) => tag.props)).toEqual(
    Platform.OS === 'ios'
      ? expect.arrayContaining([
          { property: 'og:url', content: 'https://news.example/1' },
          { property: 'expo:handoff', content: 'true' },
        ])
      : undefined,
  );
});

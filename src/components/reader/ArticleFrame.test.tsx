import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Dimensions } from 'react-native';
import { launchApp } from '@/services/share/launchApp';
import { updateSettings } from '@/stores/settingsStore';
import { useUiStore } from '@/stores/uiStore';
import { injectJavaScript } from '../../../test/ui/MockWebView';
import { pressKey } from '../../../test/ui/render';
import { getArticleHtml, renderReader, scrollWebView } from '../../../test/ui/renderReader';
import type { WebViewMessage } from './document/webViewScript';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('@/services/fontUrl', () => ({ loadFontUrl: async () => 'data:font/ttf;base64,AA==' }));
jest.mock('@/services/share/launchApp', () => ({ launchApp: jest.fn(async () => true) }));

beforeEach(() => {
  jest.clearAllMocks();
});

async function postMessage(message: WebViewMessage) {
  fireEvent(await screen.findByTestId('article-frame'), 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });
}

async function requestLoad(testID: string, url: string, navigationType = 'other') {
  return (await screen.findByTestId(testID)).props.onShouldStartLoadWithRequest({ url, navigationType });
}

describe("the article's web view", () => {
  test("holds only the app's script, which is all that its policy admits", async () => {
    await renderReader({
      article: {
        title: '<script>a()</script>',
        contentHtml: '<script>b()</script><p onclick="c()">Text</p>',
      },
    });

    const html = await getArticleHtml();

    const nonce = /default-src 'none';[^"]*; script-src 'nonce-([\w-]{36})'"/.exec(html)?.[1];
    expect(html.match(/<script[^>]*>/g)).toEqual([`<script nonce="${nonce}">`]);
    expect(html).toContain('<p>Text</p>');
  });

  test('embeds Inter, and applies the text size and the system text scale once', async () => {
    updateSettings({ textSize: 24 });
    await renderReader();

    const html = await getArticleHtml();

    expect(html).toMatch(/@font-face \{ font-family: Inter;[^}]*url\("data:font\/ttf/);
    expect(html).toContain(`font-size: ${150 * Dimensions.get('window').fontScale}%`);
    expect(screen.getByTestId('article-frame').props.textZoom).toBe(100);
  });

  test.each([
    { setting: 'disableHyphens', rule: '--hyphens: auto' },
    { setting: 'reduceMotion', rule: 'animation: enter' },
  ])('drops "$rule" once $setting is on', async ({ setting, rule }) => {
    await renderReader();
    expect(await getArticleHtml()).toContain(rule);

    act(() => updateSettings({ [setting]: true }));

    expect(await getArticleHtml()).not.toContain(rule);
  });

  test('starts at the offset saved before a relaunch', async () => {
    await renderReader({ scrollOffset: 640 });

    expect(await getArticleHtml()).toContain('pendingOffset = 640;');
  });

  test('saves its offset, and returns to it after its process is ended', async () => {
    await renderReader();

    await scrollWebView('article-frame', 900);
    fireEvent(screen.getByTestId('article-frame'), 'contentProcessDidTerminate');

    expect(await getArticleHtml()).toContain('pendingOffset = 900;');
    await waitFor(() => expect(useUiStore.getState().reading?.scrollOffset).toBe(900));
  });

  test('navigates to nothing but its own document', async () => {
    await renderReader();

    expect(await requestLoad('article-frame', 'about:blank')).toBe(true);
    expect(await requestLoad('article-frame', 'https://elsewhere.example/')).toBe(false);
    expect(await requestLoad('article-frame', 'file:///data/library.db')).toBe(false);
  });

  test('opens a web link in the in-app browser, a mail link in its app, and no other link', async () => {
    await renderReader();

    for (const url of [
      'https://elsewhere.example/',
      'mailto:desk@example.com',
      'riffle://debug/reset-pending',
    ]) {
      await postMessage({ type: 'link', url });
    }

    expect(jest.mocked(openBrowserAsync).mock.calls).toEqual([
      ['https://elsewhere.example/', expect.objectContaining({ enableBarCollapsing: true })],
    ]);
    expect(jest.mocked(launchApp).mock.calls).toEqual([['mailto:desk@example.com']]);
  });

  test('Space pages down, and goes to the next article once the page reports its end', async () => {
    await renderReader();
    await getArticleHtml();

    pressKey(' ');
    expect(injectJavaScript).toHaveBeenCalledWith(
      expect.stringMatching(/^scrollArticle\(.*"canLeavePage":true/),
    );
    await postMessage({ type: 'pagedPastEnd' });

    expect(await screen.findByLabelText('Second')).toBeTruthy();
  });
});

describe("Web mode's web view", () => {
  test('loads the page of the current article only, without a message channel', async () => {
    await renderReader({ viewMode: 'web' });
    await screen.findByText('Second', { includeHiddenElements: true });

    const { props } = screen.getByTestId('web-frame', { includeHiddenElements: true });

    expect(props.source).toEqual({ uri: 'https://news.example/1' });
    expect(props.onMessage).toBeUndefined();
  });

  test('follows web links, and lets a page launch no app by itself', async () => {
    await renderReader({ viewMode: 'web' });

    expect(await requestLoad('web-frame', 'https://news.example/next')).toBe(true);
    for (const url of ['riffle://debug/reset-pending', 'tel:5550100', 'intent://x', 'file:///data']) {
      expect(await requestLoad('web-frame', url)).toBe(false);
    }
    expect(launchApp).not.toHaveBeenCalled();
    expect(screen.getByTestId('web-frame').props.originWhitelist).toEqual(['*']);
  });
});

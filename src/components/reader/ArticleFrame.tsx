import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { WebView, WebViewMessageEvent, WebViewNavigation } from 'react-native-webview';
import { openContentLink } from '@/services/share/appLinks';
import { requestKeyCapture } from '@/stores/keyCaptureStore';
import { renderDocument } from './document/documentShell';
import { buildWebViewScript, type WebViewMessage } from './document/webViewScript';
import type { ArticleFrameProps } from './frameProps';
import { ReaderWebView } from './ReaderWebView';
import { useSwipeHandlers } from './usePageSwipe';
import { runNextCommand, useScrollCommands } from './useScrollCommands';

const PAUSE_MEDIA_SCRIPT =
  "document.querySelectorAll('audio, video').forEach((media) => media.pause()); true;";

/** The web view holds only its own document, so no other page can reach its message channel. */
function shouldStartLoad({ url }: WebViewNavigation): boolean {
  if (url.startsWith('about:blank')) return true;
  openContentLink(url);
  return false;
}

function ArticleWebView({
  title,
  styles,
  markup,
  isActive,
  getOffset,
  onScroll,
  onTerminate,
}: ArticleFrameProps & { onTerminate(): void }): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const { isBlocked } = useSwipeHandlers();

  const source = useMemo(() => {
    const script = { source: buildWebViewScript(getOffset()), nonce: randomUUID() };
    return { html: renderDocument({ styles, body: markup, script }) };
  }, [styles, markup, getOffset]);

  useScrollCommands(isActive, (request) =>
    webViewRef.current?.injectJavaScript(`scrollArticle(${JSON.stringify(request)}); true;`),
  );

  useEffect(() => {
    if (!isActive) webViewRef.current?.injectJavaScript(PAUSE_MEDIA_SCRIPT);
  }, [isActive]);

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const message: WebViewMessage = JSON.parse(nativeEvent.data);
    switch (message.type) {
      case 'link':
        return openContentLink(message.url);
      case 'pagedPastEnd':
        return runNextCommand();
      case 'touchStart':
        return isBlocked.set(message.isSwipeBlocked);
      case 'touchEnd':
        isBlocked.set(false);
        // Taking keyboard focus back from the web view would clear its selection.
        if (!message.hasSelection) requestKeyCapture();
    }
  }

  return (
    <ReaderWebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={title}
      testID={isActive ? 'article-frame' : 'neighbour-frame'}
      // A transparent web view does not flash white before its first paint.
      style={{ backgroundColor: 'transparent' }}
      setSupportMultipleWindows={false}
      // The style sheet already applies the system's text scale.
      textZoom={100}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onMessage={handleMessage}
      onScroll={onScroll}
      onTerminate={onTerminate}
    />
  );
}

/** Shows an article in a web view whose content security policy admits only the app's own script. */
export function ArticleFrame(props: ArticleFrameProps): ReactNode {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <ArticleWebView key={restartCount} {...props} onTerminate={() => setRestartCount(restartCount + 1)} />
  );
}

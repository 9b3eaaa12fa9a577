import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WebView, WebViewNavigation } from 'react-native-webview';
import { isWebUrl } from '@/domain/links';
import { openContentLink } from '@/services/share/appLinks';
import { useTheme } from '@/theme';
import { EmptyState } from '../primitives/EmptyState';
import { ProgressBar } from '../primitives/ProgressBar';
import type { WebFrameProps } from './frameProps';
import { ReaderWebView } from './ReaderWebView';
import { useScrollCommands } from './useScrollCommands';

/** A toolbar's change resizes the view under the finger. The scrolling that this causes must not undo the change. */
const RESIZE_SETTLE_MS = 300;

/** A page may load the web and its own inline frames. It reaches another app only through a tapped link. */
function shouldStartLoad({ url, navigationType }: WebViewNavigation): boolean {
  if (isWebUrl(url) || /^about:(?:blank|srcdoc)/.test(url)) return true;
  if (navigationType === 'click') openContentLink(url);
  return false;
}

/** Shows a web page inline. It has no `onMessage`, so the page gets no channel to the app. */
export function WebFrame({ title, url, getOffset, onScroll }: WebFrameProps): ReactNode {
  const { t } = useTranslation(['reader', 'common']);
  const { colors } = useTheme();
  const webViewRef = useRef<WebView>(null);
  const resizedAtRef = useRef(0);
  const pendingOffsetRef = useRef(getOffset());
  const [progress, setProgress] = useState(0);
  const [restartCount, setRestartCount] = useState(0);
  const restartWebView = (): void => setRestartCount(restartCount + 1);

  useScrollCommands(true, ({ viewportFraction }) =>
    webViewRef.current?.injectJavaScript(`scrollBy(0, ${viewportFraction} * innerHeight); true;`),
  );

  function restoreOffset(): void {
    const offset = pendingOffsetRef.current;
    pendingOffsetRef.current = 0;
    if (offset > 0) webViewRef.current?.injectJavaScript(`if (scrollY === 0) scrollTo(0, ${offset}); true;`);
  }

  return (
    <View
      style={styles.container}
      onLayout={() => {
        resizedAtRef.current = Date.now();
      }}
    >
      <ReaderWebView
        key={restartCount}
        ref={webViewRef}
        source={{ uri: url }}
        accessibilityLabel={title}
        testID="web-frame"
        onShouldStartLoadWithRequest={shouldStartLoad}
        onOpenWindow={({ nativeEvent }) => openContentLink(nativeEvent.targetUrl)}
        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
        onLoad={restoreOffset}
        onScroll={(metrics) => {
          if (Date.now() - resizedAtRef.current > RESIZE_SETTLE_MS) onScroll(metrics);
        }}
        onTerminate={restartWebView}
        renderError={(_domain, _code, description) => (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
            <EmptyState
              icon="globe-outline"
              tone="warning"
              title={t('web.failed')}
              message={description}
              action={{ label: t('common:retry'), onPress: restartWebView }}
            />
          </View>
        )}
      />
      {progress < 1 && (
        <View style={styles.progress}>
          <ProgressBar label={t('web.loading')} fraction={progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});

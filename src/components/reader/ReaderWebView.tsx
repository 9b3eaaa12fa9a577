import type { ReactNode, Ref } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';
import type { ScrollMetrics } from '@/domain/readerGestures';

interface ReaderWebViewProps extends Omit<WebViewProps, 'onScroll'> {
  ref: Ref<WebView>;
  onScroll(metrics: ScrollMetrics): void;
  /** The system has ended the web view's process, and the view must be replaced. */
  onTerminate(): void;
}

/** The web view settings that all three modes share. */
export function ReaderWebView({ onScroll, onTerminate, ...props }: ReaderWebViewProps): ReactNode {
  return (
    <WebView
      // The library opens any URL outside this list in another app, without asking `onShouldStartLoadWithRequest`.
      originWhitelist={['*']}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      automaticallyAdjustContentInsets={false}
      // UIScrollView's normal rate. Android's native prop accepts only a number.
      decelerationRate={0.998}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
        onScroll({ offset: contentOffset.y, maxOffset: contentSize.height - layoutMeasurement.height })
      }
      {...props}
    />
  );
}

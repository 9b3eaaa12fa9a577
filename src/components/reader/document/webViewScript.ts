import { SCROLLER_SELECTOR } from './documentShell';

export type WebViewMessage =
  | { type: 'link'; url: string }
  | { type: 'touchStart'; isSwipeBlocked: boolean }
  | { type: 'touchEnd'; hasSelection: boolean }
  | { type: 'pagedPastEnd' };

/** The phone's counterpart of `frameDocument.ts`. It is a string because Hermes keeps no function's source. */
export function buildWebViewScript(initialOffset: number): string {
  return `(() => {
  const postMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const hasSelection = () => !getSelection().isCollapsed;

  let pendingOffset = ${initialOffset};
  const restoreOffset = () => {
    if (pendingOffset > 0) scrollTo({ top: pendingOffset, behavior: 'instant' });
  };
  addEventListener('DOMContentLoaded', () => new ResizeObserver(restoreOffset).observe(document.body));
  addEventListener('load', () => document.fonts.ready.then(() => {
    restoreOffset();
    pendingOffset = 0;
  }));

  addEventListener('click', (event) => {
    const href = event.target.closest('a[href]')?.getAttribute('href');
    if (!href) return;
    event.preventDefault();
    if (href.startsWith('#')) document.getElementById(href.slice(1))?.scrollIntoView();
    else postMessage({ type: 'link', url: href });
  });

  addEventListener('touchstart', (event) => {
    pendingOffset = 0;
    const scroller = event.target.closest('${SCROLLER_SELECTOR}');
    const canScrollSideways = visualViewport.scale > 1.01 || scroller?.scrollWidth > scroller?.clientWidth;
    postMessage({ type: 'touchStart', isSwipeBlocked: canScrollSideways || hasSelection() });
  });
  for (const eventType of ['touchend', 'touchcancel']) {
    addEventListener(eventType, () => postMessage({ type: 'touchEnd', hasSelection: hasSelection() }));
  }

  window.scrollArticle = ({ viewportFraction, canLeavePage }) => {
    pendingOffset = 0;
    const isAtEnd = scrollY + innerHeight >= document.documentElement.scrollHeight - 1;
    if (canLeavePage && isAtEnd) postMessage({ type: 'pagedPastEnd' });
    else scrollBy(0, viewportFraction * innerHeight);
  };
})();`;
}

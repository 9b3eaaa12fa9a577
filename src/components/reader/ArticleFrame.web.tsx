import { useEffectEvent, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { attachDocumentKeys } from '@/services/keyboard/documentKeys';
import { renderDocument } from './document/documentShell';
import { followLink, readScrollMetrics, showMarkup } from './document/frameDocument';
import { watchTouchSwipes } from './document/touchSwipe';
import type { ArticleFrameProps } from './frameProps';
import { useSwipeHandlers } from './usePageSwipe';
import { runNextCommand, useScrollCommands } from './useScrollCommands';

/** Never add `allow-scripts`: the frame shares the app's origin. */
const SANDBOX = 'allow-same-origin allow-popups allow-popups-to-escape-sandbox';

function StyledFrame({ title, styles, markup, isActive, getOffset, onScroll }: ArticleFrameProps): ReactNode {
  const [frameDocument, setFrameDocument] = useState<Document | null>(null);
  // The frame loads empty, because its load event would otherwise wait for every image of the article.
  const emptyDocument = useMemo(() => renderDocument({ styles, body: '' }), [styles]);
  const swipeHandlers = useSwipeHandlers();
  const getSwipeHandlers = useEffectEvent(() => swipeHandlers);
  const reportScroll = useEffectEvent(onScroll);

  useLayoutEffect(() => {
    if (frameDocument) return showMarkup(frameDocument, markup, getOffset());
  }, [frameDocument, markup, getOffset]);

  useLayoutEffect(() => {
    if (!frameDocument) return;
    const controller = new AbortController();
    const { signal } = controller;
    signal.addEventListener('abort', attachDocumentKeys(frameDocument));
    frameDocument.addEventListener('click', followLink, { signal });
    frameDocument.addEventListener('scroll', () => reportScroll(readScrollMetrics(frameDocument)), {
      signal,
    });
    watchTouchSwipes(frameDocument, () => getSwipeHandlers(), signal);
    return () => controller.abort();
  }, [frameDocument]);

  useLayoutEffect(() => {
    if (!isActive) return;
    return () => {
      frameDocument?.querySelectorAll<HTMLMediaElement>('audio, video').forEach((media) => media.pause());
      // Keys go nowhere after a frame is removed while it has focus.
      if (frameDocument?.hasFocus()) window.focus();
    };
  }, [frameDocument, isActive]);

  useScrollCommands(isActive, ({ viewportFraction, canLeavePage }) => {
    if (!frameDocument) return;
    const root = frameDocument.documentElement;
    const { offset, maxOffset } = readScrollMetrics(frameDocument);
    if (canLeavePage && offset >= maxOffset - 1) runNextCommand();
    else root.scrollBy(0, viewportFraction * root.clientHeight);
  });

  return (
    <iframe
      title={title}
      sandbox={SANDBOX}
      allow="fullscreen"
      srcDoc={emptyDocument}
      tabIndex={isActive ? 0 : -1}
      data-testid={isActive ? 'article-frame' : 'neighbour-frame'}
      onLoad={(event) => setFrameDocument(event.currentTarget.contentDocument)}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}

/** Shows an article in a frame that runs no script. The app follows its scrolling, keys and touches from outside. */
export function ArticleFrame(props: ArticleFrameProps): ReactNode {
  // Changing the `srcdoc` of a mounted frame would add an entry to the browser's history.
  return <StyledFrame key={props.styles} {...props} />;
}

import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { watchTouchSwipes } from './document/touchSwipe';
import { useSwipeHandlers } from './usePageSwipe';

/** Handles swipes that start outside a frame. Touches inside one never reach this document. */
export function SwipeArea({ children }: { children: ReactNode }): ReactNode {
  const areaRef = useRef<HTMLDivElement>(null);
  const handlers = useSwipeHandlers();
  const getHandlers = useEffectEvent(() => handlers);

  useEffect(() => {
    const controller = new AbortController();
    if (areaRef.current) watchTouchSwipes(areaRef.current, () => getHandlers(), controller.signal);
    return () => controller.abort();
  }, []);

  return (
    // Unlike `hidden`, `clip` keeps the browser from scrolling a neighbouring page into view.
    <div ref={areaRef} style={{ position: 'absolute', inset: 0, overflow: 'clip' }}>
      {children}
    </div>
  );
}

import type { SwipeHandlers } from '../usePageSwipe';
import { SCROLLER_SELECTOR } from './documentShell';

/** A drag's direction is decided once it has moved this far. */
const DIRECTION_DISTANCE = 10;
/** A finger that has rested this long before it lifts has no velocity. */
const VELOCITY_TIMEOUT_MS = 100;

interface Drag {
  startX: number;
  startY: number;
  isSwiping: boolean;
  translation: number;
  velocity: number;
  updatedAt: number;
}

/** A frame moves with the swipe, so its own coordinates do not follow the finger. */
function getWindowX(touch: Touch, { view }: TouchEvent): number {
  return touch.clientX + (view?.frameElement?.getBoundingClientRect().left ?? 0);
}

function canStartSwipe({ target, touches, view }: TouchEvent): boolean {
  const scroller = (target as Element).closest(SCROLLER_SELECTOR);
  if (scroller && scroller.scrollWidth > scroller.clientWidth) return false;
  const isZoomed = (window.visualViewport?.scale ?? 1) > 1.01;
  return touches.length === 1 && !isZoomed && view?.getSelection()?.type !== 'Range';
}

/** Reports horizontal touch drags in `source`, a frame's document or an element, until `signal` aborts. */
export function watchTouchSwipes(
  source: GlobalEventHandlers,
  getHandlers: () => SwipeHandlers,
  signal: AbortSignal,
): void {
  let drag: Drag | null = null;

  function cancelDrag(): void {
    if (drag?.isSwiping) getHandlers().endSwipe(0, 0);
    drag = null;
  }

  function startDrag(event: TouchEvent): void {
    cancelDrag();
    const touch = event.touches[0];
    if (!touch || !getHandlers().isEnabled || !canStartSwipe(event)) return;
    const start = { startX: getWindowX(touch, event), startY: touch.clientY };
    drag = { ...start, isSwiping: false, translation: 0, velocity: 0, updatedAt: event.timeStamp };
  }

  function updateDrag(event: TouchEvent): void {
    const touch = event.touches[0];
    if (!drag || !touch) return;
    const translation = getWindowX(touch, event) - drag.startX;
    if (!drag.isSwiping) {
      const verticalDistance = Math.abs(touch.clientY - drag.startY);
      if (Math.hypot(translation, verticalDistance) < DIRECTION_DISTANCE) return;
      if (Math.abs(translation) < 1.5 * verticalDistance) return cancelDrag();
    }
    const elapsedSeconds = Math.max(event.timeStamp - drag.updatedAt, 1) / 1000;
    const velocity = (translation - drag.translation) / elapsedSeconds;
    drag = { ...drag, isSwiping: true, translation, velocity, updatedAt: event.timeStamp };
    if (event.cancelable) event.preventDefault();
    getHandlers().updateSwipe(translation);
  }

  function endDrag(event: TouchEvent): void {
    if (drag?.isSwiping) {
      const hasRested = event.timeStamp - drag.updatedAt > VELOCITY_TIMEOUT_MS;
      getHandlers().endSwipe(drag.translation, hasRested ? 0 : drag.velocity);
    }
    drag = null;
  }

  source.addEventListener('touchstart', startDrag, { signal, passive: true });
  source.addEventListener('touchmove', updateDrag, { signal, passive: false });
  source.addEventListener('touchend', endDrag, { signal });
  source.addEventListener('touchcancel', cancelDrag, { signal });
}

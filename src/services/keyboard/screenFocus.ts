export const DIALOG_SELECTOR = '[role="dialog"]';
const SCREEN_SELECTOR = '[role="main"]';

/** The element that last had focus in each screen. */
const focusHistory = new WeakMap<Element, HTMLElement>();
let lastFocusedScreen: Element | null = null;
let frameId = 0;

function isVisible(element: Element): boolean {
  return getComputedStyle(element).visibility === 'visible';
}

function recordFocus({ target }: FocusEvent): void {
  const screen = target instanceof HTMLElement && target.closest(SCREEN_SELECTOR);
  if (!screen) return;
  focusHistory.set(screen, target);
  lastFocusedScreen = screen;
}

function isFocusLost(): boolean {
  const { activeElement, body } = document;
  return !activeElement || activeElement === body || !isVisible(activeElement);
}

function recoverFocus(): void {
  if (!isFocusLost()) return;
  const container =
    document.querySelector<HTMLElement>(DIALOG_SELECTOR) ??
    [...document.querySelectorAll<HTMLElement>(SCREEN_SELECTOR)].findLast(isVisible);
  if (!container) return;

  if (container !== lastFocusedScreen) focusHistory.get(container)?.focus({ preventScroll: true });
  if (!isFocusLost()) return;

  const anchor = container.querySelector<HTMLElement>('[role="heading"]') ?? container;
  anchor.tabIndex = -1;
  anchor.focus({ preventScroll: true });
}

/** Waits for the next frame, so that a control which focuses itself takes precedence. */
export function scheduleFocusRecovery(): void {
  cancelAnimationFrame(frameId);
  frameId = requestAnimationFrame(recoverFocus);
}

/**
 * A browser drops focus to the body when the focused element is hidden or removed. This moves it to the control
 * that last had it in an uncovered screen, or else to the heading of the top screen or sheet. Returns a stop function.
 */
export function watchFocusLoss(): () => void {
  const observer = new MutationObserver(() => {
    if (document.activeElement === document.body) scheduleFocusRecovery();
  });
  observer.observe(document.body, { childList: true, subtree: true });
  document.addEventListener('focusin', recordFocus);
  document.addEventListener('focusout', scheduleFocusRecovery);
  return () => {
    observer.disconnect();
    document.removeEventListener('focusin', recordFocus);
    document.removeEventListener('focusout', scheduleFocusRecovery);
  };
}

import type { ScrollMetrics } from '@/domain/readerGestures';
import { openContentLink } from '@/services/share/appLinks';

const USER_INPUT_EVENTS = ['pointerdown', 'wheel', 'keydown'];

export function readScrollMetrics({ documentElement: root }: Document): ScrollMetrics {
  return { offset: root.scrollTop, maxOffset: root.scrollHeight - root.clientHeight };
}

/** Scrolls to a footnote, or opens any other link outside the frame. */
export function followLink(event: MouseEvent): void {
  const link = (event.target as Element).closest('a[href]');
  const href = link?.getAttribute('href');
  if (!link || !href) return;
  event.preventDefault();
  if (!href.startsWith('#')) return openContentLink(href);

  const target = link.ownerDocument.getElementById(href.slice(1));
  if (!target) return;
  if (!target.matches('a[href]')) target.tabIndex = -1;
  target.focus({ preventScroll: true });
  target.scrollIntoView();
}

/**
 * Shows `markup` at `offset`, and holds that offset through the reflows of late images and fonts until the user's
 * first input. Returns a function that releases it.
 */
export function showMarkup(frameDocument: Document, markup: string, offset: number): () => void {
  frameDocument.body.innerHTML = markup;
  const controller = new AbortController();
  if (offset > 0) {
    const options = { signal: controller.signal, capture: true, passive: true };
    const restoreOffset = (): void =>
      frameDocument.documentElement.scrollTo({ top: offset, behavior: 'instant' });
    restoreOffset();
    frameDocument.addEventListener('load', restoreOffset, options);
    frameDocument.fonts.addEventListener('loadingdone', restoreOffset, options);
    for (const source of [document, frameDocument]) {
      for (const type of USER_INPUT_EVENTS) source.addEventListener(type, () => controller.abort(), options);
    }
  }
  return () => controller.abort();
}

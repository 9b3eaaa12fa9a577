import { useCommands } from '@/hooks/useCommands';
import { findCommandHandler } from '@/services/keyboard/commandRegistry';

const LINE_FRACTION = 0.12;
/** Leaves an overlap between pages even while both toolbars show. */
const PAGE_FRACTION = 0.75;

interface ScrollRequest {
  /** Negative to scroll up. */
  viewportFraction: number;
  /** At the end of the page, go to the next article instead. */
  canLeavePage?: boolean;
}

export function runNextCommand(): void {
  findCommandHandler('next')?.();
}

/** Binds the arrow and space keys to `scrollPage` while `isActive`. */
export function useScrollCommands(isActive: boolean, scrollPage: (request: ScrollRequest) => void): void {
  useCommands(
    isActive
      ? {
          moveDown: () => scrollPage({ viewportFraction: LINE_FRACTION }),
          moveUp: () => scrollPage({ viewportFraction: -LINE_FRACTION }),
          pageDown: () => scrollPage({ viewportFraction: PAGE_FRACTION, canLeavePage: true }),
          pageUp: () => scrollPage({ viewportFraction: -PAGE_FRACTION }),
        }
      : {},
  );
}

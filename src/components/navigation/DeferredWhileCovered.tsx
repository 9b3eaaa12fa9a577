import { useEffect, useState, type ReactNode } from 'react';
import { useUiStore } from '@/stores/uiStore';

/** Long enough for the screen on top to draw its rows, and short enough for a swipe back to reveal the tab. */
const COVERED_TAB_DELAY_MS = 500;

/** Mounts `children` late if the launch covers the tabs at once, so that they do not delay the screen above. */
export function DeferredWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useUiStore((state) => state.routes.length > 1);
  const [shouldMount, setShouldMount] = useState(false);
  if (!shouldMount && !isCovered) setShouldMount(true);
  useEffect(() => {
    const timer = setTimeout(() => setShouldMount(true), COVERED_TAB_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return shouldMount && children;
}

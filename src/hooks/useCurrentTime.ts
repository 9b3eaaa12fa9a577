import { useCallback, useSyncExternalStore } from 'react';
import { SECOND_MS } from '@/domain/time';
import { useRuntime } from './useRuntime';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the time, rounded up to a second, and renders again often enough for text that shows minutes. */
export function useCurrentTime(): number {
  const { getTime } = useRuntime();
  const getSnapshot = useCallback(() => Math.ceil(getTime() / SECOND_MS) * SECOND_MS, [getTime]);
  return useSyncExternalStore(subscribeToTicks, getSnapshot);
}

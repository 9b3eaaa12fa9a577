import { useSyncExternalStore } from 'react';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useRuntime } from './useRuntime';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the time, rounded up to `resolutionMs`, and renders again often enough for text that shows minutes. */
export function useCurrentTime(resolutionMs = SECOND_MS): number {
  const { getTime } = useRuntime();
  return useSyncExternalStore(subscribeToTicks, () => Math.ceil(getTime() / resolutionMs) * resolutionMs);
}

/** For ages, which need no more than one render a minute. */
export function useCurrentMinute(): number {
  return useCurrentTime(MINUTE_MS);
}

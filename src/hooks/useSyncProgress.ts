import { useCallback, useSyncExternalStore } from 'react';
import type { SyncProgress } from '@/sync/environment';
import { useRuntime } from './useRuntime';

type ProgressByAccountId = ReadonlyMap<number, SyncProgress>;

export function useSelectedProgress<Selected>(select: (progress: ProgressByAccountId) => Selected): Selected {
  const { engine } = useRuntime();
  const subscribe = useCallback((listener: () => void) => engine.addListener('progress', listener), [engine]);
  return useSyncExternalStore(subscribe, () => select(engine.getProgress()));
}

/** Changes with every feed or page, so use it in a small component. `undefined` while the account is idle. */
export function useSyncProgress(accountId: number): SyncProgress | undefined {
  return useSelectedProgress((progress) => progress.get(accountId));
}

/** Whether any account is fetching articles now. */
export function useIsPulling(): boolean {
  const { engine } = useRuntime();
  return useSelectedProgress(() => engine.isPulling());
}

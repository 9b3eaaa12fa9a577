import { create } from 'zustand';
import { toFailure } from '@/domain/failures';
import type { Runtime } from '@/hooks/useRuntime';

type StartupState =
  | { status: 'loading' }
  /** Another browser tab holds the database. */
  | { status: 'blocked' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; runtime: Runtime };

export const useStartupStore = create<StartupState>(() => ({ status: 'loading' }));

export function reportStartupFailure(error: unknown): void {
  useStartupStore.setState({ status: 'failed', message: toFailure(error).message }, true);
}

/** The database is prepared concurrently, and its failure takes precedence. */
export function reportStartupReady(runtime: Runtime): void {
  useStartupStore.setState(
    (state) => (state.status === 'failed' ? state : { status: 'ready', runtime }),
    true,
  );
}

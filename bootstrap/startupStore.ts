import { create } from 'zustand';
import type { Runtime } from '@/hooks/useRuntime';

type StartupState =
  | { status: 'loading' }
  /** Another browser tab holds the database. */
  | { status: 'blocked' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; runtime: Runtime };

export const useStartupStore = create<StartupState>(() => ({ status: 'loading' }));

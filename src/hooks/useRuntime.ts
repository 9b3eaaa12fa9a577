import { createContext, useContext } from 'react';
import type { BackendApi } from '@/api/backendApi';
import type { SyncEngine } from '@/sync/engine';
import type { SyncEnvironment } from '@/sync/environment';

export interface Runtime extends SyncEnvironment {
  api: BackendApi;
  engine: SyncEngine;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext.');
  return runtime;
}

import { create } from 'zustand';
import type { ImportProgress } from '@/db/opmlImport';
import type { ImportResult } from '@/domain/importReport';

type ImportState =
  | { status: 'idle' }
  | { status: 'running'; progress: ImportProgress }
  | { status: 'failed'; error: unknown }
  | { status: 'stored'; result: ImportResult };

/** The latest OPML import, which continues when its screen is left. */
export const useImportStore = create<ImportState>(() => ({ status: 'idle' }));

export function setImportState(state: ImportState): void {
  useImportStore.setState(state, true);
}

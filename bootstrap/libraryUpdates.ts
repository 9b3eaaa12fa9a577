import { addTopicListener } from '@/hooks/libraryRefresh';
import type { SyncEngine } from '@/sync/engine';

/** Calls `listener` after each pull, and after each change of accounts or feeds outside a pull. */
export function addLibraryUpdateListener(engine: SyncEngine, listener: () => void): void {
  engine.addListener('pulled', listener);
  addTopicListener(['accounts', 'tree'], () => {
    // A pull writes these topics many times.
    if (!engine.isPulling()) listener();
  });
}

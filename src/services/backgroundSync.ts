import type { SyncEngine } from '@/sync/engine';

interface BackgroundSyncSteps {
  engine: SyncEngine;
  refreshNetworkState(): Promise<void>;
  updateWidget(): Promise<void>;
  cacheThumbnails(): Promise<void>;
}

/** Sends the queue and pulls. The system may suspend the app once this settles, so it awaits all follow-up work. */
export async function runBackgroundSync(steps: BackgroundSyncSteps): Promise<void> {
  await steps.refreshNetworkState();
  await steps.engine.syncAllAccounts('automatic');
  const followUps = [steps.updateWidget(), steps.cacheThumbnails(), steps.engine.maintainLibrary()];
  // A failure is reported only after the other steps have finished.
  await Promise.allSettled(followUps);
  await Promise.all(followUps);
}

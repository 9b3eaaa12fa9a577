import { AppState } from 'react-native';
import { scheduleLibraryRefresh } from '@/hooks/libraryRefresh';
import type { Runtime } from '@/hooks/useRuntime';
import { getAppOptions } from '@/services/appOptions';
import { cacheMustReadThumbnails } from '@/services/thumbnails/mustReadThumbnails';
import { useNetworkStore } from '@/stores/networkStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { sendPendingSignOuts } from '@/sync/accounts';
import { addLibraryUpdateListener } from './libraryUpdates';

/** Leaves the database to the first screen's queries. */
const LAUNCH_SYNC_DELAY_MS = 750;

/** Syncs on launch, on return to the app, on reconnect, and when the backend URL changes. */
export function watchSyncTriggers(runtime: Runtime): void {
  const { engine, reportError } = runtime;
  const syncAutomatically = (): void => {
    void engine.syncAllAccounts('automatic');
    sendPendingSignOuts(runtime).catch(reportError);
  };

  setTimeout(syncAutomatically, LAUNCH_SYNC_DELAY_MS);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') syncAutomatically();
  });
  // Going offline triggers a run too, which records that status on each account.
  useNetworkStore.subscribe((network, previous) => {
    if (network.isOnline !== previous.isOnline) syncAutomatically();
  });
  useSettingsStore.subscribe((settings, previous) => {
    if (settings.apiUrl !== previous.apiUrl) void engine.syncAllAccounts('manual');
  });

  addLibraryUpdateListener(engine, () => void cacheMustReadThumbnails(runtime));

  const { push } = getAppOptions();
  push?.onMessage(() => scheduleLibraryRefresh(['accounts', 'articles']));
  push?.register().catch(reportError);
}

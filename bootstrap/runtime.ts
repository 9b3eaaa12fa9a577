import { createBackendApi } from '@/api/createBackendApi';
import { createTokenStore } from '@/api/tokenStore';
import { connectDatabase } from '@/db/database';
import { openDriver } from '@/db/drivers/openDriver';
import { showErrorToast } from '@/services/errorToast';
import { scheduleLibraryRefresh } from '@/hooks/libraryRefresh';
import type { Runtime } from '@/hooks/useRuntime';
import { getApiUrl } from '@/services/apiUrl';
import { createFeedClient } from '@/services/feedClient';
import { hashBytes } from '@/services/hashBytes';
import { secretStore } from '@/services/secretStore';
import { waitForHydration } from '@/stores/hydration';
import { isOnline, watchNetwork } from '@/stores/networkStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { SyncEngine } from '@/sync/engine';
import { reportStartupFailure, useStartupStore } from './startupStore';

async function createRuntime(): Promise<Runtime> {
  const onBlocked = (): void => useStartupStore.setState({ status: 'blocked' }, true);
  const [driver] = await Promise.all([openDriver({ onBlocked }), waitForHydration(), watchNetwork()]);
  const { db, preparation } = connectDatabase(driver);
  preparation.catch(reportStartupFailure);
  const getBaseUrl = (): string => getApiUrl() ?? '';
  const api = createBackendApi({ secrets: secretStore, getBaseUrl, isOnline });
  const environment: Omit<Runtime, 'engine'> = {
    db,
    api,
    tokens: createTokenStore(secretStore, getBaseUrl),
    ...createFeedClient(api),
    hashBytes,
    isOnline,
    getTime: () => Date.now(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    getRetentionDays: () => useSettingsStore.getState().retentionDays,
    notifyChange: scheduleLibraryRefresh,
    reportError: showErrorToast,
  };
  return { ...environment, engine: new SyncEngine(environment) };
}

let runtime: Promise<Runtime> | undefined;

/** The screens and background tasks of one process share one database connection and one engine. */
export function getRuntime(): Promise<Runtime> {
  runtime ??= createRuntime();
  return runtime;
}

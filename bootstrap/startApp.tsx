import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { toFailure } from '@/domain/failures';
import '@/locales';
import { setAppOptions, type AppOptions } from '@/services/appOptions';
import { watchEntitlement } from '@/services/entitlement';
import { completeOAuthPopup } from '@/services/oauthPopup';
import { prepareRestoration } from '@/services/restoration';
import { watchSystemAccessibility } from '@/stores/systemAccessibilityStore';
import { App } from './App';
import { getRuntime } from './runtime';
import { useStartupStore } from './startupStore';
import { watchSyncTriggers } from './syncTriggers';
import { defineHeadlessTasks, startSystemIntegration } from './systemIntegration';

/** Opens everything that the routes need. It runs while fonts load. */
async function prepareApp(): Promise<void> {
  try {
    const [runtime] = await Promise.all([getRuntime(), watchSystemAccessibility()]);
    await prepareRestoration(runtime.db);
    watchEntitlement();
    watchSyncTriggers(runtime);
    startSystemIntegration(runtime);
    useStartupStore.setState({ status: 'ready', runtime }, true);
  } catch (error) {
    useStartupStore.setState({ status: 'failed', message: toFailure(error).message }, true);
  }
}

export function startApp(options: AppOptions): void {
  // An OAuth popup must not start the runtime: its opener holds the database lock.
  if (completeOAuthPopup()) return;
  void preventAutoHideAsync();
  setAppOptions(options);
  defineHeadlessTasks();
  void prepareApp();
  registerRootComponent(App);
}

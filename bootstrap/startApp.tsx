import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import '@/locales';
import { setAppOptions, type AppOptions } from '@/services/appOptions';
import { watchEntitlement } from '@/services/entitlement';
import { completeOAuthPopup } from '@/services/oauthPopup';
import { prepareRestoration } from '@/services/restoration';
import { watchSystemAccessibility } from '@/stores/systemAccessibilityStore';
import { App } from './App';
import { getRuntime } from './runtime';
import { reportStartupFailure, reportStartupReady } from './startupStore';
import { watchSyncTriggers } from './syncTriggers';
import { defineHeadlessTasks, startSystemIntegration } from './systemIntegration';

/** Loads what the routes need before they mount. It does not wait for the database. */
async function prepareApp(): Promise<void> {
  const [runtime] = await Promise.all([getRuntime(), watchSystemAccessibility()]);
  prepareRestoration();
  watchEntitlement();
  watchSyncTriggers(runtime);
  startSystemIntegration(runtime);
  reportStartupReady(runtime);
}

export function startApp(options: AppOptions): void {
  // An OAuth popup must not start the runtime: its opener holds the database lock.
  if (completeOAuthPopup()) return;
  void preventAutoHideAsync();
  setAppOptions(options);
  defineHeadlessTasks();
  prepareApp().catch(reportStartupFailure);
  registerRootComponent(App);
}

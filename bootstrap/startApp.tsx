import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import '@/locales';
import { setAppOptions, type AppOptions } from '@/services/appOptions';
import { watchEntitlement } from '@/services/entitlement';
import { waitForHydration } from '@/stores/hydration';
import { watchSystemAccessibility } from '@/stores/systemAccessibilityStore';
import { App } from './App';

/** Resolves when the routes can render. It runs while fonts load. */
async function prepareApp(): Promise<void> {
  await Promise.all([waitForHydration(), watchSystemAccessibility()]);
  watchEntitlement();
}

export function startApp(options: AppOptions): void {
  void preventAutoHideAsync();
  setAppOptions(options);
  const preparation = prepareApp();
  registerRootComponent(() => <App preparation={preparation} />);
}

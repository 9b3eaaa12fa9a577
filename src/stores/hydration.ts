import { useEntitlementStore } from './entitlementStore';
import { useSettingsStore } from './settingsStore';

/** Resolves when every persisted store has loaded. */
export async function waitForHydration(): Promise<void> {
  const stores = [
    // One entry per persisted store.
    useEntitlementStore,
    useSettingsStore,
  ];
  await Promise.all(stores.map((store) => store.hydration));
}

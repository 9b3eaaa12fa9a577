import { useEmailStore } from './emailStore';
import { useEntitlementStore } from './entitlementStore';
import { usePendingLinksStore } from './pendingLinksStore';
import { useSettingsStore } from './settingsStore';
import { useUiStore } from './uiStore';
import { useViewPreferencesStore } from './viewPreferencesStore';
import { useShareActionStore } from './shareActionStore';
import { useSourcesLayoutStore } from './sourcesLayoutStore';

/** Resolves when every persisted store has loaded. */
export async function waitForHydration(): Promise<void> {
  const stores = [
    // One entry per persisted store.
    useEmailStore,
    useEntitlementStore,
    usePendingLinksStore,
    useSettingsStore,
    useUiStore,
    useViewPreferencesStore,
    useShareActionStore,
    useSourcesLayoutStore,
  ];
  await Promise.all(stores.map((store) => store.hydration));
}

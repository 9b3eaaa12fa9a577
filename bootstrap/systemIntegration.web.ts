import type { Runtime } from '@/hooks/useRuntime';
import { applyAppIcon } from '@/services/appIcon';
import { useSettingsStore } from '@/stores/settingsStore';

/** A browser has no background tasks or widgets. */
export function defineHeadlessTasks(): void {}

/** Restores the tab's icon, which a browser does not keep across loads. */
export function startSystemIntegration({ reportError }: Runtime): void {
  const { appIcon } = useSettingsStore.getState();
  if (appIcon !== 'default') applyAppIcon(appIcon).catch(reportError);
}

import { openBrowserAsync } from 'expo-web-browser';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSystemAccessibilityStore } from '@/stores/systemAccessibilityStore';
import { showErrorToast } from './errorToast';

/** Opens an http(s) `url` in the in-app browser. */
export function openInBrowser(url: string): void {
  const enableBarCollapsing =
    useSettingsStore.getState().hideToolbars && !useSystemAccessibilityStore.getState().isScreenReaderEnabled;
  openBrowserAsync(url, { enableBarCollapsing, showTitle: true }).catch(showErrorToast);
}

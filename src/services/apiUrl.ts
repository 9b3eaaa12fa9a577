import { Platform } from 'react-native';
import { useSettingsStore } from '@/stores/settingsStore';
import { getAppOptions } from './appOptions';

/** Returns the build's backend URL, without a trailing slash; `null` in a phone build that names none. */
export function getDefaultApiUrl(): string | null {
  const configuredUrl = getAppOptions().defaultApiUrl || process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  return Platform.OS === 'web' ? window.location.origin : null;
}

/** Returns the backend URL in effect: the one in Settings, else the build's. */
export function getApiUrl(): string | null {
  return useSettingsStore.getState().apiUrl ?? getDefaultApiUrl();
}

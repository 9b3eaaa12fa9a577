import Constants from 'expo-constants';
import { Platform } from 'react-native';

const BACKEND_PORT = 3000;

/** Returns the backend on Metro's host; `undefined` in an export, or when EXPO_PUBLIC_API_URL names another. */
export function getDevApiUrl(): string | undefined {
  if (!__DEV__ || process.env.EXPO_PUBLIC_API_URL) return undefined;
  const metroHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  return metroHost && `http://${new URL(`http://${metroHost}`).hostname}:${BACKEND_PORT}`;
}

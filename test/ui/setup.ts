import { afterEach, beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import type * as NodeUtil from 'node:util';
import { queryClient } from '@/hooks/queryClient';
import '@/locales';
import { setAppOptions } from '@/services/appOptions';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useSystemAccessibilityStore } from '@/stores/systemAccessibilityStore';
import { hideToast } from '@/stores/toastStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./MockModal'));
jest.mock('expo-font', () => ({ ...jest.requireActual<object>('expo-font'), isLoaded: () => true }));
jest.mock('react-native-webview', () => jest.requireActual('./MockWebView'));
jest.mock('@/services/haptics');
jest.mock('@/services/announce');
jest.mock('expo-key-event', () => {
  const controls = { startListening: jest.fn(), stopListening: jest.fn() };
  return { useKeyEventListener: jest.fn(() => controls) };
});

// Under Node, @exodus/bytes assumes that the global is Node's, and not Expo's UTF-8 polyfill.
jest.mock('@exodus/bytes/encoding.js', () => {
  Object.assign(globalThis, { TextDecoder: jest.requireActual<typeof NodeUtil>('node:util').TextDecoder });
  return jest.requireActual('@exodus/bytes/encoding.js');
});

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  setAppOptions({});
  hideToast();
  useSettingsStore.setState(useSettingsStore.getInitialState());
  useEntitlementStore.setState(useEntitlementStore.getInitialState());
  useSystemAccessibilityStore.setState(useSystemAccessibilityStore.getInitialState());
});

afterEach(() => queryClient.clear());

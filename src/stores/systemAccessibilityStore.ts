import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const useSystemAccessibilityStore = create(() => ({
  isReduceMotionEnabled: false,
  isScreenReaderEnabled: false,
}));

function setReduceMotion(isReduceMotionEnabled: boolean): void {
  useSystemAccessibilityStore.setState({ isReduceMotionEnabled });
}

function setScreenReader(isScreenReaderEnabled: boolean): void {
  useSystemAccessibilityStore.setState({ isScreenReaderEnabled });
}

/** Mirrors the system's settings for the life of the app. Resolves once their current values are stored. */
export async function watchSystemAccessibility(): Promise<void> {
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
  setReduceMotion(await AccessibilityInfo.isReduceMotionEnabled());

  // react-native-web always reports a screen reader.
  if (Platform.OS === 'web') return;
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);
  setScreenReader(await AccessibilityInfo.isScreenReaderEnabled());
}

import { useSettingsStore } from '@/stores/settingsStore';
import { useSystemAccessibilityStore } from '@/stores/systemAccessibilityStore';

/** True if either the system or the app's own setting asks for reduced motion. */
export function useReducedMotion(): boolean {
  const isSystemEnabled = useSystemAccessibilityStore((state) => state.isReduceMotionEnabled);
  const isSettingEnabled = useSettingsStore((state) => state.reduceMotion);
  return isSystemEnabled || isSettingEnabled;
}

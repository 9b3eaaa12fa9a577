import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const EFFECTS = {
  selection: (): Promise<void> => Haptics.selectionAsync(),
  impact: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // Browsers offer only a coarse vibration.
  if (Platform.OS === 'web') return;
  EFFECTS[effect]().catch((error: unknown) => console.warn(`Haptic effect "${effect}" failed.`, error));
}

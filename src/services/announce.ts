import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message`, after whatever it is saying. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

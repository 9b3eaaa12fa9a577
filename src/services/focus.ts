import { AccessibilityInfo, type View } from 'react-native';

/** Moves keyboard and screen reader focus to `view`. */
export function focusView(view: View): void {
  view.focus();
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

import type { View } from 'react-native';

/** Moves keyboard focus, which screen readers follow, to `view`. */
export function focusView(view: View): void {
  (view as unknown as HTMLElement).focus({ preventScroll: true });
}

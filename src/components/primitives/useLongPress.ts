import { useRef } from 'react';
import { Platform, type PressableProps } from 'react-native';

/**
 * Props for a long press that opens a sheet. When the finger lifts, a browser would otherwise click whatever the
 * sheet has put beneath it.
 */
export function useLongPress(
  onLongPress: () => void,
): Pick<PressableProps, 'onTouchStart' | 'onLongPress' | 'onTouchEnd'> {
  const wasLongPressedRef = useRef(false);
  if (Platform.OS !== 'web') return { onLongPress };
  return {
    onTouchStart() {
      wasLongPressedRef.current = false;
    },
    onLongPress() {
      wasLongPressedRef.current = true;
      onLongPress();
    },
    onTouchEnd(event) {
      if (wasLongPressedRef.current) event.preventDefault();
    },
  };
}

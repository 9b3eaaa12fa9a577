import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The root of a recycled list cell. A cell that has held focus remounts for its next item: a closing sheet would
 * otherwise return focus to that other item, which may be far off screen.
 */
export function RecycledView({ itemKey, ...props }: ViewProps & { itemKey: string | number }): ReactNode {
  const [focusedItemKey, setFocusedItemKey] = useState<typeof itemKey>();
  const [mountCount, setMountCount] = useState(0);
  if (focusedItemKey !== undefined && focusedItemKey !== itemKey) {
    setFocusedItemKey(undefined);
    setMountCount(mountCount + 1);
  }
  return <View key={mountCount} {...props} onFocus={() => setFocusedItemKey(itemKey)} />;
}

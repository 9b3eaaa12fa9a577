import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Browsers keep an inactive tab in the document, where its controls would still take keyboard focus. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display: none`, this keeps a list's layout and scroll offset.
  hidden: { visibility: 'hidden' },
});

import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DeferredWhileCovered } from './DeferredWhileCovered';

/** Browsers keep an inactive tab in the document, where its controls would still take keyboard focus. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  // The active tab loses focus under a sheet route, but must stay visible behind it.
  const isActiveTab = useNavigationState((state) => state.routes[state.index]?.key === key);
  const isHidden = !isActiveTab && Platform.OS === 'web';
  return (
    <View style={[styles.scene, isHidden && styles.hidden]}>
      <DeferredWhileCovered>{children}</DeferredWhileCovered>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display: none`, this keeps a list's layout and scroll offset.
  hidden: { visibility: 'hidden' },
});

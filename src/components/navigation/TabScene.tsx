import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useUiStore } from '@/stores/uiStore';

/** Long enough for the screen on top to draw its rows, and short enough for a swipe back to reveal the tab. */
const COVERED_TAB_DELAY_MS = 500;

/** Keeps a tab that the launch covers at once from delaying the screen above it. */
function useShouldMount(): boolean {
  const isCovered = useUiStore((state) => state.routes.length > 1);
  const [shouldMount, setShouldMount] = useState(false);
  if (!shouldMount && !isCovered) setShouldMount(true);
  useEffect(() => {
    const timer = setTimeout(() => setShouldMount(true), COVERED_TAB_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return shouldMount;
}

/** Browsers keep an inactive tab in the document, where its controls would still take keyboard focus. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  // The active tab loses focus under a sheet route, but must stay visible behind it.
  const isActiveTab = useNavigationState((state) => state.routes[state.index]?.key === key);
  const isHidden = !isActiveTab && Platform.OS === 'web';
  const shouldMount = useShouldMount();
  return <View style={[styles.scene, isHidden && styles.hidden]}>{shouldMount && children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // Unlike `display: none`, this keeps a list's layout and scroll offset.
  hidden: { visibility: 'hidden' },
});

import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { DiscardSheet } from './sheets/DiscardSheet';

interface DiscardGuard {
  /** Render it in the screen; in a `RouteSheet`, among its children. */
  discardSheet: ReactNode;
  /** Call it after a successful save, before navigating away. */
  disableGuard(): void;
}

/** Asks before the current route is left, or its browser tab closed, while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const confirmUnload = (event: BeforeUnloadEvent): void => {
      if (!isDisabledRef.current) event.preventDefault();
    };
    window.addEventListener('beforeunload', confirmUnload);
    return () => window.removeEventListener('beforeunload', confirmUnload);
  }, [isDirty]);

  return {
    discardSheet: (
      <DiscardSheet
        visible={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    ),
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}

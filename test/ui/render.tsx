import { act } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/navigation/AppProviders';
import { findCommand, type KeyStroke } from '@/domain/commands';
import { findCommandHandler } from '@/services/keyboard/commandRegistry';

/**
 * Renders `element` as the route `/`, inside the app's providers and a real router, with Jest's fake timers.
 * Every other path is an empty screen; assert navigation with the result's `getPathname()`.
 */
export function renderScreen(element: ReactElement) {
  return renderRouter({
    _layout: () => (
      <AppProviders>
        <Stack screenOptions={{ headerShown: false }} />
      </AppProviders>
    ),
    index: () => element,
    '[...path]': () => null,
  });
}

/** Runs the command bound to a key, as a hardware keyboard would. */
export function pressKey(key: string, modifiers: Omit<KeyStroke, 'key'> = {}) {
  const id = findCommand({ key, ...modifiers });
  act(() => {
    if (id) findCommandHandler(id)?.();
  });
}

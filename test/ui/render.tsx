import { act, fireEvent, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { AppProviders } from '@/components/navigation/AppProviders';
import { findCommand, type KeyStroke } from '@/domain/commands';
import { findCommandHandler } from '@/services/keyboard/commandRegistry';

/**
 * Renders `routes` inside the app's providers and a real router, with Jest's fake timers.
 * Every other path is an empty screen; assert navigation with the result's `getPathname()`.
 */
export function renderRoutes(routes: Record<string, () => ReactElement | null>) {
  return renderRouter({
    _layout: () => (
      <AppProviders>
        <Stack screenOptions={{ headerShown: false }} />
      </AppProviders>
    ),
    '[...path]': () => null,
    ...routes,
  });
}

export function renderScreen(element: ReactElement) {
  return renderRoutes({ index: () => element });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Runs the command bound to a key, as a hardware keyboard would. */
export function pressKey(key: string, modifiers: Omit<KeyStroke, 'key'> = {}) {
  const id = findCommand({ key, ...modifiers });
  act(() => {
    if (id) findCommandHandler(id)?.();
  });
}

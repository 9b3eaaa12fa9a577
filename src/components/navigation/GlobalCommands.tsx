import { router, useSegments } from 'expo-router';
import { useCommands } from '@/hooks/useCommands';
import { useKeySource } from '@/hooks/useKeySource';
import { goBack } from '@/services/navigation';

/** Listens to the keyboard, and binds the commands that work on every screen. */
export function GlobalCommands(): null {
  const isOnTab = useSegments()[0] === '(tabs)';
  const openTab = (path: string): void => (isOnTab ? router.navigate(path) : router.dismissTo(path));

  useKeySource();
  useCommands(
    {
      back: isOnTab ? undefined : goBack,
      openSources: () => openTab('/'),
      openMustRead: () => openTab('/must-read'),
      openAccounts: () => openTab('/accounts'),
      openSettings: () => openTab('/settings'),
      openHelp: () => router.navigate('/settings/keyboard'),
    },
    { isFallback: true },
  );
  return null;
}

import type { ReactNode } from 'react';
import { AppProviders } from '@/components/navigation/AppProviders';
import { GlobalCommands } from '@/components/navigation/GlobalCommands';
import { RootStack } from '@/components/navigation/RootStack';
import { StateRestoration } from '@/components/navigation/StateRestoration';
import { PendingLinkOpener } from '@/components/subscribe/PendingLinkOpener';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

/** Keeps the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
      <GlobalCommands />
      <StateRestoration />
      <PendingLinkOpener />
    </AppProviders>
  );
}

import type { ReactNode } from 'react';
import { OnboardingNavigator } from '@/components/accounts/OnboardingNavigator';
import { AppProviders } from '@/components/navigation/AppProviders';
import { GlobalCommands } from '@/components/navigation/GlobalCommands';
import { RootStack } from '@/components/navigation/RootStack';
import { StateRestoration } from '@/components/navigation/StateRestoration';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

/** Keeps the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
      <GlobalCommands />
      <StateRestoration />
      <OnboardingNavigator />
    </AppProviders>
  );
}

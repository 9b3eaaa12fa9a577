import type { ReactNode } from 'react';
import { OnboardingNavigator } from '@/components/accounts/OnboardingNavigator';
import { AppProviders } from '@/components/navigation/AppProviders';
import { GlobalCommands } from '@/components/navigation/GlobalCommands';
import { RootStack } from '@/components/navigation/RootStack';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

/** Keeps the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
      <GlobalCommands />
      <OnboardingNavigator />
    </AppProviders>
  );
}

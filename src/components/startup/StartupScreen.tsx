import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { EmptyState } from '../primitives/EmptyState';
import { ScrollScreen } from '../primitives/Screen';

/** Shown instead of the routes while another tab holds the database or, given `errorMessage`, after it failed to open. */
export function StartupScreen({ errorMessage }: { errorMessage?: string }): ReactNode {
  const { t } = useTranslation('errors');
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <ScrollScreen testID="startup-screen">
          {errorMessage === undefined ? (
            <EmptyState
              icon="browsers"
              title={t('startup.blockedTitle')}
              message={t('startup.blockedHint')}
            />
          ) : (
            <EmptyState
              icon="warning"
              tone="danger"
              title={t('startup.failedTitle')}
              message={t('startup.failedHint', { detail: errorMessage })}
            />
          )}
        </ScrollScreen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

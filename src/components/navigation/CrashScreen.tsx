import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { EmptyState } from '../primitives/EmptyState';
import { ScrollScreen } from '../primitives/Screen';
import { Text } from '../primitives/Text';

/** Replaces the root layout, providers included, after a render error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation(['navigation', 'common']);
  return (
    <ThemeProvider>
      <ScrollScreen testID="crash-screen">
        <EmptyState
          icon="warning"
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('common:retry'), onPress: retry }}
        >
          <Text selectable variant="caption" color="muted" align="center">
            {error.message}
          </Text>
        </EmptyState>
      </ScrollScreen>
    </ThemeProvider>
  );
}

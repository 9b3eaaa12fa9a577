import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/primitives/EmptyState';
import { ScrollScreen } from '@/components/primitives/Screen';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation('navigation');
  return (
    <ScrollScreen testID="not-found-screen">
      <EmptyState
        icon="compass"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}

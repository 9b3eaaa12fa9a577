import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/primitives/EmptyState';
import { ScrollScreen } from '@/components/primitives/Screen';

/** The OAuth redirect URI. It renders only if no auth session was waiting to consume the response. */
export default function OAuthRoute(): ReactNode {
  const { t } = useTranslation('accounts');
  return (
    <ScrollScreen testID="oauth-screen">
      <EmptyState
        icon="key"
        title={t('interrupted.title')}
        message={t('interrupted.message')}
        action={{ label: t('openAccounts'), onPress: () => router.dismissTo('/accounts') }}
      />
    </ScrollScreen>
  );
}

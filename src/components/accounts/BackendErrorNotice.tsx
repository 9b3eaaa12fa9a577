import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/primitives/Notice';
import { toFailure } from '@/domain/failures';
import { describeError } from '@/locales/describeError';

/** Names the cause of a failed backend call, and links to the backend's address if it is unreachable. */
export function BackendErrorNotice({ error, title }: { error: Error; title?: string }): ReactNode {
  const { t } = useTranslation('accounts');
  const isUnreachable = toFailure(error).code === 'backend_unreachable';
  const action = { label: t('serverAddress'), onPress: () => router.navigate('/settings/backend') };
  return (
    <Notice
      tone="warning"
      title={title}
      message={describeError(error)}
      action={isUnreachable ? action : undefined}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/primitives/Notice';
import { getHost } from '@/domain/urls';
import { removePendingLinks, usePendingLinksStore } from '@/stores/pendingLinksStore';

export function PendingLinksNotice(): ReactNode {
  const { t } = useTranslation('subscribe');
  const urls = usePendingLinksStore((state) => state.urls);
  const [firstUrl] = urls;
  if (firstUrl === undefined) return null;
  return (
    <Notice
      icon="link"
      message={t('pending.notice', { count: urls.length, address: getHost(firstUrl) || firstUrl })}
      action={{ label: t('pending.forget'), onPress: () => removePendingLinks(urls) }}
      testID="pending-links-notice"
    />
  );
}

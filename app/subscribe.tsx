import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RouteSheet } from '@/components/primitives/RouteSheet';

export default function SubscribeRoute(): ReactNode {
  const { t } = useTranslation('navigation');
  return <RouteSheet title={t('addFeed')} />;
}

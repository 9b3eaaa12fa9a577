import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { Badge } from '../primitives/Badge';

export function PremiumStatusBadge(): ReactNode {
  const { t } = useTranslation('premium');
  const status = useEntitlementStore((state) => state.status);
  if (status === 'free') return null;
  return <Badge value={t(`status.${status}`)} tone={status === 'premium' ? 'success' : 'warning'} />;
}

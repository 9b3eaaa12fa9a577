import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PremiumFeature } from '@/domain/premium';
import { useGate } from '@/hooks/useGate';
import { Notice } from '../primitives/Notice';

/** Renders only while expiry has made `feature` read-only. */
export function ReadOnlyNotice({ feature }: { feature: PremiumFeature }): ReactNode {
  const { t } = useTranslation('premium');
  const { canView, canEdit, openPremium } = useGate(feature);
  if (!canView || canEdit) return null;
  return (
    <Notice
      icon="lock-closed"
      message={t('readOnly.message')}
      action={{ label: t('readOnly.action'), onPress: openPremium }}
    />
  );
}

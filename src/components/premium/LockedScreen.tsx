import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PremiumFeature } from '@/domain/premium';
import { useGate } from '@/hooks/useGate';
import { EmptyState } from '../primitives/EmptyState';
import { Header } from '../primitives/Header';
import { ScrollScreen } from '../primitives/Screen';

/** Replaces a premium screen that a free user reaches by link. */
export function LockedScreen({ feature }: { feature: PremiumFeature }): ReactNode {
  const { t } = useTranslation('premium');
  const { openPremium } = useGate(feature);
  return (
    <ScrollScreen testID="locked-screen" header={<Header title={t(`features.${feature}.title`)} />}>
      <EmptyState
        icon="lock-closed"
        title={t('locked.title')}
        message={t(`features.${feature}.description`)}
        action={{ label: t('locked.action'), onPress: openPremium }}
      />
    </ScrollScreen>
  );
}

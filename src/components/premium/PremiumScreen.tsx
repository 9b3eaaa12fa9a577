import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PremiumFeature, PremiumStatus } from '@/domain/premium';
import { formatDate } from '@/locales/format';
import { getAppOptions } from '@/services/appOptions';
import { goBack } from '@/services/navigation';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { SPACE } from '@/theme';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { IconDisc } from '../primitives/IconDisc';
import { Notice } from '../primitives/Notice';
import { ScrollScreen } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { PlanCard } from './PlanCard';
import { PurchaseControls } from './PurchaseControls';

function PremiumFooter({ status }: { status: PremiumStatus }): ReactNode {
  const { t } = useTranslation(['premium', 'common']);
  const { billing } = getAppOptions();
  if (status === 'premium') return <Button autoFocus label={t('common:done')} onPress={goBack} />;
  if (!billing) return <Notice message={t('unavailable')} />;
  return <PurchaseControls billing={billing} status={status} />;
}

export function PremiumScreen({ requestedFeature }: { requestedFeature?: PremiumFeature }): ReactNode {
  const { t } = useTranslation(['premium', 'common', 'privacy']);
  const { status, expiresAt } = useEntitlementStore();

  return (
    <ScrollScreen
      testID="premium-screen"
      header={<IconButton icon="close" label={t('common:close')} onPress={goBack} style={styles.close} />}
      footer={<PremiumFooter status={status} />}
    >
      <View style={styles.hero}>
        <IconDisc name="diamond" size={56} />
        <Text role="heading" variant="screenTitle" align="center">
          {t('title')}
        </Text>
        <Text color="muted" align="center">
          {t('tagline')}
        </Text>
      </View>
      {status === 'premium' && (
        <Notice
          tone="success"
          title={t('activeTitle')}
          message={
            expiresAt === null ? t('summary.premium') : t('activeUntil', { date: formatDate(expiresAt) })
          }
        />
      )}
      {status === 'expired' && (
        <Notice tone="warning" title={t('expiredTitle')} message={t('expiredMessage')} />
      )}
      <PlanCard requestedFeature={requestedFeature} />
      <View style={styles.terms}>
        <Text variant="caption" color="muted" align="center">
          {t('freeFeatures')} {t('terms')}
        </Text>
        <Button
          label={t('privacy:title')}
          variant="plain"
          size="small"
          onPress={() => router.navigate('/settings/privacy')}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', top: SPACE.md, right: SPACE.gutter, zIndex: 1 },
  hero: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg },
  terms: { alignItems: 'center' },
});

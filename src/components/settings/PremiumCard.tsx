import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { SPACE } from '@/theme';
import { PremiumStatusBadge } from '../premium/PremiumStatusBadge';
import { PressableCard } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { IconDisc } from '../primitives/IconDisc';
import { Text } from '../primitives/Text';

export function PremiumCard(): ReactNode {
  const { t } = useTranslation('premium');
  const status = useEntitlementStore((state) => state.status);
  const summary = t(`summary.${status}`);

  return (
    <PressableCard
      label={`${t('title')}, ${summary}`}
      onPress={() => router.navigate('/premium')}
      style={styles.card}
      testID="button-premium"
    >
      <IconDisc name="diamond" size={44} />
      <View style={styles.texts}>
        <Text variant="section">{t('title')}</Text>
        <Text variant="caption" color="muted">
          {summary}
        </Text>
      </View>
      <PremiumStatusBadge />
      <Icon name="chevron-forward" size={16} color="muted" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});

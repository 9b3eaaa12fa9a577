import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PREMIUM_FEATURES, type PremiumFeature } from '@/domain/premium';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Card } from '../primitives/Card';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { PremiumStatusBadge } from './PremiumStatusBadge';

const FEATURE_ICONS: Record<PremiumFeature, IconName> = {
  addFeed: 'add-circle',
  feedManagement: 'folder',
  hotLinks: 'flame',
  frequencyViews: 'pulse',
  textMode: 'document-text',
  urlActions: 'link',
  emailTemplates: 'mail',
  customTheme: 'color-palette',
  appIcons: 'apps',
};

/** Lists what Premium unlocks. `requestedFeature` comes first, highlighted. */
export function PlanCard({ requestedFeature }: { requestedFeature?: PremiumFeature }): ReactNode {
  const { t } = useTranslation('premium');
  const { colors } = useTheme();
  const otherFeatures = PREMIUM_FEATURES.filter((feature) => feature !== requestedFeature);
  const features = requestedFeature ? [requestedFeature, ...otherFeatures] : otherFeatures;

  return (
    <Card style={[styles.card, { borderColor: colors.accentText }]}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.texts}>
          {t('plan')}
        </Text>
        <PremiumStatusBadge />
      </View>
      {features.map((feature) => (
        <View
          key={feature}
          accessible
          style={[styles.feature, feature === requestedFeature && { backgroundColor: colors.accentTint }]}
        >
          <Icon name={FEATURE_ICONS[feature]} color="accentText" />
          <View style={styles.texts}>
            <Text weight="semibold">{t(`features.${feature}.title`)}</Text>
            <Text variant="caption" color="muted">
              {t(`features.${feature}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, borderRadius: RADIUS.chip, borderWidth: 1.5 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  feature: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 5,
    borderRadius: RADIUS.tile,
  },
  texts: { flex: 1 },
});

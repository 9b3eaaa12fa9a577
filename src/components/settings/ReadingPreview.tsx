import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Card } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

/** Sample text in the enclosing theme's colours, reading font and size. */
export function ReadingPreview(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'preview' });
  const { colors } = useTheme();

  return (
    <Card accessible testID="reading-preview" style={[styles.card, { backgroundColor: colors.page }]}>
      <View style={styles.header}>
        <Text variant="label" color="accentText">
          {t('source')}
        </Text>
        <View style={[styles.pill, { backgroundColor: colors.accent }]}>
          <Icon name="flash" size={12} color="onAccent" />
          <Text variant="badge" color="onAccent">
            {t('accent')}
          </Text>
        </View>
      </View>
      <Text isReading variant="sheetTitle">
        {t('title')}
      </Text>
      <Text isReading variant="reading">
        {t('excerpt')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pill: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: 6, borderRadius: RADIUS.badge },
});

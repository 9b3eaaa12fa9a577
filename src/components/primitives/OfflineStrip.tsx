import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACE, useTheme } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A full-width connectivity warning. `message` defaults to "You're offline". */
export function OfflineStrip({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = message ?? t('offline');
  useAnnouncement(text);

  return (
    <View testID="offline-strip" style={[styles.strip, { backgroundColor: colors.warningTint }]}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="label" color="warning" style={styles.message}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
  message: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/locales/format';
import { RADIUS, SPACE, TONES, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  /** A word, or a count to format. */
  value: string | number;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Badge({ value, tone = 'accent', icon, testID }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={11} color={foreground} />}
      <Text variant="badge" color={foreground} testID={testID}>
        {typeof value === 'number' ? formatNumber(value) : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});

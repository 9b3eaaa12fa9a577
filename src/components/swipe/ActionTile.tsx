import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { playHaptic } from '@/services/haptics';
import { SPACE, TONES, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

export interface TileAction {
  label: string;
  /** The visible text, where it is shorter than `label`. */
  title?: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
  testID?: string;
}

/** A tinted button with its icon above its title. */
export function ActionTile({
  label,
  title = label,
  icon,
  tone = 'accent',
  onPress,
  testID,
  style,
}: TileAction & { style: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Pressable
      label={label}
      testID={testID}
      style={[styles.tile, { backgroundColor: colors[background] }, style]}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="badge" color={foreground} align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xxs },
});

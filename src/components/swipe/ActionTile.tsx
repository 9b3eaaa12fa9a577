import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { playHaptic } from '@/services/haptics';
import { RADIUS, SPACE, TONES, useTheme, type Tone } from '@/theme';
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

interface ActionTileProps extends TileAction {
  /** Tints only the icon, so that many fit in a short row. */
  isCompact?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A tinted button with its icon above its title. */
export function ActionTile({
  label,
  title = label,
  icon,
  tone = 'accent',
  onPress,
  testID,
  isCompact = false,
  style,
}: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  // The neutral tint is too close to the page colour for a small shape.
  const tintStyle = { backgroundColor: colors[isCompact && tone === 'neutral' ? 'border' : background] };
  return (
    <Pressable
      label={label}
      testID={testID}
      style={[styles.tile, !isCompact && tintStyle, style]}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <View style={isCompact && [styles.pill, tintStyle]}>
        <Icon name={icon} size={isCompact ? 16 : undefined} color={foreground} />
      </View>
      <Text variant="badge" color={foreground} align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', gap: SPACE.xxs },
  pill: { width: 38, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});

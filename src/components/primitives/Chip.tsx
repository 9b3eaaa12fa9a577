import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface ChipProps extends Omit<PressableProps, 'children'> {
  /** The visible text, where it is shorter than `label`. */
  title?: string;
  icon?: IconName;
}

/** A pill that is filled while `selected` (a toggle button) or `checked` (with `role="radio"`). */
export function Chip({ title, icon, style, ...props }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const isActive = props.selected || props.checked;
  const foreground = isActive ? 'onAccent' : 'text';
  return (
    <Pressable {...props} style={[styles.target, style]}>
      <View
        style={[
          styles.pill,
          isActive
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={1} style={styles.title}>
          {title ?? props.label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: RADIUS.chip },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  title: { flexShrink: 1 },
});

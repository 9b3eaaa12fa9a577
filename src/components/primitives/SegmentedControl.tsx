import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { playHaptic } from '@/services/haptics';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
  testID?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset, borderColor: colors.border }, style]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        const foreground = isChecked ? 'onAccent' : 'muted';
        return (
          <Pressable
            key={option.value}
            role="radio"
            label={option.label}
            hint={option.hint}
            checked={isChecked}
            testID={option.testID}
            style={styles.target}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isChecked && { backgroundColor: colors.accent }]}>
              {option.icon && <Icon name={option.icon} size={14} color={foreground} />}
              <Text variant="label" color={foreground} align="center" style={styles.title}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.input, borderWidth: 1 },
  target: { flexGrow: 1, flexShrink: 1, padding: SPACE.xs, borderRadius: RADIUS.input },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.input - SPACE.xs,
  },
  title: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accentText' },
  neutral: { background: 'inset', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onStatus' },
  dangerSecondary: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: null, foreground: 'accentText' },
} as const;

/** A labelled callback that a component renders as a button. */
export interface ButtonAction {
  label: string;
  onPress(): void;
  testID?: string;
}

interface ButtonProps extends Omit<PressableProps, 'children'> {
  /** The visible text, where it is shorter than `label`. */
  title?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps focus. */
  loading?: boolean;
}

export function Button({
  title,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Pressable
      {...props}
      aria-busy={loading}
      onPress={() => {
        if (!loading) onPress?.();
      }}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'small' ? 'body' : 'cardTitle'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.title}
      >
        {title ?? props.label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACE.gutter, borderRadius: RADIUS.card },
  small: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.input },
  title: { flexShrink: 1 },
});

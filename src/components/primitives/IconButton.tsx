import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
  /** `disc` is for headers; `plain` is for toolbars and rows. */
  variant?: 'disc' | 'plain';
}

export function IconButton({ icon, color, variant = 'disc', style, ...props }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const isDisc = variant === 'disc';
  return (
    <Pressable
      {...props}
      style={[
        styles.button,
        isDisc && { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
        style,
      ]}
    >
      <Icon name={icon} size={isDisc ? 20 : 22} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});

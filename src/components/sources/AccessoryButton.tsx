import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Pressable, type PressableProps } from '@/components/primitives/Pressable';
import { RADIUS } from '@/theme';

/**
 * A button over the trailing edge of a row, or at `left`. A phone's screen reader skips it, because the row has a
 * named action for it. Browsers have no named actions, so there it stays exposed.
 */
export function AccessoryButton({
  icon,
  left,
  ...props
}: PressableProps & { icon: IconName; left?: number }): ReactNode {
  return (
    <Pressable
      aria-hidden={Platform.OS !== 'web'}
      tabIndex={-1}
      {...props}
      style={[styles.button, left === undefined ? styles.trailing : { left }]}
    >
      <Icon name={icon} size={16} color="muted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  trailing: { right: 0 },
});

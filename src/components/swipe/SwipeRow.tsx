import type { ReactNode } from 'react';
import { Pressable as NativePressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { playHaptic } from '@/services/haptics';
import { RADIUS, SPACE, TONES, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { closeSwipeRow } from './swipeStore';
import { useSwipeGesture } from './useSwipeGesture';

export interface SwipeAction {
  label: string;
  /** The visible text, where it is shorter than `label`. */
  title?: string;
  icon: IconName;
  tone?: Tone;
  onPress(): void;
  testID?: string;
}

interface SwipeRowProps {
  /** Identifies the item. The row closes when a recycled cell receives another. */
  id: string | number;
  /** A function is called only while the actions are visible. */
  actions: readonly SwipeAction[] | (() => readonly SwipeAction[]);
  /** The corner radius of a row that is a card. */
  radius?: number;
  /** Needs an opaque background. */
  children: ReactNode;
}

function ActionButton({ action, radius }: { action: SwipeAction; radius: number }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[action.tone ?? 'accent'];
  return (
    <Pressable
      label={action.label}
      testID={action.testID}
      style={[styles.action, { backgroundColor: colors[background], borderRadius: radius || RADIUS.tile }]}
      onPress={() => {
        playHaptic('selection');
        closeSwipeRow();
        action.onPress();
      }}
    >
      <Icon name={action.icon} color={foreground} />
      <Text variant="badge" color={foreground} align="center" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {action.title ?? action.label}
      </Text>
    </Pressable>
  );
}

/** Reveals `actions` on a right-swipe. Callers also offer them in a menu and as screen reader actions. */
export function SwipeRow({ id, actions, radius = 0, children }: SwipeRowProps): ReactNode {
  const { gesture, contentStyle, isActive, areActionsVisible, measureActions } = useSwipeGesture(id);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y" enableContextMenu>
      <View collapsable={false} style={areActionsVisible && [styles.clipped, { borderRadius: radius }]}>
        {areActionsVisible && (
          <View
            aria-hidden={!isActive}
            onLayout={measureActions}
            style={[styles.actions, radius === 0 && styles.inset]}
          >
            {(typeof actions === 'function' ? actions() : actions).map((action, index) => (
              <ActionButton key={index} action={action} radius={radius} />
            ))}
          </View>
        )}
        <Animated.View style={contentStyle}>
          {children}
          {isActive && (
            <NativePressable
              aria-hidden
              tabIndex={-1}
              onPress={closeSwipeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  actions: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    maxWidth: '90%',
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingRight: SPACE.xs,
  },
  inset: { paddingVertical: SPACE.xxs, paddingLeft: SPACE.xs },
  action: { width: 72, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xxs },
});

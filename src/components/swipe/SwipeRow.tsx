import type { ReactNode } from 'react';
import { Pressable as NativePressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { RADIUS, SPACE } from '@/theme';
import { ActionTile, type TileAction } from './ActionTile';
import { closeSwipeRow } from './swipeStore';
import { useSwipeGesture } from './useSwipeGesture';

const ACTION_WIDTH = 72;

export type SwipeAction = TileAction;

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

/** Reveals `actions` on a right-swipe. Callers also offer them in a menu and as screen reader actions. */
export function SwipeRow({ id, actions, radius = 0, children }: SwipeRowProps): ReactNode {
  const { gesture, contentStyle, isActive, areActionsVisible, measureActions } = useSwipeGesture(id);
  const visibleActions = areActionsVisible && (typeof actions === 'function' ? actions() : actions);
  const isCompact = radius === 0;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y" enableContextMenu>
      <View collapsable={false} style={areActionsVisible && [styles.clipped, { borderRadius: radius }]}>
        {visibleActions && (
          <View
            aria-hidden={!isActive}
            onLayout={measureActions}
            style={[
              styles.actions,
              isCompact && [styles.compactActions, { width: visibleActions.length * ACTION_WIDTH }],
            ]}
          >
            {visibleActions.map((action, index) => (
              <ActionTile
                key={index}
                {...action}
                isCompact={isCompact}
                style={[
                  isCompact ? styles.compactAction : styles.action,
                  { borderRadius: radius || RADIUS.tile },
                ]}
                onPress={() => {
                  closeSwipeRow();
                  action.onPress();
                }}
              />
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
  compactActions: { maxWidth: '96%', gap: 0, paddingLeft: SPACE.xs },
  action: { width: ACTION_WIDTH, flexShrink: 1 },
  compactAction: { flexGrow: 1, flexShrink: 1 },
});

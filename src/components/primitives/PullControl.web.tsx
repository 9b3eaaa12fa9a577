import { useRef, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native';
import { RADIUS, useTheme } from '@/theme';
import { Icon } from './Icon';

const INDICATOR_SIZE = 40;
const TRIGGER_OFFSET = 56;
const PULL_RESISTANCE = 0.5;

type Point = Record<'pageX' | 'pageY', number>;

/** react-native-web's `RefreshControl` does nothing. A scroll view passes itself to its control as `children`. */
export function PullControl({ refreshing, onRefresh, style, children }: RefreshControlProps): ReactNode {
  const { colors } = useTheme();
  const startRef = useRef<Point>(undefined);
  const [pullOffset, setPullOffset] = useState(0);
  const offset = refreshing ? TRIGGER_OFFSET : pullOffset;
  const isTriggered = pullOffset === TRIGGER_OFFSET;

  function startPull({ currentTarget, target, nativeEvent }: GestureResponderEvent): void {
    const scroller = (currentTarget as unknown as Element).firstElementChild;
    // React also bubbles touches out of sheets, which are portals outside the scroller.
    const canPull = scroller?.scrollTop === 0 && scroller.contains(target as unknown as Node);
    startRef.current = canPull && !refreshing ? nativeEvent.touches[0] : undefined;
  }

  /** Returns the indicator's offset for `touch`. A move upwards or sideways cancels the pull. */
  function trackTouch(touch: Point | undefined): number {
    const start = startRef.current;
    if (!start || !touch) return 0;
    const distance = touch.pageY - start.pageY;
    if (distance < Math.abs(touch.pageX - start.pageX)) startRef.current = undefined;
    return startRef.current ? Math.min(distance * PULL_RESISTANCE, TRIGGER_OFFSET) : 0;
  }

  function endPull({ nativeEvent }: GestureResponderEvent): void {
    if (trackTouch(nativeEvent.changedTouches[0]) === TRIGGER_OFFSET) onRefresh?.();
    setPullOffset(0);
  }

  return (
    <View
      style={[styles.container, style]}
      onTouchStart={startPull}
      onTouchMove={({ nativeEvent }) => setPullOffset(trackTouch(nativeEvent.touches[0]))}
      onTouchEnd={endPull}
      onTouchCancel={() => setPullOffset(0)}
    >
      {children}
      {offset > 0 && (
        <View
          aria-hidden
          style={[
            styles.indicator,
            {
              top: offset - INDICATOR_SIZE,
              backgroundColor: colors.surface,
              boxShadow: `0 2px 8px ${colors.shadow}`,
            },
          ]}
        >
          {refreshing ? (
            <ActivityIndicator color={colors.accentText} />
          ) : (
            <Icon
              name={isTriggered ? 'refresh' : 'arrow-down'}
              color={isTriggered ? 'accentText' : 'muted'}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});

import { useEffect, useId, useMemo, useState } from 'react';
import { Platform, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { playHaptic } from '@/services/haptics';
import { DURATION_MS } from '@/theme';
import { useSwipeStore } from './swipeStore';

const ACTIVATION_DISTANCE = 12;
const OPEN_DISTANCE = 56;
/** A release counts as if the finger had kept its velocity for this long. */
const PROJECTION_SECONDS = 0.08;
const OVERSHOOT_RESISTANCE = 0.2;
/** Leaves the screen's edge to the system's back gesture. */
const EDGE_WIDTH = 12;

interface SwipeGesture {
  gesture: PanGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  /** The row is open, or a finger is moving it. */
  isActive: boolean;
  /** Also true while the row slides shut. */
  areActionsVisible: boolean;
  measureActions(event: LayoutChangeEvent): void;
}

/** A browser follows the release of a mouse swipe with a click on the row. */
function suppressReleaseClick(): void {
  const stopClick = (event: Event): void => event.stopPropagation();
  window.addEventListener('click', stopClick, true);
  setTimeout(() => window.removeEventListener('click', stopClick, true));
}

export function useSwipeGesture(itemId: string | number): SwipeGesture {
  const rowKey = `${useId()}${itemId}`;
  const isActive = useSwipeStore((state) => state.rowKey === rowKey);
  const isOpen = useSwipeStore((state) => state.rowKey === rowKey && !state.isDragging);
  const [revealedKey, setRevealedKey] = useState<string | null>(null);
  const areActionsVisible = revealedKey === rowKey;
  const duration = useReducedMotion() ? 0 : DURATION_MS.quick;
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const actionsWidth = useSharedValue(0);

  const gesture = useMemo(() => {
    const startDrag = (): void => {
      setRevealedKey(rowKey);
      useSwipeStore.setState({ rowKey, isDragging: true });
    };
    const endDrag = (shouldOpen: boolean): void => {
      if (Platform.OS === 'web') suppressReleaseClick();
      if (shouldOpen) playHaptic('impact');
      useSwipeStore.setState({ rowKey: shouldOpen ? rowKey : null, isDragging: false });
    };
    return Gesture.Pan()
      .withTestId(`swipe-${itemId}`)
      .hitSlop({ left: -EDGE_WIDTH })
      .activeOffsetX(isActive ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : ACTIVATION_DISTANCE)
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => {
        startOffset.set(offset.get());
        scheduleOnRN(startDrag);
      })
      .onUpdate(({ translationX }) => {
        const distance = Math.max(startOffset.get() + translationX, 0);
        const overshoot = actionsWidth.get() > 0 ? Math.max(distance - actionsWidth.get(), 0) : 0;
        offset.set(distance - overshoot * (1 - OVERSHOOT_RESISTANCE));
      })
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        const travel = translationX + velocityX * PROJECTION_SECONDS;
        const shouldOpen = isCompleted && travel > (startOffset.get() > 0 ? -OPEN_DISTANCE : OPEN_DISTANCE);
        if (shouldOpen && actionsWidth.get() > 0) offset.set(withTiming(actionsWidth.get(), { duration }));
        scheduleOnRN(endDrag, shouldOpen);
      });
  }, [actionsWidth, duration, isActive, itemId, offset, rowKey, startOffset]);

  useEffect(() => {
    if (isActive || !areActionsVisible) return;
    offset.set(withTiming(0, { duration, easing: Easing.out(Easing.cubic) }));
    const timeout = setTimeout(() => setRevealedKey(null), duration);
    return () => clearTimeout(timeout);
  }, [areActionsVisible, duration, isActive, offset]);

  // A row that is recycled or unmounted while open must not pass that state on.
  useEffect(() => {
    if (!areActionsVisible) return;
    return () => {
      offset.set(0);
      if (useSwipeStore.getState().rowKey === rowKey)
        useSwipeStore.setState({ rowKey: null, isDragging: false });
    };
  }, [areActionsVisible, offset, rowKey]);

  return {
    gesture,
    contentStyle: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })),
    isActive,
    areActionsVisible,
    measureActions({ nativeEvent: { layout } }) {
      actionsWidth.set(layout.width);
      // A quick flick can end before the actions have been laid out.
      if (isOpen) offset.set(withTiming(layout.width, { duration }));
    },
  };
}

import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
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
import { DURATION_MS } from '@/theme';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 900;

interface SheetMotion {
  dragGesture: PanGesture;
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  measurePanel(event: LayoutChangeEvent): void;
}

export function useSheetMotion(isOpen: boolean, onClose: () => void): SheetMotion {
  const isMotionReduced = useReducedMotion();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openFraction = useSharedValue(isMotionReduced ? 1 : 0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const duration = isOpen ? DURATION_MS.sheetIn : DURATION_MS.sheetOut;
    openFraction.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, isMotionReduced, openFraction]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      // The offset always resets, because `onClose` may ask a question instead of closing.
      dragOffset.set(withTiming(0, { duration: isMotionReduced ? 0 : DURATION_MS.sheetIn }));
    });

  return {
    dragGesture,
    scrimStyle: useAnimatedStyle(() => ({ opacity: openFraction.get() })),
    panelStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: (1 - openFraction.get()) * panelHeight.get() + dragOffset.get() }],
    })),
    measurePanel: (event) => panelHeight.set(event.nativeEvent.layout.height),
  };
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSwipeHandlers } from './usePageSwipe';

const ACTIVATION_DISTANCE = 18;
const FAILURE_DISTANCE = 12;
/** The leading edge belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;

export function SwipeArea({ children }: { children: ReactNode }): ReactNode {
  const { isEnabled, isBlocked, updateSwipe, endSwipe } = useSwipeHandlers();
  const gesture = Gesture.Pan()
    .withTestId('article-swipe')
    .enabled(isEnabled)
    .maxPointers(1)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE])
    .onTouchesMove((_event, manager) => {
      if (isBlocked.get()) manager.fail();
    })
    .onUpdate((event) => updateSwipe(event.translationX))
    .onEnd((event, isCompleted) => endSwipe(isCompleted ? event.translationX : 0, event.velocityX));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}

import { createContext, useContext, useLayoutEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getSwipeStep } from '@/domain/readerGestures';
import type { ArticleSequence } from '@/hooks/useArticleSequence';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { playHaptic } from '@/services/haptics';
import { useSettingsStore } from '@/stores/settingsStore';
import { DURATION_MS } from '@/theme';

/** The fraction of a drag that the page follows where there is no article to go to. */
const EDGE_RESISTANCE = 0.2;

export interface SwipeHandlers {
  isEnabled: boolean;
  /** Set by a web view while the touch belongs to its content. */
  isBlocked: SharedValue<boolean>;
  updateSwipe(translation: number): void;
  endSwipe(translation: number, velocity: number): void;
}

export const SwipeContext = createContext<SwipeHandlers | null>(null);

export function useSwipeHandlers(): SwipeHandlers {
  const handlers = useContext(SwipeContext);
  if (!handlers) throw new Error('useSwipeHandlers was called outside SwipeContext.');
  return handlers;
}

/** `position` is the index of the page on screen, with a fraction during a swipe. */
export function usePageSwipe(
  { current: { index }, hasPrevious, hasNext, moveBy }: ArticleSequence,
  width: number,
): { handlers: SwipeHandlers; position: SharedValue<number> } {
  const isEnabled = useSettingsStore((state) => !state.disableSwipe);
  const isMotionReduced = useReducedMotion();
  const isBlocked = useSharedValue(false);
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);

  // Keys and buttons change the page at once. After a swipe, the position is already animating to it.
  useLayoutEffect(() => {
    if (targetIndex.get() === index) return;
    targetIndex.set(index);
    position.set(index);
  }, [index, position, targetIndex]);

  const updateSwipe = (translation: number): void => {
    'worklet';
    if (isMotionReduced) return;
    const canMove = translation < 0 ? hasNext : hasPrevious;
    position.set(index - (translation * (canMove ? 1 : EDGE_RESISTANCE)) / width);
  };

  const endSwipe = (translation: number, velocity: number): void => {
    'worklet';
    const canMove = translation < 0 ? hasNext : hasPrevious;
    const step = canMove ? getSwipeStep(translation, velocity, width) : 0;
    const timing = { duration: DURATION_MS.sheetOut, easing: Easing.out(Easing.cubic) };
    targetIndex.set(index + step);
    position.set(isMotionReduced ? index + step : withTiming(index + step, timing));
    if (step === 0) return;
    scheduleOnRN(moveBy, step);
    scheduleOnRN(playHaptic, 'selection');
  };

  return {
    handlers: { isEnabled, isBlocked, updateSwipe, endSwipe },
    position,
  };
}

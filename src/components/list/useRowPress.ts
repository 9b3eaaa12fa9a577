import { useRef } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';
import type { ArticleAction } from '@/domain/articleActions';
import type { PressableProps } from '../primitives/Pressable';
import { useLongPress } from '../primitives/useLongPress';
import { closeSwipeRow } from '../swipe/swipeStore';

const LONG_PRESS_MS = 400;
/** Keeps a row from flashing at the start of a scroll or a swipe. */
const PRESS_FEEDBACK_DELAY_MS = 60;
/** A fraction of the screen's maximum force. */
const FORCE_THRESHOLD = 0.7;

/** A tap opens the article; a force press or a long press previews it. */
export function useRowPress(runAction: (action: ArticleAction) => void): Partial<PressableProps> {
  const wasForced = useRef(false);

  function finishPress(action: ArticleAction): void {
    if (!wasForced.current && !closeSwipeRow()) runAction(action);
  }

  return {
    delayLongPress: LONG_PRESS_MS,
    unstable_pressDelay: PRESS_FEEDBACK_DELAY_MS,
    onPress: () => finishPress('open'),
    ...useLongPress(() => finishPress('preview')),
    ...(Platform.OS === 'ios' && {
      onTouchStart() {
        wasForced.current = false;
      },
      onTouchMove({ nativeEvent }: GestureResponderEvent) {
        if ((nativeEvent.force ?? 0) < FORCE_THRESHOLD) return;
        finishPress('preview');
        wasForced.current = true;
      },
    }),
  };
}

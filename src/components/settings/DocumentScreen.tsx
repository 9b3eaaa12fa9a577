import { useRef, type ReactNode } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useCommands } from '@/hooks/useCommands';
import { ScrollScreen, type ScreenProps } from '../primitives/Screen';

const LINE_DISTANCE = 60;
const PAGE_FRACTION = 0.75;

/** A screen of text. It has no controls for focus to move through, so the movement keys scroll it. */
export function DocumentScreen(props: ScreenProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const pageDistance = useWindowDimensions().height * PAGE_FRACTION;

  const scrollBy = (distance: number): void => {
    scrollRef.current?.scrollTo({ y: Math.max(offsetRef.current + distance, 0), animated: false });
  };
  useCommands({
    moveDown: () => scrollBy(LINE_DISTANCE),
    moveUp: () => scrollBy(-LINE_DISTANCE),
    pageDown: () => scrollBy(pageDistance),
    pageUp: () => scrollBy(-pageDistance),
  });

  return (
    <ScrollScreen
      {...props}
      scrollViewProps={{
        ref: scrollRef,
        tabIndex: 0,
        scrollEventThrottle: 16,
        onScroll: (event) => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
        },
      }}
    />
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ArticleSequence, SequenceEntry } from '@/hooks/useArticleSequence';
import { SwipeArea } from './SwipeArea';
import { SwipeContext, usePageSwipe } from './usePageSwipe';

interface ArticlePagerProps {
  sequence: ArticleSequence;
  renderPage(entry: SequenceEntry): ReactNode;
}

export function ArticlePager({ sequence, renderPage }: ArticlePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const { handlers, position } = usePageSwipe(sequence, width);

  return (
    <SwipeContext value={handlers}>
      <View style={styles.pager}>
        <SwipeArea>
          {sequence.rendered.map((entry) => (
            <PageSlot
              key={entry.article.id}
              index={entry.index}
              isActive={entry === sequence.current}
              position={position}
              width={width}
            >
              {renderPage(entry)}
            </PageSlot>
          ))}
        </SwipeArea>
      </View>
    </SwipeContext>
  );
}

interface PageSlotProps {
  index: number;
  isActive: boolean;
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
}

function PageSlot({ index, isActive, position, width, children }: PageSlotProps): ReactNode {
  const insets = useSafeAreaInsets();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, { paddingLeft: insets.left, paddingRight: insets.right }, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});

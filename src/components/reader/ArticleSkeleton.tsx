import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArticleSummary } from '@/domain/articles';
import { SIZE, SPACE } from '@/theme';
import { Text } from '../primitives/Text';
import { Skeleton, SkeletonBlock } from '../skeletons/Skeleton';
import { TOP_BAR_HEIGHT } from './document/documentShell';

const PARAGRAPH_LINE_WIDTHS = [
  ['100%', '96%', '99%', '62%'],
  ['98%', '100%', '93%', '97%', '41%'],
  ['100%', '95%', '78%'],
] as const;

interface ArticleSkeletonProps {
  article: ArticleSummary;
  /** Names the work in progress. Without it the skeleton is still. */
  loadingLabel?: string;
}

export function ArticleSkeleton({ article, loadingLabel }: ArticleSkeletonProps): ReactNode {
  const paragraphs = PARAGRAPH_LINE_WIDTHS.map((widths, paragraphIndex) => (
    <View key={paragraphIndex} style={styles.paragraph}>
      {widths.map((width) => (
        <SkeletonBlock key={width} width={width} />
      ))}
    </View>
  ));
  return (
    <View style={styles.page}>
      <Text isReading weight="bold" color="accentText">
        {article.feedTitle}
      </Text>
      <Text isReading variant="screenTitle">
        {article.title}
      </Text>
      {loadingLabel ? <Skeleton label={loadingLabel}>{paragraphs}</Skeleton> : <View>{paragraphs}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignSelf: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: SIZE.contentWidth,
    paddingHorizontal: SPACE.gutter,
    paddingTop: TOP_BAR_HEIGHT + SPACE.xl,
  },
  paragraph: { gap: SPACE.md, marginTop: SPACE.xxl },
});

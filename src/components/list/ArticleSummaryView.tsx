import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArticleSummary } from '@/domain/articles';
import { getHeadline } from '@/locales/articleText';
import { formatAge } from '@/locales/format';
import type { ListLayout } from '@/stores/settingsStore';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { DEFAULT_TEXT_SIZE } from '@/theme/typography';
import { MustReadMark } from '../mustRead/MustReadMark';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Thumbnail } from './Thumbnail';

const LAYOUT_METRICS = {
  full: {
    titleVariant: 'cardTitle',
    titleLines: 3,
    excerptLines: 2,
    imageSize: 72,
    imageRadius: RADIUS.tile,
  },
  compact: {
    titleVariant: 'rowTitle',
    titleLines: 2,
    excerptLines: 1,
    imageSize: 44,
    imageRadius: RADIUS.badge,
  },
  headlines: { titleVariant: 'rowTitle', titleLines: 2, excerptLines: 0, imageSize: 0, imageRadius: 0 },
} as const;

interface ArticleSummaryViewProps {
  article: ArticleSummary;
  layout: ListLayout;
  now: number;
}

/** The content of a list row. A read row loses its dot and dims, but keeps its font weight, so it never reflows. */
export function ArticleSummaryView({ article, layout, now }: ArticleSummaryViewProps): ReactNode {
  const { colors, textSize } = useTheme();
  const { titleVariant, titleLines, excerptLines, imageSize, imageRadius } = LAYOUT_METRICS[layout];
  const { isRead, imageUrl } = article;
  // Larger text gets more lines, so that as much of the title shows.
  const maxTitleLines = Math.round(titleLines * Math.max(textSize / DEFAULT_TEXT_SIZE, 1));
  return (
    <>
      <View style={styles.byline}>
        {!isRead && <View testID="unread-dot" style={[styles.dot, { backgroundColor: colors.accentText }]} />}
        <Text variant="caption" weight="semibold" color="muted" numberOfLines={1} style={styles.source}>
          {article.feedTitle}
        </Text>
        {article.isMustRead && <MustReadMark size={12} />}
        {article.isStarred && <Icon name="star" size={12} color="warning" />}
        <Text variant="caption" color="muted" style={styles.age}>
          {formatAge(article.publishedAt, 'short', now)}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text
            isReading
            variant={titleVariant}
            color={isRead ? 'muted' : 'text'}
            numberOfLines={maxTitleLines}
          >
            {getHeadline(article)}
          </Text>
          {excerptLines > 0 && article.title !== '' && article.excerpt !== '' && (
            <Text isReading color="muted" numberOfLines={excerptLines}>
              {article.excerpt}
            </Text>
          )}
        </View>
        {imageSize > 0 && imageUrl !== null && (
          <View style={isRead && styles.faded}>
            <Thumbnail imageUrl={imageUrl} size={imageSize} radius={imageRadius} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: SPACE.xl + SPACE.xs },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
  source: { flexShrink: 1 },
  age: { marginLeft: 'auto' },
  body: { flexDirection: 'row', gap: SPACE.md },
  texts: { flex: 1, gap: SPACE.xxs },
  faded: { opacity: 0.5 },
});

import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ArticleAction } from '@/domain/articleActions';
import type { ArticleSummary } from '@/domain/articles';
import type { RunArticleAction } from '@/hooks/list/useArticleActions';
import { i18n } from '@/locales';
import { describeArticle } from '@/locales/articleText';
import type { ArticleListStore } from '@/stores/articleListStore';
import type { ListLayout } from '@/stores/settingsStore';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { RecycledView } from '../primitives/RecycledView';
import { SwipeRow, type SwipeAction } from '../swipe/SwipeRow';
import { describeActions } from './actionDescriptions';
import { DragArea, DragHandle } from './ArticleDrag';
import { ArticleSummaryView } from './ArticleSummaryView';
import { useRowCursor } from './useRowCursor';
import { useRowPress } from './useRowPress';

/** Browsers have no named actions, so their screen readers use the menu button, and they draw the focus ring. */
const IS_WEB = Platform.OS === 'web';

interface ArticleRowProps {
  article: ArticleSummary;
  layout: ListLayout;
  isReadLater: boolean;
  now: number;
  list: ArticleListStore;
  onAction: RunArticleAction;
}

export const ArticleRow = memo(function ArticleRow({
  article,
  layout,
  isReadLater,
  now,
  list,
  onAction,
}: ArticleRowProps): ReactNode {
  const { colors } = useTheme();
  const { rowRef, isHighlighted, isTabStop, adoptCursor } = useRowCursor(list, article.id);
  const runAction = (action: ArticleAction): void => onAction(action, article);
  const pressProps = useRowPress(runAction);
  const isCard = layout === 'full';
  const restingColor = isCard && !article.isRead ? colors.card : colors.page;
  const backgroundColor = isHighlighted ? colors.inset : restingColor;

  const listSwipeActions = (): SwipeAction[] =>
    describeActions('swipe', article, isReadLater).map((action) => ({
      ...action,
      onPress: () => runAction(action.name),
    }));

  return (
    <RecycledView itemKey={article.id} style={isCard && styles.cardCell}>
      <SwipeRow id={article.id} actions={listSwipeActions} radius={isCard ? RADIUS.card : 0}>
        <DragArea article={article} onContextMenu={() => runAction('openMenu')}>
          <Pressable
            {...pressProps}
            ref={rowRef}
            label={describeArticle(article, isReadLater, now)}
            accessibilityActions={
              IS_WEB
                ? undefined
                : describeActions('menu', article, isReadLater).map(({ name, label }) => ({ name, label }))
            }
            onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName as ArticleAction)}
            onFocus={adoptCursor}
            tabIndex={IS_WEB && !isTabStop ? -1 : undefined}
            testID={`article-row-${article.id}`}
            pressedStyle={{ backgroundColor: colors.accentTint }}
            style={[
              isCard ? styles.card : styles.row,
              { backgroundColor, borderColor: colors.border },
              isHighlighted && !IS_WEB && [styles.ring, { outlineColor: colors.accentText }],
            ]}
          >
            <ArticleSummaryView article={article} layout={layout} now={now} />
          </Pressable>
          <Pressable
            label={i18n.t('list:action.openMenu')}
            accessible={IS_WEB}
            aria-hidden={!IS_WEB}
            tabIndex={-1}
            onPress={() => runAction('openMenu')}
            testID={`button-article-menu-${article.id}`}
            style={[styles.menuButton, isCard ? styles.cardMenuButton : styles.rowMenuButton]}
          >
            <DragHandle article={article} backgroundColor={backgroundColor} />
            <View style={styles.menuIcon}>
              <Icon name="ellipsis-horizontal" size={16} color="muted" />
            </View>
          </Pressable>
        </DragArea>
      </SwipeRow>
    </RecycledView>
  );
});

const styles = StyleSheet.create({
  cardCell: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  card: {
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  row: { gap: SPACE.xxs, paddingHorizontal: SPACE.gutter, paddingVertical: 10, borderBottomWidth: 1 },
  ring: { outlineWidth: 2, outlineOffset: -2 },
  menuButton: { position: 'absolute', top: 0, alignItems: 'center', justifyContent: 'center' },
  cardMenuButton: { right: 0 },
  rowMenuButton: { right: 6, paddingBottom: 6 },
  menuIcon: { pointerEvents: 'none' },
});

import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { ArticleSummary } from '@/domain/articles';
import type { ListViewport } from '@/hooks/list/listViewport';
import type { RunArticleAction } from '@/hooks/list/useArticleActions';
import { useMarkOnScroll } from '@/hooks/list/useMarkOnScroll';
import { useCurrentMinute } from '@/hooks/useCurrentTime';
import type { SourceDetails } from '@/hooks/useSourceDetails';
import { runAfterPaint } from '@/services/afterPaint';
import { showErrorToast } from '@/services/errorToast';
import type { ArticleListStore } from '@/stores/articleListStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { saveListPosition } from '@/stores/uiStore';
import { SIZE } from '@/theme';
import { useRefreshControl } from '../primitives/useRefreshControl';
import { closeSwipeRow } from '../swipe/swipeStore';
import { ArticleRow } from './ArticleRow';

/** In screen heights. Far enough that a fling does not reach the end of the loaded rows. */
const PRELOAD_DISTANCE = 3;
/** FlashList's default on phones. Its browser default is twice this, and a search redraws every one of those rows. */
const DRAW_DISTANCE = 250;
/** FlashList lays out each batch before it draws the next. This many fill a phone's screen. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 6 };
const CONTENT_STYLE = { flexGrow: 1, paddingBottom: SIZE.tabBarClearance };

interface ArticleRowsProps {
  list: ArticleListStore;
  viewport: ListViewport;
  details: SourceDetails;
  header?: ReactElement;
  emptyState: ReactElement;
  isSyncing: boolean;
  startSync(): void;
  onAction: RunArticleAction;
}

export function ArticleRows({
  list,
  viewport,
  details,
  header,
  emptyState,
  onAction,
  isSyncing,
  startSync,
}: ArticleRowsProps): ReactNode {
  const articles = useStore(list, (state) => state.articles);
  const generation = useStore(list, (state) => state.generation);
  const initialIndex = useStore(list, (state) => state.initialIndex);
  const layout = useSettingsStore((state) => state.layout);
  const now = useCurrentMinute();
  const refreshControl = useRefreshControl(isSyncing, startSync);
  const markPassedRows = useMarkOnScroll(list, details);
  // The rows beyond the screen wait until those on it have been painted.
  const [drawDistance, setDrawDistance] = useState(0);
  const { isReadLater } = details;
  const { attachView, startDrag, extendUserScroll } = viewport;

  const renderRow = useCallback<ListRenderItem<ArticleSummary>>(
    ({ item }) => (
      <ArticleRow
        article={item}
        layout={layout}
        isReadLater={isReadLater}
        now={now}
        list={list}
        onAction={onAction}
      />
    ),
    [isReadLater, layout, list, now, onAction],
  );
  // With the generation in the key, FlashList does not anchor a new scope to a row of the previous one.
  const getRowKey = useCallback(({ id }: ArticleSummary) => `${generation}:${id}`, [generation]);
  const loadNextPage = useCallback(() => void list.getState().loadNextPage().catch(showErrorToast), [list]);

  const handleScroll = useCallback(() => {
    closeSwipeRow();
    const passedRows = viewport.recordScroll();
    if (!passedRows) return;
    saveListPosition(viewport.getPosition());
    markPassedRows(passedRows);
  }, [markPassedRows, viewport]);

  return (
    <FlashList
      ref={attachView}
      testID="article-list"
      data={articles}
      renderItem={renderRow}
      drawDistance={drawDistance}
      onLoad={() => runAfterPaint(() => setDrawDistance(DRAW_DISTANCE))}
      overrideProps={OVERRIDE_PROPS}
      keyExtractor={getRowKey}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={articles.length === 0 ? emptyState : undefined}
      contentContainerStyle={CONTENT_STYLE}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      onEndReachedThreshold={PRELOAD_DISTANCE}
      onScroll={handleScroll}
      {...(Platform.OS === 'web'
        ? { onTouchMove: extendUserScroll, onWheel: extendUserScroll, onFocus: viewport.endUserScroll }
        : {
            onScrollBeginDrag: startDrag,
            onScrollEndDrag: extendUserScroll,
            keyboardDismissMode: 'on-drag',
          })}
    />
  );
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { memo, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncBanner } from '@/components/accounts/SyncBanner';
import { MUST_READ_CARD_KEY, MustReadCard } from '@/components/mustRead/MustReadCard';
import { Chip } from '@/components/primitives/Chip';
import { EmptyState } from '@/components/primitives/EmptyState';
import { useBottomClearance } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import { useRefreshControl } from '@/components/primitives/useRefreshControl';
import { SelectionContext } from '@/components/selection/selectionStore';
import { useKeyboardSelection } from '@/components/selection/useKeyboardSelection';
import { closeSwipeRow } from '@/components/swipe/swipeStore';
import type { UnreadCounts } from '@/db/articleCounts';
import type { SavedSearch } from '@/db/savedSearches';
import { listTreeRows, type TreeRow } from '@/domain/sourceRows';
import type { AccountBranch } from '@/domain/sourceTree';
import { useCommands } from '@/hooks/useCommands';
import { useManualSync } from '@/hooks/useManualSync';
import { useValueAfterPaint } from '@/hooks/useValueAfterPaint';
import { setSourcesMode, useSourcesLayoutStore } from '@/stores/sourcesLayoutStore';
import { SPACE } from '@/theme';
import { getSearchKey, SavedSearches } from './SavedSearches';
import { SmartViewTiles, TILE_KEYS } from './SmartViewTiles';
import { TreeCell } from './TreeCell';

const MODES = ['unread', 'all'] as const;

function TreeHeading(): ReactNode {
  const { t } = useTranslation('sources');
  const currentMode = useSourcesLayoutStore((state) => state.mode);
  useCommands({ cycleFilter: () => setSourcesMode(currentMode === 'all' ? 'unread' : 'all') });
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {t('tree.title')}
      </Text>
      <View role="radiogroup" aria-label={t('tree.mode')} style={styles.modes}>
        {MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={t(`tree.${mode}`)}
            checked={mode === currentMode}
            onPress={() => setSourcesMode(mode)}
            testID={`sources-mode-${mode}`}
          />
        ))}
      </View>
    </View>
  );
}

function NoAccounts(): ReactNode {
  const { t } = useTranslation('sources');
  return (
    <EmptyState
      icon="albums"
      title={t('noAccounts.title')}
      message={t('noAccounts.message')}
      action={{ label: t('noAccounts.action'), onPress: () => router.navigate('/account/add') }}
    />
  );
}

interface SourceListProps {
  branches: readonly AccountBranch[];
  counts: UnreadCounts;
  searches: readonly SavedSearch[];
}

/** Memoised, because its parent also renders whenever the screen gains or loses focus. */
export const SourceList = memo(function SourceList({
  branches,
  counts,
  searches,
}: SourceListProps): ReactNode {
  const layout = useSourcesLayoutStore();
  // A change of the tree can touch every row, so they render after the header has been painted.
  const deferredBranches = useValueAfterPaint(branches);
  const rows = useMemo(
    () => listTreeRows(deferredBranches, counts.byFeedId, layout),
    [deferredBranches, counts.byFeedId, layout],
  );
  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const headerKeys = [MUST_READ_CARD_KEY, ...TILE_KEYS, ...searches.map(getSearchKey)];
  const selection = useKeyboardSelection({ listRef, headerKeys, items: rows });
  const paddingBottom = useBottomClearance();
  const { isSyncing, startSync } = useManualSync();
  const refreshControl = useRefreshControl(isSyncing, startSync);
  useScrollToTop(listRef);

  return (
    <SelectionContext value={selection}>
      <FlashList
        ref={listRef}
        testID="source-list"
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item, index }) => (
          <TreeCell row={item} isLastOfAccount={!rows[index + 1]?.parentKey} />
        )}
        refreshControl={refreshControl}
        onScroll={closeSwipeRow}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncBanner />
            <MustReadCard />
            <SmartViewTiles counts={counts.bySmartView} />
            {searches.length > 0 && <SavedSearches searches={searches} />}
            {rows.length > 0 && <TreeHeading />}
          </View>
        }
        ListEmptyComponent={NoAccounts}
      />
    </SelectionContext>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACE.xs,
  },
  modes: { flexDirection: 'row', gap: 6 },
});

import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { SelectablePressable } from '@/components/selection/SelectablePressable';
import { SelectionContext } from '@/components/selection/selectionStore';
import type { SavedSearch } from '@/db/savedSearches';
import { useOpenList } from '@/hooks/useOpenList';
import { useDeleteSavedSearch, useSavedSearchCounts } from '@/hooks/useSavedSearches';
import { useSourceTitle } from '@/hooks/useSourceDetails';
import { formatNumber } from '@/locales/format';
import { RADIUS, SIZE, SPACE, useTheme } from '@/theme';
import { AccessoryButton } from './AccessoryButton';

export function getSearchKey({ id }: SavedSearch): string {
  return `search:${id}`;
}

interface SearchChipProps {
  search: SavedSearch;
  unreadCount: number | undefined;
  onDelete(): void;
}

function SearchChip({ search, unreadCount, onDelete }: SearchChipProps): ReactNode {
  const { t } = useTranslation('sources');
  const { colors } = useTheme();
  const openList = useOpenList();
  const { id, query, source } = search;
  const sourceTitle = useSourceTitle(source);
  const name =
    source.kind === 'all' || sourceTitle === ''
      ? query
      : t('searches.scoped', { query, source: sourceTitle });
  const deleteLabel = t('searches.delete', { name });

  return (
    <>
      <SelectablePressable
        selectionKey={getSearchKey(search)}
        testID={`search-row-${id}`}
        label={[
          name,
          unreadCount !== undefined && t('unreadCount', { count: unreadCount }),
          t('searches.kind'),
        ]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
        onPress={() => openList({ source, query })}
        radius={RADIUS.card}
        style={[styles.chip, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <Icon name="search" size={14} color="muted" />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {unreadCount !== undefined && (
          <Text variant="label" color={unreadCount > 0 ? 'accentText' : 'muted'}>
            {formatNumber(unreadCount)}
          </Text>
        )}
      </SelectablePressable>
      <AccessoryButton icon="close" label={deleteLabel} onPress={onDelete} tabIndex={0} />
    </>
  );
}

/** One scrolling line, so that any number of searches leaves the tree in view. */
export function SavedSearches({ searches }: { searches: readonly SavedSearch[] }): ReactNode {
  const counts = useSavedSearchCounts();
  const deleteSearch = useDeleteSavedSearch();
  const selection = useContext(SelectionContext);
  const scrollRef = useRef<ScrollView>(null);
  const offsetsByKeyRef = useRef(new Map<string | null, number>());

  useEffect(
    () =>
      selection.subscribe(({ key, origin }) => {
        const offset = offsetsByKeyRef.current.get(key);
        if (origin === 'keys' && offset !== undefined)
          scrollRef.current?.scrollTo({ x: offset - SPACE.gutter, animated: false });
      }),
    [selection],
  );

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      contentContainerStyle={styles.line}
      style={styles.scroller}
    >
      {searches.map((search) => (
        <View
          key={search.id}
          onLayout={({ nativeEvent }) =>
            offsetsByKeyRef.current.set(getSearchKey(search), nativeEvent.layout.x)
          }
        >
          <SearchChip
            search={search}
            unreadCount={counts?.[search.id]}
            onDelete={() => deleteSearch(search)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACE.gutter },
  line: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACE.md,
    paddingRight: SIZE.touchTarget,
    borderWidth: 1,
  },
  name: { maxWidth: 180 },
});

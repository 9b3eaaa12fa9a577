import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ARTICLE_FILTERS } from '@/domain/listView';
import type { ArticleListModel } from '@/hooks/list/useArticleList';
import { getWordingContext } from '@/locales/articleText';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { IconButton } from '../primitives/IconButton';
import { SegmentedControl } from '../primitives/SegmentedControl';

interface ListToolbarProps {
  model: ArticleListModel;
  /** A tab has its tab bar at the bottom, so there the toolbar sits above the rows. */
  position: 'top' | 'bottom';
  isReadLater: boolean;
  onMarkRead(): void;
  /** Further buttons. */
  children?: ReactNode;
}

export function ListToolbar({
  model,
  position,
  isReadLater,
  onMarkRead,
  children,
}: ListToolbarProps): ReactNode {
  const { t } = useTranslation('list');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAtBottom = position === 'bottom';
  return (
    <View
      style={[
        styles.toolbar,
        isAtBottom && [
          styles.bottom,
          { borderColor: colors.border, paddingBottom: Math.max(insets.bottom, SPACE.md) },
        ],
      ]}
    >
      <SegmentedControl
        label={t('filter.label')}
        options={ARTICLE_FILTERS.map((value) => ({
          value,
          label: t(`filter.${value}`),
          testID: `filter-${value}`,
        }))}
        value={model.view.filter}
        onChange={(filter) => model.setPreferences({ filter })}
        style={styles.filter}
      />
      <View style={styles.buttons}>
        {children}
        <IconButton
          variant="plain"
          icon={isReadLater ? 'archive' : 'checkmark-done'}
          color="accentText"
          label={t('markRead', getWordingContext(isReadLater))}
          onPress={onMarkRead}
          testID="button-mark-read"
          style={[styles.markButton, isAtBottom && styles.wide, { backgroundColor: colors.accentTint }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.md,
  },
  bottom: { gap: SPACE.md, paddingTop: 10, borderTopWidth: 1 },
  filter: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row' },
  markButton: { borderRadius: RADIUS.input },
  wide: { minWidth: 64 },
});

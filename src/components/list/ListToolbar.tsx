import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ARTICLE_FILTERS } from '@/domain/listView';
import type { ArticleListModel } from '@/hooks/list/useArticleList';
import { useWindowClass } from '@/hooks/useWindowClass';
import { getWordingContext } from '@/locales/articleText';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Button } from '../primitives/Button';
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
  const { isNarrow } = useWindowClass();
  const hasButtonRow = isNarrow && !isAtBottom;
  const showsMarkLabel = hasButtonRow || (isAtBottom && !isNarrow);
  const markAction = {
    icon: isReadLater ? 'archive' : 'checkmark-done',
    label: t('markRead', getWordingContext(isReadLater)),
    onPress: onMarkRead,
    testID: 'button-mark-read',
  } as const;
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
      <View style={[styles.buttons, hasButtonRow && styles.buttonRow]}>
        {children}
        {showsMarkLabel ? (
          <Button {...markAction} variant="secondary" size="small" style={styles.labelledMarkButton} />
        ) : (
          <IconButton
            {...markAction}
            variant="plain"
            color="accentText"
            style={[styles.markButton, isAtBottom && styles.wide, { backgroundColor: colors.accentTint }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.xs,
    rowGap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.md,
  },
  bottom: { columnGap: SPACE.sm, paddingTop: 10, borderTopWidth: 1 },
  filter: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row' },
  buttonRow: { width: '100%', gap: SPACE.xs },
  labelledMarkButton: { flexGrow: 1, paddingHorizontal: SPACE.md },
  markButton: { borderRadius: RADIUS.input },
  wide: { minWidth: 64 },
});

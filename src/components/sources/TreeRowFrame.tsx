import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { RecycledView } from '@/components/primitives/RecycledView';
import { Text } from '@/components/primitives/Text';
import { useLongPress } from '@/components/primitives/useLongPress';
import { SelectablePressable } from '@/components/selection/SelectablePressable';
import { SelectionContext } from '@/components/selection/selectionStore';
import { closeSwipeRow } from '@/components/swipe/swipeStore';
import { getRowSource, type TreeRow } from '@/domain/sourceRows';
import { useOpenList } from '@/hooks/useOpenList';
import { formatNumber } from '@/locales/format';
import { playHaptic } from '@/services/haptics';
import type { CommandHandlers } from '@/services/keyboard/commandRegistry';
import { setRowsCollapsed } from '@/stores/sourcesLayoutStore';
import { RADIUS, SIZE, SPACE, useTheme } from '@/theme';
import { AccessoryButton } from './AccessoryButton';
import { useRowActions, type RowAction } from './rowActionsContext';

/** Keeps a row from flashing at the start of a scroll or a swipe. */
const PRESS_FEEDBACK_DELAY_MS = 60;
const INDENT_WIDTH = 18;
const MAX_INDENT_DEPTH = 4;

interface TreeRowFrameProps {
  row: TreeRow;
  name: string;
  /** Spoken after the name and the unread count. */
  spokenDetails: readonly (string | false | undefined)[];
  /** Takes the position of the expand button, in a row that has no children. */
  leading?: ReactNode;
  children: ReactNode;
}

/** What every row of the tree shares: opening, expanding, the count, the menu, and their keys and named actions. */
export function TreeRowFrame({ row, name, spokenDetails, leading, children }: TreeRowFrameProps): ReactNode {
  const { t } = useTranslation(['sources', 'common']);
  const { colors } = useTheme();
  const openList = useOpenList();
  const { listActions, openSheet } = useRowActions();
  const selection = useContext(SelectionContext);
  const source = getRowSource(row);
  const isExpanded = leading || row.kind === 'feed' ? undefined : !row.isCollapsed;
  const indent = Math.min(row.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
  const toggleAction = {
    label: t(isExpanded ? 'actions.collapse' : 'actions.expand', { name }),
    icon: isExpanded ? 'chevron-down' : 'chevron-forward',
    onPress: () => setRowsCollapsed([row.key], isExpanded === true),
  } satisfies RowAction;
  const namedActions: RowAction[] =
    Platform.OS === 'web' ? [] : [...(isExpanded === undefined ? [] : [toggleAction]), ...listActions(row)];

  function openMenu(): void {
    playHaptic('impact');
    openSheet({ kind: 'menu', row });
  }

  const longPressProps = useLongPress(openMenu);

  /** Left collapses the row or else selects its parent, and right expands it, as in any tree. */
  function moveSideways(shouldExpand: boolean): void {
    const togglesRow = isExpanded === !shouldExpand;
    if (togglesRow) toggleAction.onPress();
    selection.setState({
      key: togglesRow || shouldExpand ? row.key : (row.parentKey ?? row.key),
      origin: 'keys',
    });
  }

  function getCommands(): CommandHandlers {
    const commands: CommandHandlers = {
      openMenu,
      moveLeft: () => moveSideways(false),
      moveRight: () => moveSideways(true),
    };
    for (const { command, onPress } of listActions(row)) if (command) commands[command] = onPress;
    return commands;
  }

  return (
    <RecycledView itemKey={row.key}>
      <SelectablePressable
        selectionKey={row.key}
        testID={`${row.kind}-row-${source.id}`}
        label={[name, t('unreadCount', { count: row.unreadCount }), ...spokenDetails]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={isExpanded}
        accessibilityActions={namedActions.map(({ label, isLocked }) => ({
          name: label,
          label: isLocked ? `${label}, ${t('common:premium')}` : label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          namedActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        unstable_pressDelay={PRESS_FEEDBACK_DELAY_MS}
        onPress={() => closeSwipeRow() || openList({ source })}
        {...longPressProps}
        getCommands={getCommands}
        radius={RADIUS.input}
        style={[styles.row, { paddingLeft: indent + (leading ? 0 : SIZE.touchTarget) }]}
        pressedStyle={{ backgroundColor: colors.inset }}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <View style={styles.texts}>{children}</View>
        {row.unreadCount > 0 && (
          <Text
            variant="label"
            weight={row.kind === 'feed' ? 'semibold' : 'bold'}
            color={row.kind === 'feed' ? 'muted' : 'accentText'}
            style={styles.count}
          >
            {formatNumber(row.unreadCount)}
          </Text>
        )}
      </SelectablePressable>
      {isExpanded !== undefined && <AccessoryButton {...toggleAction} left={indent} />}
      <AccessoryButton icon="ellipsis-horizontal" label={t('actions.more', { name })} onPress={openMenu} />
    </RecycledView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingRight: SIZE.touchTarget,
    paddingVertical: SPACE.sm,
  },
  leading: { width: SIZE.touchTarget, alignItems: 'center' },
  texts: { flex: 1 },
  count: { marginLeft: SPACE.sm, fontVariant: ['tabular-nums'] },
});

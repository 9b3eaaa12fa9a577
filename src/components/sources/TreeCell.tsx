import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { SwipeRow } from '@/components/swipe/SwipeRow';
import { isReadLaterService } from '@/domain/accounts';
import type { TreeRow } from '@/domain/sourceRows';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { AccountPlaceholder } from './AccountPlaceholder';
import { AccountProgress } from './AccountProgress';
import { useRowActions } from './rowActionsContext';
import { AccountTreeRow, FeedOrFolderRow } from './TreeRows';

interface TreeCellProps {
  row: TreeRow;
  isLastOfAccount: boolean;
}

/** Rows are rebuilt whenever any count changes, so they are compared by value. */
function arePropsEqual(previous: TreeCellProps, next: TreeCellProps): boolean {
  return previous.isLastOfAccount === next.isLastOfAccount && shallow(previous.row, next.row);
}

/** One row, drawn as a slice of its account's card. The swipe spans the gutters, so that six actions fit. */
export const TreeCell = memo(function TreeCell({ row, isLastOfAccount }: TreeCellProps): ReactNode {
  const { colors } = useTheme();
  const { listActions } = useRowActions();
  const isAccount = row.kind === 'account';
  const isOpenAccount = isAccount && !row.isCollapsed && !isReadLaterService(row.branch.account.service);

  return (
    <View style={isLastOfAccount && styles.accountGap}>
      <SwipeRow id={row.key} actions={() => listActions(row).filter((action) => !action.isMenuOnly)}>
        <View style={[styles.gutters, { backgroundColor: colors.page }]}>
          <View
            style={[
              styles.slice,
              isAccount && styles.firstSlice,
              isLastOfAccount && styles.lastSlice,
              { backgroundColor: colors.card, borderColor: colors.border },
            ]}
          >
            {isAccount ? <AccountTreeRow row={row} /> : <FeedOrFolderRow row={row} />}
            {isOpenAccount && <AccountProgress accountId={row.branch.account.id} />}
            {isOpenAccount && (isLastOfAccount || row.branch.subtreeFeeds.length === 0) && (
              <AccountPlaceholder branch={row.branch} />
            )}
          </View>
        </View>
      </SwipeRow>
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  accountGap: { paddingBottom: SPACE.md },
  gutters: { paddingHorizontal: SPACE.gutter },
  slice: { borderLeftWidth: 1, borderRightWidth: 1, paddingLeft: SPACE.xxs },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSlice: {
    paddingBottom: SPACE.xxs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

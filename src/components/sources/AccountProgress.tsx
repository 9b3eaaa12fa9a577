import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncProgress } from '@/hooks/useSyncProgress';
import { SPACE, useTheme } from '@/theme';

/** The divider below an account's row, which fills as its feeds are fetched. The row states the same in words. */
export function AccountProgress({ accountId }: { accountId: number }): ReactNode {
  const { colors } = useTheme();
  const progress = useSyncProgress(accountId);
  const percent = progress?.phase === 'fetching' ? (100 * progress.fetchedCount) / progress.feedCount : 0;
  return (
    <View style={[styles.divider, { borderColor: colors.border }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accentText }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginLeft: -SPACE.xxs, marginBottom: SPACE.xxs, borderBottomWidth: StyleSheet.hairlineWidth },
  fill: { height: 2 },
});

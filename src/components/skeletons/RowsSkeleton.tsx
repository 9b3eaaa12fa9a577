import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/theme';
import { Card } from '../primitives/Card';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** Placeholder cards, each with a tile and two lines. */
export function RowsSkeleton({ rowCount = 5, label }: { rowCount?: number; label?: string }): ReactNode {
  return (
    <Skeleton label={label} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={44} height={44} radius={RADIUS.tile} />
          <View style={styles.lines}>
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="45%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  lines: { flex: 1, gap: SPACE.sm },
});

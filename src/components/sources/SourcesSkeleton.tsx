import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '@/components/skeletons/Skeleton';
import { RADIUS, SPACE } from '@/theme';
import { TILE_KEYS } from './SmartViewTiles';

export function SourcesSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={152} radius={RADIUS.hero} />
      <View style={styles.tiles}>
        {TILE_KEYS.map((key) => (
          <SkeletonBlock key={key} width="49%" height={59} radius={RADIUS.card} />
        ))}
      </View>
      <SkeletonBlock height={240} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.sm,
    marginBottom: 56,
  },
});

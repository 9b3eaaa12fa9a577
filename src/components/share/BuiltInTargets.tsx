import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ArticleSummary } from '@/domain/articles';
import type { SharedLink } from '@/domain/shareTemplates';
import { RADIUS, SIZE, SPACE } from '@/theme';
import { IconDisc } from '../primitives/IconDisc';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useBuiltInTargets } from './useBuiltInTargets';

const MIN_TILE_WIDTH = 80;

interface BuiltInTargetsProps {
  article: ArticleSummary;
  link: SharedLink | null;
  closeThenRun(action: () => void): void;
}

export function BuiltInTargets({ article, link, closeThenRun }: BuiltInTargetsProps): ReactNode {
  const targets = useBuiltInTargets(article, link);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, SIZE.sheetWidth) - 2 * SPACE.gutter;
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale)));

  return (
    <View style={styles.grid}>
      {targets.map(({ label, hint, icon, onPress }, index) => (
        <Pressable
          key={label}
          label={label}
          hint={hint}
          autoFocus={index === 0}
          onPress={() => closeThenRun(onPress)}
          style={[styles.tile, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <IconDisc name={icon} size={48} />
          <Text variant="caption" weight="semibold" align="center">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xxs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
});

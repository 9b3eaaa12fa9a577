import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { IconDisc } from '@/components/primitives/IconDisc';
import { Text } from '@/components/primitives/Text';
import { SelectablePressable } from '@/components/selection/SelectablePressable';
import type { UnreadCounts } from '@/db/articleCounts';
import { useGate, type Gate } from '@/hooks/useGate';
import { useOpenList } from '@/hooks/useOpenList';
import { formatNumber } from '@/locales/format';
import { RADIUS, SPACE, useTheme, type Tone } from '@/theme';

export const TILE_KEYS = ['all', 'hotLinks', 'highFrequency', 'lowFrequency'] as const;

type TileKey = (typeof TILE_KEYS)[number];

const TILES: Record<TileKey, { icon: IconName; tone: Tone; testID: string }> = {
  all: { icon: 'layers', tone: 'accent', testID: 'tile-all' },
  hotLinks: { icon: 'flame', tone: 'danger', testID: 'tile-hot-links' },
  highFrequency: { icon: 'pulse', tone: 'warning', testID: 'tile-high-frequency' },
  lowFrequency: { icon: 'leaf', tone: 'success', testID: 'tile-low-frequency' },
};

/** Scaled with the system's text size, so that large text gets one tile a line. */
const MIN_TILE_WIDTH = 132;

interface TileProps {
  tileKey: TileKey;
  /** Absent for Hot Links, whose ranking is too costly to compute for a tile. */
  unreadCount?: number;
  gate?: Gate;
}

function Tile({ tileKey, unreadCount, gate }: TileProps): ReactNode {
  const { t } = useTranslation(['sources', 'common']);
  const { colors } = useTheme();
  const openList = useOpenList();
  const { fontScale } = useWindowDimensions();
  const { icon, tone, testID } = TILES[tileKey];
  const title = t(`tiles.${tileKey}`);
  const isLocked = gate !== undefined && !gate.canView;
  const spokenCount = unreadCount === undefined ? undefined : t('unreadCount', { count: unreadCount });

  function openView(): void {
    if (isLocked) gate.openPremium();
    else if (tileKey === 'hotLinks') router.navigate('/hot-links');
    else openList({ source: { kind: tileKey } });
  }

  return (
    <SelectablePressable
      selectionKey={tileKey}
      testID={testID}
      label={[title, isLocked ? t('common:premium') : spokenCount].filter(Boolean).join(', ')}
      onPress={openView}
      radius={RADIUS.card}
      style={[
        styles.tile,
        {
          flexBasis: MIN_TILE_WIDTH * Math.max(fontScale, 1),
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      <Text variant="label">{title}</Text>
      <View style={styles.figureLine}>
        {isLocked ? (
          <>
            <Icon name="lock-closed" size={13} color="muted" />
            <Text variant="label" weight="regular" color="muted">
              {t('common:premium')}
            </Text>
          </>
        ) : (
          <Text variant="section">
            {unreadCount === undefined ? t('tiles.hotLinksFigure') : formatNumber(unreadCount)}
          </Text>
        )}
      </View>
      <View style={styles.icon}>
        <IconDisc name={icon} tone={tone} size={26} />
      </View>
    </SelectablePressable>
  );
}

export function SmartViewTiles({ counts }: { counts: UnreadCounts['bySmartView'] }): ReactNode {
  const hotLinksGate = useGate('hotLinks');
  const frequencyGate = useGate('frequencyViews');
  return (
    <View style={styles.tiles}>
      <Tile tileKey="all" unreadCount={counts.all} />
      <Tile tileKey="hotLinks" gate={hotLinksGate} />
      <Tile tileKey="highFrequency" unreadCount={counts.highFrequency} gate={frequencyGate} />
      <Tile tileKey="lowFrequency" unreadCount={counts.lowFrequency} gate={frequencyGate} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderWidth: 1 },
  figureLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 24,
    paddingRight: SPACE.xl,
  },
  icon: { position: 'absolute', bottom: SPACE.sm, right: SPACE.sm },
});

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HotLink } from '@/domain/hotLinks';
import { RADIUS, SIZE, SPACE, useTheme } from '@/theme';
import { PressableCard } from '../primitives/Card';
import { IconButton } from '../primitives/IconButton';
import { RecycledView } from '../primitives/RecycledView';
import { Text } from '../primitives/Text';
import { useLongPress } from '../primitives/useLongPress';

const HIGHLIGHTED_RANK_COUNT = 3;

interface HotLinkRowProps {
  link: HotLink;
  /** Starts at 1. */
  rank: number;
  onOpen(link: HotLink): void;
  onOpenMenu(link: HotLink): void;
}

export function formatPageAddress(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?|\/$/g, '');
}

export const HotLinkRow = memo(function HotLinkRow({
  link,
  rank,
  onOpen,
  onOpenMenu,
}: HotLinkRowProps): ReactNode {
  const { t } = useTranslation('hotLinks');
  const { colors } = useTheme();
  const longPressProps = useLongPress(() => onOpenMenu(link));
  const { domain } = link;
  const isHighlighted = rank <= HIGHLIGHTED_RANK_COUNT;
  const counts = [t('feedCount', { count: link.feedCount }), t('linkCount', { count: link.linkCount })];
  const address = formatPageAddress(link.topUrl);
  return (
    <RecycledView itemKey={domain} style={styles.cell}>
      <PressableCard
        label={[`${rank}. ${domain}`, ...counts, t('topPage', { address })].join(', ')}
        onPress={() => onOpen(link)}
        {...longPressProps}
        testID={`hot-link-row-${domain}`}
        style={styles.card}
      >
        <View style={[styles.rank, { backgroundColor: isHighlighted ? colors.accentTint : colors.inset }]}>
          <Text variant="rowTitle" weight="bold" color={isHighlighted ? 'accentText' : 'muted'}>
            {rank}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="cardTitle" numberOfLines={2}>
            {domain}
          </Text>
          <Text variant="label" color="accentText">
            {counts.join(' · ')}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {address}
          </Text>
        </View>
      </PressableCard>
      <IconButton
        variant="plain"
        color="muted"
        icon="ellipsis-horizontal"
        label={t('menu', { domain })}
        onPress={() => onOpenMenu(link)}
        style={styles.menuButton}
      />
    </RecycledView>
  );
});

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: SIZE.touchTarget + SPACE.xs,
  },
  rank: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  texts: { flex: 1, gap: SPACE.xxs },
  menuButton: { position: 'absolute', right: SPACE.xs },
});

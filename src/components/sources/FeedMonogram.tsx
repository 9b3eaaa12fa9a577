import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import type { Feed } from '@/domain/tree';
import { RADIUS, TONES, useTheme } from '@/theme';

const FIRST_LETTER = /[\p{L}\p{N}]/u;

/** The feed's initial, or a warning sign while it fails. Fetching site icons would disclose the reader's feeds. */
export function FeedMonogram({ feed, hasUnread }: { feed: Feed; hasUnread: boolean }): ReactNode {
  const { colors } = useTheme();
  const healthyTone = hasUnread ? 'accent' : 'neutral';
  const { foreground, background } = TONES[feed.lastFailure ? 'warning' : healthyTone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      {feed.lastFailure ? (
        <Icon name="warning" size={14} color={foreground} />
      ) : (
        <Text variant="caption" weight="bold" color={foreground} allowFontScaling={false}>
          {FIRST_LETTER.exec(feed.title)?.[0].toUpperCase() ?? '#'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge },
});

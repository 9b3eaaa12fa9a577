import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { SkeletonBlock } from '@/components/skeletons/Skeleton';
import { RADIUS, SPACE, useTheme } from '@/theme';

const LINE_WIDTHS = ['100%', '85%', '55%'] as const;
const SIDE_CARDS = [
  { icon: 'cloud', direction: -1 },
  { icon: 'bookmark', direction: 1 },
] as const;

/** Three fanned article cards. */
export function WelcomeIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      {SIDE_CARDS.map(({ icon, direction }) => (
        <Card
          key={icon}
          style={[
            styles.card,
            {
              alignItems: direction < 0 ? 'flex-start' : 'flex-end',
              transform: [
                { translateX: direction * 66 },
                { translateY: 12 },
                { rotate: `${direction * 13}deg` },
              ],
            },
          ]}
        >
          <Icon name={icon} size={22} color="accentText" />
          <View style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <SkeletonBlock key={width} width={width} height={styles.line.height} />
            ))}
          </View>
        </Card>
      ))}
      <Card
        style={[
          styles.card,
          {
            backgroundColor: colors.accent,
            borderColor: colors.accent,
            boxShadow: `0 10px 24px ${colors.shadow}`,
          },
        ]}
      >
        <Icon name="logo-rss" size={30} color="onAccent" />
        <View style={styles.lines}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor: colors.onAccentMuted }]} />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', height: 172 },
  card: { position: 'absolute', justifyContent: 'space-between', width: 112, height: 148 },
  lines: { alignSelf: 'stretch', gap: SPACE.sm },
  line: { height: 7, borderRadius: RADIUS.badge },
});

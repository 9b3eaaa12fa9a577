import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '@/theme';
import type { Palette } from '@/theme/palettes';
import { PressableCard } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface ThemeTileProps {
  name: string;
  /** Drawn side by side. With none, the tile shows a placeholder. */
  palettes: Palette[];
  checked: boolean;
  isLocked?: boolean;
  onPress(): void;
}

function PaletteSample({ colors }: Palette): ReactNode {
  return (
    <View style={[styles.sample, { backgroundColor: colors.page }]}>
      <View style={[styles.accentBlock, { backgroundColor: colors.accent }]} />
      <View style={[styles.line, { backgroundColor: colors.text }]} />
      <View style={[styles.line, styles.shortLine, { backgroundColor: colors.muted }]} />
    </View>
  );
}

export function ThemeTile({ name, palettes, checked, isLocked = false, onPress }: ThemeTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <PressableCard
      role="radio"
      label={isLocked ? `${name}, ${t('premium')}` : name}
      checked={checked}
      onPress={onPress}
      style={[styles.tile, checked && { borderColor: colors.accentText }]}
    >
      <View style={[styles.samples, { backgroundColor: colors.inset }]}>
        {palettes.map((palette, index) => (
          <PaletteSample key={index} {...palette} />
        ))}
        {palettes.length === 0 && <Icon name="color-palette" size={26} color="muted" />}
      </View>
      <View style={styles.caption}>
        {checked && <Icon name="checkmark-circle" size={14} color="accentText" />}
        {isLocked && <Icon name="lock-closed" size={12} color="muted" />}
        <Text variant="label" color={checked ? 'accentText' : 'text'}>
          {name}
        </Text>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '30%', padding: SPACE.xs, borderWidth: 1.5 },
  samples: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: 72,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  sample: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 6, padding: SPACE.sm },
  accentBlock: { height: 22, borderRadius: RADIUS.badge },
  line: { height: 5, borderRadius: RADIUS.round },
  shortLine: { width: '60%' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
});

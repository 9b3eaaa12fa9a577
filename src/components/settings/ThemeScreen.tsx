import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGate } from '@/hooks/useGate';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { SPACE, useTheme } from '@/theme';
import { derivePalette } from '@/theme/customTheme';
import { PALETTES } from '@/theme/palettes';
import { Header } from '../primitives/Header';
import { RowGroup } from '../primitives/RowGroup';
import { ScrollScreen } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { ReadingPreview } from './ReadingPreview';
import { GatedRouteRow } from './SettingRows';
import { ThemeTile } from './ThemeTile';

const BUILT_IN_THEME_IDS = ['system', 'light', 'dark', 'sepia', 'black'] as const;
const EDITOR_PATH = '/settings/custom-theme';

export function ThemeScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'theme' });
  const activeThemeId = useTheme().id;
  const customTheme = useSettingsStore((state) => state.customTheme);
  const gate = useGate('customTheme');

  const selectCustomTheme = (): void => {
    if (customTheme) updateSettings({ themeId: 'custom' });
    else router.navigate(EDITOR_PATH);
  };

  return (
    <ScrollScreen testID="theme-screen" header={<Header title={t('title')} />}>
      <View role="radiogroup" aria-label={t('title')} style={styles.tiles}>
        {BUILT_IN_THEME_IDS.map((themeId) => (
          <ThemeTile
            key={themeId}
            name={t(`names.${themeId}`)}
            palettes={themeId === 'system' ? [PALETTES.light, PALETTES.dark] : [PALETTES[themeId]]}
            checked={themeId === activeThemeId}
            onPress={() => updateSettings({ themeId })}
          />
        ))}
        <ThemeTile
          name={t('names.custom')}
          palettes={customTheme ? [derivePalette(customTheme)] : []}
          checked={activeThemeId === 'custom'}
          isLocked={!gate.canEdit}
          onPress={() => gate.requireEdit(selectCustomTheme)}
        />
        <Text variant="caption" color="muted" style={styles.hint}>
          {t('systemHint')}
        </Text>
      </View>
      <RowGroup>
        <GatedRouteRow
          href={EDITOR_PATH}
          feature="customTheme"
          icon="brush"
          label={t(customTheme ? 'edit' : 'create')}
        />
      </RowGroup>
      <ReadingPreview />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  hint: { width: '100%', paddingHorizontal: SPACE.xs },
});

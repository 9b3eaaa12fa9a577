import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { announceMessage } from '@/services/announce';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { SPACE, useTheme } from '@/theme';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE, type FontId } from '@/theme/typography';
import { Header } from '../primitives/Header';
import { IconButton } from '../primitives/IconButton';
import { RowGroup } from '../primitives/RowGroup';
import { ScrollScreen } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { FontPicker } from './FontPicker';
import { ReadingPreview } from './ReadingPreview';

export function TextSettingsScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'text' });
  const theme = useTheme();
  const customTheme = useSettingsStore((state) => state.customTheme);

  const setFont = (fontId: FontId): void => {
    if (theme.id === 'custom' && customTheme) updateSettings({ customTheme: { ...customTheme, fontId } });
    else updateSettings({ fontId });
  };

  const setTextSize = (textSize: number): void => {
    updateSettings({ textSize });
    announceMessage(t('sizeValue', { size: textSize }));
  };

  return (
    <ScrollScreen testID="text-settings-screen" header={<Header title={t('title')} />}>
      <FontPicker value={theme.fontId} onChange={setFont} />
      <RowGroup title={t('size')} footer={t('hint')}>
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            label={t('smaller')}
            disabled={theme.textSize <= MIN_TEXT_SIZE}
            onPress={() => setTextSize(theme.textSize - 1)}
          />
          <Text variant="section">{t('sizeValue', { size: theme.textSize })}</Text>
          <IconButton
            icon="add"
            label={t('larger')}
            disabled={theme.textSize >= MAX_TEXT_SIZE}
            onPress={() => setTextSize(theme.textSize + 1)}
          />
        </View>
      </RowGroup>
      <ReadingPreview />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: SPACE.sm },
});

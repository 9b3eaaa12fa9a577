import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { FONT_IDS, type FontId } from '@/theme/typography';
import { GroupTitle } from '../primitives/RowGroup';
import { SegmentedControl } from '../primitives/SegmentedControl';

interface FontPickerProps {
  value: FontId;
  onChange(fontId: FontId): void;
}

export function FontPicker(props: FontPickerProps): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'text' });
  return (
    <View style={styles.picker}>
      <GroupTitle>{t('font')}</GroupTitle>
      <SegmentedControl
        {...props}
        label={t('font')}
        options={FONT_IDS.map((value) => ({ value, label: t(`fonts.${value}`) }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.sm },
});

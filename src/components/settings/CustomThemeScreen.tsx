import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGate } from '@/hooks/useGate';
import { goBack } from '@/services/navigation';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { RADIUS, useTheme } from '@/theme';
import { parseHexColor } from '@/theme/color';
import { derivePalette, type CustomTheme } from '@/theme/customTheme';
import { customThemeSchema } from '@/theme/customThemeSchema';
import { ThemeContext } from '@/theme/ThemeProvider';
import { LockedScreen } from '../premium/LockedScreen';
import { ReadOnlyNotice } from '../premium/ReadOnlyNotice';
import { FormHeader } from '../primitives/FormHeader';
import { FormTextField } from '../primitives/FormTextField';
import { ScrollScreen } from '../primitives/Screen';
import { useDiscardGuard } from '../primitives/useDiscardGuard';
import { FontPicker } from './FontPicker';
import { ReadingPreview } from './ReadingPreview';

const COLOR_FIELDS = ['background', 'text', 'accent'] as const;

export function CustomThemeScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'customTheme' });
  const theme = useTheme();
  const gate = useGate('customTheme');
  const initialTheme = useSettingsStore((state) => state.customTheme) ?? {
    background: theme.colors.page,
    text: theme.colors.text,
    accent: theme.colors.accent,
    fontId: theme.fontId,
  };
  const { control, formState, handleSubmit } = useForm<CustomTheme>({
    defaultValues: initialTheme,
    resolver: yupResolver(customThemeSchema),
  });
  const values = useWatch({ control });
  const { value: fontId, onChange: setFont } = useController({ control, name: 'fontId' }).field;
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);

  // A half-typed colour previews as its initial value.
  const draft = { ...initialTheme, fontId };
  for (const field of COLOR_FIELDS) draft[field] = parseHexColor(values[field] ?? '') ?? draft[field];

  const saveTheme = handleSubmit((customTheme) => {
    updateSettings({ customTheme, themeId: 'custom' });
    disableGuard();
    goBack();
  });
  const submitForm = (): void => gate.requireEdit(saveTheme);

  if (!gate.canView) return <LockedScreen feature="customTheme" />;
  return (
    <ScrollScreen
      testID="custom-theme-screen"
      header={<FormHeader title={t('title')} onSubmit={submitForm} />}
    >
      <ReadOnlyNotice feature="customTheme" />
      <ThemeContext value={{ ...theme, ...derivePalette(draft), fontId }}>
        <ReadingPreview />
      </ThemeContext>
      {COLOR_FIELDS.map((field) => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          dependentFields={field === 'background' ? ['text', 'accent'] : undefined}
          label={t(field)}
          readOnly={!gate.canEdit}
          autoCapitalize="characters"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
          leading={
            <View
              style={[styles.swatch, { backgroundColor: draft[field], borderColor: theme.colors.muted }]}
            />
          }
        />
      ))}
      <FontPicker value={fontId} onChange={(value) => gate.requireEdit(() => setFont(value))} />
      {discardSheet}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 26, height: 26, borderRadius: RADIUS.badge, borderWidth: StyleSheet.hairlineWidth },
});

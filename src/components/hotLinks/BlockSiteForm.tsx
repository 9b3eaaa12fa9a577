import { useForm } from 'react-hook-form';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';
import { findBlockingDomain, parseBlockedDomain } from '@/domain/blockedDomains';
import { i18n } from '@/locales';
import { setDomainBlocked } from '@/services/blockList';
import { useSettingsStore } from '@/stores/settingsStore';
import { SPACE } from '@/theme';
import { Button } from '../primitives/Button';
import { FormTextField } from '../primitives/FormTextField';
import { useDiscardGuard } from '../primitives/useDiscardGuard';

const blockSiteSchema = object({
  domain: string()
    .transform((typed: string) => parseBlockedDomain(typed) ?? '')
    .required(() => i18n.t('hotLinks:blocked.invalid'))
    .test('unblocked', (domain, { createError }) => {
      const entry = findBlockingDomain(domain, useSettingsStore.getState().blockedDomains);
      return (
        entry === undefined ||
        createError({ message: i18n.t('hotLinks:blocked.duplicate', { domain: entry }) })
      );
    }),
});

export function BlockSiteForm(): ReactNode {
  const { t } = useTranslation('hotLinks');
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: yupResolver(blockSiteSchema),
    defaultValues: { domain: '' },
  });
  const { discardSheet } = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(({ domain }) => {
    setDomainBlocked(domain, true);
    reset();
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="domain"
        label={t('blocked.field')}
        hint={t('blocked.hint')}
        placeholder={t('blocked.placeholder')}
        inputMode="url"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button variant="secondary" icon="ban" label={t('blocked.submit')} onPress={() => void submitForm()} />
      {discardSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
});

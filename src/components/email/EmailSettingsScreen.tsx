import { yupResolver } from '@hookform/resolvers/yup';
import type { SmtpSettings } from '@riffle/contract';
import { smtpSettingsSchema } from '@riffle/contract/schemas';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRemoveSmtpServer, useSaveSmtpServer } from '@/hooks/useEmail';
import { showErrorToast } from '@/services/errorToast';
import { useEmailStore } from '@/stores/emailStore';
import { showToast } from '@/stores/toastStore';
import { Button } from '../primitives/Button';
import { ConfirmSheet } from '../primitives/ConfirmSheet';
import { Header } from '../primitives/Header';
import { Notice } from '../primitives/Notice';
import { ScrollScreen } from '../primitives/Screen';
import { useDiscardGuard } from '../primitives/useDiscardGuard';
import { describeEmailError, translateFieldErrors } from './emailErrors';
import { EMPTY_SMTP_SETTINGS, SmtpFields } from './SmtpFields';

export function EmailSettingsScreen(): ReactNode {
  const { t } = useTranslation('email');
  const server = useEmailStore((state) => state.server);
  const saving = useSaveSmtpServer();
  const removal = useRemoveSmtpServer();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm<SmtpSettings>({
    defaultValues: { ...EMPTY_SMTP_SETTINGS, ...server },
    resolver: translateFieldErrors<SmtpSettings>(yupResolver(smtpSettingsSchema), (field) =>
      t(`invalid.${field}`),
    ),
  });
  const { discardSheet } = useDiscardGuard(formState.isDirty);

  const saveServer = handleSubmit((settings) =>
    saving.mutate(settings, {
      onSuccess() {
        reset(settings);
        showToast({ message: t('settings.saved', { host: settings.host }) });
      },
    }),
  );

  function removeServer(): void {
    saving.reset();
    removal.mutate(undefined, {
      onSuccess() {
        reset(EMPTY_SMTP_SETTINGS);
        showToast({ message: t('remove.done') });
      },
      onError: showErrorToast,
    });
  }

  return (
    <ScrollScreen
      testID="email-settings-screen"
      header={<Header title={t('settings.title')} />}
      footer={
        <>
          {saving.error && <Notice tone="danger" message={describeEmailError(saving.error)} />}
          <Button label={t('settings.test')} loading={saving.isPending} onPress={() => void saveServer()} />
        </>
      }
    >
      <Notice
        icon={server ? 'checkmark-circle' : 'mail-outline'}
        message={server ? t('settings.configured', server) : t('settings.notConfigured')}
      />
      <SmtpFields control={control} hasSavedServer={server !== null} />
      {server && (
        <Button
          label={t('remove.action')}
          variant="dangerSecondary"
          loading={removal.isPending}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <ConfirmSheet
        visible={isConfirmingRemoval}
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('remove.action')}
        isDestructive
        onClose={() => setIsConfirmingRemoval(false)}
        onConfirm={removeServer}
      />
      {discardSheet}
    </ScrollScreen>
  );
}

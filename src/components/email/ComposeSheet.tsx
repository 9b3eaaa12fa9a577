import { yupResolver } from '@hookform/resolvers/yup';
import { mailSendRequestSchema } from '@riffle/contract/schemas';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EmailContent } from '@/domain/shareTemplates';
import { useSendEmail, type EmailMessage } from '@/hooks/useEmail';
import { showToast } from '@/stores/toastStore';
import { Button } from '../primitives/Button';
import { FormSheet } from '../primitives/FormSheet';
import { FormTextField } from '../primitives/FormTextField';
import { Notice } from '../primitives/Notice';
import { describeEmailError, translateFieldErrors } from './emailErrors';

const messageSchema = mailSendRequestSchema.pick(['to', 'subject', 'body']);

interface ComposeSheetProps {
  draft: EmailContent;
  onClose(): void;
}

/** Mount it once per draft: its idempotency keys last as long as it does. */
export function ComposeSheet({ draft, onClose }: ComposeSheetProps): ReactNode {
  const { t } = useTranslation('email');
  const sending = useSendEmail();
  const { control, handleSubmit, formState } = useForm<EmailMessage>({
    defaultValues: { ...draft, to: '' },
    resolver: translateFieldErrors<EmailMessage>(yupResolver(messageSchema), (field) =>
      t(`invalid.${field}`),
    ),
  });

  const sendMessage = handleSubmit((message) =>
    sending.mutate(message, {
      onSuccess() {
        onClose();
        showToast({ message: t('compose.sent', { recipient: message.to }) });
      },
    }),
  );

  // Closing during a send would hide its outcome.
  function closeIfIdle(): void {
    if (!sending.isPending) onClose();
  }

  return (
    <FormSheet
      visible
      title={t('compose.title')}
      isDirty={formState.isDirty && !sending.isPending}
      onClose={closeIfIdle}
      testID="compose-sheet"
      footer={
        <>
          {sending.error && (
            <Notice tone="danger" title={t('compose.failed')} message={describeEmailError(sending.error)} />
          )}
          <Button
            label={t('compose.send')}
            icon="paper-plane-outline"
            loading={sending.isPending}
            onPress={() => void sendMessage()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="to"
        label={t('field.to')}
        placeholder={t('placeholder.address')}
        inputMode="email"
        autoComplete="email"
        autoFocus
      />
      <FormTextField control={control} name="subject" label={t('field.subject')} autoCapitalize="sentences" />
      <FormTextField
        control={control}
        name="body"
        label={t('field.body')}
        autoCapitalize="sentences"
        autoCorrect
        multiline
      />
    </FormSheet>
  );
}

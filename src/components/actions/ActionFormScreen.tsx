import { yupResolver } from '@hookform/resolvers/yup';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  SHARE_ACTION_FEATURES,
  type ShareAction,
  type ShareActionContent,
  type ShareActionKind,
} from '@/domain/shareTemplates';
import { useGate } from '@/hooks/useGate';
import { goBack } from '@/services/navigation';
import {
  addShareActions,
  deleteShareAction,
  updateShareAction,
  useShareActionStore,
} from '@/stores/shareActionStore';
import { showToast } from '@/stores/toastStore';
import { LockedScreen } from '../premium/LockedScreen';
import { Button } from '../primitives/Button';
import { ConfirmSheet } from '../primitives/ConfirmSheet';
import { FormHeader } from '../primitives/FormHeader';
import { FormTextField } from '../primitives/FormTextField';
import { ScrollScreen } from '../primitives/Screen';
import { useDiscardGuard } from '../primitives/useDiscardGuard';
import { ActionPreview } from './ActionPreview';
import { TemplateField } from './TemplateField';
import { actionSchema } from './translatedSchema';

const PROSE_INPUT = { autoCapitalize: 'sentences', autoCorrect: true } as const;
const URL_INPUT = { inputMode: 'url', spellCheck: false, submitBehavior: 'blurAndSubmit' } as const;

function ActionForm({ kind, action }: { kind: ShareActionKind; action: ShareAction | undefined }): ReactNode {
  const { t } = useTranslation(['actions', 'common']);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm<ShareActionContent>({
    defaultValues: action ?? { kind, name: '', subject: '', template: '' },
    resolver: yupResolver(actionSchema),
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const { discardSheet, disableGuard } = useDiscardGuard(isDirty);

  function leaveForm(message: string): void {
    disableGuard();
    goBack();
    showToast({ message });
  }

  const saveAction = form.handleSubmit((content) => {
    if (action) updateShareAction({ ...content, id: action.id });
    else addShareActions([content]);
    leaveForm(t('form.saved', { name: content.name }));
  });

  function deleteAction({ id, name }: ShareAction): void {
    deleteShareAction(id);
    leaveForm(t('delete.done', { name }));
  }

  return (
    <ScrollScreen
      testID="action-form-screen"
      header={
        <FormHeader
          title={t(`${kind}.${action ? 'edit' : 'new'}`)}
          isSubmitting={isSubmitting || isSubmitSuccessful}
          onSubmit={saveAction}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        placeholder={t(`${kind}.namePlaceholder`)}
        autoCapitalize="sentences"
        autoFocus={!action}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(kind === 'url' ? 'template' : 'subject')}
      />
      {kind === 'email' && (
        <TemplateField {...PROSE_INPUT} form={form} name="subject" label={t('form.subject')} />
      )}
      <TemplateField
        {...(kind === 'url' ? URL_INPUT : PROSE_INPUT)}
        form={form}
        name="template"
        label={t(`${kind}.template`)}
        hint={t(`${kind}.templateHint`)}
        placeholder={t(`${kind}.templatePlaceholder`)}
        multiline
      />
      <ActionPreview control={form.control} />
      {action && (
        <>
          <Button
            label={t('common:delete')}
            variant="dangerSecondary"
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <ConfirmSheet
            visible={isConfirmingDeletion}
            title={t('delete.title', { name: action.name })}
            message={t('delete.message')}
            confirmLabel={t('common:delete')}
            isDestructive
            onClose={() => setIsConfirmingDeletion(false)}
            onConfirm={() => deleteAction(action)}
          />
        </>
      )}
      {discardSheet}
    </ScrollScreen>
  );
}

/** Edits the action named by the `id` parameter, or creates one of the `kind` parameter. */
export function ActionFormScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; kind?: string }>();
  const [action] = useState(() =>
    useShareActionStore.getState().actions.find(({ id }) => String(id) === params.id),
  );
  const kind = action?.kind ?? (params.kind === 'email' ? 'email' : 'url');
  const feature = SHARE_ACTION_FEATURES[kind];
  return useGate(feature).canEdit ? (
    <ActionForm kind={kind} action={action} />
  ) : (
    <LockedScreen feature={feature} />
  );
}

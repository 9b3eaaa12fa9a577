import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiUrl, getDefaultApiUrl } from '@/services/apiUrl';
import { goBack } from '@/services/navigation';
import { updateSettings } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';
import { Button } from '../primitives/Button';
import { FormHeader } from '../primitives/FormHeader';
import { FormTextField } from '../primitives/FormTextField';
import { Notice } from '../primitives/Notice';
import { ScrollScreen } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { useDiscardGuard } from '../primitives/useDiscardGuard';
import { useBackendForm } from './useBackendForm';

export function BackendScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'backend' });
  const navigation = useNavigation();
  const { control, apiUrl, isDirty, isChecking, isVerified, setAddress, verifyAddress } = useBackendForm();
  const { discardSheet, disableGuard } = useDiscardGuard(isDirty);
  const defaultUrl = getDefaultApiUrl();
  const isNewAddress = apiUrl !== null && apiUrl !== getApiUrl();

  const saveAddress = (verifiedUrl: string): void => {
    // The user may have cancelled while the check was running.
    if (!navigation.isFocused()) return;
    updateSettings({ apiUrl: verifiedUrl === defaultUrl ? null : verifiedUrl });
    showToast({ message: t('saved') });
    disableGuard();
    goBack();
  };
  const submitForm = (): Promise<void> => verifyAddress(saveAddress);

  return (
    <ScrollScreen
      testID="backend-screen"
      header={<FormHeader title={t('title')} isSubmitting={isChecking} onSubmit={submitForm} />}
    >
      <Text color="muted">{t('description')}</Text>
      <FormTextField
        control={control}
        name="apiUrl"
        label={t('label')}
        hint={t('hint')}
        inputMode="url"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {isVerified && <Notice tone="success" message={t('connected')} />}
      {isNewAddress && apiUrl.startsWith('http:') && <Notice tone="warning" message={t('insecureNotice')} />}
      {isNewAddress && <Notice message={t('signInNotice')} />}
      <Button label={t('check')} variant="secondary" loading={isChecking} onPress={() => verifyAddress()} />
      {defaultUrl !== null && apiUrl !== defaultUrl && (
        <Button label={t('useDefault')} variant="plain" size="small" onPress={() => setAddress(defaultUrl)} />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}

import { yupResolver } from '@hookform/resolvers/yup';
import { parseServerUrl } from '@riffle/contract/sessionSchemas';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { object, string } from 'yup';
import { i18n } from '@/locales';
import { getApiUrl } from '@/services/apiUrl';
import { checkBackendHealth } from '@/services/backendHealth';

interface BackendValues {
  apiUrl: string;
}

interface BackendForm {
  control: Control<BackendValues>;
  /** The typed address, normalised; `null` while it is malformed. */
  apiUrl: string | null;
  isDirty: boolean;
  isChecking: boolean;
  isVerified: boolean;
  setAddress(address: string): void;
  /** Validates and probes the address. A failure becomes the field's error. */
  verifyAddress(onVerified?: (apiUrl: string) => void): Promise<void>;
}

function normalizeApiUrl(text: string): string | null {
  const url = parseServerUrl(text);
  return url && url.origin + url.pathname.replace(/\/+$/, '');
}

const backendSchema = object({
  apiUrl: string()
    .transform((text: string) => normalizeApiUrl(text) ?? text.trim())
    .required(() => i18n.t('settings:backend.errors.required'))
    .test(
      'url',
      () => i18n.t('settings:backend.errors.invalid'),
      (text) => !text || normalizeApiUrl(text) !== null,
    ),
});

export function useBackendForm(): BackendForm {
  const [verifiedUrl, setVerifiedUrl] = useState<string>();
  const { control, formState, handleSubmit, setError, setValue } = useForm<BackendValues>({
    defaultValues: { apiUrl: getApiUrl() ?? '' },
    resolver: yupResolver(backendSchema),
  });
  const apiUrl = normalizeApiUrl(useWatch({ control, name: 'apiUrl' }));

  return {
    control,
    apiUrl,
    isDirty: formState.isDirty,
    isChecking: formState.isSubmitting,
    isVerified: apiUrl === verifiedUrl,
    setAddress: (address) => setValue('apiUrl', address, { shouldDirty: true, shouldValidate: true }),
    verifyAddress: (onVerified) =>
      handleSubmit(async (values) => {
        setVerifiedUrl(undefined);
        const health = await checkBackendHealth(values.apiUrl);
        if (health !== 'ok') {
          setError('apiUrl', { message: i18n.t(`settings:backend.errors.${health}`) });
          return;
        }
        setVerifiedUrl(values.apiUrl);
        onVerified?.(values.apiUrl);
      })(),
  };
}

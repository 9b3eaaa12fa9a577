import { yupResolver } from '@hookform/resolvers/yup';
import {
  SERVICES,
  type CredentialField,
  type Credentials,
  type ServiceId,
  type SessionResponse,
} from '@riffle/contract';
import { buildCredentialsSchema, parseServerUrl } from '@riffle/contract/sessionSchemas';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '@/components/primitives/useDiscardGuard';
import type { Account } from '@/domain/accounts';
import { toFailure, type FailureCode } from '@/domain/failures';
import { useRuntime } from '@/hooks/useRuntime';
import { useSaveSession } from '@/hooks/useSaveSession';
import { i18n } from '@/locales';
import { describeError } from '@/locales/describeError';
import { playHaptic } from '@/services/haptics';
import { goBack } from '@/services/navigation';
import { requestOAuthSession } from '@/services/oauth';
import { showToast } from '@/stores/toastStore';
import { getFieldLabel } from './credentialFields';

/** The fields that can cause each failure. Its message is shown beside the first one that the form has. */
const FIELDS_BY_FAILURE: Partial<Record<FailureCode, readonly CredentialField[]>> = {
  auth_failed: ['password', 'apiToken'],
  address_refused: ['serverUrl'],
  host_not_found: ['serverUrl'],
  connection_failed: ['serverUrl'],
  certificate_untrusted: ['serverUrl'],
  unexpected_response: ['serverUrl'],
};

type SignInMethod = 'credentials' | 'oauth';

export interface SignInForm extends Pick<UseFormReturn<Credentials>, 'control' | 'setFocus'> {
  pendingMethod: SignInMethod | null;
  /** The last failure, unless it is shown beside a field. */
  error: Error | null;
  discardSheet: ReactNode;
  submitCredentials(): void;
  submitOAuth(): void;
}

function createResolver(service: ServiceId): Resolver<Credentials> {
  const resolveSchema = yupResolver(buildCredentialsSchema(service)) as Resolver<Credentials>;
  return async (...args) => {
    const result = await resolveSchema(...args);
    for (const field of SERVICES[service].credentialFields) {
      const error = result.errors[field];
      if (!error) continue;
      const reason = (['max', 'serverUrl'] as const).find((type) => type === error.type) ?? 'required';
      error.message = i18n.t(`accounts:fieldError.${reason}`, { field: getFieldLabel(service, field) });
    }
    return result;
  };
}

/** Adds an account on `service` or, given `account`, signs that one in again. */
export function useSignInForm(service: ServiceId, account: Account | undefined): SignInForm {
  const { name, credentialFields } = SERVICES[service];
  const { api } = useRuntime();
  const navigation = useNavigation();
  const saveSession = useSaveSession(service, account);
  const [pendingMethod, setPendingMethod] = useState<SignInMethod | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const form = useForm<Credentials>({
    resolver: createResolver(service),
    defaultValues: {
      ...Object.fromEntries(credentialFields.map((field) => [field, ''])),
      serverUrl: account?.serverUrl ?? '',
      username: account?.username ?? '',
    },
  });
  const { discardSheet, disableGuard } = useDiscardGuard(form.formState.isDirty);

  function showFailure(cause: Error, submittedFields: readonly CredentialField[]): void {
    const field = FIELDS_BY_FAILURE[toFailure(cause).code]?.find((name) => submittedFields.includes(name));
    if (field) form.setError(field, { message: describeError(cause) }, { shouldFocus: true });
    else setError(cause);
    playHaptic('error');
  }

  async function finishSignIn(session: SessionResponse | null): Promise<void> {
    if (!session) return;
    await saveSession(session);
    disableGuard();
    playHaptic('success');
    showToast({ message: i18n.t('accounts:signIn.done', { service: name }) });
    if (!navigation.isFocused()) return;
    if (account) goBack();
    else router.dismissTo('/');
  }

  function runSignIn(
    method: SignInMethod,
    submittedFields: readonly CredentialField[],
    requestSession: () => Promise<SessionResponse | null>,
  ): void {
    if (pendingMethod) return;
    setPendingMethod(method);
    setError(null);
    void requestSession()
      .then(finishSignIn)
      .catch((cause: Error) => showFailure(cause, submittedFields))
      .finally(() => setPendingMethod(null));
  }

  // Validates synchronously, because a browser's popup must open within the press.
  function submitOAuth(): void {
    const serverUrl = credentialFields.includes('serverUrl')
      ? (form.getValues('serverUrl') ?? '')
      : undefined;
    form.clearErrors();
    if (serverUrl !== undefined && !parseServerUrl(serverUrl))
      void form.trigger('serverUrl', { shouldFocus: true });
    else
      runSignIn('oauth', serverUrl ? ['serverUrl'] : [], () =>
        requestOAuthSession(api, { service, serverUrl }),
      );
  }

  const submitForm = form.handleSubmit((credentials) =>
    runSignIn('credentials', credentialFields, () => api.testSession({ ...credentials, service })),
  );

  return {
    control: form.control,
    setFocus: form.setFocus,
    pendingMethod,
    error,
    discardSheet,
    submitCredentials: () => void submitForm(),
    submitOAuth,
  };
}

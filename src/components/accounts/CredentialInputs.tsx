import { SERVICES, type CredentialField, type ServiceId } from '@riffle/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/primitives/FormTextField';
import { getFieldLabel, INPUT_PROPS } from './credentialFields';
import type { SignInForm } from './useSignInForm';

interface CredentialInputsProps {
  service: ServiceId;
  fields: readonly CredentialField[];
  form: SignInForm;
  isServerFixed: boolean;
  /** Runs when Return is pressed in the last field. */
  onSubmit(): void;
}

export function CredentialInputs({
  service,
  fields,
  form,
  isServerFixed,
  onSubmit,
}: CredentialInputsProps): ReactNode {
  const { t } = useTranslation('accounts');
  const { name, defaultServerUrl } = SERVICES[service];
  const serverProps = {
    readOnly: isServerFixed,
    placeholder: defaultServerUrl ?? t('serverPlaceholder', { service }),
    hint: defaultServerUrl && !isServerFixed ? t('signIn.optionalServer', { service: name }) : undefined,
  };

  return fields.map((field, index) => {
    const nextField = fields[index + 1];
    return (
      <FormTextField
        key={field}
        {...INPUT_PROPS[field]}
        {...(field === 'serverUrl' && serverProps)}
        control={form.control}
        name={field}
        label={getFieldLabel(service, field)}
        enterKeyHint={nextField ? 'next' : 'go'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => (nextField ? form.setFocus(nextField) : onSubmit())}
        testID={`field-${field}`}
      />
    );
  });
}

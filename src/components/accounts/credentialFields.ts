import type { CredentialField, ServiceId } from '@riffle/contract';
import type { TextInputProps } from 'react-native';
import { i18n } from '@/locales';

type LabelKey = CredentialField | 'email' | 'apiPassword' | 'appPassword' | 'apiKey' | 'accessToken';

/** Each service's own term for a field, where it differs from the default. */
const LABEL_KEYS: Partial<Record<ServiceId, Partial<Record<CredentialField, LabelKey>>>> = {
  feedbin: { username: 'email' },
  freshrss: { password: 'apiPassword' },
  nextcloud: { password: 'appPassword' },
  miniflux: { apiToken: 'apiKey' },
  instapaper: { apiToken: 'accessToken' },
};

const SECRET_INPUT: TextInputProps = { secureTextEntry: true, autoComplete: 'off' };

export const INPUT_PROPS: Record<CredentialField, TextInputProps> = {
  serverUrl: { inputMode: 'url', autoComplete: 'url' },
  // Several services take an email address as the user name.
  username: { autoComplete: 'username', keyboardType: 'email-address' },
  password: { secureTextEntry: true, autoComplete: 'current-password' },
  apiToken: SECRET_INPUT,
  clientId: { autoComplete: 'off' },
  clientSecret: SECRET_INPUT,
};

export function getFieldLabel(service: ServiceId, field: CredentialField): string {
  return i18n.t(`accounts:field.${LABEL_KEYS[service]?.[field] ?? field}`);
}

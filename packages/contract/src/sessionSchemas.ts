import { object, string, type ObjectSchema, type StringSchema } from 'yup';
import type { Credentials } from './routes.ts';
import { SERVICES, type CredentialField, type ServiceId } from './services.ts';

const MAX_CREDENTIAL_LENGTH = 2000;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const LOOPBACK_HOST_PATTERN = /^(?:localhost|127(?:\.\d+){3}|\[::1\])(?::\d+)?(?:[/?#]|$)/i;

/** Parses a typed server address. Without a scheme it is HTTPS, or HTTP for a loopback host. */
export function parseServerUrl(text: string): URL | null {
  const address = text.trim();
  const defaultScheme = LOOPBACK_HOST_PATTERN.test(address) ? 'http://' : 'https://';
  try {
    const url = new URL(SCHEME_PATTERN.test(address) ? address : defaultScheme + address);
    const isHttp = url.protocol === 'https:' || url.protocol === 'http:';
    return isHttp && !url.username && !url.password ? url : null;
  } catch {
    return null;
  }
}

export const serverUrlSchema = string()
  .trim()
  .max(MAX_CREDENTIAL_LENGTH)
  .test(
    'serverUrl',
    '${path} must be an http or https address without credentials',
    (value) => !value || parseServerUrl(value) !== null,
  );

function buildFieldSchema(serviceId: ServiceId, field: CredentialField): StringSchema {
  const { credentialFields, defaultServerUrl } = SERVICES[serviceId];
  if (!credentialFields.includes(field)) return string().transform(() => undefined);
  if (field === 'serverUrl') return defaultServerUrl ? serverUrlSchema : serverUrlSchema.required();
  const schema = string().max(MAX_CREDENTIAL_LENGTH).required();
  // A password may begin or end with a space.
  return field === 'password' ? schema : schema.trim();
}

/**
 * Validates a service's sign-in form and drops the fields that the service does not use.
 * An error's `type` is `required`, `optionality`, `max` or `serverUrl`.
 */
export function buildCredentialsSchema(serviceId: ServiceId): ObjectSchema<Credentials> {
  return object({
    serverUrl: buildFieldSchema(serviceId, 'serverUrl'),
    username: buildFieldSchema(serviceId, 'username'),
    password: buildFieldSchema(serviceId, 'password'),
    apiToken: buildFieldSchema(serviceId, 'apiToken'),
    clientId: buildFieldSchema(serviceId, 'clientId'),
    clientSecret: buildFieldSchema(serviceId, 'clientSecret'),
  });
}

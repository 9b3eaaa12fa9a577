import type { FieldValues, Resolver } from 'react-hook-form';
import { toFailure } from '@/domain/failures';
import { i18n } from '@/locales';
import { describeError } from '@/locales/describeError';

/** Replaces the technical messages of a schema shared with the backend by one message per field. */
export function translateFieldErrors<Values extends FieldValues>(
  resolveValues: Resolver<Values>,
  getMessage: (field: keyof Values) => string,
): Resolver<Values> {
  return async (...parameters) => {
    const result = await resolveValues(...parameters);
    for (const [field, error] of Object.entries(result.errors)) {
      if (error) error.message = getMessage(field);
    }
    return result;
  };
}

export function describeEmailError(error: unknown): string {
  const { code, message, upstreamStatus } = toFailure(error);
  if (code === 'auth_failed' || code === 'token_ref_unknown') return i18n.t(`email:failure.${code}`);
  // The general wording would present an SMTP reply code as an HTTP status.
  return code === 'rejected' || upstreamStatus !== undefined ? message : describeError(error);
}

import { toFailure, type Failure } from '@/domain/failures';
import { EditError } from '@/domain/tree';
import { i18n } from './index';

/** Names the cause of a failure in the reader's words. */
export function describeFailure({ code, message, upstreamStatus }: Failure): string {
  if (code === 'upstream_error' && upstreamStatus !== undefined) {
    return i18n.t('errors:httpStatus', { status: upstreamStatus, context: String(upstreamStatus) });
  }
  return i18n.t(`errors:failure.${code}`, { detail: message });
}

export function describeError(error: unknown): string {
  return error instanceof EditError ? i18n.t(`errors:edit.${error.code}`) : describeFailure(toFailure(error));
}

import type { ErrorCode } from '@riffle/contract';
import { toPlainText } from '@riffle/feeds/formats/plainText';
import { ApiError } from '../http/apiError.ts';

const MAX_DETAIL_LENGTH = 500;
/** Services report a feed that they could not download in the same way as one that is invalid. */
const TRANSIENT_DETAIL_PATTERN =
  /timed? ?out|temporar|try (?:again|later)|too (?:slow|many requests)|network|connect|resolve|dial tcp|database|\b(?:429|50[0234])\b/i;

/** A rate limit on the backend's address or OAuth client, which holds for every user of that server. */
export class SharedLimitError extends ApiError {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasUpstreamStatus(error: unknown, ...statuses: number[]): boolean {
  return hasErrorCode(error, 'upstream_error') && statuses.includes(error.body.upstreamStatus ?? 0);
}

/** Appends a service's own explanation to `summary`, without any URL, which can be private. */
export function appendDetail(summary: string, detail: string | null | undefined): string {
  const text = toPlainText(detail?.slice(0, MAX_DETAIL_LENGTH) ?? '')
    .replace(/ \[\w+:\/\/\S*/g, '')
    .replace(/\S*:\/\/\S*[^\s,.;:]/g, 'its address');
  return text ? `${summary}: ${text}` : `${summary}.`;
}

export function createSubscribeError(serviceName: string, detail: string | null): ApiError {
  const message = appendDetail(`${serviceName} couldn't add this feed`, detail);
  return new ApiError(TRANSIENT_DETAIL_PATTERN.test(message) ? 'upstream_error' : 'rejected', message);
}

export function createAuthError(serviceName: string): ApiError {
  return new ApiError('auth_failed', `${serviceName} refused the credentials.`);
}

export function createFormatError(serviceName: string): ApiError {
  return new ApiError('unexpected_response', `The server's response is not in the format of ${serviceName}.`);
}

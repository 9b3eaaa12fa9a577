import type { ErrorBody, ErrorCode } from '@riffle/contract';
import { FeedError } from '@riffle/feeds/errors';

export type FailureCode = ErrorCode | FeedError['code'] | 'offline' | 'backend_unreachable' | 'unknown';

/** The storable form of an error. `message` is technical detail; screens translate `code`. */
export interface Failure extends Omit<ErrorBody, 'code'> {
  code: FailureCode;
}

export class FailureError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.message);
    this.failure = failure;
  }
}

export const OFFLINE_FAILURE: Failure = { code: 'offline', message: 'The device has no network connection.' };

export function createStatusFailure(status: number): Failure {
  return {
    code: 'upstream_error',
    message: `The server answered with HTTP ${status}.`,
    upstreamStatus: status,
  };
}

export function toFailure(error: unknown): Failure {
  if (error instanceof FailureError) return error.failure;
  if (error instanceof FeedError) return { code: error.code, message: error.message };
  return { code: 'unknown', message: error instanceof Error ? error.message : String(error) };
}

export function isAuthFailure({ code }: Failure): boolean {
  return code === 'auth_failed' || code === 'token_ref_unknown';
}

export function isConnectionFailure({ code }: Failure): boolean {
  return code === 'offline' || code === 'backend_unreachable';
}

/** The same request would fail again, so its change is set aside. */
export function isPermanentFailure({ code }: Failure): boolean {
  return code === 'rejected' || code === 'invalid_request' || code === 'request_too_large';
}

/** The failure pauses the whole account, and does not count as an attempt of the change. */
export function isPausingFailure(failure: Failure): boolean {
  return failure.code === 'offline' || failure.code === 'rate_limited' || isAuthFailure(failure);
}

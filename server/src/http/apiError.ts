import type { ErrorBody, ErrorCode } from '@riffle/contract';

/** A failure that the client is told about. `message` must hold no credential and no URL. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details: Omit<ErrorBody, 'code' | 'message'> = {}) {
    super(message);
    this.code = code;
    this.body = { code, message, ...details };
  }
}

import { z } from 'zod';
import { ApiError } from '../../../http/apiError.ts';
import { appendDetail, createAuthError } from '../../serviceErrors.ts';
import { SLOW_CALL_TIMEOUT_MS, type ServiceHttp } from '../../serviceHttp.ts';

const envelopeSchema = z.object({ status: z.int(), content: z.unknown() });
const errorSchema = z.object({ error: z.string() });

export type CallApi = <Value>(schema: z.ZodType<Value>, operation: string, input?: object) => Promise<Value>;

function toApiError(serviceName: string, code: string): ApiError {
  switch (code) {
    case 'LOGIN_ERROR':
    case 'NOT_LOGGED_IN':
      return createAuthError(serviceName);
    case 'API_DISABLED':
      return new ApiError(
        'api_disabled',
        `"Enable API" is switched off in this user's ${serviceName} preferences.`,
      );
    case 'INCORRECT_USAGE':
      return new ApiError('rejected', `${serviceName} refused this request.`);
    default:
      return new ApiError('upstream_error', appendDetail(`${serviceName} reported an error`, code));
  }
}

/** Every call goes to one endpoint, which reports errors with HTTP 200. */
export function createCallApi(http: ServiceHttp, sessionId?: string): CallApi {
  return async (schema, operation, input) => {
    const { status, content } = await http.read(envelopeSchema, '/api/', {
      json: { ...input, op: operation, sid: sessionId },
      headers: { 'content-type': 'application/json' },
      timeoutMs: operation === 'subscribeToFeed' ? SLOW_CALL_TIMEOUT_MS : undefined,
    });
    if (status === 0) return http.parseValue(schema, content);
    throw toApiError(http.serviceName, http.parseValue(errorSchema, content).error);
  };
}

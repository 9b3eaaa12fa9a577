import { z } from 'zod';
import { ApiError } from '../http/apiError.ts';
import type { OutboundRequest, OutboundResponse } from '../outbound/outboundClient.ts';
import { appendDetail, createAuthError, createFormatError, SharedLimitError } from './serviceErrors.ts';

/** For a call during which the service downloads a feed or a page. */
export const SLOW_CALL_TIMEOUT_MS = 60_000;
const DEFAULT_RETRY_AFTER_SECONDS = 300;
const MAX_RETRY_AFTER_SECONDS = 86_400;
const REFUSAL_STATUSES = [400, 409, 422];

type Parameter = string | number | boolean | null | undefined;
/** An array becomes a repeated key. `null` and `undefined` are omitted. */
export type Params = Record<string, Parameter | Parameter[]>;

export interface RequestOptions extends Pick<OutboundRequest, 'method' | 'headers' | 'timeoutMs'> {
  query?: Params;
  form?: Params;
  json?: unknown;
  /** Statuses outside 2xx that are results, which the caller interprets. */
  allowedStatuses?: number[];
}

export interface RateLimit {
  isShared: boolean;
  /** The service's own header for the seconds to wait. */
  resetHeader?: string;
}

/** Where a service departs from the usual meaning of HTTP statuses. */
export interface FailureRules {
  classifyFailure?(response: OutboundResponse): ApiError | RateLimit | undefined;
}

export interface ServiceEndpoint {
  serviceName: string;
  baseUrl: string;
  headers: Record<string, string>;
  rules: FailureRules;
  sendRequest(request: Omit<OutboundRequest, 'purpose' | 'callerAddress'>): Promise<OutboundResponse>;
}

const errorDetailSchema = z.union([
  z.object({ error_message: z.string() }).transform((body) => body.error_message),
  z.object({ errorMessage: z.string() }).transform((body) => body.errorMessage),
  z.object({ message: z.string() }).transform((body) => body.message),
]);

function encodeParams(params: Params): string {
  const encoded = new URLSearchParams();
  for (const [name, values] of Object.entries(params)) {
    for (const value of [values].flat()) {
      if (value !== null && value !== undefined) encoded.append(name, String(value));
    }
  }
  return encoded.toString();
}

/** Returns `null` for an empty body, and `undefined` for one that is not JSON. */
function parseJson({ body }: OutboundResponse): unknown {
  try {
    return JSON.parse(body.toString().trim() || 'null');
  } catch {
    return undefined;
  }
}

export function readErrorDetail(response: OutboundResponse): string | null {
  return errorDetailSchema.safeParse(parseJson(response)).data ?? null;
}

function readServerTime({ headers }: OutboundResponse): number {
  return Date.parse(headers.date ?? '') || Date.now();
}

function readRetryAfterSeconds(response: OutboundResponse, resetHeader = ''): number {
  const value = String(response.headers['retry-after'] ?? response.headers[resetHeader] ?? '');
  const seconds = /^[\d.]+$/.test(value)
    ? Number(value)
    : (Date.parse(value) - readServerTime(response)) / 1000;
  if (Number.isNaN(seconds)) return DEFAULT_RETRY_AFTER_SECONDS;
  return Math.min(Math.max(Math.ceil(seconds), 1), MAX_RETRY_AFTER_SECONDS);
}

/** Sends requests to one service, and turns every failure or malformed response into an `ApiError`. */
export class ServiceHttp {
  readonly serviceName: string;
  readonly baseUrl: string;
  /** The service's clock at the first response. */
  firstResponseTime: number | null = null;

  constructor(private readonly endpoint: ServiceEndpoint) {
    this.serviceName = endpoint.serviceName;
    this.baseUrl = endpoint.baseUrl;
  }

  /** The method defaults to POST for a request with a body, and to GET otherwise. */
  async send(path: string, options: RequestOptions = {}): Promise<OutboundResponse> {
    const { query, form, json, timeoutMs, allowedStatuses = [] } = options;
    const body = form ? encodeParams(form) : JSON.stringify(json);
    const contentType = form ? 'application/x-www-form-urlencoded' : 'application/json; charset=utf-8';
    const response = await this.endpoint.sendRequest({
      url: this.baseUrl + path + (query ? `?${encodeParams(query)}` : ''),
      method: options.method ?? (body === undefined ? 'GET' : 'POST'),
      headers: {
        accept: 'application/json',
        'content-type': body === undefined ? undefined : contentType,
        ...this.endpoint.headers,
        ...options.headers,
      },
      body,
      timeoutMs,
      followRedirects: !allowedStatuses.includes(302),
    });
    if (response.status < 300 || allowedStatuses.includes(response.status)) return response;
    throw this.createFailure(response);
  }

  async read<Value>(schema: z.ZodType<Value>, path: string, options?: RequestOptions): Promise<Value> {
    return this.parseBody(schema, await this.send(path, options));
  }

  /** Sends a change. A status by which the service declines it becomes the error code `rejected`. */
  async sendChange(path: string, options: RequestOptions): Promise<OutboundResponse> {
    const { allowedStatuses = [] } = options;
    const response = await this.send(path, {
      ...options,
      allowedStatuses: [...allowedStatuses, ...REFUSAL_STATUSES],
    });
    if (response.status < 300 || allowedStatuses.includes(response.status)) return response;
    throw new ApiError(
      'rejected',
      appendDetail(`${this.serviceName} refused this change`, readErrorDetail(response)),
    );
  }

  /** Sends a change whose response is empty or JSON, so that a login page never counts as success. */
  async write(method: RequestOptions['method'], path: string, options: RequestOptions = {}): Promise<void> {
    this.parseBody(z.unknown(), await this.sendChange(path, { ...options, method }));
  }

  parseBody<Value>(schema: z.ZodType<Value>, response: OutboundResponse): Value {
    return this.parseValue(schema, parseJson(response));
  }

  parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
    const result = schema.safeParse(value);
    if (value === undefined || !result.success) throw createFormatError(this.serviceName);
    return result.data;
  }

  createFailure(response: OutboundResponse): ApiError {
    const { status, headers } = response;
    const failure = this.endpoint.rules.classifyFailure?.(response);
    if (failure instanceof ApiError) return failure;
    if (failure || status === 429 || (status === 503 && headers['retry-after'])) {
      const ErrorClass = failure?.isShared ? SharedLimitError : ApiError;
      return new ErrorClass('rate_limited', `${this.serviceName} is limiting requests.`, {
        retryAfterSeconds: readRetryAfterSeconds(response, failure?.resetHeader),
      });
    }
    if (status === 401) return createAuthError(this.serviceName);
    return new ApiError('upstream_error', `${this.serviceName} answered with HTTP ${status}.`, {
      upstreamStatus: status,
    });
  }
}

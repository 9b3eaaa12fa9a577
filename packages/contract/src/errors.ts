/** Every error code of the backend, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  invalid_request: 400,
  /** The bearer token is missing or unknown. The app registers again, once. */
  device_unknown: 401,
  /** The sync service or SMTP server refused the credentials. */
  auth_failed: 401,
  /** The token reference is unknown, cannot be decrypted, or belongs to another device. */
  token_ref_unknown: 401,
  api_disabled: 403,
  plan_expired: 403,
  /** The outbound guard refused a private address. */
  address_refused: 403,
  not_found: 404,
  request_too_large: 413,
  /** The service refused an operation permanently; a retry gives the same result. */
  rejected: 422,
  no_feed_found: 422,
  not_a_feed: 422,
  extraction_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  /** The operator has set no OAuth client for the service. */
  service_not_configured: 501,
  host_not_found: 502,
  connection_failed: 502,
  certificate_untrusted: 502,
  response_too_large: 502,
  /** The remote server answered with an error status; see `upstreamStatus`. */
  upstream_error: 502,
  /** The remote server answered, but not in the format of the expected service. */
  unexpected_response: 502,
  timeout: 504,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The JSON body of every error response. `message` holds no credential and no private URL. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  retryAfterSeconds?: number;
  upstreamStatus?: number;
}

import { ApiError } from '../http/apiError.ts';
import { getErrorCode } from '../http/errorDetails.ts';

const UNKNOWN_AUTHORITY = 'is from a private or unknown authority';
const CERTIFICATE_FAULTS: Record<string, string> = {
  UNABLE_TO_VERIFY_LEAF_SIGNATURE: UNKNOWN_AUTHORITY,
  UNABLE_TO_GET_ISSUER_CERT: UNKNOWN_AUTHORITY,
  UNABLE_TO_GET_ISSUER_CERT_LOCALLY: UNKNOWN_AUTHORITY,
  SELF_SIGNED_CERT_IN_CHAIN: UNKNOWN_AUTHORITY,
  DEPTH_ZERO_SELF_SIGNED_CERT: 'is self-signed',
  CERT_HAS_EXPIRED: 'has expired',
  CERT_NOT_YET_VALID: 'is not valid yet',
  ERR_TLS_CERT_ALTNAME_INVALID: 'is for another host name',
};

/** Maps a socket, DNS, TLS or HTTP failure to its error code. The original message, which names the address, is dropped. */
export function toNetworkError(error: unknown, code = getErrorCode(error) ?? 'unknown cause'): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Error && error.cause instanceof ApiError) return error.cause;

  if (code in CERTIFICATE_FAULTS || code.includes('CERT')) {
    const fault = CERTIFICATE_FAULTS[code] ?? `is not trusted (${code})`;
    return new ApiError('certificate_untrusted', `The server's certificate ${fault}.`);
  }
  if (code === 'ENOTFOUND' || code.startsWith('EAI_'))
    return new ApiError('host_not_found', 'The host name was not found in DNS.');
  if (code === 'ETIMEDOUT') return new ApiError('timeout', 'The server did not answer in time.');
  if (code === 'ECONNREFUSED') return new ApiError('connection_failed', 'The server refused the connection.');
  if (code === 'EPROTO' || code.startsWith('ERR_SSL_')) {
    return new ApiError(
      'connection_failed',
      'The TLS handshake failed; the server may not use TLS on this port.',
    );
  }
  if (code.startsWith('HPE_') || code.startsWith('Z_'))
    return new ApiError('unexpected_response', `The response is not valid HTTP (${code}).`);
  return new ApiError('connection_failed', `The connection to the server failed (${code}).`);
}

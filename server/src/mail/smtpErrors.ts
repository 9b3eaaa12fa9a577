import { ApiError } from '../http/apiError.ts';
import { toNetworkError } from '../outbound/networkErrors.ts';

const AUTHENTICATION_REQUIRED = 530;

interface SmtpError extends Error {
  code?: string;
  /** The socket or TLS error code that nodemailer replaced with its own. */
  originalCode?: string;
  responseCode?: number;
}

/** `upstreamStatus` is set only if the server refused explicitly. Its reply text can echo credentials, so it is dropped. */
export function toSmtpError(error: unknown): ApiError {
  const { code, originalCode, responseCode = 0 } = error as SmtpError;
  if (responseCode >= 400) {
    const details = { upstreamStatus: responseCode };
    if (responseCode < 500)
      return new ApiError(
        'upstream_error',
        `The SMTP server reported a temporary failure (${responseCode}).`,
        details,
      );
    if (code === 'ETLS')
      return new ApiError('connection_failed', 'The SMTP server does not offer STARTTLS.', details);
    if (code === 'EAUTH' || responseCode === AUTHENTICATION_REQUIRED) {
      return new ApiError(
        'auth_failed',
        `The SMTP server refused the username and password (${responseCode}).`,
        details,
      );
    }
    const subject = code === 'EENVELOPE' ? 'sender or recipient' : 'request';
    return new ApiError('rejected', `The SMTP server refused the ${subject} (${responseCode}).`, details);
  }
  if (code === 'EAUTH') return new ApiError('auth_failed', 'The SMTP login needs a username and a password.');
  if (code === 'EPROTOCOL')
    return new ApiError('unexpected_response', 'The server does not speak SMTP on this port.');
  return toNetworkError(error, originalCode);
}

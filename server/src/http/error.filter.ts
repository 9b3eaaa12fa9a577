import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { ERROR_STATUS, type ErrorBody } from '@riffle/contract';
import type { Request, Response } from 'express';
import { ApiError } from './apiError.ts';
import { formatErrorForLog } from './errorDetails.ts';

/** Nest's exceptions and those of Express middleware both carry an HTTP status. */
function getStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'status' in error && typeof error.status === 'number' ? error.status : 500;
}

function toErrorBody(error: unknown): ErrorBody {
  if (error instanceof ApiError) return error.body;
  const status = getStatus(error);
  if (status === 404) return { code: 'not_found', message: 'No such route.' };
  if (status === 413) return { code: 'request_too_large', message: 'The request body is too large.' };
  if (status < 500)
    return { code: 'invalid_request', message: 'The request path or JSON body is malformed.' };
  return { code: 'internal_error', message: 'The backend failed unexpectedly.' };
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Request');

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const body = toErrorBody(error);
    if (body.code === 'internal_error') {
      // The route pattern stands in for the URL, whose query can hold a private address.
      this.logger.error(
        `${request.method} ${request.route?.path ?? '*'} failed: ${formatErrorForLog(error)}`,
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (body.retryAfterSeconds !== undefined) response.setHeader('Retry-After', body.retryAfterSeconds);
    response.status(ERROR_STATUS[body.code]).json(body);
  }
}

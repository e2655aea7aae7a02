import { AppError, type ErrorCode } from '@pagesprout/domain/errors';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  invalid_argument: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  service_unavailable: 'unavailable',
};

/** Returns the response for `error`, with its `ErrorCode` in `details.code`. */
export function toHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = STATUS_BY_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { code: error.code });
  }
  logger.error('Unexpected error in a request handler', error);
  return new HttpsError('internal', 'Unexpected server error', { code: 'unknown' });
}

import { AppError, type ErrorCode } from '@pagesprout/domain/errors';

const CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-email': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/email-already-in-use': 'email_in_use',
  'auth/account-exists-with-different-credential': 'email_in_use',
  'auth/requires-recent-login': 'recent_sign_in_required',
  'auth/user-mismatch': 'account_mismatch',
  'auth/weak-password': 'weak_password',
  'auth/too-many-requests': 'rate_limited',
  'auth/network-request-failed': 'service_unavailable',
  'auth/user-token-expired': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  // A callable reports a network failure as `internal`; the server's own errors carry details.
  'functions/internal': 'service_unavailable',
  'functions/unavailable': 'service_unavailable',
  'functions/deadline-exceeded': 'service_unavailable',
  'functions/unauthenticated': 'unauthenticated',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission_denied',
  'not-found': 'not_found',
};

/** Returns the `ErrorCode` of an error thrown by the app, a function or a Firebase SDK. */
export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  const { code = '', details } = Object(error) as { code?: string; details?: { code?: ErrorCode } };
  return details?.code ?? CODES_BY_FIREBASE_CODE[code] ?? 'unknown';
}

import type { AccountErrorCode } from './contracts/accounts';
import type { FamilyErrorCode } from './contracts/families';
import type { MaterialErrorCode } from './contracts/materials';
import type { PairingErrorCode } from './contracts/pairing';
import type { ReviewErrorCode } from './contracts/review';

export type CommonErrorCode =
  | 'offline'
  | 'service_unavailable'
  | 'unauthenticated'
  | 'permission_denied'
  | 'invalid_argument'
  | 'not_found'
  | 'rate_limited'
  | 'unknown';

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | FamilyErrorCode
  | MaterialErrorCode
  | PairingErrorCode
  | ReviewErrorCode;

/** An expected failure. `message` is technical; the app maps `code` to a sentence for the user. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

import { AppError } from '@pagesprout/domain/errors';
import type { FamilyKey } from '@pagesprout/domain/paths';
import type { DecodedIdToken } from 'firebase-admin/auth';

export interface ParentCaller extends FamilyKey {
  uid: string;
  /** When the parent last entered a credential. */
  signedInAt: Date;
}

export function requireToken(token: DecodedIdToken | undefined): DecodedIdToken {
  if (!token) throw new AppError('unauthenticated', 'The request has no ID token');
  return token;
}

export function requireParent(optionalToken: DecodedIdToken | undefined): ParentCaller {
  const token = requireToken(optionalToken);
  if (token.role !== 'parent') {
    throw new AppError('permission_denied', `Expected role parent, received role ${token.role}`);
  }
  return { uid: token.uid, familyId: token.familyId, signedInAt: new Date(token.auth_time * 1000) };
}

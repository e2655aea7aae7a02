import { getMonthKey } from '@pagesprout/domain/calendar';
import { AppError } from '@pagesprout/domain/errors';
import type { Family, ParentClaims } from '@pagesprout/domain/family';
import { getFamilyPath } from '@pagesprout/domain/paths';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { v5 as createNameBasedUuid } from 'uuid';

import type { Dependencies } from '../dependencies';
import { isUserNotFound } from '../lib/authAccounts';

const FAMILY_ID_NAMESPACE = '7c1e5b0a-93d4-4f6e-8a27-d05b6c3f41e9';

/** Creates the account's family unless it has one, and sets the account's parent claims. */
export async function createFamily(
  { firestore, auth }: Dependencies,
  token: DecodedIdToken,
  timeZone: string,
): Promise<{ familyId: string }> {
  if (token.role === 'device') {
    throw new AppError('permission_denied', 'A token with role device cannot create a family');
  }
  // An ID token outlives its account, and a family is created once for each account.
  const account = await auth.getUser(token.uid).catch((error: unknown) => {
    if (!isUserNotFound(error)) throw error;
    throw new AppError('unauthenticated', `Account ${token.uid} does not exist`);
  });
  if (account.customClaims?.familyId) return { familyId: account.customClaims.familyId };

  // Concurrent requests of one account share an id, and lock no document of another account.
  const familyId = createNameBasedUuid(token.uid, FAMILY_ID_NAMESPACE);
  const reference = firestore.doc(getFamilyPath({ familyId }));
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const now = new Date();
    transaction.create(reference, {
      ownerUid: token.uid,
      tier: 'none',
      tierExpiresAt: null,
      timeZone,
      childCount: 0,
      uploadUsage: { lifetimeCount: 0, monthKey: getMonthKey(now, timeZone), monthCount: 0 },
      consentedAt: now,
      createdAt: now,
    } satisfies Omit<Family, 'id'>);
  });
  await auth.setCustomUserClaims(token.uid, { role: 'parent', familyId } satisfies ParentClaims);
  return { familyId };
}

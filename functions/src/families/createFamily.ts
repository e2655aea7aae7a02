import { randomUUID } from 'node:crypto';

import { getMonthKey } from '@pagesprout/domain/calendar';
import { AppError } from '@pagesprout/domain/errors';
import type { Family, ParentClaims } from '@pagesprout/domain/family';
import { getFamilyPath } from '@pagesprout/domain/paths';
import type { DecodedIdToken } from 'firebase-admin/auth';

import type { Dependencies } from '../dependencies';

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
  const account = await auth.getUser(token.uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
    throw new AppError('unauthenticated', `Account ${token.uid} does not exist`);
  });
  if (account.customClaims?.familyId) return { familyId: account.customClaims.familyId };

  const familyId = await firestore.runTransaction(async (transaction) => {
    const ownedFamilies = firestore.collection('families').where('ownerUid', '==', token.uid);
    const [existingFamily] = (await transaction.get(ownedFamilies)).docs;
    if (existingFamily) return existingFamily.id;

    const now = new Date();
    const reference = firestore.doc(getFamilyPath({ familyId: randomUUID() }));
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
    return reference.id;
  });
  await auth.setCustomUserClaims(token.uid, { role: 'parent', familyId } satisfies ParentClaims);
  return { familyId };
}

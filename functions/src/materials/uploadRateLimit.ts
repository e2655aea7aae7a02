import { AppError } from '@pagesprout/domain/errors';
import { type FamilyKey, getFamilyPath } from '@pagesprout/domain/paths';
import type { Firestore } from 'firebase-admin/firestore';

import { assertExists } from '../lib/documents';
import { type RateLimit, readRateCounter } from '../lib/rateLimits';

export function getUploadLimit({ familyId }: FamilyKey): RateLimit {
  const id = `uploads-${familyId}`;
  return { id, maxCount: 30, windowMs: 10 * 60 * 1000, isSliding: false, familyId };
}

/** Counts one upload request. Throws a `rate_limited` AppError when the family's window is full. */
export async function countUploadRequest(firestore: Firestore, key: FamilyKey): Promise<void> {
  const limit = getUploadLimit(key);
  await firestore.runTransaction(async (transaction) => {
    assertExists(await transaction.get(firestore.doc(getFamilyPath(key))));
    const counter = await readRateCounter(firestore, transaction, limit, new Date());
    if (counter.blockRemainingMs > 0) {
      throw new AppError('rate_limited', `Upload requests have reached maxCount ${limit.maxCount}`);
    }
    counter.increment();
  });
}

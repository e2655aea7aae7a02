import { AppError } from '@pagesprout/domain/errors';
import { type FamilyKey, getFamilyPath } from '@pagesprout/domain/paths';
import type { Firestore } from 'firebase-admin/firestore';

import { readEntity, readOptionalEntity } from '../lib/documents';

export const UPLOAD_RATE_LIMIT = { maxRequestCount: 30, windowMs: 10 * 60 * 1000 } as const;

interface RateWindow extends FamilyKey {
  requestCount: number;
  expiresAt: Date;
}

export function getUploadRatePath({ familyId }: FamilyKey): string {
  return `rateLimits/uploads-${familyId}`;
}

/** Counts one upload request. Throws a `rate_limited` AppError when the family's window is full. */
export async function countUploadRequest(firestore: Firestore, key: FamilyKey): Promise<void> {
  const reference = firestore.doc(getUploadRatePath(key));
  await firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    const storedWindow = readOptionalEntity<RateWindow>(await transaction.get(reference));
    readEntity(await transaction.get(firestore.doc(getFamilyPath(key))));
    const { requestCount, expiresAt } =
      storedWindow && storedWindow.expiresAt.getTime() > now
        ? storedWindow
        : { requestCount: 0, expiresAt: new Date(now + UPLOAD_RATE_LIMIT.windowMs) };
    if (requestCount >= UPLOAD_RATE_LIMIT.maxRequestCount) {
      throw new AppError('rate_limited', `requestCount ${requestCount} is the limit for uploads`);
    }
    transaction.set(reference, {
      familyId: key.familyId,
      requestCount: requestCount + 1,
      expiresAt,
    } satisfies RateWindow);
  });
}

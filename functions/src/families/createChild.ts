import type { Child, ChildProfile } from '@pagesprout/domain/child';
import { AppError } from '@pagesprout/domain/errors';
import type { Family } from '@pagesprout/domain/family';
import { type ChildKey, getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import { canAddChild } from '@pagesprout/domain/plans';
import type { Firestore } from 'firebase-admin/firestore';

import { readEntity } from '../lib/documents';
import { getDeletionJobReference } from '../privacy/deletionJobs';

/** Creates a child within the tier's limit. A repeated request updates the same child. */
export async function createChild(
  firestore: Firestore,
  key: ChildKey,
  profile: ChildProfile,
): Promise<void> {
  const familyReference = firestore.doc(getFamilyPath(key));
  const childReference = firestore.doc(getChildPath(key));

  await firestore.runTransaction(async (transaction) => {
    const family = readEntity<Family>(await transaction.get(familyReference));
    if ((await transaction.get(childReference)).exists) {
      transaction.update(childReference, profile);
      return;
    }
    // The job would delete the new document without lowering `childCount`.
    if ((await transaction.get(getDeletionJobReference(firestore, key))).exists) {
      throw new AppError('not_found', `Child ${key.childId} has been deleted`);
    }

    const now = new Date();
    if (!canAddChild(family, now)) {
      throw new AppError(
        'child_limit_reached',
        `childCount ${family.childCount} is the limit of the family's tier`,
      );
    }
    transaction.update(familyReference, { childCount: family.childCount + 1 });
    transaction.create(childReference, {
      ...profile,
      familyId: key.familyId,
      createdAt: now,
      roundCount: 0,
      lastPlayedAt: null,
    } satisfies Omit<Child, 'id'>);
  });
}

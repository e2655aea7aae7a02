import {
  getMaterialPagesPath,
  getMaterialPath,
  type MaterialKey,
  type MaterialStatus,
} from '@pagesprout/domain/material';
import { getChildCollectionPath } from '@pagesprout/domain/paths';

import type { Dependencies } from '../dependencies';
import { runFileRemoval, scheduleFileRemoval } from '../media/fileRemovals';

/**
 * Deletes a material with its questions, pages and files, and keeps its attempts. Returns false when
 * the material is missing, or when `expectedStatus` is given and differs from its status.
 */
export async function deleteMaterial(
  dependencies: Dependencies,
  key: MaterialKey,
  expectedStatus?: MaterialStatus,
): Promise<boolean> {
  const { firestore } = dependencies;
  const reference = firestore.doc(getMaterialPath(key));
  const pages = firestore.collection(getMaterialPagesPath(key));
  const questions = firestore
    .collection(getChildCollectionPath(key, 'questions'))
    .where('materialId', '==', key.materialId);

  const removal = await firestore.runTransaction(async (transaction) => {
    const material = await transaction.get(reference);
    if (!material.exists) return null;
    if (expectedStatus && material.get('status') !== expectedStatus) return null;

    const dependents = await Promise.all([
      transaction.get(pages.select()),
      transaction.get(questions.select()),
    ]);
    for (const { ref } of dependents.flatMap(({ docs }) => docs)) transaction.delete(ref);
    transaction.delete(reference);
    return scheduleFileRemoval(firestore, transaction, reference.path);
  });
  if (removal) await runFileRemoval(dependencies, removal);
  return removal !== null;
}

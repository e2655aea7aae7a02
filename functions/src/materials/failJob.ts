import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import type { Material } from '@pagesprout/domain/material';
import { FAIL_REASONS, type FailCode } from '@pagesprout/domain/materialFailure';
import { getFamilyCollectionPath } from '@pagesprout/domain/paths';

import type { Dependencies } from '../dependencies';
import { readEntities } from '../lib/documents';
import { notifyParent } from '../notifications/notifier';
import { deleteMaterial } from './deleteMaterial';
import { endJob, type ProcessingJob } from './processingJobs';

/** Failed materials use no quota, so this bounds the storage that they take. */
async function deleteExcessFailures(dependencies: Dependencies, job: ProcessingJob): Promise<void> {
  const { familyId, materialId } = job;
  const children = await dependencies.firestore
    .collection(getFamilyCollectionPath(job, 'children'))
    .get();
  const failuresByChild = await Promise.all(
    children.docs.map(({ ref }) =>
      ref.collection('materials').where('status', '==', 'failed').get(),
    ),
  );
  const excessFailures = failuresByChild
    .flatMap(readEntities<Material>)
    .filter(({ id }) => id !== materialId)
    .sort((left, right) => right.createdAt.getTime() - left.createdAt.getTime())
    .slice(MATERIAL_LIMITS.maxFailedCountPerFamily - 1);
  for (const { id, childId } of excessFailures) {
    await deleteMaterial(dependencies, { familyId, childId, materialId: id }, 'failed');
  }
}

/** Fails the material of `job` and releases its upload, unless the job has already ended. */
export async function failJob(
  dependencies: Dependencies,
  job: ProcessingJob,
  failCode: FailCode,
  unreadablePageNumbers: number[] = [],
): Promise<void> {
  const isWritten = await endJob(dependencies.firestore, job, {
    status: 'failed',
    write: () => ({ failCode, failReason: FAIL_REASONS[failCode], unreadablePageNumbers }),
  });
  if (!isWritten) return;

  const { familyId, childId, materialId } = job;
  await notifyParent(dependencies.notifier, familyId, {
    type: 'processing_failed',
    childId,
    materialId,
  });
  await deleteExcessFailures(dependencies, job);
}

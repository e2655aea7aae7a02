import {
  deleteMaterialContract,
  deleteSubjectContract,
  getPageImageUrlContract,
  renameMaterialContract,
  retryMaterialContract,
} from '@pagesprout/domain/contracts/materials';
import { AppError } from '@pagesprout/domain/errors';
import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Dependencies } from '../dependencies';
import { createParentCallable } from '../lib/callables';
import { readEntity } from '../lib/documents';
import type { FunctionGroup } from '../lib/functionGroup';
import { createRequestFunction } from '../lib/requests';
import { deleteMaterial } from './deleteMaterial';
import { deleteSubject } from './deleteSubject';
import { getPageImageUrl, renameMaterial, retryMaterial } from './materialActions';
import { createPipelineRunner } from './pipelineRunner';
import { PROCESSING_JOBS } from './processingJobs';
import { processMaterial } from './processMaterial';
import { sweepMaterials } from './sweepMaterials';
import { uploadMaterial } from './uploadMaterial';
import { parseUploadRequest } from './uploadRequest';

const UPLOAD_OPTIONS = { memory: '2GiB', concurrency: 4, timeoutSeconds: 300 } as const;

/** Deleting a subject can mean hundreds of materials. */
const DELETION_OPTIONS = { timeoutSeconds: 300 } as const;

const PROCESSING_OPTIONS = {
  document: `${PROCESSING_JOBS}/{jobId}`,
  memory: '4GiB',
  cpu: 2,
  concurrency: 1,
  retry: true,
  // The extra minute is for writing the outcome after the pipeline's own timeout.
  timeoutSeconds: MATERIAL_LIMITS.processingTimeoutMs / 1000 + 60,
} as const;

export function createMaterialFunctions(dependencies: Dependencies): FunctionGroup {
  const { firestore, auth } = dependencies;
  // The bundler emits the worker beside this module.
  const runPipeline = createPipelineRunner(new URL('processingWorker.js', import.meta.url));
  return {
    uploadMaterial: createRequestFunction('POST', UPLOAD_OPTIONS, async (request, response) => {
      await uploadMaterial(dependencies, await parseUploadRequest(auth, request));
      response.sendStatus(204);
    }),
    processMaterial: onDocumentCreated(PROCESSING_OPTIONS, async ({ data }) => {
      if (data) await processMaterial(dependencies, runPipeline, readEntity(data));
    }),
    sweepMaterials: onSchedule({ ...DELETION_OPTIONS, schedule: 'every 1 minutes' }, () =>
      sweepMaterials(dependencies),
    ),
    retryMaterial: createParentCallable(retryMaterialContract, ({ familyId }, input) =>
      retryMaterial(firestore, { familyId, ...input }),
    ),
    renameMaterial: createParentCallable(renameMaterialContract, ({ familyId }, input) =>
      renameMaterial(firestore, { familyId, ...input }, input.title),
    ),
    deleteMaterial: createParentCallable(deleteMaterialContract, async ({ familyId }, input) => {
      const isDeleted = await deleteMaterial(dependencies, { familyId, ...input });
      if (!isDeleted)
        throw new AppError('not_found', `Material ${input.materialId} does not exist`);
    }),
    deleteSubject: createParentCallable(
      deleteSubjectContract,
      ({ familyId }, input) => deleteSubject(dependencies, { familyId, ...input }),
      DELETION_OPTIONS,
    ),
    getPageImageUrl: createParentCallable(getPageImageUrlContract, ({ familyId }, input) =>
      getPageImageUrl(dependencies, { familyId, ...input }, input.pageNumber),
    ),
  };
}

import type { Child } from '@pagesprout/domain/child';
import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import { getMaterialPath, type Material } from '@pagesprout/domain/material';
import { getChildCollectionPath, getChildPath } from '@pagesprout/domain/paths';
import type { ConceptMastery } from '@pagesprout/domain/progressEntities';
import type { Subject } from '@pagesprout/domain/subject';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../dependencies';
import { readEntities, readEntity } from '../lib/documents';
import type { PipelineInput } from '../pipeline/types';
import { completeJob } from './completeJob';
import { failJob } from './failJob';
import type { PipelineRunner } from './pipelineRunner';
import { claimJob, type ProcessingJob } from './processingJobs';
import { startProgressReporter } from './progressReporter';

async function loadPipelineInput(
  { firestore, mediaStore }: Dependencies,
  job: ProcessingJob,
  { files, subjectId }: Material,
): Promise<PipelineInput> {
  const subjects = firestore.collection(getChildCollectionPath(job, 'subjects'));
  const concepts = firestore.collection(getChildCollectionPath(job, 'conceptMastery'));
  const [fileContents, child, subject, subjectConcepts] = await Promise.all([
    Promise.all(files.map(({ fileRef }) => mediaStore.get(fileRef))),
    firestore.doc(getChildPath(job)).get(),
    subjects.doc(subjectId).get(),
    concepts.where('subjectId', '==', subjectId).get(),
  ]);
  return {
    files: fileContents,
    schoolYear: readEntity<Child>(child).schoolYear,
    subjectName: readEntity<Subject>(subject).name,
    existingConcepts: readEntities<ConceptMastery>(subjectConcepts)
      .filter(({ questionCount }) => questionCount > 0)
      .map(({ concept }) => concept),
  };
}

/** Runs `job` and writes its outcome. A duplicate call for the same job does nothing. */
export async function processMaterial(
  dependencies: Dependencies,
  runPipeline: PipelineRunner,
  job: ProcessingJob,
): Promise<void> {
  const { firestore } = dependencies;
  const material = await claimJob(firestore, job);
  if (!material) {
    const isDeleted = !(await firestore.doc(getMaterialPath(job)).get()).exists;
    if (isDeleted) await failJob(dependencies, job, 'processing_error');
    return;
  }

  const controller = new AbortController();
  const abortPipeline = (): void => controller.abort();
  const timeout = AbortSignal.timeout(MATERIAL_LIMITS.processingTimeoutMs);
  timeout.addEventListener('abort', abortPipeline);
  const reporter = startProgressReporter(firestore, job, abortPipeline);
  try {
    const input = await loadPipelineInput(dependencies, job, material);
    const result = await runPipeline(input, {
      signal: controller.signal,
      onProgress: reporter.report,
    });
    reporter.stop();
    if (result.status === 'review_ready') await completeJob(dependencies, job, result);
    else await failJob(dependencies, job, result.failCode, result.unreadablePageNumbers);
  } catch (error) {
    const { aborted: isAborted } = controller.signal;
    if (!isAborted) logger.error(`Job ${job.id} failed`, error);
    await failJob(dependencies, job, isAborted ? 'timeout' : 'processing_error');
  } finally {
    timeout.removeEventListener('abort', abortPipeline);
    reporter.stop();
  }
}

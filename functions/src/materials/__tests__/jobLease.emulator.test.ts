import { getChildPath } from '@pagesprout/domain/paths';
import { describe, expect, it, vi } from 'vitest';

import { deleteMaterial } from '../deleteMaterial';
import { failJob } from '../failJob';
import { retryMaterial } from '../materialActions';
import { claimJob, PROCESSING_JOBS } from '../processingJobs';
import { sweepMaterials } from '../sweepMaterials';
import { createInspector } from './inspection';
import { createPipelineWithSideEffect, runJob, sweepAfterExpiry } from './jobControls';
import { dependencies, findJob, queueJob, returnQuestions, waitForAbort } from './jobFixture';

const { firestore } = dependencies;
const { readMaterial, readUsedCount, readCollection, listFiles } = createInspector(dependencies);

describe('the lease', () => {
  it('runs the pipeline once for duplicate triggers', async () => {
    const job = await queueJob();
    const runPipeline = vi.fn(returnQuestions);

    await runJob(
      job,
      createPipelineWithSideEffect(() => runJob(job, runPipeline)),
    );
    await runJob(job, runPipeline);

    expect(runPipeline).not.toHaveBeenCalled();
    expect(await readCollection(job, 'questions')).toHaveLength(2);
  });

  it('aborts the pipeline after 5 minutes', async () => {
    const job = await queueJob();
    const timeout = new AbortController();
    const startTimeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);

    await runJob(job, (input, options) => {
      timeout.abort();
      return waitForAbort(input, options);
    });

    expect(startTimeout).toHaveBeenNthCalledWith(1, 5 * 60 * 1000);
    expect(await readMaterial(job)).toMatchObject({ status: 'failed', failReason: 'timeout' });
  });

  it('is failed by the sweep after its instance crashed', async () => {
    const job = await queueJob();
    await claimJob(firestore, job);

    await sweepAfterExpiry(PROCESSING_JOBS, 'expiresAt');

    expect(await readMaterial(job)).toMatchObject({ status: 'failed', failReason: 'timeout' });
    expect(await readUsedCount(job)).toBe(0);
  });

  it('is ignored by the sweep until it expires', async () => {
    const job = await queueJob();
    await runJob(
      job,
      createPipelineWithSideEffect(() => sweepMaterials(dependencies)),
    );
    expect((await readMaterial(job)).status).toBe('review_ready');
  });

  it('drops a result that arrives after a timeout and a retry', async () => {
    const job = await queueJob();

    await runJob(
      job,
      createPipelineWithSideEffect(async () => {
        await failJob(dependencies, job, 'timeout');
        await retryMaterial(firestore, job);
      }),
    );

    expect((await readMaterial(job)).status).toBe('uploaded');
    expect(await readCollection(job, 'questions')).toEqual([]);
    expect(await listFiles(job)).toHaveLength(1);
  });

  it('leaves no question, file or charge for a material deleted while it runs', async () => {
    const job = await queueJob();

    await runJob(
      job,
      createPipelineWithSideEffect(() => deleteMaterial(dependencies, job)),
    );

    expect(await readMaterial(job)).toBeNull();
    expect(await readCollection(job, 'questions')).toEqual([]);
    expect(await listFiles(job)).toEqual([]);
    expect(await readUsedCount(job)).toBe(0);
  });

  it('releases the upload of a material deleted before it starts', async () => {
    const job = await queueJob();
    await deleteMaterial(dependencies, job);
    await runJob(job, returnQuestions);
    expect(await readUsedCount(job)).toBe(0);
  });

  it('aborts the pipeline at the next page after a deletion', async () => {
    const job = await queueJob();

    await runJob(job, async (input, options) => {
      await deleteMaterial(dependencies, job);
      options.onProgress({ stage: 'reading', completedPageCount: 1 });
      return waitForAbort(input, options);
    });

    expect(await findJob(job)).toBeUndefined();
  });

  it('writes no question below a child deleted while it runs', async () => {
    const job = await queueJob();
    await runJob(
      job,
      createPipelineWithSideEffect(() => firestore.doc(getChildPath(job)).delete()),
    );
    expect(await readCollection(job, 'questions')).toEqual([]);
  });
});

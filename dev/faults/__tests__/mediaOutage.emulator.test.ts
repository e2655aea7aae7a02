import { createInspector } from '@pagesprout/functions/materials/__tests__/inspection';
import { createFailingDependencies } from '@pagesprout/functions/materials/__tests__/jobControls';
import {
  dependencies,
  findJob,
  queueJob,
  READY_RESULT,
  returnQuestions,
} from '@pagesprout/functions/materials/__tests__/jobFixture';
import { retryMaterial } from '@pagesprout/functions/materials/materialActions';
import { processMaterial } from '@pagesprout/functions/materials/processMaterial';
import { describe, expect, it } from 'vitest';

const { readMaterial, readUsedCount, readCollection, listFiles } = createInspector(dependencies);

describe.each(['get', 'put'])('a media store whose %s fails during processing', (methodName) => {
  async function runJobDuringOutage() {
    const job = await queueJob();
    await processMaterial(createFailingDependencies(methodName), returnQuestions, job);
    return job;
  }

  it('fails the material at no charge, and keeps its file', async () => {
    const job = await runJobDuringOutage();

    const material = await readMaterial(job);
    expect(material).toMatchObject({ status: 'failed', failCode: 'processing_error' });
    expect(await readUsedCount(job)).toBe(0);
    expect(await readCollection(job, 'questions')).toEqual([]);
    expect(await listFiles(job)).toEqual([material.files[0].fileRef]);
  });

  it('delivers the questions once on Retry', async () => {
    const job = await runJobDuringOutage();

    await retryMaterial(dependencies.firestore, job);
    await processMaterial(dependencies, returnQuestions, await findJob(job));

    expect(await readCollection(job, 'questions')).toHaveLength(READY_RESULT.questions.length);
    expect(await readUsedCount(job)).toBe(1);
  });
});

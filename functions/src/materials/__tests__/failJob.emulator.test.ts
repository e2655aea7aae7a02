import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import { getMaterialPath } from '@pagesprout/domain/material';
import { describe, expect, it } from 'vitest';

import { failJob } from '../failJob';
import { retryMaterial } from '../materialActions';
import { processMaterial } from '../processMaterial';
import { createInspector } from './inspection';
import { createFailingDependencies, runJob } from './jobControls';
import {
  createSubject,
  dependencies,
  findJob,
  queueJob,
  returnFailure,
  returnQuestions,
} from './jobFixture';

const { firestore, notifier } = dependencies;
const { readMaterial, readUsedCount, readCollection } = createInspector(dependencies);

describe('a failed job', () => {
  it('releases its upload once, however often it is failed', async () => {
    const job = await queueJob();
    await Promise.all([1, 2].map(() => failJob(dependencies, job, 'timeout')));
    expect(await readUsedCount(job)).toBe(0);
    expect(await notifier.listMessages(job.familyId)).toHaveLength(1);
  });

  it('reports processing_error when the page images cannot be stored', async () => {
    const job = await queueJob();
    await processMaterial(createFailingDependencies('put'), returnQuestions, job);
    expect((await readMaterial(job)).failCode).toBe('processing_error');
    expect(await readCollection(job, 'questions')).toEqual([]);
  });

  it('charges one upload for a retry, even when it is requested twice', async () => {
    const job = await queueJob();
    await runJob(job, returnFailure);

    await retryMaterial(firestore, job);
    await retryMaterial(firestore, job);

    expect((await readMaterial(job)).retryCount).toBe(1);
    expect(await readUsedCount(job)).toBe(1);
  });

  it('allows three retries', async () => {
    const job = await queueJob();
    await runJob(job, returnFailure);
    for (let retryIndex = 0; retryIndex < 3; retryIndex++) {
      await retryMaterial(firestore, job);
      await runJob(await findJob(job), returnFailure);
    }

    await expect(retryMaterial(firestore, job)).rejects.toMatchObject({
      code: 'retry_limit_reached',
    });
  });

  it("deletes the family's oldest failed material beyond ten", async () => {
    const subject = await createSubject();
    const keys = Array.from({ length: MATERIAL_LIMITS.maxFailedCountPerFamily }, (_, index) => ({
      ...subject,
      materialId: `failed-${index}`,
    }));
    for (const [index, key] of keys.entries()) {
      const fields = { childId: key.childId, status: 'failed', createdAt: new Date(index) };
      await firestore.doc(getMaterialPath(key)).create(fields);
    }

    await runJob(await queueJob(subject), returnFailure);

    expect(await readCollection(subject, 'materials')).toHaveLength(10);
    expect(await readMaterial(keys[0])).toBeNull();
  });
});

import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import { getMaterialPagesPath, getMaterialPath } from '@pagesprout/domain/material';
import { getChildCollectionPath, getChildPath } from '@pagesprout/domain/paths';
import { INITIAL_REVIEW_STATE } from '@pagesprout/domain/question';
import { describe, expect, it, vi } from 'vitest';

import { readEntities, readEntity } from '../../lib/documents';
import { FILE_REMOVALS } from '../../media/fileRemovals';
import { deleteMaterial } from '../deleteMaterial';
import { deleteSubject, SUBJECT_DELETIONS } from '../deleteSubject';
import { failJob } from '../failJob';
import { renameMaterial, retryMaterial } from '../materialActions';
import { claimJob, PROCESSING_JOBS } from '../processingJobs';
import { processMaterial } from '../processMaterial';
import { sweepMaterials } from '../sweepMaterials';
import { uploadMaterial } from '../uploadMaterial';
import { createInspector } from './inspection';
import {
  createSubject,
  createUpload,
  dependencies,
  findJob,
  PDF,
  queueJob,
  READY_RESULT,
  returnFailure,
  returnQuestions,
  waitForAbort,
} from './untriggeredProject';

const { firestore, notifier, mediaStore } = dependencies;
const { readMaterial, readUsedCount, readCollection, listFiles } = createInspector(dependencies);

const runJob = (job, runPipeline) => processMaterial(dependencies, runPipeline, job);

/** Returns a pipeline during which `interference` happens, and which then succeeds. */
const succeedAfter = (interference) => async () => {
  await interference();
  return READY_RESULT;
};

function breakMediaStore(method) {
  const failingMethod = () => Promise.reject(new Error('The store is unreachable'));
  return { ...dependencies, mediaStore: { ...mediaStore, [method]: failingMethod } };
}

async function sweepAfterExpiry(collection, dateField) {
  for (const { ref } of (await firestore.collection(collection).get()).docs) {
    await ref.update({ [dateField]: new Date(0) });
  }
  await sweepMaterials(dependencies);
}

describe('a successful job', () => {
  it('writes pending questions with their position and bounds', async () => {
    const job = await queueJob();
    await runJob(job, returnQuestions);

    const questions = await readCollection(job, 'questions');
    expect(questions.sort((left, right) => left.position - right.position)).toMatchObject(
      READY_RESULT.questions.map((question, position) => ({
        ...question,
        ...INITIAL_REVIEW_STATE,
        position,
        origin: 'generated',
        materialId: job.materialId,
        updatedAt: expect.any(Date),
      })),
    );
  });

  it('writes each readable page, with an image of the cited ones', async () => {
    const job = await queueJob();
    await runJob(job, returnQuestions);

    expect(readEntities(await firestore.collection(getMaterialPagesPath(job)).get())).toMatchObject(
      [
        {
          pageNumber: 1,
          text: 'Ice is solid.',
          image: { width: 7, height: 9, sentences: [{ text: 'Ice is solid.' }] },
        },
        { pageNumber: 2, text: 'Steam is a gas.', image: null },
      ],
    );
    expect(await readMaterial(job)).toMatchObject({ unreadablePageNumbers: [3] });
  });

  it('notifies the parent', async () => {
    const job = await queueJob();
    await runJob(job, returnQuestions);
    expect(await notifier.listMessages(job.familyId)).toMatchObject([
      { type: 'questions_ready', materialId: job.materialId, questionCount: 2 },
    ]);
  });

  it("gives the pipeline the school year, the subject and the subject's concepts", async () => {
    const job = await queueJob();
    const concepts = firestore.collection(getChildCollectionPath(job, 'conceptMastery'));
    await concepts.add({ subjectId: job.subjectId, concept: 'Forces', questionCount: 2 });
    await concepts.add({ subjectId: job.subjectId, concept: 'Emptied', questionCount: 0 });
    await concepts.add({ subjectId: 'other', concept: 'Fractions', questionCount: 2 });
    const runPipeline = vi.fn(returnQuestions);

    await runJob(job, runPipeline);

    expect(runPipeline.mock.calls[0][0]).toEqual({
      files: [PDF],
      schoolYear: 4,
      subjectName: 'Science',
      existingConcepts: ['Forces'],
    });
  });

  it('publishes page progress while it runs', async () => {
    const job = await queueJob();
    const progress = { stage: 'reading', completedPageCount: 1 };

    await runJob(job, async (_input, { onProgress }) => {
      onProgress(progress);
      await expect.poll(() => readMaterial(job)).toMatchObject({ status: 'processing', progress });
      return READY_RESULT;
    });

    expect(await readMaterial(job)).toMatchObject({ status: 'review_ready', progress: null });
  });

  it('replaces a provisional title with the main concept', async () => {
    const job = await queueJob(undefined, { hasProvisionalTitle: true });
    await runJob(job, returnQuestions);
    expect((await readMaterial(job)).title).toBe('States of matter');
  });

  it('keeps a title that the parent typed while it ran', async () => {
    const job = await queueJob(undefined, { hasProvisionalTitle: true });
    await runJob(
      job,
      succeedAfter(() => renameMaterial(firestore, job, 'Homework')),
    );
    expect((await readMaterial(job)).title).toBe('Homework');
  });
});

describe('the lease', () => {
  it('runs the pipeline once for duplicate triggers', async () => {
    const job = await queueJob();
    const runPipeline = vi.fn(returnQuestions);

    await runJob(
      job,
      succeedAfter(() => runJob(job, runPipeline)),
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

  it('is left alone by the sweep until it expires', async () => {
    const job = await queueJob();
    await runJob(
      job,
      succeedAfter(() => sweepMaterials(dependencies)),
    );
    expect((await readMaterial(job)).status).toBe('review_ready');
  });

  it('drops a result that arrives after a timeout and a retry', async () => {
    const job = await queueJob();

    await runJob(
      job,
      succeedAfter(async () => {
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
      succeedAfter(() => deleteMaterial(dependencies, job)),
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
      succeedAfter(() => firestore.doc(getChildPath(job)).delete()),
    );
    expect(await readCollection(job, 'questions')).toEqual([]);
  });
});

describe('a failed job', () => {
  it('releases its upload once, however often it is failed', async () => {
    const job = await queueJob();
    await Promise.all([1, 2].map(() => failJob(dependencies, job, 'timeout')));
    expect(await readUsedCount(job)).toBe(0);
    expect(await notifier.listMessages(job.familyId)).toHaveLength(1);
  });

  it('reports processing_error when the page images cannot be stored', async () => {
    const job = await queueJob();
    await processMaterial(breakMediaStore('put'), returnQuestions, job);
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

describe('an unreachable media store', () => {
  it('fails an upload with no material and no charge', async () => {
    const upload = createUpload(await createSubject());

    await expect(uploadMaterial(breakMediaStore('put'), upload)).rejects.toMatchObject({
      code: 'upload_failed',
    });

    expect(await readMaterial(upload)).toBeNull();
    expect(await readUsedCount(upload)).toBe(0);
  });

  it("leaves a deleted material's files to the sweep", async () => {
    const job = await queueJob();
    await deleteMaterial(breakMediaStore('remove'), job);
    expect(await listFiles(job)).toHaveLength(1);

    await sweepAfterExpiry(FILE_REMOVALS, 'dueAt');

    expect(await listFiles(job)).toEqual([]);
  });
});

describe('deleting a subject', () => {
  const NAMES = ['attempts', 'rounds', 'questionSummaries', 'conceptMastery', 'dailyTotals'];

  it("removes its materials, questions and progress, and keeps another subject's", async () => {
    const job = await queueJob();
    await runJob(job, returnQuestions);
    for (const name of NAMES) {
      const collection = firestore.collection(getChildCollectionPath(job, name));
      await collection.add({ subjectId: job.subjectId });
      await collection.add({ subjectId: 'other' });
    }

    await deleteSubject(dependencies, job);

    for (const name of ['subjects', 'materials', 'questions']) {
      expect(await readCollection(job, name)).toEqual([]);
    }
    for (const name of NAMES) {
      expect(await readCollection(job, name)).toMatchObject([{ subjectId: 'other' }]);
    }
    expect(await listFiles(job)).toEqual([]);
  });

  it("takes its rounds out of the child's roundCount and lastPlayedAt", async () => {
    const subject = await createSubject();
    const child = firestore.doc(getChildPath(subject));
    await child.update({ roundCount: 2, lastPlayedAt: new Date(2000) });
    await child.collection('rounds').add({ subjectId: 'other', playedAt: new Date(1000) });
    await child
      .collection('rounds')
      .add({ subjectId: subject.subjectId, playedAt: new Date(2000) });
    // The trigger has yet to count this round.
    await child.collection('rounds').add({ subjectId: 'other' });

    await deleteSubject(dependencies, subject);

    expect(readEntity(await child.get())).toMatchObject({
      roundCount: 1,
      lastPlayedAt: new Date(1000),
    });
  });

  it('is resumed by the sweep after a crash', async () => {
    const job = await queueJob();
    const { familyId, childId, subjectId } = job;
    await firestore.collection(SUBJECT_DELETIONS).add({ familyId, childId, subjectId });

    await sweepAfterExpiry(SUBJECT_DELETIONS, 'dueAt');

    expect(await readMaterial(job)).toBeNull();
  });
});

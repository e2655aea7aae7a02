import { getMaterialPagesPath } from '@pagesprout/domain/material';
import { getChildCollectionPath } from '@pagesprout/domain/paths';
import { INITIAL_REVIEW_STATE } from '@pagesprout/domain/question';
import { describe, expect, it, vi } from 'vitest';

import { readEntities } from '../../lib/documents';
import { renameMaterial } from '../materialActions';
import { createInspector } from './inspection';
import { createPipelineWithSideEffect, runJob } from './jobControls';
import { dependencies, PDF, queueJob, READY_RESULT, returnQuestions } from './jobFixture';

const { firestore, notifier } = dependencies;
const { readMaterial, readCollection } = createInspector(dependencies);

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
      createPipelineWithSideEffect(() => renameMaterial(firestore, job, 'Homework')),
    );
    expect((await readMaterial(job)).title).toBe('Homework');
  });
});

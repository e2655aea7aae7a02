import { getChildCollectionPath, getChildPath } from '@pagesprout/domain/paths';
import { describe, expect, it } from 'vitest';

import { readEntity } from '../../lib/documents';
import { deleteSubject, SUBJECT_DELETIONS } from '../deleteSubject';
import { createInspector } from './inspection';
import { runJob, sweepAfterExpiry } from './jobControls';
import { createSubject, dependencies, queueJob, returnQuestions } from './jobFixture';

const { firestore } = dependencies;
const { readMaterial, readCollection, listFiles } = createInspector(dependencies);

describe('deleting a subject', () => {
  const PROGRESS_COLLECTIONS = [
    'attempts',
    'rounds',
    'questionSummaries',
    'conceptMastery',
    'dailyTotals',
  ];

  it("removes its materials, questions and progress, and keeps another subject's", async () => {
    const job = await queueJob();
    await runJob(job, returnQuestions);
    for (const name of PROGRESS_COLLECTIONS) {
      const collection = firestore.collection(getChildCollectionPath(job, name));
      await collection.add({ subjectId: job.subjectId });
      await collection.add({ subjectId: 'other' });
    }

    await deleteSubject(dependencies, job);

    for (const name of ['subjects', 'materials', 'questions']) {
      expect(await readCollection(job, name)).toEqual([]);
    }
    for (const name of PROGRESS_COLLECTIONS) {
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

  it('is resumed by a retry after a crash', async () => {
    const job = await queueJob();
    const { familyId, childId, subjectId } = job;
    await firestore.collection(getChildCollectionPath(job, 'subjects')).doc(subjectId).delete();
    await firestore.collection(SUBJECT_DELETIONS).add({ familyId, childId, subjectId });

    await deleteSubject(dependencies, { familyId, childId, subjectId });

    expect(await readMaterial(job)).toBeNull();
  });

  it('is resumed by the sweep after a crash', async () => {
    const job = await queueJob();
    const { familyId, childId, subjectId } = job;
    await firestore.collection(SUBJECT_DELETIONS).add({ familyId, childId, subjectId });

    await sweepAfterExpiry(SUBJECT_DELETIONS, 'dueAt');

    expect(await readMaterial(job)).toBeNull();
  });
});

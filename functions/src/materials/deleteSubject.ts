import { randomUUID } from 'node:crypto';

import {
  type ChildCollection,
  type ChildKey,
  getChildCollectionPath,
} from '@pagesprout/domain/paths';
import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { deleteQueryResults } from '../lib/bulkDeletion';
import { assertExists, readEntities } from '../lib/documents';
import { recountRounds } from '../progress/recountRounds';
import { deleteMaterial } from './deleteMaterial';

export const SUBJECT_DELETIONS = 'subjectDeletions';

const RETRY_DELAY_MS = 2 * 60 * 1000;

/** Sources come before what is derived from them. */
const SUBJECT_COLLECTIONS: ChildCollection[] = [
  'questions',
  'attempts',
  'rounds',
  'questionSummaries',
  'conceptMastery',
  'dailyTotals',
];

interface SubjectKey extends ChildKey {
  subjectId: string;
}

/** Exists until nothing of the subject is left, so that the sweep can resume after a crash. */
export interface SubjectDeletion extends SubjectKey {
  id: string;
  dueAt: Date;
}

function queryBySubject(firestore: Firestore, key: SubjectKey, name: ChildCollection): Query {
  const collection = firestore.collection(getChildCollectionPath(key, name));
  return collection.where('subjectId', '==', key.subjectId).select();
}

export async function runSubjectDeletion(
  dependencies: Dependencies,
  deletion: SubjectDeletion,
): Promise<void> {
  const { firestore } = dependencies;
  const materials = await queryBySubject(firestore, deletion, 'materials').get();
  for (const { id } of materials.docs) {
    await deleteMaterial(dependencies, { ...deletion, materialId: id });
  }
  for (const name of SUBJECT_COLLECTIONS) {
    await deleteQueryResults(queryBySubject(firestore, deletion, name));
  }
  await recountRounds(firestore, deletion);
  await firestore.collection(SUBJECT_DELETIONS).doc(deletion.id).delete();
}

async function findUnfinishedDeletion(
  firestore: Firestore,
  { familyId, childId, subjectId }: SubjectKey,
): Promise<SubjectDeletion | undefined> {
  const deletions = await firestore
    .collection(SUBJECT_DELETIONS)
    .where('familyId', '==', familyId)
    .where('childId', '==', childId)
    .where('subjectId', '==', subjectId)
    .get();
  return readEntities<SubjectDeletion>(deletions)[0];
}

/** Deletes a subject with its materials, questions, rounds and progress, or resumes doing so. */
export async function deleteSubject(dependencies: Dependencies, key: SubjectKey): Promise<void> {
  const { firestore } = dependencies;
  const unfinishedDeletion = await findUnfinishedDeletion(firestore, key);
  if (unfinishedDeletion) return runSubjectDeletion(dependencies, unfinishedDeletion);

  const subject = firestore.collection(getChildCollectionPath(key, 'subjects')).doc(key.subjectId);
  assertExists(await subject.get());

  const id = randomUUID();
  const fields = { ...key, dueAt: new Date(Date.now() + RETRY_DELAY_MS) };
  await firestore
    .batch()
    .delete(subject)
    .create(firestore.collection(SUBJECT_DELETIONS).doc(id), fields)
    .commit();
  await runSubjectDeletion(dependencies, { id, ...fields });
}

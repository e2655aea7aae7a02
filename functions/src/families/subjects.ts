import { AppError } from '@pagesprout/domain/errors';
import { SUBJECT_LIMITS } from '@pagesprout/domain/limits';
import { type ChildKey, getChildCollectionPath, getChildPath } from '@pagesprout/domain/paths';
import { EMPTY_SUBJECT_TOTALS, type Subject } from '@pagesprout/domain/subject';
import { getComparisonKey } from '@pagesprout/domain/text';
import type { Firestore } from 'firebase-admin/firestore';

import { assertExists, readEntities } from '../lib/documents';

interface SubjectInput extends ChildKey {
  subjectId: string;
  name: string;
}

function assertNameIsUnique(subjects: Subject[], { subjectId, name }: SubjectInput): void {
  const nameKey = getComparisonKey(name);
  const conflict = subjects.find(
    (subject) => subject.id !== subjectId && getComparisonKey(subject.name) === nameKey,
  );
  if (conflict) {
    throw new AppError('subject_name_taken', `Subject ${conflict.id} has the same name`);
  }
}

/** Creates a subject with a name that is unique for the child. A repeated request renames it. */
export async function createSubject(firestore: Firestore, input: SubjectInput): Promise<void> {
  const collection = firestore.collection(getChildCollectionPath(input, 'subjects'));
  const reference = collection.doc(input.subjectId);

  await firestore.runTransaction(async (transaction) => {
    assertExists(await transaction.get(firestore.doc(getChildPath(input))));
    const subjects = readEntities<Subject>(await transaction.get(collection));
    assertNameIsUnique(subjects, input);

    if (subjects.some((subject) => subject.id === input.subjectId)) {
      transaction.update(reference, { name: input.name });
      return;
    }
    if (subjects.length >= SUBJECT_LIMITS.maxCountPerChild) {
      throw new AppError('subject_limit_reached', `The child has ${subjects.length} subjects`);
    }
    transaction.create(reference, {
      ...EMPTY_SUBJECT_TOTALS,
      childId: input.childId,
      name: input.name,
      createdAt: new Date(),
    } satisfies Omit<Subject, 'id'>);
  });
}

export async function renameSubject(firestore: Firestore, input: SubjectInput): Promise<void> {
  const collection = firestore.collection(getChildCollectionPath(input, 'subjects'));
  const reference = collection.doc(input.subjectId);

  await firestore.runTransaction(async (transaction) => {
    assertExists(await transaction.get(reference));
    assertNameIsUnique(readEntities<Subject>(await transaction.get(collection)), input);
    transaction.update(reference, { name: input.name });
  });
}

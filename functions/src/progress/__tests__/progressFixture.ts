import { randomUUID } from 'node:crypto';

import { getChildCollectionPath, getChildPath } from '@pagesprout/domain/paths';
import { afterAll } from 'vitest';

import { buildTestRound, writeTestRound } from '../../../../dev/testing/rounds';
import {
  connectTriggerFreeProject,
  createTriggerFreeChild,
} from '../../../../dev/testing/triggerFreeProject';
import { readEntities, readOptionalEntity } from '../../lib/documents';
import { recordAttempt } from '../recordAttempt';
import { recordQuestion } from '../recordQuestion';
import { recordRound } from '../recordRound';

export const firestore = connectTriggerFreeProject();

afterAll(() => firestore.terminate());

/** Returns one child's data. Each `write…` method returns its events undelivered. */
export async function createProgressFixture() {
  const key = await createTriggerFreeChild(firestore);
  const getCollection = (name) => firestore.collection(getChildCollectionPath(key, name));

  const fixture = {
    key,
    getCollection,
    readAll: async (name) => readEntities(await getCollection(name).get()),
    read: async (name, id) => readOptionalEntity(await getCollection(name).doc(id).get()),
    readSubject: () => fixture.read('subjects', key.subjectId),
    readChild: async () => readOptionalEntity(await firestore.doc(getChildPath(key)).get()),
    readConcept: async (concept) =>
      (await fixture.readAll('conceptMastery')).find((item) => item.concept === concept),

    buildQuestion: (fields = {}) => ({ ...key.questionTemplate, id: randomUUID(), ...fields }),

    async writeQuestion(question) {
      const { id, ...fields } = question;
      await getCollection('questions').doc(id).set(fields);
      return () => recordQuestion(firestore, key, question);
    },

    async writeRound(testRound) {
      await writeTestRound(key, testRound, firestore);
      return [
        () => recordRound(firestore, key, testRound.round.id),
        ...testRound.attempts.map((attempt) => () => recordAttempt(firestore, key, attempt.id)),
      ];
    },

    async addQuestions(count, fields = {}) {
      const questions = Array.from({ length: count }, () => fixture.buildQuestion(fields));
      await deliverEvents(await Promise.all(questions.map(fixture.writeQuestion)));
      return questions;
    },

    async changeQuestion(question, fields) {
      const stored = await fixture.read('questions', question.id);
      const changed = { ...stored, ...fields, revision: stored.revision + 1 };
      await deliverEvents([await fixture.writeQuestion(changed)]);
      return changed;
    },

    async deleteQuestion(question) {
      await getCollection('questions').doc(question.id).delete();
      await recordQuestion(firestore, key, question);
    },

    async playRound(answers, endedAt) {
      const testRound = buildTestRound(key, answers, endedAt);
      await deliverEvents(await fixture.writeRound(testRound));
      return testRound;
    },
  };
  return fixture;
}

export async function deliverEvents(events) {
  for (const deliver of events) await deliver();
}

/** Returns an answer to each of `questions`, correct where `results` has a 1. */
export function buildAnswers(questions, results) {
  return results.map((result, index) => ({ question: questions[index], correct: result === 1 }));
}

import { randomUUID } from 'node:crypto';

import { type ChildKey, getChildCollectionPath } from '@pagesprout/domain/paths';
import type { Question } from '@pagesprout/domain/question';
import type { ReportedAttempt, Round } from '@pagesprout/domain/round';
import { addSeconds } from 'date-fns/addSeconds';
import type { Firestore } from 'firebase-admin/firestore';

import { admin } from './admin';

const SECONDS_PER_ANSWER = 10;

export type DeviceKey = ChildKey & { deviceId: string };

export interface TestAnswer {
  question: Question;
  correct: boolean;
  isComeback?: boolean;
  /** Whether the child reported the question with "This looks wrong". */
  isFlagged?: boolean;
}

export interface TestRound {
  round: Round;
  attempts: ReportedAttempt[];
}

/** Returns a round of `answers`, in their order, that ended at `endedAt`. */
export function buildTestRound(
  { childId, deviceId }: DeviceKey,
  answers: TestAnswer[],
  endedAt: Date = new Date(),
): TestRound {
  const subjectId = answers[0]?.question.subjectId;
  if (!subjectId) throw new RangeError('answers must not be empty');

  const baseAnswers = answers.filter((answer) => !answer.isComeback);
  const round: Round = {
    id: randomUUID(),
    childId,
    subjectId,
    deviceId,
    startedAt: addSeconds(endedAt, -answers.length * SECONDS_PER_ANSWER),
    endedAt,
    score: baseAnswers.filter((answer) => answer.correct).length,
    questionCount: baseAnswers.length,
    flaggedQuestionIds: answers.flatMap(({ isFlagged, question }) =>
      isFlagged ? question.id : [],
    ),
  };
  const attempts = answers.map(({ question, correct, isComeback = false }, index) => {
    const chosenIndex = (question.correctIndex + (correct ? 0 : 1)) % question.options.length;
    return {
      id: randomUUID(),
      childId,
      subjectId,
      deviceId,
      roundId: round.id,
      questionId: question.id,
      concept: question.concept,
      chosenIndex,
      chosenOptionText: question.options[chosenIndex] ?? '',
      answerKeyVersion: question.answerKeyVersion,
      correct,
      isComeback,
      reportedAt: addSeconds(round.startedAt, (index + 1) * SECONDS_PER_ANSWER),
    };
  });
  return { round, attempts };
}

/** Merge-writes a round and its attempts in one batch, as a device does. A repeat is a replay. */
export async function writeTestRound(
  child: ChildKey,
  { round, attempts }: TestRound,
  firestore: Firestore = admin.firestore,
): Promise<void> {
  const batch = firestore.batch();
  for (const [collection, entities] of [
    ['rounds', [round]],
    ['attempts', attempts],
  ] as const) {
    for (const { id, ...fields } of entities) {
      const reference = firestore.collection(getChildCollectionPath(child, collection)).doc(id);
      batch.set(reference, fields, { merge: true });
    }
  }
  await batch.commit();
}

/** Writes a round that ended at `endedAt`, which must follow the device's `pairedAt`. */
export async function createTestRound(
  device: DeviceKey,
  answers: TestAnswer[],
  endedAt?: Date,
): Promise<TestRound> {
  const testRound = buildTestRound(device, answers, endedAt);
  await writeTestRound(device, testRound);
  return testRound;
}

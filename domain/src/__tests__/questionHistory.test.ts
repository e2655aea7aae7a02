import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { INITIAL_REVIEW_STATE } from '../question';
import {
  applyAttempt,
  applyQuestion,
  EMPTY_HISTORY,
  getContribution,
  getFirstAttempt,
} from '../questionHistory';

function buildAttempt(minute, fields = {}) {
  const time = new Date(Date.UTC(2027, 0, 10, 12, minute));
  return {
    id: `attempt-${minute}`,
    answeredAt: time,
    reportedAt: time,
    dayKey: '2027-01-10',
    correct: true,
    isComeback: false,
    chosenOptionText: 'Ice',
    ...fields,
  };
}

function buildQuestion(fields = {}) {
  return { ...INITIAL_REVIEW_STATE, status: 'approved', concept: 'States', ...fields };
}

function buildHistory(...attempts) {
  const history = applyQuestion({ ...EMPTY_HISTORY, isDeleted: false }, buildQuestion());
  return attempts.reduce((current, attempt) => applyAttempt(current, attempt, 0), history);
}

describe('a question history', () => {
  it('counts only the earliest attempt as the first', () => {
    const history = buildHistory(buildAttempt(2), buildAttempt(1, { correct: false }));

    expect(getContribution(history)).toMatchObject({
      firstAttemptTotal: 1,
      firstAttemptCorrect: 0,
    });
  });

  it('has no first attempt when the question was first seen as a comeback', () => {
    const history = buildHistory(buildAttempt(1, { isComeback: true }), buildAttempt(2));

    expect(getFirstAttempt(history)).toBeNull();
  });

  it('keeps repeats and comebacks among the last three attempts', () => {
    const attempts = [1, 2, 3, 4].map((minute) => buildAttempt(minute, { isComeback: minute > 3 }));

    expect(buildHistory(...attempts).recentAttempts).toEqual(attempts.slice(1).reverse());
  });

  it('orders attempts that were clamped to one time by their reported times', () => {
    const answeredAt = new Date('2027-01-01');
    const earlierAttempt = buildAttempt(1, { answeredAt, id: 'z' });
    const history = buildHistory(buildAttempt(2, { answeredAt, id: 'a' }), earlierAttempt);

    expect(getFirstAttempt(history)).toEqual(earlierAttempt);
  });

  it('ignores an attempt with an answer key that the question does not have', () => {
    const history = buildHistory(buildAttempt(1));

    expect(applyAttempt(history, buildAttempt(2), 7)).toEqual(history);
  });

  it('is the same for any order and repetition of its events', () => {
    const attemptFields = fc.record({
      minute: fc.nat(5),
      correct: fc.boolean(),
      isComeback: fc.boolean(),
      answerKeyVersion: fc.nat(2),
    });
    const questionFields = fc.record({
      concept: fc.constantFrom('States', 'Circuits'),
      status: fc.constantFrom('pending', 'approved', 'rejected'),
    });
    const scenarios = fc
      .tuple(fc.array(attemptFields), fc.array(questionFields, { maxLength: 5 }))
      .map(([attempts, questions]) => [
        ...attempts.map(({ minute, answerKeyVersion, ...fields }, index) => (history) => {
          const attempt = buildAttempt(minute, { ...fields, id: `${index}` });
          return applyAttempt(history, attempt, answerKeyVersion);
        }),
        ...questions.map((fields, revision) => (history) => {
          const answerKeyVersion = Math.floor(revision / 2);
          return applyQuestion(history, buildQuestion({ ...fields, revision, answerKeyVersion }));
        }),
      ])
      .chain((events) =>
        fc.tuple(
          fc.constant(events),
          fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length }),
        ),
      );
    const applyEvents = (events) =>
      events.reduce((history, apply) => apply(history), EMPTY_HISTORY);

    fc.assert(
      fc.property(scenarios, ([events, shuffledEvents]) => {
        expect(applyEvents(shuffledEvents)).toEqual(applyEvents(events));
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});

import { getDayKey } from '@pagesprout/domain/calendar';
import { addDays } from 'date-fns/addDays';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildAnswers, createProgressFixture, deliverEvents } from './progressFixture';

const CONCEPT = 'Changes of state';
const getPastDate = (dayCount) => addDays(new Date(), -dayCount);

let fixture;
beforeEach(async () => {
  fixture = await createProgressFixture();
});

async function masterConcept() {
  const questions = await fixture.addQuestions(5);
  await fixture.playRound(buildAnswers(questions, [1, 0, 1, 1, 1]), getPastDate(2));
  return questions;
}

describe('questions', () => {
  it('moves a question between the counts as its status changes', async () => {
    const [first, second] = await fixture.addQuestions(3, { status: 'pending' });
    await fixture.changeQuestion(first, { status: 'approved' });
    await fixture.changeQuestion(second, { status: 'rejected' });

    expect(await fixture.readSubject()).toMatchObject({ pendingCount: 1, approvedCount: 1 });
  });

  it('keeps one new concept for tags that differ in case and spacing', async () => {
    await fixture.addQuestions(1, { concept: 'Food chains' });
    await fixture.addQuestions(1, { concept: 'FOODCHAINS' });

    expect(await fixture.readAll('conceptMastery')).toMatchObject([
      { concept: 'Food chains', state: 'new', questionCount: 2, unseenCount: 2 },
    ]);
  });

  it('accepts a concept tag that looks like a path', async () => {
    await fixture.addQuestions(1, { concept: '1/2 and ../3' });

    expect(await fixture.readConcept('1/2 and ../3')).toMatchObject({ questionCount: 1 });
  });
});

describe('attempts', () => {
  it('masters a concept at 4 of 5 with the last three correct', async () => {
    await masterConcept();

    expect(await fixture.readConcept(CONCEPT)).toMatchObject({ state: 'mastered', unseenCount: 0 });
    expect(await fixture.readSubject()).toMatchObject({
      firstAttemptCorrect: 4,
      firstAttemptTotal: 5,
      masteredCount: 1,
    });
  });

  it('ends mastery after a wrong repeat, without changing accuracy', async () => {
    await fixture.playRound(buildAnswers(await masterConcept(), [0]));

    expect(await fixture.readSubject()).toMatchObject({ firstAttemptTotal: 5, masteredCount: 0 });
  });

  it('moves the first attempt when an earlier one arrives late', async () => {
    const questions = await fixture.addQuestions(1);
    const later = await fixture.playRound(buildAnswers(questions, [1]), getPastDate(1));
    const earlier = await fixture.playRound(buildAnswers(questions, [0]), getPastDate(3));

    expect((await fixture.read('attempts', later.attempts[0].id)).isFirstAttempt).toBe(false);
    expect((await fixture.read('attempts', earlier.attempts[0].id)).isFirstAttempt).toBe(true);
    expect(await fixture.readAll('dailyTotals')).toMatchObject([
      { dayKey: getDayKey(earlier.round.endedAt, 'Europe/London'), firstAttemptTotal: 1 },
      { firstAttemptCorrect: 0, firstAttemptTotal: 0 },
    ]);
  });

  it('clamps a time before pairing to the pairing', async () => {
    await fixture.playRound(buildAnswers(await fixture.addQuestions(1), [1]), getPastDate(400));

    const { pairedAt } = await fixture.read('devices', fixture.key.deviceId);
    expect(await fixture.readAll('attempts')).toMatchObject([{ answeredAt: pairedAt }]);
  });

  it('clamps a time in the future to the receipt', async () => {
    await fixture.playRound(buildAnswers(await fixture.addQuestions(1), [1]), getPastDate(-400));

    const [attempt] = (await fixture.getCollection('attempts').get()).docs;
    expect(attempt.get('answeredAt').toDate()).toEqual(attempt.createTime.toDate());
  });
});

describe("a parent's changes to an answered question", () => {
  it('removes its attempts when it is rejected, and finds the new last three', async () => {
    const questions = await masterConcept();
    await fixture.changeQuestion(questions[4], { status: 'rejected' });

    const concept = await fixture.readConcept(CONCEPT);
    expect(concept).toMatchObject({ firstAttemptTotal: 4, state: 'practising' });
    expect(concept.recentAttempts.map(({ correct }) => correct)).toEqual([true, true, false]);
  });

  it('restores its attempts when the rejection is undone', async () => {
    const questions = await masterConcept();
    await fixture.changeQuestion(questions[4], { status: 'rejected' });
    await fixture.changeQuestion(questions[4], { status: 'approved' });

    expect(await fixture.readSubject()).toMatchObject({ firstAttemptTotal: 5, masteredCount: 1 });
  });

  it('resets its history when the answer key changes', async () => {
    const questions = await masterConcept();
    const corrected = await fixture.changeQuestion(questions[1], { answerKeyVersion: 1 });
    await fixture.playRound(buildAnswers([corrected], [1]));

    expect(await fixture.readSubject()).toMatchObject({
      firstAttemptCorrect: 5,
      firstAttemptTotal: 5,
    });
  });

  it('does not count a late attempt that was marked against the old key', async () => {
    const questions = await fixture.addQuestions(1);
    await fixture.changeQuestion(questions[0], { answerKeyVersion: 1 });
    await fixture.playRound(buildAnswers(questions, [0]));

    expect(await fixture.readSubject()).toMatchObject({ firstAttemptTotal: 0 });
  });

  it('moves its attempts to its new concept', async () => {
    const questions = await masterConcept();
    await fixture.changeQuestion(questions[1], { concept: 'Melting' });

    expect(await fixture.readConcept('Melting')).toMatchObject({ firstAttemptTotal: 1 });
    expect(await fixture.readConcept(CONCEPT)).toMatchObject({ firstAttemptTotal: 4 });
  });

  it('keeps its attempts when it is deleted', async () => {
    for (const question of await masterConcept()) await fixture.deleteQuestion(question);

    expect(await fixture.readSubject()).toMatchObject({
      approvedCount: 0,
      firstAttemptTotal: 5,
      masteredCount: 1,
    });
  });
});

describe('rounds', () => {
  it('keeps the latest played time when an earlier round arrives late', async () => {
    const answers = buildAnswers(await fixture.addQuestions(1), [1]);
    const { round } = await fixture.playRound(answers, getPastDate(1));
    await fixture.playRound(answers, getPastDate(5));

    expect(await fixture.readChild()).toMatchObject({ roundCount: 2, lastPlayedAt: round.endedAt });
  });

  it('does not raise a cleared flag again when its round is written again', async () => {
    const [question] = await fixture.addQuestions(1);
    const testRound = await fixture.playRound([{ question, correct: false, isFlagged: true }]);
    expect((await fixture.read('questions', question.id)).flaggedAt).toBeInstanceOf(Date);
    await fixture.changeQuestion(question, { flaggedAt: null });

    await deliverEvents(await fixture.writeRound(testRound));

    expect((await fixture.read('questions', question.id)).flaggedAt).toBeNull();
  });
});

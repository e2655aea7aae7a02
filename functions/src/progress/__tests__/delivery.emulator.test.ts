import { getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildTestRound } from '../../../../dev/testing/rounds';
import { buildAnswers, createProgressFixture, deliverEvents, firestore } from './progressFixture';

const DERIVED_COLLECTIONS = ['questionSummaries', 'conceptMastery', 'dailyTotals'];
const NOW = new Date();

/** Writes two rounds and three edits, and returns their events undelivered. */
async function writeScenario(fixture) {
  const questions = [1, 2, 3, 4, 5].map(() => fixture.buildQuestion());
  const events = await Promise.all(questions.map(fixture.writeQuestion));
  for (const [age, results] of [
    [3, [0, 1, 1, 0, 1]],
    [1, [1, 0, 1]],
  ]) {
    const answers = buildAnswers(questions, results);
    events.push(
      ...(await fixture.writeRound(buildTestRound(fixture.key, answers, subDays(NOW, age)))),
    );
  }
  const edits = [{ status: 'rejected' }, { concept: 'Melting' }, { answerKeyVersion: 1 }];
  for (const [index, fields] of edits.entries()) {
    events.push(await fixture.writeQuestion({ ...questions[index], ...fields, revision: 1 }));
  }
  return events;
}

async function expectScenarioFigures(fixture) {
  expect(await fixture.readChild()).toMatchObject({ roundCount: 2, lastPlayedAt: subDays(NOW, 1) });
  expect(await fixture.readSubject()).toMatchObject({
    approvedCount: 4,
    firstAttemptCorrect: 2,
    firstAttemptTotal: 3,
  });
  expect(await fixture.readConcept('Changes of state')).toMatchObject({
    questionCount: 3,
    unseenCount: 1,
    firstAttemptTotal: 2,
    recentStreak: 1,
  });
  expect(await fixture.readConcept('Melting')).toMatchObject({
    firstAttemptTotal: 1,
    recentStreak: 0,
  });
  const days = (await fixture.readAll('dailyTotals')).filter((day) => day.firstAttemptTotal !== 0);
  expect(days).toMatchObject([{ firstAttemptCorrect: 2, firstAttemptTotal: 3 }]);
}

describe('event delivery', () => {
  it.each([1, 2, 3])('converges when events are shuffled and repeated (seed %i)', async (seed) => {
    const fixture = await createProgressFixture();
    const events = await writeScenario(fixture);
    const shuffles = fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length });

    await deliverEvents(fc.sample(shuffles, { seed, numRuns: 1 })[0]);

    await expectScenarioFigures(fixture);
  });

  it('counts each event exactly once when events are delivered concurrently', async () => {
    const fixture = await createProgressFixture();
    const events = await writeScenario(fixture);

    await Promise.all(events.map((deliver) => deliver()));

    await expectScenarioFigures(fixture);
  });

  it('does not count a question whose creation is delivered after its deletion', async () => {
    const fixture = await createProgressFixture();
    const question = fixture.buildQuestion();
    const deliverCreation = await fixture.writeQuestion(question);
    await fixture.deleteQuestion(question);

    await deliverCreation();

    expect(await fixture.readSubject()).toMatchObject({ approvedCount: 0 });
  });
});

describe('deletion', () => {
  it.each([
    ['subject', (key) => `${getChildPath(key)}/subjects/${key.subjectId}`],
    ['child', getChildPath],
    ['family', getFamilyPath],
  ])('derives no document once the %s is gone', async (_owner, getPath) => {
    const fixture = await createProgressFixture();
    const events = await writeScenario(fixture);
    await firestore.doc(getPath(fixture.key)).delete();

    await deliverEvents(events);

    expect((await Promise.all(DERIVED_COLLECTIONS.map(fixture.readAll))).flat()).toEqual([]);
  });

  it('deletes a round and its attempts that arrive after their subject was deleted', async () => {
    const fixture = await createProgressFixture();
    await fixture.getCollection('subjects').doc(fixture.key.subjectId).delete();

    await fixture.playRound(buildAnswers([fixture.buildQuestion()], [1]));

    expect([...(await fixture.readAll('rounds')), ...(await fixture.readAll('attempts'))]).toEqual(
      [],
    );
  });
});

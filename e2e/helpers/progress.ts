import { subDays } from 'date-fns/subDays';

import {
  createTestDevice,
  createTestMaterial,
  createTestQuestions,
} from '../../dev/testing/records';
import { createTestRound } from '../../dev/testing/rounds';

/** The first attempts of each concept, where 1 is a correct answer. */
const RESULTS_BY_CONCEPT = {
  Circuits: [0, 1, 0, 1, 0],
  'Changes of state': [1, 0, 1, 1, 1, 1],
  'Food chains': [1, 1, 1, 1, 1],
  'Producers, consumers and decomposers in a woodland habitat': [1, 0, 1],
};
const ROUND_AGES_IN_DAYS = [13, 11, 10, 7, 6, 3, 1, 0];
const CIRCUIT_QUESTION = {
  stem: 'Which material lets electricity pass through it?',
  options: ['Copper', 'Rubber', 'Wood'],
};

/** Writes two weeks of rounds for `subject`, with 14 of 19 first attempts correct. */
export async function createPlayHistory(subject) {
  const device = await createTestDevice(subject);
  const results = Object.entries(RESULTS_BY_CONCEPT).flatMap(([concept, values]) =>
    values.map((value, index) => ({ concept, correct: value === 1, index })),
  );
  results.sort((left, right) => left.index - right.index);
  const questions = await createTestQuestions(
    await createTestMaterial(subject),
    results.map(({ concept }) => ({ ...CIRCUIT_QUESTION, concept, status: 'approved' })),
  );
  const answers = questions.map((question, index) => ({ ...results[index], question }));
  for (const [roundIndex, age] of ROUND_AGES_IN_DAYS.entries()) {
    const roundAnswers = answers.filter(
      (_answer, index) =>
        Math.floor((index * ROUND_AGES_IN_DAYS.length) / answers.length) === roundIndex,
    );
    const comebacks = roundAnswers
      .filter(({ correct }) => !correct)
      .map(({ question }) => ({ question, correct: true, isComeback: true }));
    await createTestRound(device, [...roundAnswers, ...comebacks], subDays(new Date(), age));
  }
}

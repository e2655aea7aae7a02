import { test } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import {
  createTestChild,
  createTestDevice,
  createTestFamily,
  createTestMaterial,
  createTestQuestions,
  createTestSubject,
} from '../../dev/testing/records';
import { createTestRound } from '../../dev/testing/rounds';
import { captureScreen } from '../helpers/capture';
import { getButton, getByTestId, getByText, openChildTab, signInParent } from '../helpers/parent';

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

test('progress', async ({ page, context }) => {
  const child = await createTestChild(await createTestFamily());
  const subject = await createTestSubject(child);
  await createTestSubject(child, { name: 'Maths' });
  await createTestSubject(child, { name: 'History' });
  await signInParent(page, child);
  await openChildTab(page, 'Mia', 'progress');
  await getByText(page, 'No rounds played yet').waitFor();
  await captureScreen(page, 'progress-empty');

  const device = await createTestDevice(child);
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
  await getByText(page, '14 of 19 right first time').waitFor();
  await getByText(page, /Played today/).waitFor();
  await captureScreen(page, 'progress-filled');
  await getByTestId(page, 'progress-last-sync').scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-rounds');

  await getByText(page, 'Circuits').click();
  await getByTestId(page, 'concept-question').nth(4).waitFor();
  await captureScreen(page, 'progress-concept');
  await getByTestId(page, 'concept-question').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-concept-answers');

  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Maths' }).click();
  await getByText(page, "We couldn't load this").waitFor();
  await captureScreen(page, 'progress-offline');
});

import { expect } from '@playwright/test';

import { getByTestId } from './parent';

/** Presses "Pair a device" and returns the code on it. */
export async function readPairingCode(parentPage) {
  await getByTestId(parentPage, 'devices-pair').click();
  return getByTestId(parentPage, 'pair-device-code').textContent();
}

export async function openPairScreen(page) {
  await page.goto('/');
  await getByTestId(page, 'welcome-child-device').click();
}

export async function typePairingCode(page, code) {
  for (const digit of code) await getByTestId(page, `pair-key-${digit}`).click();
}

/** Pairs a fresh page and waits for Child Home. */
export async function pairChildDevice(page, code) {
  await openPairScreen(page);
  await typePairingCode(page, code);
  await getByTestId(page, 'child-home-screen').waitFor();
}

export async function startRound(page, subjectName) {
  await getByTestId(page, 'child-home-subject').filter({ hasText: subjectName }).click();
}

/** Answers the open question, which it finds among the stored `questions`, and returns it. */
export async function answerQuestion(page, questions, isCorrect) {
  const stem = await getByTestId(page, 'round-stem').textContent();
  const shownOptions = await getByTestId(page, 'round-option-text').allTextContents();
  const question = questions.find(
    (item) => item.stem === stem && item.options.every((text) => shownOptions.includes(text)),
  );
  const answer = question.options[question.correctIndex];
  const displayIndex = shownOptions.findIndex((text) => (text === answer) === isCorrect);
  await getByTestId(page, 'round-option').nth(displayIndex).click();
  await getByTestId(page, 'round-feedback').waitFor();
  return question;
}

/** Leaves the feedback, for the next question or the summary. */
export async function continueRound(page) {
  await getByTestId(page, 'round-next').click();
  await expect(getByTestId(page, 'round-feedback')).toHaveCount(0);
}

/** Answers until the summary shows, wrongly at each of `mistakeIndexes`. */
export async function finishRound(page, questions, mistakeIndexes = []) {
  for (let index = 0; !(await getByTestId(page, 'summary-screen').isVisible()); index++) {
    await answerQuestion(page, questions, !mistakeIndexes.includes(index));
    await continueRound(page);
  }
}

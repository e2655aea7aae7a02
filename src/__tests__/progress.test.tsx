import { screen, within } from '@testing-library/react-native';

import {
  createSubjectInNewFamily,
  createTestDevice,
  createTestMaterial,
  createTestQuestions,
} from '../../dev/testing/records';
import { createTestRound } from '../../dev/testing/rounds';
import { waitForTriggers } from '../../dev/testing/waitForTriggers';
import { openChildTab, pressText } from './helpers/interactions';
import { launchParentPhone } from './helpers/testPhone';

const CONCEPT = 'Changes of state';

/** Opens Progress after one round on one concept, whose answers are correct where `results` has 1. */
async function openProgress(results) {
  const subject = await createSubjectInNewFamily();
  const device = await createTestDevice(await createTestMaterial(subject));
  if (results.length > 0) {
    const questions = await createTestQuestions(
      device,
      results.map(() => ({ status: 'approved' })),
    );
    const answers = questions.map((question, index) => ({
      question,
      correct: results[index] === 1,
    }));
    await createTestRound(device, answers);
  }
  await waitForTriggers(device);
  await launchParentPhone(device);
  await openChildTab('Mia', 'progress');
}

async function expectConceptUnder(heading, group) {
  const list = within(await screen.findByTestId(`progress-group-${group}`));
  expect(list.getByText(CONCEPT)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
}

describe('Progress', () => {
  it('says when no round has been played', async () => {
    await openProgress([]);

    expect(await screen.findByText('No rounds played yet')).toBeOnTheScreen();
  });

  it('acceptance check 9: 4 of 5 first attempts, the last 3 correct, shows under Mastered', async () => {
    await openProgress([1, 0, 1, 1, 1]);

    await expectConceptUnder('Mastered', 'mastered');
    expect(screen.getByTestId('progress-accuracy')).toHaveTextContent(/80%/);
  });

  it('shows 1 of 3 under Needs practice', async () => {
    await openProgress([0, 1, 0]);

    await expectConceptUnder('Needs practice', 'needsPractice');
  });

  it('shows 2 of 2 under Still practising', async () => {
    await openProgress([1, 1]);

    await expectConceptUnder('Still practising', 'practising');
  });

  it('gives the chart a text alternative', async () => {
    await openProgress([1]);

    expect(await screen.findByLabelText(/last 14 days\. \d+ \w+: 100%\.$/)).toBeOnTheScreen();
  });

  it('shows the recent rounds and the last sync', async () => {
    await openProgress([1, 0]);

    expect(await screen.findByText('1 of 2 right')).toBeOnTheScreen();
    expect(screen.getByText(/Kitchen tablet last connected/)).toBeOnTheScreen();
  });
});

describe('a concept', () => {
  it('shows the answer that the child chose beside the correct one', async () => {
    await openProgress([0]);

    await pressText(CONCEPT);

    expect(await screen.findByText('Correct answer: Right 1')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Wrong 1\. Not right\. First try/)).toBeOnTheScreen();
  });

  it('offers to add material when every question has been seen', async () => {
    await openProgress([1]);

    await pressText(CONCEPT);

    expect(await screen.findByText('No new questions left')).toBeOnTheScreen();
  });
});

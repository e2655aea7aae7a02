import { getChildCollectionPath } from '@pagesprout/domain/paths';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { admin } from '../../../dev/testing/admin';
import {
  createTestChild,
  createTestFamily,
  createTestMaterial,
  createTestQuestions,
  createTestSubject,
} from '../../../dev/testing/records';
import { waitForTriggers } from '../../../dev/testing/waitForTriggers';
import { openChildTab } from './interactions';
import { launchParentPhone } from './testPhone';

/** Opens the Review tab on one question for each item of `overrides`. The first must be pending. */
export async function openReview(overrides) {
  const subject = await createTestSubject(await createTestChild(await createTestFamily()));
  const material = await createTestMaterial(subject);
  const questions = await createTestQuestions(material, overrides);
  await waitForTriggers(material);
  const phone = await launchParentPhone(material);
  await openChildTab('Mia', 'review');
  await screen.findByText(questions[0].stem);
  return { phone, material, questions };
}

export function pressOnCard(question, buttonName) {
  const cards = screen.getAllByTestId('review-card');
  const card = cards.find((candidate) => within(candidate).queryByText(question.stem));
  fireEvent.press(within(card).getByText(buttonName));
}

function getQuestionReference(child, question) {
  return admin.firestore.doc(`${getChildCollectionPath(child, 'questions')}/${question.id}`);
}

export async function readQuestion(child, question) {
  return (await getQuestionReference(child, question).get()).data();
}

export async function waitForQuestion(child, question, expectedFields) {
  await waitFor(async () =>
    expect(await readQuestion(child, question)).toMatchObject(expectedFields),
  );
}

/** Edits the question's stem, as the parent's other phone would. */
export async function changeQuestionElsewhere(child, question) {
  const stem = 'Was this edited on another phone?';
  await getQuestionReference(child, question).update({ stem, revision: question.revision + 1 });
  return stem;
}

import { getChildCollectionPath } from '@pagesprout/domain/paths';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildSampleWorksheet } from '../../../dev/fixtures/sampleWorksheet';
import { admin } from '../../../dev/testing/admin';
import { signInTestParent } from '../../../dev/testing/clients';
import {
  createSubjectInNewFamily,
  createTestMaterial,
  createTestQuestions,
} from '../../../dev/testing/records';
import { uploadAndProcess } from '../../../dev/testing/uploads';
import { waitForTriggers } from '../../../dev/testing/waitForTriggers';
import { openChildTab } from './interactions';
import { launchParentPhone } from './testPhone';

/** Opens the Review tab on one question for each item of `overrides`. The first must be pending. */
export async function openReview(overrides, phoneOptions = {}) {
  const subject = await createSubjectInNewFamily();
  const material = await createTestMaterial(subject);
  const questions = await createTestQuestions(material, overrides);
  await waitForTriggers(material);
  const phone = await launchParentPhone(material, phoneOptions);
  await openChildTab('Mia', 'review');
  await screen.findByText(questions[0].stem);
  return { phone, material, questions };
}

/** Opens View page on a question of a processed PDF, and returns the page's image. */
export async function openPageImage() {
  const subject = await createSubjectInNewFamily();
  const files = [await buildSampleWorksheet()];
  await uploadAndProcess(await signInTestParent(subject), { ...subject, files, title: 'Water' });
  await waitForTriggers(subject);
  await launchParentPhone(subject);
  await openChildTab('Mia', 'review');
  fireEvent.press((await screen.findAllByText('View page'))[0]);
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByTestId('page-viewport'), 'layout', { nativeEvent: { layout } });
  return screen.getByLabelText(/^The original page/);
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

/** Flags the question, as a child's synced round would. */
export async function flagQuestion(child, question) {
  await getQuestionReference(child, question).update({ flaggedAt: new Date() });
}

/** Edits the question's stem, as the parent's other phone would. */
export async function changeQuestionElsewhere(child, question) {
  const stem = 'Was this edited on another phone?';
  await getQuestionReference(child, question).update({ stem, revision: question.revision + 1 });
  return stem;
}

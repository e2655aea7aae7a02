import { getChildCollectionPath } from '@pagesprout/domain/paths';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { admin } from '../../dev/testing/admin';
import { fillField, pressButton, pressTestId, pressText } from './helpers/interactions';
import {
  changeQuestionElsewhere,
  openReview,
  pressOnCard,
  readQuestion,
  waitForQuestion,
} from './helpers/review';

const TYPED_STEM = 'What is frozen water called?';

async function openEditor(overrides = [{}]) {
  const { questions, ...context } = await openReview(overrides);
  pressOnCard(questions[0], 'Edit');
  await screen.findByLabelText('Question');
  return { ...context, question: questions[0] };
}

async function pressRadio(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

describe('Edit Question', () => {
  it('acceptance check 5: one option fails validation with "2–4 options required"', async () => {
    const { material, question } = await openEditor();

    await pressButton('Remove option 3');
    await pressButton('Remove option 2');
    await pressButton('Save');

    expect(await screen.findByText('2–4 options required')).toBeOnTheScreen();
    expect(await readQuestion(material, question)).toMatchObject({ options: question.options });
  });

  it('reports a duplicate beside the option', async () => {
    await openEditor();

    await fillField('Option 2', ' right 1');
    await pressButton('Save');

    expect(await screen.findByText('This is the same as another option.')).toBeOnTheScreen();
  });

  it('saves an edit as pending, with the same answer key', async () => {
    const { material, question } = await openEditor();

    await fillField('Question', TYPED_STEM);
    await pressButton('Remove option 2');
    await pressButton('Save');

    await waitForQuestion(material, question, {
      stem: TYPED_STEM,
      options: ['Right 1', 'Other 1'],
      status: 'pending',
      editedByParent: true,
      answerKeyVersion: 0,
    });
    expect(await screen.findByText('Edited')).toBeOnTheScreen();
  });

  it('starts a new answer key when another option is marked correct', async () => {
    const { material, question } = await openEditor();

    await pressRadio('Option 2 is correct');
    await pressButton('Save');

    await waitForQuestion(material, question, { correctIndex: 1, answerKeyVersion: 1 });
  });

  it("offers the subject's concept tags", async () => {
    await openEditor([{}, { concept: 'Circuits' }]);

    await pressButton('Choose a concept');
    await pressRadio(/Circuits/);

    expect(screen.getByLabelText('Concept')).toHaveDisplayValue('Circuits');
  });

  it('keeps typed text when saving offline', async () => {
    const { phone } = await openEditor();
    await fillField('Question', TYPED_STEM);
    await phone.setOffline(true);

    await pressButton('Save');

    await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
    expect(screen.getByLabelText('Question')).toHaveDisplayValue(TYPED_STEM);
  });

  it('refuses a stale edit and keeps its text until the latest version is asked for', async () => {
    const { material, question } = await openEditor();
    await fillField('Question', TYPED_STEM);
    const latestStem = await changeQuestionElsewhere(material, question);

    await pressButton('Save');

    await screen.findByText(/was changed on another phone/);
    expect(screen.getByLabelText('Question')).toHaveDisplayValue(TYPED_STEM);
    await pressButton('Load the latest version');
    expect(await screen.findByDisplayValue(latestStem)).toBeOnTheScreen();
  });
});

describe('Write a question', () => {
  it('adds a pending question that cites the chosen sentence', async () => {
    const { material } = await openReview([{}]);
    await admin.firestore
      .doc(`${getChildCollectionPath(material, 'materials')}/${material.materialId}/pages/1`)
      .set({ pageNumber: 1, text: 'Rain falls. Ice is frozen water.', image: null });
    await pressTestId('tab-subjects');
    await pressTestId('subjects-subject-card');
    await pressText('The Water Cycle');
    await pressTestId('material-status-write');

    await pressText('Ice is frozen water.');
    await fillField('Question', TYPED_STEM);
    await fillField('Option 1', 'Steam');
    await fillField('Option 2', 'Ice');
    await pressRadio('Option 2 is correct');
    await fillField('Concept', 'Solids');
    await pressButton('Save');

    await screen.findByText("Saved. It's waiting for your approval.");
    const questions = admin.firestore.collection(getChildCollectionPath(material, 'questions'));
    const [written] = (await questions.where('origin', '==', 'parent').get()).docs;
    expect(written.data()).toMatchObject({
      status: 'pending',
      correctIndex: 1,
      sourceExcerpt: 'Ice is frozen water.',
    });
  });
});

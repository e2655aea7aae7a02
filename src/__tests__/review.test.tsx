import { getChildCollectionPath } from '@pagesprout/domain/paths';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { admin } from '../../dev/testing/admin';
import {
  createTestMaterial,
  createTestQuestions,
  createTestSubject,
} from '../../dev/testing/records';
import { QuestionCard } from '../components/review/QuestionCard';
import { fillField, pressButton, pressTestId, pressText } from './helpers/interactions';
import {
  changeQuestionElsewhere,
  flagQuestion,
  openPageImage,
  openReview,
  pressOnCard,
  readQuestion,
  waitForQuestion,
} from './helpers/review';

jest.mock('../components/review/QuestionCard', () => ({
  QuestionCard: jest.fn(jest.requireActual('../components/review/QuestionCard').QuestionCard),
}));

async function chooseFilter(name, label) {
  await pressTestId(`review-filter-${name}`);
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(label) }));
}

describe('the review queue', () => {
  it('shows a question with its answer, explanation and source', async () => {
    await openReview([{}]);

    const card = within(screen.getByTestId('review-card'));
    expect(card.getByLabelText('Right 1, correct answer')).toBeOnTheScreen();
    expect(card.getByText('Explanation 1.')).toBeOnTheScreen();
    expect(card.getByText('Excerpt 1.')).toBeOnTheScreen();
    expect(await card.findByText('The Water Cycle · page 1')).toBeOnTheScreen();
  });

  it('says how many more approvals a round needs, once it is empty', async () => {
    const { questions } = await openReview([{}]);

    pressOnCard(questions[0], 'Approve');

    expect(await screen.findByText(/Mia needs 4 more approved questions/)).toBeOnTheScreen();
  });

  it('leads straight to a pairing code once a round can be played', async () => {
    const { questions } = await openReview([{}, ...Array(4).fill({ status: 'approved' })]);

    pressOnCard(questions[0], 'Approve');
    await pressButton('Pair a device');

    expect(await screen.findByTestId('pair-device-code')).toBeOnTheScreen();
  });

  it('re-renders no other card when one question is approved', async () => {
    const { questions } = await openReview([{}, {}, {}]);
    await screen.findByLabelText('Review, 3 questions waiting');
    await waitFor(() => expect(screen.getAllByText(/Water Cycle · page/)).toHaveLength(3));
    QuestionCard.mockClear();

    pressOnCard(questions[0], 'Approve');
    await screen.findByLabelText('Review, 2 questions waiting');

    expect(screen.getAllByTestId('review-card')).toHaveLength(2);
    expect(QuestionCard).not.toHaveBeenCalled();
  });

  it('does not apply the second tap of a double tap to the next question', async () => {
    const { material, questions } = await openReview([{}, {}]);

    pressOnCard(questions[0], 'Approve');
    pressOnCard(questions[1], 'Approve');

    await waitForQuestion(material, questions[0], { status: 'approved' });
    expect(await readQuestion(material, questions[1])).toMatchObject({ status: 'pending' });
    expect(await screen.findByText('1 to review')).toBeOnTheScreen();
  });

  it.each([
    ['an approval', ['Approve']],
    ['a rejection', ['Reject', 'Reject question']],
  ])('undoes %s', async (_verdict, buttonNames) => {
    const { material, questions } = await openReview([{}]);
    for (const name of buttonNames) await pressButton(name);

    await pressButton('Undo');

    await waitForQuestion(material, questions[0], { status: 'pending', revision: 2 });
    expect(await screen.findByText(questions[0].stem)).toBeOnTheScreen();
  });

  it.each([
    ['one approval', ['Approve']],
    ['Approve all shown', ['Approve all shown', 'Approve 1']],
  ])("keeps a child's new flag when it undoes %s", async (_action, buttonNames) => {
    const { material, questions } = await openReview([{}]);
    for (const name of buttonNames) await pressButton(name);
    await waitForQuestion(material, questions[0], { status: 'approved' });
    await flagQuestion(material, questions[0]);

    await pressButton('Undo');

    await waitForQuestion(material, questions[0], { status: 'pending' });
    expect((await readQuestion(material, questions[0])).flaggedAt).not.toBeNull();
  });

  it('stores the reason for a rejection', async () => {
    const { material, questions } = await openReview([{}]);

    await pressButton('Reject');
    await fillField('Reason (optional)', ' Not  taught yet ');
    await pressButton('Reject question');

    await waitForQuestion(material, questions[0], { rejectReason: 'Not taught yet' });
  });

  it('returns a rejected question to review', async () => {
    const { material, questions } = await openReview([{}, { status: 'rejected' }]);
    await chooseFilter('list', 'Rejected');

    await pressButton('Review again');

    await waitForQuestion(material, questions[1], { status: 'pending' });
  });

  it("clears a child's flag when the parent keeps the question", async () => {
    const flagged = { status: 'approved', flaggedAt: new Date() };
    const { material, questions } = await openReview([{}, flagged]);
    await pressText('Mia thinks a question looks wrong');

    await pressButton('Looks right');

    await waitForQuestion(material, questions[1], { status: 'approved', flaggedAt: null });
  });

  it.each([
    ['subject', 'Maths'],
    ['material', 'Fractions'],
  ])('filters by %s', async (filterName, label) => {
    const { material, questions } = await openReview([{}]);
    const maths = await createTestSubject(material, { name: 'Maths' });
    const fractions = await createTestMaterial(maths, { title: 'Fractions' });
    await createTestQuestions(fractions, [{ stem: 'What is half of 8?' }]);
    await screen.findByText('2 to review');

    await chooseFilter(filterName, label);

    expect(await screen.findByText('1 to review')).toBeOnTheScreen();
    expect(screen.queryByText(questions[0].stem)).toBeNull();
  });

  it('blocks approval while offline', async () => {
    const { phone, questions } = await openReview([{}]);
    await phone.setOffline(true);

    await pressButton('Approve');

    expect(await screen.findByTestId('toast')).toHaveTextContent(/You're offline/);
    expect(screen.getByText(questions[0].stem)).toBeOnTheScreen();
  });

  it('refuses a verdict on a question that another phone has changed', async () => {
    const { material, questions } = await openReview([{}]);
    await pressButton('Reject');
    await changeQuestionElsewhere(material, questions[0]);

    await pressButton('Reject question');

    expect(await screen.findByText(/was changed on another phone/)).toBeOnTheScreen();
    expect(await readQuestion(material, questions[0])).toMatchObject({ status: 'pending' });
  });
});

describe('View page', () => {
  it("highlights the excerpt on the page's image", async () => {
    await openPageImage();

    expect(screen.getAllByTestId('page-highlight')).not.toHaveLength(0);
  });

  it("highlights the excerpt in the page's text when the page has no image", async () => {
    const { material } = await openReview([{}]);
    await admin.firestore
      .doc(`${getChildCollectionPath(material, 'materials')}/${material.materialId}/pages/1`)
      .set({ pageNumber: 1, text: 'Water\nBefore. Excerpt 1. After.', image: null });

    await pressButton('View page');

    expect(await screen.findByTestId('highlighted-phrase')).toHaveTextContent('Excerpt 1.');
  });
});

describe('Approve all shown', () => {
  it('approves questions beyond the loaded page', async () => {
    await openReview(Array(42).fill({}));
    await pressButton('Approve all shown');

    await pressButton('Approve 42');

    expect(await screen.findByText('42 questions approved')).toBeOnTheScreen();
  });

  it('is undone, except for a question that has changed since', async () => {
    const { material, questions } = await openReview([{}, {}]);
    await pressButton('Approve all shown');
    await pressButton('Approve 2');
    await screen.findByText('2 questions approved');
    await changeQuestionElsewhere(material, { ...questions[1], revision: 1 });

    await pressButton('Undo');

    expect(
      await screen.findByText(/^1 question returned to review\. 1 was changed/),
    ).toBeOnTheScreen();
    expect(await readQuestion(material, questions[0])).toMatchObject({ status: 'pending' });
    expect(await readQuestion(material, questions[1])).toMatchObject({ status: 'approved' });
  });

  it('leaves a question that arrives after the confirmation', async () => {
    const { material } = await openReview([{}, {}]);
    await pressButton('Approve all shown');
    await screen.findByText('Approve 2 questions?');
    const [lateQuestion] = await createTestQuestions(material, [{}]);

    await pressButton('Approve 2');

    await screen.findByText('2 questions approved');
    expect(await readQuestion(material, lateQuestion)).toMatchObject({ status: 'pending' });
  });

  it('leaves a question that changes after the confirmation, and says so', async () => {
    const { material, questions } = await openReview([{}, {}, {}]);
    await pressButton('Approve all shown');
    await screen.findByText('Approve 3 questions?');
    await changeQuestionElsewhere(material, questions[1]);

    await pressButton('Approve 3');

    expect(await screen.findByText(/2 questions approved\. 1 was changed/)).toBeOnTheScreen();
    expect(await readQuestion(material, questions[1])).toMatchObject({ status: 'pending' });
  });
});

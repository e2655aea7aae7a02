import { getChildCollectionPath } from '@pagesprout/domain/paths';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FieldValue } from 'firebase-admin/firestore';
import { TextInput } from 'react-native';

import { admin } from '../../dev/testing/admin';
import { listChildEntities } from '../../dev/testing/entities';
import { waitForTriggers } from '../../dev/testing/waitForTriggers';
import {
  answerQuestion,
  captureAppState,
  continueRound,
  createChildWithQuestions,
  getQuestionNumber,
  launchChildPhone,
  playQuestions,
  pullToRefresh,
} from './helpers/childMode';
import { openChildTab, pressButton, pressTestId, pressText } from './helpers/interactions';
import { launchParentPhone } from './helpers/testPhone';

const createPendingQuestion = () => ({ status: 'pending' });

async function launchRound(questionCount, ...options) {
  const { child, questions } = await createChildWithQuestions(questionCount, ...options);
  const { phone } = await launchChildPhone(child);
  await pressText('Start round');
  return { child, questions, phone };
}

describe('Child Home', () => {
  it('acceptance check 4: with 5 pending questions it says "Ask a grown-up to add questions"', async () => {
    const { child } = await createChildWithQuestions(5, createPendingQuestion);

    await launchChildPhone(child);

    expect(await screen.findByText('Ask a grown-up to add questions')).toBeOnTheScreen();
    expect(screen.queryByText('Start round')).toBeNull();
  });

  it('acceptance check 6: approving 8 questions makes the subject tile appear after a refresh', async () => {
    const { child } = await createChildWithQuestions(8, createPendingQuestion);
    const { phone } = await launchChildPhone(child);
    await screen.findByText('Ask a grown-up to add questions');
    await phone.quit();
    await waitForTriggers(child);

    const parentPhone = await launchParentPhone(child);
    await openChildTab('Mia', 'review');
    await screen.findAllByTestId('review-card');
    await pressTestId('review-approve-all');
    await pressTestId('dialog-confirm');
    await waitFor(async () => {
      const questions = await listChildEntities(child, 'questions');
      expect(questions.map(({ status }) => status)).toEqual(Array(8).fill('approved'));
    });
    await parentPhone.quit();
    await phone.launch();

    expect(await screen.findByTestId('child-home-subject')).toHaveTextContent(
      /Science.*8 new questions.*Start round/,
    );
  });

  it.each(['a pull', 'a return to the foreground'])(
    'drops a withdrawn question after %s',
    async (trigger) => {
      const setAppState = captureAppState();
      const { child, questions } = await createChildWithQuestions(6);
      await launchChildPhone(child);
      await screen.findByText('6 new questions');

      await admin.firestore
        .doc(`${getChildCollectionPath(child, 'questions')}/${questions[0].id}`)
        .update({ status: 'rejected', updatedAt: FieldValue.serverTimestamp() });
      await (trigger === 'a pull' ? pullToRefresh() : setAppState('active'));

      expect(await screen.findByText('5 new questions')).toBeOnTheScreen();
    },
  );
});

describe('Round', () => {
  it('acceptance check 8: a mistake shows the explanation, and a comeback on its concept follows', async () => {
    const { questions } = await launchRound(12, (index) => ({ concept: `Concept ${index % 2}` }));

    const missedNumber = await answerQuestion('Wrong');
    expect(screen.getByText(`Explanation ${missedNumber}.`)).toBeOnTheScreen();
    await continueRound();
    await playQuestions(7);

    expect(screen.getByText('Comeback question')).toBeOnTheScreen();
    expect(questions[getQuestionNumber() - 1].concept).toBe(questions[missedNumber - 1].concept);
    await playQuestions(1);
    expect(await screen.findByTestId('summary-score')).toHaveTextContent('7/8');
    expect(screen.getByText('Concept 0')).toBeOnTheScreen();
  });

  it("acceptance check 10: a round played offline reaches the parent's Progress on reconnecting", async () => {
    const { child } = await createChildWithQuestions(5);
    const { phone } = await launchChildPhone(child);
    await screen.findByText('Start round');
    await pullToRefresh();
    await phone.setOffline(true);
    await phone.launch();

    await pressText('Start round');
    await playQuestions(4);
    await playQuestions(1, 'Wrong');
    await playQuestions(1);
    await pressButton('Done');
    expect(await screen.findByLabelText("You've played on 1 day this week")).toBeOnTheScreen();
    expect(await listChildEntities(child, 'attempts')).toEqual([]);

    await phone.setOffline(false);
    await waitFor(async () => expect(await listChildEntities(child, 'attempts')).toHaveLength(6));
    expect(screen.getByTestId('child-home-subject')).not.toHaveTextContent(/new question/);
    await phone.quit();
    await waitForTriggers(child);
    await launchParentPhone(child);
    await openChildTab('Mia', 'progress');

    expect(await screen.findByText(/4 of 5 right first time/)).toBeOnTheScreen();
  });

  it('counts a double tap as one answer', async () => {
    const { child, phone } = await launchRound(5);

    const questionNumber = await answerQuestion('Right');
    fireEvent.press(screen.getByText(`Wrong ${questionNumber}`));
    await pressTestId('round-close');

    await waitFor(async () =>
      expect(await listChildEntities(child, 'attempts')).toMatchObject([{ correct: true }]),
    );
    expect(phone.services.playHaptic).not.toHaveBeenCalledWith('warning');
  });

  it('resumes at the open question after a restart', async () => {
    const { phone } = await launchRound(5);
    await playQuestions(2);
    const openNumber = await answerQuestion('Right');
    await waitFor(() => expect(screen.getByTestId('round-next')).toBeEnabled());

    await phone.launch();
    await pressText('Carry on');

    expect(screen.getByTestId('round-position')).toHaveTextContent('4 of 5');
    expect(getQuestionNumber()).not.toBe(openNumber);
  });

  it('shows no concept tag and no text field while a question is open', async () => {
    await launchRound(5);

    expect(screen.getByTestId('round-stem')).toBeOnTheScreen();
    expect(screen.queryByText('Changes of state')).toBeNull();
    expect(screen.UNSAFE_queryByType(TextInput)).toBeNull();
  });

  it('keeps reading aloud once it is switched on', async () => {
    const { speak } = (await launchRound(5)).phone.services.speaker;
    expect(speak).not.toHaveBeenCalled();

    await pressTestId('round-read-aloud');
    const missedNumber = await answerQuestion('Wrong');
    expect(speak).toHaveBeenLastCalledWith([
      `The answer is Right ${missedNumber}.`,
      `Explanation ${missedNumber}.`,
    ]);
    await continueRound();

    expect(speak).toHaveBeenLastCalledWith([
      `What is the answer to question ${getQuestionNumber()}?`,
      ...['A', 'B', 'C'].map((letter) => expect.stringMatching(`^${letter}: `)),
    ]);
  });

  it('sends "This looks wrong" to the question in the parent\'s review', async () => {
    const { child, questions } = await launchRound(5);
    const flaggedNumber = await answerQuestion('Wrong');
    await waitFor(() => expect(screen.getByTestId('round-next')).toBeEnabled());

    await pressButton('This looks wrong');
    await pressTestId('round-close');

    await waitFor(async () => {
      const flagged = (await listChildEntities(child, 'questions')).filter(
        (item) => item.flaggedAt,
      );
      expect(flagged).toMatchObject([{ id: questions[flaggedNumber - 1].id }]);
    });
  });

  it('praises plainly from school year 7', async () => {
    await launchRound(5, undefined, { schoolYear: 7 });

    await answerQuestion('Right');

    expect(screen.getByText(/^(Correct|That's right|Exactly)$/)).toBeOnTheScreen();
  });
});

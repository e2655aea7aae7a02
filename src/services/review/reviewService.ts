import { AppError } from '@pagesprout/domain/errors';
import type { Question, QuestionContent } from '@pagesprout/domain/question';
import { hasAnswerKeyChanged } from '@pagesprout/domain/questionContent';
import { type DocumentData, serverTimestamp, writeBatch } from 'firebase/firestore';

import { getErrorCode } from '../../lib/errors';
import { getChildDocument } from '../../lib/references';
import { withTimeout } from '../../lib/withTimeout';
import type { ChildScope } from '../scopes';

const BATCH_SIZE = 100;

export type Verdict = Pick<Question, 'status' | 'rejectReason'>;
type QuestionRevision = Pick<Question, 'id' | 'revision'>;

const APPROVAL: Verdict = { status: 'approved', rejectReason: null };
const RETURN_TO_REVIEW: Verdict = { status: 'pending', rejectReason: null };

function getVerdictFields({ status, rejectReason }: Verdict): DocumentData {
  return { status, rejectReason, reviewedAt: status === 'pending' ? null : serverTimestamp() };
}

/** Writes `fields` to all of `questions`, or to none when the revision of any is stale. */
async function writeNextRevisions(
  scope: ChildScope,
  questions: readonly QuestionRevision[],
  fields: DocumentData,
): Promise<void> {
  const batch = writeBatch(scope.client.firestore);
  for (const { id, revision } of questions) {
    batch.update(getChildDocument(scope, 'questions', id), {
      ...fields,
      flaggedAt: null,
      revision: revision + 1,
      updatedAt: serverTimestamp(),
    });
  }
  try {
    await withTimeout(batch.commit());
  } catch (error) {
    if (!['permission_denied', 'not_found'].includes(getErrorCode(error))) throw error;
    throw new AppError('question_changed', 'The write does not follow the stored revision', {
      cause: error,
    });
  }
}

export function reviewQuestion(
  scope: ChildScope,
  question: QuestionRevision,
  verdict: Verdict,
): Promise<void> {
  return writeNextRevisions(scope, [question], getVerdictFields(verdict));
}

/** Restores the verdict that `question` had before one `reviewQuestion` call. */
export function undoReview(scope: ChildScope, question: Question): Promise<void> {
  return reviewQuestion(scope, { id: question.id, revision: question.revision + 1 }, question);
}

/** Returns the number approved. A refused batch is halved until its stale questions are isolated. */
export async function approveQuestions(
  scope: ChildScope,
  questions: readonly QuestionRevision[],
): Promise<number> {
  if (questions.length <= BATCH_SIZE) {
    try {
      await writeNextRevisions(scope, questions, getVerdictFields(APPROVAL));
      return questions.length;
    } catch (error) {
      if (getErrorCode(error) !== 'question_changed') throw error;
      if (questions.length === 1) return 0;
    }
  }
  const middleIndex = Math.ceil(questions.length / 2);
  const firstCount = await approveQuestions(scope, questions.slice(0, middleIndex));
  return firstCount + (await approveQuestions(scope, questions.slice(middleIndex)));
}

/** Replaces the content of `question`, which makes it pending. */
export function editQuestion(
  scope: ChildScope,
  question: Question,
  content: QuestionContent,
): Promise<void> {
  return writeNextRevisions(scope, [question], {
    ...content,
    ...getVerdictFields(RETURN_TO_REVIEW),
    editedByParent: true,
    answerKeyVersion: question.answerKeyVersion + Number(hasAnswerKeyChanged(question, content)),
  });
}

import { AppError } from '@pagesprout/domain/errors';
import type { Question, QuestionContent } from '@pagesprout/domain/question';
import { hasAnswerKeyChanged, hasSameContent } from '@pagesprout/domain/questionContent';
import { type DocumentData, serverTimestamp, writeBatch } from 'firebase/firestore';

import { getErrorCode } from '../../lib/errors';
import { getChildDocument } from '../../lib/references';
import { withTimeout } from '../../lib/withTimeout';
import type { ChildScope } from '../scopes';
import { fetchQuestion } from './questionService';

const BATCH_SIZE = 100;

export type Verdict = Pick<Question, 'status' | 'rejectReason'>;
export type QuestionRevision = Pick<Question, 'id' | 'revision'>;

const APPROVAL: Verdict = { status: 'approved', rejectReason: null };
const RETURN_TO_REVIEW: Verdict = { status: 'pending', rejectReason: null };

function getVerdictFields({ status, rejectReason }: Verdict): DocumentData {
  return { status, rejectReason, reviewedAt: status === 'pending' ? null : serverTimestamp() };
}

/** Returns the fields of a verdict on a question that the parent has seen, which clears its flag. */
function getReviewFields(verdict: Verdict): DocumentData {
  return { ...getVerdictFields(verdict), flaggedAt: null };
}

function getNextRevision({ id, revision }: QuestionRevision): QuestionRevision {
  return { id, revision: revision + 1 };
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
  return writeNextRevisions(scope, [question], getReviewFields(verdict));
}

/**
 * Restores the verdict that `question` had before one `reviewQuestion` call. Keeps a flag that a
 * child has raised since, which does not change the revision.
 */
export function undoReview(scope: ChildScope, question: Question): Promise<void> {
  return writeNextRevisions(scope, [getNextRevision(question)], getVerdictFields(question));
}

/** A write that timed out stays queued and can commit later, which makes its retry stale. */
async function hasVerdictCommitted(
  scope: ChildScope,
  question: QuestionRevision,
  fields: DocumentData,
): Promise<boolean> {
  const stored = await fetchQuestion(scope, question.id);
  return stored?.revision === question.revision + 1 && stored.status === fields.status;
}

/**
 * Returns the new revision of each question that now has `fields`. A refused batch is halved until
 * its stale questions are isolated.
 */
async function reviewQuestions(
  scope: ChildScope,
  questions: readonly QuestionRevision[],
  fields: DocumentData,
): Promise<QuestionRevision[]> {
  if (questions.length <= BATCH_SIZE) {
    try {
      await writeNextRevisions(scope, questions, fields);
      return questions.map(getNextRevision);
    } catch (error) {
      if (getErrorCode(error) !== 'question_changed') throw error;
      const [question] = questions;
      if (question && questions.length === 1) {
        const hasCommitted = await hasVerdictCommitted(scope, question, fields);
        return hasCommitted ? [getNextRevision(question)] : [];
      }
    }
  }
  const middleIndex = Math.ceil(questions.length / 2);
  return [
    ...(await reviewQuestions(scope, questions.slice(0, middleIndex), fields)),
    ...(await reviewQuestions(scope, questions.slice(middleIndex), fields)),
  ];
}

export function approveQuestions(
  scope: ChildScope,
  questions: readonly QuestionRevision[],
): Promise<QuestionRevision[]> {
  return reviewQuestions(scope, questions, getReviewFields(APPROVAL));
}

/** Undoes `approveQuestions`, and keeps any flag that a child has raised since. */
export function returnQuestionsToReview(
  scope: ChildScope,
  questions: readonly QuestionRevision[],
): Promise<QuestionRevision[]> {
  return reviewQuestions(scope, questions, getVerdictFields(RETURN_TO_REVIEW));
}

function writeContent(
  scope: ChildScope,
  question: Question,
  content: QuestionContent,
): Promise<void> {
  return writeNextRevisions(scope, [question], {
    ...content,
    ...getReviewFields(RETURN_TO_REVIEW),
    editedByParent: true,
    answerKeyVersion: question.answerKeyVersion + Number(hasAnswerKeyChanged(question, content)),
  });
}

/**
 * Replaces the content of `question`, which makes it pending. `earlierContents` are the same form's
 * timed-out saves: one that has committed since is overwritten, as it is not another phone's change.
 */
export async function editQuestion(
  scope: ChildScope,
  question: Question,
  content: QuestionContent,
  earlierContents: readonly QuestionContent[],
): Promise<void> {
  try {
    await writeContent(scope, question, content);
  } catch (error) {
    if (getErrorCode(error) !== 'question_changed') throw error;
    const stored = await fetchQuestion(scope, question.id);
    if (!stored || !earlierContents.some((item) => hasSameContent(item, stored))) throw error;
    await writeContent(scope, stored, content);
  }
}

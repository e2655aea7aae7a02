import type { QuestionHistory, QuestionSummary } from '@pagesprout/domain/progressEntities';
import type { Question } from '@pagesprout/domain/question';
import {
  applyQuestion,
  type Contribution,
  EMPTY_HISTORY,
  getContribution,
  getFirstAttempt,
} from '@pagesprout/domain/questionHistory';
import type { SubjectTotals } from '@pagesprout/domain/subject';
import { FieldValue } from 'firebase-admin/firestore';

import type { ChildTransaction } from './childTransaction';
import { prepareConceptUpdates, type SummaryChange } from './conceptUpdates';
import { getDailyTotalId, type SummaryFields } from './derivedDocuments';

export interface StoredHistory {
  question: Question | null;
  summary: SummaryFields | null;
  /** `summary` with the current state of `question` applied. */
  history: QuestionHistory;
}

export async function readHistory(
  { read }: ChildTransaction,
  questionId: string,
): Promise<StoredHistory> {
  const [question, storedSummary] = await Promise.all([
    read<Question>('questions', questionId),
    read<QuestionSummary>('questionSummaries', questionId),
  ]);
  const summary = storedSummary && omitMetadata(storedSummary);
  const history = { ...(summary ?? EMPTY_HISTORY), isDeleted: question === null };
  return { question, summary, history: question ? applyQuestion(history, question) : history };
}

function omitMetadata({ id, updatedAt, ...fields }: QuestionSummary): SummaryFields {
  return fields;
}

function addToDay(
  { transaction, getCollection }: ChildTransaction,
  subjectId: string,
  { dayKey, firstAttemptCorrect, firstAttemptTotal }: Contribution,
  sign: 1 | -1,
): void {
  if (dayKey === null) return;
  const fields = {
    subjectId,
    dayKey,
    firstAttemptCorrect: FieldValue.increment(sign * firstAttemptCorrect),
    firstAttemptTotal: FieldValue.increment(sign * firstAttemptTotal),
  };
  const reference = getCollection('dailyTotals').doc(getDailyTotalId(subjectId, dayKey));
  transaction.set(reference, fields, { merge: true });
}

/**
 * Replaces a summary and adds the difference to its subject, concepts and days. The subject and
 * the days are incremented without being read, so that concurrent transactions do not conflict.
 */
export async function saveSummary(context: ChildTransaction, change: SummaryChange): Promise<void> {
  const { transaction, getCollection } = context;
  const { questionId, previous, next } = change;
  const conceptUpdates = await prepareConceptUpdates(context, change);
  const removed = getContribution(previous ?? EMPTY_HISTORY);
  const added = getContribution(next);
  const updatedAt = FieldValue.serverTimestamp();

  transaction.set(getCollection('questionSummaries').doc(questionId), { ...next, updatedAt });
  for (const { conceptId, fields } of conceptUpdates) {
    transaction.set(getCollection('conceptMastery').doc(conceptId), { ...fields, updatedAt });
  }

  function getIncrement(field: keyof SubjectTotals & keyof Contribution): FieldValue {
    return FieldValue.increment(added[field] - removed[field]);
  }
  // This update also fails the transaction when the subject has been deleted.
  transaction.update(getCollection('subjects').doc(next.subjectId), {
    pendingCount: getIncrement('pendingCount'),
    approvedCount: getIncrement('approvedCount'),
    flaggedCount: getIncrement('flaggedCount'),
    firstAttemptCorrect: getIncrement('firstAttemptCorrect'),
    firstAttemptTotal: getIncrement('firstAttemptTotal'),
    masteredCount: FieldValue.increment(
      conceptUpdates.reduce((sum, update) => sum + update.masteredCountChange, 0),
    ),
  } satisfies Record<keyof SubjectTotals, FieldValue>);

  const hasDayChanged =
    removed.dayKey !== added.dayKey || removed.firstAttemptCorrect !== added.firstAttemptCorrect;
  if (hasDayChanged) {
    addToDay(context, next.subjectId, removed, -1);
    addToDay(context, next.subjectId, added, 1);
  }

  const previousFirstAttempt = previous && getFirstAttempt(previous);
  if (previousFirstAttempt && previousFirstAttempt.id !== getFirstAttempt(next)?.id) {
    const reference = getCollection('attempts').doc(previousFirstAttempt.id);
    transaction.update(reference, { isFirstAttempt: false });
  }
}

import { getDayKey } from '@pagesprout/domain/calendar';
import { type ChildKey, getChildCollectionPath } from '@pagesprout/domain/paths';
import type { AttemptRecord } from '@pagesprout/domain/progressEntities';
import { applyAttempt, getFirstAttempt } from '@pagesprout/domain/questionHistory';
import type { Attempt, ReportedAttempt } from '@pagesprout/domain/round';
import type { Firestore } from 'firebase-admin/firestore';

import { readOptionalEntity } from '../lib/documents';
import { clampDeviceTime, runChildTransaction } from './childTransaction';
import { buildSummaryFields } from './derivedDocuments';
import { readHistory, saveSummary } from './saveSummary';

export function toAttemptRecord(
  { id, reportedAt, correct, isComeback, chosenOptionText }: ReportedAttempt,
  answeredAt: Date,
  timeZone: string,
): AttemptRecord {
  const dayKey = getDayKey(answeredAt, timeZone);
  return { id, answeredAt, reportedAt, correct, isComeback, chosenOptionText, dayKey };
}

/** Derives an attempt's `answeredAt` and `isFirstAttempt`, and adds it to the totals once. */
export async function recordAttempt(
  firestore: Firestore,
  key: ChildKey,
  attemptId: string,
): Promise<void> {
  const reference = firestore.collection(getChildCollectionPath(key, 'attempts')).doc(attemptId);
  const isRecorded = await runChildTransaction(firestore, key, async (context) => {
    const snapshot = await context.transaction.get(reference);
    const attempt = readOptionalEntity<ReportedAttempt & Partial<Attempt>>(snapshot);
    if (!attempt || !snapshot.createTime || attempt.answeredAt) return;

    const [answeredAt, { question, summary, history }] = await Promise.all([
      clampDeviceTime(context, { ...attempt, receivedAt: snapshot.createTime.toDate() }),
      readHistory(context, attempt.questionId),
    ]);
    // The attempt supplies the subject and concept only when nothing else is known of its question.
    const { subjectId, concept } = question ?? summary ?? attempt;
    const record = toAttemptRecord(attempt, answeredAt, context.family.timeZone);
    const next = buildSummaryFields(
      subjectId,
      applyAttempt({ ...history, concept }, record, attempt.answerKeyVersion),
    );

    await saveSummary(context, { questionId: attempt.questionId, previous: summary, next });
    const isFirstAttempt = getFirstAttempt(next)?.id === attemptId;
    context.transaction.update(reference, { answeredAt, isFirstAttempt });
  });
  // A device that was offline can deliver an attempt after its subject has been deleted.
  if (!isRecorded) await reference.delete();
}

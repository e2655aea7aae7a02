import { getDayKey } from '@pagesprout/domain/calendar';
import type { ChildKey } from '@pagesprout/domain/paths';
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
export function recordAttempt(
  firestore: Firestore,
  key: ChildKey,
  attemptId: string,
): Promise<void> {
  return runChildTransaction(firestore, key, async (context) => {
    const snapshot = await context.transaction.get(
      context.getCollection('attempts').doc(attemptId),
    );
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
    context.transaction.update(snapshot.ref, { answeredAt, isFirstAttempt });
  });
}

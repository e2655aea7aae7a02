import { isDeepStrictEqual } from 'node:util';

import type { ChildKey } from '@pagesprout/domain/paths';
import type { Question } from '@pagesprout/domain/question';
import { applyQuestion } from '@pagesprout/domain/questionHistory';
import type { Firestore } from 'firebase-admin/firestore';

import { runChildTransaction } from './childTransaction';
import { buildSummaryFields } from './derivedDocuments';
import { readHistory, saveSummary } from './saveSummary';

/**
 * Brings the totals up to date with a question that was created, changed or deleted.
 * `eventQuestion` may be out of date, so its state is used only when the document is gone.
 */
export async function recordQuestion(
  firestore: Firestore,
  key: ChildKey,
  eventQuestion: Question,
): Promise<void> {
  await runChildTransaction(firestore, key, async (context) => {
    const { question, summary, history } = await readHistory(context, eventQuestion.id);
    const next = buildSummaryFields(
      eventQuestion.subjectId,
      question ? history : applyQuestion(history, eventQuestion),
    );
    if (isDeepStrictEqual(next, summary)) return;
    await saveSummary(context, { questionId: eventQuestion.id, previous: summary, next });
  });
}

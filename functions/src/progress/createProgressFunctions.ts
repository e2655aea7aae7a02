import type { Question } from '@pagesprout/domain/question';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import type { Dependencies } from '../dependencies';
import { readEntity, readOptionalEntity } from '../lib/documents';
import type { FunctionGroup } from '../lib/functionGroup';
import { recordAttempt } from './recordAttempt';
import { recordQuestion } from './recordQuestion';
import { isRoundRecorded, recordRound, type StoredRound } from './recordRound';

const CHILD_PATTERN = 'families/{familyId}/children/{childId}';

/** Each handler is idempotent, so a failed event is delivered again. */
export function createProgressFunctions({ firestore }: Dependencies): FunctionGroup {
  return {
    recordQuestion: onDocumentWritten(
      { document: `${CHILD_PATTERN}/questions/{questionId}`, retry: true },
      async ({ params, data }) => {
        if (!data) return;
        const question = readEntity<Question>(data.after.exists ? data.after : data.before);
        await recordQuestion(firestore, params, question);
      },
    ),
    recordAttempt: onDocumentCreated(
      { document: `${CHILD_PATTERN}/attempts/{attemptId}`, retry: true },
      ({ params }) => recordAttempt(firestore, params, params.attemptId),
    ),
    recordRound: onDocumentWritten(
      { document: `${CHILD_PATTERN}/rounds/{roundId}`, retry: true },
      async ({ params, data }) => {
        const round = data && readOptionalEntity<StoredRound>(data.after);
        // The handler's own write to the round ends here, with no read.
        if (round && !isRoundRecorded(round)) await recordRound(firestore, params, round.id);
      },
    ),
  };
}

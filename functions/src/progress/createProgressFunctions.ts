import { type ChildKey, getChildPath } from '@pagesprout/domain/paths';
import type { Question } from '@pagesprout/domain/question';
import AsyncLock from 'async-lock';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import type { Dependencies } from '../dependencies';
import { readEntity, readOptionalEntity } from '../lib/documents';
import type { FunctionGroup } from '../lib/functionGroup';
import { recordAttempt } from './recordAttempt';
import { recordQuestion } from './recordQuestion';
import { isRoundRecorded, recordRound, type StoredRound } from './recordRound';

const CHILD_PATTERN = 'families/{familyId}/children/{childId}';

/** Each handler is idempotent, so a failed event is delivered again. */
const TRIGGER_OPTIONS = { retry: true, timeoutSeconds: 300 } as const;

export function createProgressFunctions({ firestore }: Dependencies): FunctionGroup {
  const childLock = new AsyncLock();

  /**
   * An upload, a bulk approval or a sync sends an instance many events for the same concepts. Run
   * together, their transactions would abort each other and wait out a backoff.
   */
  function runSerially(key: ChildKey, record: () => Promise<void>): Promise<void> {
    return childLock.acquire(getChildPath(key), record);
  }

  return {
    recordQuestion: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: `${CHILD_PATTERN}/questions/{questionId}` },
      async ({ params, data }) => {
        if (!data) return;
        const question = readEntity<Question>(data.after.exists ? data.after : data.before);
        await runSerially(params, () => recordQuestion(firestore, params, question));
      },
    ),
    recordAttempt: onDocumentCreated(
      { ...TRIGGER_OPTIONS, document: `${CHILD_PATTERN}/attempts/{attemptId}` },
      ({ params }) => runSerially(params, () => recordAttempt(firestore, params, params.attemptId)),
    ),
    recordRound: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: `${CHILD_PATTERN}/rounds/{roundId}` },
      async ({ params, data }) => {
        const round = data && readOptionalEntity<StoredRound>(data.after);
        // The handler's own write to the round ends here, with no read.
        if (!round || isRoundRecorded(round)) return;
        await runSerially(params, () => recordRound(firestore, params, round.id));
      },
    ),
  };
}

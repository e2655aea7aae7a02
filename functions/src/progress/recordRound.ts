import { type ChildKey, getChildPath } from '@pagesprout/domain/paths';
import type { RecordedRound } from '@pagesprout/domain/progressEntities';
import type { Question } from '@pagesprout/domain/question';
import type { Round } from '@pagesprout/domain/round';
import { max } from 'date-fns/max';
import type { Firestore } from 'firebase-admin/firestore';

import { readOptionalEntity } from '../lib/documents';
import { clampDeviceTime, runChildTransaction } from './childTransaction';

export type StoredRound = Round & Partial<RecordedRound>;

function getNewFlagIds({ flaggedQuestionIds, recordedFlagIds = [] }: StoredRound): string[] {
  return [...new Set(flaggedQuestionIds)].filter((id) => !recordedFlagIds.includes(id));
}

export function isRoundRecorded(round: StoredRound): boolean {
  const hasNewEnd = round.endedAt !== null && !round.isEndRecorded;
  return round.playedAt !== undefined && !hasNewEnd && getNewFlagIds(round).length === 0;
}

/** Counts a round once, advances the child's `lastPlayedAt`, and raises each of its flags once. */
export async function recordRound(
  firestore: Firestore,
  key: ChildKey,
  roundId: string,
): Promise<void> {
  await runChildTransaction(firestore, key, async (context) => {
    const { transaction, child, getCollection, read } = context;
    const snapshot = await transaction.get(getCollection('rounds').doc(roundId));
    const round = readOptionalEntity<StoredRound>(snapshot);
    if (!round || !snapshot.updateTime || isRoundRecorded(round)) return;
    // A device that was offline can deliver a round after its subject has been deleted.
    if (!(await getCollection('subjects').doc(round.subjectId).get()).exists) {
      transaction.delete(snapshot.ref);
      return;
    }

    const receivedAt = snapshot.updateTime.toDate();
    const reportedAt = round.endedAt ?? round.startedAt;
    const playedAt = await clampDeviceTime(context, { ...round, reportedAt, receivedAt });
    const newFlagIds = getNewFlagIds(round);
    const questions = await Promise.all(newFlagIds.map((id) => read<Question>('questions', id)));

    for (const question of questions) {
      if (question?.status !== 'approved') continue;
      transaction.update(getCollection('questions').doc(question.id), { flaggedAt: receivedAt });
    }
    transaction.update(firestore.doc(getChildPath(key)), {
      roundCount: child.roundCount + (round.playedAt ? 0 : 1),
      lastPlayedAt: max([playedAt, child.lastPlayedAt ?? playedAt]),
    });
    transaction.update(snapshot.ref, {
      playedAt,
      isEndRecorded: round.endedAt !== null,
      recordedFlagIds: [...(round.recordedFlagIds ?? []), ...newFlagIds],
    });
  });
}

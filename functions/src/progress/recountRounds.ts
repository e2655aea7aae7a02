import type { Child } from '@pagesprout/domain/child';
import { type ChildKey, getChildPath } from '@pagesprout/domain/paths';
import type { RecordedRound } from '@pagesprout/domain/progressEntities';
import type { Firestore } from 'firebase-admin/firestore';

import { readEntities } from '../lib/documents';
import { runChildTransaction } from './childTransaction';

/** Derives the child's `roundCount` and `lastPlayedAt` again, after rounds have been deleted. */
export async function recountRounds(firestore: Firestore, key: ChildKey): Promise<void> {
  await runChildTransaction(firestore, key, async ({ transaction, getCollection }) => {
    // A round has no `playedAt` until `recordRound` counts it.
    const recordedRounds = getCollection('rounds').orderBy('playedAt', 'desc');
    const total = await transaction.get(recordedRounds.count());
    const [lastRound] = readEntities<RecordedRound>(await transaction.get(recordedRounds.limit(1)));
    transaction.update(firestore.doc(getChildPath(key)), {
      roundCount: total.data().count,
      lastPlayedAt: lastRound?.playedAt ?? null,
    } satisfies Partial<Child>);
  });
}

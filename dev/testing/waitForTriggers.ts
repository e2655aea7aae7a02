import {
  type ChildCollection,
  type ChildKey,
  getChildCollectionPath,
} from '@pagesprout/domain/paths';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { admin } from './admin';
import { waitUntil } from './waitUntil';

async function isEverythingRecorded(child: ChildKey): Promise<boolean> {
  async function readAll(name: ChildCollection): Promise<QueryDocumentSnapshot[]> {
    return (await admin.firestore.collection(getChildCollectionPath(child, name)).get()).docs;
  }
  const summaries = await readAll('questionSummaries');
  const statusesById = new Map(summaries.map((summary) => [summary.id, summary.get('status')]));
  return (
    (await readAll('questions')).every(
      (item) => statusesById.get(item.id) === item.get('status'),
    ) &&
    (await readAll('attempts')).every((attempt) => attempt.get('answeredAt')) &&
    (await readAll('rounds')).every((round) => round.get('playedAt'))
  );
}

/** Waits until the child's totals include each question's status, each attempt and each round. */
export function waitForTriggers(child: ChildKey): Promise<void> {
  return waitUntil(`the triggers of childId ${child.childId}`, () => isEverythingRecorded(child));
}

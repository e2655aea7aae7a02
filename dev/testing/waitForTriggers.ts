import { setTimeout as sleep } from 'node:timers/promises';

import {
  type ChildCollection,
  type ChildKey,
  getChildCollectionPath,
} from '@pagesprout/domain/paths';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { admin } from './admin';

const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 120_000;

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
export async function waitForTriggers(child: ChildKey): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isEverythingRecorded(child))) {
    if (Date.now() > deadline) {
      throw new Error(`The triggers of childId ${child.childId} took over ${TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

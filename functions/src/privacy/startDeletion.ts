import type { Device } from '@pagesprout/domain/device';
import {
  type ChildKey,
  getChildCollectionPath,
  getChildPath,
  getFamilyCollectionPath,
  getFamilyPath,
} from '@pagesprout/domain/paths';
import {
  FieldValue,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Dependencies } from '../dependencies';
import { deleteAuthAccount } from '../lib/authAccounts';
import type { ParentCaller } from '../lib/callers';
import { assertExists } from '../lib/documents';
import { type DeletionJob, getDeletionJobReference } from './deletionJobs';

async function readDevices(
  firestore: Firestore,
  transaction: Transaction,
  key: ChildKey,
): Promise<QueryDocumentSnapshot[]> {
  return (await transaction.get(firestore.collection(getChildCollectionPath(key, 'devices')))).docs;
}

/** Revokes `devices` and creates the job, which deletes their accounts along with `job.uids`. */
function queueJob(
  firestore: Firestore,
  transaction: Transaction,
  job: Pick<DeletionJob, 'familyId' | 'childId' | 'uids' | 'appleAuthorizationCode'>,
  devices: QueryDocumentSnapshot[],
): void {
  for (const device of devices) {
    transaction.update(device.ref, { revoked: true } satisfies Partial<Device>);
  }
  transaction.set(getDeletionJobReference(firestore, job), {
    ...job,
    uids: [...job.uids, ...devices.map((device) => device.id)],
    appleRefreshToken: null,
    createdAt: new Date(),
  } satisfies Omit<DeletionJob, 'id'>);
}

/** Deletes the child's document and queues the rest. */
export async function deleteChild(firestore: Firestore, key: ChildKey): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const child = await transaction.get(firestore.doc(getChildPath(key)));
    assertExists(child);
    const devices = await readDevices(firestore, transaction, key);

    queueJob(firestore, transaction, { ...key, uids: [], appleAuthorizationCode: null }, devices);
    transaction.delete(child.ref);
    transaction.update(firestore.doc(getFamilyPath(key)), { childCount: FieldValue.increment(-1) });
  });
}

/** Deletes the family, its children and the parent's account, and queues the rest. */
export async function deleteFamily(
  { firestore, auth }: Dependencies,
  { familyId, uid }: ParentCaller,
  appleAuthorizationCode: string | null,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const family = await transaction.get(firestore.doc(getFamilyPath({ familyId })));
    if (!family.exists) return;
    const childrenPath = getFamilyCollectionPath({ familyId }, 'children');
    const children = (await transaction.get(firestore.collection(childrenPath))).docs;
    const devices = await Promise.all(
      children.map(({ id }) => readDevices(firestore, transaction, { familyId, childId: id })),
    );

    const job = { familyId, childId: null, uids: [uid], appleAuthorizationCode };
    queueJob(firestore, transaction, job, devices.flat());
    for (const document of [family, ...children]) transaction.delete(document.ref);
  });

  // The deletion is committed, so this step must not fail the request. The job repeats it.
  await deleteAuthAccount(auth, uid).catch((error: unknown) =>
    logger.warn(`The account of family ${familyId} is left to its deletion job`, error),
  );
}

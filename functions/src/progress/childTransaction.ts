import type { Child } from '@pagesprout/domain/child';
import type { Device } from '@pagesprout/domain/device';
import type { Family } from '@pagesprout/domain/family';
import {
  type ChildCollection,
  type ChildKey,
  getChildCollectionPath,
  getChildPath,
  getFamilyPath,
} from '@pagesprout/domain/paths';
import { clamp } from 'date-fns/clamp';
import {
  type CollectionReference,
  type Firestore,
  GrpcStatus,
  type Transaction,
} from 'firebase-admin/firestore';

import { readOptionalEntity } from '../lib/documents';

/** The attempts of one round contend for the same concepts. */
const MAX_TRANSACTION_ATTEMPT_COUNT = 15;

export interface ChildTransaction {
  transaction: Transaction;
  family: Family;
  child: Child;
  getCollection: (name: ChildCollection) => CollectionReference;
  read: <Entity>(name: ChildCollection, id: string) => Promise<Entity | null>;
}

/**
 * Runs `update` in a transaction. Returns false, having written nothing, when the family, the child
 * or a document that `update` updates has been deleted, so a deletion leaves nothing behind.
 */
export async function runChildTransaction(
  firestore: Firestore,
  key: ChildKey,
  update: (context: ChildTransaction) => Promise<void>,
): Promise<boolean> {
  function getCollection(name: ChildCollection): CollectionReference {
    return firestore.collection(getChildCollectionPath(key, name));
  }

  async function runUpdate(transaction: Transaction): Promise<boolean> {
    const [family, child] = await Promise.all([
      // Read without a lock, so that progress never blocks the family's quota transactions.
      firestore
        .doc(getFamilyPath(key))
        .get()
        .then(readOptionalEntity<Family>),
      transaction.get(firestore.doc(getChildPath(key))).then(readOptionalEntity<Child>),
    ]);
    if (!family || !child) return false;
    const read: ChildTransaction['read'] = async (name, id) =>
      readOptionalEntity(await transaction.get(getCollection(name).doc(id)));
    await update({ transaction, family, child, getCollection, read });
    return true;
  }

  try {
    return await firestore.runTransaction(runUpdate, {
      maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT,
    });
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code !== GrpcStatus.NOT_FOUND) throw error;
    return false;
  }
}

/** Returns `reportedAt`, by a device's clock, clamped between its pairing and `receivedAt`. */
export async function clampDeviceTime(
  { getCollection }: ChildTransaction,
  { deviceId, reportedAt, receivedAt }: { deviceId: string; reportedAt: Date; receivedAt: Date },
): Promise<Date> {
  const device = readOptionalEntity<Device>(await getCollection('devices').doc(deviceId).get());
  return clamp(reportedAt, { start: device?.pairedAt ?? reportedAt, end: receivedAt });
}

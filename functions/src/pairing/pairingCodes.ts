import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import type { PairingCredential, PairingOffer } from '@pagesprout/domain/contracts/pairing';
import { PAIRING_LIMITS } from '@pagesprout/domain/limits';
import { type ChildKey, getChildPath } from '@pagesprout/domain/paths';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { assertExists, readOptionalEntity } from '../lib/documents';
import { getSha256 } from '../lib/hash';

const SECRET_BYTE_COUNT = 16;

/** A document of `pairingCodes`. Its id is its `code`, which makes codes unique across families. */
export interface PairingCode extends ChildKey {
  id: string;
  code: string;
  secretHash: string;
  deviceId: string;
  expiresAt: Date;
  usedAt: Date | null;
}

export function getPairingCodes(firestore: Firestore): CollectionReference {
  return firestore.collection('pairingCodes');
}

async function generateUnusedCode(
  transaction: Transaction,
  pairingCodes: CollectionReference,
): Promise<string> {
  const { codeLength } = PAIRING_LIMITS;
  for (;;) {
    const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
    if (!(await transaction.get(pairingCodes.doc(code))).exists) return code;
  }
}

// A query inside a transaction would lock a range that every family shares. So each query here
// runs outside one, and the transaction reads the matching documents again by id.

/** Deletes the child's unused codes except the newest, so that simultaneous requests leave one. */
async function deleteSupersededCodes(firestore: Firestore, key: ChildKey): Promise<void> {
  const { docs } = await getPairingCodes(firestore)
    .where('familyId', '==', key.familyId)
    .where('childId', '==', key.childId)
    .get();
  const [, ...olderCodes] = docs.sort(
    (left, right) => right.createTime.toMillis() - left.createTime.toMillis(),
  );
  if (olderCodes.length === 0) return;

  await firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...olderCodes.map(({ ref }) => ref))) {
      const isUnused = snapshot.get('childId') === key.childId && snapshot.get('usedAt') === null;
      if (isUnused) transaction.delete(snapshot.ref);
    }
  });
}

/** Creates a code and a secret for the child, and deletes the child's earlier unused code. */
export async function createPairingCode(
  firestore: Firestore,
  { familyId, childId }: ChildKey,
  now: Date,
): Promise<PairingOffer> {
  const pairingCodes = getPairingCodes(firestore);
  const secret = randomBytes(SECRET_BYTE_COUNT).toString('hex');
  const deviceId = randomUUID();

  const offer = await firestore.runTransaction(async (transaction) => {
    assertExists(await transaction.get(firestore.doc(getChildPath({ familyId, childId }))));
    const code = await generateUnusedCode(transaction, pairingCodes);
    transaction.create(pairingCodes.doc(code), {
      code,
      familyId,
      childId,
      deviceId,
      secretHash: getSha256(secret),
      expiresAt: new Date(now.getTime() + PAIRING_LIMITS.codeLifetimeMs),
      usedAt: null,
    } satisfies Omit<PairingCode, 'id'>);
    return { code, secret, deviceId };
  });
  await deleteSupersededCodes(firestore, { familyId, childId });
  return offer;
}

export async function findPairingCode(
  firestore: Firestore,
  transaction: Transaction,
  credential: PairingCredential,
): Promise<PairingCode | null> {
  const pairingCodes = getPairingCodes(firestore);
  if ('code' in credential) {
    return readOptionalEntity(await transaction.get(pairingCodes.doc(credential.code)));
  }
  const secretHash = getSha256(credential.secret);
  const [match] = (await pairingCodes.where('secretHash', '==', secretHash).get()).docs;
  const pairingCode = match && readOptionalEntity<PairingCode>(await transaction.get(match.ref));
  return pairingCode?.secretHash === secretHash ? pairingCode : null;
}

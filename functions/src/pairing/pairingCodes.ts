import { createHash, randomBytes, randomInt, randomUUID } from 'node:crypto';

import type { PairingCredential, PairingOffer } from '@pagesprout/domain/contracts/pairing';
import { PAIRING_LIMITS } from '@pagesprout/domain/limits';
import { type ChildKey, getChildPath } from '@pagesprout/domain/paths';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { readEntities, readEntity } from '../lib/documents';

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

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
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

/** Creates a code and a secret for the child, and deletes the child's earlier unused code. */
export function createPairingCode(
  firestore: Firestore,
  { familyId, childId }: ChildKey,
  now: Date,
): Promise<PairingOffer> {
  const pairingCodes = getPairingCodes(firestore);
  const childCodes = pairingCodes.where('familyId', '==', familyId).where('childId', '==', childId);
  const secret = randomBytes(SECRET_BYTE_COUNT).toString('hex');
  const deviceId = randomUUID();

  return firestore.runTransaction(async (transaction) => {
    readEntity(await transaction.get(firestore.doc(getChildPath({ familyId, childId }))));
    const unusedCodes = await transaction.get(childCodes.where('usedAt', '==', null));
    const code = await generateUnusedCode(transaction, pairingCodes);

    for (const unusedCode of unusedCodes.docs) transaction.delete(unusedCode.ref);
    transaction.create(pairingCodes.doc(code), {
      code,
      familyId,
      childId,
      deviceId,
      secretHash: hashText(secret),
      expiresAt: new Date(now.getTime() + PAIRING_LIMITS.codeLifetimeMs),
      usedAt: null,
    } satisfies Omit<PairingCode, 'id'>);
    return { code, secret, deviceId };
  });
}

export async function findPairingCode(
  firestore: Firestore,
  transaction: Transaction,
  credential: PairingCredential,
): Promise<PairingCode | undefined> {
  const pairingCodes = getPairingCodes(firestore);
  const matches =
    'code' in credential
      ? pairingCodes.where('code', '==', credential.code)
      : pairingCodes.where('secretHash', '==', hashText(credential.secret));
  return readEntities<PairingCode>(await transaction.get(matches))[0];
}

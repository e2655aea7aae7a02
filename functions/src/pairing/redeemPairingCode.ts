import { type Child, childProfileSchema } from '@pagesprout/domain/child';
import type {
  DeviceKey,
  RedemptionErrorCode,
  RedemptionGrant,
  RedemptionRefusal,
  RedemptionRequest,
} from '@pagesprout/domain/contracts/pairing';
import type { Device } from '@pagesprout/domain/device';
import type { Family } from '@pagesprout/domain/family';
import { getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { readOptionalEntity } from '../lib/documents';
import { getSha256 } from '../lib/hash';
import { readRateCounter } from '../lib/rateLimits';
import { notifyParent } from '../notifications/notifier';
import { createDeviceCustomToken, getDeviceReference, isDeviceTokenValid } from './devices';
import { getInstallationLimit, getSharedLimits } from './missLimits';
import { findPairingCode, getPairingCodes } from './pairingCodes';

export interface RedemptionCaller {
  /** The caller's IP address. */
  address: string;
  now: Date;
}

interface Redemption {
  status: 'paired';
  key: DeviceKey;
  child: Child;
  family: Family;
  isRetry: boolean;
}

const MISS_CODES: RedemptionErrorCode[] = ['code_wrong', 'code_used', 'code_expired'];

function createRefusal(errorCode: RedemptionErrorCode, lockRemainingMs = 0): RedemptionRefusal {
  return { status: 'refused', errorCode, lockRemainingMs };
}

/** Marks the code as used and creates its device, unless the request repeats one that did so. */
async function consumeCode(
  firestore: Firestore,
  transaction: Transaction,
  { credential, deviceToken, label, pairedChildren }: RedemptionRequest,
  now: Date,
): Promise<Redemption | RedemptionRefusal> {
  const pairingCode = await findPairingCode(firestore, transaction, credential);
  if (!pairingCode) return createRefusal('code_wrong');

  const { familyId, childId, deviceId } = pairingCode;
  const key = { familyId, childId, deviceId };
  const deviceReference = getDeviceReference(firestore, key);
  const [family, child, device] = await Promise.all([
    transaction.get(firestore.doc(getFamilyPath(key))).then(readOptionalEntity<Family>),
    transaction.get(firestore.doc(getChildPath(key))).then(readOptionalEntity<Child>),
    transaction.get(deviceReference).then(readOptionalEntity<Device>),
  ]);
  if (!family || !child) return createRefusal('code_wrong');

  const redemption = { status: 'paired', key, child, family } as const;
  if (isDeviceTokenValid(device, deviceToken)) return { ...redemption, isRetry: true };
  if (pairingCode.usedAt !== null) return createRefusal('code_used');
  if (pairingCode.expiresAt <= now) return createRefusal('code_expired');
  if (pairedChildren.some((pairedChild) => pairedChild.familyId !== familyId)) {
    return createRefusal('other_family');
  }
  if (pairedChildren.some((pairedChild) => pairedChild.childId === childId)) {
    return createRefusal('already_paired');
  }

  transaction.update(getPairingCodes(firestore).doc(pairingCode.id), { usedAt: now });
  transaction.create(deviceReference, {
    childId,
    label,
    deviceTokenHash: getSha256(deviceToken),
    pairedAt: now,
    lastSeenAt: now,
    revoked: false,
  } satisfies Omit<Device, 'id'>);
  return { ...redemption, isRetry: false };
}

// A refusal is a value, because throwing would roll back the miss counters.
async function consumeCodeWithinLimits(
  firestore: Firestore,
  transaction: Transaction,
  request: RedemptionRequest,
  { address, now }: RedemptionCaller,
): Promise<Redemption | RedemptionRefusal> {
  const installationLimit = getInstallationLimit(request.installationId);
  const installation = await readRateCounter(firestore, transaction, installationLimit, now);
  if (installation.blockRemainingMs > 0) {
    return createRefusal('pairing_locked', installation.blockRemainingMs);
  }

  // A secret cannot be guessed, so the shared limits apply only to typed codes.
  const sharedLimits = 'code' in request.credential ? getSharedLimits(address, now) : [];
  const sharedCounters = await Promise.all(
    sharedLimits.map((limit) => readRateCounter(firestore, transaction, limit, now)),
  );
  if (sharedCounters.some((counter) => counter.blockRemainingMs > 0)) {
    return createRefusal('typed_codes_paused');
  }

  const outcome = await consumeCode(firestore, transaction, request, now);
  if (outcome.status === 'paired') installation.reset();
  if (outcome.status === 'paired' || !MISS_CODES.includes(outcome.errorCode)) return outcome;
  for (const counter of sharedCounters) counter.increment();
  return createRefusal(outcome.errorCode, installation.increment());
}

/** Exchanges a code or a secret for a device's custom token. */
export async function redeemPairingCode(
  { firestore, auth, notifier }: Dependencies,
  request: RedemptionRequest,
  caller: RedemptionCaller,
): Promise<RedemptionGrant | RedemptionRefusal> {
  const outcome = await firestore.runTransaction((transaction) =>
    consumeCodeWithinLimits(firestore, transaction, request, caller),
  );
  if (outcome.status === 'refused') return outcome;

  const { key, child, family, isRetry } = outcome;
  const { familyId, childId, deviceId } = key;
  const [customToken, owner] = await Promise.all([
    createDeviceCustomToken(auth, key),
    auth.getUser(family.ownerUid),
    isRetry || notifyParent(notifier, familyId, { type: 'device_paired', childId, deviceId }),
  ]);
  return {
    status: 'paired',
    key,
    customToken,
    ownerEmail: owner.email ?? '',
    child: childProfileSchema.parse(child),
  };
}

import { SHARED_MISS_LIMITS } from '@pagesprout/domain/device';
import { PAIRING_LIMITS } from '@pagesprout/domain/limits';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { readOptionalEntity } from '../lib/documents';
import { hashText } from './pairingCodes';

interface CounterLimit {
  id: string;
  maxMissCount: number;
  /** How long the count lasts after its latest miss. */
  lifetimeMs: number;
}

export interface MissCounter {
  /** How long the counter refuses entries for; 0 while it is below its limit. */
  blockRemainingMs: number;
  /** Counts a miss and returns the new `blockRemainingMs`. */
  recordMiss: () => number;
  reset: () => void;
}

export function getRateLimits(firestore: Firestore): CollectionReference {
  return firestore.collection('rateLimits');
}

export function getInstallationLimit(installationId: string): CounterLimit {
  return {
    id: `pairing-installation-${installationId}`,
    maxMissCount: PAIRING_LIMITS.maxMissCount,
    lifetimeMs: PAIRING_LIMITS.lockDurationMs,
  };
}

/** Returns the limits for `address` and for all callers, in the window that holds `now`. */
export function getSharedLimits(address: string, now: Date): CounterLimit[] {
  const { windowMs, maxCountPerAddress, maxTotalCount } = SHARED_MISS_LIMITS;
  const idPrefix = `pairing-window-${Math.floor(now.getTime() / windowMs)}`;
  return [
    {
      id: `${idPrefix}-${hashText(address)}`,
      maxMissCount: maxCountPerAddress,
      lifetimeMs: windowMs,
    },
    { id: `${idPrefix}-total`, maxMissCount: maxTotalCount, lifetimeMs: windowMs },
  ];
}

export async function readMissCounter(
  firestore: Firestore,
  transaction: Transaction,
  { id, maxMissCount, lifetimeMs }: CounterLimit,
  now: Date,
): Promise<MissCounter> {
  const reference = getRateLimits(firestore).doc(id);
  const stored = readOptionalEntity<{ missCount: number; expiresAt: Date }>(
    await transaction.get(reference),
  );
  const remainingMs = stored ? stored.expiresAt.getTime() - now.getTime() : 0;
  const missCount = stored && remainingMs > 0 ? stored.missCount : 0;

  return {
    blockRemainingMs: missCount >= maxMissCount ? remainingMs : 0,
    recordMiss: () => {
      const expiresAt = new Date(now.getTime() + lifetimeMs);
      transaction.set(reference, { missCount: missCount + 1, expiresAt });
      return missCount + 1 >= maxMissCount ? lifetimeMs : 0;
    },
    reset: () => transaction.delete(reference),
  };
}

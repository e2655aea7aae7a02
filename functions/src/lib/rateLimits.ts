import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { readOptionalEntity } from './documents';

export interface RateLimit {
  /** The id of the counter's document. */
  id: string;
  maxCount: number;
  windowMs: number;
  /** Whether the window runs from the latest event instead of the first. */
  isSliding: boolean;
  /** Set when the counter belongs to a family, so that it is deleted with the family. */
  familyId: string | null;
}

interface StoredCounter {
  count: number;
  expiresAt: Date;
  familyId: string | null;
}

export interface RateCounter {
  /** How long the counter refuses events for; 0 while it is below its limit. */
  blockRemainingMs: number;
  /** Counts one event and returns the new `blockRemainingMs`. */
  increment: () => number;
  reset: () => void;
}

export function getRateLimits(firestore: Firestore): CollectionReference {
  return firestore.collection('rateLimits');
}

/** Reads the counter of `limit`. Its methods write in the same `transaction`. */
export async function readRateCounter(
  firestore: Firestore,
  transaction: Transaction,
  { id, maxCount, windowMs, isSliding, familyId }: RateLimit,
  now: Date,
): Promise<RateCounter> {
  const reference = getRateLimits(firestore).doc(id);
  const stored = readOptionalEntity<StoredCounter>(await transaction.get(reference));
  const newExpiry = new Date(now.getTime() + windowMs);
  const current: StoredCounter =
    stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: newExpiry, familyId };

  function getBlockRemainingMs({ count, expiresAt }: StoredCounter): number {
    return count >= maxCount ? expiresAt.getTime() - now.getTime() : 0;
  }

  return {
    blockRemainingMs: getBlockRemainingMs(current),
    increment() {
      const expiresAt = isSliding ? newExpiry : current.expiresAt;
      const next = { count: current.count + 1, expiresAt, familyId };
      transaction.set(reference, next);
      return getBlockRemainingMs(next);
    },
    reset: () => transaction.delete(reference),
  };
}

import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { getSha256 } from '../lib/hash';
import type { SubscriptionKey } from './receiptVerifier';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
/** Both stores stop retrying a failed payment within this time. */
const BILLING_RETRY_MS = 60 * DAY_MS;

/** How long a tier outlasts its entitlement, so that the hourly refresh sees a renewal first. */
export const RENEWAL_LEEWAY_MS = 2 * HOUR_MS;

export const SUBSCRIPTIONS = 'subscriptions';

/** Binds a store subscription to one family. Its id is also the id of the Entitlement. */
export interface SubscriptionRecord extends SubscriptionKey {
  familyId: string;
  expiresAt: Date;
  /** When to ask the store again. Null once the subscription can no longer renew. */
  refreshAt: Date | null;
  /** True once another subscription has superseded this one. */
  isRetired: boolean;
}

export function getSubscriptionReference(
  firestore: Firestore,
  { source, storeTransactionId }: SubscriptionKey,
): DocumentReference {
  const id = getSha256(`${source}:${storeTransactionId}`);
  return firestore.collection(SUBSCRIPTIONS).doc(id);
}

/** Returns the next refresh: at once within a day of `expiresAt`, and otherwise a day later. */
export function getRefreshTime(expiresAt: Date, now: Date): Date | null {
  const remainingMs = expiresAt.getTime() - now.getTime();
  if (remainingMs < -BILLING_RETRY_MS) return null;
  return Math.abs(remainingMs) <= DAY_MS ? now : new Date(now.getTime() + DAY_MS);
}

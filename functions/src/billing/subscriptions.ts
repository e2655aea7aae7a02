import type { Receipt } from '@pagesprout/domain/entitlement';
import { AppError } from '@pagesprout/domain/errors';
import type { Family, Tier } from '@pagesprout/domain/family';
import { type FamilyKey, getFamilyPath } from '@pagesprout/domain/paths';

import type { Dependencies } from '../dependencies';
import { readEntity } from '../lib/documents';
import { sweepQuery } from '../lib/sweepQuery';
import { retireSubscription, saveEntitlement } from './entitlements';
import type { StoreSubscription } from './receiptVerifier';
import {
  getSubscriptionReference,
  type SubscriptionRecord,
  SUBSCRIPTIONS,
} from './subscriptionRecord';

type BillingDependencies = Pick<Dependencies, 'firestore' | 'receiptVerifier'>;

/** Records the store's state of `subscription`. Returns whether it is active. */
async function applySubscription(
  { firestore, receiptVerifier }: BillingDependencies,
  key: FamilyKey,
  subscription: StoreSubscription,
): Promise<boolean> {
  const { source, replacedTransactionId, expiresAt, needsAcknowledgement } = subscription;
  await saveEntitlement(firestore, key, subscription);
  if (expiresAt <= new Date()) return false;

  if (replacedTransactionId !== null) {
    await retireSubscription(firestore, { source, storeTransactionId: replacedTransactionId }, key);
  }
  if (needsAcknowledgement) {
    const store = await receiptVerifier.getStore(source);
    await store.acknowledge(subscription);
  }
  return true;
}

/** Verifies `receipt` and entitles the family. Repeating it only refreshes the Entitlement. */
export async function redeemReceipt(
  dependencies: BillingDependencies,
  key: FamilyKey,
  receipt: Receipt,
): Promise<{ tier: Tier }> {
  const store = await dependencies.receiptVerifier.getStore(receipt.source);
  const subscription = await store.verifyToken(receipt.token);
  if (!(await applySubscription(dependencies, key, subscription))) {
    throw new AppError('subscription_inactive', 'The store reports that the subscription ended');
  }
  const { tier } = readEntity<Family>(await dependencies.firestore.doc(getFamilyPath(key)).get());
  return { tier };
}

/** Applies the store's current state of `record`: a renewal, a plan change, expiry or a refund. */
export async function refreshSubscription(
  dependencies: BillingDependencies,
  record: SubscriptionRecord,
): Promise<void> {
  const store = await dependencies.receiptVerifier.getStore(record.source);
  try {
    const subscription = await store.getSubscription(record.storeTransactionId);
    await applySubscription(dependencies, record, subscription);
  } catch (error) {
    const isUnknownToStore = error instanceof AppError && error.code === 'receipt_invalid';
    if (!isUnknownToStore || record.expiresAt > new Date()) throw error;
    // A store stops listing a subscription some time after its end, so refreshing stops too.
    await getSubscriptionReference(dependencies.firestore, record).update({ refreshAt: null });
  }
}

/** Refreshes each subscription that is due. One that fails stays due and keeps its last state. */
export async function refreshDueSubscriptions(dependencies: BillingDependencies): Promise<void> {
  const dueRecords = dependencies.firestore
    .collection(SUBSCRIPTIONS)
    .where('refreshAt', '<', new Date());
  await sweepQuery(dueRecords, (record) => refreshSubscription(dependencies, readEntity(record)));
}

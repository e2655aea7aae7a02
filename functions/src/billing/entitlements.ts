import {
  type Entitlement,
  findProductTier,
  selectBestEntitlement,
} from '@pagesprout/domain/entitlement';
import { AppError } from '@pagesprout/domain/errors';
import type { Family } from '@pagesprout/domain/family';
import { type FamilyKey, getFamilyCollectionPath, getFamilyPath } from '@pagesprout/domain/paths';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { assertExists, readEntities, readOptionalEntity } from '../lib/documents';
import type { StoreSubscription, SubscriptionKey } from './receiptVerifier';
import {
  getRefreshTime,
  getSubscriptionReference,
  RENEWAL_LEEWAY_MS,
  type SubscriptionRecord,
} from './subscriptionRecord';

type TierFields = Pick<Family, 'tier' | 'tierExpiresAt'>;

function getEntitlements(firestore: Firestore, key: FamilyKey): CollectionReference {
  return firestore.collection(getFamilyCollectionPath(key, 'entitlements'));
}

function getTierFields(entitlements: Omit<Entitlement, 'id'>[], now: Date): TierFields {
  const best = selectBestEntitlement(entitlements, now);
  if (!best) return { tier: 'none', tierExpiresAt: null };
  return { tier: best.tier, tierExpiresAt: new Date(best.expiresAt.getTime() + RENEWAL_LEEWAY_MS) };
}

async function readOtherEntitlements(
  transaction: Transaction,
  collection: CollectionReference,
  excludedId: string,
): Promise<Entitlement[]> {
  const entitlements = readEntities<Entitlement>(await transaction.get(collection));
  return entitlements.filter(({ id }) => id !== excludedId);
}

/** A subscription may move to another family once it has lapsed or that family is deleted. */
async function assertIsTransferable(
  firestore: Firestore,
  transaction: Transaction,
  record: SubscriptionRecord,
): Promise<void> {
  const owner = await transaction.get(firestore.doc(getFamilyPath(record)));
  if (owner.exists && record.expiresAt.getTime() + RENEWAL_LEEWAY_MS > Date.now()) {
    throw new AppError('receipt_in_use', 'The subscription belongs to another family');
  }
}

/** Writes `subscription` as an Entitlement of the family and derives the family's tier. */
export async function saveEntitlement(
  firestore: Firestore,
  { familyId }: FamilyKey,
  subscription: StoreSubscription,
): Promise<void> {
  const { source, storeTransactionId, productId, expiresAt } = subscription;
  const tier = findProductTier(productId);
  if (!tier) throw new AppError('receipt_invalid', `productId ${productId} has no tier`);
  const entitlement = { familyId, productId, tier, storeTransactionId, expiresAt, source };
  const recordReference = getSubscriptionReference(firestore, subscription);
  const familyReference = firestore.doc(getFamilyPath({ familyId }));
  const collection = getEntitlements(firestore, { familyId });
  const { id } = recordReference;

  await firestore.runTransaction(async (transaction) => {
    const now = new Date();
    const record = readOptionalEntity<SubscriptionRecord>(await transaction.get(recordReference));
    assertExists(await transaction.get(familyReference));
    const others = await readOtherEntitlements(transaction, collection, id);
    const isNewToFamily = record?.familyId !== familyId;
    if (record?.isRetired || (isNewToFamily && expiresAt <= now)) {
      throw new AppError('subscription_inactive', 'The subscription has ended or been replaced');
    }
    if (record && isNewToFamily) {
      await assertIsTransferable(firestore, transaction, record);
      transaction.delete(getEntitlements(firestore, record).doc(id));
    }

    transaction.set(recordReference, {
      familyId,
      source,
      storeTransactionId,
      expiresAt,
      refreshAt: getRefreshTime(expiresAt, now),
      isRetired: false,
    } satisfies SubscriptionRecord);
    transaction.set(collection.doc(id), entitlement satisfies Omit<Entitlement, 'id'>);
    transaction.update(familyReference, getTierFields([...others, entitlement], now));
  });
}

/**
 * Ends a subscription for good and lowers the tier of the family that held it. One that no family
 * held is recorded under `fallbackOwner`, so that it cannot be redeemed later.
 */
export async function retireSubscription(
  firestore: Firestore,
  { source, storeTransactionId }: SubscriptionKey,
  fallbackOwner: FamilyKey,
): Promise<void> {
  const recordReference = getSubscriptionReference(firestore, { source, storeTransactionId });
  await firestore.runTransaction(async (transaction) => {
    const record = readOptionalEntity<SubscriptionRecord>(await transaction.get(recordReference));
    if (record?.isRetired) return;
    const { familyId } = record ?? fallbackOwner;
    const family = await transaction.get(firestore.doc(getFamilyPath({ familyId })));
    if (!family.exists) return;

    const now = new Date();
    const collection = getEntitlements(firestore, { familyId });
    const others = await readOtherEntitlements(transaction, collection, recordReference.id);
    transaction.set(recordReference, {
      familyId,
      source,
      storeTransactionId,
      expiresAt: now,
      refreshAt: null,
      isRetired: true,
    } satisfies SubscriptionRecord);
    transaction.delete(collection.doc(recordReference.id));
    transaction.update(family.ref, getTierFields(others, now));
  });
}

import { redeemReceiptContract } from '@pagesprout/domain/contracts/accounts';
import { type PaidTier, PRODUCT_IDS, type Receipt } from '@pagesprout/domain/entitlement';
import { AppError, type ErrorCode } from '@pagesprout/domain/errors';
import type { Tier } from '@pagesprout/domain/family';

import { callFunction } from '../../lib/callFunction';
import { getErrorCode } from '../../lib/errors';
import type { FirebaseClient } from '../../lib/firebaseClient';
import type { Billing } from './billing';

export type PurchaseOutcome =
  { status: 'activated'; tier: Tier } | { status: 'pending' | 'cancelled' | 'nothingToRestore' };

export type Prices = Record<PaidTier, string>;

/** The failures that say nothing about the receipt. */
const TRANSIENT_CODES: ErrorCode[] = ['service_unavailable', 'unknown'];

export async function fetchPrices(billing: Billing): Promise<Prices> {
  const products = await billing.getProducts(Object.values(PRODUCT_IDS));
  function getPrice(tier: PaidTier): string {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[tier]);
    if (!product) throw new AppError('store_unavailable', `The store has no ${PRODUCT_IDS[tier]}`);
    return product.price;
  }
  return { study: getPrice('study'), family: getPrice('family') };
}

async function redeemReceipt(client: FirebaseClient, receipt: Receipt): Promise<PurchaseOutcome> {
  try {
    const { tier } = await callFunction(client, redeemReceiptContract, receipt);
    return { status: 'activated', tier };
  } catch (cause) {
    if (!TRANSIENT_CODES.includes(getErrorCode(cause))) throw cause;
    throw new AppError('purchase_unconfirmed', 'The receipt could not be verified', { cause });
  }
}

export async function buyTier(
  client: FirebaseClient,
  billing: Billing,
  tier: PaidTier,
): Promise<PurchaseOutcome> {
  const result = await billing.purchase(PRODUCT_IDS[tier]);
  if (result.status === 'purchased') return redeemReceipt(client, result.receipt);
  if (result.status === 'refused') throw new AppError('purchase_refused', 'The store refused');
  return { status: result.status };
}

/** Redeems each of the store account's receipts. It fails only when none is accepted. */
export async function restorePurchases(
  client: FirebaseClient,
  billing: Billing,
): Promise<PurchaseOutcome> {
  let outcome: PurchaseOutcome = { status: 'nothingToRestore' };
  const errors: unknown[] = [];
  for (const receipt of await billing.restore()) {
    try {
      outcome = await redeemReceipt(client, receipt);
    } catch (error) {
      if (getErrorCode(error) !== 'subscription_inactive') errors.push(error);
    }
  }
  if (outcome.status !== 'activated' && errors.length > 0) throw errors[0];
  return outcome;
}

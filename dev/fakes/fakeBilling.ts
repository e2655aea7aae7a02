import { PRODUCT_IDS, type Receipt } from '@pagesprout/domain/entitlement';

import {
  type Billing,
  createUnavailableBilling,
  type PurchaseResult,
} from '../../src/services/accounts/billing';
import type { CoreServices } from '../../src/services/appServices';
import { createCannedReceipt } from './cannedReceipts';

type FakeBillingOutcome = PurchaseResult['status'] | 'unavailable';

/** The storage key of the `FakeBillingOutcome`, which is `purchased` when it is absent. */
export const BILLING_OUTCOME_KEY = 'fakeBilling/outcome';
/** The storage key of the store account's receipts, as a JSON array. */
export const BILLING_RECEIPTS_KEY = 'fakeBilling/receipts';

const PRODUCTS = [
  { productId: PRODUCT_IDS.study, price: '£3.99' },
  { productId: PRODUCT_IDS.family, price: '£7.99' },
];

/** Returns a store with canned products. A pending purchase is approved by the next restore. */
export function createFakeBilling({
  storage,
  createId,
}: Pick<CoreServices, 'storage' | 'createId'>): Billing {
  const unavailableBilling = createUnavailableBilling();

  async function readOutcome(): Promise<FakeBillingOutcome> {
    return ((await storage.getItem(BILLING_OUTCOME_KEY)) ?? 'purchased') as FakeBillingOutcome;
  }

  return {
    async getProducts(productIds) {
      if ((await readOutcome()) === 'unavailable')
        return unavailableBilling.getProducts(productIds);
      return PRODUCTS.filter(({ productId }) => productIds.includes(productId));
    },
    async purchase(productId) {
      const status = await readOutcome();
      if (status === 'unavailable') return unavailableBilling.purchase(productId);
      if (status === 'cancelled' || status === 'refused') return { status };

      const receipt = createCannedReceipt(productId, createId());
      await storage.setItem(BILLING_RECEIPTS_KEY, JSON.stringify([receipt]));
      return status === 'pending' ? { status } : { status, receipt };
    },
    async restore() {
      if ((await readOutcome()) === 'unavailable') return unavailableBilling.restore();
      return JSON.parse((await storage.getItem(BILLING_RECEIPTS_KEY)) ?? '[]') as Receipt[];
    },
  };
}

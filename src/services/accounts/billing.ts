import type { Receipt } from '@pagesprout/domain/entitlement';
import { AppError } from '@pagesprout/domain/errors';

export interface Product {
  productId: string;
  /** The monthly price as the store formats it, such as "£3.99". */
  price: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' | 'cancelled' | 'refused' };

/** The app store. Every method rejects with `store_unavailable` when it cannot be reached. */
export interface Billing {
  getProducts(productIds: string[]): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Returns a receipt for each subscription of the store account. */
  restore(): Promise<Receipt[]>;
}

/** Returns the `Billing` of a build that has no store adapter. */
export function createUnavailableBilling(): Billing {
  async function rejectRequest(): Promise<never> {
    throw new AppError('store_unavailable', 'This build has no store billing adapter');
  }
  return { getProducts: rejectRequest, purchase: rejectRequest, restore: rejectRequest };
}

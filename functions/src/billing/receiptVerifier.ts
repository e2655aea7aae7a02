import type { Entitlement } from '@pagesprout/domain/entitlement';

import type { SecretConsumer } from '../lib/settings';

export type SubscriptionKey = Pick<Entitlement, 'source' | 'storeTransactionId'>;

/** A subscription as its store reports it now. */
export interface StoreSubscription extends SubscriptionKey {
  productId: string;
  /** When access ends. It is not in the future for a refunded, paused or unpaid subscription. */
  expiresAt: Date;
  /** The `storeTransactionId` of the subscription that this one supersedes. */
  replacedTransactionId: string | null;
  needsAcknowledgement: boolean;
}

/** One store. A method rejects with `receipt_invalid` when the store does not know its argument. */
export interface StoreClient {
  verifyToken(token: string): Promise<StoreSubscription>;
  getSubscription(storeTransactionId: string): Promise<StoreSubscription>;
  /** Tells the store that the purchase was delivered, which stops an automatic refund. */
  acknowledge(subscription: StoreSubscription): Promise<void>;
}

export interface ReceiptVerifier extends SecretConsumer {
  getStore(source: Entitlement['source']): Promise<StoreClient>;
}

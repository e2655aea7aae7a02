import { AppError } from '@pagesprout/domain/errors';
import type {
  ReceiptVerifier,
  StoreSubscription,
  SubscriptionKey,
} from '@pagesprout/functions/billing/receiptVerifier';

import { parseCannedToken } from './cannedReceipts';

/** Returns a verifier that accepts canned receipts, whose tokens state their own product and end. */
export function createFakeReceiptVerifier(): ReceiptVerifier {
  function readSubscription(key: SubscriptionKey): StoreSubscription {
    const fields = parseCannedToken(key.storeTransactionId);
    if (!fields) throw new AppError('receipt_invalid', 'The token is not a canned receipt');
    return { ...key, ...fields, replacedTransactionId: null, needsAcknowledgement: false };
  }

  return {
    secrets: [],
    getStore: async (source) => ({
      verifyToken: async (token) => readSubscription({ source, storeTransactionId: token }),
      getSubscription: async (id) => readSubscription({ source, storeTransactionId: id }),
      acknowledge: async () => undefined,
    }),
  };
}

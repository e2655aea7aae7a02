import { AppError } from '@pagesprout/domain/errors';
import { z } from 'zod';

import { BUNDLE_ID, VENDOR_TIMEOUT_MS } from '../lib/settings';
import type { StoreClient, StoreSubscription } from './receiptVerifier';

export interface GooglePlayOptions {
  origin: string;
  getAccessToken: () => Promise<string>;
  acceptsTestPurchases: boolean;
}

/** A cancelled subscription has only stopped renewing; it runs until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Google Play's responses to a malformed, an unknown and a long-expired token. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** A token must be one path segment, and never `.` or `..`. */
const TOKEN_PATTERN = /^[\w-][\w.-]*$/;

const lineItemSchema = z.object({
  productId: z.string(),
  // Absent while the payment is pending.
  expiryTime: z.coerce.date().default(new Date(0)),
});

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
});

function toSubscription(
  token: string,
  purchase: z.infer<typeof purchaseSchema>,
): StoreSubscription {
  // A deferred plan change lists both products, and the one in force expires last.
  const { productId, expiryTime } = purchase.lineItems.reduce((latest, item) =>
    item.expiryTime > latest.expiryTime ? item : latest,
  );
  const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
  return {
    source: 'android',
    storeTransactionId: token,
    productId,
    expiresAt: isEntitled ? expiryTime : new Date(Math.min(expiryTime.getTime(), Date.now())),
    replacedTransactionId: purchase.linkedPurchaseToken ?? null,
    needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** Returns a client of the Google Play Developer API's subscription purchases. */
export function createGooglePlayClient(options: GooglePlayOptions): StoreClient {
  const baseUrl = `${options.origin}/androidpublisher/v3/applications/${BUNDLE_ID}/purchases`;

  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    const response = await fetch(`${baseUrl}/${path}`, {
      method,
      headers: { authorization: `Bearer ${await options.getAccessToken()}` },
      signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
    });
    if (response.ok) return response;
    const message = `Google Play returned status ${response.status}`;
    const isInvalidToken = method === 'GET' && INVALID_TOKEN_STATUSES.includes(response.status);
    throw isInvalidToken ? new AppError('receipt_invalid', message) : new Error(message);
  }

  async function getSubscription(token: string): Promise<StoreSubscription> {
    if (!TOKEN_PATTERN.test(token)) {
      throw new AppError('receipt_invalid', 'The token is not a Google Play purchase token');
    }
    const response = await sendRequest('GET', `subscriptionsv2/tokens/${token}`);
    const purchase = purchaseSchema.parse(await response.json());
    if (purchase.testPurchase && !options.acceptsTestPurchases) {
      throw new AppError('receipt_invalid', 'This deployment does not accept test purchases');
    }
    return toSubscription(token, purchase);
  }

  return {
    getSubscription,
    verifyToken: getSubscription,
    async acknowledge({ productId, storeTransactionId }) {
      await sendRequest(
        'POST',
        `subscriptions/${productId}/tokens/${storeTransactionId}:acknowledge`,
      );
    },
  };
}

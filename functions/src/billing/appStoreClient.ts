import { AppError } from '@pagesprout/domain/errors';
import { decodeJwt } from 'jose';
import { z } from 'zod';

import { type AppleKey, signAppleJwt } from '../lib/appleJwt';
import { BUNDLE_ID, VENDOR_TIMEOUT_MS } from '../lib/settings';
import type { StoreClient, StoreSubscription } from './receiptVerifier';
import { decodeTransaction, verifyTransaction } from './signedTransaction';

export interface AppStoreOptions extends AppleKey {
  issuerId: string;
  /** The App Store Server API of each accepted environment, in the order in which to ask them. */
  origins: string[];
  /** The SHA-256 of the root certificate, in lower-case hexadecimal. */
  rootFingerprint: string;
}

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

const graceRenewalSchema = z.object({ gracePeriodExpiresDate: z.number() });

type LastTransaction = z.infer<typeof lastTransactionSchema>;

function getAccessEndMs({ status, signedRenewalInfo }: LastTransaction, expiresMs: number): number {
  if (status === ACTIVE_STATUS) return expiresMs;
  if (status !== GRACE_PERIOD_STATUS) return Math.min(expiresMs, Date.now());
  return graceRenewalSchema.parse(decodeJwt(signedRenewalInfo)).gracePeriodExpiresDate;
}

/** The response came from Apple over TLS, so its signatures need no check. */
function toSubscription(lastTransaction: LastTransaction): StoreSubscription {
  const { productId, expiresDate } = decodeTransaction(lastTransaction.signedTransactionInfo);
  return {
    source: 'ios',
    storeTransactionId: lastTransaction.originalTransactionId,
    productId,
    expiresAt: new Date(getAccessEndMs(lastTransaction, expiresDate)),
    replacedTransactionId: null,
    needsAcknowledgement: false,
  };
}

/** Returns a client of the App Store Server API's Get All Subscription Statuses. */
export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  async function fetchLastTransactions(origin: string, id: string): Promise<LastTransaction[]> {
    const claims = { iss: options.issuerId, aud: 'appstoreconnect-v1', bid: BUNDLE_ID };
    const response = await fetch(`${origin}/inApps/v1/subscriptions/${encodeURIComponent(id)}`, {
      headers: { authorization: `Bearer ${await signAppleJwt(options, claims)}` },
      signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
    });
    if (response.status === 404) return [];
    if (!response.ok) throw new Error(`The App Store returned status ${response.status}`);
    const { data } = statusResponseSchema.parse(await response.json());
    return data.flatMap((group) => group.lastTransactions);
  }

  async function getSubscription(id: string): Promise<StoreSubscription> {
    for (const origin of options.origins) {
      const lastTransactions = await fetchLastTransactions(origin, id);
      const match = lastTransactions.find((item) => item.originalTransactionId === id);
      if (match) return toSubscription(match);
    }
    throw new AppError('receipt_invalid', 'The App Store has no such originalTransactionId');
  }

  return {
    getSubscription,
    async verifyToken(token) {
      const transaction = await verifyTransaction(token, options.rootFingerprint);
      if (transaction.bundleId !== BUNDLE_ID) {
        throw new AppError('receipt_invalid', `bundleId ${transaction.bundleId} is another app's`);
      }
      // A signature stays valid after a refund, so only the store knows the current state.
      return getSubscription(transaction.originalTransactionId);
    },
    // The App Store has no server-side acknowledgement.
    acknowledge: async () => undefined,
  };
}

import { randomInt, randomUUID } from 'node:crypto';

import { PRODUCT_IDS } from '@pagesprout/domain/entitlement';
import { Router } from 'express';
import { jwtVerify } from 'jose';

import { createAppleKeyPair, startMockServer } from '../../../../dev/testing/mockServer';
import { createAppStoreClient } from '../appStoreClient';
import { createGooglePlayClient } from '../googlePlayClient';
import { createTransactionSigner } from './transactionSigner';

const DAY_MS = 24 * 60 * 60 * 1000;
const PLAY_PATH = '/androidpublisher/v3/applications/app.pagesprout/purchases';

export const APP_STORE_STATUS = { active: 1, expired: 2, billingRetry: 3, grace: 4, revoked: 5 };

export function getTimeInDays(dayCount) {
  return Date.now() + dayCount * DAY_MS;
}

/** Starts a server that follows the App Store Server API's Get All Subscription Statuses. */
export async function startMockAppStore() {
  const signer = await createTransactionSigner();
  const { privateKey, publicKey } = createAppleKeyPair();
  const subscriptions = new Map();

  async function isAuthorized(request) {
    const token = request.get('authorization').replace('Bearer ', '');
    const expected = { issuer: 'issuer-id', audience: 'appstoreconnect-v1', maxTokenAge: '1h' };
    const result = await jwtVerify(token, publicKey, expected).catch(() => null);
    return result?.payload.bid === 'app.pagesprout' && result.protectedHeader.kid === 'key-id';
  }

  const server = await startMockServer(
    Router().get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
      if (!(await isAuthorized(request))) return response.sendStatus(401);
      const subscription = subscriptions.get(request.params.id);
      if (subscription?.environment !== request.params.environment) {
        return response.status(404).json({ errorCode: 4040010 });
      }
      if (subscription.httpStatus) return response.sendStatus(subscription.httpStatus);
      const { status, gracePeriodExpiresDate, ...transaction } = subscription;
      const lastTransaction = {
        originalTransactionId: transaction.originalTransactionId,
        status,
        signedTransactionInfo: await signer.sign(transaction),
        signedRenewalInfo: await signer.sign({ gracePeriodExpiresDate }),
      };
      response.json({ data: [{ lastTransactions: [lastTransaction] }] });
    }),
  );

  return {
    ...server,
    signer,
    createClient: (environments = ['Production'], overrides = {}) =>
      createAppStoreClient({
        issuerId: 'issuer-id',
        keyId: 'key-id',
        privateKey,
        origins: environments.map((environment) => `${server.origin}/${environment}`),
        rootFingerprint: signer.rootFingerprint,
        ...overrides,
      }),
    /** Returns the receipt and the store's record, which a test changes in place. */
    async purchase(overrides = {}) {
      const subscription = {
        originalTransactionId: String(randomInt(1e14)),
        bundleId: 'app.pagesprout',
        environment: 'Production',
        productId: PRODUCT_IDS.study,
        expiresDate: getTimeInDays(30),
        status: APP_STORE_STATUS.active,
        ...overrides,
      };
      subscriptions.set(subscription.originalTransactionId, subscription);
      return { subscription, receipt: { source: 'ios', token: await signer.sign(subscription) } };
    },
  };
}

export function createLineItem(productId, dayCount) {
  return { productId, expiryTime: new Date(getTimeInDays(dayCount)).toISOString() };
}

/** Starts a server that follows purchases.subscriptionsv2.get and subscriptions.acknowledge. */
export async function startMockGooglePlay() {
  const purchases = new Map();
  const server = await startMockServer(
    Router()
      .use((request, response, next) =>
        request.get('authorization') === 'Bearer access-token' ? next() : response.sendStatus(401),
      )
      .get(`${PLAY_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
        const purchase = purchases.get(request.params.token);
        if (!purchase || purchase.httpStatus) response.sendStatus(purchase?.httpStatus ?? 400);
        else response.json(purchase);
      })
      .post(`${PLAY_PATH}/subscriptions/:id/tokens/:token\\:acknowledge`, (request, response) => {
        const purchase = purchases.get(request.params.token);
        purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        response.sendStatus(204);
      }),
  );

  return {
    ...server,
    createClient: (acceptsTestPurchases = false) =>
      createGooglePlayClient({
        origin: server.origin,
        getAccessToken: async () => 'access-token',
        acceptsTestPurchases,
      }),
    /** Returns the receipt and the store's record, which a test changes in place. */
    purchase(overrides = {}) {
      const token = `play.${randomUUID()}`;
      const subscription = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [createLineItem(PRODUCT_IDS.study, 30)],
        ...overrides,
      };
      purchases.set(token, subscription);
      return { subscription, receipt: { source: 'android', token } };
    },
  };
}

import { PRODUCT_IDS } from '@pagesprout/domain/entitlement';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { createCannedReceipt } from '../../../../dev/fakes/cannedReceipts';
import { createStoreReceiptVerifier } from '../storeReceiptVerifier';
import {
  APP_STORE_STATUS,
  createLineItem,
  getTimeInDays,
  startMockAppStore,
  startMockGooglePlay,
} from './mockStores';
import { createTransactionSigner } from './transactionSigner';

const INVALID = { code: 'receipt_invalid' };
const cannedToken = createCannedReceipt(PRODUCT_IDS.family, 'nonce').token;
const appStore = await startMockAppStore();
const googlePlay = await startMockGooglePlay();

afterAll(() => {
  appStore.close();
  googlePlay.close();
  vi.unstubAllEnvs();
});

describe('App Store client', () => {
  const client = appStore.createClient();

  it("reports the store's current state, not the receipt's", async () => {
    const { receipt, subscription } = await appStore.purchase();
    Object.assign(subscription, { productId: PRODUCT_IDS.family, expiresDate: getTimeInDays(60) });

    expect(await client.verifyToken(receipt.token)).toMatchObject({
      storeTransactionId: subscription.originalTransactionId,
      productId: PRODUCT_IDS.family,
      expiresAt: new Date(subscription.expiresDate),
    });
  });

  it.each(['expired', 'billingRetry', 'revoked'])('ends access in status %s', async (name) => {
    const { receipt } = await appStore.purchase({ status: APP_STORE_STATUS[name] });
    const { expiresAt } = await client.verifyToken(receipt.token);
    expect(expiresAt.getTime()).toBeLessThanOrEqual(Date.now());
  });

  it('extends access to the end of a grace period', async () => {
    const gracePeriodExpiresDate = getTimeInDays(5);
    const { receipt } = await appStore.purchase({
      status: APP_STORE_STATUS.grace,
      expiresDate: getTimeInDays(-1),
      gracePeriodExpiresDate,
    });
    const { expiresAt } = await client.verifyToken(receipt.token);
    expect(expiresAt.getTime()).toBe(gracePeriodExpiresDate);
  });

  it('refuses a transaction signed under another root', async () => {
    const { subscription } = await appStore.purchase();
    const token = await (await createTransactionSigner()).sign(subscription);
    await expect(client.verifyToken(token)).rejects.toMatchObject(INVALID);
  });

  it.each([0, 1, 2])('refuses a chain with %i foreign certificates and key', async (count) => {
    const { subscription } = await appStore.purchase();
    const otherSigner = await createTransactionSigner();
    const chain = [...otherSigner.chain.slice(0, count), ...appStore.signer.chain.slice(count)];
    const token = await otherSigner.sign(subscription, chain);
    await expect(client.verifyToken(token)).rejects.toMatchObject(INVALID);
  });

  it('refuses a certificate issued for another purpose', async () => {
    const { subscription } = await appStore.purchase();
    const { sign, rootFingerprint } = await createTransactionSigner({ leafOid: '1.2.3.4' });
    const trustingClient = appStore.createClient(['Production'], { rootFingerprint });
    await expect(trustingClient.verifyToken(await sign(subscription))).rejects.toMatchObject(
      INVALID,
    );
  });

  it("refuses another app's transaction", async () => {
    const { receipt } = await appStore.purchase({ bundleId: 'com.example.other' });
    await expect(client.verifyToken(receipt.token)).rejects.toMatchObject(INVALID);
  });

  it('accepts a sandbox transaction only when the sandbox is configured', async () => {
    const { receipt } = await appStore.purchase({ environment: 'Sandbox' });
    const sandboxClient = appStore.createClient(['Production', 'Sandbox']);

    await expect(client.verifyToken(receipt.token)).rejects.toMatchObject(INVALID);
    await expect(sandboxClient.verifyToken(receipt.token)).resolves.toMatchObject({
      source: 'ios',
    });
  });

  it('refuses a canned receipt', async () => {
    await expect(client.verifyToken(cannedToken)).rejects.toMatchObject(INVALID);
  });

  it('does not report an outage as an invalid receipt', async () => {
    const { receipt } = await appStore.purchase({ httpStatus: 500 });
    await expect(client.verifyToken(receipt.token)).rejects.toThrow('returned status 500');
  });
});

describe('Google Play client', () => {
  const client = googlePlay.createClient();

  it.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PENDING', false],
    ['PAUSED', false],
    ['ON_HOLD', false],
    ['EXPIRED', false],
  ])('in state %s, access continues: %s', async (state, isEntitled) => {
    const { receipt } = googlePlay.purchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
    const { expiresAt } = await client.verifyToken(receipt.token);
    expect(expiresAt > new Date()).toBe(isEntitled);
  });

  it('reports the product in force during a deferred plan change', async () => {
    const lineItems = [{ productId: PRODUCT_IDS.study }, createLineItem(PRODUCT_IDS.family, 10)];
    const { receipt } = googlePlay.purchase({ lineItems });
    expect((await client.verifyToken(receipt.token)).productId).toBe(PRODUCT_IDS.family);
  });

  it('accepts a test purchase only when configured to', async () => {
    const { token } = googlePlay.purchase({ testPurchase: {} }).receipt;

    await expect(client.verifyToken(token)).rejects.toMatchObject(INVALID);
    await expect(googlePlay.createClient(true).verifyToken(token)).resolves.toBeDefined();
  });

  it.each(['unknown-token', cannedToken, '..'])('refuses the token %s', async (token) => {
    await expect(client.verifyToken(token)).rejects.toMatchObject(INVALID);
  });

  it('keeps a token from altering the request path', async () => {
    const { token } = googlePlay.purchase().receipt;
    await expect(client.verifyToken(`${token}?copy=2`)).rejects.toMatchObject(INVALID);
  });
});

describe('production verifier', () => {
  it('names a missing setting', async () => {
    vi.stubEnv('APP_STORE_ISSUER_ID', '');
    await expect(createStoreReceiptVerifier().getStore('ios')).rejects.toThrow(
      'APP_STORE_ISSUER_ID is not set',
    );
  });
});

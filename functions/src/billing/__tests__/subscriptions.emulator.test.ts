import { randomUUID } from 'node:crypto';

import { redeemReceiptContract } from '@pagesprout/domain/contracts/accounts';
import { PRODUCT_IDS } from '@pagesprout/domain/entitlement';
import { getFamilyCollectionPath, getFamilyPath } from '@pagesprout/domain/paths';
import { afterAll, describe, expect, it } from 'vitest';

import { createCannedReceipt } from '../../../../dev/fakes/cannedReceipts';
import { admin } from '../../../../dev/testing/admin';
import { signInTestDevice, signInTestParent } from '../../../../dev/testing/clients';
import {
  createTestChild,
  createTestDevice,
  createTestFamily,
} from '../../../../dev/testing/records';
import { callFunction } from '../../../../src/lib/callFunction';
import { readEntities, readEntity } from '../../lib/documents';
import { redeemReceipt, refreshDueSubscriptions, refreshSubscription } from '../subscriptions';
import {
  APP_STORE_STATUS,
  createLineItem,
  getTimeInDays,
  startMockAppStore,
  startMockGooglePlay,
} from './mockStores';

const { firestore } = admin;
const appStore = await startMockAppStore();
const googlePlay = await startMockGooglePlay();
const stores = { ios: appStore.createClient(), android: googlePlay.createClient() };
const dependencies = {
  firestore,
  receiptVerifier: { secrets: [], getStore: async (source) => stores[source] },
};

afterAll(() => {
  appStore.close();
  googlePlay.close();
});

async function readFamily(family) {
  return readEntity(await firestore.doc(getFamilyPath(family)).get());
}

async function readEntitlements(family) {
  const path = getFamilyCollectionPath(family, 'entitlements');
  return readEntities(await firestore.collection(path).get());
}

function queryRecords({ familyId }) {
  return firestore.collection('subscriptions').where('familyId', '==', familyId).get();
}

async function refreshFamily(family) {
  const [record] = readEntities(await queryRecords(family));
  await refreshSubscription(dependencies, record);
}

async function subscribeFamily(store = appStore, overrides = {}) {
  const family = await createTestFamily();
  const purchase = await store.purchase(overrides);
  await redeemReceipt(dependencies, family, purchase.receipt);
  return { family, ...purchase };
}

describe('redeeming a receipt', () => {
  it('writes the Entitlement and the tier', async () => {
    const { family, subscription } = await subscribeFamily();

    expect((await readFamily(family)).tier).toBe('study');
    expect(await readEntitlements(family)).toEqual([
      {
        id: expect.any(String),
        familyId: family.familyId,
        productId: PRODUCT_IDS.study,
        tier: 'study',
        storeTransactionId: subscription.originalTransactionId,
        expiresAt: new Date(subscription.expiresDate),
        source: 'ios',
      },
    ]);
  });

  it('changes nothing when a receipt is replayed', async () => {
    const { family, receipt } = await subscribeFamily();
    const expected = [await readFamily(family), await readEntitlements(family)];

    await redeemReceipt(dependencies, family, receipt);

    expect([await readFamily(family), await readEntitlements(family)]).toEqual(expected);
  });

  it("refuses another family's receipt", async () => {
    const { receipt } = await subscribeFamily();
    const otherFamily = await createTestFamily();

    await expect(redeemReceipt(dependencies, otherFamily, receipt)).rejects.toMatchObject({
      code: 'receipt_in_use',
    });
    expect((await readFamily(otherFamily)).tier).toBe('none');
  });

  it('entitles one of two families that redeem a receipt at once', async () => {
    const { receipt } = await appStore.purchase();
    const families = [await createTestFamily(), await createTestFamily()];

    await Promise.allSettled(families.map((key) => redeemReceipt(dependencies, key, receipt)));

    const tiers = (await Promise.all(families.map(readFamily))).map(({ tier }) => tier);
    expect(tiers.sort()).toEqual(['none', 'study']);
  });

  it('moves a lapsed subscription to the family that restarts it', async () => {
    const { family, receipt, subscription } = await subscribeFamily();
    Object.assign(subscription, {
      status: APP_STORE_STATUS.expired,
      expiresDate: getTimeInDays(-2),
    });
    await refreshFamily(family);
    Object.assign(subscription, {
      status: APP_STORE_STATUS.active,
      expiresDate: getTimeInDays(30),
    });

    const result = await redeemReceipt(dependencies, await createTestFamily(), receipt);

    expect(result).toEqual({ tier: 'study' });
    expect(await readEntitlements(family)).toEqual([]);
  });

  it('refuses a receipt that is replayed after a refund', async () => {
    const { family, receipt, subscription } = await subscribeFamily();
    subscription.status = APP_STORE_STATUS.revoked;

    await expect(redeemReceipt(dependencies, family, receipt)).rejects.toMatchObject({
      code: 'subscription_inactive',
    });
    expect((await readFamily(family)).tier).toBe('none');
  });

  it('refuses a product that has no tier', async () => {
    await expect(subscribeFamily(appStore, { productId: 'other' })).rejects.toMatchObject({
      code: 'receipt_invalid',
    });
  });

  it('acknowledges a Google Play purchase', async () => {
    const { subscription } = await subscribeFamily(googlePlay);
    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });
});

describe('a Google Play upgrade', () => {
  function purchaseUpgrade({ token }) {
    const lineItems = [createLineItem(PRODUCT_IDS.family, 30)];
    return googlePlay.purchase({ linkedPurchaseToken: token, lineItems }).receipt;
  }

  it('replaces the linked Entitlement', async () => {
    const { family, receipt } = await subscribeFamily(googlePlay);
    await redeemReceipt(dependencies, family, purchaseUpgrade(receipt));

    expect(await readEntitlements(family)).toMatchObject([{ tier: 'family' }]);
  });

  it('ends the tier of another family that held the linked token', async () => {
    const { family, receipt } = await subscribeFamily(googlePlay);
    await redeemReceipt(dependencies, await createTestFamily(), purchaseUpgrade(receipt));

    expect((await readFamily(family)).tier).toBe('none');
  });

  it('keeps the linked token from being redeemed afterwards', async () => {
    const { receipt } = googlePlay.purchase();
    await redeemReceipt(dependencies, await createTestFamily(), purchaseUpgrade(receipt));

    await expect(
      redeemReceipt(dependencies, await createTestFamily(), receipt),
    ).rejects.toMatchObject({ code: 'subscription_inactive' });
  });
});

describe('refreshing a subscription', () => {
  it('extends the tier of a due subscription that has renewed', async () => {
    const { family, subscription } = await subscribeFamily(appStore, {
      expiresDate: getTimeInDays(0.5),
    });
    subscription.expiresDate = getTimeInDays(30);

    await refreshDueSubscriptions(dependencies);

    const { tierExpiresAt } = await readFamily(family);
    expect(tierExpiresAt.getTime()).toBeGreaterThanOrEqual(subscription.expiresDate);
  });

  it('applies an App Store upgrade', async () => {
    const { family, subscription } = await subscribeFamily();
    subscription.productId = PRODUCT_IDS.family;
    await refreshFamily(family);

    expect((await readFamily(family)).tier).toBe('family');
  });

  it.each([
    ['expiry', appStore, { status: APP_STORE_STATUS.expired, expiresDate: getTimeInDays(-1) }],
    ['an App Store refund', appStore, { status: APP_STORE_STATUS.revoked }],
    ['a Google Play refund', googlePlay, { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' }],
  ])('ends the tier after %s', async (_description, store, changes) => {
    const { family, subscription } = await subscribeFamily(store);
    Object.assign(subscription, changes);
    await refreshFamily(family);

    expect(await readFamily(family)).toMatchObject({ tier: 'none', tierExpiresAt: null });
  });

  it('keeps the tier while the store is unreachable', async () => {
    const { family, subscription } = await subscribeFamily();
    subscription.httpStatus = 500;

    await expect(refreshFamily(family)).rejects.toThrow('returned status 500');
    expect((await readFamily(family)).tier).toBe('study');
  });

  it('stops refreshing an ended subscription that the store does not list', async () => {
    const { family, subscription } = await subscribeFamily(googlePlay);
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    await refreshFamily(family);
    subscription.httpStatus = 410;
    await refreshFamily(family);

    expect(readEntities(await queryRecords(family))).toMatchObject([{ refreshAt: null }]);
  });
});

describe('billing-redeemReceipt', () => {
  it("entitles the calling parent's family", async () => {
    const client = await signInTestParent(await createTestFamily());
    const receipt = createCannedReceipt(PRODUCT_IDS.family, randomUUID());
    expect(await callFunction(client, redeemReceiptContract, receipt)).toEqual({ tier: 'family' });
  });

  it("refuses a child's device", async () => {
    const device = await createTestDevice(await createTestChild(await createTestFamily()));
    const receipt = createCannedReceipt(PRODUCT_IDS.family, randomUUID());
    await expect(
      callFunction(await signInTestDevice(device), redeemReceiptContract, receipt),
    ).rejects.toMatchObject({ details: { code: 'permission_denied' } });
  });
});

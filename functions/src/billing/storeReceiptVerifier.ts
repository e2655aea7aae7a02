import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';

import { requireSetting } from '../lib/settings';
import type { ReceiptVerifier, StoreClient } from './receiptVerifier';

const APP_STORE_ORIGIN = 'https://api.storekit.apple.com';
const APP_STORE_SANDBOX_ORIGIN = 'https://api.storekit-sandbox.apple.com';
const APPLE_ROOT_CA_G3_FINGERPRINT =
  '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';
const GOOGLE_PLAY_ORIGIN = 'https://androidpublisher.googleapis.com';
const GOOGLE_PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/**
 * Returns the production verifier. Its parameters are declared here, not at module level, so that
 * an entry point that does not call this needs none. Each store's code loads on first use.
 */
export function createStoreReceiptVerifier(): ReceiptVerifier {
  const issuerId = defineString('APP_STORE_ISSUER_ID');
  const keyId = defineString('APP_STORE_KEY_ID');
  const privateKey = defineSecret('APP_STORE_PRIVATE_KEY');
  const acceptsTestPurchases = defineBoolean('STORE_ACCEPTS_TEST_PURCHASES', { default: false });

  async function loadAppStore(): Promise<StoreClient> {
    const { createAppStoreClient } = await import('./appStoreClient');
    return createAppStoreClient({
      issuerId: requireSetting(issuerId),
      keyId: requireSetting(keyId),
      privateKey: requireSetting(privateKey),
      origins: acceptsTestPurchases.value()
        ? [APP_STORE_ORIGIN, APP_STORE_SANDBOX_ORIGIN]
        : [APP_STORE_ORIGIN],
      rootFingerprint: APPLE_ROOT_CA_G3_FINGERPRINT,
    });
  }

  async function loadGooglePlay(): Promise<StoreClient> {
    const { createGooglePlayClient } = await import('./googlePlayClient');
    const { GoogleAuth } = await import('google-auth-library');
    const googleAuth = new GoogleAuth({ scopes: GOOGLE_PLAY_SCOPE });
    return createGooglePlayClient({
      origin: GOOGLE_PLAY_ORIGIN,
      getAccessToken: async () => (await googleAuth.getAccessToken()) ?? '',
      acceptsTestPurchases: acceptsTestPurchases.value(),
    });
  }

  const stores: Partial<Record<'ios' | 'android', Promise<StoreClient>>> = {};
  return {
    secrets: [privateKey],
    getStore: (source) => (stores[source] ??= source === 'ios' ? loadAppStore() : loadGooglePlay()),
  };
}

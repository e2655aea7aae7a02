import { defineSecret, defineString } from 'firebase-functions/params';

import { requireSetting, type SecretConsumer } from '../lib/settings';
import type { AppleIdClient } from './appleIdClient';

const APPLE_ID_ORIGIN = 'https://appleid.apple.com';

export interface AppleTokenRevoker extends AppleIdClient, SecretConsumer {}

/** Returns the production revoker, and declares its parameters. Its code loads on first use. */
export function createAppleTokenRevoker(): AppleTokenRevoker {
  const teamId = defineString('APPLE_TEAM_ID');
  const keyId = defineString('APPLE_SIGN_IN_KEY_ID');
  const privateKey = defineSecret('APPLE_SIGN_IN_PRIVATE_KEY');

  async function loadClient(): Promise<AppleIdClient> {
    const { createAppleIdClient } = await import('./appleIdClient');
    return createAppleIdClient({
      origin: APPLE_ID_ORIGIN,
      teamId: requireSetting(teamId),
      keyId: requireSetting(keyId),
      privateKey: requireSetting(privateKey),
    });
  }

  return {
    secrets: [privateKey],
    exchangeCode: async (authorizationCode) => (await loadClient()).exchangeCode(authorizationCode),
    revoke: async (refreshToken) => (await loadClient()).revoke(refreshToken),
  };
}

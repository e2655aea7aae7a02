import { defineSecret, defineString } from 'firebase-functions/params';

import { requireSetting, type SecretConsumer } from '../lib/settings';

const APPLE_ID_ORIGIN = 'https://appleid.apple.com';

export interface AppleTokenRevoker extends SecretConsumer {
  /** Unlinks the app from the Apple account that issued `authorizationCode`. */
  revoke(authorizationCode: string): Promise<void>;
}

/** Returns the production revoker, and declares its parameters. */
export function createAppleTokenRevoker(): AppleTokenRevoker {
  const teamId = defineString('APPLE_TEAM_ID');
  const keyId = defineString('APPLE_SIGN_IN_KEY_ID');
  const privateKey = defineSecret('APPLE_SIGN_IN_PRIVATE_KEY');
  return {
    secrets: [privateKey],
    async revoke(authorizationCode) {
      const { revokeAppleToken } = await import('./revokeAppleToken');
      await revokeAppleToken(authorizationCode, {
        origin: APPLE_ID_ORIGIN,
        teamId: requireSetting(teamId),
        keyId: requireSetting(keyId),
        privateKey: requireSetting(privateKey),
      });
    },
  };
}

import type { AppleTokenRevoker } from '@pagesprout/functions/privacy/appleTokenRevoker';

/** Returns a revoker for the fake sign-in, which has no Apple token to revoke. */
export function createFakeAppleTokenRevoker(): AppleTokenRevoker {
  return {
    secrets: [],
    exchangeCode: async () => 'fake-refresh-token',
    revoke: async () => undefined,
  };
}

import { OAuthProvider } from 'firebase/auth';

import type { PlatformSignIn } from '../../src/services/accounts/platformSignIn';

const FAKE_APPLE_AUTHORIZATION_CODE = 'fake-apple-authorization-code';

/** Returns unsigned credentials for `getEmail(provider)`, which only the Auth emulator accepts. */
export function createFakePlatformSignIn(getEmail: (provider: string) => string): PlatformSignIn {
  return {
    providers: ['apple', 'google'],
    async requestCredential(provider) {
      const email = getEmail(provider);
      const idToken = JSON.stringify({ sub: `${provider}-${email}`, email, email_verified: true });
      return {
        credential: new OAuthProvider(`${provider}.com`).credential({ idToken }),
        appleAuthorizationCode: provider === 'apple' ? FAKE_APPLE_AUTHORIZATION_CODE : null,
      };
    },
  };
}

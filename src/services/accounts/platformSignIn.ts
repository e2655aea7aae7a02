import type { AuthCredential } from 'firebase/auth';

export type PlatformProvider = 'apple' | 'google';

export interface PlatformCredential {
  credential: AuthCredential;
  /** Null for a provider other than Apple. */
  appleAuthorizationCode: string | null;
}

export interface PlatformSignIn {
  /** The providers that this device offers. */
  providers: readonly PlatformProvider[];
  /** Shows the provider's own prompt. Resolves to null when the parent cancels it. */
  requestCredential(provider: PlatformProvider): Promise<PlatformCredential | null>;
}

import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';

import type { FirebaseClient } from '../../lib/firebaseClient';
import { requestPlatformCredential, requireAccount } from './authService';
import type { PlatformProvider, PlatformSignIn } from './platformSignIn';

export type IdentityProof = { method: 'password'; password: string } | { method: PlatformProvider };

export interface Reauthentication {
  appleAuthorizationCode: string | null;
}

/** Renews the session's `auth_time`. Resolves to null when the parent cancels the prompt. */
export async function reauthenticate(
  client: FirebaseClient,
  platformSignIn: PlatformSignIn,
  proof: IdentityProof,
): Promise<Reauthentication | null> {
  const account = requireAccount(client);
  if (proof.method === 'password') {
    const credential = EmailAuthProvider.credential(account.email ?? '', proof.password);
    await reauthenticateWithCredential(account, credential);
    return { appleAuthorizationCode: null };
  }
  const platformCredential = await requestPlatformCredential(platformSignIn, proof.method);
  if (!platformCredential) return null;
  await reauthenticateWithCredential(account, platformCredential.credential);
  return { appleAuthorizationCode: platformCredential.appleAuthorizationCode };
}

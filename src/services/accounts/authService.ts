import type { Credentials } from '@pagesprout/domain/credentials';
import { AppError } from '@pagesprout/domain/errors';
import {
  createUserWithEmailAndPassword,
  inMemoryPersistence,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  setPersistence,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type User,
} from 'firebase/auth';

import { hasErrorCode } from '../../lib/hasErrorCode';
import type { FirebaseClient } from '../../lib/firebaseClient';
import type { PlatformCredential, PlatformProvider, PlatformSignIn } from './platformSignIn';

export type Account = User;

export type SignInMethod = 'password' | PlatformProvider;

/** `memory` ends the session when the app closes. */
export type SessionPersistence = 'device' | 'memory';

const METHODS_BY_PROVIDER_ID: Record<string, SignInMethod> = {
  password: 'password',
  'apple.com': 'apple',
  'google.com': 'google',
};

export function watchAccount(
  client: FirebaseClient,
  onChange: (account: Account | null) => void,
): () => void {
  return onAuthStateChanged(client.auth, onChange);
}

export function requireAccount({ auth }: FirebaseClient): Account {
  if (!auth.currentUser) throw new AppError('unauthenticated', 'auth.currentUser is null');
  return auth.currentUser;
}

export function getSignInMethods(account: Account): SignInMethod[] {
  return account.providerData.flatMap(({ providerId }) => METHODS_BY_PROVIDER_ID[providerId] ?? []);
}

export async function signUpWithPassword(
  client: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await setPersistence(client.auth, client.devicePersistence);
  const { user } = await createUserWithEmailAndPassword(client.auth, email, password);
  // Nothing depends on verification, so a failure to send does not fail the sign-up.
  sendEmailVerification(user).catch(() => undefined);
}

export async function signInWithPassword(
  client: FirebaseClient,
  { email, password }: Credentials,
  persistence: SessionPersistence,
): Promise<void> {
  const authPersistence = persistence === 'device' ? client.devicePersistence : inMemoryPersistence;
  await setPersistence(client.auth, authPersistence);
  await signInWithEmailAndPassword(client.auth, email, password);
}

/** Resolves to null when the parent cancels the provider's prompt. */
export async function requestPlatformCredential(
  platformSignIn: PlatformSignIn,
  provider: PlatformProvider,
): Promise<PlatformCredential | null> {
  try {
    return await platformSignIn.requestCredential(provider);
  } catch (cause) {
    throw new AppError('platform_sign_in_failed', `Provider ${provider} failed`, { cause });
  }
}

export async function signInWithPlatform(
  client: FirebaseClient,
  platformSignIn: PlatformSignIn,
  provider: PlatformProvider,
): Promise<void> {
  const platformCredential = await requestPlatformCredential(platformSignIn, provider);
  if (!platformCredential) return;
  await setPersistence(client.auth, client.devicePersistence);
  try {
    await signInWithCredential(client.auth, platformCredential.credential);
  } catch (cause) {
    if (!hasErrorCode(cause, 'auth/invalid-credential')) throw cause;
    throw new AppError('platform_sign_in_failed', `The ${provider} token was refused`, { cause });
  }
}

export function signOutAccount(client: FirebaseClient): Promise<void> {
  return signOut(client.auth);
}

/** Has the same result whether or not `email` has an account, so that neither can be inferred. */
export async function sendPasswordReset(client: FirebaseClient, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(client.auth, email);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}

export function setAccountPassword(client: FirebaseClient, password: string): Promise<void> {
  return updatePassword(requireAccount(client), password);
}

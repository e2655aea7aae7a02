import { createFamilyContract } from '@pagesprout/domain/contracts/families';
import {
  createUserWithEmailAndPassword,
  inMemoryPersistence,
  onAuthStateChanged,
  setPersistence,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import { callFunction } from '../../lib/callFunction';
import type { FirebaseClient } from '../../lib/firebaseClient';

export type Account = User;

export interface Credentials {
  email: string;
  password: string;
}

/** `memory` ends the session when the app closes. */
export type SessionPersistence = 'device' | 'memory';

export function watchAccount(
  client: FirebaseClient,
  onChange: (account: Account | null) => void,
): () => void {
  return onAuthStateChanged(client.auth, onChange);
}

export async function signUpWithPassword(
  client: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await setPersistence(client.auth, client.devicePersistence);
  await createUserWithEmailAndPassword(client.auth, email, password);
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

export function signOutAccount(client: FirebaseClient): Promise<void> {
  return signOut(client.auth);
}

/** Returns the account's `familyId`, creating the family when the sign-up has not yet done so. */
export async function ensureFamily(client: FirebaseClient, account: Account): Promise<string> {
  const { claims } = await account.getIdTokenResult();
  if (typeof claims.familyId === 'string') return claims.familyId;

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { familyId } = await callFunction(client, createFamilyContract, { timeZone });
  await account.getIdToken(true);
  return familyId;
}

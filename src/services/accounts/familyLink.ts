import { createFamilyContract } from '@pagesprout/domain/contracts/families';

import { callFunction } from '../../lib/callFunction';
import type { FirebaseClient } from '../../lib/firebaseClient';
import type { KeyValueStorage } from '../appServices';
import type { Account } from './authService';

const STORAGE_KEY_PREFIX = 'parentFamilyId/';

/** Returns the account's `familyId`, creating the family when the sign-up has not yet done so. */
export async function ensureFamily(client: FirebaseClient, account: Account): Promise<string> {
  const { claims } = await account.getIdTokenResult();
  if (typeof claims.familyId === 'string') return claims.familyId;

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { familyId } = await callFunction(client, createFamilyContract, { timeZone });
  await account.getIdToken(true);
  return familyId;
}

/** Stores `familyId`, because the claims of an expired ID token cannot be read offline. */
export function storeFamilyId(
  storage: KeyValueStorage,
  account: Account,
  familyId: string,
): Promise<void> {
  return storage.setItem(STORAGE_KEY_PREFIX + account.uid, familyId);
}

export function readStoredFamilyId(
  storage: KeyValueStorage,
  account: Account,
): Promise<string | null> {
  return storage.getItem(STORAGE_KEY_PREFIX + account.uid);
}

export async function removeStoredFamilyIds(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
  if (keys.length > 0) await storage.multiRemove(keys);
}

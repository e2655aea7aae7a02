import type { DeviceKey } from '@pagesprout/domain/contracts/pairing';
import type { Device } from '@pagesprout/domain/device';
import { AppError } from '@pagesprout/domain/errors';
import type { DeviceClaims } from '@pagesprout/domain/family';
import { getChildCollectionPath, getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import type { Auth, DecodedIdToken } from 'firebase-admin/auth';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { deleteAuthAccount } from '../lib/authAccounts';
import { requireToken } from '../lib/callers';
import { assertExists, readOptionalEntity } from '../lib/documents';
import { getSha256 } from '../lib/hash';

export function getDeviceReference(firestore: Firestore, key: DeviceKey): DocumentReference {
  return firestore.doc(`${getChildCollectionPath(key, 'devices')}/${key.deviceId}`);
}

export function createRevokedError({ deviceId }: DeviceKey): AppError {
  return new AppError('device_revoked', `Device ${deviceId} is revoked or does not exist`);
}

export function requireDevice(optionalToken: DecodedIdToken | undefined): DeviceKey {
  const { role, familyId, childId, deviceId } = requireToken(optionalToken);
  if (role !== 'device') {
    throw new AppError('permission_denied', `Expected role device, received role ${role}`);
  }
  return { familyId, childId, deviceId };
}

/** Returns a token that signs in as the Auth account whose uid is `deviceId`. */
export function createDeviceCustomToken(
  auth: Auth,
  { familyId, childId, deviceId }: DeviceKey,
): Promise<string> {
  const claims: DeviceClaims = { role: 'device', familyId, childId, deviceId };
  return auth.createCustomToken(deviceId, claims);
}

/** Whether `device` is still paired and was paired with `deviceToken`. */
export function isDeviceTokenValid(device: Device | null, deviceToken: string): boolean {
  return device?.revoked === false && device.deviceTokenHash === getSha256(deviceToken);
}

/** Signs a device in again after it has lost its Auth session. */
export async function renewDeviceSession(
  { firestore, auth }: Dependencies,
  key: DeviceKey,
  deviceToken: string,
): Promise<{ customToken: string }> {
  const [device, child, family] = await Promise.all([
    getDeviceReference(firestore, key).get(),
    firestore.doc(getChildPath(key)).get(),
    firestore.doc(getFamilyPath(key)).get(),
  ]);
  const isValid = isDeviceTokenValid(readOptionalEntity<Device>(device), deviceToken);
  if (!isValid || !child.exists || !family.exists) throw createRevokedError(key);
  return { customToken: await createDeviceCustomToken(auth, key) };
}

export async function revokeDevice(
  { firestore, auth }: Dependencies,
  key: DeviceKey,
): Promise<void> {
  const reference = getDeviceReference(firestore, key);
  await firestore.runTransaction(async (transaction) => {
    assertExists(await transaction.get(reference));
    transaction.update(reference, { revoked: true });
  });
  await deleteAuthAccount(auth, key.deviceId);
}

import { randomUUID } from 'node:crypto';

import type { DeviceClaims } from '@pagesprout/domain/family';
import { deleteApp } from 'firebase/app';
import {
  inMemoryPersistence,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import type { FirebaseClient } from '../../src/lib/firebaseClient';
import { getConfiguredPorts, LOOPBACK_HOST } from '../environment';
import { createEmulatorClient } from '../services/createEmulatorClient';
import { admin } from './admin';

const openClients: FirebaseClient[] = [];

/** Returns a signed-out client of the emulators, subject to the rules as the app is. */
export function createTestClient(): FirebaseClient {
  const client = createEmulatorClient(randomUUID(), {
    host: LOOPBACK_HOST,
    ports: getConfiguredPorts(),
    devicePersistence: inMemoryPersistence,
  });
  openClients.push(client);
  return client;
}

export async function signInTestParent(account: {
  email: string;
  password: string;
}): Promise<FirebaseClient> {
  const client = createTestClient();
  await signInWithEmailAndPassword(client.auth, account.email, account.password);
  return client;
}

/** Returns a client with a device's claims, without going through pairing. */
export async function signInTestDevice({
  familyId,
  childId,
  deviceId,
}: Omit<DeviceClaims, 'role'>): Promise<FirebaseClient> {
  const claims: DeviceClaims = { role: 'device', familyId, childId, deviceId };
  const client = createTestClient();
  await signInWithCustomToken(client.auth, await admin.auth.createCustomToken(deviceId, claims));
  return client;
}

export async function closeTestClients(): Promise<void> {
  await Promise.all(openClients.splice(0).map((client) => deleteApp(client.auth.app)));
}

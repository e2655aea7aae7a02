import { registerInstallationContract } from '@pagesprout/domain/contracts/accounts';

import { callFunction } from '../../lib/callFunction';
import type { FirebaseClient } from '../../lib/firebaseClient';
import type { CoreServices } from '../appServices';

const STORAGE_KEY = 'installationId';

/** Registers this installation for the signed-in family's notifications. */
export async function registerInstallation(
  client: FirebaseClient,
  { storage, createId }: CoreServices,
): Promise<void> {
  const installationId = (await storage.getItem(STORAGE_KEY)) ?? createId();
  await storage.setItem(STORAGE_KEY, installationId);
  await callFunction(client, registerInstallationContract, { installationId });
}

import { randomBytes, randomUUID } from 'node:crypto';

import { PRODUCT_IDS } from '@pagesprout/domain/entitlement';
import { getMaterialPath } from '@pagesprout/domain/material';

import { createCannedReceipt } from '../../../../dev/fakes/cannedReceipts';
import { admin } from '../../../../dev/testing/admin';
import {
  createTestChild,
  createTestDevice,
  createTestFamily,
  createTestMaterial,
  createTestQuestions,
  createTestSubject,
} from '../../../../dev/testing/records';
import { createTestRound } from '../../../../dev/testing/rounds';
import { redeemReceipt } from '../../billing/subscriptions';

/** Adds a material whose one original file has `sizeBytes` random bytes. */
export async function addStoredMaterial(subject, { title = 'Plants', sizeBytes = 2000 } = {}) {
  const material = await createTestMaterial(subject, { title });
  const path = getMaterialPath(material);
  const file = { fileRef: `${path}/original`, contentType: 'application/pdf', sizeBytes };
  const originalBytes = randomBytes(sizeBytes);
  await admin.mediaStore.put(file.fileRef, originalBytes, file.contentType);
  await admin.firestore.doc(path).update({ files: [file] });
  await admin.firestore
    .doc(`${path}/pages/1`)
    .create({ pageNumber: 1, text: 'Roots', image: null });
  return { ...material, originalBytes };
}

/** Adds a child with one record of every kind, a device account and a pairing code. */
export async function addPopulatedChild(family, { name = 'Mia', title } = {}) {
  const subject = await createTestSubject(await createTestChild(family, { name }));
  const material = await addStoredMaterial(subject, { title });
  const [question] = await createTestQuestions(material, [{ status: 'approved' }]);
  const device = await createTestDevice(material, { deviceTokenHash: 'secret-device-hash' });
  await admin.auth.createUser({ uid: device.deviceId });
  await createTestRound(device, [{ question, correct: true }]);
  const { familyId, childId } = device;
  await admin.firestore.doc(`pairingCodes/${randomUUID()}`).create({ familyId, childId });
  return device;
}

export async function createSubscribedFamily() {
  const family = await createTestFamily();
  await redeemReceipt(admin, family, createCannedReceipt(PRODUCT_IDS.family, randomUUID()));
  return family;
}

/** Returns the path of every document at or below `reference`, including orphaned ones. */
export async function listDocumentPaths(reference) {
  const paths = (await reference.get()).exists ? [reference.path] : [];
  for (const collection of await reference.listCollections()) {
    for (const document of await collection.listDocuments()) {
      paths.push(...(await listDocumentPaths(document)));
    }
  }
  return paths;
}

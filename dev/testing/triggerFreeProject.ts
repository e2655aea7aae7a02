import { randomUUID } from 'node:crypto';

import { getMaterialPath } from '@pagesprout/domain/material';
import { getChildCollectionPath, getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import type { Question } from '@pagesprout/domain/question';
import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { admin } from './admin';
import {
  createSubjectInNewFamily,
  createTestDevice,
  createTestMaterial,
  createTestQuestions,
} from './records';
import type { DeviceKey } from './rounds';

/** A second project on the Firestore emulator. No function is deployed to it. */
export const TRIGGER_FREE_PROJECT_ID = 'demo-pagesprout-handlers';

/** Tests that sweep whole collections pass a `projectId` of their own. */
export function connectTriggerFreeProject(projectId: string = TRIGGER_FREE_PROJECT_ID): Firestore {
  return getFirestore(initializeApp({ projectId }, randomUUID()));
}

/** Copies the documents at `paths` from the main project to `firestore`. */
async function copyDocuments(firestore: Firestore, paths: string[]): Promise<void> {
  const snapshots = await admin.firestore.getAll(...paths.map((path) => admin.firestore.doc(path)));
  await Promise.all(snapshots.map((item) => firestore.doc(item.ref.path).set({ ...item.data() })));
}

/** Creates a family with a child and a subject in `firestore`. */
export async function createTriggerFreeSubject(
  firestore: Firestore,
): ReturnType<typeof createSubjectInNewFamily> {
  const key = await createSubjectInNewFamily();
  await copyDocuments(firestore, [
    getFamilyPath(key),
    getChildPath(key),
    `${getChildCollectionPath(key, 'subjects')}/${key.subjectId}`,
  ]);
  return key;
}

export interface TriggerFreeChild extends DeviceKey {
  subjectId: string;
  materialId: string;
  /** An approved question of the material, which is not stored in the trigger-free project. */
  questionTemplate: Question;
}

/** Creates a family with a child, a subject, a material and a device in `firestore`. */
export async function createTriggerFreeChild(firestore: Firestore): Promise<TriggerFreeChild> {
  const subject = await createTriggerFreeSubject(firestore);
  const key = await createTestDevice(await createTestMaterial(subject));
  await copyDocuments(firestore, [
    getMaterialPath(key),
    `${getChildCollectionPath(key, 'devices')}/${key.deviceId}`,
  ]);

  const [questionTemplate] = await createTestQuestions(key, [{ status: 'approved' }]);
  return { ...key, questionTemplate: questionTemplate as Question };
}

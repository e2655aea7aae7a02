import { randomUUID } from 'node:crypto';

import { getChildCollectionPath, getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import type { Question } from '@pagesprout/domain/question';
import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { admin } from './admin';
import {
  createTestChild,
  createTestDevice,
  createTestFamily,
  createTestMaterial,
  createTestQuestions,
  createTestSubject,
} from './records';
import type { DeviceKey } from './rounds';

/** A second project on the Firestore emulator. No function is deployed to it. */
export const TRIGGER_FREE_PROJECT_ID = 'demo-pagesprout-handlers';

export function connectTriggerFreeProject(): Firestore {
  return getFirestore(initializeApp({ projectId: TRIGGER_FREE_PROJECT_ID }, randomUUID()));
}

export interface TriggerFreeChild extends DeviceKey {
  subjectId: string;
  materialId: string;
  /** An approved question of the material, which is not stored in the trigger-free project. */
  questionTemplate: Question;
}

/** Creates a family with a child, a subject, a material and a device in `firestore`. */
export async function createTriggerFreeChild(firestore: Firestore): Promise<TriggerFreeChild> {
  const subject = await createTestSubject(await createTestChild(await createTestFamily()));
  const key = await createTestDevice(await createTestMaterial(subject));
  const snapshots = await admin.firestore.getAll(
    ...[
      getFamilyPath(key),
      getChildPath(key),
      `${getChildCollectionPath(key, 'subjects')}/${key.subjectId}`,
      `${getChildCollectionPath(key, 'materials')}/${key.materialId}`,
      `${getChildCollectionPath(key, 'devices')}/${key.deviceId}`,
    ].map((path) => admin.firestore.doc(path)),
  );
  await Promise.all(snapshots.map((item) => firestore.doc(item.ref.path).set({ ...item.data() })));

  const [questionTemplate] = await createTestQuestions(key, [{ status: 'approved' }]);
  return { ...key, questionTemplate: questionTemplate as Question };
}

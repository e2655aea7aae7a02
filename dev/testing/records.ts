import { randomUUID } from 'node:crypto';

import { getMonthKey } from '@pagesprout/domain/calendar';
import type { Child } from '@pagesprout/domain/child';
import type { Device } from '@pagesprout/domain/device';
import type { Family, ParentClaims } from '@pagesprout/domain/family';
import type { Material } from '@pagesprout/domain/material';
import {
  type ChildKey,
  type FamilyKey,
  getChildCollectionPath,
  getChildPath,
  getFamilyPath,
} from '@pagesprout/domain/paths';
import { INITIAL_REVIEW_STATE, type Question } from '@pagesprout/domain/question';
import { EMPTY_SUBJECT_TOTALS, type Subject } from '@pagesprout/domain/subject';
import { addDays } from 'date-fns/addDays';
import { FieldValue } from 'firebase-admin/firestore';

import { admin } from './admin';

// Each function writes one record directly and returns its parent's key extended with its own id.

export interface TestFamily extends FamilyKey {
  uid: string;
  email: string;
  password: string;
}

const TIME_ZONE = 'Europe/London';

/** Creates a parent's account and a family. A paid `tier` lasts 30 days unless overridden. */
export async function createTestFamily(
  overrides: Partial<Family> = {},
  email: string = `parent-${randomUUID()}@example.com`,
): Promise<TestFamily> {
  const familyId = randomUUID();
  const password = 'sprout-test-password';
  const now = new Date();
  const { uid } = await admin.auth.createUser({ email, password, emailVerified: true });
  await admin.auth.setCustomUserClaims(uid, { role: 'parent', familyId } satisfies ParentClaims);
  await admin.firestore.doc(getFamilyPath({ familyId })).create({
    ownerUid: uid,
    tier: 'none',
    tierExpiresAt: (overrides.tier ?? 'none') === 'none' ? null : addDays(now, 30),
    timeZone: TIME_ZONE,
    childCount: 0,
    uploadUsage: { lifetimeCount: 0, monthKey: getMonthKey(now, TIME_ZONE), monthCount: 0 },
    consentedAt: now,
    createdAt: now,
    ...overrides,
  } satisfies Omit<Family, 'id'>);
  return { familyId, uid, email, password };
}

export async function createTestChild<Key extends FamilyKey>(
  family: Key,
  overrides: Partial<Child> = {},
): Promise<Key & ChildKey> {
  const key = { ...family, childId: randomUUID() };
  await admin.firestore.doc(getFamilyPath(key)).update({ childCount: FieldValue.increment(1) });
  await admin.firestore.doc(getChildPath(key)).create({
    familyId: key.familyId,
    name: 'Mia',
    schoolYear: 4,
    colour: 'violet',
    roundCount: 0,
    lastPlayedAt: null,
    createdAt: new Date(),
    ...overrides,
  } satisfies Omit<Child, 'id'>);
  return key;
}

export async function createTestSubject<Key extends ChildKey>(
  child: Key,
  overrides: Partial<Subject> = {},
): Promise<Key & { subjectId: string }> {
  const subjectId = randomUUID();
  await admin.firestore.doc(`${getChildCollectionPath(child, 'subjects')}/${subjectId}`).create({
    ...EMPTY_SUBJECT_TOTALS,
    childId: child.childId,
    name: 'Science',
    createdAt: new Date(),
    ...overrides,
  } satisfies Omit<Subject, 'id'>);
  return { ...child, subjectId };
}

export async function createSubjectInNewFamily(
  familyOverrides: Partial<Family> = {},
): Promise<TestFamily & ChildKey & { subjectId: string }> {
  return createTestSubject(await createTestChild(await createTestFamily(familyOverrides)));
}

/** Creates a material that is already processed and has no files. */
export async function createTestMaterial<Key extends ChildKey & { subjectId: string }>(
  subject: Key,
  overrides: Partial<Material> = {},
): Promise<Key & { materialId: string }> {
  const materialId = randomUUID();
  const path = `${getChildCollectionPath(subject, 'materials')}/${materialId}`;
  await admin.firestore.doc(path).create({
    childId: subject.childId,
    subjectId: subject.subjectId,
    title: 'The Water Cycle',
    kind: 'pdf',
    fileRef: path,
    files: [],
    sha256: materialId,
    pages: 1,
    sizeBytes: 1000,
    status: 'review_ready',
    failCode: null,
    failReason: null,
    questionCount: 0,
    hasProvisionalTitle: false,
    jobId: null,
    progress: null,
    retryCount: 0,
    unreadablePageNumbers: [],
    createdAt: new Date(),
    ...overrides,
  });
  return { ...subject, materialId };
}

/** Creates one question for each item of `overrides`. By default "Right N" is the answer. */
export async function createTestQuestions(
  material: ChildKey & { subjectId: string; materialId: string },
  overrides: Partial<Question>[],
): Promise<Question[]> {
  const now = new Date();
  const questions = overrides.map((fields, position): Question => ({
    ...INITIAL_REVIEW_STATE,
    id: randomUUID(),
    childId: material.childId,
    subjectId: material.subjectId,
    materialId: material.materialId,
    origin: 'generated',
    position,
    stem: `What is the answer to question ${position + 1}?`,
    options: [`Right ${position + 1}`, `Wrong ${position + 1}`, `Other ${position + 1}`],
    correctIndex: 0,
    explanation: `Explanation ${position + 1}.`,
    concept: 'Changes of state',
    sourcePage: 1,
    sourceExcerpt: `Excerpt ${position + 1}.`,
    sourceBounds: [],
    createdAt: now,
    updatedAt: now,
    ...fields,
  }));
  const collection = admin.firestore.collection(getChildCollectionPath(material, 'questions'));
  const batch = admin.firestore.batch();
  for (const { id, ...fields } of questions) batch.create(collection.doc(id), fields);
  await batch.commit();
  return questions;
}

export async function createTestDevice<Key extends ChildKey>(
  child: Key,
  overrides: Partial<Device> = {},
): Promise<Key & { deviceId: string }> {
  const deviceId = randomUUID();
  await admin.firestore.doc(`${getChildCollectionPath(child, 'devices')}/${deviceId}`).create({
    childId: child.childId,
    label: 'Kitchen tablet',
    deviceTokenHash: deviceId,
    pairedAt: addDays(new Date(), -30),
    lastSeenAt: new Date(),
    revoked: false,
    ...overrides,
  });
  return { ...child, deviceId };
}

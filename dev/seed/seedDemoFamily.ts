import type { Child } from '@pagesprout/domain/child';
import { type ChildKey, getChildCollectionPath } from '@pagesprout/domain/paths';
import type { Question } from '@pagesprout/domain/question';
import { readEntities } from '@pagesprout/functions/lib/documents';

import { buildPdf } from '../fixtures/pdfDocument';
import { admin } from '../testing/admin';
import { closeTestClients, signInTestParent } from '../testing/clients';
import {
  createTestChild,
  createTestDevice,
  createTestFamily,
  createTestSubject,
  type TestFamily,
} from '../testing/records';
import { uploadAndProcess } from '../testing/uploads';
import * as materials from './demoMaterials';
import { seedRounds } from './seedRounds';

interface DemoChild {
  profile: Partial<Child>;
  deviceLabel: string;
  subjects: {
    name: string;
    approved: materials.DemoMaterial[];
    pending?: materials.DemoMaterial;
  }[];
}

const DEMO_CHILDREN: DemoChild[] = [
  {
    profile: { name: 'Mia', schoolYear: 4, colour: 'violet' },
    deviceLabel: 'Kitchen tablet',
    subjects: [
      {
        name: 'Science',
        approved: [materials.FOOD_CHAINS, materials.CIRCUITS],
        pending: materials.CHANGING_STATE,
      },
      { name: 'Maths', approved: [materials.TIMES_TABLES] },
      { name: 'History', approved: [materials.ROMAN_BRITAIN] },
    ],
  },
  {
    profile: { name: 'Theo', schoolYear: 7, colour: 'teal' },
    deviceLabel: "Theo's phone",
    subjects: [
      { name: 'Science', approved: [materials.CELLS] },
      { name: 'French', approved: [materials.FRENCH_ANIMALS] },
    ],
  },
];

/** Uploads `material` as the parent, and returns the questions that the functions generate. */
async function uploadMaterial(
  subject: TestFamily & ChildKey & { subjectId: string },
  { title, elements }: materials.DemoMaterial,
): Promise<Question[]> {
  const upload = { ...subject, title, files: [await buildPdf(elements)] };
  const material = await uploadAndProcess(await signInTestParent(subject), upload);
  if (material.status === 'failed') {
    throw new Error(`Demo material "${title}" failed with failCode ${material.failCode}`);
  }
  const questions = admin.firestore.collection(getChildCollectionPath(subject, 'questions'));
  const snapshot = await questions.where('materialId', '==', material.id).get();
  return readEntities<Question>(snapshot).sort((left, right) => left.position - right.position);
}

async function approveQuestions(child: ChildKey, questions: Question[]): Promise<void> {
  const collection = admin.firestore.collection(getChildCollectionPath(child, 'questions'));
  const now = new Date();
  const approval = { status: 'approved', reviewedAt: now, updatedAt: now, revision: 1 };
  const batch = admin.firestore.batch();
  for (const { id } of questions) batch.update(collection.doc(id), approval);
  await batch.commit();
}

/** Creates two children, material that the real functions process, and two weeks of rounds. */
export async function seedDemoFamily(email: string): Promise<TestFamily> {
  const family = await createTestFamily({ tier: 'family' }, email);
  for (const { profile, deviceLabel, subjects } of DEMO_CHILDREN) {
    const child = await createTestChild(family, profile);
    const questionsBySubject: Question[][] = [];
    for (const { name, approved, pending } of subjects) {
      const subject = await createTestSubject(child, { name });
      const questions: Question[] = [];
      for (const material of approved) questions.push(...(await uploadMaterial(subject, material)));
      await approveQuestions(child, questions);
      if (pending) await uploadMaterial(subject, pending);
      questionsBySubject.push(questions);
    }
    await seedRounds(await createTestDevice(child, { label: deviceLabel }), questionsBySubject);
  }
  await closeTestClients();
  return family;
}

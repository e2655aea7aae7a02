import { randomUUID } from 'node:crypto';

import { createFamilyContract } from '@pagesprout/domain/contracts/families';
import { createPairingCodeContract } from '@pagesprout/domain/contracts/pairing';
import { ROUND_LIMITS } from '@pagesprout/domain/limits';
import { getChildPath, getFamilyPath } from '@pagesprout/domain/paths';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { beforeAll, expect, it } from 'vitest';

import { callFunction } from '../../../src/lib/callFunction';
import { getErrorCode } from '../../../src/lib/errors';
import { createChild } from '../../../src/services/childService';
import { fetchQuestions } from '../../../src/services/review/questionService';
import { approveQuestions } from '../../../src/services/review/reviewService';
import { createSubject } from '../../../src/services/subjectService';
import { buildSampleWorksheet } from '../../fixtures/sampleWorksheet';
import { admin } from '../../testing/admin';
import { listChildEntities } from '../../testing/entities';
import { uploadAndProcess } from '../../testing/uploads';
import { waitForTriggers } from '../../testing/waitForTriggers';
import { launchChildDevice } from './childDevice';
import { createServerClient } from './functionServer';

const FAMILY_COUNT = 20;
const APPROVED_COUNT = ROUND_LIMITS.minApprovedQuestionCount;
const SETUP_TIMEOUT_MS = 480_000;
const WORKSHEET = await buildSampleWorksheet(2);

const families = Array.from({ length: FAMILY_COUNT }, () => ({
  client: createServerClient(),
  childId: randomUUID(),
  subjectId: randomUUID(),
}));

const getIds = (entities) => entities.map(({ id }) => id).sort();
const fetchList = (scope, list) =>
  fetchQuestions(scope, { list, subjectId: null, materialId: null });

async function signUp(family) {
  const { client } = family;
  const email = `${randomUUID()}@example.com`;
  const { user } = await createUserWithEmailAndPassword(client.auth, email, randomUUID());
  const input = { timeZone: 'Europe/London' };
  family.familyId = (await callFunction(client, createFamilyContract, input)).familyId;
  await user.getIdToken(true);
  await createChild(family, { name: 'Mia', schoolYear: 4, colour: 'violet' });
}

async function upload(family) {
  // A closing comment makes each family's file different.
  family.file = Buffer.concat([WORKSHEET, Buffer.from(`\n% ${family.familyId}\n`)]);
  family.material = await uploadAndProcess(family.client, { ...family, files: [family.file] });
  await waitForTriggers(family);
}

async function openReview(family) {
  family.chosenQuestions = (await fetchList(family, 'pending')).slice(0, APPROVED_COUNT);
}

async function approve(family) {
  await approveQuestions(family, family.chosenQuestions);
  await waitForTriggers(family);
}

async function pair(family) {
  const { client, childId } = family;
  family.device = await launchChildDevice(createServerClient);
  await family.device.pair(await callFunction(client, createPairingCodeContract, { childId }));
}

async function play(family) {
  family.device.playRound(family.subjectId);
  await family.device.sync();
  await waitForTriggers(family);
}

// All the families take each step at once. Steps do not overlap, because the Firestore emulator can
// corrupt a query stream that is opened while a trigger writes.
beforeAll(async () => {
  await Promise.all(families.map(signUp));
  // In turn, because the emulator locks every child's `subjects` for a transaction's query on one.
  for (const family of families) await createSubject(family, family.subjectId, 'Science');
  for (const step of [upload, openReview, approve, pair, play]) {
    await Promise.all(families.map(step));
  }
}, SETUP_TIMEOUT_MS);

it("stores each family's own file, and charges it one upload", async () => {
  for (const family of families) {
    const storedFile = await admin.mediaStore.get(family.material.files[0].fileRef);
    const document = await admin.firestore.doc(getFamilyPath(family)).get();

    expect(Buffer.compare(storedFile, family.file)).toBe(0);
    expect(document.get('uploadUsage.lifetimeCount')).toBe(1);
  }
});

it('gives each family one full set of questions', async () => {
  for (const family of families) {
    expect(await listChildEntities(family, 'questions')).toMatchObject(
      Array(families[0].material.questionCount).fill({ materialId: family.material.id }),
    );
  }
});

it("gives each device its own family's approved questions", () => {
  for (const { device, chosenQuestions } of families) {
    const cachedQuestions = device.getPlayer().cachedSubjects.flatMap(({ questions }) => questions);

    expect(getIds(cachedQuestions)).toEqual(getIds(chosenQuestions));
  }
});

it('records each answer once', async () => {
  for (const family of families) {
    const attempts = await listChildEntities(family, 'attempts');

    expect(attempts.map(({ questionId }) => questionId).sort()).toEqual(
      getIds(family.chosenQuestions),
    );
  }
});

it('derives exact totals for each child', async () => {
  for (const family of families) {
    expect((await admin.firestore.doc(getChildPath(family)).get()).get('roundCount')).toBe(1);
    expect(await listChildEntities(family, 'subjects')).toMatchObject([
      {
        approvedCount: APPROVED_COUNT,
        pendingCount: family.material.questionCount - APPROVED_COUNT,
        firstAttemptCorrect: APPROVED_COUNT,
        firstAttemptTotal: APPROVED_COUNT,
      },
    ]);
  }
});

it("hides each family's questions from the next family's parent and device", async () => {
  for (const [index, family] of families.entries()) {
    const neighbour = families[(index + 1) % FAMILY_COUNT];
    for (const client of [neighbour.client, neighbour.device.getClient()]) {
      const outcome = await fetchList({ ...family, client }, 'approved').catch(getErrorCode);

      expect(outcome).toBe('permission_denied');
    }
  }
});
